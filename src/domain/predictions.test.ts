import fc from 'fast-check';
import { getRegulationScore, toOutcomePercents } from './predictions';

const weightArbitrary = fc.integer({ min: 1, max: 10_000 });
const probabilitiesArbitrary = fc
  .tuple(weightArbitrary, weightArbitrary, weightArbitrary)
  .map(([home, draw, away]) => {
    const total = home + draw + away;
    return { pHome: home / total, pDraw: draw / total, pAway: away / total };
  });

test('percents are non-negative and sum to 100', () => {
  fc.assert(
    fc.property(probabilitiesArbitrary, probabilities => {
      const { home, draw, away } = toOutcomePercents(probabilities);

      expect(Math.min(home, draw, away)).toBeGreaterThanOrEqual(0);
      expect(home + draw + away).toBe(100);
    }),
    { seed: 1 },
  );
});

test('the likeliest outcome never absorbs the rounding error', () => {
  expect(toOutcomePercents({ pHome: 0.454, pDraw: 0.4135, pAway: 0.1325 })).toEqual({
    home: 45,
    draw: 42,
    away: 13,
  });
});

test('no outcome is rounded up to 100', () => {
  expect(toOutcomePercents({ pHome: 0, pDraw: 0.001, pAway: 0.999 })).toEqual({ home: 0, draw: 1, away: 99 });
});

test('the regulation score excludes extra-time goals', () => {
  const regulationScore = { homeScore: 1, awayScore: 1 };

  expect(getRegulationScore({ minute: 120, homeScore: 2, awayScore: 1 }, [regulationScore])).toEqual(
    regulationScore,
  );
});
