import { runInTransaction, type Database } from '../database/database.js';
import { RateLimitedError } from '../http/errors.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import type { Services } from '../services.js';
import { chargeDailyQuota, refundDailyQuota } from '../usage/dailyQuotas.js';
import { computeBacktest } from './computeBacktest.js';
import {
  claimBacktest,
  countUnfinishedBacktests,
  getBacktest,
  insertBacktest,
  listUnfinishedBacktestIds,
  requeueBacktests,
  saveFailure,
  saveProgress,
  saveResult,
  type NewBacktest,
} from './queries.js';
import type { Backtest, BacktestResult } from './schemas.js';

export const RUN_BACKTEST_TASK = 'run_backtest';
const TIMEOUT_MS = 5 * 60_000;
const HEARTBEAT_TIMEOUT_MS = 25_000;
const MAX_UNFINISHED_COUNT = 30;
const BUSY_RETRY_SECONDS = 10;

function isOverdue(createdAt: Date, now: Date): boolean {
  return now.getTime() - createdAt.getTime() >= TIMEOUT_MS;
}

export function queueBacktest({ database, clock }: Services, backtest: NewBacktest): Promise<Backtest> {
  return runInTransaction(database, async transaction => {
    const now = clock.now();
    await chargeDailyQuota(transaction, backtest.userId, 'backtests', now);
    if ((await countUnfinishedBacktests(transaction, backtest.userId)) >= MAX_UNFINISHED_COUNT) {
      throw new RateLimitedError(
        `You have ${MAX_UNFINISHED_COUNT} backtests waiting. Let them finish first.`,
        BUSY_RETRY_SECONDS,
      );
    }
    const backtestId = await insertBacktest(transaction, backtest, now);
    await enqueueJob(transaction, RUN_BACKTEST_TASK, { backtestId });
    return getBacktest(transaction, backtest.userId, backtestId);
  });
}

function failBacktest(
  database: Database,
  backtestId: string,
  failure: NonNullable<Backtest['failure']>,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    const charge = await saveFailure(transaction, backtestId, failure);
    if (charge) await refundDailyQuota(transaction, charge.userId, 'backtests', charge.chargedAt);
  });
}

/** A run with pending matches asks the user to try again, so it is not charged. */
function finishBacktest(database: Database, backtestId: string, result: BacktestResult): Promise<void> {
  return runInTransaction(database, async transaction => {
    const charge = await saveResult(transaction, backtestId, result);
    if (charge && result.matchesPending > 0)
      await refundDailyQuota(transaction, charge.userId, 'backtests', charge.chargedAt);
  });
}

export async function runBacktest({ database, clock, logger }: Services, backtestId: string): Promise<void> {
  const request = await claimBacktest(database, backtestId, clock.now());
  if (!request) return;
  try {
    const result = await computeBacktest(
      database,
      request,
      clock.now(),
      async (processedCount, matchCount) => {
        if (isOverdue(request.createdAt, clock.now()))
          throw new Error(`The backtest exceeded ${TIMEOUT_MS} ms`);
        await saveProgress(database, backtestId, processedCount, matchCount, clock.now());
      },
    );
    await finishBacktest(database, backtestId, result);
  } catch (err) {
    logger.error({ err, backtestId }, 'Backtest failed');
    await failBacktest(database, backtestId, isOverdue(request.createdAt, clock.now()) ? 'timeout' : 'error');
  }
}

/** Restarts the runs whose worker died. Should that worker only be slow, both compute the same result. */
export function restartStalledBacktests({ database, clock }: Services): Promise<void> {
  const lastHeartbeatBefore = new Date(clock.now().getTime() - HEARTBEAT_TIMEOUT_MS);
  return runInTransaction(database, async transaction => {
    for (const backtestId of await requeueBacktests(transaction, lastHeartbeatBefore)) {
      await enqueueJob(transaction, RUN_BACKTEST_TASK, { backtestId });
    }
  });
}

/** Ends the runs that no worker finished in time. */
export async function failOverdueBacktests({ database, clock }: Services): Promise<void> {
  const createdBefore = new Date(clock.now().getTime() - TIMEOUT_MS);
  for (const backtestId of await listUnfinishedBacktestIds(database, createdBefore)) {
    await failBacktest(database, backtestId, 'timeout');
  }
}

/** Fails an overdue run first, so that a client stops waiting even when no worker is up. */
export async function pollBacktest(
  { database, clock }: Services,
  userId: string,
  backtestId: string,
): Promise<Backtest> {
  const backtest = await getBacktest(database, userId, backtestId);
  const isUnfinished = backtest.status === 'queued' || backtest.status === 'running';
  if (!isUnfinished || !isOverdue(new Date(backtest.createdAt), clock.now())) return backtest;
  await failBacktest(database, backtestId, 'timeout');
  return getBacktest(database, userId, backtestId);
}
