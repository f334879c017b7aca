import { z } from 'zod';
import type { Queryable, Transaction } from '../database/database.js';
import { UnauthorizedError } from '../http/errors.js';

export const tierSchema = z.enum(['free', 'striker', 'guru']).meta({ id: 'Tier' });
export type Tier = z.output<typeof tierSchema>;

export const tierLimitsSchema = z
  .object({
    activeAlerts: z.int(),
    backtests: z.int().nullable().describe('Per UTC day; null is unlimited.'),
    questions: z.int().describe('Per UTC day.'),
    regenerations: z.int().describe('Per match.'),
  })
  .meta({ id: 'TierLimits' });

export const TIER_LIMITS: Record<Tier, z.output<typeof tierLimitsSchema>> = {
  free: { activeAlerts: 2, backtests: 1, questions: 3, regenerations: 0 },
  striker: { activeAlerts: 10, backtests: 10, questions: 30, regenerations: 5 },
  guru: { activeAlerts: 50, backtests: null, questions: 200, regenerations: 20 },
};

function readTier([user]: { tier: Tier }[], userId: string): Tier {
  if (!user) throw new UnauthorizedError(`No user with id=${userId}`);
  return user.tier;
}

export async function getUserTier(database: Queryable, userId: string): Promise<Tier> {
  const { rows } = await database.query<{ tier: Tier }>('select tier from users where id = $1', [userId]);
  return readTier(rows, userId);
}

/** Serializes one user's limit checks and tier changes until the transaction ends. */
export async function lockUserTier(transaction: Transaction, userId: string): Promise<Tier> {
  const { rows } = await transaction.query<{ tier: Tier }>(
    'select tier from users where id = $1 for no key update',
    [userId],
  );
  return readTier(rows, userId);
}
