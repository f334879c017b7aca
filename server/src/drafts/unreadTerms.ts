import { isEnglishWord } from '../language/spelling.js';
import { filterTerms, findTerm, isKind, type Span, type Term, type TermKind } from './terms.js';
import { TRAITS_BY_METRIC } from './vocabulary/metricTraits.js';

/** Kinds that change a statement's meaning, so one that no rule consumed is reported. */
const UNREAD_KINDS: TermKind[] = [
  'unknown',
  'ordinal',
  'number',
  'minutes',
  'comparator',
  'postfixComparator',
  'margin',
  'deficit',
  'more',
  'fewer',
  'after',
  'past',
  'before',
  'upTo',
  'between',
  'first',
  'last',
  'final',
  'remaining',
  'onwards',
  'kickoff',
  'cooldown',
  'repeat',
  'every',
  'spell',
  'except',
];

/** The parts of a statement that its condition would leave out. */
export function findUnreadSpans(terms: Term[]): Span[] {
  return [
    ...filterTerms(terms, ...UNREAD_KINDS),
    ...filterTerms(terms, 'metric').filter(term => term.isApproximate),
    ...filterTerms(terms, 'window').slice(1),
  ];
}

function isName(term: Term, prompt: string): boolean {
  const word = prompt.slice(term.start, term.end);
  const isCapitalized = /^\p{Lu}\p{Ll}/u.test(word) && term.start > 0;
  return isCapitalized || !isEnglishWord(word.toLowerCase().replace(/['’]s?$/, ''));
}

/** True when an unknown word stands where a team would: "Kane has 3 shots", "5 corners for Napoli". */
export function hasUnknownSubject(terms: Term[], prompt: string): boolean {
  return terms.some((term, index) => {
    const next = terms[index + 1];
    if (term.kind === 'unsupported') return isKind(next, 'has', 'standing');
    if (term.kind !== 'unknown') return false;
    if (isKind(next, 'has', 'score', 'concede', 'standing', 'scoreline', 'keeper', 'team', 'negation'))
      return true;
    const isInSubjectPosition =
      isKind(next, 'amount', 'metric', 'colon') || isKind(terms[index - 1], 'for', 'to', 'against');
    return isInSubjectPosition && isName(term, prompt);
  });
}

/** True for a stat narrower than any metric: "3 long shots", "a goal from a corner", "60% of the shots". */
export function hasUnsupportedStat(terms: Term[]): boolean {
  const isNarrowed = terms.some((term, index) => {
    const [beforePrevious, previous] = [terms[index - 2], terms[index - 1]];
    const isAdjective = isKind(previous, 'amount') && isKind(terms[index + 1], 'metric');
    const isOrigin = isKind(beforePrevious, 'metric', 'score') && isKind(previous, 'from', 'by', 'inside');
    return term.kind === 'unknown' && (isAdjective || isOrigin);
  });
  const metric = findTerm(terms, 'metric')?.metric;
  const isShareOfCount =
    metric !== undefined &&
    TRAITS_BY_METRIC[metric].scale === 'count' &&
    findTerm(terms, 'percent') !== undefined;
  const isAboutSaves = metric === 'saves' || findTerm(terms, 'concede') !== undefined;
  const isKeeperStat =
    findTerm(terms, 'keeper') !== undefined && findTerm(terms, 'metric', 'score') !== undefined;
  return (
    isNarrowed ||
    isShareOfCount ||
    (isKeeperStat && !isAboutSaves) ||
    findTerm(terms, 'unsupported') !== undefined
  );
}
