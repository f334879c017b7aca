import { expect, test } from 'vitest';
import { compareWithMarket } from '../../src/predictions/marketComparison.js';

const prices = { home: 1.9, draw: 3.8, away: 3.8 };

test('implied probabilities are normalised', () => {
  expect(compareWithMarket({ home: 0.5, draw: 0.25, away: 0.25 }, prices)).toMatchObject({
    pHome: expect.closeTo(0.5, 12),
    agrees: true,
    valueOutcome: null,
  });
});

test('another likeliest outcome disagrees', () => {
  expect(compareWithMarket({ home: 0.3, draw: 0.3, away: 0.4 }, prices)).toMatchObject({
    agrees: false,
    valueOutcome: 'away',
  });
});

test('an edge of exactly 5 points is value', () => {
  expect(compareWithMarket({ home: 0.45, draw: 0.3, away: 0.25 }, prices)).toMatchObject({
    valueOutcome: 'draw',
    valueEdgePoints: 5,
  });
});

test('an edge of 4.9 points is not value', () => {
  expect(compareWithMarket({ home: 0.451, draw: 0.299, away: 0.25 }, prices).valueOutcome).toBeNull();
});
