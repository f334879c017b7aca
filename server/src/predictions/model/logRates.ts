import type { Market } from '../../matches/market.js';
import { clamp } from './clamp.js';
import { getDifference, getImpliedProbabilities, type SidePair } from './outcomes.js';
import { getOutcomeProbabilities, KICKOFF_SCORE } from './scoreDistribution.js';

/** log homeRate = scoring + supremacy; log awayRate = scoring - supremacy. */
export interface LogRates {
  supremacy: number;
  scoring: number;
}

const MAX_SUPREMACY = 1.5;
const MIN_SCORING = -0.7;
const MAX_SCORING = 0.65;

const MARKET_DRAW_WEIGHT = 1.1;
const SOLVER_ITERATION_COUNT = 20;
const SUPREMACY_STEP = 0.35;
const SCORING_STEP = 0.6;

/** Keeps outliers and mistyped prices from producing rates that no football match has. */
function clampLogRates({ supremacy, scoring }: LogRates): LogRates {
  return {
    supremacy: clamp(supremacy, -MAX_SUPREMACY, MAX_SUPREMACY),
    scoring: clamp(scoring, MIN_SCORING, MAX_SCORING),
  };
}

export function toGoalRates(logRates: LogRates): SidePair {
  const { supremacy, scoring } = clampLogRates(logRates);
  return { home: Math.exp(scoring + supremacy), away: Math.exp(scoring - supremacy) };
}

/**
 * Finds the log rates that reproduce the market's probabilities. The steps are fixed and damped, because
 * Newton's method diverges on lopsided prices.
 */
export function solveMarketLogRates(prices: Market): LogRates {
  const target = getImpliedProbabilities(prices);
  let logRates: LogRates = { supremacy: 0, scoring: 0.25 };
  for (let iteration = 0; iteration < SOLVER_ITERATION_COUNT; iteration++) {
    const current = getOutcomeProbabilities({
      score: KICKOFF_SCORE,
      rates: toGoalRates(logRates),
      drawWeight: MARKET_DRAW_WEIGHT,
    });
    const marginError = Math.atanh(getDifference(target)) - Math.atanh(getDifference(current));
    const drawError = Math.log(current.draw / target.draw);
    logRates = clampLogRates({
      supremacy: logRates.supremacy + SUPREMACY_STEP * marginError,
      scoring: logRates.scoring + SCORING_STEP * drawError,
    });
  }
  return logRates;
}
