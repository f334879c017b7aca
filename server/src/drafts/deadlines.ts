import type { AlertRule, Condition } from '../alerts/schemas.js';
import { HALF_TIME_MINUTE, LAST_MINUTE } from '../timeline/matchClock.js';
import { TRAITS_BY_METRIC } from './vocabulary/metricTraits.js';

function holdsAtKickoff({ metric, op, value, windowMin, relativeToOpponent }: Condition): boolean {
  const isMatchCount = TRAITS_BY_METRIC[metric].defaultSide === 'total' && !windowMin && !relativeToOpponent;
  return isMatchCount && (op === 'lte' || (op === 'eq' && value === 0));
}

/**
 * "No goals by minute 60" as a range up to 60 would fire at the first minute of every match.
 * Such a rule is evaluated from its deadline instead.
 */
export function deferToDeadline(rule: AlertRule): AlertRule {
  const { conditions, scoreState, minuteFrom, minuteTo } = rule;
  const hasDeadline = minuteFrom === 0 && minuteTo < LAST_MINUTE;
  const isMetAtKickoff = (scoreState === 'any' || scoreState === 'level') && conditions.every(holdsAtKickoff);
  if (!hasDeadline || !isMetAtKickoff) return rule;
  return minuteTo === HALF_TIME_MINUTE
    ? { ...rule, minuteTo: LAST_MINUTE, halfTimeOnly: true }
    : { ...rule, minuteFrom: minuteTo, minuteTo: LAST_MINUTE };
}
