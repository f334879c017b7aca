import type { Queryable } from '../database/database.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import type { Trigger } from '../triggers/schemas.js';
import type { PushTrigger } from './pushText.js';

export const SEND_PUSHES_TASK = 'send_pushes';
const PUSH_JOB_PRIORITY = -10;
/** A claim outlasts the sender's timeout. When its worker dies, the push becomes due again after this long. */
const CLAIM_SECONDS = 25;

export interface ClaimedPush {
  id: string;
  attemptCount: number;
  createdAt: Date;
  home: string;
  away: string;
  deviceIds: string[];
  triggers: PushTrigger[];
}

export interface PushAttempt {
  id: string;
  state: Trigger['deliveryState'];
  /** Only with state `pending`. */
  retryAfterSeconds?: number;
}

export function enqueuePushJob(database: Queryable, matchId: string, delaySeconds = 0): Promise<void> {
  return enqueueJob(database, SEND_PUSHES_TASK, { matchId }, { delaySeconds, priority: PUSH_JOB_PRIORITY });
}

export async function claimDuePushes(
  database: Queryable,
  matchId: string,
  limit: number,
  now: Date,
): Promise<ClaimedPush[]> {
  const { rows } = await database.query<ClaimedPush>(
    {
      name: 'claim-due-pushes',
      text: `with due as materialized (
       select id from pushes
        where match_id = $1 and state = 'pending' and next_attempt_at <= $2
        limit $3 for no key update skip locked
     ), claimed as (
       update pushes
          set attempt_count = attempt_count + 1, next_attempt_at = $2::timestamptz + make_interval(secs => $4)
        where id in (select id from due)
       returning *
     )
     select claimed.id, attempt_count as "attemptCount", claimed.created_at as "createdAt",
            home.name as home, away.name as away,
            array(select push_device_id from sessions
                   where user_id = claimed.user_id and push_device_id is not null) as "deviceIds",
            (select coalesce(json_agg(json_build_object(
                      'id', triggers.id, 'alertName', alerts.name, 'minute', triggers.minute,
                      'addedMinute', triggers.added_minute, 'snapshot', snapshot)
                      order by triggers.sequence_number), '[]')
               from triggers join alerts on alerts.id = alert_id
              where push_id = claimed.id and retracted_at is null) as triggers
       from claimed
       join matches on matches.id = claimed.match_id
       join teams as home on home.id = home_id
       join teams as away on away.id = away_id`,
    },
    [matchId, now, limit, CLAIM_SECONDS],
  );
  return rows;
}

export async function savePushAttempts(
  database: Queryable,
  attempts: PushAttempt[],
  now: Date,
): Promise<void> {
  await database.query(
    {
      name: 'save-push-attempts',
      text: `update pushes
        set state = attempt.state,
            sent_at = case when attempt.state = 'sent' then $2::timestamptz end,
            next_attempt_at = $2::timestamptz + make_interval(secs => coalesce(attempt."retryAfterSeconds", 0))
       from json_to_recordset($1) as attempt (id uuid, state text, "retryAfterSeconds" float8)
      where pushes.id = attempt.id`,
    },
    [JSON.stringify(attempts), now],
  );
}

/** When each match's pending pushes become due, for those that are due now or when their claim ends. */
export async function listUpcomingDeliveries(
  database: Queryable,
  now: Date,
): Promise<{ matchId: string; delaySeconds: number }[]> {
  const { rows } = await database.query<{ matchId: string; delaySeconds: number }>(
    `select distinct match_id as "matchId",
            greatest(ceil(extract(epoch from next_attempt_at - $1)), 0)::integer as "delaySeconds"
       from pushes
      where state = 'pending' and next_attempt_at <= $1::timestamptz + make_interval(secs => $2)`,
    [now, CLAIM_SECONDS],
  );
  return rows;
}

export async function removePushDevice(database: Queryable, deviceId: string): Promise<void> {
  await database.query('update sessions set push_device_id = null where push_device_id = $1', [deviceId]);
}
