import { MAX_WINDOW_MIN } from '../../alerts/schemas.js';
import { FULL_TIME_MINUTE, HALF_TIME_MINUTE } from '../../timeline/matchClock.js';
import { filterTerms, findTerm, isKind, type Meaning } from '../terms.js';
import { hasMinuteUnit, isMinute, isStatAmount, MIN_BARE_MINUTE, toSetting } from './minutes.js';
import { defineRule, type Rule, type RuleMatch } from './rules.js';

const MINUTE = 'minutes? number|ordinal minutes?';
const SECOND_HALF_MINUTE = HALF_TIME_MINUTE + 1;
const FIRST_HALF = toSetting({ minuteTo: HALF_TIME_MINUTE }, { isApproximate: true });
const SECOND_HALF = toSetting({ minuteFrom: SECOND_HALF_MINUTE }, { isApproximate: true });

function readMinuteFrom(match: RuleMatch): Meaning[] | null {
  return isMinute(match) ? toSetting({ minuteFrom: match.value }) : null;
}

function readMinuteTo(match: RuleMatch): Meaning[] | null {
  return isMinute(match) ? toSetting({ minuteTo: match.value }) : null;
}

function readMinuteRange({ value, secondValue }: RuleMatch): Meaning[] {
  return toSetting({ minuteFrom: value, minuteTo: secondValue });
}

function readFinalMinutes({ value }: RuleMatch): Meaning[] {
  return toSetting({ minuteFrom: FULL_TIME_MINUTE - value });
}

function readWindow({ value }: RuleMatch): Meaning[] {
  return [{ kind: 'window', value }];
}

function isLowerBound({ terms }: RuleMatch): boolean {
  const comparator = findTerm(terms, 'comparator', 'postfixComparator')?.comparator;
  return comparator === 'atLeast' || comparator === 'moreThan';
}

function isUpperBound({ terms }: RuleMatch): boolean {
  const comparator = findTerm(terms, 'comparator')?.comparator;
  return comparator === 'atMost' || comparator === 'lessThan';
}

/** Minutes counted from kickoff, half-time or full time. */
const PERIOD_RULES: Rule[] = [
  defineRule('from|between kickoff to|and|before', () => [{ kind: 'before' }]),
  defineRule('from|after kickoff', () => []),
  defineRule('in|inside? number minutes kickoff', readMinuteTo),
  defineRule('in|inside? first number minutes? in? secondHalf', ({ value }) =>
    toSetting({ minuteFrom: SECOND_HALF_MINUTE, minuteTo: HALF_TIME_MINUTE + value }),
  ),
  defineRule('in? last|final number minutes? before? firstHalf|halfTime', ({ value }) =>
    toSetting({ minuteFrom: HALF_TIME_MINUTE - value, minuteTo: HALF_TIME_MINUTE }),
  ),
  defineRule('in|inside? last|final number minutes? ofMatch', readFinalMinutes),
  defineRule('in|inside? final number minutes?', readFinalMinutes),
  // "going into the last 15 minutes"
  defineRule('at last number minutes', readFinalMinutes),
  // "with 10 minutes to go"
  defineRule('with|in? comparator? number minutes? postfixComparator? remaining', match =>
    isLowerBound(match) ? toSetting({ minuteTo: FULL_TIME_MINUTE - match.value }) : readFinalMinutes(match),
  ),
  defineRule('in|inside? first number minutes? ofMatch?', readMinuteTo),
];

const RANGE_RULES: Rule[] = [
  defineRule(`between|from ${MINUTE} and|to|dash|before|upTo halfTime`, ({ value }) =>
    toSetting({ minuteFrom: value, minuteTo: HALF_TIME_MINUTE }),
  ),
  defineRule(`between|from halfTime and|to|dash|before|upTo ${MINUTE}`, ({ value }) =>
    toSetting({ minuteFrom: SECOND_HALF_MINUTE, minuteTo: value }),
  ),
  defineRule(`between ${MINUTE} and ${MINUTE}`, match =>
    hasMinuteUnit(match) ? readMinuteRange(match) : null,
  ),
  defineRule('between|from? ordinal and|to|dash ordinal minutes?', readMinuteRange),
  // The dash in "after 70 mins - 8+ corners" separates two statements.
  defineRule(`between|from|in? ${MINUTE} to|dash|upTo ${MINUTE}`, match => {
    const endsInAmount = isKind(match.following[0], 'plus', 'metric') && match.secondValue < match.value;
    return hasMinuteUnit(match) && !endsInAmount ? readMinuteRange(match) : null;
  }),
];

const WINDOW_RULES: Rule[] = [
  // "20 minutes since the last shot"
  defineRule('number minutes after last metric', match => [
    { kind: 'negation' },
    ...filterTerms(match.terms, 'metric'),
    ...readWindow(match),
  ]),
  defineRule('in|inside|for|comparator|from? last number minutes? spell?', readWindow),
  defineRule('in|inside|for|comparator? number minutes spell', readWindow),
  defineRule('in|inside|for|comparator? spell colon? number minutes?', readWindow),
  defineRule('in|for|comparator past number minutes?', readWindow),
  defineRule('past number minutes', match => (match.value <= MAX_WINDOW_MIN ? readWindow(match) : null)),
  // "Two goals inside 20 minutes" counts from kickoff, and so does any span too long for a window.
  defineRule('inside number minutes?', readMinuteTo),
  defineRule('in number minutes', match => (match.value > MAX_WINDOW_MIN ? readMinuteTo(match) : null)),
  defineRule('in|for comparator|only? number plus? minutes postfixComparator?', readWindow),
];

/** "20 minutes without a shot" is a window; "80 minutes", "20 minutes in" and "under an hour played" are times. */
function readLoneMinutes(match: RuleMatch): Meaning[] | null {
  const isStatWindow = isKind(match.previous, 'metric') && match.value <= MAX_WINDOW_MIN;
  if (isUpperBound(match) && !isStatWindow) return readMinuteTo(match);
  const isElapsedTime =
    isKind(match.terms.at(-1), 'in') && !isKind(match.following[0], 'firstHalf', 'secondHalf');
  return isElapsedTime || match.value > MAX_WINDOW_MIN ? readMinuteFrom(match) : readWindow(match);
}

/** "Min" before a number is a minute in "min 70" and a minimum in "min 5 corners" and "corners min 5". */
function readMinPrefix(match: RuleMatch): Meaning[] | null {
  const isMinimum =
    isStatAmount(match.value, match.following) ||
    (isKind(match.previous, 'metric') && match.terms.length === 2);
  return isMinimum ? filterTerms(match.terms, 'number') : toSetting({ minuteFrom: match.value });
}

const BOUND_RULES: Rule[] = [
  defineRule(`after|from|past ${MINUTE} plus|onwards?`, match =>
    hasMinuteUnit(match) ? readMinuteFrom(match) : null,
  ),
  defineRule(`before|by|upTo|to ${MINUTE}`, match =>
    hasMinuteUnit(match) || findTerm(match.terms, 'ordinal') ? readMinuteTo(match) : null,
  ),
  defineRule('at|in? number|ordinal minutes plus|onwards|postfixComparator', readMinuteFrom),
  defineRule('at|in? number plus minutes', readMinuteFrom),
  defineRule('at|in? ordinal minutes', readMinuteFrom),
  defineRule('at number minutes', readMinuteFrom),
  defineRule('comparator? number minutes in?', readLoneMinutes),
  defineRule('minutes comparator number', match =>
    isLowerBound(match) ? readMinuteFrom(match) : readMinuteTo(match),
  ),
  defineRule('at|in? minutes number plus|onwards|postfixComparator', match =>
    isStatAmount(match.value, match.following) ? null : readMinuteFrom(match),
  ),
  defineRule('at|in? minutes number', readMinPrefix),
  // "5 corners min"
  defineRule('number metric minutes', ({ terms }) => terms.slice(0, 2)),
];

const HALF_RULES: Rule[] = [
  defineRule('firstHalf|secondHalf only', ({ terms }) => terms.slice(0, 1)),
  defineRule('after|from|past halfTime onwards?', () => SECOND_HALF),
  defineRule('before|by|upTo halfTime', () => FIRST_HALF),
  defineRule('at|in? halfTime', () => toSetting({ halfTimeOnly: true })),
  defineRule('negation|except in firstHalf', () => SECOND_HALF),
  defineRule('negation|except in secondHalf', () => FIRST_HALF),
  defineRule('except|after firstHalf', () => SECOND_HALF),
  defineRule('except|before secondHalf', () => FIRST_HALF),
  defineRule('in? firstHalf', () => FIRST_HALF),
  defineRule('in|from? secondHalf onwards?', () => SECOND_HALF),
];

/** Times that carry a unit or a named point. They run before amounts are read, which would take their numbers. */
export const EXPLICIT_TIME_RULES = [
  ...PERIOD_RULES,
  ...RANGE_RULES,
  ...WINDOW_RULES,
  ...BOUND_RULES,
  ...HALF_RULES,
];

/** Times without a unit. They run after margins and rises, which also use "by", "from" and "to". */
export const BARE_TIME_RULES: Rule[] = [
  defineRule('from number to|dash|before|upTo number', match =>
    isMinute(match) ? readMinuteRange(match) : null,
  ),
  defineRule('after|from|past number|ordinal plus|onwards?', match => {
    const isStatThreshold = isKind(match.terms[0], 'past') && isKind(match.previous, 'metric');
    return isStatThreshold ? null : readMinuteFrom(match);
  }),
  defineRule('number|ordinal onwards', readMinuteFrom),
  defineRule('before number', readMinuteTo),
  defineRule('by number', match => (match.value >= MIN_BARE_MINUTE ? readMinuteTo(match) : null)),
  // "5 shots in 10"
  defineRule('in number', match => {
    const followsStat = isKind(match.previous, 'metric', 'comparison', 'number', 'plus');
    return followsStat && match.value <= MAX_WINDOW_MIN && isMinute(match) ? readWindow(match) : null;
  }),
];

/** A score has no window, so "level in the last 10 minutes" is about the end of the match. */
export const FINAL_MINUTES_RULE = defineRule(
  'scoreline|standing comma|and? window',
  ({ terms, following }) => {
    const window = findTerm(terms, 'window');
    const opensNextStatement =
      terms.length === 3
        ? findTerm(following, 'metric')
        : isKind(following[0], 'amount', 'metric', 'subject');
    if (!window || opensNextStatement) return null;
    return [...terms.slice(0, 1), ...toSetting({ minuteFrom: FULL_TIME_MINUTE - window.value })];
  },
);
