import { countShots } from '../matches/totals.js';
import { UNKNOWN, type Timeline } from '../timeline/timeline.js';
import type { SeasonMatch } from './queries.js';
import type { TeamMetrics } from './schemas.js';

function computeAverage(values: (number | null | undefined)[]): TeamMetrics['goals'] {
  const knownValues = values.filter(value => typeof value === 'number');
  if (knownValues.length === 0) return null;
  const sum = knownValues.reduce((total, value) => total + value, 0);
  return { perMatch: sum / knownValues.length, matchCount: knownValues.length };
}

function computeMeanPressure(values: Int16Array | undefined): number | undefined {
  let sum = 0;
  let knownCount = 0;
  for (const value of values ?? []) {
    if (value === UNKNOWN) continue;
    sum += value;
    knownCount++;
  }
  return knownCount > 0 ? sum / knownCount : undefined;
}

/** Each average covers only the matches for which its stat is known. */
export function computeTeamMetrics(
  teamId: string,
  results: SeasonMatch[],
  timelines: Map<string, Timeline>,
): TeamMetrics {
  const appearances = results
    .filter(({ homeId, awayId }) => homeId === teamId || awayId === teamId)
    .map(match => ({ match, side: match.homeId === teamId ? ('home' as const) : ('away' as const) }));
  return {
    goals: computeAverage(appearances.map(({ match, side }) => match[`${side}Score`])),
    shots: computeAverage(appearances.map(({ match, side }) => countShots(match.totals[side]))),
    corners: computeAverage(appearances.map(({ match, side }) => match.totals[side].corners)),
    pressure: computeAverage(
      appearances.map(({ match, side }) =>
        computeMeanPressure(timelines.get(match.id)?.stats.pressure[side]),
      ),
    ),
  };
}
