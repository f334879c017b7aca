import { expect, test } from 'vitest';
import { getLiveProbabilities } from '../../src/predictions/model/inPlay.js';
import { explainChange, predictScenario } from '../../src/predictions/scenarios.js';
import { createResults, createState, forecastAfter } from './modelFixtures.js';

const forecast = forecastAfter(createResults(8, 1, 1));

test('a hypothetical goal gives the prediction at that score', () => {
  const expected = getLiveProbabilities(forecast, createState(60, 1, 1));
  expect(predictScenario(forecast, createState(60, 1, 0), { goalFor: 'away' })).toEqual(expected);
});

test('the causes of a change add up to the change', () => {
  const [from, to] = [createState(20), createState(70, 1, 0, { redCards: { home: 1, away: 0 } })];
  const changes = explainChange(forecast, from, to);
  expect(changes[0]).toMatchObject({ cause: 'score', side: 'home' });
  expect(changes.reduce((sum, change) => sum + change.changes.home, 0)).toBeCloseTo(
    getLiveProbabilities(forecast, to).home - getLiveProbabilities(forecast, from).home,
    9,
  );
});
