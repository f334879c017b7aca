import { expect, test } from 'vitest';
import { FOUL_ALERT, getTips, simulateMatches } from '../../evaluation/tips/experiment.js';
import { alertDraftSchema } from '../../src/alerts/schemas.js';
import { MatchSet } from '../../src/backtests/matchSet.js';
import { toOutcomeReport } from '../../src/backtests/outcomeStatistics.js';

const matches = simulateMatches('0', 400);

const createCondition = (metric, value, fields = {}) => ({
  metric,
  side: 'total',
  op: 'gte',
  value,
  ...fields,
});
const createDraft = fields => alertDraftSchema.parse({ name: 'Alert', ...fields });

test('a planted 10-point effect is found', async () => {
  const { refinements } = await getTips(FOUL_ALERT, simulateMatches('1', 3000, { hasPlantedEffect: true }));

  expect(refinements.find(tip => tip.kind === 'improve')).toMatchObject({
    outcome: 'goal',
    draft: { scoreState: 'homeLead' },
  });
});

test.each([
  ['one impossible threshold', { conditions: [createCondition('corners', 40)] }],
  [
    'two impossible thresholds',
    { conditions: [createCondition('corners', 40), createCondition('fouls', 90)] },
  ],
  ['a rare event', { conditions: [createCondition('redCards', 5)] }],
  ['a contradiction', { conditions: [createCondition('goals', 0, { op: 'eq' })], scoreState: 'homeLead' }],
  ['a range in extra time', { conditions: [createCondition('goals', 5)], minuteFrom: 100 }],
])('an alert that never fires because of %s gets a tip that makes it fire', async (_, fields) => {
  const [tip] = (await getTips(createDraft(fields), matches)).refinements;

  expect(tip).toMatchObject({ kind: 'loosen', before: { triggerCount: 0 } });
  expect(tip.after.triggerCount).toBeGreaterThan(0);
});

test.each([
  ['a low threshold', { conditions: [createCondition('corners', 1)] }],
  ['an upper bound that holds at kickoff', { conditions: [createCondition('corners', 3, { op: 'lte' })] }],
  [
    'either of two low thresholds',
    { conditions: [createCondition('corners', 1), createCondition('fouls', 1)], logic: 'any' },
  ],
])('an alert that always fires because of %s gets a tip that narrows it', async (_, fields) => {
  const [tip] = (await getTips(createDraft(fields), matches)).refinements;

  expect(tip.kind).toBe('tighten');
  expect(tip.after.triggeredMatchShare).toBeLessThan(0.75);
});

test('a condition that changes no trigger is offered for removal', async () => {
  const conditions = [createCondition('corners', 9), createCondition('fouls', 1)];

  const { refinements } = await getTips(createDraft({ conditions }), matches);

  expect(refinements).toMatchObject([{ kind: 'simplify', draft: { conditions: [conditions[0]] } }]);
});

test('with no real improvement, the tips say so', async () => {
  const { tips } = await getTips(createDraft({ conditions: [createCondition('saves', 6)] }), matches);

  expect(tips).toEqual(['No small change did better on later matches than the alert as it is.']);
});

test('an outcome that the conditions do not predict is within noise', async () => {
  const trial = await new MatchSet(matches).runTrial(FOUL_ALERT);

  expect(toOutcomeReport(trial.estimateLift('goal')).verdict).toBe('withinNoise');
});
