import fc from 'fast-check';
import { METRIC_NAMES } from '../../src/alerts/metrics.js';
import {
  CONDITION_SIDES,
  conditionSchema,
  OPERATORS,
  ruleInputSchema,
  SCORE_STATES,
} from '../../src/alerts/schemas.js';

const LARGE_VALUE_METRICS = [
  'attacks',
  'dangerousAttacks',
  'pressure',
  'momentum',
  'possession',
  'winProbability',
];

const conditionArbitrary = fc
  .record({
    metric: fc.constantFrom(...METRIC_NAMES),
    side: fc.constantFrom(...CONDITION_SIDES),
    op: fc.constantFrom(...OPERATORS),
    value: fc.integer({ min: 0, max: 5 }),
    windowMin: fc.option(fc.integer({ min: 1, max: 30 }), { freq: 2 }),
    relativeToOpponent: fc.constantFrom(false, false, true),
  })
  .map(condition =>
    LARGE_VALUE_METRICS.includes(condition.metric)
      ? { ...condition, value: condition.value * 12 }
      : condition,
  )
  .filter(condition => conditionSchema.safeParse(condition).success);

export const ruleArbitrary = fc
  .record({
    conditions: fc.array(conditionArbitrary, { minLength: 1, maxLength: 3 }),
    logic: fc.constantFrom('all', 'any'),
    minuteFrom: fc.constantFrom(0, 30, 45, 46),
    minuteTo: fc.constantFrom(46, 75, 90, 120),
    scoreState: fc.constantFrom('any', 'any', 'any', ...SCORE_STATES),
    cooldownMin: fc.constantFrom(5, 12, 45, 90),
    halfTimeOnly: fc.constantFrom(false, false, false, false, true),
  })
  .map(rule => ruleInputSchema.parse(rule));
