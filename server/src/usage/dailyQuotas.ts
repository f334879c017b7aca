import { DateTime } from 'luxon';
import type { Queryable, Transaction } from '../database/database.js';
import { QuotaExceededError } from '../http/errors.js';
import { lockUserTier, TIER_LIMITS } from './tiers.js';

type DailyQuota = 'backtests' | 'questions';

export function getUtcDay(time: Date): string {
  return time.toISOString().slice(0, 10);
}

export function getQuotaResetTime(now: Date): Date {
  return DateTime.fromJSDate(now, { zone: 'utc' }).startOf('day').plus({ days: 1 }).toJSDate();
}

export async function getDailyUsage(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<Record<DailyQuota, number>> {
  const { rows } = await database.query<{ quota: DailyQuota; usedCount: number }>(
    'select quota, used_count as "usedCount" from daily_usage where user_id = $1 and day = $2',
    [userId, getUtcDay(now)],
  );
  const usage = { backtests: 0, questions: 0 };
  for (const { quota, usedCount } of rows) usage[quota] = usedCount;
  return usage;
}

/** Uses one unit of `quota`, or throws QuotaExceededError. A rollback returns the unit. */
export async function chargeDailyQuota(
  transaction: Transaction,
  userId: string,
  quota: DailyQuota,
  now: Date,
): Promise<void> {
  const limit = TIER_LIMITS[await lockUserTier(transaction, userId)][quota];
  const usage = await getDailyUsage(transaction, userId, now);
  if (limit !== null && usage[quota] >= limit) {
    const message = `You have used all of today’s ${quota}. Your plan includes ${limit} a day.`;
    throw new QuotaExceededError(quota, message, getQuotaResetTime(now));
  }
  await transaction.query(
    `insert into daily_usage (user_id, day, quota, used_count) values ($1, $2, $3, 1)
     on conflict (user_id, day, quota) do update set used_count = daily_usage.used_count + 1`,
    [userId, getUtcDay(now), quota],
  );
}

export async function refundDailyQuota(
  database: Queryable,
  userId: string,
  quota: DailyQuota,
  chargedAt: Date,
): Promise<void> {
  await database.query(
    `update daily_usage set used_count = used_count - 1
      where user_id = $1 and day = $2 and quota = $3 and used_count > 0`,
    [userId, getUtcDay(chargedAt), quota],
  );
}
