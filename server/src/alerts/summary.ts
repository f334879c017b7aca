import { z } from 'zod';
import { capitalize } from '../language/phrases.js';
import { LAST_MINUTE } from '../timeline/matchClock.js';
import { METRICS } from './metrics.js';
import { ONCE_PER_MATCH_COOLDOWN_MIN, type AlertRule, type Condition } from './schemas.js';

export const summaryPartSchema = z
  .object({ text: z.string(), isEmphasized: z.boolean() })
  .meta({ id: 'SummaryPart' });
type SummaryPart = z.output<typeof summaryPartSchema>;

const SIDE_PREFIXES: Record<Condition['side'], string> = {
  home: 'home ',
  away: 'away ',
  either: 'team ',
  total: 'total ',
  favourite: 'favourite’s ',
  underdog: 'underdog’s ',
  leading: 'leading team’s ',
  trailing: 'trailing team’s ',
};

const OPERATOR_SYMBOLS = { gte: '≥', lte: '≤', eq: '=' };

const SCORE_STATE_LABELS: Record<AlertRule['scoreState'], string> = {
  any: 'any score',
  level: 'scores level',
  homeLead: 'home team leading',
  awayLead: 'away team leading',
  favTrailing: 'favourite trailing',
};

/** A level such as pressure is one team's unless stated, and its `total` is not a sum. */
function getSidePrefix({ metric, side }: Condition): string {
  if (METRICS[metric].kind === 'count' || METRICS[metric].kind === 'form') return SIDE_PREFIXES[side];
  if (side === 'either') return '';
  return side === 'total' ? 'match ' : SIDE_PREFIXES[side];
}

function describeComparison({ metric, op, value, windowMin, relativeToOpponent }: Condition): string {
  const { kind, label } = METRICS[metric];
  const difference = kind === 'percentage' ? `${value} points` : `${value}`;
  const window = windowMin ? ` in ${windowMin} min` : '';
  if (op === 'deltaGte') return `${relativeToOpponent ? 'lead in ' : ''}${label} +${difference}${window}`;

  const quantity = windowMin && kind !== 'count' ? `average ${label}` : label;
  const absoluteBound = kind === 'percentage' ? `${value}%` : `${value}`;
  const relativeBound = value === 0 ? 'opponent’s' : `opponent’s + ${difference}`;
  return `${quantity} ${OPERATOR_SYMBOLS[op]} ${relativeToOpponent ? relativeBound : absoluteBound}${window}`;
}

/** Such as "total corners ≥ 8". */
export function describeCondition(condition: Condition): string {
  return getSidePrefix(condition) + describeComparison(condition);
}

export function getConditionLabel(condition: Condition): string {
  return capitalize(describeCondition(condition));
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

/** The one wording of a rule, split where the builder emphasizes it. */
export function getSummaryParts(rule: AlertRule): SummaryPart[] {
  const conjunction = rule.logic === 'all' ? 'and' : 'or';
  const parts: SummaryPart[] = [];
  const addPart = (text: string, isEmphasized = false) => parts.push({ text, isEmphasized });

  rule.conditions.forEach((condition, index) => {
    if (index > 0) addPart(index === rule.conditions.length - 1 ? ` ${conjunction} ` : ', ');
    addPart(index === 0 ? getConditionLabel(condition) : describeCondition(condition), true);
  });
  for (const qualifier of listQualifiers(rule)) addPart(` · ${qualifier}`);
  return parts;
}

export function getSummary(rule: AlertRule): string {
  return getSummaryParts(rule)
    .map(part => part.text)
    .join('');
}
