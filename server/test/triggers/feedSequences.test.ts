import { expect, test } from 'vitest';
import { ANY_GOAL, createAlert, listTriggerMinutes, listTriggers } from '../support/alerts.js';
import {
  createFeedMatch,
  createSnapshot,
  postFeedMatches,
  sendSnapshot,
  sendUpdate,
} from '../support/feed.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

async function setUpAlert(fields = {}) {
  const context = await buildTestApp();
  const user = await createUser(context, { tier: 'guru', pushDeviceId: 'device-1' });
  const alert = await createAlert(user, fields);
  return { context, user, alert };
}

const getScore = async user => {
  const { match } = (await user.request('GET', '/matches/match-1/stats')).json();
  return [match.homeScore, match.awayScore];
};

test('the same update twice fires once', async () => {
  const { context, user } = await setUpAlert({ cooldownMin: 5 });

  const update = await sendSnapshot(context, 10, { goals: 1 });
  await postFeedMatches(context, [update]);

  expect(await listTriggerMinutes(user)).toEqual([10]);
});

test('0-0 to 2-0 in one update fires once', async () => {
  const { context, user } = await setUpAlert();

  await sendSnapshot(context, 10);
  await sendUpdate(context, {
    snapshots: [createSnapshot(11, { goals: 1 }), createSnapshot(12, { goals: 2 })],
  });

  expect(await listTriggerMinutes(user)).toEqual([12]);
});

test('0-0 to 2-0 in one update does not fire an alert for exactly 1 goal', async () => {
  const { context, user } = await setUpAlert({ conditions: [{ ...ANY_GOAL, op: 'eq' }] });

  await sendSnapshot(context, 10);
  await sendSnapshot(context, 11, { goals: 2 });

  expect(await listTriggers(user)).toEqual([]);
});

test('1-0 then 0-0 after VAR retracts the trigger', async () => {
  const { context, user } = await setUpAlert();

  await sendSnapshot(context, 10, { goals: 1 });
  await sendSnapshot(context, 12);

  expect(await listTriggers(user)).toMatchObject([{ minute: 10, isRetracted: true }]);
  expect(await getScore(user)).toEqual([0, 0]);
});

test('a retraction sends no second push', async () => {
  const { context } = await setUpAlert();
  await sendSnapshot(context, 10, { goals: 1 });
  await context.runJobs();

  await sendSnapshot(context, 12);
  await context.runJobs();

  expect(context.sentPushes).toHaveLength(1);
});

test('a cancelled goal leaves a trigger that did not depend on it', async () => {
  const { context, user } = await setUpAlert({ conditions: [{ ...ANY_GOAL, metric: 'corners' }] });

  await sendSnapshot(context, 10, { goals: 1, corners: 1 });
  await sendSnapshot(context, 12, { corners: 1 });

  expect(await listTriggers(user)).toMatchObject([{ isRetracted: false }]);
});

test('a cancelled second goal leaves the trigger of the first', async () => {
  const { context, user } = await setUpAlert();

  await sendSnapshot(context, 10, { goals: 1 });
  await sendSnapshot(context, 20, { goals: 2 });
  await sendSnapshot(context, 22, { goals: 1 });

  expect(await listTriggers(user)).toMatchObject([{ isRetracted: false }]);
});

test('a red card cancelled within its minute retracts the trigger', async () => {
  const { context, user } = await setUpAlert({ conditions: [{ ...ANY_GOAL, metric: 'redCards' }] });

  await sendSnapshot(context, 30, {}, { red: 1 });
  await sendSnapshot(context, 30);

  expect(await listTriggers(user)).toMatchObject([{ isRetracted: true }]);
});

test('live, then scheduled, then live keeps the score and the cooldown', async () => {
  const { context, user } = await setUpAlert();

  await sendSnapshot(context, 10, { goals: 1 });
  await sendUpdate(context, { status: 'scheduled', homeScore: 0, awayScore: 0 });
  const scoreAfterScheduled = await getScore(user);
  await sendSnapshot(context, 12, { goals: 1 });

  expect(scoreAfterScheduled).toEqual([1, 0]);
  expect(await listTriggerMinutes(user)).toEqual([10]);
});

test('45+3 comes before 47 and counts as minute 45 in a range', async () => {
  const { context, user } = await setUpAlert({ minuteFrom: 46 });

  await sendSnapshot(context, '45+3', { goals: 1 });
  await sendSnapshot(context, 47, { goals: 1 });

  expect(await listTriggerMinutes(user)).toEqual([47]);
});

test('known corners with unknown shots do not meet "shots lte 2"', async () => {
  const { context, user } = await setUpAlert({
    conditions: [{ metric: 'shots', side: 'total', op: 'lte', value: 2 }],
  });

  await sendUpdate(context, { snapshots: [{ minute: 30, home: { corners: 3 }, away: { corners: 1 } }] });

  expect(await listTriggers(user)).toEqual([]);
});

test('a 23:30 kickoff fires for a goal at 00:20 and stays under today', async () => {
  const { context, user } = await setUpAlert();
  context.clock.setTime('2026-03-15T00:20:00Z');

  await sendUpdate(context, {
    kickoff: '2026-03-14T23:30:00Z',
    snapshots: [createSnapshot(45, { goals: 1 })],
  });

  expect(await listTriggerMinutes(user)).toEqual([45]);
  expect((await user.request('GET', '/matches?date=2026-03-15')).json().matches).toMatchObject([
    { id: 'match-1' },
  ]);
});

test('two concurrent updates of one match fire once', async () => {
  const { context, user } = await setUpAlert();
  const updates = [10, 11].map(minute =>
    createFeedMatch({
      updatedAt: `2026-03-14T15:${minute}:00Z`,
      snapshots: [createSnapshot(minute, { goals: 1 })],
    }),
  );

  const responses = await Promise.all(updates.map(update => postFeedMatches(context, [update])));

  expect(responses.map(response => response.statusCode)).toEqual([200, 200]);
  expect(await listTriggers(user)).toHaveLength(1);
});

test('the cooldown counts stoppage time', async () => {
  const { context, user } = await setUpAlert({ cooldownMin: 5 });

  for (const time of [44, 45, '45+1', '45+2', 46, 47, 48]) await sendSnapshot(context, time, { goals: 1 });

  expect(await listTriggerMinutes(user)).toEqual([44, 47]);
});

test('a cooldown of 90 means once per match', async () => {
  const { context, user } = await setUpAlert();

  for (const time of [1, 100, 120]) await sendSnapshot(context, time, { goals: 1 });

  expect(await listTriggerMinutes(user)).toEqual([1]);
});

test.each([
  ['toggling', [{ active: false }, { active: true }]],
  ['editing the cooldown', [{ cooldownMin: 5 }]],
])('%s does not shorten a running cooldown', async (_, edits) => {
  const { context, user, alert } = await setUpAlert({ cooldownMin: 20 });
  await sendSnapshot(context, 10, { goals: 1 });

  for (const edit of edits) await user.request('PATCH', `/alerts/${alert.id}`, edit);
  await sendSnapshot(context, 29, { goals: 1 });
  await sendSnapshot(context, 30, { goals: 1 });

  expect(await listTriggerMinutes(user)).toEqual([10, 30]);
});

test('the update that brings full time can fire', async () => {
  const { context, user } = await setUpAlert();

  await sendSnapshot(context, 90);
  await sendUpdate(context, { status: 'finished', snapshots: [createSnapshot('90+4', { goals: 1 })] });

  expect(await listTriggers(user)).toMatchObject([{ minute: 90, addedMinute: 4 }]);
});

test.each(['finished', 'postponed', 'abandoned'])(
  'a match that arrives as %s fires nothing',
  async status => {
    const { context, user } = await setUpAlert();

    await sendUpdate(context, { status, snapshots: [createSnapshot(60, { goals: 1 })] });

    expect(await listTriggers(user)).toEqual([]);
  },
);

test.each([
  ['is inactive', { active: false }],
  ['covers another league', { leagueIds: ['esp-1'] }],
])('an alert that %s does not fire', async (_, fields) => {
  const { context, user } = await setUpAlert(fields);

  await sendSnapshot(context, 10, { goals: 1 });

  expect(await listTriggers(user)).toEqual([]);
});

test.each([
  ['says ht', { status: 'ht' }],
  ['passes 45', { snapshots: [createSnapshot(46, { goals: 2 })] }],
])('a half-time alert fires on the first half’s last snapshot when the feed %s', async (_, update) => {
  const { context, user } = await setUpAlert({ halfTimeOnly: true, minuteFrom: 80, cooldownMin: 5 });

  await sendSnapshot(context, 44, { goals: 1 });
  await sendSnapshot(context, '45+2', { goals: 1 });
  await sendUpdate(context, update);
  await sendSnapshot(context, 60, { goals: 2 });

  expect(await listTriggers(user)).toMatchObject([
    { minute: 45, addedMinute: 2, snapshot: { homeScore: 1 } },
  ]);
});

test('a half-time alert saved during the break does not fire', async () => {
  const context = await buildTestApp();
  const user = await createUser(context);
  await sendUpdate(context, { status: 'ht', snapshots: [createSnapshot(45, { goals: 1 })] });

  await createAlert(user, { halfTimeOnly: true });
  await sendSnapshot(context, 46, { goals: 1 });

  expect(await listTriggers(user)).toEqual([]);
});

test.each([
  [5, [10]],
  [4, []],
])('form over %i earlier wins gives trigger minutes %j', async (matchCount, expectedMinutes) => {
  const { context, user } = await setUpAlert({
    conditions: [{ metric: 'formPoints', side: 'home', op: 'gte', value: 12 }],
  });
  for (let day = 1; day <= matchCount; day++) {
    const kickoff = `2026-02-0${day}T15:00:00Z`;
    await sendUpdate(context, { id: `past-${day}`, kickoff, status: 'finished', homeScore: 2, awayScore: 0 });
  }

  await sendSnapshot(context, 10);

  expect(await listTriggerMinutes(user)).toEqual(expectedMinutes);
});

test('a trigger stores each condition’s value and the team that matched', async () => {
  const { context, user } = await setUpAlert({
    conditions: [{ metric: 'corners', side: 'either', op: 'gte', value: 3 }],
  });

  await sendSnapshot(context, 10, { corners: 1 }, { corners: 4 });
  await sendSnapshot(context, 11, { corners: 1 }, { corners: 5 });

  const [{ snapshot }] = await listTriggers(user);
  expect(snapshot).toMatchObject({ side: 'away', results: [{ status: 'met', value: 4, side: 'away' }] });
});

test('a trigger reports what followed within 15 playing minutes', async () => {
  const { context, user } = await setUpAlert();

  await sendSnapshot(context, 10, { goals: 1, yellow: undefined });
  await sendSnapshot(context, 25, { goals: 1, corners: 1 });
  await sendSnapshot(context, 26, { goals: 2, corners: 1 });

  const [{ outcomes }] = await listTriggers(user);
  expect(outcomes).toEqual({ goal: 'didNotHappen', corner: 'happened', card: 'noData' });
});

test('the trigger list pages by cursor, newest first', async () => {
  const { context, user } = await setUpAlert({ cooldownMin: 5 });
  for (const minute of [10, 15, 20]) await sendSnapshot(context, minute, { goals: 1 });

  const firstPage = (await user.request('GET', '/triggers?limit=2')).json();
  const secondPage = (await user.request('GET', `/triggers?limit=2&cursor=${firstPage.nextCursor}`)).json();

  expect(firstPage.triggers).toMatchObject([{ minute: 20 }, { minute: 15 }]);
  expect(secondPage).toMatchObject({ triggers: [{ minute: 10 }], nextCursor: null });
});
