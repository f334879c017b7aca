import {
  createMatchSelection,
  type EvaluatedMatchRow,
  type MatchSelection,
} from '../alerts/evaluatedMatches.js';
import type { EvaluatedMatch } from '../alerts/measures.js';
import type { AlertRule } from '../alerts/schemas.js';
import { getOnlyRow, type Queryable } from '../database/database.js';
import { getLocalDay, type TimeRange } from '../matches/days.js';
import type { League } from '../matches/schemas.js';
import type { StatName } from '../timeline/timeline.js';
import type { DataRange } from './schemas.js';

const BATCH_SIZE = 250;

export interface HistoricalMatch extends EvaluatedMatch {
  id: string;
  homeId: string;
  awayId: string;
}

/** The finished matches in scope, oldest first. Empty `leagueIds` is all leagues. */
export async function listFinishedMatchIds(
  database: Queryable,
  { start, end }: TimeRange,
  leagueIds: string[],
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `select id from matches
      where status = 'finished' and kickoff >= $1 and kickoff < $2 and (cardinality($3::text[]) = 0 or league_id = any($3))
      order by kickoff, id`,
    [start, end, leagueIds],
  );
  return rows.map(row => row.id);
}

/**
 * Counts those of `matchIds` that wait for the refresh job's `winProbability`, when `rule` reads it.
 * A match that still has none after its league's refresh has no known score, and is not pending.
 */
export async function countPendingMatches(
  database: Queryable,
  matchIds: string[],
  rule: AlertRule,
): Promise<number> {
  if (!rule.conditions.some(({ metric }) => metric === 'winProbability')) return 0;
  const result = await database.query<{ matchCount: number }>(
    `select count(*)::integer as "matchCount"
       from match_timelines join matches on matches.id = match_id join league_models using (league_id)
      where match_id = any($1) and win_probability is null and refreshed_revision < revision`,
    [matchIds],
  );
  return getOnlyRow(result).matchCount;
}

async function loadBatch(
  database: Queryable,
  matchIds: string[],
  { selectList, toEvaluatedMatch }: MatchSelection,
): Promise<HistoricalMatch[]> {
  const { rows } = await database.query<EvaluatedMatchRow & { id: string; homeId: string; awayId: string }>(
    `select matches.id, matches.home_id as "homeId", matches.away_id as "awayId", ${selectList}
       from matches join match_timelines on match_id = matches.id
      where matches.id = any($1) and match_id = any($1)`,
    [matchIds],
  );
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return matchIds.flatMap(id => {
    const row = rowsById.get(id);
    if (!row) return [];
    const { leagueId, favourite, formPoints, timeline } = toEvaluatedMatch(row);
    return { id, homeId: row.homeId, awayId: row.awayId, leagueId, favourite, formPoints, timeline };
  });
}

/** Yields those of `matchIds` that have snapshots, in order. PostgreSQL reads one batch ahead of the caller. */
export async function* streamMatches(
  database: Queryable,
  matchIds: string[],
  rule: AlertRule,
  extraStats: StatName[],
): AsyncGenerator<{ matches: HistoricalMatch[]; processedCount: number }> {
  const selection = createMatchSelection(rule, extraStats);
  function requestBatch(offset: number): Promise<HistoricalMatch[]> {
    const batch = loadBatch(database, matchIds.slice(offset, offset + BATCH_SIZE), selection);
    // A failure is thrown where the batch is awaited; until then it must not count as unhandled.
    batch.catch(() => undefined);
    return batch;
  }

  let nextBatch = requestBatch(0);
  for (let offset = 0; offset < matchIds.length; offset += BATCH_SIZE) {
    const batch = nextBatch;
    nextBatch = requestBatch(offset + BATCH_SIZE);
    yield { matches: await batch, processedCount: Math.min(offset + BATCH_SIZE, matchIds.length) };
  }
  await nextBatch;
}

export async function findDataRange(
  database: Queryable,
  leagueIds: string[],
  timeZone: string,
): Promise<DataRange | null> {
  const kickoffsSql = `select kickoff from matches join match_timelines on match_id = id
                        where status = 'finished' and (cardinality($1::text[]) = 0 or league_id = any($1))`;
  const { rows } = await database.query<{ first: Date | null; last: Date | null }>(
    `select (${kickoffsSql} order by kickoff limit 1) as first, (${kickoffsSql} order by kickoff desc limit 1) as last`,
    [leagueIds],
  );
  const { first, last } = rows[0] ?? {};
  return first && last ? { from: getLocalDay(first, timeZone), to: getLocalDay(last, timeZone) } : null;
}

export async function findLeagues(database: Queryable, leagueIds: string[]): Promise<Map<string, League>> {
  const { rows } = await database.query<League>('select id, name, country from leagues where id = any($1)', [
    leagueIds,
  ]);
  return new Map(rows.map(league => [league.id, league]));
}
