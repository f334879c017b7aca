import { expect, test } from 'vitest';
import {
  callApi,
  createGoalUpdates,
  createMatchIds,
  createSubscriber,
  ingestUpdates,
  reportDuration,
  waitForPushState,
  waitUntil,
} from './support/actions.js';
import { startDeployment } from './support/deployment.js';
import { FAULT_MODES } from './support/standIns.js';

/** More than one process has database connections. */
const REQUEST_COUNT = 20;

const deployment = await startDeployment();
const { apis, store, smtpServer } = deployment;

const PROVIDERS = [
  {
    name: 'SMTP',
    standIn: smtpServer,
    errorCode: 'mail_unavailable',
    countCalls: () => smtpServer.connectionCount,
    sendRequest: () =>
      callApi(apis[0], '', 'POST', '/auth/magic', { email: `${crypto.randomUUID()}@example.com` }),
  },
  {
    name: 'the store',
    standIn: store,
    errorCode: 'store_unavailable',
    countCalls: () => store.requestBodies.length,
    sendRequest: token =>
      callApi(apis[0], token, 'POST', '/purchases', { store: 'google', receipt: crypto.randomUUID() }),
  },
];

for (const { name, standIn, errorCode, countCalls, sendRequest } of PROVIDERS) {
  test.each(FAULT_MODES)(`a request gets 503 after one call while ${name} is %s`, async mode => {
    const { token } = await createSubscriber(deployment);
    const earlierCallCount = countCalls();
    standIn.mode = mode;

    const response = await reportDuration(`503 while ${name} is ${mode}`, () => sendRequest(token));

    expect(response).toMatchObject({ status: 503, body: { code: errorCode } });
    expect(countCalls() - earlierCallCount).toBe(1);
  });

  test(`alerts are pushed while requests wait for ${name}`, async () => {
    const { token } = await createSubscriber(deployment);
    const earlierCallCount = countCalls();
    standIn.mode = 'silent';
    let answeredCount = 0;
    const requests = Array.from({ length: REQUEST_COUNT }, () =>
      sendRequest(token).then(() => answeredCount++),
    );
    await waitUntil('the calls to be in flight', () => countCalls() - earlierCallCount >= REQUEST_COUNT);

    await ingestUpdates(apis[0], createGoalUpdates(createMatchIds(1), 10));
    await waitForPushState(deployment, 'sent', 1);

    expect(answeredCount).toBe(0);
    await Promise.all(requests);
  });
}
