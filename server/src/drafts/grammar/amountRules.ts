import { filterTerms, findTerm, isKind, type Amount, type Meaning, type Term } from '../terms.js';
import { TRAITS_BY_METRIC } from '../vocabulary/metricTraits.js';
import { defineRule, type Rule, type RuleMatch } from './rules.js';

const MAX_SCORELINE_GOALS = 9;

/** The pattern of a number with its comparator and unit. */
export const NUMBER = 'comparator|only? number plus? percent? points? postfixComparator?';

export function toAmountTerm(amount: Amount): Meaning {
  return { kind: 'amount', amount };
}

/** Reads the number in `terms` with the comparator around it, as in "at least 5", "5+" or "only 5". */
export function readAmount(terms: Term[], defaultValue = 1): Meaning {
  const value = findTerm(terms, 'number', 'ordinal')?.value ?? defaultValue;
  const comparator = findTerm(terms, 'comparator', 'postfixComparator')?.comparator;
  if (comparator) return toAmountTerm({ comparator, value });
  if (findTerm(terms, 'plus')) return toAmountTerm({ comparator: 'atLeast', value });
  return toAmountTerm({ comparator: findTerm(terms, 'only') ? 'atMost' : 'unspecified', value });
}

function readScoreline({ value, secondValue, following, previous }: RuleMatch): Meaning[] | null {
  const [next, afterNext] = following;
  const isStatRange =
    value < secondValue && isKind(next, 'metric') && !isKind(afterNext, 'number', 'comparator');
  const isScore = [value, secondValue].every(
    goals => Number.isInteger(goals) && goals <= MAX_SCORELINE_GOALS,
  );
  if (!isScore || isStatRange || isKind(next, 'plus', 'percent') || isKind(previous, 'between')) return null;
  return [{ kind: 'scoreline', goals: [value, secondValue] }];
}

/** "Or more" and "and under" close an amount, unless they open the next one: "8 saves and under 2 goals". */
export const POSTFIX_COMPARATOR_RULE = defineRule(
  'or|and comparator|more|fewer|up',
  ({ terms, previous, following }) => {
    const [, word] = terms;
    const [next] = following;
    const followsNumber = isKind(previous, 'number', 'percent', 'points');
    const opensAmount = isKind(word, 'comparator', 'up') && isKind(next, 'number', 'by');
    if (opensAmount || (!followsNumber && (isKind(next, 'metric') || !isKind(previous, 'metric', 'minutes'))))
      return null;
    const isUpperBound =
      isKind(word, 'fewer') || (isKind(word, 'comparator') && word.comparator === 'lessThan');
    return [{ kind: 'postfixComparator', comparator: isUpperBound ? 'atMost' : 'atLeast' }];
  },
);

/** "two and a half goals" */
export const HALF_NUMBER_RULE = defineRule('number and halfTime', ({ value, following }) =>
  isKind(following[0], 'metric') ? [{ kind: 'number', value: value + 0.5 }] : null,
);

export const SCORELINE_RULES: Rule[] = [
  defineRule('number dash|colon number', match =>
    isKind(match.following[0], 'minutes') && match.value < match.secondValue ? null : readScoreline(match),
  ),
  defineRule('number number', match =>
    isKind(match.following[0], 'metric', 'minutes') ? null : readScoreline(match),
  ),
  // In "shots on target 5-0" the pair is not the score.
  defineRule('metric scoreline', ({ terms, previous }) => {
    const metric = findTerm(terms, 'metric')?.metric;
    const hasAmount = isKind(previous, 'number', 'plus', 'percent', 'many', 'few', 'negation');
    return hasAmount || metric === 'goals' || metric === 'redCards' ? null : [{ kind: 'unsupported' }];
  }),
  defineRule('number all', match => readScoreline({ ...match, secondValue: match.value, following: [] })),
];

function readRange({ value, secondValue }: RuleMatch): Meaning[] {
  return [toAmountTerm({ comparator: 'between', value, upperValue: secondValue })];
}

export const AMOUNT_RULES: Rule[] = [
  defineRule('between number percent? and|to|dash number percent?', readRange),
  defineRule('number percent? to|dash number percent?', match =>
    match.value < match.secondValue && !isKind(match.following[0], 'plus') ? readRange(match) : null,
  ),
  defineRule('dash number', ({ terms: [dash, number], previous }) => {
    const isNegative = dash?.end === number?.start && previous?.end !== dash?.start;
    return isNegative ? [{ kind: 'unsupported' }] : null;
  }),
  defineRule('upTo number', ({ value }) => [toAmountTerm({ comparator: 'atMost', value })]),
  defineRule('past number', ({ value }) => [toAmountTerm({ comparator: 'moreThan', value })]),
  // "5 corners or more", "3 shots max": the comparator follows the metric.
  defineRule('number percent? metric postfixComparator|comparator', ({ terms, following }) => {
    const metric = findTerm(terms, 'metric');
    const startsNextAmount = isKind(terms.at(-1), 'comparator') && isKind(following[0], 'number');
    return metric && !startsNextAmount ? [readAmount(terms), metric] : null;
  }),
  // "5 corners + 3 cards" joins two statements; "5+ corners" and "5 plus corners" do not.
  defineRule('plus', ({ previous, following }) => {
    const isSuffix = isKind(previous, 'number', 'percent') && !isKind(following[0], 'number');
    const isAttached =
      isKind(previous, 'number', 'percent') && previous.end + 1 >= (following[0]?.start ?? 0) - 1;
    return isSuffix || isAttached ? null : [{ kind: 'and' }];
  }),
  defineRule('comparator|only? at? number plus? percent? points? plus|postfixComparator?', ({ terms }) => [
    readAmount(terms),
    ...filterTerms(terms, 'percent', 'points'),
  ]),
  // "pressure 70 max"
  defineRule('amount percent? comparator', ({ terms, following }) => {
    const amount = findTerm(terms, 'amount')?.amount;
    const opensNextStatement = isKind(following[0], 'subject', 'metric');
    return amount && 'value' in amount && !opensNextStatement ? [readAmount(terms, amount.value)] : null;
  }),
  defineRule('ordinal', ({ terms, following }) =>
    isKind(following[0], 'metric') ? [readAmount(terms)] : null,
  ),
  defineRule('first|comparator|only metric', ({ terms, following }) => {
    const metric = findTerm(terms, 'metric');
    const isCount = metric && TRAITS_BY_METRIC[metric.metric].scale === 'count';
    return isCount && !isKind(following[0], 'amount') ? [readAmount(terms), metric] : null;
  }),
  // "a goal from a corner"
  defineRule('metric|score from metric', ({ terms }) =>
    filterTerms(terms, 'metric').every(term => term.metric === 'formPoints')
      ? null
      : [{ kind: 'unsupported' }],
  ),
  // "more corners than shots"
  defineRule('than metric', () => [{ kind: 'unsupported' }]),
  defineRule('many many?', () => [toAmountTerm({ comparator: 'high' })]),
  defineRule('few', () => [toAmountTerm({ comparator: 'low' })]),
  // "Dominating" means high pressure, unless the prompt goes on to say what it means.
  defineRule('dominant subject? colon|comma', ({ terms, following }) =>
    findTerm(following, 'amount') ? terms.slice(1) : null,
  ),
  // "the visitors are battering the hosts"
  defineRule('subject dominant subject', ({ terms }) => terms.slice(0, -1)),
  defineRule('dominant subject', ({ terms }) => terms.toReversed()),
  defineRule('dominant at|in|with? amount|metric?', ({ terms }) => {
    const detail = findTerm(terms, 'amount', 'metric');
    if (isKind(detail, 'amount')) return [{ kind: 'has' }, detail];
    return [
      { kind: 'has' },
      toAmountTerm({ comparator: 'high' }),
      detail ?? { kind: 'metric', metric: 'pressure' },
    ];
  }),
];
