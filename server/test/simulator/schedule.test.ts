import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { getMatchAt } from '../../dev/liveUpdates.js';
import { SIMULATED_LEAGUES } from '../../dev/simulator/catalog.js';
import { listFixtures } from '../../dev/simulator/schedule.js';
import { simulateMatch } from '../../dev/simulator/simulateMatch.js';

const epoch = DateTime.fromISO('2027-01-16T16:24:00Z');
const listFixturesBetween = (from: DateTime, to: DateTime) =>
  listFixtures(epoch.toJSDate(), from.toJSDate(), to.toJSDate());
const hours = Array.from({ length: 80 }, (_, index) => epoch.plus({ hours: 13 * index, minutes: 7 * index }));

test('a fixture always plays out the same way', () => {
  const [fixture] = listFixturesBetween(epoch, epoch.plus({ hours: 1 }));

  expect(simulateMatch(fixture)).toEqual(simulateMatch(fixture));
});

test.each(SIMULATED_LEAGUES)(
  'in a season of $league.name every club hosts every other once',
  ({ league, clubs }) => {
    const fixtures = listFixturesBetween(epoch.minus({ years: 2 }), epoch).filter(
      fixture => fixture.league.id === league.id && fixture.season === '2025/26',
    );
    const pairings = new Set(fixtures.map(({ home, away }) => `${home.team.id} ${away.team.id}`));

    expect(fixtures).toHaveLength(clubs.length * (clubs.length - 1));
    expect(pairings.size).toBe(fixtures.length);
  },
);

test('fixture ids are unique across seasons', () => {
  const fixtures = listFixturesBetween(epoch.minus({ years: 2 }), epoch.plus({ days: 120 }));

  expect(new Set(fixtures.map(({ id }) => id)).size).toBe(fixtures.length);
});

test('at least two matches are live at any hour', () => {
  for (const time of hours) {
    const statuses = listFixturesBetween(time.minus({ hours: 2 }), time)
      .filter(fixture => !fixture.isPostponed)
      .map(fixture => getMatchAt(simulateMatch(fixture), time.toJSDate()).status);

    expect(statuses.filter(status => status !== 'finished').length).toBeGreaterThanOrEqual(2);
  }
});

test('any 24 hours include a postponed match', () => {
  for (const time of hours) {
    expect(listFixturesBetween(time, time.plus({ days: 1 })).some(fixture => fixture.isPostponed)).toBe(true);
  }
});
