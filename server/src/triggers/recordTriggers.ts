import { randomUUID } from 'node:crypto';
import type { Transaction } from '../database/database.js';
import { enqueuePushJob } from '../push/pushQueue.js';
import { createQuietHoursCheck, type QuietHours } from '../push/quietHours.js';
import type { MatchTime } from '../timeline/matchClock.js';
import type { TriggerSnapshot } from './schemas.js';

export interface NewTrigger extends MatchTime {
  alertId: string;
  cooldownMin: number;
  snapshot: TriggerSnapshot;
}

interface AlertOwner extends QuietHours {
  alertId: string;
  userId: string;
}

interface NewPush {
  id: string;
  userId: string;
  state: 'pending' | 'quietHours';
}

/** Oldest alert first. The locks make a concurrent deletion of a user or an alert drop its trigger, not fail the update. */
async function lockAlertOwners(transaction: Transaction, alertIds: string[]): Promise<AlertOwner[]> {
  const { rows } = await transaction.query<AlertOwner>(
    {
      name: 'lock-alert-owners',
      text: `select alerts.id as "alertId", user_id as "userId",
            quiet_start as "quietStart", quiet_end as "quietEnd", time_zone as "timeZone"
       from users join alerts on user_id = users.id
      where alerts.id = any($1)
      order by sequence_number
        for key share of users, alerts`,
    },
    [alertIds],
  );
  return rows;
}

function createPushesByUserId(owners: AlertOwner[], now: Date): Map<string, NewPush> {
  const isQuiet = createQuietHoursCheck(now);
  return new Map(
    owners.map(owner => [
      owner.userId,
      { id: randomUUID(), userId: owner.userId, state: isQuiet(owner) ? 'quietHours' : 'pending' },
    ]),
  );
}

const INSERT_PUSHES_AND_TRIGGERS_SQL = `
  with inserted_pushes as (
    insert into pushes (id, user_id, state, match_id, next_attempt_at, created_at)
    select *, $3, $4, $4 from jsonb_to_recordset($1) as input (id uuid, "userId" uuid, state text)
  )
  insert into triggers (alert_id, user_id, push_id, minute, added_minute, cooldown_min, snapshot, match_id, created_at)
  select *, $3, $4
    from jsonb_to_recordset($2) as input ("alertId" uuid, "userId" uuid, "pushId" uuid, minute smallint,
                                          "addedMinute" smallint, "cooldownMin" smallint, snapshot jsonb)`;

/** Stores the triggers of one match update, with one push per user, and enqueues one job for them. */
export async function recordTriggers(
  transaction: Transaction,
  matchId: string,
  triggers: NewTrigger[],
  now: Date,
): Promise<{ deletedAlertIds: string[] }> {
  if (triggers.length === 0) return { deletedAlertIds: [] };
  const triggersByAlertId = new Map(triggers.map(trigger => [trigger.alertId, trigger]));
  const owners = await lockAlertOwners(transaction, [...triggersByAlertId.keys()]);
  const pushesByUserId = createPushesByUserId(owners, now);
  const pushes = [...pushesByUserId.values()];
  const rows = owners.map(({ alertId, userId }) => ({
    userId,
    pushId: pushesByUserId.get(userId)?.id,
    ...triggersByAlertId.get(alertId),
  }));
  await transaction.query({ name: 'insert-triggers', text: INSERT_PUSHES_AND_TRIGGERS_SQL }, [
    JSON.stringify(pushes),
    JSON.stringify(rows),
    matchId,
    now,
  ]);
  if (pushes.some(push => push.state === 'pending')) await enqueuePushJob(transaction, matchId);

  const storedAlertIds = new Set(owners.map(owner => owner.alertId));
  return { deletedAlertIds: [...triggersByAlertId.keys()].filter(alertId => !storedAlertIds.has(alertId)) };
}
