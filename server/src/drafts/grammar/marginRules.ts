import { filterTerms, findTerm, isKind, type Meaning, type Term } from '../terms.js';
import { NUMBER, readAmount, toAmountTerm } from './amountRules.js';
import { defineRule, type Rule, type RuleMatch } from './rules.js';

const AHEAD_OR_BEHIND = 'winning|ahead|up|losing|behind|down';
const GOALS: Meaning = { kind: 'metric', metric: 'goals' };

function readDirection(terms: Term[]): 'ahead' | 'behind' {
  return findTerm(terms, 'losing', 'behind', 'down', 'deficit', 'fewer') ? 'behind' : 'ahead';
}

/** The amount and direction of a margin, for a statement that names its metric elsewhere. */
function readDifference(terms: Term[]): Meaning[] {
  // "Only one goal up" states the margin exactly.
  const exactAmount = toAmountTerm({ comparator: 'exactly', value: findTerm(terms, 'number')?.value ?? 1 });
  return [
    findTerm(terms, 'only') ? exactAmount : readAmount(terms),
    { kind: 'comparison', comparison: readDirection(terms) },
  ];
}

/** A margin is in goals unless it names a metric. A subject inside it is the opponent. */
function readMargin({ terms }: RuleMatch): Meaning[] {
  const opponent = filterTerms(terms, 'subject').flatMap((subject): Meaning[] => [{ kind: 'than' }, subject]);
  return [{ kind: 'has' }, ...readDifference(terms), findTerm(terms, 'metric') ?? GOALS, ...opponent];
}

function readGoalMargin(match: RuleMatch): Meaning[] | null {
  return findTerm(match.terms, 'metric')?.metric === 'goals' ? readMargin(match) : null;
}

/** "leading by 2", "ahead by 3 corners" */
function readMarginAfterBy(match: RuleMatch): Meaning[] {
  const { terms, following } = match;
  // In "leading by 2 possession under 40" the metric opens the next statement.
  const metric = terms.at(-1);
  if (isKind(metric, 'metric') && metric.metric !== 'goals' && isKind(following[0], 'number', 'comparator')) {
    return [...readMargin({ ...match, terms: terms.slice(0, -1) }), metric];
  }
  // "Leading by at most one" also says that the team leads.
  const comparator = findTerm(terms, 'comparator', 'postfixComparator')?.comparator;
  const isUpperBound = comparator === 'atMost' || comparator === 'lessThan';
  const standing: Meaning[] = isUpperBound ? [{ kind: 'standing', standing: readDirection(terms) }] : [];
  return [...standing, ...readMargin(match)];
}

/** In "4 shots more than the opponent", "more than" was looked up as a comparator. */
function readComparatorAsDifference({ terms }: RuleMatch): Meaning[] | null {
  const [comparator, subject] = terms.slice(-2);
  if (
    !isKind(comparator, 'comparator') ||
    !subject ||
    !['moreThan', 'lessThan'].includes(comparator.comparator)
  )
    return null;
  const amountTerms = terms.slice(0, -2);
  const comparison = comparator.comparator === 'lessThan' ? 'behind' : 'ahead';
  return [
    readAmount(amountTerms),
    ...filterTerms(amountTerms, 'metric'),
    { kind: 'comparison', comparison },
    { kind: 'than' },
    subject,
  ];
}

/** "Lead" is a margin in "a 3 goal lead" and otherwise a verb. */
export const LEAD_RULES: Rule[] = [
  defineRule('number plus? metric lead', ({ terms }) => [...terms.slice(0, -1), { kind: 'margin' }]),
  defineRule('lead', () => [{ kind: 'winning' }]),
];

export const MARGIN_RULES: Rule[] = [
  // "leads the corner count by 6"
  defineRule(`${AHEAD_OR_BEHIND} at|in? metric by ${NUMBER}`, readMargin),
  // "leads the underdog by 2"
  defineRule(`${AHEAD_OR_BEHIND} subject by ${NUMBER} metric?`, readMargin),
  defineRule(`${AHEAD_OR_BEHIND} by ${NUMBER} metric? postfixComparator?`, readMarginAfterBy),
  // "up by a goal"
  defineRule(`${AHEAD_OR_BEHIND} by comparator|only? metric postfixComparator?`, readMargin),
  // "goal difference of 4"
  defineRule(`metric margin|winning|deficit colon? ${NUMBER}`, match =>
    isKind(match.previous, 'number', 'plus') ? null : readMargin(match),
  ),
  // "2 goals up", "pressure 20 ahead"
  defineRule(`${NUMBER} metric? postfixComparator? ahead|up|behind|down|margin|deficit`, match =>
    isKind(match.previous, 'metric') && !findTerm(match.terms, 'metric')
      ? readDifference(match.terms)
      : readMargin(match),
  ),
  // "down 2", "a lead of 3 goals"
  defineRule(`up|down|margin|deficit ${NUMBER} metric? postfixComparator?`, readMargin),
  defineRule(`winning ${NUMBER} metric postfixComparator?`, readGoalMargin),
  // "a goal down", "up a goal"
  defineRule('comparator|only? metric ahead|up|behind|down', match =>
    isKind(match.previous, 'number') ? null : readGoalMargin(match),
  ),
  defineRule('up|down metric', readGoalMargin),

  // "4 more shots", "more shots than the opponent by 4", "more shots"
  defineRule(`${NUMBER} metric? more|fewer`, ({ terms }) => [
    ...readDifference(terms),
    ...filterTerms(terms, 'metric'),
  ]),
  defineRule(`more|fewer metric than? subject? by ${NUMBER}`, readMargin),
  defineRule('more|fewer metric', readMargin),
  // "the same number of shots as the away team"
  defineRule('subject metric subject', ({ terms: [same, metric, opponent], previous }) => {
    if (
      !isKind(same, 'subject') ||
      same.subject !== 'same' ||
      !isKind(previous, 'has') ||
      !metric ||
      !opponent
    )
      return null;
    return [toAmountTerm({ comparator: 'exactly', value: 0 }), metric, { kind: 'than' }, opponent];
  }),
  defineRule(`${NUMBER} metric? comparator subject`, readComparatorAsDifference),
];

/** What remains of "winning" and "behind" once margins have been read. */
export const STANDING_RULES: Rule[] = [
  // "ahead on corners"
  defineRule(`${AHEAD_OR_BEHIND} at|in metric`, readMargin),
  defineRule(AHEAD_OR_BEHIND, ({ terms }) => [{ kind: 'standing', standing: readDirection(terms) }]),
  defineRule('score? level', () => [{ kind: 'standing', standing: 'level' }]),
  // "the score is 1-1", "a level game"
  defineRule('score colon|at? scoreline|standing', ({ terms }) => terms.slice(-1)),
  defineRule('scoreline|standing score|match', ({ terms, following }) =>
    isKind(terms[1], 'score') && isKind(following[0], 'amount') ? null : terms.slice(0, 1),
  ),
];
