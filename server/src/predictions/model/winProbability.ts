import { FULL_TIME_MINUTE } from '../../timeline/matchClock.js';
import { UNKNOWN, type StatName, type StatSeries, type Timeline } from '../../timeline/timeline.js';
import type { Forecast } from './forecast.js';
import { getLiveProbabilities } from './inPlay.js';
import { readMatchState } from './matchState.js';
import type { OutcomeProbabilities } from './outcomes.js';
import { IN_PLAY_PARAMETERS } from './parameters.js';

export const MODEL_STAT_NAMES: StatName[] = [
  'goals',
  'red',
  'shotsOn',
  'shotsOff',
  'dangerousAttacks',
  'possession',
  'pressure',
];

/** Reads the snapshot at `index` and no other. Null in extra time, and when the score is unknown. */
export function getSnapshotProbabilities(
  forecast: Forecast,
  timeline: Timeline,
  index: number,
  parameters = IN_PLAY_PARAMETERS,
): OutcomeProbabilities | null {
  const state = readMatchState(timeline, index);
  if (!state || state.minute > FULL_TIME_MINUTE) return null;
  return getLiveProbabilities(forecast, state, parameters);
}

/** The `winProbability` alert metric, in whole percent. */
export function computeWinProbability(forecast: Forecast, timeline: Timeline): StatSeries {
  const { length } = timeline.minutes;
  const series = { home: new Int16Array(length), away: new Int16Array(length) };
  for (let index = 0; index < length; index++) {
    const probabilities = getSnapshotProbabilities(forecast, timeline, index);
    series.home[index] = probabilities ? Math.round(100 * probabilities.home) : UNKNOWN;
    series.away[index] = probabilities ? Math.round(100 * probabilities.away) : UNKNOWN;
  }
  return series;
}
