import { METRICS, type Metric } from '../alerts/metrics.js';
import { getLastIndex, readValue, type StatName, type Timeline } from '../timeline/timeline.js';
import type { TriggerOutcomes } from './schemas.js';

const OUTCOME_HORIZON_MINUTES = 15;
export const OUTCOME_UNKNOWN = -1;

export const OUTCOME_NAMES = ['goal', 'corner', 'card'] as const;
export type OutcomeName = (typeof OUTCOME_NAMES)[number];

const OUTCOME_METRICS: Record<OutcomeName, Metric> = {
  goal: 'goals',
  corner: 'corners',
  card: 'cards',
};
export const OUTCOME_STATS: StatName[] = OUTCOME_NAMES.flatMap(name => METRICS[OUTCOME_METRICS[name]].stats);

/** Both sides' count at each snapshot; NaN when unknown. */
function computeTotals({ minutes, stats }: Timeline, outcome: OutcomeName): number[] {
  const totals = new Array<number>(minutes.length).fill(0);
  for (const name of METRICS[OUTCOME_METRICS[outcome]].stats) {
    const { home, away } = stats[name];
    for (let index = 0; index < totals.length; index++) {
      totals[index] = (totals[index] ?? 0) + readValue(home, index) + readValue(away, index);
    }
  }
  return totals;
}

/** For each snapshot: 1 when the outcome followed within the horizon, 0 when it did not, else OUTCOME_UNKNOWN. */
export function computeOutcomeFlags(timeline: Timeline, outcome: OutcomeName): Int8Array {
  const { playingMinutes } = timeline;
  const totals = computeTotals(timeline, outcome);
  const flags = new Int8Array(totals.length);
  let endIndex = 0;
  for (let index = 0; index < flags.length; index++) {
    const endMinute = (playingMinutes[index] ?? 0) + OUTCOME_HORIZON_MINUTES;
    while (endIndex < flags.length - 1 && (playingMinutes[endIndex + 1] ?? 0) <= endMinute) endIndex++;
    const increase = (totals[endIndex] ?? NaN) - (totals[index] ?? NaN);
    flags[index] = Number.isNaN(increase) ? OUTCOME_UNKNOWN : increase > 0 ? 1 : 0;
  }
  return flags;
}

export function getTriggerOutcomes(
  timeline: Timeline,
  index: number,
  isMatchInPlay: boolean,
): TriggerOutcomes {
  const minutesSince =
    (timeline.playingMinutes[getLastIndex(timeline)] ?? 0) - (timeline.playingMinutes[index] ?? 0);
  const isHorizonOpen = isMatchInPlay && minutesSince < OUTCOME_HORIZON_MINUTES;
  function getStatus(outcome: OutcomeName): TriggerOutcomes[OutcomeName] {
    const flag = computeOutcomeFlags(timeline, outcome)[index] ?? OUTCOME_UNKNOWN;
    if (flag === OUTCOME_UNKNOWN) return 'noData';
    if (flag === 1) return 'happened';
    return isHorizonOpen ? 'pending' : 'didNotHappen';
  }
  return { goal: getStatus('goal'), corner: getStatus('corner'), card: getStatus('card') };
}
