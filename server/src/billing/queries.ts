import { z } from 'zod';
import type { Queryable } from '../database/database.js';
import type { PaidTier, Store, StoreSubscription } from './storeClient.js';

export interface SubscriptionKey {
  store: Store;
  id: string;
}

export interface DueSubscription extends SubscriptionKey {
  userId: string;
  expiresAt: Date | null;
  failedCheckCount: number;
}

interface BestSubscription {
  store: Store;
  tier: PaidTier;
  expiresAt: Date;
  willRenew: boolean;
}

/** The subscription that decides the user's tier. */
export async function findBestSubscription(
  database: Queryable,
  userId: string,
): Promise<BestSubscription | undefined> {
  const { rows } = await database.query<BestSubscription>(
    `select store, tier, expires_at as "expiresAt", will_renew as "willRenew"
       from subscriptions
      where user_id = $1 and is_entitled
      order by tier = 'guru' desc, expires_at desc
      limit 1`,
    [userId],
  );
  return rows[0];
}

export async function findOwnerId(
  database: Queryable,
  store: Store,
  id?: string,
): Promise<string | undefined> {
  const { rows } = await database.query<{ userId: string }>(
    'select user_id as "userId" from subscriptions where store = $1 and id = $2',
    [store, id],
  );
  return rows[0]?.userId;
}

/** `accountId` comes from a store, so it may be any text or name a deleted user. */
export async function findUserId(database: Queryable, accountId?: string): Promise<string | undefined> {
  const { rows } = await database.query<{ id: string }>('select id from users where id = $1', [
    z.uuid().safeParse(accountId).data,
  ]);
  return rows[0]?.id;
}

interface SubscriptionRecord extends Omit<StoreSubscription, 'status'> {
  store: Store;
  userId: string;
  isEntitled: boolean;
  checkedAt: Date;
  nextCheckAt: Date | null;
}

/** A reading that began before the stored one is stale, and changes nothing. */
export async function saveSubscription(database: Queryable, record: SubscriptionRecord): Promise<void> {
  await database.query(
    `insert into subscriptions as stored
       (store, id, user_id, tier, is_entitled, will_renew, expires_at, replaced_id, checked_at, next_check_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     on conflict (store, id) do update
       set user_id = $3, tier = $4, is_entitled = $5, will_renew = $6, expires_at = $7,
           replaced_id = coalesce($8, stored.replaced_id), checked_at = $9, next_check_at = $10
       where stored.checked_at <= $9`,
    [
      record.store,
      record.id,
      record.userId,
      record.tier,
      record.isEntitled,
      record.willRenew,
      record.expiresAt,
      record.isEntitled ? record.replacedId : null,
      record.checkedAt,
      record.nextCheckAt,
    ],
  );
}

export async function endReplacedSubscriptions(database: Queryable, userId: string): Promise<void> {
  await database.query(
    `update subscriptions set is_entitled = false, next_check_at = null
      where user_id = $1 and (store, id) in (select store, replaced_id from subscriptions where user_id = $1)`,
    [userId],
  );
}

export async function endSubscription(database: Queryable, { store, id }: SubscriptionKey): Promise<void> {
  await database.query('update subscriptions set is_entitled = false where store = $1 and id = $2', [
    store,
    id,
  ]);
}

export async function scheduleCheck(
  database: Queryable,
  { store, id }: SubscriptionKey,
  nextCheckAt: Date | null,
  failedCheckCount = 0,
): Promise<void> {
  await database.query(
    'update subscriptions set next_check_at = $3, failed_check_count = $4 where store = $1 and id = $2',
    [store, id, nextCheckAt, failedCheckCount],
  );
}

/** Postpones the returned rows to `leaseEnd`, so that another worker skips them and a killed worker loses nothing. */
export async function claimDueSubscriptions(
  database: Queryable,
  { now, leaseEnd, limit }: { now: Date; leaseEnd: Date; limit: number },
): Promise<DueSubscription[]> {
  const { rows } = await database.query<DueSubscription>(
    `update subscriptions set next_check_at = $2
      where (store, id) in (select store, id from subscriptions where next_check_at <= $1
                             order by next_check_at limit $3 for update skip locked)
      returning store, id, user_id as "userId", expires_at as "expiresAt", failed_check_count as "failedCheckCount"`,
    [now, leaseEnd, limit],
  );
  return rows;
}

export async function resetFailedChecks(database: Queryable, { store, id }: SubscriptionKey): Promise<void> {
  await database.query('update subscriptions set failed_check_count = 0 where store = $1 and id = $2', [
    store,
    id,
  ]);
}

/** Returns false when an earlier reading of the subscription already had this offer. */
export async function saveRedeemedOffer(
  database: Queryable,
  { store, id }: SubscriptionKey,
  offerId: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `update subscriptions set redeemed_offer_id = $3
      where store = $1 and id = $2 and redeemed_offer_id is distinct from $3`,
    [store, id, offerId],
  );
  return rowCount === 1;
}
