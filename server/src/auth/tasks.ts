import { z } from 'zod';
import type { TaskDefinition } from '../jobs/taskDefinition.js';
import { decryptToken } from './secrets.js';

const UNUSED_SESSION_LIFETIME_DAYS = 365;

const revocationSchema = z.object({ encryptedRefreshToken: z.string() });

export const revokeAppleTokenTask: TaskDefinition = {
  name: 'revokeAppleToken',
  async run({ identityProviders, authSecret }, payload) {
    const { encryptedRefreshToken } = revocationSchema.parse(payload);
    if (!identityProviders.apple) throw new Error('Cannot revoke a token: Apple sign-in is not configured');
    await identityProviders.apple.tokenClient.revokeToken(
      await decryptToken(authSecret, encryptedRefreshToken),
    );
  },
};

export const deleteExpiredCredentialsTask: TaskDefinition = {
  name: 'deleteExpiredCredentials',
  schedule: '17 * * * *',
  async run({ database, clock }) {
    await database.query(
      `with links as (delete from magic_links where expires_at <= $1),
            nonces as (delete from sign_in_nonces where expires_at <= $1),
            counters as (delete from rate_limit_counters where expires_at <= $1),
            codes as (delete from discount_codes where expires_at <= $1)
       delete from sessions where coalesce(last_used_on, created_at) <= $1 - make_interval(days => $2)`,
      [clock.now(), UNUSED_SESSION_LIFETIME_DAYS],
    );
    // A revocation that ran out of attempts would otherwise keep a deleted user's token for ever.
    await database.query(
      `select from graphile_worker.complete_jobs(array(
         select id from graphile_worker.jobs where task_identifier = $1 and attempts >= max_attempts))`,
      [revokeAppleTokenTask.name],
    );
  },
};
