import { compileRule } from '../alerts/evaluator.js';
import { computeMeasure, type EvaluatedMatch } from '../alerts/measures.js';
import { SCORE_STATES, type AlertRule, type Condition } from '../alerts/schemas.js';
import { LAST_MINUTE } from '../timeline/matchClock.js';
import { rankBlockers } from './blockers.js';
import {
  applyEdit,
  createConditionEdit,
  createMinuteEdit,
  createRemovalEdit,
  createScoreStateEdit,
  selectUsefulEdits,
  type Edit,
} from './edits.js';
import { getEvaluatedRange } from './findTriggers.js';
import type { MatchSet } from './matchSet.js';

/** Shares of matches in which an alert triggers. */
const MIN_USEFUL_SHARE = 0.03;
const MAX_USEFUL_SHARE = 0.65;
const TARGET_SHARES = { loosen: 0.1, tighten: 0.3 };
/** A threshold is tried at the value that this share of matches reaches. */
const THRESHOLD_SHARES = [0.6, 0.3, 0.1];
const MAX_EDIT_COUNT = 12;
const BLOCKER_MATCH_COUNT = 50;

type Direction = keyof typeof TARGET_SHARES;

/** Each match's value that comes closest to meeting `condition`, the most extreme first. */
function listPeakValues(rule: AlertRule, condition: Condition, matches: EvaluatedMatch[]): number[] {
  const compiledRule = compileRule({ ...rule, conditions: [condition] });
  const measures = new Set(compiledRule.conditions.flatMap(({ home, away }) => [home, away]));
  const sign = condition.op === 'lte' ? -1 : 1;
  const peaks = matches.map(match => {
    const { startIndex, endIndex } = getEvaluatedRange(compiledRule, match.timeline);
    let peak = -Infinity;
    for (const measure of measures) {
      for (let index = startIndex; index < endIndex; index++) {
        const value = computeMeasure(match, measure, index);
        if (Number.isFinite(value)) peak = Math.max(peak, sign * value);
      }
    }
    return peak;
  });
  return peaks
    .filter(Number.isFinite)
    .sort((first, second) => second - first)
    .map(peak => Math.round(sign * peak));
}

function listThresholdEdits(
  rule: AlertRule,
  condition: Condition,
  matches: EvaluatedMatch[],
  direction: Direction,
): Edit[] {
  const peaks = listPeakValues(rule, condition, matches);
  const shouldRaise = (direction === 'tighten') !== (condition.op === 'lte');
  // "At least 0" always holds, so a rare event is tried at 1 instead.
  const minValue = condition.op === 'lte' ? 0 : 1;
  return THRESHOLD_SHARES.flatMap(share => peaks[Math.floor(share * peaks.length)] ?? [])
    .map(value => Math.max(value, minValue))
    .filter(value => (shouldRaise ? value > condition.value : value < condition.value))
    .map(value => createConditionEdit(rule, condition, { value }));
}

/** The edits of the most frequent blocker come first, so that they win when no single edit makes the alert fire. */
function listLooseningEdits(rule: AlertRule, matches: EvaluatedMatch[]): Edit[] {
  const blockerEdits = rankBlockers(rule, matches.slice(-BLOCKER_MATCH_COUNT)).flatMap(
    ({ conditionIndex }) => {
      const condition = rule.conditions[conditionIndex ?? -1];
      if (!condition) return [createScoreStateEdit('any')];
      return [...listThresholdEdits(rule, condition, matches, 'loosen'), createRemovalEdit(rule, condition)];
    },
  );
  return [...blockerEdits, createMinuteEdit(rule, 0, LAST_MINUTE)];
}

const LATER_START_MINUTES = [15, 30, 45, 60, 75];

const MATCH_ALL_EDIT: Edit = {
  target: 'logic',
  title: 'Require every condition',
  description: 'Requires all conditions instead of any',
  changes: { logic: 'all' },
};

function listTighteningEdits(rule: AlertRule, matches: EvaluatedMatch[]): Edit[] {
  const startMinutes = rule.halfTimeOnly
    ? []
    : LATER_START_MINUTES.filter(minute => minute > rule.minuteFrom);
  return [
    ...(rule.conditions.length > 1 ? [MATCH_ALL_EDIT] : []),
    ...rule.conditions.flatMap(condition => listThresholdEdits(rule, condition, matches, 'tighten')),
    ...startMinutes.map(minute => createMinuteEdit(rule, minute, rule.minuteTo)),
    ...(rule.scoreState === 'any' ? SCORE_STATES.map(createScoreStateEdit) : []),
  ];
}

function isUsefulShare(share: number): boolean {
  return share >= MIN_USEFUL_SHARE && share <= MAX_USEFUL_SHARE;
}

/** Lower is better: a useful share first, then a new threshold, which keeps the alert's idea, then the closer share. */
function computeEditCost(rule: AlertRule, edit: Edit, share: number, direction: Direction): number {
  const distance = Math.abs(Math.log((share + 0.001) / TARGET_SHARES[direction]));
  const isThresholdEdit = edit.changes.conditions?.length === rule.conditions.length;
  return distance + (isThresholdEdit ? 0 : 10) + (isUsefulShare(share) ? 0 : 20);
}

async function chooseEdit(rule: AlertRule, matchSet: MatchSet, direction: Direction) {
  const listEdits = direction === 'loosen' ? listLooseningEdits : listTighteningEdits;
  let best: { edit: Edit; share: number; cost: number } | undefined;
  const edits = selectUsefulEdits(rule, listEdits(rule, matchSet.matches));
  for (const { edit, trial } of await matchSet.runEditTrials(rule, edits)) {
    const share = trial.triggeredMatchShare;
    const cost = computeEditCost(rule, edit, share, direction);
    if (!best || cost < best.cost) best = { edit, share, cost };
  }
  return best;
}

/** The edits that bring an alert which almost never, or almost always, fires to a useful frequency. Empty when none do. */
export async function findFrequencyFix(
  rule: AlertRule,
  matchSet: MatchSet,
  firstDirection: Direction,
): Promise<Edit[]> {
  const edits: Edit[] = [];
  let direction = firstDirection;
  while (edits.length < MAX_EDIT_COUNT) {
    const choice = await chooseEdit(edits.reduce(applyEdit, rule), matchSet, direction);
    if (!choice) break;
    edits.push(choice.edit);
    if (isUsefulShare(choice.share)) return edits;
    direction = choice.share < MIN_USEFUL_SHARE ? 'loosen' : 'tighten';
  }
  return [];
}
