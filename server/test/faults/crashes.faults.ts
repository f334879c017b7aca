import { expect, test } from 'vitest';
import {
  callApi,
  countRows,
  createGoalUpdates,
  createMatchIds,
  createSubscriber,
  holdLock,
  ingestUpdates,
  postUpdates,
  reportDuration,
  startPausedBacktest,
  waitForPushState,
  waitUntil,
} from './support/actions.js';
import { startDeployment } from './support/deployment.js';

const MATCH_COUNT = 20;

const deployment = await startDeployment();
const { apis, workers, faultyGateway } = deployment;

/** Kills both, because either can hold the job. */
function killWorkers() {
  return Promise.all(workers.map(worker => worker.stop('SIGKILL')));
}

test('kill -9 of an API process loses no acknowledged update', async () => {
  await ingestUpdates(apis[0], createGoalUpdates(createMatchIds(MATCH_COUNT), 10));

  await apis[0].stop('SIGKILL');

  expect(await countRows(deployment, 'matches join match_timelines on match_id = id')).toBe(MATCH_COUNT);
});

test('a batch that kill -9 interrupts can be sent again, and each trigger exists once', async () => {
  await createSubscriber(deployment, 'healthy', { minuteFrom: 11 });
  const matchIds = createMatchIds(MATCH_COUNT);
  await ingestUpdates(apis[0], createGoalUpdates(matchIds, 10));
  const lock = await holdLock(deployment, 'select from matches where id = $1 for update', [matchIds.at(-1)]);
  const updates = createGoalUpdates(matchIds, 11);
  const interruptedRequest = expect(postUpdates(apis[0], updates)).rejects.toThrow();
  await lock.waitUntilBlocking();
  await apis[0].stop('SIGKILL');
  await interruptedRequest;
  await lock.release();
  expect(await countRows(deployment, 'triggers')).toSatisfy(count => count > 0 && count < MATCH_COUNT);

  await reportDuration('Batch accepted by the other process', () => ingestUpdates(apis[1], updates));
  await ingestUpdates(apis[1], createGoalUpdates(matchIds, 12));

  const { rows } = await deployment.database.query('select match_id from triggers');
  expect(rows.map(row => row.match_id).sort()).toEqual(matchIds.sort());
  await waitForPushState(deployment, 'sent', MATCH_COUNT);
  expect(deployment.healthyGateway.acceptedBodies).toHaveLength(MATCH_COUNT);
});

test('pushes that a killed worker had claimed go out within 90 s', async () => {
  await createSubscriber(deployment, 'faulty');
  faultyGateway.mode = 'silent';
  await ingestUpdates(apis[0], createGoalUpdates(createMatchIds(MATCH_COUNT), 10));
  await waitUntil('the pushes to be in flight', () => faultyGateway.requestBodies.length >= MATCH_COUNT);

  await killWorkers();
  faultyGateway.mode = 'healthy';
  await reportDuration('Pushes sent after the kill', () =>
    Promise.all([deployment.startMissingProcesses(), waitForPushState(deployment, 'sent', MATCH_COUNT)]),
  );

  expect(faultyGateway.acceptedBodies).toHaveLength(MATCH_COUNT);
});

test('a backtest whose worker is killed finishes, charged once', async () => {
  const { token, lock, getBacktest } = await startPausedBacktest(deployment);

  await killWorkers();
  await lock.release();
  await reportDuration('Backtest finished after the kill', async () => {
    await deployment.startMissingProcesses();
    await waitUntil('the backtest to end', async () => (await getBacktest()).status === 'done', 120_000);
  });

  expect(await getBacktest()).toMatchObject({ matchesScanned: 1, triggers: 1 });
  expect((await callApi(apis[1], token, 'GET', '/account')).body.usage.backtests).toBe(1);
});
