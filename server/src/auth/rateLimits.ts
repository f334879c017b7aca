import { getOnlyRow, type Queryable } from '../database/database.js';
import { RateLimitedError } from '../http/errors.js';
import type { Services } from '../services.js';
import { hashWithSecret } from './secrets.js';

const QUARTER_HOUR_SECONDS = 15 * 60;
const DAY_SECONDS = 24 * 60 * 60;

/** The limits per network address are high because a mobile carrier puts many users behind one. */
export const RATE_LIMITS = {
  linksPerEmail: { maxCount: 5, windowSeconds: QUARTER_HOUR_SECONDS },
  dailyLinksPerEmail: { maxCount: 20, windowSeconds: DAY_SECONDS },
  linksPerAddress: { maxCount: 500, windowSeconds: QUARTER_HOUR_SECONDS },
  signInsPerAddress: { maxCount: 1500, windowSeconds: QUARTER_HOUR_SECONDS },
  discountCodesPerUser: { maxCount: 10, windowSeconds: QUARTER_HOUR_SECONDS },
  purchasesPerUser: { maxCount: 60, windowSeconds: QUARTER_HOUR_SECONDS },
};

/** Counts one request by `subject`, in PostgreSQL so that the limit holds across processes. */
export async function enforceRateLimit(
  { database, clock, authSecret }: Services,
  name: keyof typeof RATE_LIMITS,
  subject: string,
): Promise<void> {
  const { maxCount, windowSeconds } = RATE_LIMITS[name];
  const now = clock.now();
  const { requestCount, expiresAt } = getOnlyRow(
    await database.query<{ requestCount: number; expiresAt: Date }>(
      `insert into rate_limit_counters as counter (subject_hash, name, request_count, expires_at)
       values ($1, $2, 1, $3::timestamptz + make_interval(secs => $4))
       on conflict (subject_hash, name) do update
         set request_count = case when counter.expires_at > $3 then counter.request_count + 1 else 1 end,
             expires_at = case when counter.expires_at > $3 then counter.expires_at else excluded.expires_at end
       returning request_count as "requestCount", expires_at as "expiresAt"`,
      [hashWithSecret(authSecret, subject), name, now, windowSeconds],
    ),
  );
  if (requestCount > maxCount) {
    throw new RateLimitedError(
      'Too many attempts. Try again later.',
      (expiresAt.getTime() - now.getTime()) / 1000,
    );
  }
}

export async function deleteRateLimitCounters(
  database: Queryable,
  authSecret: string,
  subject: string,
): Promise<void> {
  await database.query('delete from rate_limit_counters where subject_hash = $1', [
    hashWithSecret(authSecret, subject),
  ]);
}
