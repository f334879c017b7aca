import { getCooldownEnd, isLeagueInScope, isRuleMet, type CompiledRule } from '../alerts/evaluator.js';
import type { EvaluatedMatch } from '../alerts/measures.js';
import { METRICS } from '../alerts/metrics.js';
import type { AlertRule, Condition } from '../alerts/schemas.js';
import { SnapshotReader } from '../alerts/snapshotReader.js';
import { findHalfTimeIndex, UNKNOWN, type StatName, type Timeline } from '../timeline/timeline.js';

/** The snapshots at which `rule` is evaluated: `startIndex` up to, but without, `endIndex`. */
export function getEvaluatedRange(
  rule: CompiledRule,
  timeline: Timeline,
): { startIndex: number; endIndex: number } {
  if (rule.halfTimeOnly) {
    const halfTimeIndex = findHalfTimeIndex(timeline);
    return { startIndex: Math.max(halfTimeIndex, 0), endIndex: halfTimeIndex + 1 };
  }
  const { minutes } = timeline;
  let startIndex = 0;
  let endIndex = minutes.length;
  while ((minutes[startIndex] ?? Infinity) < rule.minuteFrom) startIndex++;
  while ((minutes[endIndex - 1] ?? -Infinity) > rule.minuteTo) endIndex--;
  return { startIndex, endIndex };
}

/** The indexes of the snapshots at which the alert would have fired, had it been active for the whole match. */
export function findTriggerIndexes(rule: CompiledRule, match: EvaluatedMatch): number[] {
  const triggerIndexes: number[] = [];
  if (!isLeagueInScope(rule, match.leagueId)) return triggerIndexes;

  const { startIndex, endIndex } = getEvaluatedRange(rule, match.timeline);
  const reader = new SnapshotReader(match, startIndex);
  let cooldownEnd = 0;
  for (let index = startIndex; index < endIndex && cooldownEnd < Infinity; index++) {
    const playingMinute = match.timeline.playingMinutes[index] ?? 0;
    if (playingMinute < cooldownEnd) continue;
    reader.moveTo(match, index);
    if (!isRuleMet(rule, reader)) continue;
    triggerIndexes.push(index);
    cooldownEnd = getCooldownEnd(playingMinute, rule.cooldownMin);
  }
  return triggerIndexes;
}

function hasStat({ stats }: Timeline, name: StatName): boolean {
  const isKnown = (value: number) => value !== UNKNOWN;
  return stats[name].home.some(isKnown) || stats[name].away.some(isKnown);
}

function hasConditionData({ metric, side }: Condition, { timeline, formPoints }: EvaluatedMatch): boolean {
  if ((side === 'leading' || side === 'trailing') && !hasStat(timeline, 'goals')) return false;
  if (metric === 'formPoints') return formPoints.home !== null || formPoints.away !== null;
  return METRICS[metric].stats.every(name => hasStat(timeline, name));
}

/** With logic `any`, the data of one condition is enough, as it is for a live alert. */
export function hasRuleData(rule: AlertRule, match: EvaluatedMatch): boolean {
  if (rule.scoreState !== 'any' && !hasStat(match.timeline, 'goals')) return false;
  const hasData = (condition: Condition) => hasConditionData(condition, match);
  return rule.logic === 'all' ? rule.conditions.every(hasData) : rule.conditions.some(hasData);
}
