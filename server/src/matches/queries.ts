import type { Queryable } from '../database/database.js';
import { NotFoundError } from '../http/errors.js';
import {
  getPredictionFields,
  PREDICTION_SELECT_LIST,
  type PredictionColumns,
} from '../predictions/matchListFields.js';
import { getDayRange, getLocalDay } from './days.js';
import { getLiveCutoff, getMatchGroup, isDataDelayed } from './freshness.js';
import type { League, Match } from './schemas.js';
import { SELECT_LIST_WITHOUT_DETAILS, type StoredMatch } from './storedMatch.js';
import { getTeamJsonSql, toTeam, type TeamRow } from './teamIdentity.js';

interface MatchRow
  extends
    Omit<StoredMatch, 'events' | 'totals'>,
    Pick<Match, 'homeRedCards' | 'awayRedCards'>,
    PredictionColumns {
  league: League;
  homeTeam: TeamRow;
  awayTeam: TeamRow;
}

const COLUMNS_AND_TABLES_SQL = `
  ${SELECT_LIST_WITHOUT_DETAILS}, ${PREDICTION_SELECT_LIST},
         matches.totals #> '{home,red}' as "homeRedCards", matches.totals #> '{away,red}' as "awayRedCards",
         json_build_object('id', leagues.id, 'name', leagues.name, 'country', leagues.country) as league,
         ${getTeamJsonSql('home')} as "homeTeam", ${getTeamJsonSql('away')} as "awayTeam"
    from matches
    join leagues on leagues.id = matches.league_id
    join teams as home on home.id = matches.home_id
    join teams as away on away.id = matches.away_id`;

/** The SQL form of `getMatchGroup(...) === 'live'`. Parameter $1 is `getLiveCutoff(now)`. */
export const IS_LIVE_SQL = `matches.status in ('live', 'ht') and least(matches.updated_at, matches.received_at) > $1`;

function toMatch(row: MatchRow, now: Date): Match {
  return {
    id: row.id,
    leagueId: row.leagueId,
    league: row.league,
    season: row.season,
    round: row.round,
    home: row.homeTeam.name,
    away: row.awayTeam.name,
    homeTeam: toTeam(row.homeTeam),
    awayTeam: toTeam(row.awayTeam),
    kickoff: row.kickoff.toISOString(),
    status: row.status,
    group: getMatchGroup(row, now),
    isDataDelayed: isDataDelayed(row, now),
    minute: row.minute,
    addedMinute: row.addedMinute,
    homeScore: row.homeScore,
    awayScore: row.awayScore,
    halfTimeScore: row.halfTimeScore,
    homeRedCards: row.homeRedCards,
    awayRedCards: row.awayRedCards,
    marketHome: row.market?.home ?? null,
    marketDraw: row.market?.draw ?? null,
    marketAway: row.market?.away ?? null,
    ...getPredictionFields(row),
    updatedAt: row.updatedAt.toISOString(),
  };
}

/** The matches that kick off on `day` in `timeZone`. Today also holds every live match. */
export async function listDayMatches(
  database: Queryable,
  day: string,
  timeZone: string,
  now: Date,
): Promise<Match[]> {
  const { start, end } = getDayRange(day, day, timeZone);
  const { rows } = await database.query<MatchRow>(
    `select ${COLUMNS_AND_TABLES_SQL}
      where (matches.kickoff >= $2 and matches.kickoff < $3) or ($4 and ${IS_LIVE_SQL})
      order by matches.kickoff, matches.id`,
    [getLiveCutoff(now), start, end, day === getLocalDay(now, timeZone)],
  );
  return rows.map(row => toMatch(row, now));
}

export async function listMatchesById(database: Queryable, matchIds: string[], now: Date): Promise<Match[]> {
  const { rows } = await database.query<MatchRow>(
    `select ${COLUMNS_AND_TABLES_SQL} where matches.id = any($1) order by matches.kickoff, matches.id`,
    [matchIds],
  );
  return rows.map(row => toMatch(row, now));
}

export interface MatchRecord {
  match: Match;
  storedMatch: StoredMatch;
}

/** Throws NotFoundError for an unknown id. */
export async function getMatchRecord(database: Queryable, matchId: string, now: Date): Promise<MatchRecord> {
  const { rows } = await database.query<MatchRow & StoredMatch>(
    `select matches.events, matches.totals, ${COLUMNS_AND_TABLES_SQL} where matches.id = $1`,
    [matchId],
  );
  const [row] = rows;
  if (!row) throw new NotFoundError(`No match with id=${matchId}`);
  return { match: toMatch(row, now), storedMatch: row };
}
