import fc from 'fast-check';
import { expect, test } from 'vitest';
import { generateMatches } from '../../dev/simulator/simulateMatch.js';
import { AlertIndex } from '../../src/alerts/alertIndex.js';
import { getConditionResults } from '../../src/alerts/conditionResults.js';
import { compileRule, isRuleMet } from '../../src/alerts/evaluator.js';
import { SnapshotReader } from '../../src/alerts/snapshotReader.js';
import { findTriggerIndexes } from '../../src/backtests/findTriggers.js';
import { buildTimeline } from '../../src/timeline/buildTimeline.js';
import { ruleArbitrary } from '../support/arbitraries.js';

const OPTIONS = { seed: 20260314, numRuns: 300 };
const feedMatches = [
  ...generateMatches({
    seed: 'evaluator',
    count: 10,
    from: new Date('2026-01-01'),
    to: new Date('2026-02-01'),
  }),
];

/** A simulated match's snapshots, with random gaps. */
const snapshotsArbitrary = fc
  .constantFrom(...feedMatches)
  .chain(match => fc.subarray(match.snapshots, { minLength: 60 }));
const indexArbitrary = fc.integer({ min: 0, max: 59 });

function createMatch(snapshots, favourite = 'home', formPoints = { home: 4, away: 2 }) {
  return { leagueId: 'eng-1', favourite, formPoints, timeline: buildTimeline(snapshots) };
}

test('no value at a snapshot depends on a later snapshot', () => {
  const property = fc.property(
    ruleArbitrary,
    snapshotsArbitrary,
    indexArbitrary,
    (rule, snapshots, index) => {
      const evaluate = match => getConditionResults(compileRule(rule), new SnapshotReader(match, index));

      expect(evaluate(createMatch(snapshots))).toEqual(evaluate(createMatch(snapshots.slice(0, index + 1))));
    },
  );
  fc.assert(property, OPTIONS);
});

test('the per-condition results agree with the rule’s verdict', () => {
  const property = fc.property(
    ruleArbitrary,
    snapshotsArbitrary,
    indexArbitrary,
    (rule, snapshots, index) => {
      const ungatedRule = compileRule({ ...rule, minuteFrom: 0, minuteTo: 120, scoreState: 'any' });
      const reader = new SnapshotReader(createMatch(snapshots), index);
      const metFlags = getConditionResults(ungatedRule, reader).map(result => result.status === 'met');

      expect(isRuleMet(ungatedRule, reader)).toBe(
        rule.logic === 'all' ? !metFlags.includes(false) : metFlags.includes(true),
      );
    },
  );
  fc.assert(property, OPTIONS);
});

test('swapping home and away in both the rule and the match leaves the triggers unchanged', () => {
  const swapped = { home: 'away', away: 'home', homeLead: 'awayLead', awayLead: 'homeLead' };
  const property = fc.property(ruleArbitrary, snapshotsArbitrary, (rule, snapshots) => {
    const swappedRule = {
      ...rule,
      scoreState: swapped[rule.scoreState] ?? rule.scoreState,
      conditions: rule.conditions.map(condition => ({
        ...condition,
        side: swapped[condition.side] ?? condition.side,
      })),
    };
    const swappedSnapshots = snapshots.map(snapshot => ({
      ...snapshot,
      home: snapshot.away,
      away: snapshot.home,
    }));

    expect(
      findTriggerIndexes(
        compileRule(swappedRule),
        createMatch(swappedSnapshots, 'away', { home: 2, away: 4 }),
      ),
    ).toEqual(findTriggerIndexes(compileRule(rule), createMatch(snapshots)));
  });
  fc.assert(property, OPTIONS);
});

test('the index finds the same alerts as evaluating each one', () => {
  const property = fc.property(
    fc.array(ruleArbitrary, { minLength: 20 }),
    snapshotsArbitrary,
    indexArbitrary,
    (rules, snapshots, index) => {
      const alerts = rules.map((rule, id) => ({ id, rule, compiledRule: compileRule(rule) }));
      const alertIndex = new AlertIndex();
      for (const alert of alerts) alertIndex.addAlert(alert);
      const reader = new SnapshotReader(createMatch(snapshots), index);

      expect(new Set(alertIndex.listMetAlerts(reader))).toEqual(
        new Set(alerts.filter(alert => isRuleMet(alert.compiledRule, reader))),
      );
    },
  );
  fc.assert(property, { ...OPTIONS, numRuns: 50 });
});
