import { createForecast, type Forecast } from './forecast.js';
import type { MatchResult } from './matchResult.js';
import { PRE_MATCH_PARAMETERS } from './parameters.js';
import { createLeagueRatings, DAY_MS, type Fixture, type LeagueRatings } from './ratings.js';
import { applyResult } from './ratingUpdate.js';

const MATCH_DURATION_MS = 3 * 3_600_000;

/**
 * Only matches that kicked off before this time may inform a forecast. The match's own UTC day is excluded,
 * because results files often have no kickoff times.
 */
export function getResultCutoffMs(kickoffMs: number): number {
  return Math.min(kickoffMs - (kickoffMs % DAY_MS), kickoffMs - MATCH_DURATION_MS);
}

/** The home id breaks ties, so that the order of a file's rows never changes a rating. */
function sortByKickoff<T extends Fixture>(fixtures: readonly T[]): T[] {
  return fixtures.toSorted(
    (a, b) => a.kickoffMs - b.kickoffMs || Number(a.homeId > b.homeId) - Number(a.homeId < b.homeId),
  );
}

/** Forecasts one league's fixtures, each from the results before it. `ratings` includes every result. */
export function walkForward<T extends Fixture>(
  results: readonly MatchResult[],
  fixtures: readonly T[],
  parameters = PRE_MATCH_PARAMETERS,
): { forecasts: { fixture: T; forecast: Forecast }[]; ratings: LeagueRatings } {
  const ratings = createLeagueRatings(parameters);
  const pendingResults = sortByKickoff(results).reverse();
  const applyResultsBefore = (cutoffMs: number) => {
    for (let next = pendingResults.at(-1); next && next.kickoffMs < cutoffMs; next = pendingResults.at(-1)) {
      applyResult(ratings, next, parameters);
      pendingResults.pop();
    }
  };
  const forecasts = sortByKickoff(fixtures).map(fixture => {
    applyResultsBefore(getResultCutoffMs(fixture.kickoffMs));
    return { fixture, forecast: createForecast(ratings, fixture, parameters) };
  });
  applyResultsBefore(Infinity);
  return { forecasts, ratings };
}

export function computeRatings(results: readonly MatchResult[]): LeagueRatings {
  return walkForward(results, []).ratings;
}
