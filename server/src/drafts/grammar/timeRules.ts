import { MAX_WINDOW_MIN, ONCE_PER_MATCH_COOLDOWN_MIN } from '../../alerts/schemas.js';
import { FULL_TIME_MINUTE, HALF_TIME_MINUTE } from '../../timeline/matchClock.js';
import { findTerm, isKind, type Meaning, type Settings } from '../terms.js';
import { defineRule, type Rule, type RuleMatch } from './rules.js';

/** A bare number below this is more likely a count ("after 3 goals") than a minute ("after 70 pressure 80+"). */
const MIN_BARE_MINUTE = 10;

const MINUTE = 'minutes? number|ordinal minutes?';

function toSetting(settings: Settings, isApproximate = false): Meaning[] {
  return [{ kind: 'setting', settings, isApproximate }];
}

function hasMinuteUnit({ terms }: RuleMatch): boolean {
  return findTerm(terms, 'minutes') !== undefined;
}

/** False when the matched number belongs to a stat, as in "after 3 goals" or "from 40%". */
function isMinute(match: RuleMatch): boolean {
  const [next, afterNext] = match.following;
  if (hasMinuteUnit(match)) return true;
  if (isKind(next, 'percent', 'points')) return false;
  if (!isKind(next, 'metric')) return true;
  const metricHasOwnAmount = isKind(afterNext, 'number', 'comparator', 'rise', 'up');
  return match.value >= MIN_BARE_MINUTE && metricHasOwnAmount;
}

function readMinuteFrom(match: RuleMatch): Meaning[] | null {
  return isMinute(match) ? toSetting({ minuteFrom: match.value }) : null;
}

function readMinuteTo(match: RuleMatch): Meaning[] | null {
  return isMinute(match) ? toSetting({ minuteTo: match.value }) : null;
}

function readMinuteRange({ value, secondValue }: RuleMatch): Meaning[] {
  return toSetting({ minuteFrom: value, minuteTo: secondValue });
}

function readWindow({ value }: RuleMatch): Meaning[] {
  return [{ kind: 'window', value }];
}

function readCooldown({ value }: RuleMatch): Meaning[] {
  return toSetting({ cooldownMin: value });
}

export const COOLDOWN_RULES: Rule[] = [
  defineRule('negation? repeat? comparator|only? when? every number minutes? comparator?', match =>
    hasMinuteUnit(match) || isMinute(match) ? readCooldown(match) : null,
  ),
  defineRule('cooldown|with? comparator? number minutes margin|spell? cooldown', readCooldown),
  defineRule('with? cooldown spell? colon|for|to|at? comparator? number minutes? cooldown?', readCooldown),
  defineRule('negation? repeat for|in|after|before? more? comparator? number minutes?', readCooldown),
  defineRule('with? number cooldown', readCooldown),
  defineRule('setting before? repeat', ({ terms }) => terms.slice(0, 1)),
  defineRule('repeat setting', ({ terms }) => terms.slice(1)),
  defineRule('negation repeat', () => toSetting({ cooldownMin: ONCE_PER_MATCH_COOLDOWN_MIN })),
];

/** Times that carry a unit or a named point. They run before amounts are read, which would take their numbers. */
export const EXPLICIT_TIME_RULES: Rule[] = [
  defineRule('from|between kickoff to|and|before', () => [{ kind: 'before' }]),
  defineRule('from|after kickoff', () => []),
  defineRule('in|inside? number minutes kickoff', ({ value }) => toSetting({ minuteTo: value })),
  defineRule('in|inside? first number minutes? in? secondHalf', ({ value }) =>
    toSetting({ minuteFrom: HALF_TIME_MINUTE + 1, minuteTo: HALF_TIME_MINUTE + value }),
  ),
  defineRule('in? last|final number minutes? in|before? firstHalf|halfTime', ({ value, terms }) =>
    findTerm(terms, 'in', 'before') === terms.at(-2) &&
    findTerm(terms, 'last') &&
    findTerm(terms, 'firstHalf')
      ? null
      : toSetting({ minuteFrom: HALF_TIME_MINUTE - value, minuteTo: HALF_TIME_MINUTE }),
  ),
  defineRule('in|inside? last|final number minutes? ofMatch', ({ value }) =>
    toSetting({ minuteFrom: FULL_TIME_MINUTE - value }),
  ),
  defineRule('in|inside? final number minutes?', ({ value }) =>
    toSetting({ minuteFrom: FULL_TIME_MINUTE - value }),
  ),
  defineRule('with|in? comparator? number minutes? postfixComparator? remaining', ({ value, terms }) => {
    const comparator = findTerm(terms, 'comparator', 'postfixComparator')?.comparator;
    const minute = FULL_TIME_MINUTE - value;
    return toSetting(
      comparator === 'atLeast' || comparator === 'moreThan' ? { minuteTo: minute } : { minuteFrom: minute },
    );
  }),
  defineRule('in|inside? first number minutes? ofMatch?', readMinuteTo),

  defineRule(`between|from ${MINUTE} and|to|dash|before|upTo halfTime`, ({ value }) =>
    toSetting({ minuteFrom: value, minuteTo: HALF_TIME_MINUTE }),
  ),
  defineRule(`between|from halfTime and|to|dash|before|upTo ${MINUTE}`, ({ value }) =>
    toSetting({ minuteFrom: HALF_TIME_MINUTE + 1, minuteTo: value }),
  ),
  defineRule(`between ${MINUTE} and ${MINUTE}`, match =>
    hasMinuteUnit(match) ? readMinuteRange(match) : null,
  ),
  defineRule('between|from? ordinal and|to|dash ordinal minutes?', readMinuteRange),
  defineRule(`between|from|in? ${MINUTE} to|dash|upTo number|ordinal minutes?`, match =>
    hasMinuteUnit(match) &&
    match.value < match.secondValue + FULL_TIME_MINUTE &&
    !isKind(match.following[0], 'plus')
      ? readMinuteRange(match)
      : null,
  ),

  defineRule('in|inside|for|comparator|from? last number minutes? spell?', match =>
    isKind(match.terms[0], 'comparator') && isKind(match.previous, 'number') && !hasMinuteUnit(match)
      ? null
      : readWindow(match),
  ),
  defineRule('in|inside|for|comparator? number minutes spell', readWindow),
  defineRule('in|inside|for|comparator? spell colon? number minutes?', readWindow),
  defineRule('in|for past number minutes?', readWindow),
  defineRule('past number minutes', match => (match.value <= MAX_WINDOW_MIN ? readWindow(match) : null)),
  defineRule('inside number minutes?', readMinuteTo),
  defineRule('in|for comparator|only? number plus? minutes postfixComparator?', readWindow),

  defineRule(`after|from|past ${MINUTE} plus|onwards?`, match =>
    hasMinuteUnit(match) ? readMinuteFrom(match) : null,
  ),
  defineRule('before|by|upTo|to minutes number', readMinuteTo),
  defineRule('before|by|upTo|to number|ordinal minutes', readMinuteTo),
  defineRule('before|by|upTo ordinal', readMinuteTo),
  defineRule('at|in? minutes number plus|onwards|postfixComparator', match =>
    isKind(match.previous, 'number') || !isMinuteLabel(match) ? null : toSetting({ minuteFrom: match.value }),
  ),
  defineRule('at|in? number|ordinal minutes plus|onwards|at|postfixComparator', match => {
    const isPreposition =
      isKind(match.terms.at(-1), 'at') && isKind(match.following[0], 'number', 'halfTime');
    return isPreposition ? null : readMinuteFrom(match);
  }),
  defineRule('at|in? number plus minutes', readMinuteFrom),
  defineRule('at|in? ordinal minutes', readMinuteFrom),
  defineRule('at number minutes', readMinuteFrom),
  defineRule('minutes comparator number', match => {
    const comparator = findTerm(match.terms, 'comparator')?.comparator;
    if (isKind(match.previous, 'number')) return null;
    return comparator === 'atMost' || comparator === 'lessThan' ? readMinuteTo(match) : readMinuteFrom(match);
  }),
  defineRule('comparator|comma? number minutes in?', match => {
    const [first] = match.terms;
    const isElapsedTime =
      isKind(match.terms.at(-1), 'in') &&
      !isKind(match.following[0], 'league', 'country', 'firstHalf', 'secondHalf');
    if (match.value > MAX_WINDOW_MIN || isElapsedTime)
      return [...(isKind(first, 'comma') ? [first] : []), ...toSetting({ minuteFrom: match.value })];
    return readWindow(match);
  }),
  // What remains of "min" before a number is either a minute ("min 70") or a minimum ("min 5 corners").
  defineRule('at|in? minutes number', match =>
    isMinuteLabel(match) && !isKind(match.previous, 'metric') ? readMinuteFrom(match) : match.terms.slice(-1),
  ),

  defineRule('after|from|past halfTime onwards?', () =>
    toSetting({ minuteFrom: HALF_TIME_MINUTE + 1 }, true),
  ),
  defineRule('before|by|upTo halfTime', () => toSetting({ minuteTo: HALF_TIME_MINUTE }, true)),
  defineRule('at|in? halfTime', () => toSetting({ halfTimeOnly: true })),
  defineRule('negation in firstHalf', () => [{ kind: 'secondHalf' }]),
  defineRule('negation in secondHalf', () => [{ kind: 'firstHalf' }]),
  defineRule('in? firstHalf', () => toSetting({ minuteTo: HALF_TIME_MINUTE }, true)),
  defineRule('in|from? secondHalf onwards?', () => toSetting({ minuteFrom: HALF_TIME_MINUTE + 1 }, true)),
];

function isMinuteLabel(match: RuleMatch): boolean {
  return isMinute({ ...match, terms: [] });
}

/** Times without a unit. They run after margins and rises, which also use "by", "from" and "to". */
export const BARE_TIME_RULES: Rule[] = [
  defineRule('from number to|dash|before|upTo number', match => {
    const isStatChange = isKind(match.previous, 'metric', 'rise') && match.secondValue > 100;
    return isStatChange || !isMinute(match) ? null : readMinuteRange(match);
  }),
  defineRule('after|from|past number|ordinal plus|onwards|at?', match => {
    const isStatThreshold = isKind(match.terms[0], 'past') && isKind(match.previous, 'metric', 'rise');
    return isStatThreshold ? null : readMinuteFrom(match);
  }),
  defineRule('number|ordinal onwards', readMinuteFrom),
  defineRule('before number', readMinuteTo),
  defineRule('by number', match => (match.value >= MIN_BARE_MINUTE ? readMinuteTo(match) : null)),
  defineRule('in number', match =>
    match.value <= MAX_WINDOW_MIN && isMinute(match) && isKind(match.previous, 'metric', 'amount', 'number')
      ? readWindow(match)
      : null,
  ),
];
