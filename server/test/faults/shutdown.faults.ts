import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import {
  countRows,
  createGoalUpdates,
  createMatchIds,
  createSubscriber,
  holdLock,
  ingestUpdates,
  postUpdates,
  reportDuration,
  startPausedBacktest,
  waitUntil,
} from './support/actions.js';
import { startDeployment } from './support/deployment.js';

/** How long the work stays in flight after the signal. */
const PAUSE_MS = 2_000;

const deployment = await startDeployment();
const { apis, workers, faultyGateway } = deployment;

/** Sends SIGTERM, resumes the paused work later, and returns the exit statuses. */
async function terminateProcesses(label: string, processes, resumeWork) {
  const exits = Promise.all(processes.map(child => child.stop('SIGTERM')));
  await setTimeout(PAUSE_MS);
  await resumeWork();
  return reportDuration(`Exit after the last ${label}`, () => exits);
}

test('SIGTERM lets a request in flight finish', async () => {
  const lock = await holdLock(deployment, 'lock table matches');
  const response = postUpdates(apis[0], createGoalUpdates(createMatchIds(20), 10));
  await lock.waitUntilBlocking();

  expect(await terminateProcesses('request', [apis[0]], lock.release)).toEqual([0]);

  expect(await response).toMatchObject({ status: 200, body: { acceptedCount: 20 } });
});

test('SIGTERM lets a push in flight finish', async () => {
  await createSubscriber(deployment, 'faulty');
  faultyGateway.mode = 'silent';
  await ingestUpdates(apis[0], createGoalUpdates(createMatchIds(1), 10));
  await waitUntil('the push to be in flight', () => faultyGateway.requestBodies.length > 0);

  expect(await terminateProcesses('push', workers, faultyGateway.sendHeldResponses)).toEqual([0, 0]);

  expect(await countRows(deployment, `pushes where state = 'sent'`)).toBe(1);
  expect(await countRows(deployment, 'graphile_worker.jobs where locked_at is not null')).toBe(0);
});

test('SIGTERM lets a backtest in flight finish', async () => {
  const { lock, getBacktest } = await startPausedBacktest(deployment);

  expect(await terminateProcesses('backtest', workers, lock.release)).toEqual([0, 0]);

  expect((await getBacktest()).status).toBe('done');
});
