import { expect, test } from 'vitest';
import { claimDuePushes } from '../../src/push/pushQueue.js';
import { ANY_GOAL, createAlert, listTriggers } from '../support/alerts.js';
import { sendSnapshot } from '../support/feed.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

async function setUpDevice({ overrides = {}, pushDeviceId = 'device-1', alertFields = {} } = {}) {
  const context = await buildTestApp(overrides);
  const user = await createUser(context, { pushDeviceId });
  const alert = await createAlert(user, alertFields);
  const getDeliveryStates = async () => (await listTriggers(user)).map(trigger => trigger.deliveryState);
  return { context, user, alert, getDeliveryStates };
}

async function scoreGoalAndRunJobs(context, minute = 10) {
  await sendSnapshot(context, minute, {}, { goals: 1 });
  await context.runJobs();
}

const createSenderOverride = (...results) => ({ pushSender: { send: async () => results.shift() } });

test('the push names the score, the alert, the team and the summary, and carries the trigger', async () => {
  const { context, user, alert } = await setUpDevice({
    alertFields: { conditions: [{ ...ANY_GOAL, side: 'either' }] },
  });

  await scoreGoalAndRunJobs(context);

  const [trigger] = await listTriggers(user);
  expect(context.sentPushes).toMatchObject([
    {
      deviceId: 'device-1',
      title: 'Arsenal 0–1 Chelsea · 10′',
      body: `Goal (Chelsea): ${alert.summary}`,
      matchId: 'match-1',
      triggerId: trigger.id,
    },
  ]);
});

test('alerts that one update fires share one push, whose trigger leads to all of them', async () => {
  const { context, user } = await setUpDevice();
  await createAlert(user, { name: 'Second' });

  await scoreGoalAndRunJobs(context);

  expect(context.sentPushes).toHaveLength(1);
  const { triggerId } = context.sentPushes[0];
  const { triggers } = (await user.request('GET', `/triggers/${triggerId}/group`)).json();
  expect(triggers).toMatchObject([{ id: triggerId, alertName: 'Goal' }, { alertName: 'Second' }]);
});

test('a trigger without a device is listed as such', async () => {
  const { context, getDeliveryStates } = await setUpDevice({ pushDeviceId: null });

  await scoreGoalAndRunJobs(context);

  expect(await getDeliveryStates()).toEqual(['noDevice']);
});

test('a push older than 5 minutes is dropped', async () => {
  const { context, getDeliveryStates } = await setUpDevice();
  await sendSnapshot(context, 10, { goals: 1 });

  context.clock.advanceSeconds(301);
  await context.runJobs();

  expect(context.sentPushes).toEqual([]);
  expect(await getDeliveryStates()).toEqual(['expired']);
});

test('a device that the gateway no longer knows is removed', async () => {
  const { context, user } = await setUpDevice({ overrides: createSenderOverride({ outcome: 'deviceGone' }) });

  await scoreGoalAndRunJobs(context);

  expect((await user.request('GET', '/account')).json().pushDeviceId).toBeNull();
});

test('a temporary gateway failure is retried', async () => {
  const overrides = createSenderOverride({ outcome: 'retry', reason: '503' }, { outcome: 'sent' });
  const { context, getDeliveryStates } = await setUpDevice({ overrides });
  await scoreGoalAndRunJobs(context);

  context.clock.advanceSeconds(10);
  await context.runTask('send_pushes', { matchId: 'match-1' });

  expect(await getDeliveryStates()).toEqual(['sent']);
});

test('a push whose worker was killed is sent by the recovery task', async () => {
  const { context } = await setUpDevice();
  await sendSnapshot(context, 10, { goals: 1 });
  await claimDuePushes(context.database, 'match-1', 1, context.clock.now());
  await context.runJobs();

  context.clock.advanceSeconds(25);
  await context.runTask('recover_pushes');
  await context.runJobs();

  expect(context.sentPushes).toHaveLength(1);
});

test('the recovery task schedules a claimed push for the end of its claim', async () => {
  const { context } = await setUpDevice();
  await sendSnapshot(context, 10, { goals: 1 });
  await claimDuePushes(context.database, 'match-1', 1, context.clock.now());
  await context.runJobs();

  context.clock.advanceSeconds(10);
  await context.runTask('recover_pushes');

  const { rows } = await context.database.query(
    `select extract(epoch from run_at - created_at)::integer as "delaySeconds"
       from graphile_worker.jobs where task_identifier = 'send_pushes'`,
  );
  expect(rows).toEqual([{ delaySeconds: 15 }]);
});

const NIGHT_IN_LONDON = { quietStart: '21:00', quietEnd: '07:00', timeZone: 'Europe/London' };

test.each([
  ['00:30', '2026-03-14T00:30:00Z', 'quietHours'],
  ['21:00, the start', '2026-03-14T21:00:00Z', 'quietHours'],
  ['07:00, the end', '2026-03-14T07:00:00Z', 'sent'],
  ['06:30 on the day before summer time', '2026-03-28T06:30:00Z', 'quietHours'],
  ['07:30 on the first day of summer time', '2026-03-29T06:30:00Z', 'sent'],
  ['06:30 on the first day of winter time', '2026-10-25T06:30:00Z', 'quietHours'],
])('with quiet hours 21:00 to 07:00, a trigger at %s (%s) is %s', async (_, time, expectedState) => {
  const { context, user, getDeliveryStates } = await setUpDevice();
  await user.request('PATCH', '/account', NIGHT_IN_LONDON);
  context.clock.setTime(time);

  await scoreGoalAndRunJobs(context);

  expect(await getDeliveryStates()).toEqual([expectedState]);
});

test('a suppressed trigger starts the cooldown and is never pushed later', async () => {
  const { context, user } = await setUpDevice();
  await user.request('PATCH', '/account', NIGHT_IN_LONDON);
  context.clock.setTime('2026-03-14T06:59:00Z');
  await scoreGoalAndRunJobs(context);

  context.clock.advanceSeconds(120);
  await context.runTask('recover_pushes');
  await scoreGoalAndRunJobs(context, 12);

  expect(context.sentPushes).toEqual([]);
});
