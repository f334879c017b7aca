import { expect, test } from 'vitest';
import { ruleInputSchema } from '../../src/alerts/schemas.js';
import { hasRuleData } from '../../src/backtests/findTriggers.js';
import { buildTimeline } from '../../src/timeline/buildTimeline.js';
import { createSnapshot } from '../support/feed.js';

const MATCH = {
  leagueId: 'eng-1',
  favourite: null,
  formPoints: { home: null, away: 9 },
  timeline: buildTimeline([createSnapshot(1)]),
};

test.each([
  [{ side: 'away' }, true],
  [{ side: 'either' }, true],
  [{ side: 'home' }, false],
  [{ side: 'total' }, false],
  [{ side: 'away', relativeToOpponent: true }, false],
])('with only the away team’s form known, a form condition on %j has data: %s', (fields, expected) => {
  const rule = ruleInputSchema.parse({
    conditions: [{ metric: 'formPoints', op: 'gte', value: 5, ...fields }],
  });

  expect(hasRuleData(rule, MATCH)).toBe(expected);
});
