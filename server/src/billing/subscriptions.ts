import { deactivateExcessAlerts } from '../alerts/activeLimit.js';
import { runInTransaction, type Transaction } from '../database/database.js';
import { lockKey } from '../database/lockKey.js';
import { ApiError } from '../http/errors.js';
import type { Services } from '../services.js';
import { lockUserTier, type Tier } from '../usage/tiers.js';
import { deleteRedeemedCodes } from './discountCodes.js';
import { saveDowngradeNotice } from './downgradeNotices.js';
import {
  endReplacedSubscriptions,
  findBestSubscription,
  findOwnerId,
  findUserId,
  saveRedeemedOffer,
  saveSubscription,
  scheduleCheck,
  type SubscriptionKey,
} from './queries.js';
import type { Store, StoreClient, StoreSubscription } from './storeClient.js';

/** A store can report a subscription as active just past its expiry, while it is charging the renewal. */
const MIN_CHECK_INTERVAL_MS = 10 * 60_000;
const PENDING_CHECK_INTERVAL_MS = 60 * 60_000;

interface Reading {
  store: Store;
  subscription: StoreSubscription;
  checkedAt: Date;
}

export function getStoreClient({ storeClients }: Services, store: Store): StoreClient {
  const client = storeClients[store];
  if (!client) throw new ApiError(404, 'store_not_configured', `store=${store} is not configured`);
  return client;
}

/** Also switches off the alerts beyond the tier's limit. The caller holds `lockUserTier`. */
export async function setTier(
  transaction: Transaction,
  userId: string,
  tier: Tier,
  now: Date,
): Promise<void> {
  await transaction.query('update users set tier = $2 where id = $1', [userId, tier]);
  const alertNames = await deactivateExcessAlerts(transaction, userId, tier, now);
  if (alertNames.length > 0) await saveDowngradeNotice(transaction, userId, alertNames, now);
}

/** Sets the user's tier from their subscriptions. The caller holds `lockUserTier`. */
export async function applyTier(transaction: Transaction, userId: string, now: Date): Promise<void> {
  const subscription = await findBestSubscription(transaction, userId);
  await setTier(transaction, userId, subscription?.tier ?? 'free', now);
}

function isEntitled({ subscription, checkedAt }: Reading): boolean {
  const { status, expiresAt, willRenew } = subscription;
  return status === 'entitled' && expiresAt !== null && (expiresAt > checkedAt || willRenew);
}

function getNextCheckTime(reading: Reading): Date | null {
  const { status, expiresAt } = reading.subscription;
  const time = reading.checkedAt.getTime();
  if (status === 'pending') return new Date(time + PENDING_CHECK_INTERVAL_MS);
  if (!isEntitled(reading)) return null;
  return new Date(Math.max(Number(expiresAt), time + MIN_CHECK_INTERVAL_MS));
}

/** Returns the owner's id: the account named in the purchase, else the one that already has it, else the uploader. */
async function recordReading(transaction: Transaction, reading: Reading, uploaderId?: string) {
  const { store, subscription, checkedAt } = reading;
  await lockKey(transaction, `${store}Subscription`, subscription.id);
  const previousOwnerId = await findOwnerId(transaction, store, subscription.id);
  const userId =
    (await findUserId(transaction, subscription.accountId)) ??
    previousOwnerId ??
    (await findOwnerId(transaction, store, subscription.replacedId)) ??
    uploaderId;
  if (!userId) return undefined;

  // Apple keeps the id when one Apple ID subscribes again from another account. Sorting fixes the lock order.
  const affectedUserIds = [...new Set([userId, previousOwnerId ?? userId])].sort();
  for (const affectedId of affectedUserIds) await lockUserTier(transaction, affectedId);
  await saveSubscription(transaction, {
    ...subscription,
    store,
    userId,
    checkedAt,
    isEntitled: isEntitled(reading),
    // Due at once until acknowledged, so that the scheduled task finishes what a crash interrupts.
    nextCheckAt: subscription.needsAcknowledgement ? checkedAt : getNextCheckTime(reading),
  });
  await endReplacedSubscriptions(transaction, userId);
  for (const affectedId of affectedUserIds) await applyTier(transaction, affectedId, checkedAt);
  const { id, offerId, tier } = subscription;
  if (offerId && isEntitled(reading) && (await saveRedeemedOffer(transaction, { store, id }, offerId))) {
    await deleteRedeemedCodes(transaction, userId, tier);
  }
  return userId;
}

/** Reads a subscription from its store and applies it. `ownerId` is undefined when it belongs to no user. */
export async function synchronizeSubscription(services: Services, key: SubscriptionKey, uploaderId?: string) {
  const { database, clock, logger } = services;
  const client = getStoreClient(services, key.store);
  const checkedAt = clock.now();
  const subscription = await client.getSubscription(key.id);
  const reading = { store: key.store, subscription, checkedAt };
  const ownerId = await runInTransaction(database, transaction =>
    recordReading(transaction, reading, uploaderId),
  );

  let isComplete = true;
  if (ownerId && subscription.needsAcknowledgement) {
    try {
      await client.acknowledge?.(subscription);
      await scheduleCheck(database, key, getNextCheckTime(reading));
    } catch (error) {
      logger.warn({ err: error, store: key.store }, 'Acknowledging a purchase failed; it will be retried');
      isComplete = false;
    }
  }
  const hasExpired = subscription.status === 'entitled' && !isEntitled(reading);
  return { ownerId, status: hasExpired ? 'ended' : subscription.status, isComplete };
}
