import { OUTCOME_UNKNOWN, type OutcomeName } from '../triggers/outcomes.js';
import { getClockKey, type Baseline, type ScannedMatch } from './baseline.js';
import type { OutcomeReport } from './schemas.js';

export const MIN_TRIGGER_COUNT = 30;
const Z_95 = 1.96;

/** One outcome after one rule's triggers. Triggers are grouped by match, because those of one match are correlated. */
export class OutcomeSample {
  readonly triggerCounts: number[] = [];
  readonly followedCounts: number[] = [];
  private readonly clockKeys: number[] = [];

  constructor(
    private readonly outcome: OutcomeName,
    private readonly baseline: Baseline,
  ) {}

  addMatch({ timeline, outcomeFlags }: ScannedMatch, triggerIndexes: number[]): void {
    let triggerCount = 0;
    let followedCount = 0;
    for (const index of triggerIndexes) {
      const flag = outcomeFlags[this.outcome][index] ?? OUTCOME_UNKNOWN;
      if (flag === OUTCOME_UNKNOWN) continue;
      triggerCount++;
      followedCount += flag;
      this.clockKeys.push(getClockKey(timeline, index));
    }
    this.triggerCounts.push(triggerCount);
    this.followedCounts.push(followedCount);
  }

  /** Call once the baseline holds every match. */
  estimateLift(): LiftEstimate {
    let keyIndex = 0;
    const expectedCounts = this.triggerCounts.map(count => {
      let expectedCount = 0;
      for (const end = keyIndex + count; keyIndex < end; keyIndex++) {
        expectedCount += this.baseline.getRate(this.clockKeys[keyIndex] ?? 0);
      }
      return expectedCount;
    });
    const triggerCount = this.clockKeys.length;
    const followedCount = sum(this.followedCounts);
    const rate = followedCount / triggerCount;
    const baselineRate = sum(expectedCounts) / triggerCount;
    const lift = rate - baselineRate;
    const matchErrors = this.triggerCounts.map((count, index) => {
      const excessCount = (this.followedCounts[index] ?? 0) - (expectedCounts[index] ?? 0);
      return (excessCount - count * lift) / triggerCount;
    });
    return { triggerCount, followedCount, rate, baselineRate, lift, matchErrors };
  }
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
  matchErrors: number[];
}

function sum(values: number[]): number {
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
  const variance = sum(matchErrors.map(error => error ** 2));
  const independentCount = (rate * (1 - rate)) / variance;
  const sampleSize = independentCount > 0 ? Math.min(independentCount, triggerCount) : triggerCount;
  const [intervalLow, intervalHigh] = computeWilsonInterval(rate, sampleSize);
  const verdict = getVerdict(estimate, intervalLow, intervalHigh);
  return { triggerCount, followedCount, rate, intervalLow, intervalHigh, baselineRate, verdict };
}

/** How much more lift `edited` has than `original`, measured on the same matches. */
export function compareLifts(original: LiftEstimate, edited: LiftEstimate): { gain: number; zScore: number } {
  const gain = edited.lift - original.lift;
  const variance = sum(
    edited.matchErrors.map((error, index) => (error - (original.matchErrors[index] ?? 0)) ** 2),
  );
  return { gain, zScore: variance > 0 ? gain / Math.sqrt(variance) : 0 };
}
