import { getOpponent } from '../timeline/sides.js';
import {
  readValue,
  type StatName,
  type StatSeries,
  type TeamSide,
  type Timeline,
} from '../timeline/timeline.js';
import { AT_KICKOFF, findWindowStart, IN_FEED_GAP } from '../timeline/windows.js';
import { METRICS, type Metric } from './metrics.js';
import type { Condition } from './schemas.js';

/** All that a rule may read about a match. */
export interface EvaluatedMatch {
  leagueId: string;
  favourite: TeamSide | null;
  formPoints: Record<TeamSide, number | null>;
  timeline: Timeline;
}

export type MeasureSide = Exclude<Condition['side'], 'either'>;

/** The number that a condition compares with its value. Equal measures are one shared object. */
export interface Measure {
  metric: Metric;
  isCount: boolean;
  /** The metric is the sum of these stats; form has none. */
  statName: StatName | undefined;
  extraStatName: StatName | undefined;
  side: MeasureSide;
  /** 0 is no window. */
  windowMin: number;
  aggregate: 'current' | 'change' | 'count' | 'fullWindowCount' | 'mean';
  relativeToOpponent: boolean;
  /** SnapshotReader's memo of the last value computed. */
  memo: { snapshotId: number; value: number };
}

/** The value of a measure whose side names no team, such as `leading` in a draw. Unknown values are NaN. */
const NO_TEAM = -Infinity;

const measuresByKey = new Map<string, Measure>();

function getAggregate({ metric, op, windowMin }: Condition): Measure['aggregate'] {
  if (!windowMin) return 'current';
  if (op === 'deltaGte') return 'change';
  if (METRICS[metric].kind !== 'count') return 'mean';
  return op === 'gte' ? 'count' : 'fullWindowCount';
}

export function getMeasure(condition: Condition, side: MeasureSide): Measure {
  const { metric, relativeToOpponent = false } = condition;
  const windowMin = condition.windowMin ?? 0;
  const aggregate = getAggregate(condition);
  const key = `${metric} ${side} ${windowMin} ${aggregate} ${relativeToOpponent}`;
  let measure = measuresByKey.get(key);
  if (!measure) {
    const {
      kind,
      stats: [statName, extraStatName],
    } = METRICS[metric];
    const isCount = kind === 'count';
    const memo = { snapshotId: 0, value: NaN };
    measure = {
      metric,
      isCount,
      statName,
      extraStatName,
      side,
      windowMin,
      aggregate,
      relativeToOpponent,
      memo,
    };
    measuresByKey.set(key, measure);
  }
  return measure;
}

/** Home goals minus away goals; NaN when unknown. */
export function getHomeLead({ stats }: Timeline, index: number): number {
  return readValue(stats.goals.home, index) - readValue(stats.goals.away, index);
}

function findLeader(timeline: Timeline, index: number): TeamSide | null {
  const homeLead = getHomeLead(timeline, index);
  if (homeLead > 0) return 'home';
  return homeLead < 0 ? 'away' : null;
}

export function findTeam(
  match: EvaluatedMatch,
  side: Exclude<MeasureSide, 'total'>,
  index: number,
): TeamSide | null {
  if (side === 'home' || side === 'away') return side;
  const team =
    side === 'favourite' || side === 'underdog' ? match.favourite : findLeader(match.timeline, index);
  return team && (side === 'underdog' || side === 'trailing') ? getOpponent(team) : team;
}

type Subject = TeamSide | 'total';

function readSeries({ home, away }: StatSeries, subject: Subject, index: number): number {
  if (subject === 'total') return readValue(home, index) + readValue(away, index);
  return readValue(subject === 'home' ? home : away, index);
}

/** `series` and `extraSeries` are the metric's one or two stats, which the caller looks up once. */
function readMetric(
  metric: Metric,
  series: StatSeries,
  extraSeries: StatSeries | undefined,
  subject: Subject,
  index: number,
): number {
  if (subject === 'total' && metric === 'momentum') return Math.abs(readValue(series.home, index));
  const value = readSeries(series, subject, index);
  if (subject === 'total' && metric === 'pressure') return value / 2;
  return extraSeries ? value + readSeries(extraSeries, subject, index) : value;
}

function readFormPoints({ formPoints }: EvaluatedMatch, subject: Subject): number {
  return subject === 'total'
    ? (formPoints.home ?? NaN) + (formPoints.away ?? NaN)
    : (formPoints[subject] ?? NaN);
}

function aggregateValue(match: EvaluatedMatch, measure: Measure, subject: Subject, index: number): number {
  const { metric, aggregate, windowMin, statName, extraStatName } = measure;
  const { playingMinutes, stats } = match.timeline;
  if (!statName) return readFormPoints(match, subject);
  const series = stats[statName];
  const extraSeries = extraStatName && stats[extraStatName];

  const currentValue = readMetric(metric, series, extraSeries, subject, index);
  if (aggregate === 'current') return currentValue;

  const startIndex = findWindowStart(playingMinutes, index, windowMin);
  const isWindowPartial = (playingMinutes[index] ?? 0) < windowMin;
  if (startIndex === IN_FEED_GAP) return NaN;
  if (isWindowPartial && (aggregate === 'mean' || aggregate === 'fullWindowCount')) return NaN;

  if (aggregate === 'mean') {
    let sum = currentValue;
    for (let sampleIndex = startIndex + 1; sampleIndex < index; sampleIndex++) {
      sum += readMetric(metric, series, extraSeries, subject, sampleIndex);
    }
    return sum / (index - startIndex);
  }

  const kickoffValue = measure.isCount ? 0 : NaN;
  const startValue =
    startIndex === AT_KICKOFF ? kickoffValue : readMetric(metric, series, extraSeries, subject, startIndex);
  // A correction can lower a count, but a window never holds fewer than 0 events.
  return aggregate === 'change' ? currentValue - startValue : Math.max(currentValue - startValue, 0);
}

/** Reads no snapshot after `index`. */
export function computeMeasure(match: EvaluatedMatch, measure: Measure, index: number): number {
  if (measure.side === 'total') return aggregateValue(match, measure, 'total', index);
  const team = findTeam(match, measure.side, index);
  if (!team) return NO_TEAM;
  const value = aggregateValue(match, measure, team, index);
  return measure.relativeToOpponent
    ? value - aggregateValue(match, measure, getOpponent(team), index)
    : value;
}
