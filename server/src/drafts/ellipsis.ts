import { hasNumber, hasScoreState, hasStat, type Claim } from './claims.js';
import { mergeSpans } from './terms.js';
import { getHighThreshold } from './thresholds.js';
import { TRAITS_BY_METRIC } from './vocabulary/metricTraits.js';

/** Returns the slots of `claim` that `neighbour` fills, if any. */
type Completion = (claim: Claim, neighbour: Claim) => Partial<Claim> | undefined;

/** How far above "lots of" a count may be and still be read as sharing its neighbour's window. */
const MAX_WINDOWED_COUNT_FACTOR = 1.5;

function isListed({ connector }: Claim): boolean {
  return connector === 'and' || connector === 'or' || connector === 'comma';
}

/** A stat with no number, other than an event such as "a red card", which needs none. */
function lacksNumber(claim: Claim): boolean {
  const isEvent = claim.metric === 'redCards' || claim.metric === 'goals';
  return claim.metric !== undefined && !isEvent && !hasNumber(claim) && !claim.isNegated;
}

/** "home has 5 corners and away has 3", "at least 2 goals but no more than 4" */
const inheritMetric: Completion = (claim, previous) => {
  if (claim.metric || !claim.amount || claim.isUnsupported || claim.unreadSpans.length > 0) return undefined;
  if (claim.subject) return { metric: previous.metric, windowMin: claim.windowMin ?? previous.windowMin };
  const isBound = ['atMost', 'lessThan', 'moreThan'].includes(claim.amount.comparator);
  const isOwnStatement = isBound || claim.windowMin !== undefined || claim.comparison !== undefined;
  return isOwnStatement ? { metric: previous.metric, hasVerb: previous.subject !== undefined } : undefined;
};

/** "lots of corners and shots" */
const inheritVagueAmount: Completion = (claim, previous) => {
  const isBare = lacksNumber(claim) && !claim.amount && !claim.subject;
  return isBare && isListed(claim) && !hasNumber(previous) ? { amount: previous.amount } : undefined;
};

/** "no goals or cards" denies both. */
const inheritNegation: Completion = (claim, previous) => {
  const isBare = claim.metric !== undefined && !claim.amount && !claim.subject;
  const isDenied = isBare && claim.connector === 'or' && previous.isNegated && !previous.amount;
  return isDenied ? { isNegated: true, connector: 'and' } : undefined;
};

/** "in the last 10 minutes, 3 corners and 2 shots" */
const inheritLeadingWindow: Completion = (claim, previous) => {
  const isCovered = previous.isWindowFirst && claim.windowMin === undefined && claim.connector !== 'but';
  return isCovered && !hasScoreState(claim)
    ? { windowMin: previous.windowMin, isWindowFirst: true }
    : undefined;
};

/** In "20 shots and 3 corners in 10 minutes" the shots are too many for the window. */
function fitsWindow({ metric, amount }: Claim, windowMin: number): boolean {
  if (!metric || TRAITS_BY_METRIC[metric].defaultSide !== 'total') return false;
  const maxCount = getHighThreshold(metric, 'total', windowMin) * MAX_WINDOWED_COUNT_FACTOR;
  return !amount || !('value' in amount) || amount.value <= maxCount;
}

/** "3 corners and 2 shots in the last 10 minutes", "pressure up 20 and momentum up 30 in 5 minutes" */
const shareTrailingWindow: Completion = (claim, next) => {
  const { windowMin } = next;
  if (windowMin === undefined || claim.windowMin !== undefined || next.isWindowFirst) return undefined;
  if (claim.comparison === 'rise' && next.comparison === 'rise') return { windowMin };
  const isJoined =
    (next.connector === 'and' || next.connector === 'or') && !next.subject && !next.scope && !next.hasVerb;
  const isParallel = next.isAmountFirst === claim.isAmountFirst && !claim.comparison && !next.comparison;
  return isJoined && isParallel && claim.metric !== next.metric && fitsWindow(claim, windowMin)
    ? { windowMin }
    : undefined;
};

/** "5 corners and 9 shots for the home team" */
const shareTrailingSubject: Completion = (claim, next) => {
  if (!next.isSubjectLast || claim.subject || claim.scope || !hasStat(claim)) return undefined;
  const isNamed = next.subject !== 'pronoun' && next.subject !== 'opponent';
  const isParallel = next.connector === 'and' && hasNumber(claim) && hasNumber(next) && isNamed;
  return isParallel || next.subject === 'same' ? { subject: next.subject, isSubjectLast: true } : undefined;
};

/** "pressure and momentum above 60" */
const shareTrailingAmount: Completion = (claim, next) => {
  const isShared =
    lacksNumber(claim) && !claim.amount && isListed(next) && next.metric && !next.isAmountFirst;
  return isShared
    ? { amount: next.amount, comparison: next.comparison, windowMin: next.windowMin }
    : undefined;
};

/** The slots that a fragment such as "(home team)", "in the last 10 minutes" or "say 80+" adds to the claim before it. */
function readFragment(claim: Claim, fragment: Claim, isLast: boolean): Partial<Claim> | undefined {
  const { amount, windowMin, subject, connector } = fragment;
  if (!hasStat(claim) || hasScoreState(fragment) || fragment.metric || fragment.isUnsupported)
    return undefined;
  if (amount)
    return lacksNumber(claim) && !subject ? { amount, windowMin: claim.windowMin ?? windowMin } : undefined;
  if (windowMin !== undefined && claim.windowMin === undefined && (isLast || connector === 'none'))
    return { windowMin };
  const isTrailingSubject = subject && !claim.subject && !fragment.hasVerb && connector === 'comma' && isLast;
  return isTrailingSubject ? { subject, isSubjectLast: true } : undefined;
}

function mergeFragments(claims: Claim[]): Claim[] {
  const merged: Claim[] = [];
  claims.forEach((claim, index) => {
    const previous = merged.at(-1);
    const slots = previous && readFragment(previous, claim, !claims.slice(index + 1).some(hasStat));
    if (!previous || !slots) return void merged.push(claim);
    const span = mergeSpans([previous.span, claim.span]);
    merged.splice(-1, 1, {
      ...previous,
      ...slots,
      span,
      unreadSpans: [...previous.unreadSpans, ...claim.unreadSpans],
    });
  });
  return merged;
}

/** Completes each claim from the one before it in `claims`. */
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
  const fromPrevious = [inheritMetric, inheritVagueAmount, inheritNegation, inheritLeadingWindow];
  const fromNext = [shareTrailingWindow, shareTrailingSubject, shareTrailingAmount];
  return completeInOrder(
    completeInOrder(mergeFragments(claims), fromPrevious).toReversed(),
    fromNext,
  ).toReversed();
}
