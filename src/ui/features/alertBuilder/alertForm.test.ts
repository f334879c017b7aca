import { changeCondition, NO_WINDOW, parseNumber, toConditionFields } from './alertForm';
import { createCondition } from './drafts';

const corners = toConditionFields(createCondition('corners'));

test.each([
  ['2.5', 2.5],
  ['2,5', 2.5],
  ['', NaN],
  ['-1', NaN],
  ['1e3', NaN],
])('parseNumber("%s") is %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

describe('changeCondition', () => {
  test('an untouched side and value follow the metric', () => {
    expect(changeCondition(corners, { metric: 'pressure' })).toMatchObject({ side: 'either', value: '70' });
  });

  test('a chosen side and value survive a change between counts', () => {
    const edited = { ...corners, side: 'home', value: '3' };

    expect(changeCondition(edited, { metric: 'shots' })).toMatchObject({ side: 'home', value: '3' });
  });

  test('"Rises by" brings a window', () => {
    expect(changeCondition(corners, { op: 'deltaGte' }).windowMin).toBe(10);
  });

  test('form takes neither a rise nor a window', () => {
    const rise = { ...corners, op: 'deltaGte', windowMin: 10 };

    expect(changeCondition(rise, { metric: 'formPoints' })).toMatchObject({
      op: 'gte',
      windowMin: NO_WINDOW,
    });
  });

  test('a percentage takes no total', () => {
    const totalPressure = { ...corners, metric: 'pressure' };

    expect(changeCondition(totalPressure, { metric: 'possession' }).side).toBe('either');
  });

  test('a total is not compared with an opponent', () => {
    const relative = { ...corners, side: 'home', relativeToOpponent: true };

    expect(changeCondition(relative, { side: 'total' }).relativeToOpponent).toBe(false);
  });
});
