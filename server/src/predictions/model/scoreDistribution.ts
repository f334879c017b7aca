import {
  getOutcome,
  normalizeProbabilities,
  type Outcome,
  type OutcomeProbabilities,
  type SidePair,
} from './outcomes.js';

/** The final score is `score` plus independent Poisson goals, with drawn scores reweighted. */
export interface ScoreDistribution {
  score: SidePair;
  /** Expected goals still to come. */
  rates: SidePair;
  /** Independent Poisson goals give too few draws; their probability is multiplied by this. */
  drawWeight: number;
}

export const KICKOFF_SCORE: SidePair = { home: 0, away: 0 };

const MAX_REMAINING_GOALS = 14;

export function getOutcomeProbabilities({
  score,
  rates,
  drawWeight,
}: ScoreDistribution): OutcomeProbabilities {
  const lead = score.home - score.away;
  let homeWin = 0;
  let draw = 0;
  let awayWin = 0;
  // Both sides' distributions are walked together by final goal count, so that no score grid is needed.
  let homeMass = Math.exp(-rates.home);
  let awayMass = Math.exp(-rates.away);
  let homeCumulative = 0;
  let awayCumulative = 0;
  for (let step = 0; step <= MAX_REMAINING_GOALS + Math.abs(lead); step++) {
    const homeGoals = step - Math.max(lead, 0);
    const awayGoals = step - Math.max(-lead, 0);
    if (homeGoals > 0) homeMass *= rates.home / homeGoals;
    if (awayGoals > 0) awayMass *= rates.away / awayGoals;
    const homeProbability = homeGoals < 0 ? 0 : homeMass;
    const awayProbability = awayGoals < 0 ? 0 : awayMass;
    homeWin += homeProbability * awayCumulative;
    awayWin += awayProbability * homeCumulative;
    draw += homeProbability * awayProbability;
    homeCumulative += homeProbability;
    awayCumulative += awayProbability;
  }
  return normalizeProbabilities(homeWin, draw * drawWeight, awayWin);
}

function getPoissonMasses(rate: number): number[] {
  let mass = Math.exp(-rate);
  return Array.from({ length: MAX_REMAINING_GOALS + 1 }, (_, count) =>
    count ? (mass *= rate / count) : mass,
  );
}

/** The likeliest final score among those that end in `outcome`. */
export function getLikeliestScore({ score, rates }: ScoreDistribution, outcome: Outcome): SidePair {
  const awayMasses = getPoissonMasses(rates.away);
  let best = { score, probability: 0 };
  getPoissonMasses(rates.home).forEach((homeMass, homeGoals) => {
    awayMasses.forEach((awayMass, awayGoals) => {
      const probability = homeMass * awayMass;
      if (probability <= best.probability) return;
      const finalScore = { home: score.home + homeGoals, away: score.away + awayGoals };
      if (getOutcome(finalScore) === outcome) best = { score: finalScore, probability };
    });
  });
  return best.score;
}

export function getScoreProbability(
  { score, rates, drawWeight }: ScoreDistribution,
  finalScore: SidePair,
): number {
  const homeMasses = getPoissonMasses(rates.home);
  const awayMasses = getPoissonMasses(rates.away);
  const getWeight = (homeGoals: number, awayGoals: number) =>
    (homeMasses[homeGoals] ?? 0) *
    (awayMasses[awayGoals] ?? 0) *
    (score.home + homeGoals === score.away + awayGoals ? drawWeight : 1);
  const totalWeight = homeMasses
    .flatMap((_, homeGoals) => awayMasses.map((__, awayGoals) => getWeight(homeGoals, awayGoals)))
    .reduce((sum, weight) => sum + weight);
  return getWeight(finalScore.home - score.home, finalScore.away - score.away) / totalWeight;
}

export function getExpectedGoals({ score, rates }: ScoreDistribution): number {
  return score.home + score.away + rates.home + rates.away;
}

export function getNextGoalProbabilities({ rates }: ScoreDistribution): SidePair & { none: number } {
  const totalRate = rates.home + rates.away;
  const none = Math.exp(-totalRate);
  const probabilityPerRate = totalRate > 0 ? (1 - none) / totalRate : 0;
  return { home: rates.home * probabilityPerRate, away: rates.away * probabilityPerRate, none };
}

export function getBothTeamsScoreProbability({ score, rates }: ScoreDistribution): number {
  const getScoringProbability = (goals: number, rate: number) => (goals > 0 ? 1 : 1 - Math.exp(-rate));
  return getScoringProbability(score.home, rates.home) * getScoringProbability(score.away, rates.away);
}

/** The probability that the match ends with `goalCount` goals or more. */
export function getMinimumGoalsProbability({ score, rates }: ScoreDistribution, goalCount: number): number {
  const missingGoals = Math.max(0, goalCount - score.home - score.away);
  const masses = getPoissonMasses(rates.home + rates.away).slice(0, missingGoals);
  return Math.max(0, 1 - masses.reduce((sum, mass) => sum + mass, 0));
}
