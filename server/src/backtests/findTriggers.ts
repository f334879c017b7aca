import { getCooldownEnd, isLeagueInScope, isRuleMet, type CompiledRule } from '../alerts/evaluator.js';
import type { EvaluatedMatch } from '../alerts/measures.js';
import { METRICS } from '../alerts/metrics.js';
import type { AlertRule, Condition } from '../alerts/schemas.js';
import { SnapshotReader } from '../alerts/snapshotReader.js';
import { findHalfTimeIndex, hasKnownValue, type Timeline } from '../timeline/timeline.js';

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

/**
 * For each rule, the indexes of the snapshots at which it would have fired, had it been active for the whole match.
 * The rules advance together, so that a measure they share is computed once per snapshot.
 */
export function findTriggerIndexesPerRule(rules: CompiledRule[], match: EvaluatedMatch): number[][] {
  const { timeline } = match;
  const scans = rules.map(rule => {
    const { startIndex, endIndex } = getEvaluatedRange(rule, timeline);
    const cooldownEnd = isLeagueInScope(rule, match.leagueId) ? 0 : Infinity;
    return { rule, startIndex, endIndex, cooldownEnd, triggerIndexes: [] as number[] };
  });
  const reader = new SnapshotReader(match, 0);
  let hasOpenScan = true;
  for (let index = Math.min(...scans.map(scan => scan.startIndex)); hasOpenScan; index++) {
    const playingMinute = timeline.playingMinutes[index] ?? 0;
    reader.moveTo(match, index);
    hasOpenScan = false;
    for (const scan of scans) {
      if (index >= scan.endIndex || scan.cooldownEnd === Infinity) continue;
      hasOpenScan = true;
      if (index < scan.startIndex || playingMinute < scan.cooldownEnd || !isRuleMet(scan.rule, reader))
        continue;
      scan.triggerIndexes.push(index);
      scan.cooldownEnd = getCooldownEnd(playingMinute, scan.rule.cooldownMin);
    }
  }
  return scans.map(scan => scan.triggerIndexes);
}

export function findTriggerIndexes(rule: CompiledRule, match: EvaluatedMatch): number[] {
  return findTriggerIndexesPerRule([rule], match)[0] ?? [];
}

function hasFormData(side: Condition['side'], { home, away }: EvaluatedMatch['formPoints']): boolean {
  if (side === 'home') return home !== null;
  if (side === 'away') return away !== null;
  return side === 'total' ? home !== null && away !== null : home !== null || away !== null;
}

function hasConditionData(
  { metric, side, relativeToOpponent }: Condition,
  { timeline, formPoints }: EvaluatedMatch,
): boolean {
  if ((side === 'leading' || side === 'trailing') && !hasKnownValue(timeline.stats.goals)) return false;
  if (metric === 'formPoints') return hasFormData(relativeToOpponent ? 'total' : side, formPoints);
  return METRICS[metric].stats.every(name => hasKnownValue(timeline.stats[name]));
}

/** With logic `any`, the data of one condition is enough, as it is for a live alert. */
export function hasRuleData(rule: AlertRule, match: EvaluatedMatch): boolean {
  if (rule.scoreState !== 'any' && !hasKnownValue(match.timeline.stats.goals)) return false;
  const hasData = (condition: Condition) => hasConditionData(condition, match);
  return rule.logic === 'all' ? rule.conditions.every(hasData) : rule.conditions.some(hasData);
}
