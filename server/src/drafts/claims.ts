import type { Metric } from '../alerts/metrics.js';
import { isEnglishWord } from '../language/spelling.js';
import { isVague, type Connector, type Statement } from './statements.js';
import {
  filterTerms,
  findTerm,
  isKind,
  mergeSpans,
  type Amount,
  type Comparison,
  type Span,
  type Standing,
  type Subject,
  type Term,
  type TermKind,
} from './terms.js';

/** A statement's terms, sorted into slots. Empty slots may be filled from neighbouring claims. */
export interface Claim {
  connector: Connector;
  span: Span;
  subject?: Subject;
  /** The subject follows the stat, as in "a red card for the favourite". */
  isSubjectLast: boolean;
  /** The claim is about the whole match: "there are 20 fouls" (`match`) or "20 fouls in total" (`total`). */
  scope?: 'match' | 'total';
  metric?: Metric;
  amount?: Amount;
  isAmountFirst: boolean;
  comparison?: Comparison;
  windowMin?: number;
  /** The window opens the statement, so it also covers the claims that follow. */
  isWindowFirst: boolean;
  standing?: Standing;
  scoreline?: [number, number];
  hasVerb: boolean;
  isNegated: boolean;
  /** The stat is the subject's opponent's, as in "home concedes 2 goals". */
  isConceded: boolean;
  isUnsupported: boolean;
  /** Parts of the statement that no slot expresses. */
  unreadSpans: Span[];
}

/** Kinds that change a statement's meaning, so one that no rule consumed is reported. */
const UNREAD_KINDS: TermKind[] = [
  'unknown',
  'ordinal',
  'number',
  'minutes',
  'comparator',
  'postfixComparator',
  'fall',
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
  'except',
];

function isName(term: Term, prompt: string): boolean {
  const word = prompt.slice(term.start, term.end);
  const isCapitalized = /^\p{Lu}\p{Ll}/u.test(word) && term.start > 0;
  return isCapitalized || !isEnglishWord(word.toLowerCase().replace(/['’]s?$/, ''));
}

/** True when an unknown word stands where a team would: "Kane has 3 shots", "5 corners for Napoli". */
function hasUnknownSubject(terms: Term[], prompt: string): boolean {
  return terms.some((term, index) => {
    const next = terms[index + 1];
    if (term.kind === 'unsupported') return isKind(next, 'has');
    if (term.kind !== 'unknown') return false;
    const isBeforeVerb = isKind(
      next,
      'has',
      'score',
      'concede',
      'standing',
      'scoreline',
      'keeper',
      'negation',
    );
    const isInSubjectPosition =
      isKind(next, 'amount', 'metric', 'colon') || isKind(terms[index - 1], 'for', 'by', 'from', 'to');
    return isBeforeVerb || (isInSubjectPosition && isName(term, prompt));
  });
}

function findMetric(terms: Term[]): Metric | undefined {
  const metric = findTerm(terms, 'metric')?.metric;
  if (metric) return metric;
  return findTerm(terms, 'score') && !findTerm(terms, 'scoreline', 'standing') ? 'goals' : undefined;
}

/** A number outranks a vague word: "high pressure, 80+" is 80. */
function findAmount(terms: Term[]): Amount | undefined {
  const amounts = filterTerms(terms, 'amount');
  return (amounts.find(term => !isVague(term)) ?? amounts[0])?.amount;
}

export function readClaim({ connector, terms }: Statement, prompt: string): Claim {
  const ownTerms = terms.filter(
    (term, index) => !(term.kind === 'subject' && isKind(terms[index - 1], 'than')),
  );
  const [subject, ...extraSubjects] = filterTerms(ownTerms, 'subject');
  const firstContent = findTerm(terms, 'metric', 'amount', 'scoreline');
  const metric = findMetric(terms);
  const scope = findTerm(terms, 'total')?.kind ?? findTerm(terms, 'match')?.kind;
  const isUnsupported = findTerm(terms, 'unsupported') !== undefined;
  const isNamedSubject = !subject && hasUnknownSubject(terms, prompt);
  const redundantSubjects: Subject[] = ['pronoun', 'same', 'opponent', subject?.subject ?? 'same'];
  return {
    connector,
    span: mergeSpans(terms),
    subject: isNamedSubject ? 'unsupported' : findTerm(terms, 'each') ? 'both' : subject?.subject,
    isSubjectLast: Boolean(subject && firstContent && terms.indexOf(subject) > terms.indexOf(firstContent)),
    scope,
    metric,
    amount: findAmount(terms),
    isAmountFirst: firstContent?.kind === 'amount',
    comparison: findTerm(terms, 'comparison')?.comparison,
    windowMin: findTerm(terms, 'window')?.value,
    isWindowFirst:
      findTerm(terms, 'window', 'metric', 'amount')?.kind === 'window' && !isVague(findTerm(terms, 'amount')),
    standing: findTerm(terms, 'standing')?.standing,
    scoreline: findTerm(terms, 'scoreline')?.goals,
    hasVerb: findTerm(terms, 'has', 'score', 'concede', 'colon') !== undefined,
    isNegated: findTerm(terms, 'negation') !== undefined,
    isConceded: findTerm(terms, 'concede', 'against') !== undefined,
    isUnsupported,
    unreadSpans: [
      ...filterTerms(terms, ...UNREAD_KINDS),
      ...filterTerms(terms, 'metric').filter(term => term.isApproximate),
      ...filterTerms(terms, 'window').slice(1),
      ...extraSubjects.filter(term => !redundantSubjects.includes(term.subject)),
    ],
  };
}

export function hasStat(claim: Claim): boolean {
  return claim.metric !== undefined || claim.amount !== undefined;
}

export function hasScoreState(claim: Claim): boolean {
  return claim.standing !== undefined || claim.scoreline !== undefined;
}
