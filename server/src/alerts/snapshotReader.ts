import { computeMeasure, getHomeLead, type EvaluatedMatch, type Measure } from './measures.js';
import { getScoreStateMask } from './scoreStates.js';

let lastSnapshotId = 0;

/** One snapshot of one match. It computes each measure once, however many rules ask for it. */
export class SnapshotReader {
  index = 0;
  minute = 0;
  homeLead = NaN;
  scoreStateMask = 0;
  /** Unique across readers, which share each measure's memo. */
  private snapshotId = 0;

  constructor(
    public match: EvaluatedMatch,
    index: number,
  ) {
    this.moveTo(match, index);
  }

  moveTo(match: EvaluatedMatch, index: number): void {
    this.match = match;
    this.index = index;
    this.minute = match.timeline.minutes[index] ?? 0;
    this.homeLead = getHomeLead(match.timeline, index);
    this.scoreStateMask = getScoreStateMask(this.homeLead, match.favourite);
    this.snapshotId = ++lastSnapshotId;
  }

  readMeasure(measure: Measure): number {
    const { memo } = measure;
    if (memo.snapshotId !== this.snapshotId) {
      memo.snapshotId = this.snapshotId;
      memo.value = computeMeasure(this.match, measure, this.index);
    }
    return memo.value;
  }
}
