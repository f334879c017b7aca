import { expect, test } from 'vitest';
import { ANY_GOAL, createAlert } from '../support/alerts.js';
import { createSnapshot, sendUpdate } from '../support/feed.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const DRAFT = { name: 'Goal', conditions: [ANY_GOAL] };
const ONE_GOAL = [
  createSnapshot(10),
  createSnapshot(20, { goals: 1 }),
  createSnapshot(30, { goals: 1, corners: 1 }),
];

async function setUpBacktests(tier = 'guru') {
  const context = await buildTestApp();
  const user = await createUser(context, { tier });
  const requestBacktest = (fields = {}) =>
    user.request('POST', '/backtests', { ...MARCH, draft: DRAFT, ...fields });
  const getBacktest = async id => (await user.request('GET', `/backtests/${id}`)).json();
  return {
    context,
    user,
    requestBacktest,
    getBacktest,
    addMatch: (id, fields = {}) =>
      sendUpdate(context, { id, status: 'finished', snapshots: ONE_GOAL, ...fields }),
    async runBacktest(fields = {}) {
      const { id } = (await requestBacktest(fields)).json();
      await context.runJobs();
      return getBacktest(id);
    },
  };
}

test('a saved alert’s backtest is queued with status 202', async () => {
  const { user } = await setUpBacktests();
  const alert = await createAlert(user);

  const response = await user.request('POST', `/alerts/${alert.id}/backtest`, MARCH);

  expect(response.statusCode).toBe(202);
  expect(response.json()).toMatchObject({ alertId: alert.id, status: 'queued', ...MARCH });
});

test('the rate is triggers over matches scanned, beside the share of matches that triggered', async () => {
  const { addMatch, runBacktest } = await setUpBacktests();
  await addMatch('one-goal');
  await addMatch('goalless', { snapshots: [createSnapshot(90)] });

  const backtest = await runBacktest({ draft: { ...DRAFT, cooldownMin: 5 } });

  expect(backtest).toMatchObject({
    status: 'done',
    matchesScanned: 2,
    triggers: 2,
    rate: 1,
    triggeredMatchShare: 0.5,
  });
});

test('the result shows where and when the alert triggers', async () => {
  const { addMatch, runBacktest } = await setUpBacktests();
  await addMatch('one-goal');

  const backtest = await runBacktest({ draft: { ...DRAFT, conditions: [{ ...ANY_GOAL, side: 'either' }] } });

  expect(backtest).toMatchObject({
    byLeague: [{ league: { id: 'eng-1' }, matchCount: 1, triggerCount: 1 }],
    byTeam: [{ team: { id: 'arsenal' }, matchCount: 1, triggerCount: 1 }],
    byPeriod: [0, 1, 0, 0, 0, 0, 0],
    byScoreState: { level: 0, homeLead: 1, awayLead: 0 },
    examples: [{ matchId: 'one-goal', minute: 20 }],
  });
  expect(backtest.byMinute.indexOf(1)).toBe(20);
});

test('the outcome rate stands beside the baseline of all scanned matches at the same minute', async () => {
  const { addMatch, runBacktest } = await setUpBacktests();
  await addMatch('one-goal');
  await addMatch('goalless', { snapshots: [createSnapshot(20), createSnapshot(30)] });

  const { outcomes } = await runBacktest();

  expect(outcomes.corner).toMatchObject({ triggerCount: 1, rate: 1, baselineRate: 0.5, verdict: 'tooFew' });
});

test('the condition that alone blocks the alert most often ranks first', async () => {
  const { addMatch, runBacktest } = await setUpBacktests();
  await addMatch('one-goal');

  const { blockers } = await runBacktest({
    draft: { ...DRAFT, conditions: [ANY_GOAL, { ...ANY_GOAL, metric: 'fouls' }] },
  });

  expect(blockers[0]).toMatchObject({ conditionIndex: 1, unmetShare: 1, soleBlockerShare: 2 / 3 });
});

test('finished matches without snapshots or without the needed stat are skipped', async () => {
  const { addMatch, runBacktest } = await setUpBacktests();
  await addMatch('complete');
  await addMatch('result-only', { snapshots: [] });
  await addMatch('corners-only', { snapshots: [{ minute: 90, home: { corners: 1 }, away: { corners: 1 } }] });

  expect(await runBacktest()).toMatchObject({ matchesScanned: 1, matchesSkipped: 2 });
});

test.each([
  ['is abandoned', { status: 'abandoned' }, {}],
  ['is still live', { status: 'live' }, {}],
  ['is in another league', {}, { leagueIds: ['esp-1'] }],
  [
    'kicks off after the last day in the time zone',
    { kickoff: '2026-03-31T20:00:00Z' },
    { timeZone: 'Asia/Tokyo' },
  ],
])('a match that %s is not counted', async (_, matchFields, scope) => {
  const { addMatch, runBacktest } = await setUpBacktests();
  await addMatch('match', matchFields);

  expect(await runBacktest(scope)).toMatchObject({ matchesScanned: 0, matchesSkipped: 0, rate: 0 });
});

test('the last day is inclusive', async () => {
  const { addMatch, runBacktest } = await setUpBacktests();
  await addMatch('match', { kickoff: '2026-03-31T23:59:00Z' });

  expect((await runBacktest()).matchesScanned).toBe(1);
});

test('with no match scanned, the result says which dates have data', async () => {
  const { addMatch, runBacktest } = await setUpBacktests();
  await addMatch('match', { kickoff: '2025-05-05T15:00:00Z' });

  expect((await runBacktest()).dataRange).toEqual({ from: '2025-05-05', to: '2025-05-05' });
});

test.each([
  [{ from: '2025-01-01', to: '2025-12-31' }, 202],
  [{ from: '2025-01-01', to: '2026-01-01' }, 400],
  [{ from: '2025-01-02', to: '2025-01-01' }, 400],
])('the range %j gives status %i', async (range, expectedStatus) => {
  const { requestBacktest } = await setUpBacktests();

  expect((await requestBacktest(range)).statusCode).toBe(expectedStatus);
});

test('backtesting a draft saves no alert', async () => {
  const { user, runBacktest } = await setUpBacktests();

  await runBacktest();

  expect((await user.request('GET', '/alerts')).json().alerts).toEqual([]);
});

test('a backtest beyond the daily quota is refused until 00:00 UTC', async () => {
  const { context, requestBacktest } = await setUpBacktests('free');
  await requestBacktest();

  const refusal = (await requestBacktest()).json();
  context.clock.setTime(refusal.resetsAt);

  expect(refusal).toMatchObject({
    code: 'quota_exceeded',
    limit: 'backtests',
    resetsAt: '2026-03-15T00:00:00.000Z',
  });
  expect((await requestBacktest()).statusCode).toBe(202);
});

test('a backtest that is unfinished after 5 minutes fails', async () => {
  const { context, requestBacktest, getBacktest } = await setUpBacktests();
  const { id } = (await requestBacktest()).json();

  context.clock.advanceSeconds(300);

  expect(await getBacktest(id)).toMatchObject({ status: 'failed', failure: 'timeout' });
});

test('a failed backtest is not charged, so it can be retried', async () => {
  const { context, requestBacktest } = await setUpBacktests('free');
  await requestBacktest();

  context.clock.advanceSeconds(300);
  await context.runTask('fail_overdue_backtests');

  expect((await requestBacktest()).statusCode).toBe(202);
});

test('the replay shows each condition at each minute, with the trigger marks', async () => {
  const { user, addMatch } = await setUpBacktests();
  await addMatch('match', { snapshots: [createSnapshot(5, { goals: undefined }), ...ONE_GOAL] });
  const alert = await createAlert(user);

  const { minutes } = (await user.request('GET', `/matches/match/replay?alertId=${alert.id}`)).json();

  expect(minutes.map(({ results, isTrigger }) => [results[0].status, isTrigger])).toEqual([
    ['noData', false],
    ['notMet', false],
    ['met', true],
    ['met', false],
  ]);
});
