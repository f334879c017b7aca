import type { Queryable } from '../database/database.js';
import { packClock, PACKED_UNKNOWN_PAIR, packSeries, unpackTimeline } from './packing.js';
import { STAT_NAMES, type StatName, type Timeline } from './timeline.js';

function getColumnName(name: StatName): string {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

const UNKNOWN_SERIES_SQL = `decode(
  repeat('${PACKED_UNKNOWN_PAIR.toString('hex')}', length(clock) / ${PACKED_UNKNOWN_PAIR.length}), 'hex')`;

/** The value of `match_timelines` that `unpackTimeline` takes. `pg` decodes one long bytea faster than many short ones. */
export function getPackedTimelineSql(names: readonly StatName[]): string {
  return ['clock', ...names.map(name => `coalesce(${getColumnName(name)}, ${UNKNOWN_SERIES_SQL})`)].join(
    ' || ',
  );
}

export async function findTimelines(
  database: Queryable,
  matchIds: string[],
  names: readonly StatName[] = STAT_NAMES,
): Promise<Map<string, Timeline>> {
  const { rows } = await database.query<{ matchId: string; packedTimeline: Buffer }>(
    `select match_id as "matchId", ${getPackedTimelineSql(names)} as "packedTimeline"
       from match_timelines where match_id = any($1)`,
    [matchIds],
  );
  return new Map(rows.map(row => [row.matchId, unpackTimeline(row.packedTimeline, names)]));
}

export async function findTimeline(database: Queryable, matchId: string): Promise<Timeline | undefined> {
  return (await findTimelines(database, [matchId])).get(matchId);
}

const COLUMN_NAMES = ['clock', ...STAT_NAMES.map(getColumnName)];
const UPSERT_TIMELINES_SQL = `
  insert into match_timelines (match_id, ${COLUMN_NAMES.join(', ')})
  select * from unnest($1::text[], ${COLUMN_NAMES.map((_, index) => `$${index + 2}::bytea[]`).join(', ')})
  on conflict (match_id) do update set ${COLUMN_NAMES.map(name => `${name} = excluded.${name}`).join(', ')}`;

export async function saveTimelines(
  database: Queryable,
  timelinesByMatchId: Map<string, Timeline>,
): Promise<void> {
  if (timelinesByMatchId.size === 0) return;
  const timelines = [...timelinesByMatchId.values()];
  await database.query({ name: 'upsert-timelines', text: UPSERT_TIMELINES_SQL }, [
    [...timelinesByMatchId.keys()],
    timelines.map(packClock),
    ...STAT_NAMES.map(name => timelines.map(timeline => packSeries(timeline.stats[name]))),
  ]);
}

export async function deleteTimelines(database: Queryable, matchIds: string[]): Promise<void> {
  if (matchIds.length === 0) return;
  await database.query('delete from match_timelines where match_id = any($1)', [matchIds]);
}
