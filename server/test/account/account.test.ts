import { expect, test } from 'vitest';
import { runInTransaction } from '../../src/database/database.js';
import { chargeDailyQuota } from '../../src/usage/dailyQuotas.js';
import { createAlert } from '../support/alerts.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

const getAccount = async user => (await user.request('GET', '/account')).json();

test('reports the tier’s limits and today’s usage', async () => {
  const context = await buildTestApp();
  const user = await createUser(context, { tier: 'striker' });
  await createAlert(user);
  await runInTransaction(context.database, client =>
    chargeDailyQuota(client, user.id, 'questions', context.clock.now()),
  );

  expect(await getAccount(user)).toMatchObject({
    limits: { activeAlerts: 10, backtests: 10, questions: 30, regenerations: 5 },
    usage: { activeAlerts: 1, backtests: 0, questions: 1, resetsAt: '2026-03-15T00:00:00.000Z' },
  });
});

test('the plans list each tier’s limits', async () => {
  const user = await createUser(await buildTestApp());

  expect((await user.request('GET', '/plans')).json().plans).toEqual([
    { tier: 'free', limits: { activeAlerts: 2, backtests: 1, questions: 3, regenerations: 0 } },
    { tier: 'striker', limits: { activeAlerts: 10, backtests: 10, questions: 30, regenerations: 5 } },
    { tier: 'guru', limits: { activeAlerts: 50, backtests: null, questions: 200, regenerations: 20 } },
  ]);
});

test('an update changes only the fields that it names', async () => {
  const user = await createUser(await buildTestApp());
  const settings = {
    quietStart: '23:00',
    quietEnd: '07:30',
    followedLeagueIds: ['eng-1'],
    pushDeviceId: 'fcm:a',
  };
  await user.request('PATCH', '/account', settings);

  const response = await user.request('PATCH', '/account', { timeZone: 'Europe/London' });

  expect(response.json()).toMatchObject({ ...settings, timeZone: 'Europe/London' });
});

test('null switches quiet hours off', async () => {
  const user = await createUser(await buildTestApp());
  await user.request('PATCH', '/account', { quietStart: '23:00', quietEnd: '07:30' });

  await user.request('PATCH', '/account', { quietStart: null, quietEnd: null });

  expect(await getAccount(user)).toMatchObject({ quietStart: null, quietEnd: null });
});

test.each([
  [{ quietStart: '23:00' }, 'quietEnd'],
  [{ quietStart: '23:00', quietEnd: '23:00' }, 'same time'],
  [{ quietStart: '24:00', quietEnd: '07:00' }, 'quietStart'],
  [{ timeZone: 'Mars/Olympus' }, 'timeZone'],
  [{ tier: 'guru' }, 'tier'],
])('refuses the update %j', async (update, expectedMention) => {
  const user = await createUser(await buildTestApp());

  const response = await user.request('PATCH', '/account', update);

  expect(response.json()).toMatchObject({
    code: 'validation_failed',
    message: expect.stringContaining(expectedMention),
  });
});

test('stores a league that is listed twice once', async () => {
  const user = await createUser(await buildTestApp());

  await user.request('PATCH', '/account', { followedLeagueIds: ['eng-1', 'esp-1', 'eng-1'] });

  expect((await getAccount(user)).followedLeagueIds).toEqual(['eng-1', 'esp-1']);
});

test('a device moves to the account that registers it', async () => {
  const context = await buildTestApp();
  const previousUser = await createUser(context, { pushDeviceId: 'fcm:device' });
  const nextUser = await createUser(context);

  await nextUser.request('PATCH', '/account', { pushDeviceId: 'fcm:device' });

  expect((await getAccount(previousUser)).pushDeviceId).toBeNull();
  expect((await getAccount(nextUser)).pushDeviceId).toBe('fcm:device');
});

test('concurrent registrations of one device all succeed', async () => {
  const context = await buildTestApp();
  const users = await Promise.all(Array.from({ length: 5 }, () => createUser(context)));

  const responses = await Promise.all(
    users.map(user => user.request('PATCH', '/account', { pushDeviceId: 'fcm:a' })),
  );

  expect(responses.map(response => response.statusCode)).toEqual(Array(5).fill(200));
});
