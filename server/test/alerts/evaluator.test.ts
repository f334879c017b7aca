import { describe, expect, test } from 'vitest';
import { findMatchedTeam, getConditionResults } from '../../src/alerts/conditionResults.js';
import { compileRule, isRuleMet } from '../../src/alerts/evaluator.js';
import { ruleInputSchema } from '../../src/alerts/schemas.js';
import { SnapshotReader } from '../../src/alerts/snapshotReader.js';
import { buildTimeline } from '../../src/timeline/buildTimeline.js';
import { createSnapshot as at } from '../support/feed.js';

/** Evaluates the rule at the last of `snapshots`. */
function evaluateRule(ruleFields, snapshots, favourite = null) {
  const rule = compileRule(ruleInputSchema.parse(ruleFields));
  const timeline = buildTimeline(snapshots);
  const match = { leagueId: 'eng-1', favourite, formPoints: { home: null, away: null }, timeline };
  const reader = new SnapshotReader(match, snapshots.length - 1);
  return {
    isMet: isRuleMet(rule, reader),
    team: findMatchedTeam(rule, reader),
    results: getConditionResults(rule, reader),
  };
}

function createCondition(fields = {}) {
  return { metric: 'corners', side: 'home', op: 'gte', value: 1, ...fields };
}

function evaluateCondition(fields, snapshots, favourite = null) {
  return evaluateRule({ conditions: [createCondition(fields)] }, snapshots, favourite).results[0];
}

describe('metrics', () => {
  const snapshots = [at(10, { shotsOn: 2, shotsOff: 1, yellow: 2, red: 1 }, { shotsOn: 4 })];

  test.each([
    ['shots', 'home', 3],
    ['cards', 'home', 3],
    ['redCards', 'home', 1],
    ['shots', 'total', 7],
    ['pressure', 'total', (37 + 56) / 2],
    ['momentum', 'home', -19],
    ['momentum', 'total', 19],
  ])('%s for side %s is %d', (metric, side, expectedValue) => {
    expect(evaluateCondition({ metric, side }, snapshots).value).toBe(expectedValue);
  });

  test.each(['gte', 'lte', 'eq'])('an unknown stat does not satisfy %s 0', op => {
    expect(evaluateCondition({ op, value: 0 }, [at(10, { corners: undefined })]).status).toBe('noData');
  });

  test('relativeToOpponent subtracts the opponent after the window', () => {
    const timeline = [at(50, { corners: 1 }, { corners: 5 }), at(60, { corners: 4 }, { corners: 6 })];

    expect(evaluateCondition({ windowMin: 10, relativeToOpponent: true }, timeline).value).toBe(2);
  });
});

describe('sides', () => {
  const awayLeading = [at(10, { corners: 3 }, { goals: 1, corners: 5 })];

  test.each([
    ['leading', 'away'],
    ['trailing', 'home'],
    ['favourite', 'home'],
    ['underdog', 'away'],
  ])('%s names the %s team', (side, expectedTeam) => {
    expect(evaluateCondition({ side }, awayLeading, 'home').side).toBe(expectedTeam);
  });

  test.each(['leading', 'trailing', 'favourite', 'underdog'])('%s is not met when it names no team', side => {
    expect(evaluateCondition({ side, op: 'lte', value: 9 }, [at(10)]).status).toBe('notMet');
  });

  const eitherConditions = [
    createCondition({ side: 'either' }),
    createCondition({ side: 'either', metric: 'fouls' }),
  ];

  test('with logic all, one team must meet every either condition', () => {
    const { isMet } = evaluateRule({ conditions: eitherConditions }, [at(10, { corners: 1 }, { fouls: 1 })]);

    expect(isMet).toBe(false);
  });

  test('with logic any, one either condition is enough', () => {
    const result = evaluateRule({ conditions: eitherConditions, logic: 'any' }, [at(10, {}, { fouls: 1 })]);

    expect(result).toMatchObject({ isMet: true, team: 'away' });
  });

  test('the home team is named when both teams match', () => {
    const stats = { corners: 1, fouls: 1 };

    expect(evaluateRule({ conditions: eitherConditions }, [at(10, stats, stats)]).team).toBe('home');
  });
});

describe('windows', () => {
  test('a window counts the last windowMin playing minutes, the current one included', () => {
    const snapshots = [
      at(49, { corners: 1 }),
      at(50, { corners: 2 }),
      at(51, { corners: 3 }),
      at(60, { corners: 5 }),
    ];

    expect(evaluateCondition({ windowMin: 10 }, snapshots).value).toBe(3);
  });

  test('a window includes first-half stoppage time', () => {
    const snapshots = [at(43), at(45, { corners: 1 }), at('45+2', { corners: 2 }), at(48, { corners: 4 })];

    expect(evaluateCondition({ windowMin: 5 }, snapshots).value).toBe(3);
  });

  test.each([
    [47, 'met'],
    [46, 'noData'],
  ])('across a gap, a 10-minute window at 60 with a snapshot at %i is %s', (startMinute, expectedStatus) => {
    const snapshots = [at(startMinute), at(55), at(60, { corners: 1 })];

    expect(evaluateCondition({ windowMin: 10 }, snapshots).status).toBe(expectedStatus);
  });

  test.each([
    ['corners', 'gte', 'met'],
    ['corners', 'deltaGte', 'met'],
    ['corners', 'lte', 'noData'],
    ['corners', 'eq', 'noData'],
    ['pressure', 'gte', 'noData'],
    ['pressure', 'deltaGte', 'noData'],
  ])('before windowMin has been played, %s %s is %s', (metric, op, expectedStatus) => {
    expect(evaluateCondition({ metric, op, windowMin: 10 }, [at(9, { corners: 1 })]).status).toBe(
      expectedStatus,
    );
  });

  test('once windowMin has been played, lte measures from kickoff', () => {
    expect(evaluateCondition({ op: 'lte', windowMin: 10 }, [at(10, { corners: 1 })]).status).toBe('met');
  });

  test('windowed pressure is the window’s mean', () => {
    const snapshots = [at(1), at(2, { corners: 1 }), at(3, { corners: 3 })];

    expect(evaluateCondition({ metric: 'pressure', windowMin: 2 }, snapshots).value).toBe((7 + 21) / 2);
  });

  test('deltaGte is the value now minus the value windowMin earlier', () => {
    const snapshots = [at(20, { possession: 40 }), at(30, { possession: 52 })];

    expect(evaluateCondition({ metric: 'possession', op: 'deltaGte', windowMin: 10 }, snapshots).value).toBe(
      12,
    );
  });

  test('a window holds 0 goals, not -1, after a cancellation', () => {
    const snapshots = [at(20, { goals: 1 }), at(30)];

    expect(evaluateCondition({ metric: 'goals', op: 'eq', value: 0, windowMin: 10 }, snapshots).status).toBe(
      'met',
    );
  });
});

describe('gates', () => {
  const conditions = [createCondition({ value: 0 })];

  test.each([
    [59, false],
    [60, true],
    ['90+5', true],
    [91, false],
  ])('the range 60 to 90 at %s is %s', (time, expected) => {
    expect(evaluateRule({ conditions, minuteFrom: 60, minuteTo: 90 }, [at(time)]).isMet).toBe(expected);
  });

  test.each([
    ['level', null, false],
    ['homeLead', null, false],
    ['awayLead', null, true],
    ['favTrailing', 'home', true],
    ['favTrailing', 'away', false],
    ['favTrailing', null, false],
  ])(
    'at 0-1, score state %s with favourite %s is %s, also with logic any',
    (scoreState, favourite, expected) => {
      const { isMet } = evaluateRule(
        { conditions, scoreState, logic: 'any' },
        [at(10, {}, { goals: 1 })],
        favourite,
      );

      expect(isMet).toBe(expected);
    },
  );
});
