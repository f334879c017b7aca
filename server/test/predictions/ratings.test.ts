import { expect, test } from 'vitest';
import { createPrediction } from '../../src/predictions/createPrediction.js';
import { solveMarketLogRates, toGoalRates } from '../../src/predictions/model/logRates.js';
import { getImpliedProbabilities } from '../../src/predictions/model/outcomes.js';
import { getOutcomeProbabilities, KICKOFF_SCORE } from '../../src/predictions/model/scoreDistribution.js';
import { walkForward } from '../../src/predictions/model/walkForward.js';
import { createFixture, createResult, createResults, forecastAfter, NAMES } from './modelFixtures.js';

const listForecasts = results => walkForward(results, results).forecasts.map(({ forecast }) => forecast);

test('a new league gets a low-confidence prediction near football’s base rates', () => {
  const prediction = createPrediction(forecastAfter([]), null, NAMES);
  expect(prediction).toMatchObject({
    confidence: 'low',
    pHome: expect.closeTo(0.44, 1),
    pDraw: expect.closeTo(0.27, 1),
    xGoals: expect.closeTo(2.6, 0),
  });
});

test('a team that joins an established league starts below average, at low confidence', () => {
  const results = createResults(40, 1, 1).map((result, week) =>
    week % 2 ? { ...result, homeId: 'b', awayId: 'a' } : result,
  );
  const forecast = forecastAfter(results, createFixture(290, 'promoted', 'a'));
  expect(forecast.terms.strength).toBeLessThan(-0.05);
  expect(forecast.isWellRated).toBe(false);
});

test('ratings that are years old give low confidence', () => {
  const results = createResults(20, 3, 0);
  expect(forecastAfter(results).isWellRated).toBe(true);
  expect(forecastAfter(results, createFixture(4 * 365)).isWellRated).toBe(false);
});

test('wins raise a team’s strength', () => {
  expect(forecastAfter(createResults(10, 0, 2)).terms.strength).toBeLessThan(-0.1);
});

test('earlier matches’ prices move the ratings', () => {
  const priced = forecastAfter(createResults(5, 1, 1, { market: { home: 8, draw: 5, away: 1.4 } }));
  expect(priced.terms.strength).toBeLessThan(forecastAfter(createResults(5, 1, 1)).terms.strength - 0.2);
});

test('shots move the ratings when the scores are level', () => {
  const totals = { home: { shotsOn: 9, shotsOff: 12 }, away: { shotsOn: 1, shotsOff: 2 } };
  const dominant = forecastAfter(createResults(10, 1, 1, { totals }));
  expect(dominant.terms.strength).toBeGreaterThan(
    forecastAfter(createResults(10, 1, 1)).terms.strength + 0.1,
  );
});

const forecastAfterStats = side =>
  forecastAfter(createResults(30, 1, 1, { totals: { home: side, away: side } }));

test('the corner projection follows the teams’ matches', () => {
  expect(forecastAfterStats({ corners: 8 }).corners).toBeGreaterThan(13);
});

test('the card projection follows the teams’ matches', () => {
  expect(forecastAfterStats({ yellow: 1, red: 0 }).cards).toBeLessThan(3);
});

test('changing a later result leaves earlier predictions unchanged', () => {
  const results = createResults(10, 1, 0);
  const before = listForecasts(results);
  const after = listForecasts(results.with(6, createResult(42, 0, 9)));
  expect(after.slice(0, 7)).toEqual(before.slice(0, 7));
  expect(after[7]).not.toEqual(before[7]);
});

test('a match’s own prices never inform its prediction', () => {
  const results = createResults(5, 1, 0);
  const priced = results.with(4, createResult(28, 1, 0, { market: { home: 21, draw: 9, away: 1.1 } }));
  expect(listForecasts(priced)).toEqual(listForecasts(results));
});

test('a result from the same day never informs a prediction', () => {
  const evening = createFixture(0.25, 'a', 'c');
  expect(walkForward([createResult(0, 5, 0)], [evening]).forecasts[0].forecast).toEqual(
    forecastAfter([], evening),
  );
});

test('the order in which results are given changes nothing', () => {
  const results = [...createResults(6, 2, 0), ...createResults(6, 0, 1, { homeId: 'c', awayId: 'd' })];
  expect(listForecasts(results.toReversed())).toEqual(listForecasts(results));
});

test.each([
  { home: 2.6, draw: 3.3, away: 2.9 },
  { home: 1.07, draw: 15, away: 34 },
  { home: 12, draw: 6.5, away: 1.25 },
])('the rates solved from prices %j reproduce their probabilities', market => {
  const rates = toGoalRates(solveMarketLogRates(market));
  const solved = getOutcomeProbabilities({ score: KICKOFF_SCORE, rates, drawWeight: 1.1 });
  const implied = getImpliedProbabilities(market);
  expect(solved.home).toBeCloseTo(implied.home, 2);
  expect(solved.away).toBeCloseTo(implied.away, 2);
});
