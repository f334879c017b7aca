import { OUTCOME_NAMES, OUTCOME_UNKNOWN, type OutcomeName } from '../triggers/outcomes.js';
import { createPerOutcome, getClockKey, type Baseline, type ScannedMatch } from './baseline.js';
import type { OutcomeReport } from './schemas.js';

export const MIN_TRIGGER_COUNT = 30;
const Z_95 = 1.96;

/** One rule's triggers over a sequence of matches, as one compact column per field. */
export class TriggerLog {
  matchCount = 0;
  triggeredMatchCount = 0;
  readonly matchNumbers: number[] = [];
  readonly clockKeys: number[] = [];
  readonly outcomeFlags = createPerOutcome((): number[] => []);

  addMatch({ timeline, outcomeFlags }: ScannedMatch, triggerIndexes: number[]): void {
    for (const index of triggerIndexes) {
      this.matchNumbers.push(this.matchCount);
      this.clockKeys.push(getClockKey(timeline, index));
      for (const outcome of OUTCOME_NAMES)
        this.outcomeFlags[outcome].push(outcomeFlags[outcome][index] ?? OUTCOME_UNKNOWN);
    }
    if (triggerIndexes.length > 0) this.triggeredMatchCount++;
    this.matchCount++;
  }
}

/** `baseline` must hold the same matches as `log`. Errors are summed by match, because a match's triggers are correlated. */
export function estimateLift(log: TriggerLog, outcome: OutcomeName, baseline: Baseline): LiftEstimate {
  const flags = log.outcomeFlags[outcome];
  const getBaselineRate = (index: number) => baseline.getRate(log.clockKeys[index] ?? 0);
  let triggerCount = 0;
  let followedCount = 0;
  let expectedCount = 0;
  flags.forEach((flag, index) => {
    if (flag === OUTCOME_UNKNOWN) return;
    triggerCount++;
    followedCount += flag;
    expectedCount += getBaselineRate(index);
  });
  const rate = followedCount / triggerCount;
  const baselineRate = expectedCount / triggerCount;
  const lift = rate - baselineRate;

  const matchErrors = new Float64Array(log.matchCount);
  flags.forEach((flag, index) => {
    if (flag === OUTCOME_UNKNOWN) return;
    const matchNumber = log.matchNumbers[index] ?? 0;
    matchErrors[matchNumber] =
      (matchErrors[matchNumber] ?? 0) + (flag - getBaselineRate(index) - lift) / triggerCount;
  });
  return { triggerCount, followedCount, rate, baselineRate, lift, matchErrors };
}

/** The rates are NaN without triggers. */
export interface LiftEstimate {
  triggerCount: number;
  followedCount: number;
  rate: number;
  baselineRate: number;
  /** `rate - baselineRate` */
  lift: number;
  /** Each match's contribution to the error of `lift`; their squares sum to its cluster-robust variance. */
  matchErrors: Float64Array;
}

function sumValues(values: Float64Array): number {
  return values.reduce((total, value) => total + value, 0);
}

function computeWilsonInterval(rate: number, sampleSize: number): [low: number, high: number] {
  const correction = Z_95 ** 2 / sampleSize;
  const center = (rate + correction / 2) / (1 + correction);
  const halfWidth = (Z_95 * Math.sqrt((rate * (1 - rate) + correction / 4) / sampleSize)) / (1 + correction);
  return [Math.max(center - halfWidth, 0), Math.min(center + halfWidth, 1)];
}

function getVerdict(
  { triggerCount, baselineRate }: LiftEstimate,
  low: number,
  high: number,
): OutcomeReport['verdict'] {
  if (triggerCount < MIN_TRIGGER_COUNT) return 'tooFew';
  if (low > baselineRate && baselineRate < 1) return 'above';
  return high < baselineRate && baselineRate > 0 ? 'below' : 'withinNoise';
}

export function toOutcomeReport(estimate: LiftEstimate): OutcomeReport | null {
  const { triggerCount, followedCount, rate, baselineRate, matchErrors } = estimate;
  if (triggerCount === 0) return null;
  // Correlated triggers carry the information of fewer independent ones.
  const variance = sumValues(matchErrors.map(error => error ** 2));
  const independentCount = (rate * (1 - rate)) / variance;
  const sampleSize = independentCount > 0 ? Math.min(independentCount, triggerCount) : triggerCount;
  const [intervalLow, intervalHigh] = computeWilsonInterval(rate, sampleSize);
  const verdict = getVerdict(estimate, intervalLow, intervalHigh);
  return { triggerCount, followedCount, rate, intervalLow, intervalHigh, baselineRate, verdict };
}

/** How much more lift `edited` has than `original`, measured on the same matches. */
export function compareLifts(original: LiftEstimate, edited: LiftEstimate): { gain: number; zScore: number } {
  const gain = edited.lift - original.lift;
  const variance = sumValues(
    edited.matchErrors.map((error, index) => (error - (original.matchErrors[index] ?? 0)) ** 2),
  );
  return { gain, zScore: variance > 0 ? gain / Math.sqrt(variance) : 0 };
}
