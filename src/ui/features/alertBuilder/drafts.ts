import type { Alert, AlertDraft, AlertRule, Condition, Metric } from '@data/api/generated/types.gen';
import { KIND_BY_METRIC, LAST_MINUTE, ONCE_PER_MATCH_COOLDOWN_MIN } from '@domain/alertConditions';

const STARTING_VALUE_BY_METRIC: Record<Metric, number> = {
  goals: 3,
  shotsOn: 8,
  shots: 20,
  corners: 8,
  pressure: 70,
  momentum: 50,
  possession: 65,
  attacks: 150,
  dangerousAttacks: 80,
  cards: 4,
  redCards: 1,
  fouls: 20,
  saves: 6,
  winProbability: 70,
  formPoints: 10,
};

export function createCondition(metric: Metric): Condition {
  const side = KIND_BY_METRIC[metric] === 'count' ? 'total' : 'either';
  return { metric, side, op: 'gte', value: STARTING_VALUE_BY_METRIC[metric] };
}

export const DEFAULT_RULE: AlertRule = {
  conditions: [createCondition('corners')],
  logic: 'all',
  minuteFrom: 0,
  minuteTo: LAST_MINUTE,
  scoreState: 'any',
  leagueIds: [],
  cooldownMin: ONCE_PER_MATCH_COOLDOWN_MIN,
  halfTimeOnly: false,
};

/** The fields of a saved alert that the user can edit. */
export function toAlertDraft(alert: Alert): AlertDraft {
  const { name, conditions, logic, minuteFrom, minuteTo, scoreState, leagueIds, cooldownMin, halfTimeOnly } =
    alert;
  return { name, conditions, logic, minuteFrom, minuteTo, scoreState, leagueIds, cooldownMin, halfTimeOnly };
}
