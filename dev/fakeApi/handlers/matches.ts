import type {
  GetMatchStatsData,
  GetMatchStatsResponse,
  ListMatchesData,
  ListMatchesResponse,
  Match,
  MatchStats,
  SideStats,
  Team,
  TeamSide,
} from '@data/api/generated/types.gen';
import { type Handler, respondWith } from '../fakeApi';

export function buildTeam(name: string, fields: Partial<Team> = {}): Team {
  return {
    id: name.toLowerCase().replaceAll(' ', '-'),
    name,
    code: name.slice(0, 3).toUpperCase(),
    primaryColor: '#D4101A',
    secondaryColor: '#FFFFFF',
    ...fields,
  };
}

/** Arsenal 1–1 Man City, live in the 67th minute. */
export function buildMatch(fields: Partial<Match> = {}): Match {
  const league = fields.league ?? { id: 'eng-1', name: 'Premier League', country: 'England' };
  const homeTeam = fields.homeTeam ?? buildTeam(fields.home ?? 'Arsenal');
  const awayTeam =
    fields.awayTeam ??
    buildTeam(fields.away ?? 'Man City', {
      primaryColor: '#6CABDD',
      secondaryColor: '#1C2C5B',
      ...(fields.away === undefined && { code: 'MCI' }),
    });
  return {
    id: 'match-1',
    leagueId: league.id,
    league,
    season: '2026',
    round: '22',
    home: homeTeam.name,
    away: awayTeam.name,
    homeTeam,
    awayTeam,
    kickoff: '2027-01-16T15:00:00.000Z',
    status: 'live',
    group: 'live',
    isDataDelayed: false,
    minute: 67,
    addedMinute: 0,
    homeScore: 1,
    awayScore: 1,
    halfTimeScore: { home: 0, away: 1 },
    homeRedCards: 0,
    awayRedCards: 0,
    marketHome: null,
    marketDraw: null,
    marketAway: null,
    prediction: null,
    marketComparison: null,
    updatedAt: '2027-01-16T16:24:00.000Z',
    ...fields,
  };
}

export const SCHEDULED_FIELDS: Partial<Match> = {
  status: 'scheduled',
  group: 'upcoming',
  minute: null,
  addedMinute: null,
  homeScore: 0,
  awayScore: 0,
  halfTimeScore: null,
};

export const FINISHED_FIELDS: Partial<Match> = { status: 'finished', group: 'finished', minute: 90 };

/** `matchCount` matches in leagues of ten: a tenth live, then upcoming and finished ones in equal parts. */
export function buildMatchDay(matchCount: number): Match[] {
  return Array.from({ length: matchCount }, (_, index) => {
    const leagueNumber = Math.floor(index / 10) + 1;
    const notLiveFields = index < matchCount * 0.55 ? SCHEDULED_FIELDS : FINISHED_FIELDS;
    return buildMatch({
      id: `match-${index}`,
      home: `Home ${index}`,
      away: `Away ${index}`,
      league: { id: `league-${leagueNumber}`, name: `League ${leagueNumber}`, country: 'England' },
      ...(index >= matchCount / 10 && notLiveFields),
    });
  });
}

/** Every stat is unknown unless `fields` gives it. */
export function buildSideStats(side: TeamSide, fields: Partial<SideStats> = {}): SideStats {
  return {
    side,
    goals: null,
    shotsOn: null,
    shotsOff: null,
    attacks: null,
    dangerousAttacks: null,
    corners: null,
    yellow: null,
    red: null,
    fouls: null,
    saves: null,
    possession: null,
    pressure: null,
    momentum: null,
    ...fields,
  };
}

export function buildMatchStats(fields: Partial<MatchStats> = {}): MatchStats {
  return {
    matchId: 'match-1',
    match: buildMatch(),
    home: buildSideStats('home'),
    away: buildSideStats('away'),
    momentum: [],
    events: [],
    ...fields,
  };
}

export function respondWithMatches(matches: Match[]): Handler {
  return respondWith<ListMatchesData, ListMatchesResponse>('GET', '/matches', () => ({ matches }));
}

export function respondWithMatchStats(stats: MatchStats): Handler {
  return respondWith<GetMatchStatsData, GetMatchStatsResponse>('GET', '/matches/{id}/stats', () => stats);
}

/** Lists `matches` on every day, and gives any match id empty stats. */
export function createMatchHandlers(matches: Match[] = []): Handler[] {
  return [
    respondWithMatches(matches),
    respondWith<GetMatchStatsData, GetMatchStatsResponse>('GET', '/matches/{id}/stats', ({ path }) =>
      buildMatchStats({ match: matches.find(match => match.id === path.id) ?? buildMatch({ id: path.id }) }),
    ),
  ];
}
