import { MAX_NAME_LENGTH, type AlertRule } from '../alerts/schemas.js';
import { HALF_TIME_MINUTE } from '../timeline/matchClock.js';
import type { Side } from './terms.js';
import { TRAITS_BY_METRIC } from './vocabulary/metricTraits.js';

const LATE_FROM_MINUTE = 60;
const EARLY_TO_MINUTE = 30;

const LABEL_BY_SIDE: Partial<Record<Side, string>> = {
  home: 'home',
  away: 'away',
  favourite: 'favourite’s',
  underdog: 'underdog’s',
  leading: 'leader’s',
  trailing: 'chasing team’s',
};

const LABEL_BY_SCORE_STATE: Record<AlertRule['scoreState'], string | undefined> = {
  any: undefined,
  level: 'level game',
  homeLead: 'home lead',
  awayLead: 'away lead',
  favTrailing: 'favourite trailing',
};

function describeTime({ halfTimeOnly, minuteFrom, minuteTo }: AlertRule): string | undefined {
  if (halfTimeOnly) return 'half-time';
  if (minuteFrom >= LATE_FROM_MINUTE) return 'late';
  if (minuteFrom >= HALF_TIME_MINUTE) return 'second-half';
  if (minuteTo <= EARLY_TO_MINUTE) return 'early';
  return minuteTo <= HALF_TIME_MINUTE ? 'first-half' : undefined;
}

function describeCondition({
  metric,
  op,
  value,
  relativeToOpponent,
}: AlertRule['conditions'][number]): string {
  const { label } = TRAITS_BY_METRIC[metric];
  if (metric === 'goals' && relativeToOpponent) return 'goal margin';
  if (op === 'eq' && value === 0) return `no ${label}`;
  if (metric === 'goals' && op === 'eq') return 'scoreline';
  return op === 'deltaGte' ? `${label} surge` : label;
}

/** A short name such as "Late pressure and corners", from the rule's timing and its first two ideas. */
export function nameDraft(rule: AlertRule): string {
  const scoreState = LABEL_BY_SCORE_STATE[rule.scoreState];
  const conditions = rule.conditions.filter(
    ({ metric, relativeToOpponent }) => !(scoreState && metric === 'goals' && relativeToOpponent),
  );
  const labels = [...new Set(conditions.map(describeCondition))];
  const [side, ...otherSides] = new Set(conditions.map(condition => condition.side));
  const hasOwner = side && otherSides.length === 0 && !labels[0]?.startsWith('no ');
  const stats = labels.slice(0, 2).join(rule.logic === 'all' ? ' and ' : ' or ');
  const subject = scoreState
    ? [scoreState, labels[0]].filter(Boolean).join(', ')
    : [hasOwner && LABEL_BY_SIDE[side], stats].filter(Boolean).join(' ');
  const time = describeTime(rule);
  const name = time ? `${time}${scoreState || labels[0]?.startsWith('no ') ? ':' : ''} ${subject}` : subject;
  const fitted = name.length > MAX_NAME_LENGTH ? name.slice(0, name.lastIndexOf(' ', MAX_NAME_LENGTH)) : name;
  return fitted.charAt(0).toUpperCase() + fitted.slice(1);
}
