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
const MAX_EDIT_COUNT = 8;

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
  // A rare event has no useful quantile above 0, so the lowest threshold that means something is tried too.
  const values = [...THRESHOLD_SHARES.flatMap(share => peaks[Math.floor(share * peaks.length)] ?? []), 1];
  return values
    .filter(value =>
      shouldRaise
        ? value > condition.value
        : value < condition.value && (value > 0 || condition.op === 'lte'),
    )
    .map(value => createConditionEdit(rule, condition, { value }));
}

/** The edits of the most frequent blocker come first, so that they win when no single edit makes the alert fire. */
function listLooseningEdits(rule: AlertRule, matches: EvaluatedMatch[]): Edit[] {
  const blockerEdits = rankBlockers(rule, matches).flatMap(({ conditionIndex }) => {
    const condition = rule.conditions[conditionIndex ?? -1];
    if (!condition) return [createScoreStateEdit('any')];
    return [...listThresholdEdits(rule, condition, matches, 'loosen'), createRemovalEdit(rule, condition)];
  });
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

/** Lower is better. A new threshold keeps the alert's idea, so it is preferred to any other useful edit. */
function computeEditCost(rule: AlertRule, edit: Edit, share: number, direction: Direction): number {
  const distance = Math.abs(Math.log((share + 0.001) / TARGET_SHARES[direction]));
  if (!isUsefulShare(share)) return 20 + distance;
  return edit.changes.conditions?.length === rule.conditions.length ? distance : 10 + distance;
}

async function chooseEdit(rule: AlertRule, matchSet: MatchSet, direction: Direction) {
  const listEdits = direction === 'loosen' ? listLooseningEdits : listTighteningEdits;
  let best: { edit: Edit; share: number; cost: number } | undefined;
  for (const edit of selectUsefulEdits(rule, listEdits(rule, matchSet.matches))) {
    const { triggeredMatchShare: share } = await matchSet.runTrial(applyEdit(rule, edit));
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
