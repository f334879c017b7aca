import { computeMeasure, getHomeLead, type EvaluatedMatch, type Measure } from './measures.js';

/** One snapshot of one match. It computes each measure once, however many rules ask for it. */
export class SnapshotReader {
  index = 0;
  minute = 0;
  homeLead = NaN;
  /** `values[id]` belongs to the current snapshot while `versions[id]` equals `version`. */
  private version = 0;
  private readonly versions: number[] = [];
  private readonly values: number[] = [];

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
    this.version++;
  }

  readMeasure(measure: Measure): number {
    const { id } = measure;
    while (this.versions.length <= id) {
      this.versions.push(0);
      this.values.push(NaN);
    }
    if (this.versions[id] !== this.version) {
      this.versions[id] = this.version;
      this.values[id] = computeMeasure(this.match, measure, this.index);
    }
    return this.values[id] ?? NaN;
  }
}
