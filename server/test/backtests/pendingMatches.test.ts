import { expect, test } from 'vitest';
import { ANY_GOAL } from '../support/alerts.js';
import { createSnapshot, sendUpdate } from '../support/feed.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

const LIKELY_WIN = { metric: 'winProbability', side: 'either', op: 'gte', value: 70 };

/** Adds a finished match and leaves its refresh job queued. */
async function setUpPendingMatch(snapshot = createSnapshot(80, { goals: 2 })) {
  const context = await buildTestApp();
  const user = await createUser(context, { tier: 'guru' });
  await sendUpdate(context, { status: 'finished', snapshots: [snapshot] });

  async function runBacktest(condition: object) {
    const draft = { name: 'Draft', conditions: [condition] };
    const { id } = (
      await user.request('POST', '/backtests', { from: '2026-03-01', to: '2026-03-31', draft })
    ).json();
    await context.runTask('run_backtest', { backtestId: id });
    return (await user.request('GET', `/backtests/${id}`)).json();
  }
  return { context, user, runBacktest };
}

test('a match that waits for its win probability is skipped, with the reason', async () => {
  const { runBacktest } = await setUpPendingMatch();

  expect(await runBacktest(LIKELY_WIN)).toMatchObject({
    matchesScanned: 0,
    matchesSkipped: 1,
    matchesPending: 1,
    tips: [expect.stringContaining('still computing win probability')],
  });
});

test('a run with a pending match is not charged', async () => {
  const { user, runBacktest } = await setUpPendingMatch();

  await runBacktest(LIKELY_WIN);

  expect((await user.request('GET', '/account')).json().usage.backtests).toBe(0);
});

test('the match is scanned once the refresh job has run', async () => {
  const { context, runBacktest } = await setUpPendingMatch();

  await context.runJobs();

  expect(await runBacktest(LIKELY_WIN)).toMatchObject({ matchesScanned: 1, matchesPending: 0 });
});

test('a match without a known score is no longer pending once the refresh job has run', async () => {
  const { context, runBacktest } = await setUpPendingMatch(createSnapshot(80, { goals: undefined }));

  await context.runJobs();

  expect(await runBacktest(LIKELY_WIN)).toMatchObject({ matchesSkipped: 1, matchesPending: 0 });
});

test('an alert without a winProbability condition does not wait', async () => {
  const { runBacktest } = await setUpPendingMatch();

  expect(await runBacktest(ANY_GOAL)).toMatchObject({ matchesScanned: 1, matchesPending: 0 });
});
