import { expect, test } from 'vitest';
import { SnapshotReader } from '../../src/alerts/snapshotReader.js';
import { buildTimeline } from '../../src/timeline/buildTimeline.js';
import { ANY_GOAL, createAlert, listTriggerMinutes } from '../support/alerts.js';
import { createFeedMatch, createSnapshot, postFeedMatches, sendSnapshot } from '../support/feed.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

/** The first update loads the alert into the cache without meeting it. */
async function setUpCachedAlert(fields = {}) {
  const context = await buildTestApp();
  const user = await createUser(context, { tier: 'guru' });
  const alert = await createAlert(user, fields);
  await sendSnapshot(context, 1);
  const updateAlert = changes => user.request('PATCH', `/alerts/${alert.id}`, changes);
  return { context, user, alert, updateAlert };
}

test.each([
  ['switched off', { active: false }],
  ['given a higher threshold', { conditions: [{ ...ANY_GOAL, value: 2 }] }],
  ['limited to another league', { leagueIds: ['esp-1'] }],
])('a cached alert that is %s does not fire on the next update', async (_description, changes) => {
  const { context, user, updateAlert } = await setUpCachedAlert();

  await updateAlert(changes);
  await sendSnapshot(context, 2, { goals: 1 });

  expect(await listTriggerMinutes(user)).toEqual([]);
});

test('an alert that is switched on fires on the next update', async () => {
  const { context, user, updateAlert } = await setUpCachedAlert({ active: false });

  await updateAlert({ active: true });
  await sendSnapshot(context, 2, { goals: 1 });

  expect(await listTriggerMinutes(user)).toEqual([2]);
});

test('a deleted alert causes no push and leaves the cache when it is next met', async () => {
  const { context, user, alert } = await setUpCachedAlert();

  await user.request('DELETE', `/alerts/${alert.id}`);
  await sendSnapshot(context, 2, { goals: 1 });

  expect((await context.database.query('select from pushes')).rowCount).toBe(0);
  const timeline = buildTimeline([createSnapshot(2, { goals: 1 })]);
  const reader = new SnapshotReader({ leagueId: 'eng-1', favourite: null, formPoints: {}, timeline }, 0);
  expect(context.activeAlertCache.listMetAlerts(reader)).toEqual([]);
});

test('an edit that commits after a later edit was cached is still applied', async () => {
  const { context, user, alert } = await setUpCachedAlert();
  const slowClient = await context.database.connect();
  await slowClient.query('begin');
  await slowClient.query('update alerts set active = false where id = $1', [alert.id]);
  await createAlert(user, { leagueIds: ['esp-1'] });
  await sendSnapshot(context, 2);

  await slowClient.query('commit');
  slowClient.release();
  await sendSnapshot(context, 3, { goals: 1 });

  expect(await listTriggerMinutes(user)).toEqual([]);
});

test('a cooldown that was lengthened, cached and then restored ends at its original minute', async () => {
  const { context, user, updateAlert } = await setUpCachedAlert({ cooldownMin: 10 });
  await sendSnapshot(context, 2, { goals: 1 });
  await updateAlert({ cooldownMin: 90 });
  await sendSnapshot(context, 3, { goals: 1 });

  await updateAlert({ cooldownMin: 10 });
  await sendSnapshot(context, 12, { goals: 1 });

  expect(await listTriggerMinutes(user)).toEqual([2, 12]);
});

test('a batch of several leagues applies each match’s updates in order', async () => {
  const { context, user } = await setUpCachedAlert({ cooldownMin: 5 });
  const updates = [10, 15, 20].flatMap(minute =>
    ['esp-1', 'ger-1'].map(leagueId =>
      createFeedMatch({
        id: `match-${leagueId}`,
        league: { id: leagueId, name: leagueId, country: 'Europe' },
        updatedAt: `2026-03-14T15:${minute}:00Z`,
        snapshots: [createSnapshot(minute, { goals: 1 })],
      }),
    ),
  );

  await postFeedMatches(context, updates);

  expect((await listTriggerMinutes(user)).toSorted()).toEqual([10, 10, 15, 15, 20, 20]);
});
