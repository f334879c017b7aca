import { FULL_TIME_MINUTE } from './matchAxis';
import { getOutcomeProbability, OUTCOMES, type Outcome, type Probabilities } from './matchFilters';

const MAX_PERCENT = 99;

export type OutcomePercents = Record<Outcome, number>;

interface Score {
  homeScore: number;
  awayScore: number;
}

/**
 * Returns integers that sum to 100. The likeliest outcome is rounded on its own, so that it equals
 * the figure in the server's rationale; the other two share the rounding error.
 */
export function toOutcomePercents(probabilities: Probabilities): OutcomePercents {
  const getPercent = (outcome: Outcome) => 100 * getOutcomeProbability(probabilities, outcome);
  const ranking: [Outcome, Outcome, Outcome] = [...OUTCOMES];
  const [first, second, third] = ranking.sort((a, b) => getPercent(b) - getPercent(a));

  const percents = { home: 0, draw: 0, away: 0 };
  percents[first] = Math.min(Math.round(getPercent(first)), MAX_PERCENT);
  const remainder = 100 - percents[first];
  const secondPercent = Math.round((remainder + getPercent(second) - getPercent(third)) / 2);
  percents[second] = Math.min(secondPercent, percents[first]);
  percents[third] = remainder - percents[second];
  return percents;
}

export function getScoreOutcome({ homeScore, awayScore }: Score): Outcome {
  if (homeScore === awayScore) return 'draw';
  return homeScore > awayScore ? 'home' : 'away';
}

/** Predictions cover regulation time, so after extra time the score comes from the end of `history`. */
export function getRegulationScore(
  match: Score & { minute: number | null },
  history: readonly Score[],
): Score {
  const hadExtraTime = (match.minute ?? 0) > FULL_TIME_MINUTE;
  return hadExtraTime ? (history.at(-1) ?? match) : match;
}

/** Returns the goals scored between two points: 0 without `previousPoint`, negative for a disallowed goal. */
export function getGoalChange(point: Score, previousPoint: Score = point): number {
  return point.homeScore + point.awayScore - previousPoint.homeScore - previousPoint.awayScore;
}
