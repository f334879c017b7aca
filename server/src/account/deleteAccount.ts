import { deleteMagicLinks } from '../auth/magicLinks.js';
import { deleteRateLimitCounters } from '../auth/rateLimits.js';
import { revokeAppleTokenTask } from '../auth/tasks.js';
import { runInTransaction, type Database } from '../database/database.js';
import { enqueueJob } from '../jobs/enqueueJob.js';

/** With the job queue's exponential backoff, the attempts span about 15 hours. */
const MAX_REVOCATION_ATTEMPTS = 12;

/** Foreign keys remove what references the user; this also removes what is keyed by address. */
export async function deleteAccount(database: Database, authSecret: string, userId: string): Promise<void> {
  await runInTransaction(database, async transaction => {
    const { rows: revocations } = await transaction.query<{ encryptedRefreshToken: string }>(
      `select encrypted_refresh_token as "encryptedRefreshToken"
         from identities
        where user_id = $1 and encrypted_refresh_token is not null`,
      [userId],
    );
    for (const revocation of revocations) {
      await enqueueJob(transaction, revokeAppleTokenTask.name, revocation, {
        maxAttempts: MAX_REVOCATION_ATTEMPTS,
      });
    }

    const { rows: users } = await transaction.query<{ email: string | null }>(
      'delete from users where id = $1 returning email',
      [userId],
    );
    await deleteRateLimitCounters(transaction, authSecret, userId);
    const email = users[0]?.email;
    if (email) {
      await deleteMagicLinks(transaction, email);
      await deleteRateLimitCounters(transaction, authSecret, email);
    }
  });
}
