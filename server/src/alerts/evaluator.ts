import { LRUCache } from 'lru-cache';
import { LAST_MINUTE } from '../timeline/matchClock.js';
import type { StatName, TeamSide } from '../timeline/timeline.js';
import { getMeasure, type Measure } from './measures.js';
import { METRICS } from './metrics.js';
import { ONCE_PER_MATCH_COOLDOWN_MIN, type AlertRule, type Condition } from './schemas.js';
import { SCORE_STATE_BITS } from './scoreStates.js';
import type { SnapshotReader } from './snapshotReader.js';

/** A condition as a range. `home` and `away` are the same measure unless the side is `either`. */
export interface CompiledCondition extends Record<TeamSide, Measure> {
  min: number;
  max: number;
}

export interface CompiledRule extends Omit<AlertRule, 'conditions' | 'scoreState'> {
  scoreStateBit: number;
  /** A condition without which the rule cannot hold. It rejects most snapshots without a read of `conditions`. */
  requiredCondition: CompiledCondition | undefined;
  conditions: CompiledCondition[];
  hasEitherSide: boolean;
}

function compileCondition(condition: Condition): CompiledCondition {
  const { side, op, value } = condition;
  return {
    home: getMeasure(condition, side === 'either' ? 'home' : side),
    away: getMeasure(condition, side === 'either' ? 'away' : side),
    // The lower bound is finite so that NO_TEAM, like NaN, lies in no range.
    min: op === 'lte' ? -Number.MAX_VALUE : value,
    max: op === 'lte' || op === 'eq' ? value : Infinity,
  };
}

/** Rules share equal conditions, so that a pass over many rules finds them in the CPU's cache. */
const conditionsByJson = new LRUCache<string, CompiledCondition, Condition>({
  max: 20_000,
  memoMethod: (_json, _staleCondition, { context }) => compileCondition(context),
});

export function compileRule(rule: AlertRule): CompiledRule {
  const conditions = rule.conditions.map(condition =>
    conditionsByJson.memo(JSON.stringify(condition), { context: condition }),
  );
  return {
    // A half-time rule ignores its range; the caller evaluates it on the first half's last snapshot only.
    minuteFrom: rule.halfTimeOnly ? 0 : rule.minuteFrom,
    minuteTo: rule.halfTimeOnly ? LAST_MINUTE : rule.minuteTo,
    scoreStateBit: SCORE_STATE_BITS[rule.scoreState],
    requiredCondition: rule.logic === 'all' || conditions.length === 1 ? conditions[0] : undefined,
    conditions,
    hasEitherSide: rule.conditions.some(condition => condition.side === 'either'),
    logic: rule.logic,
    leagueIds: rule.leagueIds,
    cooldownMin: rule.cooldownMin,
    halfTimeOnly: rule.halfTimeOnly,
  };
}

/** The stats that evaluating `rule` reads. */
export function listRuleStats(rule: AlertRule): StatName[] {
  return [...new Set<StatName>(['goals', ...rule.conditions.flatMap(({ metric }) => METRICS[metric].stats)])];
}

export function isLeagueInScope({ leagueIds }: Pick<AlertRule, 'leagueIds'>, leagueId: string): boolean {
  return leagueIds.length === 0 || leagueIds.includes(leagueId);
}

export function isMinuteInRange(rule: CompiledRule, minute: number): boolean {
  return minute >= rule.minuteFrom && minute <= rule.minuteTo;
}

export function isScoreStateMet(rule: CompiledRule, reader: SnapshotReader): boolean {
  return (rule.scoreStateBit & reader.scoreStateMask) !== 0;
}

export function isConditionMet(
  condition: CompiledCondition,
  reader: SnapshotReader,
  eitherTeam: TeamSide,
): boolean {
  const value = reader.readMeasure(eitherTeam === 'home' ? condition.home : condition.away);
  return value >= condition.min && value <= condition.max;
}

function isLogicMet(rule: CompiledRule, reader: SnapshotReader, eitherTeam: TeamSide): boolean {
  if (rule.requiredCondition && !isConditionMet(rule.requiredCondition, reader, eitherTeam)) return false;
  // With `any`, the first condition that is met decides; with `all`, the first that is not.
  const decidingResult = rule.logic === 'any';
  for (const condition of rule.conditions) {
    if (isConditionMet(condition, reader, eitherTeam) === decidingResult) return decidingResult;
  }
  return !decidingResult;
}

/** Whether `rule` holds at the reader's snapshot, leaving league scope and cooldown to the caller. */
export function isRuleMet(rule: CompiledRule, reader: SnapshotReader): boolean {
  return (
    isMinuteInRange(rule, reader.minute) &&
    isScoreStateMet(rule, reader) &&
    (isLogicMet(rule, reader, 'home') || (rule.hasEitherSide && isLogicMet(rule, reader, 'away')))
  );
}

/** The first playing minute at which an alert that fired at `playingMinute` may fire again. */
export function getCooldownEnd(playingMinute: number, cooldownMin: number): number {
  return cooldownMin >= ONCE_PER_MATCH_COOLDOWN_MIN ? Infinity : playingMinute + cooldownMin;
}
