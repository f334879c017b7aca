import { METRICS, type Metric } from '../alerts/metrics.js';
import { getLastIndex, type StatName, type Timeline } from '../timeline/timeline.js';
import { countSince } from '../timeline/windows.js';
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

/** For each snapshot: 1 when the outcome followed within the horizon, 0 when it did not, else OUTCOME_UNKNOWN. */
export function computeOutcomeFlags({ playingMinutes, stats }: Timeline, outcome: OutcomeName): Int8Array {
  const flags = new Int8Array(playingMinutes.length);
  const series = METRICS[OUTCOME_METRICS[outcome]].stats.map(name => stats[name]);
  let endIndex = 0;
  for (let index = 0; index < flags.length; index++) {
    const endMinute = (playingMinutes[index] ?? 0) + OUTCOME_HORIZON_MINUTES;
    while (endIndex < flags.length - 1 && (playingMinutes[endIndex + 1] ?? 0) <= endMinute) endIndex++;
    let increase = 0;
    for (const { home, away } of series)
      increase += countSince(home, index, endIndex) + countSince(away, index, endIndex);
    flags[index] = Number.isNaN(increase) ? OUTCOME_UNKNOWN : Number(increase > 0);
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
