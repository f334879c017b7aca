import { clamp } from './clamp.js';
import { getExpectedTotals, type Matchup } from './forecast.js';
import type { MatchResult } from './matchResult.js';
import { getSum } from './outcomes.js';
import type { PreMatchParameters } from './parameters.js';

/** The built-in league averages count as this many matches. */
const PRIOR_MATCH_COUNT = 30;
const CONVERSION_AVERAGE_RATE = 0.002;
const TEAM_SHOTS_RATE = 0.04;
/** Limits on what one unusual match, or a feed error, does to a rating. */
const MAX_CORNERS_ERROR = 4;
const MAX_CARDS_ERROR = 8;
const MAX_SHOTS_ERROR = 25;

function clampError(error: number, maximum: number): number {
  return clamp(error, -maximum, maximum);
}

function updateShots(
  { ratings: { averages }, home, away }: Matchup,
  { goals, shotsOn, shots }: MatchResult,
): void {
  if (!shotsOn || !shots) return;
  const error = clampError(getSum(shots) - averages.shots - home.shots - away.shots, MAX_SHOTS_ERROR);
  for (const team of [home, away]) team.shots += TEAM_SHOTS_RATE * error;
  averages.goals += CONVERSION_AVERAGE_RATE * (getSum(goals) - averages.goals);
  averages.shotsOn += CONVERSION_AVERAGE_RATE * (getSum(shotsOn) - averages.shotsOn);
  averages.shots += CONVERSION_AVERAGE_RATE * (getSum(shots) - averages.shots);
}

/** Updates the ratings behind the corner and card projections, in place. */
export function updateTotals(matchup: Matchup, result: MatchResult, parameters: PreMatchParameters): void {
  const { ratings, home, away } = matchup;
  const { averages } = ratings;
  const expected = getExpectedTotals(matchup, parameters);
  const leagueRate = Math.max(parameters.leagueAverageRate, 1 / (ratings.matchCount + PRIOR_MATCH_COUNT));
  if (result.cornerCount !== null) {
    const error = clampError(result.cornerCount - expected.corners, MAX_CORNERS_ERROR);
    const sameVenueStep = parameters.cornersRate * error;
    const otherVenueStep = parameters.otherVenueCornersRate * error;
    home.corners = { home: home.corners.home + sameVenueStep, away: home.corners.away + otherVenueStep };
    away.corners = { home: away.corners.home + otherVenueStep, away: away.corners.away + sameVenueStep };
    averages.corners += leagueRate * error;
  }
  if (result.cardCount !== null) {
    const error = clampError(result.cardCount - expected.cards, MAX_CARDS_ERROR);
    // Fouls are six times as frequent as cards, so they show a team's discipline sooner.
    const cardsFromFouls =
      result.foulCount === null ? expected.cards : (result.foulCount * averages.cards) / averages.fouls;
    const foulError = clampError(cardsFromFouls - expected.cards, MAX_CARDS_ERROR);
    for (const team of [home, away])
      team.cards += parameters.cardsRate * error + parameters.foulsRate * foulError;
    averages.cards += leagueRate * error;
  }
  if (result.foulCount !== null) averages.fouls += leagueRate * (result.foulCount - averages.fouls);
  updateShots(matchup, result);
}
