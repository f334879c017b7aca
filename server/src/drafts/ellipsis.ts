import { hasScoreState, hasStat, type Claim } from './claims.js';
import { mergeSpans } from './terms.js';
import { getHighThreshold } from './thresholds.js';
import { TRAITS_BY_METRIC } from './vocabulary/metricTraits.js';

type Completion = (claim: Claim, neighbour: Claim) => Partial<Claim> | false;

/** How far above "lots of" a count may be and still be read as sharing its neighbour's window. */
const MAX_WINDOWED_COUNT_FACTOR = 1.5;

function isListed(claim: Claim): boolean {
  return ['and', 'or', 'comma'].includes(claim.connector);
}

function isBareMetric(claim: Claim): boolean {
  return claim.metric !== undefined && !claim.amount && !claim.subject && !claim.isNegated;
}

function isWindowOnly(claim: Claim): boolean {
  return claim.windowMin !== undefined && !hasStat(claim) && !hasScoreState(claim);
}

function fitsWindow({ metric, amount, windowMin }: Claim, candidateWindowMin: number): boolean {
  if (windowMin !== undefined || !metric || metric === 'formPoints') return false;
  if (TRAITS_BY_METRIC[metric].scale === 'level') return false;
  const maxCount = getHighThreshold(metric, 'total', candidateWindowMin) * MAX_WINDOWED_COUNT_FACTOR;
  return !amount || !('value' in amount) || amount.value <= maxCount;
}

const COMPLETIONS_FROM_PREVIOUS: Completion[] = [
  // "home has 5 corners and away has 3", "at least 2 goals but no more than 4"
  (claim, previous) =>
    !claim.metric &&
    claim.amount !== undefined &&
    claim.unreadSpans.length === 0 &&
    !claim.isUnsupported &&
    (claim.subject !== undefined ||
      claim.windowMin !== undefined ||
      ['atMost', 'lessThan'].includes(claim.amount.comparator)) && {
      metric: previous.metric,
      ...(claim.subject ? {} : { hasVerb: true }),
    },
  // "lots of corners and shots"
  (claim, previous) =>
    isBareMetric(claim) &&
    isListed(claim) &&
    previous.amount !== undefined &&
    !('value' in previous.amount) &&
    claim.metric !== 'redCards' && { amount: previous.amount },
  // "no goals or cards" denies both.
  (claim, previous) =>
    isBareMetric(claim) &&
    claim.connector === 'or' &&
    previous.isNegated &&
    !previous.amount && { isNegated: true, connector: 'and' },
  // "in the last 10 minutes, 3 corners and 2 shots"
  (claim, previous) =>
    previous.isWindowFirst &&
    claim.windowMin === undefined &&
    hasStat(claim) &&
    claim.connector !== 'but' && { windowMin: previous.windowMin, isWindowFirst: true },
];

const COMPLETIONS_FROM_NEXT: Completion[] = [
  // "3 corners and 2 shots in the last 10 minutes"
  (claim, next) =>
    next.windowMin !== undefined &&
    !next.isWindowFirst &&
    ['and', 'or'].includes(next.connector) &&
    !next.subject &&
    !next.scope &&
    !next.hasVerb &&
    next.isAmountFirst === claim.isAmountFirst &&
    claim.metric !== next.metric &&
    claim.comparison === undefined &&
    next.comparison === undefined &&
    fitsWindow(claim, next.windowMin) && { windowMin: next.windowMin },
  // "pressure up 20 and momentum up 30 in 5 minutes"
  (claim, next) =>
    claim.comparison === 'rise' &&
    next.comparison === 'rise' &&
    claim.windowMin === undefined && { windowMin: next.windowMin },
  // "5 corners and 9 shots for the home team"
  (claim, next) =>
    next.isSubjectLast &&
    !claim.subject &&
    !claim.scope &&
    (next.subject === 'same' ||
      (next.connector === 'and' &&
        claim.amount !== undefined &&
        next.amount !== undefined &&
        next.subject !== 'pronoun' &&
        next.subject !== 'opponent')) && {
      subject: next.subject,
      isSubjectLast: true,
    },
  // "pressure and momentum both above 60"
  (claim, next) =>
    claim.metric !== undefined &&
    !claim.amount &&
    !claim.isNegated &&
    claim.metric !== 'redCards' &&
    claim.metric !== 'goals' &&
    isListed(next) &&
    !next.isAmountFirst &&
    next.metric !== undefined && {
      amount: next.amount,
      comparison: next.comparison,
      windowMin: next.windowMin,
    },
];

/** Joins a fragment such as "(home team)", "in the last 10 minutes" or "say 80+" to the claim before it. */
function mergeFragment(claim: Claim, fragment: Claim, isLast: boolean): Claim | undefined {
  const span = mergeSpans([claim.span, fragment.span]);
  const unreadSpans = [...claim.unreadSpans, ...fragment.unreadSpans];
  const merged = { ...claim, span, unreadSpans };
  if (!hasStat(claim) || hasScoreState(fragment) || fragment.metric || fragment.isUnsupported)
    return undefined;
  if (fragment.amount) {
    const lacksNumber =
      claim.metric !== undefined && !(claim.amount && 'value' in claim.amount) && !claim.isNegated;
    const isOwnAmount =
      lacksNumber && claim.metric !== 'redCards' && claim.metric !== 'goals' && !fragment.subject;
    return isOwnAmount
      ? { ...merged, amount: fragment.amount, windowMin: claim.windowMin ?? fragment.windowMin }
      : undefined;
  }
  if (isWindowOnly(fragment) && claim.windowMin === undefined && (isLast || fragment.connector === 'none')) {
    return { ...merged, windowMin: fragment.windowMin };
  }
  const isTrailingSubject =
    fragment.subject && !claim.subject && !fragment.hasVerb && fragment.connector === 'comma';
  return isTrailingSubject && isLast
    ? { ...merged, subject: fragment.subject, isSubjectLast: true }
    : undefined;
}

function mergeFragments(claims: Claim[]): Claim[] {
  const merged: Claim[] = [];
  claims.forEach((claim, index) => {
    const previous = merged.at(-1);
    const joined = previous && mergeFragment(previous, claim, !claims.slice(index + 1).some(hasStat));
    merged.splice(joined ? -1 : merged.length, 1, joined ?? claim);
  });
  return merged;
}

function completeInOrder(claims: Claim[], completions: Completion[]): Claim[] {
  const completed: Claim[] = [];
  for (const claim of claims) {
    const neighbour = completed.at(-1);
    const applyCompletion = (current: Claim, complete: Completion) => ({
      ...current,
      ...(neighbour && complete(current, neighbour)),
    });
    completed.push(completions.reduce(applyCompletion, claim));
  }
  return completed;
}

/** Fills in what a claim leaves unsaid because a neighbouring claim says it. */
export function completeClaims(claims: Claim[]): Claim[] {
  const forwards = completeInOrder(mergeFragments(claims), COMPLETIONS_FROM_PREVIOUS);
  return completeInOrder(forwards.toReversed(), COMPLETIONS_FROM_NEXT).toReversed();
}
