import { findOrCreateUser } from '../src/auth/users.js';
import { setTier } from '../src/billing/subscriptions.js';
import { runInTransaction } from '../src/database/database.js';
import type { Services } from '../src/services.js';
import { lockUserTier, tierSchema, type Tier } from '../src/usage/tiers.js';
import { issueTestDiscountCode } from './standIns/accountServices.js';

export const TEST_LOGINS = tierSchema.options.map(tier => ({ email: `${tier}@pitchwire.test`, tier }));

const FOLLOWED_LEAGUE_IDS = ['eng-1', 'esp-1', 'ita-1', 'ger-1'];

/** Creates the user when needed, sets the tier without a purchase and returns the user's id. */
export async function saveTestUser(
  { database, clock }: Services,
  email: string,
  tier: Tier,
): Promise<string> {
  const userId = await findOrCreateUser(database, email, clock.now());
  await runInTransaction(database, async transaction => {
    await lockUserTier(transaction, userId);
    await setTier(transaction, userId, tier, clock.now());
  });
  await issueTestDiscountCode(database, userId);
  return userId;
}

export async function createTestLogins(services: Services): Promise<void> {
  for (const { email, tier } of TEST_LOGINS) {
    const userId = await saveTestUser(services, email, tier);
    await services.database.query(
      `update users set followed_league_ids = array(select id from unnest($2::text[]) id join leagues using (id))
        where id = $1 and followed_league_ids = '{}'`,
      [userId, FOLLOWED_LEAGUE_IDS],
    );
  }
}
