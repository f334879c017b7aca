import { z } from 'zod';
import { capitalize } from '../language/phrases.js';
import { LAST_MINUTE } from '../timeline/matchClock.js';
import { METRICS } from './metrics.js';
import { ONCE_PER_MATCH_COOLDOWN_MIN, type AlertRule, type Condition } from './schemas.js';

export const summaryPartSchema = z
  .object({ text: z.string(), isEmphasized: z.boolean() })
  .meta({ id: 'SummaryPart' });
type SummaryPart = z.output<typeof summaryPartSchema>;

const SUBJECTS: Record<Condition['side'], string> = {
  home: 'the home team',
  away: 'the away team',
  either: 'a team',
  total: 'the match',
  favourite: 'the favourite',
  underdog: 'the underdog',
  leading: 'the leading team',
  trailing: 'the trailing team',
};

const SCORE_STATE_LABELS: Record<AlertRule['scoreState'], string> = {
  any: 'any score',
  level: 'scores level',
  homeLead: 'home team leading',
  awayLead: 'away team leading',
  favTrailing: 'favourite trailing',
};

function describeBound({ metric, op, value }: Condition): string {
  const isPercentage = METRICS[metric].kind === 'percentage';
  if (op === 'deltaGte') return `${value}${isPercentage ? ' points' : ''} or more`;
  const amount = `${value}${isPercentage ? '%' : ''}`;
  if (op === 'eq') return `exactly ${amount}`;
  return op === 'gte' ? `${amount} or more` : `${amount} or less`;
}

function describeCount({ metric, op, value, relativeToOpponent }: Condition): string {
  const { label, singularLabel = label } = METRICS[metric];
  const noun = value === 1 ? singularLabel : label;
  if (relativeToOpponent) {
    const qualifier = op === 'eq' ? 'exactly' : op === 'lte' ? 'at most' : 'at least';
    return value === 0
      ? `${qualifier} as many ${label} as the opponent`
      : `${qualifier} ${value} more ${noun} than the opponent`;
  }
  if (op === 'gte') return `${value} or more ${label}`;
  if (value === 0) return `no ${label}`;
  return op === 'eq' ? `exactly ${value} ${noun}` : `${value} or fewer ${label}`;
}

/** Completes "the match has ..." or "a team has ...". */
export function describeCondition(condition: Condition): string {
  const { metric, op, windowMin, relativeToOpponent } = condition;
  const { kind, label } = METRICS[metric];
  if (op === 'deltaGte') {
    return `${relativeToOpponent ? `its lead in ${label}` : label} up by ${describeBound(condition)} in ${windowMin} min`;
  }
  const window = windowMin ? ` in the last ${windowMin} min` : '';
  if (kind === 'count' || kind === 'form') return `${describeCount(condition)}${window}`;
  const quantity = windowMin ? `average ${label}` : label;
  return `${relativeToOpponent ? `a lead in ${quantity}` : quantity} of ${describeBound(condition)}${window}`;
}

export function getConditionLabel(condition: Condition): string {
  return capitalize(`${SUBJECTS[condition.side]} has ${describeCondition(condition)}`);
}

export function getScoreStateLabel(scoreState: AlertRule['scoreState']): string {
  return capitalize(SCORE_STATE_LABELS[scoreState]);
}

export function describeMinuteRange({ minuteFrom, minuteTo, halfTimeOnly }: AlertRule): string | undefined {
  if (halfTimeOnly) return 'at half-time';
  if (minuteTo === LAST_MINUTE) return minuteFrom === 0 ? undefined : `from ${minuteFrom}′`;
  return minuteFrom === minuteTo ? `at ${minuteFrom}′` : `${minuteFrom}′–${minuteTo}′`;
}

function listQualifiers(rule: AlertRule): string[] {
  const leagueCount = rule.leagueIds.length;
  const canRepeat = rule.cooldownMin < ONCE_PER_MATCH_COOLDOWN_MIN && !rule.halfTimeOnly;
  return [
    rule.scoreState !== 'any' && SCORE_STATE_LABELS[rule.scoreState],
    describeMinuteRange(rule),
    leagueCount > 0 && `${leagueCount} ${leagueCount === 1 ? 'league' : 'leagues'}`,
    canRepeat && `repeats after ${rule.cooldownMin} min`,
  ].filter(qualifier => typeof qualifier === 'string');
}

/** The one wording of a rule, split where the builder emphasizes it. Conditions are grouped by side. */
export function getSummaryParts(rule: AlertRule): SummaryPart[] {
  const conjunction = rule.logic === 'all' ? 'and' : 'or';
  const parts: SummaryPart[] = [];
  const addPart = (text: string, isEmphasized = false) => parts.push({ text, isEmphasized });

  for (const side of new Set(rule.conditions.map(condition => condition.side))) {
    const subject = `${SUBJECTS[side]} has `;
    addPart(parts.length === 0 ? capitalize(subject) : `, ${conjunction} ${subject}`);
    const conditions = rule.conditions.filter(condition => condition.side === side);
    conditions.forEach((condition, index) => {
      if (index > 0) addPart(index === conditions.length - 1 ? ` ${conjunction} ` : ', ');
      addPart(describeCondition(condition), true);
    });
  }
  for (const qualifier of listQualifiers(rule)) addPart(` · ${qualifier}`);
  return parts;
}

export function getSummary(rule: AlertRule): string {
  return getSummaryParts(rule)
    .map(part => part.text)
    .join('');
}
