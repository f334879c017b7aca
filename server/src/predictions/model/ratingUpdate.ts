import { clamp } from './clamp.js';
import { addDrift, applyObservation } from './estimate.js';
import { FORM_MATCH_COUNT, getLogRates, getMatchup, MEETING_COUNT, type Matchup } from './forecast.js';
import { toGoalRates, type LogRates } from './logRates.js';
import type { MatchResult } from './matchResult.js';
import { getDifference, getSum } from './outcomes.js';
import type { PreMatchParameters } from './parameters.js';
import { getMeetingKey, type LeagueAverages, type LeagueRatings } from './ratings.js';
import { updateTotals } from './totalsUpdate.js';

/** Per match. Lets a league's home advantage follow changes such as matches without spectators. */
const HOME_ADVANTAGE_DRIFT = 0.001;
const LEAGUE_SCORING_DRIFT = 0.0005;
/** A newcomer's strength after this many matches informs the prior of later newcomers. */
const NEWCOMER_MATCH_COUNT = 10;
/** Limits what one outlier or feed error does to a rating. */
const MAX_RELATIVE_ERROR = 2;

function observeLogRates({ ratings, home, away }: Matchup, errors: LogRates, noise: LogRates): void {
  applyObservation(
    [ratings.homeAdvantage, home.strength],
    [away.strength],
    errors.supremacy,
    noise.supremacy,
  );
  applyObservation([ratings.scoring, home.scoring, away.scoring], [], errors.scoring, noise.scoring);
}

function observeMarket(matchup: Matchup, market: LogRates, parameters: PreMatchParameters): void {
  const expected = getLogRates(matchup);
  observeLogRates(
    matchup,
    { supremacy: market.supremacy - expected.supremacy, scoring: market.scoring - expected.scoring },
    { supremacy: parameters.marketNoise, scoring: parameters.marketScoringNoise },
  );
}

/** The goal difference and total that the sides' play implies: goals, blended with shots at the league's conversion. */
function getPerformance(result: MatchResult, averages: LeagueAverages, parameters: PreMatchParameters) {
  const { goals, shotsOn, shots, redCards } = result;
  const redCardAllowance = redCards ? parameters.redCardGoals * getDifference(redCards) : 0;
  if (!shotsOn || !shots)
    return { difference: getDifference(goals) + redCardAllowance, total: getSum(goals) };
  const goalsPerShotOn = averages.goals / averages.shotsOn;
  const goalsPerShot = averages.goals / averages.shots;
  return {
    difference:
      parameters.goalsWeight * getDifference(goals) +
      parameters.shotsOnWeight * goalsPerShotOn * getDifference(shotsOn) +
      parameters.shotsWeight * goalsPerShot * getDifference(shots) +
      redCardAllowance,
    total:
      (1 - parameters.scoringShotsWeight) * getSum(goals) +
      parameters.scoringShotsWeight * goalsPerShot * getSum(shots),
  };
}

function observePerformance(matchup: Matchup, result: MatchResult, parameters: PreMatchParameters): void {
  const rates = toGoalRates(getLogRates(matchup));
  const performance = getPerformance(result, matchup.ratings.averages, parameters);
  const toLogError = (goals: number) => clamp(goals / getSum(rates), -MAX_RELATIVE_ERROR, MAX_RELATIVE_ERROR);
  const noise = result.shots ? parameters.performanceNoise : parameters.goalsOnlyNoise;
  observeLogRates(
    matchup,
    {
      supremacy: toLogError(performance.difference - getDifference(rates)),
      scoring: toLogError(performance.total - getSum(rates)),
    },
    {
      supremacy: result.marketLogRates ? noise * parameters.pricedNoiseScale : noise,
      scoring: parameters.performanceScoringNoise,
    },
  );
}

function getPoints(goalDifference: number): number {
  if (goalDifference === 0) return 1;
  return goalDifference > 0 ? 3 : 0;
}

function recordResult({ ratings, home, away }: Matchup, result: MatchResult, parameters: PreMatchParameters) {
  const goalDifference = getDifference(result.goals);
  for (const team of [home, away]) {
    const points = getPoints(team === home ? goalDifference : -goalDifference);
    team.recentPoints = [...team.recentPoints, points].slice(-FORM_MATCH_COUNT);
    team.matchCount += 1;
    team.lastKickoffMs = result.kickoffMs;
    const averageRate = Math.max(parameters.strengthAverageRate, 1 / team.matchCount);
    team.averageStrength += averageRate * (team.strength.mean - team.averageStrength);
    if (team.isNewcomer && team.matchCount === NEWCOMER_MATCH_COUNT) {
      ratings.newcomerStrength += parameters.newcomerRate * (team.strength.mean - ratings.newcomerStrength);
    }
  }
  ratings.teams.set(result.homeId, home).set(result.awayId, away);
  const { key, sign } = getMeetingKey(result);
  ratings.meetings.set(
    key,
    [...(ratings.meetings.get(key) ?? []), sign * goalDifference].slice(-MEETING_COUNT),
  );
  ratings.matchCount += 1;
  ratings.firstKickoffMs ??= result.kickoffMs;
  ratings.lastKickoffMs = result.kickoffMs;
}

/** Updates `ratings` in place. Results must be applied in kickoff order. */
export function applyResult(
  ratings: LeagueRatings,
  result: MatchResult,
  parameters: PreMatchParameters,
): void {
  ratings.homeAdvantage = addDrift(ratings.homeAdvantage, HOME_ADVANTAGE_DRIFT);
  ratings.scoring = addDrift(ratings.scoring, LEAGUE_SCORING_DRIFT);
  const matchup = getMatchup(ratings, result, parameters);
  if (result.marketLogRates) observeMarket(matchup, result.marketLogRates, parameters);
  updateTotals(matchup, result, parameters);
  observePerformance(matchup, result, parameters);
  recordResult(matchup, result, parameters);
}
