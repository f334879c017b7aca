import { describe, expect, onTestFinished, test } from 'vitest';
import { buildApp } from '../../src/app.js';
import { createCaches } from '../../src/caches.js';
import { createAlert, listTriggerMinutes } from '../support/alerts.js';
import { createSnapshot, sendUpdate } from '../support/feed.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

const NEW_KICKOFF = '2026-03-21T15:00:00Z';
const ABANDONED = { status: 'abandoned' };
const POSTPONED = { status: 'postponed' };
const RESCHEDULED = { status: 'scheduled', kickoff: NEW_KICKOFF };

/** Plays a match to 1-0 at minute 60, which fires a once-per-match alert, and then sends `updates`. */
async function stopMatch(updates: object[]) {
  const context = await buildTestApp();
  const user = await createUser(context);
  await createAlert(user);
  await sendUpdate(context, {
    snapshots: [createSnapshot(45), createSnapshot(60, { goals: 1, corners: 7 })],
    events: [{ minute: 60, type: 'goal', side: 'home', detail: 'Penalty' }],
  });
  for (const update of updates) await sendUpdate(context, update);
  const get = async (path: string) => (await user.request('GET', `/matches/match-1/${path}`)).json();
  return { context, user, getStats: () => get('stats'), getPredictions: () => get('predictions') };
}

describe.each([
  ['abandoned, with a new kickoff', [ABANDONED], { kickoff: NEW_KICKOFF }],
  ['abandoned, with the same kickoff', [ABANDONED], {}],
  ['abandoned and rescheduled', [ABANDONED, RESCHEDULED], { kickoff: NEW_KICKOFF }],
  ['postponed, with a new kickoff', [POSTPONED], { kickoff: NEW_KICKOFF }],
  ['postponed and rescheduled', [POSTPONED, RESCHEDULED], { kickoff: NEW_KICKOFF }],
])('the replay of a match that was %s', (_, updates, replayFields) => {
  const firstUpdate = { ...replayFields, snapshots: [createSnapshot(2)] };

  test('has nothing of the earlier play', async () => {
    const { getStats } = await stopMatch([...updates, firstUpdate]);

    expect(await getStats()).toMatchObject({
      match: { status: 'live', minute: 2, homeScore: 0, halfTimeScore: null },
      events: [],
    });
  });

  test('fires an alert that the earlier play had fired', async () => {
    const goalUpdate = { ...replayFields, snapshots: [createSnapshot(10, { goals: 1 })] };

    const { user } = await stopMatch([...updates, firstUpdate, goalUpdate]);

    expect(await listTriggerMinutes(user)).toEqual([10]);
  });

  test('gets a kickoff prediction', async () => {
    const { getPredictions } = await stopMatch([...updates, firstUpdate]);

    expect((await getPredictions()).live).toMatchObject({ cause: 'kickoff', minute: 2 });
  });
});

test('a replay without snapshots starts at 0-0', async () => {
  const { getStats } = await stopMatch([ABANDONED, { kickoff: NEW_KICKOFF }]);

  expect((await getStats()).match).toMatchObject({ minute: null, homeScore: 0 });
});

test('scheduled changes nothing for an abandoned match', async () => {
  const { getStats } = await stopMatch([ABANDONED, RESCHEDULED]);

  expect((await getStats()).match).toMatchObject({ status: 'abandoned', homeScore: 1 });
});

test('a match that resumes where it stopped keeps its cooldowns', async () => {
  const { user } = await stopMatch([ABANDONED, { snapshots: [createSnapshot(61, { goals: 1 })] }]);

  expect(await listTriggerMinutes(user)).toEqual([60]);
});

test('a corrected kickoff time is not a replay', async () => {
  const { getStats } = await stopMatch([ABANDONED, { ...ABANDONED, kickoff: '2026-03-14T15:05:00Z' }]);

  expect((await getStats()).match).toMatchObject({ minute: 60, homeScore: 1 });
});

describe.each([
  ['a delayed live update', { snapshots: [createSnapshot(59)] }],
  ['a kickoff corrected by a time zone', { ...ABANDONED, kickoff: '2026-03-14T17:00:00Z' }],
  [
    'play that resumes on another day',
    { kickoff: NEW_KICKOFF, snapshots: [createSnapshot(61, { goals: 1 })] },
  ],
])('after an abandonment, %s', (_, update) => {
  test('keeps the triggers', async () => {
    const { user } = await stopMatch([ABANDONED, update]);

    expect(await listTriggerMinutes(user)).toEqual([60]);
  });

  test('keeps the score and the events', async () => {
    const { getStats } = await stopMatch([ABANDONED, update]);

    expect(await getStats()).toMatchObject({ match: { homeScore: 1 }, events: [{ minute: 60 }] });
  });
});

test.each([
  ['the same kickoff', {}, 10],
  ['a new kickoff', { kickoff: NEW_KICKOFF }, 70],
])('a replay with %s that began in another process ends the cached cooldowns', async (_, fields, minute) => {
  const { context, user } = await stopMatch([{ snapshots: [createSnapshot(61, { goals: 1 })] }]);
  const otherApp = await buildApp({ ...context.services, ...createCaches() });
  onTestFinished(() => otherApp.close());
  const otherContext = { ...context, app: otherApp };
  await sendUpdate(otherContext, ABANDONED);
  await sendUpdate(otherContext, { ...fields, snapshots: [createSnapshot(2)] });

  await sendUpdate(context, { ...fields, snapshots: [createSnapshot(minute, { goals: 1 })] });

  expect(await listTriggerMinutes(user)).toEqual([minute]);
});
