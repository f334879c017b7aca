import { filterTerms, findTerm, isKind, type Comparison, type Meaning, type Term } from '../terms.js';
import { readAmount } from './amountRules.js';
import { defineRule, type Rule, type RuleMatch } from './rules.js';

const NUMBER = 'comparator|only? number plus? percent? points? postfixComparator?';
const AHEAD = 'winning|ahead|up';
const BEHIND = 'losing|behind|down';
const GOALS: Meaning = { kind: 'metric', metric: 'goals' };

function toComparison(comparison: Comparison): Meaning {
  return { kind: 'comparison', comparison };
}

function readDirection(terms: Term[]): 'ahead' | 'behind' {
  return findTerm(terms, 'losing', 'behind', 'down', 'deficit', 'fewer') ? 'behind' : 'ahead';
}

/** "Only one goal up" states the margin exactly. */
function readMarginAmount(terms: Term[]): Meaning {
  const value = findTerm(terms, 'number')?.value ?? 1;
  return findTerm(terms, 'only')
    ? { kind: 'amount', amount: { comparator: 'exactly', value } }
    : readAmount(terms);
}

function readMargin({ terms }: RuleMatch): Meaning[] {
  const metric = findTerm(terms, 'metric') ?? GOALS;
  return [{ kind: 'has' }, readMarginAmount(terms), metric, toComparison(readDirection(terms))];
}

function isFollowedByWindow({ following }: RuleMatch): boolean {
  const [next, afterNext] = following;
  return isKind(next, 'window') || (isKind(next, 'in') && isKind(afterNext, 'number'));
}

function readRise({ terms }: RuleMatch): Meaning[] {
  return [...filterTerms(terms, 'metric'), readAmount(terms), toComparison('rise')];
}

export const RISE_RULES: Rule[] = [
  // "Rises above 70" and "drops to 30" state a level, not a change.
  defineRule('rise up? to|past', () => []),
  defineRule('fall down? to', () => [{ kind: 'comparator', comparator: 'atMost' }]),
  defineRule('rise|fall comparator', ({ terms: [, comparator], following }) => {
    const isChange = isKind(comparator, 'comparator') && comparator.comparator === 'atLeast';
    const hasWindow = following.slice(0, 3).some(term => term.kind === 'window');
    return comparator && !isChange && !hasWindow ? [comparator] : null;
  }),
  defineRule(`fall by? ${NUMBER}`, () => [{ kind: 'unsupported' }]),
  defineRule(`metric down by? ${NUMBER}`, match =>
    isFollowedByWindow(match) ? [{ kind: 'unsupported' }] : null,
  ),
  defineRule('rise up? by? comparator? plus? number plus? percent? points? postfixComparator?', readRise),
  defineRule(`${NUMBER} metric? rise in?`, readRise),
  defineRule(`metric has? up by? ${NUMBER}`, match =>
    isFollowedByWindow(match) || !isKind(match.previous, 'number') ? readRise(match) : null,
  ),
  defineRule(`up by? ${NUMBER} metric?`, match => (isFollowedByWindow(match) ? readRise(match) : null)),
  defineRule('metric plus number percent? points?', match =>
    isFollowedByWindow(match) ? readRise(match) : null,
  ),
  defineRule('rise in?', () => [{ kind: 'amount', amount: { comparator: 'high' } }, toComparison('rise')]),
];

export const MARGIN_RULES: Rule[] = [
  defineRule(`${AHEAD}|${BEHIND} at|in? metric by ${NUMBER}`, readMargin),
  defineRule(`${AHEAD}|${BEHIND} subject by ${NUMBER} metric?`, match => [
    ...readMargin(match),
    { kind: 'than' },
    ...filterTerms(match.terms, 'subject'),
  ]),
  defineRule(`${AHEAD}|${BEHIND} by ${NUMBER} metric? postfixComparator?`, match => {
    const isNextStatement =
      isKind(match.terms.at(-1), 'metric') && isKind(match.following[0], 'number', 'comparator');
    const nextMetric = findTerm(match.terms, 'metric');
    if (!isNextStatement || !nextMetric || nextMetric.metric === 'goals') return readMargin(match);
    return [...readMargin({ ...match, terms: match.terms.slice(0, -1) }), nextMetric];
  }),
  defineRule(`${AHEAD}|${BEHIND} by comparator|only? metric postfixComparator?`, readMargin),
  defineRule(`metric margin|winning|deficit colon? ${NUMBER}`, match =>
    isKind(match.previous, 'number', 'plus') ? null : readMargin(match),
  ),
  defineRule(`${NUMBER} metric? postfixComparator? ahead|up|behind|down|margin|deficit`, match =>
    isKind(match.previous, 'metric') && !findTerm(match.terms, 'metric')
      ? readPriorMetricMargin(match)
      : readMargin(match),
  ),
  defineRule(`${NUMBER} metric winning`, match =>
    isKind(match.following[0], 'number', 'scoreline') ? null : readMargin(match),
  ),
  defineRule(`up|down|margin|deficit ${NUMBER} metric? postfixComparator?`, readMargin),
  defineRule(`winning ${NUMBER} metric`, match =>
    findTerm(match.terms, 'metric')?.metric === 'goals' ? readMargin(match) : null,
  ),
  defineRule('comparator|only? metric ahead|up|behind|down', match =>
    findTerm(match.terms, 'metric')?.metric === 'goals' && !isKind(match.previous, 'number')
      ? readMargin(match)
      : null,
  ),
  defineRule('up|down metric', match =>
    findTerm(match.terms, 'metric')?.metric === 'goals' ? readMargin(match) : null,
  ),

  defineRule(`${NUMBER} metric? more|fewer`, ({ terms }) => [
    readAmount(terms),
    ...filterTerms(terms, 'metric'),
    toComparison(readDirection(terms)),
  ]),
  defineRule(`more|fewer metric than subject? by ${NUMBER}`, match => [
    ...readMargin(match),
    ...filterTerms(match.terms, 'than', 'subject'),
  ]),
  defineRule('more|fewer metric', readMargin),
  // "4 shots more than the opponent" was read as the comparator "more than".
  defineRule(`${NUMBER} metric? comparator subject`, ({ terms }) => {
    const [comparator, subject] = terms.slice(-2);
    if (!isKind(comparator, 'comparator') || !subject) return null;
    const direction = comparator.comparator === 'lessThan' ? 'behind' : 'ahead';
    const amountTerms = terms.slice(0, -2);
    return [
      readAmount(amountTerms),
      ...filterTerms(amountTerms, 'metric'),
      toComparison(direction),
      { kind: 'than' },
      subject,
    ];
  }),
];

function readPriorMetricMargin({ terms }: RuleMatch): Meaning[] {
  return [readMarginAmount(terms), toComparison(readDirection(terms))];
}

export const STANDING_RULES: Rule[] = [
  defineRule(`${AHEAD}|${BEHIND} at|in metric`, readMargin),
  defineRule(`${AHEAD}|${BEHIND}`, ({ terms }) => [{ kind: 'standing', standing: readDirection(terms) }]),
  defineRule('score? level', () => [{ kind: 'standing', standing: 'level' }]),
  defineRule('score colon|at? scoreline|standing', ({ terms }) => terms.slice(-1)),
  defineRule('scoreline|standing score|match', ({ terms, following }) =>
    isKind(following[0], 'amount') && isKind(terms[1], 'score') ? null : terms.slice(0, 1),
  ),
];
