import type { FeedMatch } from '../../src/feed/schemas.js';
import { getOutcomeProbabilities, KICKOFF_SCORE } from '../../src/predictions/model/scoreDistribution.js';
import { Random } from './random.js';
import { DOMINANCE, FINISHING_EXPONENT, HOME_BIAS } from './rates.js';
import type { Fixture } from './schedule.js';

const MEAN_GOALS = 1.28;
const OVERROUND = 1.03;
const ESTIMATE_STANDARD_DEVIATION = 0.05;
const UNPRICED_SHARE = 0.04;
const MIN_PRICE = 1.01;

const convertToPrice = (probability: number) =>
  Math.max(MIN_PRICE, Math.round(100 / (probability * OVERROUND)) / 100);

/** Prices from a noisy estimate of the clubs' strengths. A few matches have none, as in a real feed. */
export function simulateMarket({ id, home, away }: Fixture): FeedMatch['market'] {
  const random = new Random(`${id}/market`);
  if (random.nextBoolean(UNPRICED_SHARE)) return undefined;

  const expectedDominance =
    DOMINANCE.homeAdvantage +
    HOME_BIAS.finishing +
    (1 + FINISHING_EXPONENT) * (home.strength - away.strength);
  const homeFactor = Math.exp(random.nextNormal(expectedDominance, ESTIMATE_STANDARD_DEVIATION));
  const outcomes = getOutcomeProbabilities({
    score: KICKOFF_SCORE,
    rates: { home: MEAN_GOALS * homeFactor, away: MEAN_GOALS / homeFactor },
    drawWeight: 1,
  });
  return {
    home: convertToPrice(outcomes.home),
    draw: convertToPrice(outcomes.draw),
    away: convertToPrice(outcomes.away),
  };
}
