import { listFactors, type TeamNames } from './factors.js';
import { getPreMatchDistribution, type Forecast } from './model/forecast.js';
import { getLiveDistribution, projectLiveTotals } from './model/inPlay.js';
import { getCards, type MatchState } from './model/matchState.js';
import { getLikeliestOutcome, getSum, toProbabilityFields } from './model/outcomes.js';
import {
  getExpectedGoals,
  getLikeliestScore,
  getOutcomeProbabilities,
  type ScoreDistribution,
} from './model/scoreDistribution.js';
import { composeRationale, getConfidence } from './rationale.js';
import type { PredictionContent } from './schemas.js';

function roundProjection(value: number): number {
  return Math.round(value * 100) / 100;
}

/** `state` is null before kickoff. */
export function getDistribution(forecast: Forecast, state: MatchState | null): ScoreDistribution {
  return state ? getLiveDistribution(forecast, state) : getPreMatchDistribution(forecast);
}

function getCurrentCounts(state: MatchState): PredictionContent['current'] {
  const cards = getCards(state);
  return {
    homeScore: state.score.home,
    awayScore: state.score.away,
    corners: state.corners && getSum(state.corners),
    cards: cards && getSum(cards),
  };
}

/** A pre-match prediction when `state` is null, otherwise a live one. */
export function createPrediction(
  forecast: Forecast,
  state: MatchState | null,
  names: TeamNames,
): PredictionContent {
  const distribution = getDistribution(forecast, state);
  const probabilities = getOutcomeProbabilities(distribution);
  const likeliestOutcome = getLikeliestOutcome(probabilities);
  const score = getLikeliestScore(distribution, likeliestOutcome);
  const totals = state ? projectLiveTotals(forecast, state) : forecast;
  const factors = listFactors(forecast, state, distribution, names);
  return {
    ...toProbabilityFields(probabilities),
    likeliestOutcome,
    projScore: `${score.home}-${score.away}`,
    xGoals: roundProjection(getExpectedGoals(distribution)),
    xCards: roundProjection(totals.cards),
    xCorners: roundProjection(totals.corners),
    ...getConfidence(probabilities, { isWellRated: forecast.isWellRated, isLive: state !== null }),
    rationale: composeRationale(probabilities, factors, state, names),
    factors,
    minute: state?.minute ?? null,
    addedMinute: state?.addedMinute ?? null,
    current: state && getCurrentCounts(state),
  };
}
