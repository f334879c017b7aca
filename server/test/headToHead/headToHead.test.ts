import { expect, test } from 'vitest';
import { createSnapshot, sendUpdate } from '../support/feed.js';
import { sendResults } from '../support/results.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

/** The fixture is Arsenal v Chelsea. */
async function setUpFixture(overrides = {}) {
  const context = await buildTestApp();
  const user = await createUser(context);
  const { id } = await sendUpdate(context, { status: 'scheduled', ...overrides });
  const getHeadToHead = async (venue = 'all') =>
    (await user.request('GET', `/matches/${id}/h2h?venue=${venue}`)).json();
  return { context, user, getHeadToHead };
}

const createGoal = (side: string, minute: number, addedMinute = 0) => ({
  type: 'goal',
  side,
  minute,
  addedMinute,
});

test('counts the meetings from the side of the fixture’s home team', async () => {
  const { context, getHeadToHead } = await setUpFixture();
  await sendResults(context, [
    'arsenal 2-0 chelsea',
    'chelsea 1-3 arsenal',
    'chelsea 1-1 arsenal',
    'chelsea 2-0 arsenal',
  ]);

  expect(await getHeadToHead()).toMatchObject({
    meetingCount: 4,
    draws: 1,
    teamARecord: { wins: 2, goals: 6 },
    teamBRecord: { wins: 1, goals: 4 },
    bttsPct: 50,
    cleanSheetPct: 25,
  });
});

test.each([
  ['home', 2],
  ['away', 3],
])('venue=%s keeps the meetings that the fixture’s home team played there', async (venue, expectedGoals) => {
  const { context, getHeadToHead } = await setUpFixture();
  await sendResults(context, ['arsenal 2-0 chelsea', 'chelsea 1-3 arsenal']);

  expect(await getHeadToHead(venue)).toMatchObject({
    meetingCount: 1,
    teamARecord: { goals: expectedGoals },
  });
});

test('with no meetings, the rates are null and not 0', async () => {
  const { context, getHeadToHead } = await setUpFixture();
  await sendResults(context, ['arsenal 2-0 fulham']);

  expect(await getHeadToHead()).toMatchObject({
    meetingCount: 0,
    bttsPct: null,
    cleanSheetPct: null,
    comebackRate: null,
    shotEfficiency: null,
  });
});

test.each(['postponed', 'abandoned'])('a %s meeting does not count', async status => {
  const { context, getHeadToHead } = await setUpFixture();
  await sendResults(context, ['arsenal 1-0 chelsea'], { status });

  expect((await getHeadToHead()).meetingCount).toBe(0);
});

test('neither the fixture itself nor a later meeting counts', async () => {
  const { context, getHeadToHead } = await setUpFixture({
    status: 'finished',
    kickoff: '2024-01-01T15:00:00Z',
  });
  await sendResults(context, ['arsenal 1-0 chelsea']);

  expect((await getHeadToHead()).meetingCount).toBe(0);
});

test('stoppage-time goals fall in 31-45 and 76-90', async () => {
  const { context, getHeadToHead } = await setUpFixture();
  const events = [
    createGoal('home', 15),
    createGoal('home', 16),
    createGoal('away', 45, 3),
    createGoal('home', 90, 5),
  ];
  await sendResults(context, ['arsenal 3-1 chelsea'], { events });

  expect((await getHeadToHead()).goalsByPeriod).toEqual([1, 1, 1, 0, 0, 1]);
});

test('the comeback rate is matches not lost out of matches trailed', async () => {
  const { context, getHeadToHead } = await setUpFixture();
  await sendResults(context, ['arsenal 1-1 chelsea'], {
    events: [createGoal('away', 10), createGoal('home', 20)],
  });
  await sendResults(context, ['chelsea 1-0 arsenal'], { events: [createGoal('home', 10)] });
  await sendResults(context, ['arsenal 1-0 chelsea'], { events: [createGoal('home', 10)] });

  expect((await getHeadToHead()).teamARecord.comebacks).toEqual({ count: 1, total: 2 });
});

test('without events, goal times come from the timeline, without any cancelled goal', async () => {
  const { context, getHeadToHead } = await setUpFixture();
  const getGoalCount = (minute: number) => Number(minute === 5 || minute >= 20);
  const snapshots = Array.from({ length: 90 }, (_, index) =>
    createSnapshot(index + 1, { goals: getGoalCount(index + 1) }),
  );
  await sendResults(context, ['arsenal 1-0 chelsea'], { snapshots });

  expect((await getHeadToHead()).goalsByPeriod).toEqual([0, 1, 0, 0, 0, 0]);
});

test.each([
  ['only a score', {}],
  ['fewer goal events than goals', { events: [createGoal('home', 10)] }],
  ['only a full-time snapshot', { snapshots: [createSnapshot(90, { goals: 2 })] }],
])('a meeting with %s has no goal times', async (_, overrides) => {
  const { context, getHeadToHead } = await setUpFixture();
  await sendResults(context, ['arsenal 2-0 chelsea'], overrides);

  expect(await getHeadToHead()).toMatchObject({ meetingCount: 1, timedMeetingCount: 0 });
});

test('shot efficiency is goals per shot in the meetings that have shots', async () => {
  const { context, getHeadToHead } = await setUpFixture();
  await sendResults(context, ['arsenal 5-0 chelsea']);
  await sendResults(context, ['chelsea 0-2 arsenal'], {
    snapshots: [createSnapshot(90, {}, { shotsOn: 3, shotsOff: 5 })],
  });

  expect(await getHeadToHead()).toMatchObject({ shotMeetingCount: 1, shotEfficiency: 0.25 });
});

test('rejects an unknown venue', async () => {
  const { getHeadToHead } = await setUpFixture();

  expect(await getHeadToHead('neutral')).toMatchObject({ code: 'validation_failed' });
});

test('returns 404 for an unknown match', async () => {
  const { user } = await setUpFixture();

  expect((await user.request('GET', '/matches/unknown/h2h')).statusCode).toBe(404);
});
