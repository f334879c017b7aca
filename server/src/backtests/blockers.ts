import { mapConditions } from '../alerts/conditionResults.js';
import { compileRule, isConditionMet, isScoreStateMet, type CompiledRule } from '../alerts/evaluator.js';
import type { EvaluatedMatch } from '../alerts/measures.js';
import type { AlertRule } from '../alerts/schemas.js';
import { SnapshotReader } from '../alerts/snapshotReader.js';
import { getConditionLabel, getScoreStateLabel } from '../alerts/summary.js';
import { getEvaluatedRange } from './findTriggers.js';
import type { Blocker } from './schemas.js';

/** Whether each condition is met, followed by whether the score state is. */
function listCheckResults(rule: CompiledRule, reader: SnapshotReader): boolean[] {
  const results = mapConditions(rule, reader, isConditionMet);
  results.push(isScoreStateMet(rule, reader));
  return results;
}

/** The index in `results` of the only check that keeps the alert from holding, or -1. */
function findSoleBlocker(rule: CompiledRule, results: boolean[]): number {
  if (rule.logic === 'any') {
    const scoreStateIndex = rule.conditions.length;
    return !results[scoreStateIndex] && results.includes(true) ? scoreStateIndex : -1;
  }
  const firstUnmetIndex = results.indexOf(false);
  return firstUnmetIndex === results.lastIndexOf(false) ? firstUnmetIndex : -1;
}

/** Ranks the conditions and the score state by how often each alone keeps the alert from holding. */
export function rankBlockers(rule: AlertRule, matches: EvaluatedMatch[]): Blocker[] {
  const compiledRule = compileRule(rule);
  const labels = [...rule.conditions.map(getConditionLabel), getScoreStateLabel(rule.scoreState)];
  const checks = labels.map(label => ({ label, unmetCount: 0, soleBlockerCount: 0 }));
  let snapshotCount = 0;

  for (const match of matches) {
    const { startIndex, endIndex } = getEvaluatedRange(compiledRule, match.timeline);
    const reader = new SnapshotReader(match, startIndex);
    for (let index = startIndex; index < endIndex; index++) {
      reader.moveTo(match, index);
      const results = listCheckResults(compiledRule, reader);
      const soleBlockerIndex = findSoleBlocker(compiledRule, results);
      checks.forEach((check, checkIndex) => {
        if (!results[checkIndex]) check.unmetCount++;
        if (checkIndex === soleBlockerIndex) check.soleBlockerCount++;
      });
      snapshotCount++;
    }
  }
  if (snapshotCount === 0) return [];

  return checks
    .map(({ label, unmetCount, soleBlockerCount }, index) => ({
      conditionIndex: index < rule.conditions.length ? index : null,
      label,
      unmetShare: unmetCount / snapshotCount,
      soleBlockerShare: soleBlockerCount / snapshotCount,
    }))
    .filter(blocker => blocker.conditionIndex !== null || rule.scoreState !== 'any')
    .sort(
      (first, second) =>
        second.soleBlockerShare - first.soleBlockerShare || second.unmetShare - first.unmetShare,
    );
}
