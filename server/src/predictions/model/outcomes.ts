import type { Market } from '../../matches/market.js';

export const OUTCOMES = ['home', 'draw', 'away'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export type OutcomeProbabilities = Record<Outcome, number>;
/** The same probabilities, as the API names them. */
export type ProbabilityFields = Record<'pHome' | 'pDraw' | 'pAway', number>;

export interface SidePair {
  home: number;
  away: number;
}

export function getOutcome({ home, away }: SidePair): Outcome {
  if (home === away) return 'draw';
  return home > away ? 'home' : 'away';
}

/** A tie goes to the first of home, draw and away. */
export function getLikeliestOutcome({ home, draw, away }: OutcomeProbabilities): Outcome {
  if (home >= draw && home >= away) return 'home';
  return draw >= away ? 'draw' : 'away';
}

export function normalizeProbabilities(home: number, draw: number, away: number): OutcomeProbabilities {
  const total = home + draw + away;
  return { home: home / total, draw: draw / total, away: away / total };
}

export function getImpliedProbabilities(prices: Market): OutcomeProbabilities {
  return normalizeProbabilities(1 / prices.home, 1 / prices.draw, 1 / prices.away);
}

export function getSum({ home, away }: SidePair): number {
  return home + away;
}

export function getDifference({ home, away }: SidePair): number {
  return home - away;
}

export function addPairs(first: SidePair | null, second: SidePair | null): SidePair | null {
  return first && second && { home: first.home + second.home, away: first.away + second.away };
}

export function toProbabilityFields({ home, draw, away }: OutcomeProbabilities): ProbabilityFields {
  return { pHome: home, pDraw: draw, pAway: away };
}

export function fromProbabilityFields({ pHome, pDraw, pAway }: ProbabilityFields): OutcomeProbabilities {
  return { home: pHome, draw: pDraw, away: pAway };
}
