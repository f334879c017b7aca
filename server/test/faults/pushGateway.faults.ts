import { expect, test } from 'vitest';
import {
  createGoalUpdates,
  createMatchIds,
  createSubscriber,
  ingestUpdates,
  reportDuration,
  waitForPushState,
  waitUntil,
} from './support/actions.js';
import { startDeployment } from './support/deployment.js';

/** Several times the two workers' push slots. */
const MATCH_COUNT = 150;

const deployment = await startDeployment();
const { apis, faultyGateway } = deployment;

test('a silent gateway does not hold up the pushes of another channel', async () => {
  await createSubscriber(deployment, 'faulty', { minuteTo: 10 });
  await createSubscriber(deployment, 'healthy', { minuteFrom: 11 });
  faultyGateway.mode = 'silent';
  await ingestUpdates(apis[0], createGoalUpdates(createMatchIds(MATCH_COUNT), 10));

  await ingestUpdates(apis[1], createGoalUpdates(createMatchIds(1), 11));
  await reportDuration('Push on the other channel sent', () => waitForPushState(deployment, 'sent', 1));

  expect(faultyGateway.requestBodies.length).toBeLessThan(MATCH_COUNT);
  faultyGateway.mode = 'healthy';
  await reportDuration('Deferred pushes sent after the gateway recovered', () =>
    waitForPushState(deployment, 'sent', MATCH_COUNT + 1),
  );
});

test('a push is retried once its gateway is up again', async () => {
  await createSubscriber(deployment, 'faulty');
  faultyGateway.mode = 'down';
  await ingestUpdates(apis[0], createGoalUpdates(createMatchIds(1), 10));
  await waitUntil('the first attempt', () => faultyGateway.requestBodies.length > 0);

  faultyGateway.mode = 'healthy';
  await reportDuration('Push retried', () => waitForPushState(deployment, 'sent', 1));

  expect(faultyGateway.acceptedBodies).toHaveLength(1);
});

test('a gateway that keeps answering 429 gets 5 attempts', async () => {
  await createSubscriber(deployment, 'faulty');
  faultyGateway.mode = 'rateLimited';

  await ingestUpdates(apis[0], createGoalUpdates(createMatchIds(1), 10));
  await reportDuration('Push marked failed', () => waitForPushState(deployment, 'failed', 1, 280_000));

  expect(faultyGateway.requestBodies).toHaveLength(5);
});
