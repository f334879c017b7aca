import type { Market } from '../matches/market.js';
import {
  getImpliedProbabilities,
  getLikeliestOutcome,
  toProbabilityFields,
  type OutcomeProbabilities,
} from './model/outcomes.js';
import type { MarketComparison } from './schemas.js';

const VALUE_EDGE = 0.05;
/** Lets an edge of exactly 5 points count, whatever floating point made of it. */
const EDGE_TOLERANCE = 1e-9;

export function compareWithMarket(guru: OutcomeProbabilities, prices: Market): MarketComparison {
  const market = getImpliedProbabilities(prices);
  const edges = {
    home: guru.home - market.home,
    draw: guru.draw - market.draw,
    away: guru.away - market.away,
  };
  const largestEdgeOutcome = getLikeliestOutcome(edges);
  const isValue = edges[largestEdgeOutcome] >= VALUE_EDGE - EDGE_TOLERANCE;
  return {
    ...toProbabilityFields(market),
    agrees: getLikeliestOutcome(guru) === getLikeliestOutcome(market),
    valueOutcome: isValue ? largestEdgeOutcome : null,
    valueEdgePoints: isValue ? Math.round(100 * edges[largestEdgeOutcome]) : null,
  };
}
