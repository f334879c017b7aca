import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createPrediction } from '../../src/predictions/createPrediction.js';
import { getOutcome } from '../../src/predictions/model/outcomes.js';
import { createResult, createResults, createState, forecastAfter, NAMES } from './modelFixtures.js';

const forecast = forecastAfter(createResults(8, 1, 1));
const predictAt = state => createPrediction(forecast, state, NAMES);

const createPairArbitrary = (max: number) => fc.record({ home: fc.nat(max), away: fc.nat(max) });
const createStatArbitrary = (max: number) => fc.option(createPairArbitrary(max));
const priceArbitrary = fc.double({ min: 1.001, max: 1000, noNaN: true });
const forecastArbitrary = fc
  .array(
    fc.record({
      goals: createPairArbitrary(30),
      market: fc.option(fc.record({ home: priceArbitrary, draw: priceArbitrary, away: priceArbitrary })),
    }),
  )
  .map(matches => forecastAfter(matches.map((match, week) => createResult(7 * week, 0, 0, match))));
const stateArbitrary = fc.record({
  minute: fc.nat(120),
  addedMinute: fc.nat(15),
  score: createPairArbitrary(20),
  redCards: createStatArbitrary(5),
  yellowCards: createStatArbitrary(10),
  shotsOn: createStatArbitrary(9999),
  shotsOff: createStatArbitrary(30),
  dangerousAttacks: createStatArbitrary(200),
  possession: createStatArbitrary(100),
  pressure: createStatArbitrary(100),
  corners: createStatArbitrary(20),
});

function assertForAnyPrediction(check) {
  const property = fc.property(forecastArbitrary, fc.option(stateArbitrary), (anyForecast, state) => {
    check(createPrediction(anyForecast, state, NAMES));
  });
  fc.assert(property, { seed: 3, numRuns: 300 });
}

function parseScore(projScore: string) {
  const [home, away] = projScore.split('-').map(Number);
  return { home, away };
}

describe('for any history and match state', () => {
  test('probabilities lie in 0..1 and sum to 1', () => {
    assertForAnyPrediction(({ pHome, pDraw, pAway }) => {
      expect(Math.min(pHome, pDraw, pAway)).toBeGreaterThanOrEqual(0);
      expect(pHome + pDraw + pAway).toBeCloseTo(1, 12);
    });
  });

  test('the projected score agrees with the likeliest result', () => {
    assertForAnyPrediction(({ projScore, likeliestOutcome }) => {
      expect(getOutcome(parseScore(projScore))).toBe(likeliestOutcome);
    });
  });

  test('no projection falls below the current count', () => {
    assertForAnyPrediction(({ projScore, xGoals, xCorners, xCards, current }) => {
      const { homeScore = 0, awayScore = 0, corners = 0, cards = 0 } = current ?? {};
      expect(parseScore(projScore).home).toBeGreaterThanOrEqual(homeScore);
      expect(parseScore(projScore).away).toBeGreaterThanOrEqual(awayScore);
      expect(xGoals).toBeGreaterThanOrEqual(homeScore + awayScore);
      expect(xCorners).toBeGreaterThanOrEqual(corners ?? 0);
      expect(xCards).toBeGreaterThanOrEqual(cards ?? 0);
    });
  });
});

describe('a live prediction', () => {
  test('equals the pre-match one at kickoff', () => {
    expect(predictAt(createState(0)).pHome).toBeCloseTo(predictAt(null).pHome, 12);
  });

  test('values a lead more as time runs out', () => {
    expect(predictAt(createState(80, 1, 0)).pHome).toBeGreaterThan(
      predictAt(createState(20, 1, 0)).pHome + 0.1,
    );
  });

  test('leaves the trailing team a chance in stoppage time', () => {
    expect(predictAt(createState(90, 1, 0)).pDraw).toBeGreaterThan(0.03);
    expect(predictAt(createState(90, 1, 0, { addedMinute: 9 })).pDraw).toBeGreaterThan(0.003);
  });

  test('is settled in extra time', () => {
    expect(predictAt(createState(95, 1, 1))).toMatchObject({ pDraw: 1, projScore: '1-1' });
  });

  test('treats unknown stats as no evidence', () => {
    const keys = predictAt(createState(60)).factors.map(factor => factor.key);
    expect(keys.toSorted()).toEqual(['form', 'headToHead', 'homeAdvantage', 'score', 'strength']);
  });

  test('favours the side that has more shots than expected', () => {
    const shots = { home: 0, away: 8 };
    const { factors } = predictAt(createState(50, 0, 0, { shotsOn: shots, shotsOff: shots }));
    expect(factors).toContainEqual(
      expect.objectContaining({ key: 'shots', side: 'away', detail: '0 against 16' }),
    );
  });
});

describe('factors', () => {
  const withRedCard = predictAt(createState(30, 0, 0, { redCards: { home: 1, away: 0 } }));

  test('an effect is the change that removing the term makes', () => {
    const withoutRedCard = predictAt(createState(30));
    const change = Math.max(
      withoutRedCard.pHome - withRedCard.pHome,
      withRedCard.pAway - withoutRedCard.pAway,
    );
    expect(withRedCard.factors[0]).toMatchObject({
      key: 'redCards',
      side: 'away',
      effectPoints: Math.round(100 * change),
    });
  });

  test('the rationale names the largest factor', () => {
    expect(withRedCard.rationale).toContain(
      `In favour of Chelsea: the red card (${withRedCard.factors[0].effectPoints} points)`,
    );
  });

  test('form and head-to-head are context when they add nothing', () => {
    expect(
      predictAt(null).factors.filter(factor => ['form', 'headToHead'].includes(factor.key)),
    ).toMatchObject([
      { side: null, effectPoints: 0, detail: '5 points against 5 in the last 5 matches' },
      { side: null, effectPoints: 0, detail: 'Arsenal won 0, drew 6 and lost 0 of the latest meetings' },
    ]);
  });
});
