import { METRICS, type Metric } from '../alerts/metrics.js';
import {
  getLastIndex,
  readValue,
  type StatName,
  type StatSeries,
  type Timeline,
} from '../timeline/timeline.js';
import type { TriggerOutcomes } from './schemas.js';

const OUTCOME_HORIZON_MINUTES = 15;
export const OUTCOME_UNKNOWN = 2;

export const OUTCOME_NAMES = ['goal', 'corner', 'card'] as const;
export type OutcomeName = (typeof OUTCOME_NAMES)[number];

const OUTCOME_METRICS: Record<OutcomeName, Metric> = {
  goal: 'goals',
  corner: 'corners',
  card: 'cards',
};
export const OUTCOME_STATS: StatName[] = OUTCOME_NAMES.flatMap(name => METRICS[OUTCOME_METRICS[name]].stats);

/** How much both sides' count grew between two snapshots; NaN when unknown. */
function countBetween({ home, away }: StatSeries, startIndex: number, endIndex: number): number {
  return (
    readValue(home, endIndex) +
    readValue(away, endIndex) -
    readValue(home, startIndex) -
    readValue(away, startIndex)
  );
}

/** For each snapshot: 1 when the outcome followed within the horizon, 0 when it did not, else OUTCOME_UNKNOWN. */
export function computeOutcomeFlags({ playingMinutes, stats }: Timeline, outcome: OutcomeName): Uint8Array {
  const [statName, extraStatName] = METRICS[OUTCOME_METRICS[outcome]].stats;
  if (!statName) throw new RangeError(`outcome=${outcome} has no stat`);
  const series = stats[statName];
  const extraSeries = extraStatName && stats[extraStatName];
  // A slice of Node's buffer pool is much cheaper than an array of its own, and every byte is written below.
  const flags = Buffer.allocUnsafe(playingMinutes.length);
  let endIndex = 0;
  for (let index = 0; index < flags.length; index++) {
    const endMinute = (playingMinutes[index] ?? 0) + OUTCOME_HORIZON_MINUTES;
    while (endIndex < flags.length - 1 && (playingMinutes[endIndex + 1] ?? 0) <= endMinute) endIndex++;
    const increase =
      countBetween(series, index, endIndex) + (extraSeries ? countBetween(extraSeries, index, endIndex) : 0);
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
