import type { Transaction } from '../database/database.js';
import { TIER_LIMITS, type Tier } from '../usage/tiers.js';

/** The caller holds `lockUserTier`. */
export async function canActivateAlert(
  transaction: Transaction,
  userId: string,
  tier: Tier,
): Promise<boolean> {
  const { rows } = await transaction.query('select from alerts where user_id = $1 and active', [userId]);
  return rows.length < TIER_LIMITS[tier].activeAlerts;
}

/** Switches off the newest alerts beyond the tier's limit and returns their names. The caller holds `lockUserTier`. */
export async function deactivateExcessAlerts(
  transaction: Transaction,
  userId: string,
  tier: Tier,
  now: Date,
): Promise<string[]> {
  const { rows } = await transaction.query<{ name: string }>(
    `update alerts set active = false, updated_at = $3
      where id in (select id from alerts where user_id = $1 and active order by sequence_number offset $2)
      returning name`,
    [userId, TIER_LIMITS[tier].activeAlerts, now],
  );
  return rows.map(row => row.name);
}
