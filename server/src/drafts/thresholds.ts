import type { Metric } from '../alerts/metrics.js';
import type { Side } from './terms.js';
import { TRAITS_BY_METRIC } from './vocabulary/metricTraits.js';

/** One team's share of a match total that would count as "lots". */
const TEAM_SHARE = 0.7;
/** A spell this long with a whole match's "lots" in it would be three times the busy rate. */
const BUSY_SPELL_MINUTES = 30;
const MIN_WINDOWED_COUNT = 2;

function getSideShare(metric: Metric, side: Side): number {
  return TRAITS_BY_METRIC[metric].defaultSide === 'total' && side !== 'total' ? TEAM_SHARE : 1;
}

/** The value that "lots of" or "high" stands for. */
export function getHighThreshold(metric: Metric, side: Side, windowMin?: number): number {
  const { high, scale } = TRAITS_BY_METRIC[metric];
  const matchThreshold = high * getSideShare(metric, side);
  if (windowMin === undefined || scale === 'level') return Math.round(matchThreshold);
  return Math.max(MIN_WINDOWED_COUNT, Math.round((matchThreshold * windowMin) / BUSY_SPELL_MINUTES));
}

/** The value that "few" or "low" stands for. */
export function getLowThreshold(metric: Metric, side: Side, windowMin?: number): number {
  const { low, scale } = TRAITS_BY_METRIC[metric];
  return windowMin !== undefined && scale === 'count' ? 1 : Math.floor(low * getSideShare(metric, side));
}

const SHARP_RISE_BY_METRIC: Partial<Record<Metric, number>> = {
  pressure: 25,
  momentum: 40,
  possession: 5,
  winProbability: 20,
};

/** The value that "surges" or "swings" stands for. */
export function getSharpRise(metric: Metric, side: Side, windowMin: number): number {
  return SHARP_RISE_BY_METRIC[metric] ?? getHighThreshold(metric, side, windowMin);
}
