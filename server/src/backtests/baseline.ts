import { LAST_MINUTE, MAX_ADDED_MINUTE } from '../timeline/matchClock.js';
import type { Timeline } from '../timeline/timeline.js';
import { computeOutcomeFlags, OUTCOME_UNKNOWN, type OutcomeName } from '../triggers/outcomes.js';
import type { HistoricalMatch } from './matchQueries.js';

const CLOCK_KEY_COUNT = (LAST_MINUTE + 1) * (MAX_ADDED_MINUTE + 1);

export interface ScannedMatch extends HistoricalMatch {
  outcomeFlags: Record<OutcomeName, Uint8Array>;
}

export function createPerOutcome<Value>(create: (outcome: OutcomeName) => Value): Record<OutcomeName, Value> {
  return { goal: create('goal'), corner: create('corner'), card: create('card') };
}

export function toScannedMatch(match: HistoricalMatch): ScannedMatch {
  const outcomeFlags = createPerOutcome(outcome => computeOutcomeFlags(match.timeline, outcome));
  return { outcomeFlags, ...match };
}

/** A small integer that is equal for equal match times. */
export function getClockKey({ minutes, addedMinutes }: Timeline, index: number): number {
  return (addedMinutes[index] ?? 0) * (LAST_MINUTE + 1) + (minutes[index] ?? 0);
}

/** How often one outcome follows each match time, over all matches. */
export class Baseline {
  private readonly snapshotCounts = new Int32Array(CLOCK_KEY_COUNT);
  private readonly followedCounts = new Int32Array(CLOCK_KEY_COUNT);

  constructor(private readonly outcome: OutcomeName) {}

  addMatch({ timeline, outcomeFlags }: ScannedMatch): void {
    const flags = outcomeFlags[this.outcome];
    for (let index = 0; index < flags.length; index++) {
      const flag = flags[index] ?? OUTCOME_UNKNOWN;
      if (flag === OUTCOME_UNKNOWN) continue;
      const key = getClockKey(timeline, index);
      this.snapshotCounts[key] = (this.snapshotCounts[key] ?? 0) + 1;
      this.followedCounts[key] = (this.followedCounts[key] ?? 0) + flag;
    }
  }

  getRate(clockKey: number): number {
    return (this.followedCounts[clockKey] ?? 0) / (this.snapshotCounts[clockKey] ?? 0);
  }
}
