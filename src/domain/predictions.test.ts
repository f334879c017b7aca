import { getRegulationScore, toOutcomePercents } from './predictions';

const GRID_STEP = 0.0073;

function listProbabilityGrid() {
  const grid = [];
  for (let pHome = 0; pHome <= 1; pHome += GRID_STEP) {
    for (let pAway = 0; pHome + pAway <= 1; pAway += GRID_STEP) {
      grid.push({ pHome, pDraw: 1 - pHome - pAway, pAway });
    }
  }
  return grid;
}

test('percents are non-negative and sum to 100', () => {
  const invalidPercents = listProbabilityGrid()
    .map(toOutcomePercents)
    .filter(({ home, draw, away }) => home + draw + away !== 100 || Math.min(home, draw, away) < 0);

  expect(invalidPercents).toEqual([]);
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
