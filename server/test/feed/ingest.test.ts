import { expect, test } from 'vitest';
import {
  createFeedMatch,
  createSnapshot,
  postFeedMatches,
  sendSnapshot,
  sendUpdate,
} from '../support/feed.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

const MARKET = { home: 2, draw: 3.5, away: 4 };
const GOAL_EVENT = { minute: 10, type: 'goal', side: 'home', detail: 'Penalty' };

async function setUpFeed() {
  const context = await buildTestApp();
  const user = await createUser(context);
  const getStats = async () => (await user.request('GET', '/matches/match-1/stats')).json();
  return { context, user, getStats };
}

test('a wrong ingest token is refused', async () => {
  const { context } = await setUpFeed();

  const response = await postFeedMatches({ ...context, ingestToken: 'wrong' }, [createFeedMatch()]);

  expect(response.statusCode).toBe(401);
});

test('one invalid match does not block the others', async () => {
  const { context } = await setUpFeed();

  const response = await postFeedMatches(context, [createFeedMatch({ kickoff: 'soon' }), createFeedMatch()]);

  expect(response.json()).toMatchObject({
    acceptedCount: 1,
    rejectedMatches: [{ index: 0, message: expect.stringContaining('kickoff') }],
  });
});

test('an update that is not newer changes nothing', async () => {
  const { context, getStats } = await setUpFeed();
  const { updatedAt } = await sendSnapshot(context, 10, { corners: 2 });

  await sendUpdate(context, { updatedAt, snapshots: [createSnapshot(11, { corners: 9 })] });

  expect((await getStats()).home.corners).toBe(2);
});

test('a later update for the same minute replaces its snapshot', async () => {
  const { context, getStats } = await setUpFeed();
  await sendSnapshot(context, 10, { corners: 2 });

  await sendSnapshot(context, 10, { corners: 1 });

  expect(await getStats()).toMatchObject({ home: { corners: 1 }, momentum: [{ minute: 10 }] });
});

test('an omitted stat is unknown, not 0', async () => {
  const { context, getStats } = await setUpFeed();

  await sendUpdate(context, { snapshots: [{ minute: 10, home: { corners: 2 }, away: { corners: 0 } }] });

  expect((await getStats()).home).toMatchObject({ corners: 2, shotsOn: null, pressure: null });
});

test('the score comes from homeScore and awayScore, not from events or snapshots', async () => {
  const { context, getStats } = await setUpFeed();

  await sendUpdate(context, {
    homeScore: 0,
    awayScore: 2,
    events: [GOAL_EVENT],
    snapshots: [createSnapshot(10, { goals: 1 })],
  });

  expect(await getStats()).toMatchObject({ match: { homeScore: 0, awayScore: 2 }, away: { goals: 2 } });
});

test.each([
  ['replaces the stored list when present', { events: [] }, 0],
  ['keeps the stored list when absent', {}, 1],
  [
    'leaves out shoot-out kicks',
    { events: [GOAL_EVENT, { ...GOAL_EVENT, minute: 120, isShootoutKick: true }] },
    1,
  ],
])('events %s', async (_, update, expectedCount) => {
  const { context, getStats } = await setUpFeed();
  await sendUpdate(context, { events: [GOAL_EVENT] });

  await sendUpdate(context, update);

  expect((await getStats()).events).toHaveLength(expectedCount);
});

test('the market is frozen at kickoff', async () => {
  const { context, getStats } = await setUpFeed();
  await sendUpdate(context, { status: 'scheduled', market: { ...MARKET, home: 1.8 } });
  await sendUpdate(context, { status: 'scheduled', market: MARKET });

  await sendUpdate(context, { status: 'live', market: { ...MARKET, home: 1.2 } });

  expect((await getStats()).match.marketHome).toBe(2);
});

test('a market with a price of 1 is ignored, with a warning, and the match is stored', async () => {
  const { context, getStats } = await setUpFeed();

  const response = await postFeedMatches(context, [createFeedMatch({ market: { ...MARKET, home: 1 } })]);

  expect(response.json().warnings).toMatchObject([{ index: 0 }]);
  expect((await getStats()).match.marketDraw).toBeNull();
});

test('an updatedAt more than a day ahead gets a warning', async () => {
  const { context } = await setUpFeed();

  const response = await postFeedMatches(context, [createFeedMatch({ updatedAt: '2027-03-14T15:00:00Z' })]);

  expect(response.json().warnings).toEqual([
    { index: 0, message: expect.stringContaining('updatedAt=2027') },
  ]);
});

test('a rescheduled match keeps its id', async () => {
  const { context, getStats } = await setUpFeed();
  await sendUpdate(context, { status: 'postponed' });

  await sendUpdate(context, { status: 'scheduled', kickoff: '2026-04-01T19:00:00Z' });

  expect((await getStats()).match).toMatchObject({
    status: 'scheduled',
    kickoff: '2026-04-01T19:00:00.000Z',
  });
});

test('the half-time score is the first half’s last', async () => {
  const { context, getStats } = await setUpFeed();

  await sendUpdate(context, {
    snapshots: [createSnapshot(45), createSnapshot('45+1', { goals: 1 }), createSnapshot(50, { goals: 2 })],
  });

  expect((await getStats()).match.halfTimeScore).toEqual({ home: 1, away: 0 });
});

test('a team keeps its colours when a later update omits them', async () => {
  const { context, getStats } = await setUpFeed();
  await sendUpdate(context, { home: { id: 'arsenal', name: 'Arsenal', primaryColor: '#EF0107' } });

  await sendUpdate(context);

  expect((await getStats()).match.homeTeam).toMatchObject({ code: 'ARS', primaryColor: '#EF0107' });
});
