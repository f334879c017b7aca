import { readValue, type TeamSide, type Timeline } from '../timeline/timeline.js';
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
  id: number;
  metric: Metric;
  definition: (typeof METRICS)[Metric];
  side: MeasureSide;
  /** 0 is no window. */
  windowMin: number;
  aggregate: 'current' | 'change' | 'count' | 'fullWindowCount' | 'mean';
  relativeToOpponent: boolean;
}

/** The value of a measure whose side names no team, such as `leading` in a draw. Unknown values are NaN. */
export const NO_TEAM = -Infinity;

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
    const definition = METRICS[metric];
    measure = { id: measuresByKey.size, metric, definition, side, windowMin, aggregate, relativeToOpponent };
    measuresByKey.set(key, measure);
  }
  return measure;
}

function getOpponent(side: TeamSide): TeamSide {
  return side === 'home' ? 'away' : 'home';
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

function readTeamValue(
  match: EvaluatedMatch,
  { definition }: Measure,
  team: TeamSide,
  index: number,
): number {
  if (definition.kind === 'form') return match.formPoints[team] ?? NaN;
  let sum = 0;
  for (const name of definition.stats) {
    const series = match.timeline.stats[name];
    sum += readValue(team === 'home' ? series.home : series.away, index);
  }
  return sum;
}

function readSubjectValue(
  match: EvaluatedMatch,
  measure: Measure,
  subject: TeamSide | 'total',
  index: number,
): number {
  if (subject !== 'total') return readTeamValue(match, measure, subject, index);
  const homeValue = readTeamValue(match, measure, 'home', index);
  if (measure.metric === 'momentum') return Math.abs(homeValue);
  const sum = homeValue + readTeamValue(match, measure, 'away', index);
  return measure.metric === 'pressure' ? sum / 2 : sum;
}

function aggregateValue(
  match: EvaluatedMatch,
  measure: Measure,
  subject: TeamSide | 'total',
  index: number,
): number {
  const { aggregate, windowMin, definition } = measure;
  if (aggregate === 'current') return readSubjectValue(match, measure, subject, index);

  const { playingMinutes } = match.timeline;
  const startIndex = findWindowStart(playingMinutes, index, windowMin);
  const isWindowPartial = (playingMinutes[index] ?? 0) < windowMin;
  if (startIndex === IN_FEED_GAP) return NaN;
  if (isWindowPartial && (aggregate === 'mean' || aggregate === 'fullWindowCount')) return NaN;

  if (aggregate === 'mean') {
    let sum = 0;
    for (let sampleIndex = startIndex + 1; sampleIndex <= index; sampleIndex++) {
      sum += readSubjectValue(match, measure, subject, sampleIndex);
    }
    return sum / (index - startIndex);
  }

  const kickoffValue = definition.kind === 'count' ? 0 : NaN;
  const startValue =
    startIndex === AT_KICKOFF ? kickoffValue : readSubjectValue(match, measure, subject, startIndex);
  const change = readSubjectValue(match, measure, subject, index) - startValue;
  // A correction can lower a count, but a window never holds fewer than 0 events.
  return aggregate === 'change' ? change : Math.max(change, 0);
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
