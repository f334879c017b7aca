import { getPreMatchDistribution, type Forecast } from '../../src/predictions/model/forecast.js';
import {
  getImpliedProbabilities,
  getOutcome,
  getSum,
  type OutcomeProbabilities,
} from '../../src/predictions/model/outcomes.js';
import type { MatchResult } from '../../src/predictions/model/matchResult.js';
import { getOutcomeProbabilities } from '../../src/predictions/model/scoreDistribution.js';
import type { DatasetMatch } from './dataset.js';
import { formatScores, getMean, type ScoredPrediction } from './scores.js';

export interface ScoredForecast extends ScoredPrediction {
  forecast: Forecast;
  result: MatchResult;
  marketProbabilities: OutcomeProbabilities | null;
}

export function scoreForecasts(forecasts: { fixture: DatasetMatch; forecast: Forecast }[]): ScoredForecast[] {
  const scored: ScoredForecast[] = [];
  for (const { fixture, forecast } of forecasts) {
    if (!fixture.result) continue;
    scored.push({
      forecast,
      result: fixture.result,
      probabilities: getOutcomeProbabilities(getPreMatchDistribution(forecast)),
      marketProbabilities: fixture.market && getImpliedProbabilities(fixture.market),
      outcome: getOutcome(fixture.result.goals),
    });
  }
  return scored;
}

/** Projected minus actual match totals, for the matches that have them. */
export function getTotalErrors(scored: ScoredForecast[]): Record<'goals' | 'corners' | 'cards', number[]> {
  const listErrors = (getError: (item: ScoredForecast) => number) =>
    scored.map(getError).filter(Number.isFinite);
  return {
    goals: listErrors(({ forecast, result }) => getSum(forecast.rates) - getSum(result.goals)),
    corners: listErrors(({ forecast, result }) => forecast.corners - (result.cornerCount ?? NaN)),
    cards: listErrors(({ forecast, result }) => forecast.cards - (result.cardCount ?? NaN)),
  };
}

export function formatPreMatchReport(scored: ScoredForecast[]): string {
  const marketPredictions = scored.flatMap(({ marketProbabilities, outcome }) =>
    marketProbabilities ? { probabilities: marketProbabilities, outcome } : [],
  );
  const totalLines = Object.entries(getTotalErrors(scored))
    .filter(([, errors]) => errors.length > 0)
    .map(([name, errors]) => `MAE of ${name}: ${getMean(errors, Math.abs).toFixed(4)}`);
  return [formatScores('Guru', scored), formatScores('Market', marketPredictions), ...totalLines].join('\n');
}
