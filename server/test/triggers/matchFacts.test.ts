import { describe, expect, test } from 'vitest';
import { createAlert, listTriggerMinutes, listTriggers } from '../support/alerts.js';
import { createSnapshot, sendSnapshot, sendUpdate } from '../support/feed.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

async function setUpAlert(fields = {}) {
  const context = await buildTestApp();
  const user = await createUser(context);
  await createAlert(user, fields);
  return { context, user };
}

test.each([
  ['a lower home price', { home: 2, draw: 3.5, away: 4 }, [10]],
  ['a lower away price', { home: 4, draw: 3.5, away: 2 }, []],
  ['equal prices', { home: 2.8, draw: 3.2, away: 2.8 }, []],
  ['no prices', undefined, []],
])('the favourite is the team with the lower price: %s', async (_, market, expectedMinutes) => {
  const { context, user } = await setUpAlert({ scoreState: 'favTrailing' });

  await sendUpdate(context, { market, snapshots: [createSnapshot(10, {}, { goals: 1 })] });

  expect(await listTriggerMinutes(user)).toEqual(expectedMinutes);
});

describe('formPoints', () => {
  const ANY_FORM = { metric: 'formPoints', side: 'home', op: 'gte', value: 0 };

  test.each([
    ['an abandoned match', { status: 'abandoned' }],
    ['a postponed match', { status: 'postponed' }],
    ['a match in another league', { league: { id: 'eng-cup', name: 'Cup', country: 'England' } }],
    ['a match after kickoff', { kickoff: '2026-03-21T15:00:00Z' }],
    ['a sixth-latest match', { kickoff: '2026-01-01T15:00:00Z' }],
  ])('ignores %s', async (_, fields) => {
    const { context, user } = await setUpAlert({ conditions: [ANY_FORM] });
    for (let day = 1; day <= 5; day++) {
      await sendUpdate(context, {
        id: `draw-${day}`,
        kickoff: `2026-02-0${day}T15:00:00Z`,
        status: 'finished',
      });
    }
    const win = { id: 'win', kickoff: '2026-03-01T15:00:00Z', status: 'finished', homeScore: 2 };
    await sendUpdate(context, { ...win, ...fields });

    await sendSnapshot(context, 10);

    expect(await listTriggers(user)).toMatchObject([{ snapshot: { results: [{ value: 5 }] } }]);
  });
});

test('the update that brings half-time can fire', async () => {
  const { context, user } = await setUpAlert();
  await sendSnapshot(context, 45);

  await sendUpdate(context, { status: 'ht', snapshots: [createSnapshot('45+2', { goals: 1 })] });

  expect(await listTriggers(user)).toMatchObject([{ minute: 45, addedMinute: 2 }]);
});

test('the half-time break does not count towards a cooldown', async () => {
  const { context, user } = await setUpAlert({ cooldownMin: 5 });
  await sendSnapshot(context, 44, { goals: 1 });
  await sendUpdate(context, { status: 'ht', snapshots: [createSnapshot(45, { goals: 1 })] });
  context.clock.advanceSeconds(15 * 60);

  for (const minute of [46, 48, 49]) await sendSnapshot(context, minute, { goals: 1 });

  expect(await listTriggerMinutes(user)).toEqual([44, 49]);
});
