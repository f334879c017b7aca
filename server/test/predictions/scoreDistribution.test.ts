import { expect, test } from 'vitest';
import {
  getBothTeamsScoreProbability,
  getMinimumGoalsProbability,
  getNextGoalProbabilities,
  getOutcomeProbabilities,
} from '../../src/predictions/model/scoreDistribution.js';

const distribution = { score: { home: 1, away: 0 }, rates: { home: 0, away: 1 }, drawWeight: 1 };
const noGoalProbability = Math.exp(-1);

test('gives Poisson outcome probabilities', () => {
  expect(getOutcomeProbabilities(distribution)).toEqual({
    home: expect.closeTo(noGoalProbability, 9),
    draw: expect.closeTo(noGoalProbability, 9),
    away: expect.closeTo(1 - 2 * noGoalProbability, 9),
  });
});

test('gives the next goal', () => {
  expect(getNextGoalProbabilities(distribution)).toEqual({
    home: 0,
    away: 1 - noGoalProbability,
    none: noGoalProbability,
  });
});

test('counts a goal already scored towards both teams scoring', () => {
  expect(getBothTeamsScoreProbability(distribution)).toBeCloseTo(1 - noGoalProbability, 9);
});

test('counts a goal already scored towards a goal total', () => {
  expect(getMinimumGoalsProbability(distribution, 3)).toBeCloseTo(1 - 2 * noGoalProbability, 9);
});
