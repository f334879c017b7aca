import { METRICS } from './metrics.js';
import type { Condition } from './schemas.js';

interface ConditionProblem {
  field: keyof Condition;
  /** Shown beside the field in the builder. */
  message: string;
}

const MAX_LEVEL = 100;

/** Momentum spans -100 to 100, so a rise or a lead can reach twice the maximum. */
function getMaxValue({ metric, op, relativeToOpponent }: Condition): number {
  const { kind } = METRICS[metric];
  if (kind === 'count' || kind === 'form') return Infinity;
  return metric === 'momentum' && (op === 'deltaGte' || relativeToOpponent) ? 2 * MAX_LEVEL : MAX_LEVEL;
}

/** The rules that span several fields of one condition. */
export function findConditionProblems(condition: Condition): ConditionProblem[] {
  const { metric, side, op, value, windowMin, relativeToOpponent } = condition;
  const { kind, label } = METRICS[metric];
  const problems: ConditionProblem[] = [];

  if (value > getMaxValue(condition)) {
    problems.push({
      field: 'value',
      message: `The value for ${label} can’t be above ${getMaxValue(condition)}.`,
    });
  }
  if (side === 'total' && kind === 'percentage') {
    problems.push({ field: 'side', message: `Choose a team for ${label}: it has no total.` });
  }
  if (side === 'total' && relativeToOpponent) {
    problems.push({ field: 'relativeToOpponent', message: 'Choose a team to compare with its opponent.' });
  }
  if (kind === 'form' && op === 'deltaGte') {
    problems.push({ field: 'op', message: 'Form doesn’t change during a match.' });
  } else if (op === 'deltaGte' && !windowMin) {
    problems.push({ field: 'windowMin', message: 'Choose a window to measure the rise over.' });
  }
  if (kind === 'form' && windowMin) {
    problems.push({ field: 'windowMin', message: 'Form covers the last 5 matches and takes no window.' });
  }
  if (kind === 'percentage' && windowMin && op !== 'deltaGte') {
    problems.push({ field: 'windowMin', message: `A window works for ${label} only with “Rises by”.` });
  }
  return problems;
}
