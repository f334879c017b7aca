import { MAX_NAME_LENGTH, type AlertRule } from '../alerts/schemas.js';
import { HALF_TIME_MINUTE } from '../timeline/matchClock.js';
import type { Side } from './terms.js';
import { TRAITS_BY_METRIC } from './vocabulary/metricTraits.js';

const LATE_FROM_MINUTE = 60;
const EARLY_TO_MINUTE = 30;
/** Keeps a name within one line of the builder's field. */
const MAX_STATS_LENGTH = 27;
const GOAL_MARGIN_LABEL = 'goal margin';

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
  if (metric === 'goals' && relativeToOpponent) return GOAL_MARGIN_LABEL;
  if (op === 'eq' && value === 0) return `no ${label}`;
  if (metric === 'goals' && op === 'eq') return 'scoreline';
  return op === 'deltaGte' ? `${label} surge` : label;
}

/** "pressure and corners", "home corners or shots", "level game, cards" */
function describeSubject({ conditions, scoreState, logic }: AlertRule): string {
  const scoreStateLabel = LABEL_BY_SCORE_STATE[scoreState];
  const labels = [...new Set(conditions.map(describeCondition))];
  if (scoreStateLabel)
    return [scoreStateLabel, ...labels.filter(label => label !== GOAL_MARGIN_LABEL).slice(0, 1)].join(', ');

  const firstTwoStats = labels.slice(0, 2).join(logic === 'all' ? ' and ' : ' or ');
  const stats = firstTwoStats.length <= MAX_STATS_LENGTH ? firstTwoStats : (labels[0] ?? '');
  const [side, ...otherSides] = new Set(conditions.map(condition => condition.side));
  const owner = side && otherSides.length === 0 ? LABEL_BY_SIDE[side] : undefined;
  return owner && !stats.startsWith('no ') ? `${owner} ${stats}` : stats;
}

/** A short name such as "Late pressure and corners", from the rule's timing and its first two ideas. */
export function nameDraft(rule: AlertRule): string {
  const time = describeTime(rule);
  const subject = describeSubject(rule);
  const separator = rule.scoreState !== 'any' || subject.startsWith('no ') ? ': ' : ' ';
  const fullName = time ? time + separator + subject : subject;
  const name = fullName.length <= MAX_NAME_LENGTH ? fullName : subject.slice(0, MAX_NAME_LENGTH).trim();
  return name.charAt(0).toUpperCase() + name.slice(1);
}
