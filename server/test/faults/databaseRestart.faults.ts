import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import {
  callApi,
  createGoalUpdates,
  createMatchIds,
  createSubscriber,
  holdLock,
  ingestUpdates,
  postUpdates,
  reportDuration,
  waitForPushState,
  waitUntil,
} from './support/actions.js';
import { startDeployment } from './support/deployment.js';

/** More than one worker has push slots, so that both are interrupted. */
const PUSH_COUNT = 20;
const OUTAGE_MS = 5_000;
const UNAVAILABLE = { status: 503, body: { code: 'unavailable' } };

const deployment = await startDeployment();
const { apis, workers, cluster, faultyGateway } = deployment;

function waitUntilHealthy(api) {
  return waitUntil('GET /health to return 200', async () => (await fetch(`${api.url}/health`)).ok);
}

test.each(['fast', 'immediate'])('requests get 503 after a shutdown in %s mode, then recover', async mode => {
  const { token } = await createSubscriber(deployment);
  const lock = await holdLock(deployment, 'lock table matches');
  const requestInFlight = postUpdates(apis[0], createGoalUpdates(createMatchIds(1), 10));
  await lock.waitUntilBlocking();

  await cluster.stop(mode);
  await expect(lock.release()).rejects.toThrow();
  const responses = [
    await requestInFlight,
    await callApi(apis[0], token, 'GET', '/health'),
    await callApi(apis[1], token, 'GET', '/alerts'),
  ];
  await cluster.start();

  expect(responses).toMatchObject([UNAVAILABLE, UNAVAILABLE, UNAVAILABLE]);
  await reportDuration(`API healthy after a restart in ${mode} mode`, () =>
    Promise.all(apis.map(waitUntilHealthy)),
  );
  await reportDuration(`New push sent after a restart in ${mode} mode`, async () => {
    await ingestUpdates(apis[1], createGoalUpdates(createMatchIds(1), 10));
    await waitForPushState(deployment, 'sent', 1);
  });
});

test('workers outlive a restart during their jobs, and complete the pushes', async () => {
  await createSubscriber(deployment, 'faulty');
  faultyGateway.mode = 'silent';
  await ingestUpdates(apis[0], createGoalUpdates(createMatchIds(PUSH_COUNT), 10));
  await waitUntil('the pushes to be in flight', () => faultyGateway.requestBodies.length >= PUSH_COUNT);

  await cluster.stop('immediate');
  faultyGateway.mode = 'healthy';
  faultyGateway.sendHeldResponses();
  await setTimeout(OUTAGE_MS);
  await cluster.start();

  await reportDuration('Interrupted pushes completed', () =>
    waitForPushState(deployment, 'sent', PUSH_COUNT),
  );
  expect(workers.map(worker => worker.isRunning())).toEqual([true, true]);
});
