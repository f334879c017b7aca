import { createForecast } from '../../src/predictions/model/forecast.js';
import { toMatchResult } from '../../src/predictions/model/matchResult.js';
import { KICKOFF_STATE } from '../../src/predictions/model/matchState.js';
import { DAY_MS } from '../../src/predictions/model/ratings.js';
import { computeRatings } from '../../src/predictions/model/walkForward.js';

export const NAMES = { home: 'Arsenal', away: 'Chelsea' };

export function createFixture(day: number, homeId = 'a', awayId = 'b') {
  return { homeId, awayId, kickoffMs: Date.UTC(2025, 7, 1, 15) + day * DAY_MS };
}

export function createResult(day: number, home: number, away: number, overrides = {}) {
  return toMatchResult({
    ...createFixture(day),
    goals: { home, away },
    totals: {},
    market: null,
    ...overrides,
  });
}

/** `count` weekly matches between teams a and b, all with the same score. */
export function createResults(count: number, home: number, away: number, overrides = {}) {
  return Array.from({ length: count }, (_, week) => createResult(7 * week, home, away, overrides));
}

export function forecastAfter(results, fixture = createFixture(7 * results.length)) {
  return createForecast(computeRatings(results), fixture);
}

export function createState(minute: number, home = 0, away = 0, overrides = {}) {
  return { ...KICKOFF_STATE, minute, score: { home, away }, ...overrides };
}
