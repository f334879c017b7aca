import { expect, test } from 'vitest';
import {
  getOutcomeProbabilities,
  getScoreProbability,
} from '../../src/predictions/model/scoreDistribution.js';

const DISTRIBUTION = { score: { home: 0, away: 1 }, rates: { home: 0.9, away: 0.5 }, drawWeight: 1.2 };

test('the probabilities of the drawn scores add up to the draw’s', () => {
  const probabilities = Array.from({ length: 15 }, (_, goals) =>
    getScoreProbability(DISTRIBUTION, { home: goals, away: goals }),
  );

  expect(probabilities.reduce((sum, probability) => sum + probability)).toBeCloseTo(
    getOutcomeProbabilities(DISTRIBUTION).draw,
    6,
  );
});

test('a score below the current one has probability 0', () => {
  expect(getScoreProbability(DISTRIBUTION, { home: 1, away: 0 })).toBe(0);
});
