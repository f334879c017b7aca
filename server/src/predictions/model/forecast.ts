import { toGoalRates, type LogRates } from './logRates.js';
import type { SidePair } from './outcomes.js';
import { PRE_MATCH_PARAMETERS, type PreMatchParameters } from './parameters.js';
import {
  getMeetingKey,
  getTeamRating,
  type Fixture,
  type LeagueRatings,
  type TeamRating,
} from './ratings.js';
import { KICKOFF_SCORE, type ScoreDistribution } from './scoreDistribution.js';

export const FORM_MATCH_COUNT = 5;
export const MEETING_COUNT = 6;

const MIN_RATED_MATCH_COUNT = 5;
const MAX_RATED_VARIANCE = 0.015;
const TYPICAL_SUPREMACY = 0.27;
const TYPICAL_GOALS = 2.7;
const MIN_CORNERS = 4;
const MIN_CARDS = 0.5;

/** The addends of the match's supremacy; positive values favour the home team. */
export type SupremacyTerms = Record<'strength' | 'homeAdvantage' | 'form' | 'headToHead', number>;

/** Everything that the ratings say about a fixture. Pre-match and live predictions both start from it. */
export interface Forecast {
  rates: SidePair;
  drawWeight: number;
  corners: number;
  cards: number;
  terms: SupremacyTerms;
  /** False while either team's rating rests on too few or too old matches. */
  isWellRated: boolean;
  /** Null unless both teams have `FORM_MATCH_COUNT` matches. */
  formPoints: SidePair | null;
  meetings: { homeWins: number; draws: number; awayWins: number };
}

export interface Matchup {
  ratings: LeagueRatings;
  home: TeamRating;
  away: TeamRating;
}

export function getMatchup(
  ratings: LeagueRatings,
  fixture: Fixture,
  parameters: PreMatchParameters,
): Matchup {
  return {
    ratings,
    home: getTeamRating(ratings, fixture.homeId, fixture.kickoffMs, parameters),
    away: getTeamRating(ratings, fixture.awayId, fixture.kickoffMs, parameters),
  };
}

export function getLogRates({ ratings, home, away }: Matchup): LogRates {
  return {
    supremacy: ratings.homeAdvantage.mean + home.strength.mean - away.strength.mean,
    scoring: ratings.scoring.mean + home.scoring.mean + away.scoring.mean,
  };
}

/** Open and one-sided matches have more corners; close ones have more cards. */
export function getExpectedTotals(matchup: Matchup, parameters: PreMatchParameters) {
  const { ratings, home, away } = matchup;
  const logRates = getLogRates(matchup);
  const rates = toGoalRates(logRates);
  const imbalance = Math.abs(logRates.supremacy) - TYPICAL_SUPREMACY;
  const extraGoals = rates.home + rates.away - TYPICAL_GOALS;
  const cornersShift =
    parameters.cornersPerImbalance * imbalance +
    parameters.cornersPerGoal * extraGoals +
    parameters.cornersPerShot * (home.shots + away.shots);
  const cardsShift = parameters.cardsPerImbalance * imbalance + parameters.cardsPerGoal * extraGoals;
  return {
    corners: Math.max(
      MIN_CORNERS,
      ratings.averages.corners + home.corners.home + away.corners.away + cornersShift,
    ),
    cards: Math.max(MIN_CARDS, ratings.averages.cards + home.cards + away.cards + cardsShift),
  };
}

function getFormPoints({ home, away }: Matchup): SidePair | null {
  if (Math.min(home.recentPoints.length, away.recentPoints.length) < FORM_MATCH_COUNT) return null;
  const sumPoints = (team: TeamRating) => team.recentPoints.reduce((sum, points) => sum + points, 0);
  return { home: sumPoints(home), away: sumPoints(away) };
}

function countMeetings(ratings: LeagueRatings, fixture: Fixture): Forecast['meetings'] {
  const { key, sign } = getMeetingKey(fixture);
  const differences = ratings.meetings.get(key) ?? [];
  const homeWins = differences.filter(difference => difference * sign > 0).length;
  const awayWins = differences.filter(difference => difference * sign < 0).length;
  return { homeWins, draws: differences.length - homeWins - awayWins, awayWins };
}

function isTeamWellRated(team: TeamRating): boolean {
  return team.matchCount >= MIN_RATED_MATCH_COUNT && team.strength.variance <= MAX_RATED_VARIANCE;
}

export function createForecast(
  ratings: LeagueRatings,
  fixture: Fixture,
  parameters = PRE_MATCH_PARAMETERS,
): Forecast {
  const matchup = getMatchup(ratings, fixture, parameters);
  const { home, away } = matchup;
  const formPoints = getFormPoints(matchup);
  const meetings = countMeetings(ratings, fixture);
  const terms: SupremacyTerms = {
    strength: parameters.strengthScale * (home.strength.mean - away.strength.mean),
    homeAdvantage: ratings.homeAdvantage.mean,
    form: formPoints ? parameters.formWeight * (formPoints.home - formPoints.away) : 0,
    headToHead: parameters.headToHeadWeight * (meetings.homeWins - meetings.awayWins),
  };
  const supremacy = terms.strength + terms.homeAdvantage + terms.form + terms.headToHead;
  const { corners, cards } = getExpectedTotals(matchup, parameters);
  return {
    rates: toGoalRates({ supremacy, scoring: getLogRates(matchup).scoring }),
    drawWeight: parameters.drawWeight,
    corners,
    cards,
    terms,
    isWellRated: isTeamWellRated(home) && isTeamWellRated(away),
    formPoints,
    meetings,
  };
}

export function getPreMatchDistribution({ rates, drawWeight }: Forecast): ScoreDistribution {
  return { score: KICKOFF_SCORE, rates, drawWeight };
}
