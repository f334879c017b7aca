import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listLiveUpdates } from '../../dev/liveUpdates.js';
import { generateMatches } from '../../dev/simulator/simulateMatch.js';
import { createAlert } from '../support/alerts.js';
import { ruleArbitrary } from '../support/arbitraries.js';
import { postFeedMatches } from '../support/feed.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

const RANGE = { from: '2026-01-01', to: '2026-02-01' };

async function countLiveTriggersByMinute({ database }, alertId) {
  const { rows } = await database.query('select minute from triggers where alert_id = $1', [alertId]);
  return Array.from({ length: 121 }, (_, minute) => rows.filter(row => row.minute === minute).length);
}

test.each([1, 2, 3])(
  'a match fed minute by minute gives exactly its backtest’s triggers (seed %i)',
  async seed => {
    const context = await buildTestApp();
    const user = await createUser(context, { tier: 'guru' });
    const alerts = [];
    for (const rule of fc.sample(ruleArbitrary, { seed, numRuns: 30 }))
      alerts.push(await createAlert(user, rule));
    const [match] = generateMatches({
      seed: String(seed),
      count: 1,
      from: new Date(RANGE.from),
      to: new Date(RANGE.to),
    });

    await postFeedMatches(context, listLiveUpdates(match));
    const requests = await Promise.all(
      alerts.map(alert => user.request('POST', `/alerts/${alert.id}/backtest`, RANGE)),
    );
    await context.runJobs();

    const responses = await Promise.all(
      requests.map(request => user.request('GET', `/backtests/${request.json().id}`)),
    );
    const backtests = responses.map(response => response.json());
    const liveCounts = await Promise.all(alerts.map(alert => countLiveTriggersByMinute(context, alert.id)));
    expect(backtests.map(backtest => backtest.byMinute)).toEqual(liveCounts);
    expect(backtests.filter(backtest => backtest.triggers > 0).length).toBeGreaterThan(5);
  },
);
