import { runInTransaction } from '../database/database.js';
import type { TaskDefinition } from '../jobs/taskDefinition.js';
import type { Services } from '../services.js';
import { lockUserTier } from '../usage/tiers.js';
import { sendDowngradeMails } from './downgradeNotices.js';
import {
  claimDueSubscriptions,
  endSubscription,
  resetFailedChecks,
  scheduleCheck,
  type DueSubscription,
} from './queries.js';
import { applyTier, synchronizeSubscription } from './subscriptions.js';

const MINUTE_MS = 60_000;
const LEASE_MS = 5 * MINUTE_MS;
const BATCH_SIZE = 5;

/** Delays double from 1 minute, so the attempts span 68 hours: within the 3 days that Play allows to acknowledge. */
const MAX_RETRY_COUNT = 12;

/** How long past its expiry a subscription stays in force while its store cannot be reached. */
const OUTAGE_GRACE_MS = 24 * 60 * MINUTE_MS;

async function recordFailedCheck({ database, clock }: Services, due: DueSubscription): Promise<void> {
  const now = clock.now();
  const graceEndMs = Number(due.expiresAt) + OUTAGE_GRACE_MS;
  const isOverdue = graceEndMs <= now.getTime();
  const retryMs =
    due.failedCheckCount < MAX_RETRY_COUNT ? now.getTime() + 2 ** due.failedCheckCount * MINUTE_MS : Infinity;
  const nextCheckMs = isOverdue ? retryMs : Math.min(retryMs, graceEndMs);
  const nextCheckAt = Number.isFinite(nextCheckMs) ? new Date(nextCheckMs) : null;
  await runInTransaction(database, async transaction => {
    await lockUserTier(transaction, due.userId);
    await scheduleCheck(transaction, due, nextCheckAt, due.failedCheckCount + 1);
    if (!isOverdue) return;
    await endSubscription(transaction, due);
    await applyTier(transaction, due.userId, now);
  });
}

async function checkSubscription(services: Services, due: DueSubscription): Promise<void> {
  try {
    const { isComplete } = await synchronizeSubscription(services, due);
    if (isComplete) return await resetFailedChecks(services.database, due);
  } catch (error) {
    services.logger.warn({ err: error, store: due.store }, 'Checking a subscription failed');
  }
  await recordFailedCheck(services, due);
}

/** Re-reads subscriptions that have reached their expiry, are pending or are not acknowledged yet. */
export const checkSubscriptionsTask: TaskDefinition = {
  name: 'checkSubscriptions',
  schedule: '* * * * *',
  async run(services) {
    const now = services.clock.now();
    // Stopping after a minute keeps a slow store from occupying more than one worker slot.
    while (services.clock.now().getTime() - now.getTime() < MINUTE_MS) {
      const leaseEnd = new Date(now.getTime() + LEASE_MS);
      const batch = await claimDueSubscriptions(services.database, { now, leaseEnd, limit: BATCH_SIZE });
      if (batch.length === 0) return;
      await Promise.all(batch.map(due => checkSubscription(services, due)));
    }
  },
};

export const sendDowngradeMailsTask: TaskDefinition = {
  name: 'sendDowngradeMails',
  schedule: '*/5 * * * *',
  run: sendDowngradeMails,
};
