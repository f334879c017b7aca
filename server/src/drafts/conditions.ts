import type { Metric } from '../alerts/metrics.js';
import type { AlertRule, Condition } from '../alerts/schemas.js';
import { hasScoreState } from './claims.js';
import { getOpponent, isTeamSide, type ResolvedClaim } from './subjects.js';
import type { Amount, Side, TeamSide } from './terms.js';
import { getHighThreshold, getLowThreshold, getSharpRise } from './thresholds.js';
import { TRAITS_BY_METRIC } from './vocabulary/metricTraits.js';

type Bound = Pick<Condition, 'op' | 'value'>;

const DEFAULT_RISE_WINDOW_MIN = 10;

function toBounds(amount: Amount, metric: Metric, side: Side, windowMin: number | undefined): Bound[] {
  const isCount = TRAITS_BY_METRIC[metric].scale === 'count';
  switch (amount.comparator) {
    case 'high':
      return [{ op: 'gte', value: getHighThreshold(metric, side, windowMin) }];
    case 'low':
      return [{ op: 'lte', value: getLowThreshold(metric, side, windowMin) }];
    case 'between':
      return [
        { op: 'gte', value: amount.value },
        { op: 'lte', value: amount.upperValue },
      ];
    case 'exactly':
      return [{ op: 'eq', value: amount.value }];
    case 'unspecified':
      return [{ op: amount.value === 0 ? 'eq' : 'gte', value: Math.ceil(amount.value) }];
    case 'atLeast':
      return [{ op: 'gte', value: Math.ceil(amount.value) }];
    case 'moreThan':
      return [{ op: 'gte', value: isCount ? Math.floor(amount.value) + 1 : Math.ceil(amount.value) }];
    case 'atMost':
      return [{ op: 'lte', value: Math.floor(amount.value) }];
    case 'lessThan':
      return [{ op: 'lte', value: isCount ? Math.ceil(amount.value) - 1 : Math.floor(amount.value) }];
  }
}

/** The amount that holds exactly when `amount` does not; undefined when one condition cannot say it. */
function negateAmount(amount: Amount | undefined): Amount | undefined {
  if (!amount) return { comparator: 'exactly', value: 0 };
  switch (amount.comparator) {
    case 'unspecified':
    case 'atLeast':
      return amount.value <= 1 ? { comparator: 'exactly', value: 0 } : { ...amount, comparator: 'lessThan' };
    case 'moreThan':
      return { ...amount, comparator: 'atMost' };
    case 'atMost':
      return { ...amount, comparator: 'moreThan' };
    case 'lessThan':
      return { ...amount, comparator: 'atLeast' };
    case 'high':
      return { comparator: 'low' };
    default:
      return undefined;
  }
}

/** Without a number, an event means "one" and a level means "high". */
function getAmount(claim: ResolvedClaim, metric: Metric): Amount | undefined {
  if (claim.isNegated || claim.subject === 'neither') return negateAmount(claim.amount);
  const isEvent = TRAITS_BY_METRIC[metric].defaultSide === 'total';
  return claim.amount ?? (isEvent ? { comparator: 'atLeast', value: 1 } : { comparator: 'high' });
}

function getSides(claim: ResolvedClaim, metric: Metric): Side[] {
  const { subject, comparison } = claim;
  if (subject === 'neither')
    return claim.amount && negateAmount(claim.amount)?.comparator !== 'exactly'
      ? ['home', 'away']
      : ['total'];
  if (subject === 'both') return claim.scope === 'total' ? ['total'] : ['home', 'away'];
  if (isTeamSide(subject))
    return [claim.isConceded === (comparison === 'behind') ? subject : getOpponent(subject)];
  if (comparison === 'ahead' || comparison === 'behind') return ['either'];
  const hasTotal = metric !== 'possession' && metric !== 'winProbability';
  return [claim.scope === 'total' && hasTotal ? 'total' : TRAITS_BY_METRIC[metric].defaultSide];
}

function buildRise(
  metric: Metric,
  side: Side,
  amount: Amount,
  windowMin = DEFAULT_RISE_WINDOW_MIN,
): Condition[] {
  const [bound] = 'value' in amount ? toBounds(amount, metric, side, windowMin) : [];
  if (bound && bound.op !== 'gte') return [];
  return [
    { metric, side, op: 'deltaGte', value: bound?.value ?? getSharpRise(metric, side, windowMin), windowMin },
  ];
}

function buildSideConditions(claim: ResolvedClaim, metric: Metric, side: Side, amount: Amount): Condition[] {
  // Form is always the last five matches, so "from the last 5" adds nothing.
  const windowMin = metric === 'formPoints' && claim.windowMin === 5 ? undefined : claim.windowMin;
  if (claim.comparison === 'rise') return buildRise(metric, side, amount, windowMin);

  // The leader is always at least one goal up, so "one goal down" is only informative as an exact margin.
  const isOneGoalLead =
    claim.comparison &&
    metric === 'goals' &&
    side === 'leading' &&
    amount.comparator === 'unspecified' &&
    amount.value === 1;
  const bounds: Bound[] = isOneGoalLead
    ? [{ op: 'eq', value: 1 }]
    : toBounds(amount, metric, side, windowMin);
  return bounds.map(bound => ({
    metric,
    side,
    ...bound,
    ...(windowMin !== undefined && { windowMin }),
    ...(claim.comparison && { relativeToOpponent: true }),
  }));
}

function buildStatConditions(claim: ResolvedClaim, metric: Metric): Condition[] {
  const amount = getAmount(claim, metric);
  return amount
    ? getSides(claim, metric).flatMap(side => buildSideConditions(claim, metric, side, amount))
    : [];
}

function buildScorelineConditions(claim: ResolvedClaim, [first, second]: [number, number]): Condition[] {
  const toCondition = (side: Side, value: number): Condition => ({ metric: 'goals', side, op: 'eq', value });
  const { subject, standing } = claim;
  if (claim.isNegated) return first + second === 0 ? [{ ...toCondition('total', 1), op: 'gte' }] : [];
  if (first + second === 0) return [toCondition('total', 0)];
  if (!isTeamSide(subject) || first === second)
    return [toCondition('home', first), toCondition('away', second)];

  const side = subject === 'either' ? 'leading' : subject;
  const pickGoals = standing === 'behind' ? Math.min : Math.max;
  const ownGoals = pickGoals(first, second);
  return [toCondition(side, ownGoals), toCondition(getOpponent(side), first + second - ownGoals)];
}

function buildGoalMargin(side: TeamSide, op: Condition['op'], value: number): Condition {
  return { metric: 'goals', side, op, value, relativeToOpponent: true };
}

function buildStandingConditions({ standing, subject, isNegated }: ResolvedClaim): Condition[] {
  if (standing === 'level' || subject === 'neither') {
    return [isNegated ? buildGoalMargin('either', 'gte', 1) : buildGoalMargin('home', 'eq', 0)];
  }
  if (!isTeamSide(subject)) return [];
  const isAhead = (standing === 'ahead') !== isNegated;
  return [buildGoalMargin(isAhead ? subject : getOpponent(subject), 'gte', isNegated ? 0 : 1)];
}

/** The conditions that hold exactly when `claim` does; empty when the alert model cannot say it. */
export function buildConditions(claim: ResolvedClaim): Condition[] {
  if (claim.isUnsupported || claim.subject === 'unsupported') return [];
  if (hasScoreState(claim) && claim.windowMin !== undefined) return [];
  if (claim.scoreline) return buildScorelineConditions(claim, claim.scoreline);
  if (claim.standing) return buildStandingConditions(claim);
  return claim.metric ? buildStatConditions(claim, claim.metric) : [];
}

const SCORE_STATE_BY_LEADER: Partial<Record<Side, AlertRule['scoreState']>> = {
  home: 'homeLead',
  away: 'awayLead',
  underdog: 'favTrailing',
};

/** The score state that says the same as a claim such as "home is winning", if there is one. */
export function findScoreState(claim: ResolvedClaim): AlertRule['scoreState'] | undefined {
  if (!claim.standing || claim.scoreline || claim.isNegated) return undefined;
  const [condition] = buildConditions(claim);
  if (!condition) return undefined;
  return condition.op === 'eq' ? 'level' : SCORE_STATE_BY_LEADER[condition.side];
}
