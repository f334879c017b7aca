import { expect, test } from 'vitest';
import { ANY_GOAL, createAlert } from '../support/alerts.js';
import { createSnapshot, sendSnapshot, sendUpdate } from '../support/feed.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

async function setUpUser(tier = 'free') {
  const context = await buildTestApp();
  return { context, user: await createUser(context, { tier }) };
}

const listAlerts = async user => (await user.request('GET', '/alerts')).json().alerts;

test('omitted fields take their defaults', async () => {
  const { user } = await setUpUser();

  expect(await createAlert(user)).toMatchObject({
    logic: 'all',
    minuteFrom: 0,
    minuteTo: 120,
    scoreState: 'any',
    leagueIds: [],
    cooldownMin: 90,
    halfTimeOnly: false,
    active: true,
  });
});

const withCondition = fields => ({ conditions: [{ ...ANY_GOAL, ...fields }] });

test.each([
  ['minuteFrom', { minuteFrom: 70, minuteTo: 60 }],
  ['name', { name: ' ' }],
  ['name', { name: 'x'.repeat(61) }],
  ['name', { name: 'a\0b' }],
  ['cooldownMin', { cooldownMin: 4 }],
  ['conditions', { conditions: [] }],
  ['conditions', { conditions: Array(7).fill(ANY_GOAL) }],
  ['conditions.0.value', withCondition({ value: -1 })],
  ['conditions.0.value', withCondition({ metric: 'pressure', value: 101 })],
  ['conditions.0.windowMin', withCondition({ op: 'deltaGte' })],
  ['conditions.0.windowMin', withCondition({ metric: 'formPoints', windowMin: 5 })],
  ['conditions.0.windowMin', withCondition({ metric: 'possession', side: 'home', windowMin: 5 })],
  ['conditions.0.side', withCondition({ metric: 'winProbability' })],
  ['conditions.0.relativeToOpponent', withCondition({ relativeToOpponent: true })],
])('an invalid %s is refused by name: %j', async (field, fields) => {
  const { user } = await setUpUser();

  const response = await user.request('POST', '/alerts', { name: 'Goal', conditions: [ANY_GOAL], ...fields });

  expect(response.statusCode).toBe(400);
  expect(Object.keys(response.json().fields)).toEqual([field]);
});

test('an edit keeps the fields that it omits', async () => {
  const { user } = await setUpUser();
  const alert = await createAlert(user, { minuteFrom: 60, cooldownMin: 10 });

  const response = await user.request('PATCH', `/alerts/${alert.id}`, { name: 'Late goal' });

  expect(response.json()).toMatchObject({ name: 'Late goal', minuteFrom: 60, cooldownMin: 10, active: true });
});

test('an edit is validated together with the stored fields', async () => {
  const { user } = await setUpUser();
  const alert = await createAlert(user, { minuteFrom: 60 });

  const response = await user.request('PATCH', `/alerts/${alert.id}`, { minuteTo: 50 });

  expect(response.json().fields).toHaveProperty('minuteFrom');
});

test('a new alert at the tier limit is saved inactive, with a notice', async () => {
  const { user } = await setUpUser();
  await createAlert(user);
  await createAlert(user);

  expect(await createAlert(user)).toMatchObject({
    active: false,
    notice: expect.stringContaining('2 active alerts'),
  });
});

test('switching on an alert beyond the tier limit is a quota refusal', async () => {
  const { user } = await setUpUser();
  await createAlert(user);
  await createAlert(user);
  const alert = await createAlert(user);

  const response = await user.request('PATCH', `/alerts/${alert.id}`, { active: true });

  expect(response.statusCode).toBe(429);
  expect(response.json()).toMatchObject({ code: 'quota_exceeded', limit: 'activeAlerts' });
});

test('a copy is a new, inactive alert with the same conditions', async () => {
  const { user } = await setUpUser();
  const alert = await createAlert(user);

  await user.request('POST', `/alerts/${alert.id}/copy`);

  expect(await listAlerts(user)).toMatchObject([
    { name: 'Goal (copy)', active: false, conditions: alert.conditions },
    { id: alert.id, active: true },
  ]);
});

test('a copy’s name is shortened to 60 characters without splitting an emoji', async () => {
  const { user } = await setUpUser();
  const alert = await createAlert(user, { name: '🔥'.repeat(30) });

  const response = await user.request('POST', `/alerts/${alert.id}/copy`);

  expect(response.json().name).toBe(`${'🔥'.repeat(26)} (copy)`);
});

test('a deleted alert leaves the list', async () => {
  const { user } = await setUpUser();
  const alert = await createAlert(user);

  await user.request('DELETE', `/alerts/${alert.id}`);

  expect(await listAlerts(user)).toEqual([]);
});

test('an alert beyond the stored limit is refused', async () => {
  const { user } = await setUpUser();
  for (let count = 0; count < 500; count++) await createAlert(user);

  const response = await user.request('POST', '/alerts', { name: 'One more', conditions: [ANY_GOAL] });

  expect(response.json().code).toBe('too_many_alerts');
});

test('the list shows each alert’s last trigger', async () => {
  const { context, user } = await setUpUser();
  await createAlert(user);

  await sendSnapshot(context, 10, { goals: 1 });

  expect(await listAlerts(user)).toMatchObject([{ lastTrigger: { home: 'Arsenal' }, recentTriggerCount: 1 }]);
});

test('the preview counts the live matches that meet the rule', async () => {
  const { context, user } = await setUpUser();
  await sendUpdate(context, { id: 'met', snapshots: [createSnapshot(10, { goals: 1 })] });
  await sendUpdate(context, { id: 'not-met', snapshots: [createSnapshot(10)] });
  await sendUpdate(context, {
    id: 'over',
    status: 'finished',
    snapshots: [createSnapshot(90, { goals: 1 })],
  });

  const response = await user.request('POST', '/alerts/preview', { conditions: [ANY_GOAL] });

  expect(response.json()).toMatchObject({ liveMatchCount: 1, matches: [{ id: 'met' }] });
});
