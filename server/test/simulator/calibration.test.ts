import { expect, test } from 'vitest';
import { generateMatches } from '../../dev/simulator/simulateMatch.js';

// The expected figures were measured on 1,066 matches of 2017/18 (Pappalardo et al. 2019, CC BY 4.0).
const matches = [
  ...generateMatches({
    seed: 'calibration',
    count: 3000,
    from: new Date('2025-01-01'),
    to: new Date('2026-01-01'),
  }),
];
const fullTimeSnapshots = matches.map(match => match.snapshots.at(-1));

const getMean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;
function getCovariance(first: number[], second: number[]) {
  return getMean(first.map((value, index) => value * second[index])) - getMean(first) * getMean(second);
}
const getDeviation = (values: number[]) => Math.sqrt(getCovariance(values, values));
const getRelativeError = (actual: number, expected: number) => Math.abs(actual / expected - 1);

test.each([
  ['goals', 1.56, 1.16, 1.27, -0.08],
  ['shotsOn', 4.68, 3.77, 2.43, -0.17],
  ['shotsOff', 8.27, 6.47, 3.67, -0.27],
  ['attacks', 106, 98.9, 16.2, 0.09],
  ['dangerousAttacks', 53.8, 46.1, 13.5, -0.65],
  ['corners', 5.53, 4.35, 2.75, -0.24],
  ['yellow', 1.8, 2.03, 1.42, 0.26],
  ['fouls', 12.35, 12.78, 4.24, 0.23],
  ['saves', 2.64, 3.16, 1.92, -0.1],
  ['possession', 51.4, 48.6, 12.8, -1],
])(
  '%s has the means, deviation and correlation of real matches',
  (stat, homeMean, awayMean, deviation, correlation) => {
    const home = fullTimeSnapshots.map(snapshot => snapshot.home[stat]);
    const away = fullTimeSnapshots.map(snapshot => snapshot.away[stat]);
    const actualCorrelation = getCovariance(home, away) / (getDeviation(home) * getDeviation(away));

    expect(getRelativeError(getMean(home), homeMean)).toBeLessThan(0.05);
    expect(getRelativeError(getMean(away), awayMean)).toBeLessThan(0.05);
    expect(getRelativeError(getDeviation([...home, ...away]), deviation)).toBeLessThan(0.1);
    expect(Math.abs(actualCorrelation - correlation)).toBeLessThan(0.15);
  },
);

test('red cards are as rare as in real matches', () => {
  expect(getMean(fullTimeSnapshots.map(({ home, away }) => home.red + away.red))).toBeCloseTo(0.15, 1);
});

test.each([
  ['goal', [0.318, 0.43, 0.42, 0.452, 0.477, 0.621]],
  ['card', [0.22, 0.42, 0.65, 0.64, 0.74, 1.3]],
])('%s events are spread over the 15-minute periods as in real matches', (type, expectedMeans) => {
  const events = matches.flatMap(match => match.events).filter(event => event.type === type);

  expectedMeans.forEach((expectedMean, period) => {
    const count = events.filter(({ minute }) => Math.ceil(minute / 15) === period + 1).length;
    expect(getRelativeError(count / matches.length, expectedMean)).toBeLessThan(0.1);
  });
});

test.each([
  { range: '8 or more', minimum: 8, maximum: Infinity, expectedRate: 0.164 },
  { range: '3 or fewer', minimum: 0, maximum: 3, expectedRate: 0.108 },
])(
  'after $range dangerous attacks in 10 minutes, a team scores in the next 10 as often as in real matches',
  ({ minimum, maximum, expectedRate }) => {
    const samples = matches.flatMap(({ snapshots }) =>
      [10, 20, 30, 40, 50, 60, 70].flatMap(index =>
        ['home', 'away'].map(side => ({
          attackCount: snapshots[index][side].dangerousAttacks - snapshots[index - 10][side].dangerousAttacks,
          hasScored: snapshots[index + 10][side].goals > snapshots[index][side].goals,
        })),
      ),
    );
    const samplesInRange = samples.filter(
      ({ attackCount }) => attackCount >= minimum && attackCount <= maximum,
    );

    const goalRate = getMean(samplesInRange.map(({ hasScored }) => Number(hasScored)));

    expect(getRelativeError(goalRate, expectedRate)).toBeLessThan(0.1);
  },
);

test('prices imply the share of home wins that the matches produce', () => {
  const pricedMatches = matches.filter(match => match.market);
  const implied = pricedMatches.map(
    ({ market }) => 1 / market.home / (1 / market.home + 1 / market.draw + 1 / market.away),
  );
  const homeWins = pricedMatches.map(match => Number(match.homeScore > match.awayScore));

  expect(Math.abs(getMean(implied) - getMean(homeWins))).toBeLessThan(0.03);
});
