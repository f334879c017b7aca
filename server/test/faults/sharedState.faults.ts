import { expect, test } from 'vitest';
import { RATE_LIMITS } from '../../src/auth/rateLimits.js';
import { ANY_GOAL } from '../support/alerts.js';
import {
  callApi,
  countRows,
  createGoalUpdates,
  createMatchIds,
  createSubscriber,
  ingestUpdates,
} from './support/actions.js';
import { startDeployment } from './support/deployment.js';

const deployment = await startDeployment();
const { apis } = deployment;

/** Ingests a goal in a new match through the second process. */
async function countNewTriggers() {
  const matchIds = createMatchIds(1);
  await ingestUpdates(apis[1], createGoalUpdates(matchIds, 10));
  return countRows(deployment, `triggers where match_id = '${matchIds[0]}'`);
}

test.each([
  ['an edit', 'PATCH', { conditions: [{ ...ANY_GOAL, value: 2 }] }],
  ['switching off', 'PATCH', { active: false }],
  ['deletion', 'DELETE', undefined],
])('%s through one process stops the alert at the other’s next update', async (_change, method, body) => {
  const { token, alertId } = await createSubscriber(deployment);
  expect(await countNewTriggers()).toBe(1);

  await callApi(apis[0], token, method, `/alerts/${alertId}`, body);

  expect(await countNewTriggers()).toBe(0);
});

test('switching on through one process fires the alert at the other’s next update', async () => {
  const { token, alertId } = await createSubscriber(deployment, 'healthy', { active: false });
  expect(await countNewTriggers()).toBe(0);

  await callApi(apis[0], token, 'PATCH', `/alerts/${alertId}`, { active: true });

  expect(await countNewTriggers()).toBe(1);
});

test('a cooldown holds when both processes receive every update at once', async () => {
  await createSubscriber(deployment, 'healthy', { cooldownMin: 5 });
  const matchIds = createMatchIds(10);

  for (let minute = 10; minute <= 20; minute++) {
    const updates = createGoalUpdates(matchIds, minute);
    await Promise.all(apis.map(api => ingestUpdates(api, updates)));
  }

  const { rows } = await deployment.database.query(
    'select array_agg(minute order by minute) as minutes from triggers group by match_id',
  );
  expect(rows).toEqual(matchIds.map(() => ({ minutes: [10, 15, 20] })));
});

test('the sign-in limit counts the requests of both processes', async () => {
  const requestLink = api => callApi(api, '', 'POST', '/auth/magic', { email: 'fan@example.com' });
  for (let count = 0; count < RATE_LIMITS.linksPerEmail.maxCount; count++) await requestLink(apis[0]);

  expect((await requestLink(apis[1])).status).toBe(429);
});
