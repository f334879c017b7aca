import type { Metric } from '../alerts/metrics.js';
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
  type TermOfKind,
} from './terms.js';
import { findUnreadSpans, hasUnknownSubject, hasUnsupportedStat } from './unreadTerms.js';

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

function findMetric(terms: Term[]): Metric | undefined {
  const metric = findTerm(terms, 'metric')?.metric;
  if (metric || findTerm(terms, 'scoreline', 'standing')) return metric;
  if (findTerm(terms, 'score', 'concede')) return 'goals';
  return findTerm(terms, 'points') && !findTerm(terms, 'comparison', 'unknown') ? 'formPoints' : undefined;
}

/** A number outranks a vague word: "high pressure, 80+" is 80. */
function findAmount(terms: Term[]): Amount | undefined {
  const amounts = filterTerms(terms, 'amount');
  return (amounts.find(term => !isVague(term)) ?? amounts[0])?.amount;
}

function findComparison(terms: Term[]): Comparison | undefined {
  // "+8 shots vs the opponent"
  const namesOpponent = terms.some(
    (term, index) => term.kind === 'than' && isKind(terms[index + 1], 'subject'),
  );
  return (
    findTerm(terms, 'comparison')?.comparison ??
    (namesOpponent && findTerm(terms, 'metric') ? 'ahead' : undefined)
  );
}

/** The subjects of a statement, without the opponent that it is compared with. */
function listSubjects(terms: Term[]): TermOfKind<'subject'>[] {
  const isOpponent = (index: number) =>
    isKind(terms[index - 1], 'than') ||
    (isKind(terms[index - 1], 'metric') &&
      isKind(terms[index - 2], 'comparison') &&
      findTerm(terms.slice(0, index), 'subject') !== undefined);
  return filterTerms(
    terms.filter((_, index) => !isOpponent(index)),
    'subject',
  );
}

export function readClaim({ connector, terms }: Statement, prompt: string): Claim {
  const [subjectTerm, ...extraSubjects] = listSubjects(terms);
  const redundantSubjects = ['pronoun', 'same', 'opponent', subjectTerm?.subject];
  const namedSubject = findTerm(terms, 'each') ? 'both' : subjectTerm?.subject;
  const firstContent = findTerm(terms, 'metric', 'amount', 'scoreline');
  return {
    connector,
    span: mergeSpans(terms),
    subject: namedSubject ?? (hasUnknownSubject(terms, prompt) ? 'unsupported' : undefined),
    isSubjectLast:
      findTerm(terms, 'metric', 'amount', 'scoreline', 'subject') !== subjectTerm &&
      subjectTerm !== undefined,
    scope: findTerm(terms, 'total')?.kind ?? findTerm(terms, 'match')?.kind,
    metric: findMetric(terms),
    amount: findAmount(terms),
    isAmountFirst: firstContent?.kind === 'amount',
    comparison: findComparison(terms),
    windowMin: findTerm(terms, 'window')?.value,
    isWindowFirst: findTerm(terms, 'window', 'metric', 'amount')?.kind === 'window' && !isVague(firstContent),
    standing: findTerm(terms, 'standing')?.standing,
    scoreline: findTerm(terms, 'scoreline')?.goals,
    hasVerb: findTerm(terms, 'has', 'score', 'concede', 'colon') !== undefined,
    isNegated: findTerm(terms, 'negation') !== undefined,
    isConceded: findTerm(terms, 'concede', 'against') !== undefined,
    isUnsupported: hasUnsupportedStat(terms),
    unreadSpans: [
      ...findUnreadSpans(terms),
      ...extraSubjects.filter(term => !redundantSubjects.includes(term.subject)),
    ],
  };
}

export function hasNumber({ amount }: Claim): boolean {
  return amount !== undefined && 'value' in amount;
}

export function isComparedWithOpponent({ comparison }: Claim): boolean {
  return comparison === 'ahead' || comparison === 'behind';
}

export function hasStat(claim: Claim): boolean {
  return claim.metric !== undefined || claim.amount !== undefined;
}

export function hasScoreState(claim: Claim): boolean {
  return claim.standing !== undefined || claim.scoreline !== undefined;
}
