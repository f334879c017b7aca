import type { Queryable } from '../database/database.js';
import type { MatchStatus } from '../matches/schemas.js';
import { isInPlay } from '../matches/storedMatch.js';
import { getTeamJsonSql, toTeam, type TeamRow } from '../matches/teamIdentity.js';
import { findTimelines } from '../timeline/queries.js';
import { findSnapshotIndex, type Timeline } from '../timeline/timeline.js';
import { getTriggerOutcomes, OUTCOME_STATS } from './outcomes.js';
import type { Trigger, TriggerOutcomes } from './schemas.js';

interface TriggerRow extends Omit<Trigger, 'homeTeam' | 'awayTeam' | 'outcomes' | 'createdAt' | 'sentAt'> {
  cursor: string;
  matchStatus: MatchStatus;
  homeTeam: TeamRow;
  awayTeam: TeamRow;
  createdAt: Date;
  sentAt: Date | null;
}

const SELECT_TRIGGERS_SQL = `
  select triggers.id, triggers.sequence_number as cursor, alert_id as "alertId", alerts.name as "alertName",
         triggers.match_id as "matchId", matches.status as "matchStatus",
         ${getTeamJsonSql('home')} as "homeTeam", ${getTeamJsonSql('away')} as "awayTeam",
         triggers.minute, triggers.added_minute as "addedMinute", snapshot,
         pushes.state as "deliveryState", retracted_at is not null as "isRetracted",
         triggers.created_at as "createdAt", pushes.sent_at as "sentAt"
    from triggers
    join alerts on alerts.id = alert_id
    join pushes on pushes.id = push_id
    join matches on matches.id = triggers.match_id
    join teams as home on home.id = home_id
    join teams as away on away.id = away_id`;

const UNKNOWN_OUTCOMES: TriggerOutcomes = { goal: 'noData', corner: 'noData', card: 'noData' };

function toTrigger(row: TriggerRow, timeline: Timeline | undefined): Trigger {
  return {
    ...row,
    homeTeam: toTeam(row.homeTeam),
    awayTeam: toTeam(row.awayTeam),
    outcomes: timeline
      ? getTriggerOutcomes(timeline, findSnapshotIndex(timeline, row), isInPlay(row.matchStatus))
      : UNKNOWN_OUTCOMES,
    createdAt: row.createdAt.toISOString(),
    sentAt: row.sentAt?.toISOString() ?? null,
  };
}

async function toTriggers(database: Queryable, rows: TriggerRow[]): Promise<Trigger[]> {
  const timelines = await findTimelines(
    database,
    rows.map(row => row.matchId),
    OUTCOME_STATS,
  );
  return rows.map(row => toTrigger(row, timelines.get(row.matchId)));
}

interface TriggerFilter {
  alertId?: string;
  matchId?: string;
  cursor?: string;
  limit: number;
}

/** One page of the user's triggers, newest first. */
export async function listTriggers(
  database: Queryable,
  userId: string,
  { alertId, matchId, cursor, limit }: TriggerFilter,
): Promise<{ triggers: Trigger[]; nextCursor: string | null }> {
  const { rows } = await database.query<TriggerRow>(
    `${SELECT_TRIGGERS_SQL}
      where triggers.user_id = $1
        and ($2::uuid is null or alert_id = $2)
        and ($3::text is null or triggers.match_id = $3)
        and ($4::bigint is null or triggers.sequence_number < $4)
      order by triggers.sequence_number desc limit $5`,
    [userId, alertId, matchId, cursor, limit + 1],
  );
  const pageRows = rows.slice(0, limit);
  const nextCursor = rows.length > limit ? pageRows.at(-1)?.cursor : null;
  return { triggers: await toTriggers(database, pageRows), nextCursor: nextCursor ?? null };
}

/** The trigger and those that share its push, in the push's order. */
export async function listPushTriggers(
  database: Queryable,
  userId: string,
  triggerId: string,
): Promise<Trigger[]> {
  const { rows } = await database.query<TriggerRow>(
    `${SELECT_TRIGGERS_SQL}
      where push_id = (select push_id from triggers where id = $2 and user_id = $1)
      order by triggers.sequence_number`,
    [userId, triggerId],
  );
  return toTriggers(database, rows);
}
