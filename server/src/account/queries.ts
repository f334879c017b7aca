import { findBestSubscription } from '../billing/queries.js';
import type { Queryable, Transaction } from '../database/database.js';
import { lockKey } from '../database/lockKey.js';
import { UnauthorizedError, ValidationError } from '../http/errors.js';
import { getDailyUsage, getQuotaResetTime, getUtcDay } from '../usage/dailyQuotas.js';
import { lockUserTier, TIER_LIMITS } from '../usage/tiers.js';
import type { Account, AccountUpdate } from './schemas.js';

interface Session {
  userId: string;
  sessionId: string;
}

type UserRow = Omit<Account, 'createdAt' | 'limits' | 'usage' | 'subscription'> & {
  createdAt: Date;
  activeAlerts: number;
};

async function getUser(database: Queryable, { userId, sessionId }: Session): Promise<UserRow> {
  const { rows } = await database.query<UserRow>(
    `select id, email, tier, followed_league_ids as "followedLeagueIds", time_zone as "timeZone",
            to_char(quiet_start, 'HH24:MI') as "quietStart", to_char(quiet_end, 'HH24:MI') as "quietEnd",
            created_at as "createdAt",
            (select push_device_id from sessions where id = $2) as "pushDeviceId",
            (select count(*)::int from alerts where user_id = $1 and active) as "activeAlerts",
            coalesce((select alert_names from downgrade_notices where user_id = $1 and not is_dismissed), '{}')
              as "switchedOffAlertNames"
       from users
      where id = $1`,
    [userId, sessionId],
  );
  const [user] = rows;
  if (!user) throw new UnauthorizedError(`No user with id=${userId}`);
  return user;
}

async function countRegenerationsByMatch(
  database: Queryable,
  userId: string,
  utcDay: string,
): Promise<Record<string, number>> {
  const { rows } = await database.query<{ matchId: string; count: number }>(
    `select match_id as "matchId", count(*)::int from live_predictions
      where user_id = $1 and created_at >= $2 group by match_id`,
    [userId, new Date(utcDay)],
  );
  return Object.fromEntries(rows.map(({ matchId, count }) => [matchId, count]));
}

export async function getAccount(database: Queryable, session: Session, now: Date): Promise<Account> {
  const { activeAlerts, createdAt, ...user } = await getUser(database, session);
  const dailyUsage = await getDailyUsage(database, user.id, now);
  const day = getUtcDay(now);
  const regenerations = await countRegenerationsByMatch(database, user.id, day);
  const subscription = await findBestSubscription(database, user.id);
  return {
    ...user,
    createdAt: createdAt.toISOString(),
    limits: TIER_LIMITS[user.tier],
    usage: {
      day,
      activeAlerts,
      ...dailyUsage,
      regenerations,
      resetsAt: getQuotaResetTime(now).toISOString(),
    },
    subscription: subscription ? { ...subscription, expiresAt: subscription.expiresAt.toISOString() } : null,
  };
}

function validateQuietHours(quietStart: string | null, quietEnd: string | null): void {
  if ((quietStart === null) !== (quietEnd === null)) {
    throw new ValidationError({ quietEnd: 'Set both quietStart and quietEnd, or neither' });
  }
  if (quietStart !== null && quietStart === quietEnd) {
    throw new ValidationError({ quietEnd: 'Quiet hours can’t start and end at the same time' });
  }
}

/** A device belongs to one session: registering it takes it from whichever account had it before. */
async function setPushDevice(
  transaction: Transaction,
  sessionId: string,
  pushDeviceId: string | null,
): Promise<void> {
  if (pushDeviceId) await lockKey(transaction, 'pushDevice', pushDeviceId);
  await transaction.query('update sessions set push_device_id = null where push_device_id = $1', [
    pushDeviceId,
  ]);
  await transaction.query('update sessions set push_device_id = $2 where id = $1', [sessionId, pushDeviceId]);
}

export async function updateAccount(
  transaction: Transaction,
  session: Session,
  update: AccountUpdate,
): Promise<void> {
  await lockUserTier(transaction, session.userId);
  const { followedLeagueIds, quietStart, quietEnd, timeZone } = {
    ...(await getUser(transaction, session)),
    ...update,
  };
  validateQuietHours(quietStart, quietEnd);
  await transaction.query(
    'update users set followed_league_ids = $2, quiet_start = $3, quiet_end = $4, time_zone = $5 where id = $1',
    [session.userId, [...new Set(followedLeagueIds)], quietStart, quietEnd, timeZone],
  );
  if (update.pushDeviceId !== undefined)
    await setPushDevice(transaction, session.sessionId, update.pushDeviceId);
}
