import type {
  GetStandingsData,
  GetStandingsResponse,
  League,
  LeagueTable,
  ListLeaguesData,
  ListLeaguesResponse,
  Standing,
} from '@data/api/generated/types.gen';
import { type Handler, respondWith } from '../fakeApi';
import { buildTeam } from './matches';

const PREMIER_LEAGUE: League = { id: 'eng-1', name: 'Premier League', country: 'England' };

const LEAGUES: League[] = [
  { id: 'bra-1', name: 'Brasileirão', country: 'Brazil' },
  PREMIER_LEAGUE,
  { id: 'esp-1', name: 'LaLiga', country: 'Spain' },
];

export function buildStanding(rank: number, name: string, fields: Partial<Standing> = {}): Standing {
  const team = buildTeam(name);
  return {
    leagueId: PREMIER_LEAGUE.id,
    season: '2026/27',
    teamId: team.id,
    team,
    rank,
    played: 10,
    won: 6,
    drawn: 3,
    lost: 1,
    gf: 20,
    ga: 8,
    points: 21,
    pointsAdjustment: 0,
    form: 'WWDLW',
    metrics: { goals: { perMatch: 2, matchCount: 10 }, shots: null, corners: null, pressure: null },
    liveMatchId: null,
    ...fields,
  };
}

/** `getFields` gives the requested league's rows and any other fields of its table. */
export function createStandingsHandler(getFields: (leagueId?: string) => Partial<LeagueTable>): Handler {
  return respondWith<GetStandingsData, GetStandingsResponse>('GET', '/standings', ({ query }) => ({
    league: LEAGUES.find(({ id }) => id === query.league) ?? PREMIER_LEAGUE,
    season: '2026/27',
    tieBreak: 'goalDifference',
    zones: [],
    standings: [],
    ...getFields(query.league),
  }));
}

export const leagueHandlers: Handler[] = [
  respondWith<ListLeaguesData, ListLeaguesResponse>('GET', '/leagues', () => ({ leagues: LEAGUES })),
];
