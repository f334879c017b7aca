import { expect, test } from 'vitest';
import { createSnapshot, sendUpdate } from '../support/feed.js';
import { sendResults } from '../support/results.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

const LEAGUE = { id: 'eng-1', name: 'Premier League', country: 'England' };
// Arsenal and Chelsea have 3 points each. Arsenal has the better goal difference; Chelsea won their match.
const LEVEL_RESULTS = ['chelsea 1-0 arsenal', 'arsenal 5-0 fulham'];

async function setUpLeague() {
  const context = await buildTestApp();
  const user = await createUser(context);
  const getTable = async (query = '') =>
    (await user.request('GET', `/standings?league=eng-1${query}`)).json();
  const getOrder = async () => (await getTable()).standings.map(row => row.teamId);
  const getRow = async (teamId: string) => (await getTable()).standings.find(row => row.teamId === teamId);
  return { context, user, getTable, getOrder, getRow };
}

test('lists the leagues by country', async () => {
  const { context, user } = await setUpLeague();
  const laLiga = { id: 'esp-1', name: 'LaLiga', country: 'Spain' };
  await sendResults(context, ['betis 1-0 girona'], { league: laLiga });
  await sendResults(context, ['arsenal 1-0 chelsea']);

  expect((await user.request('GET', '/leagues')).json()).toEqual({ leagues: [LEAGUE, laLiga] });
});

test('totals a team’s home and away results', async () => {
  const { context, getRow } = await setUpLeague();
  await sendResults(context, ['arsenal 2-0 chelsea', 'fulham 1-1 arsenal', 'chelsea 3-2 arsenal']);

  expect(await getRow('arsenal')).toMatchObject({
    rank: 1,
    played: 3,
    won: 1,
    drawn: 1,
    lost: 1,
    gf: 5,
    ga: 4,
    points: 4,
  });
});

test('form is the last five results, oldest first', async () => {
  const { context, getRow } = await setUpLeague();
  await sendResults(
    context,
    ['0-1', '1-0', '1-0', '0-0', '0-1', '0-0'].map(score => `arsenal ${score} chelsea`),
  );

  expect((await getRow('arsenal')).form).toBe('WWDLD');
});

test.each([
  { tieBreak: 'goalDifference', country: 'Spain', expectedLeader: 'arsenal' },
  { tieBreak: 'headToHead', country: 'England', expectedLeader: 'chelsea' },
  { tieBreak: undefined, country: 'England', expectedLeader: 'arsenal' },
  { tieBreak: undefined, country: 'Spain', expectedLeader: 'chelsea' },
])(
  'with tieBreak=$tieBreak in $country, $expectedLeader wins the tie',
  async ({ tieBreak, country, expectedLeader }) => {
    const { context, getOrder } = await setUpLeague();
    await sendResults(context, LEVEL_RESULTS, { league: { ...LEAGUE, country, tieBreak } });

    expect((await getOrder())[0]).toBe(expectedLeader);
  },
);

test('head-to-head ranks three level teams by their matches against each other', async () => {
  const { context, getOrder } = await setUpLeague();
  const results = ['a 1-0 b', 'b 1-0 c', 'c 4-0 a', 'a 9-0 d', 'b 1-0 d', 'c 1-0 d'];
  await sendResults(context, results, { league: { ...LEAGUE, tieBreak: 'headToHead' } });

  expect(await getOrder()).toEqual(['c', 'b', 'a', 'd']);
});

test('a points adjustment changes the points and the rank', async () => {
  const { context, getRow } = await setUpLeague();
  const league = { ...LEAGUE, pointsAdjustments: [{ teamId: 'arsenal', points: -6 }] };
  await sendResults(context, ['arsenal 1-0 chelsea'], { league });

  expect(await getRow('arsenal')).toMatchObject({ rank: 2, points: -3, pointsAdjustment: -6 });
});

test('a points adjustment applies only to its season', async () => {
  const { context, getRow } = await setUpLeague();
  const league = { ...LEAGUE, pointsAdjustments: [{ teamId: 'arsenal', points: -6 }] };
  await sendResults(context, ['arsenal 1-0 chelsea'], { league, season: '2024/25' });
  await sendResults(context, ['arsenal 1-0 chelsea']);

  expect((await getRow('arsenal')).points).toBe(3);
});

test.each(['live', 'postponed', 'abandoned'])('a %s match does not count', async status => {
  const { context, getRow } = await setUpLeague();
  await sendResults(context, ['arsenal 1-0 chelsea'], { status });

  expect(await getRow('arsenal')).toMatchObject({ played: 0, points: 0, form: '' });
});

test('names the live match of a team that is playing', async () => {
  const { context, getRow } = await setUpLeague();
  const { id } = await sendUpdate(context);

  expect((await getRow('chelsea')).liveMatchId).toBe(id);
});

test('the current season stays until a match of the next one starts', async () => {
  const { context, getTable } = await setUpLeague();
  await sendResults(context, ['arsenal 1-0 chelsea']);
  await sendUpdate(context, { status: 'scheduled', season: '2026/27', kickoff: '2026-08-15T14:00:00Z' });

  expect((await getTable()).season).toBe('2025/26');
});

test('returns an earlier season on request', async () => {
  const { context, getTable } = await setUpLeague();
  await sendResults(context, ['chelsea 1-0 arsenal'], { season: '2024/25' });
  await sendResults(context, ['arsenal 1-0 chelsea']);

  expect((await getTable('&season=2024/25')).standings[0].teamId).toBe('chelsea');
});

test('a metric averages only the matches in which its stat is known', async () => {
  const { context, getRow } = await setUpLeague();
  await sendResults(context, ['arsenal 1-0 chelsea']);
  await sendResults(context, ['arsenal 2-0 fulham'], {
    snapshots: [createSnapshot(90, { shotsOn: 4, shotsOff: 6, corners: undefined })],
  });

  expect((await getRow('arsenal')).metrics).toMatchObject({
    goals: { perMatch: 1.5, matchCount: 2 },
    shots: { perMatch: 10, matchCount: 1 },
    corners: null,
  });
});

test('the team that attacks more has the higher mean pressure', async () => {
  const { context, getRow } = await setUpLeague();
  const snapshots = Array.from({ length: 20 }, (_, index) =>
    createSnapshot(index + 1, { attacks: index, dangerousAttacks: index }),
  );
  await sendResults(context, ['arsenal 0-0 chelsea'], { snapshots });

  expect((await getRow('arsenal')).metrics.pressure.perMatch).toBeGreaterThan(
    (await getRow('chelsea')).metrics.pressure.perMatch,
  );
});

test('returns 404 for an unknown league', async () => {
  const { user } = await setUpLeague();

  expect((await user.request('GET', '/standings?league=unknown')).statusCode).toBe(404);
});
