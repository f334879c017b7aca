import { randomUUID } from 'node:crypto';
import type { Transaction } from '../database/database.js';
import { enqueuePushJob } from '../push/pushQueue.js';
import { createQuietHoursCheck, type QuietHours } from '../push/quietHours.js';
import type { MatchTime } from '../timeline/matchClock.js';
import type { TriggerSnapshot } from './schemas.js';

export interface NewTrigger extends MatchTime {
  alertId: string;
  userId: string;
  cooldownMin: number;
  snapshot: TriggerSnapshot;
}

/**
 * Stores the triggers of one match update, with one push per user, and enqueues one job for them.
 * The row locks make a concurrent deletion of a user or an alert drop its trigger, not fail the update.
 */
export async function recordTriggers(
  transaction: Transaction,
  matchId: string,
  triggers: NewTrigger[],
  now: Date,
): Promise<void> {
  if (triggers.length === 0) return;
  const { rows: users } = await transaction.query<QuietHours & { id: string }>(
    `select id, quiet_start as "quietStart", quiet_end as "quietEnd", time_zone as "timeZone"
       from users where id = any($1) for key share`,
    [triggers.map(trigger => trigger.userId)],
  );
  const isQuiet = createQuietHoursCheck(now);
  const pushes = users.map(user => ({
    id: randomUUID(),
    userId: user.id,
    state: isQuiet(user) ? 'quietHours' : 'pending',
  }));
  await transaction.query(
    `insert into pushes (id, user_id, state, match_id, next_attempt_at, created_at)
     select *, $2, $3, $3 from json_to_recordset($1) as input (id uuid, "userId" uuid, state text)`,
    [JSON.stringify(pushes), matchId, now],
  );

  const pushIdsByUserId = new Map(pushes.map(push => [push.userId, push.id]));
  const rows = triggers.map(trigger => ({ ...trigger, pushId: pushIdsByUserId.get(trigger.userId) }));
  await transaction.query(
    `insert into triggers (alert_id, user_id, push_id, minute, added_minute, cooldown_min, snapshot, match_id, created_at)
     select input.*, $2, $3
       from json_to_recordset($1) as input ("alertId" uuid, "userId" uuid, "pushId" uuid, minute smallint,
                                            "addedMinute" smallint, "cooldownMin" smallint, snapshot jsonb)
       join alerts on alerts.id = input."alertId"
      order by alerts.sequence_number
        for key share of alerts`,
    [JSON.stringify(rows), matchId, now],
  );
  if (pushes.some(push => push.state === 'pending')) await enqueuePushJob(transaction, matchId);
}
