import { getPollInterval } from './matchPolling';

const now = Date.parse('2027-01-16T15:00:00Z');

test.each([
  ['a live match', 'live', 'live', '14:00', 30_000],
  ['a match that is due to kick off', 'upcoming', 'scheduled', '14:58', 30_000],
  ['a match later in the day', 'upcoming', 'scheduled', '20:00', false],
  ['a fixture that never got an update', 'upcoming', 'scheduled', '09:00', false],
  ['a postponed match', 'upcoming', 'postponed', '14:58', false],
  ['a finished match', 'finished', 'finished', '13:00', false],
])('chooses the poll interval for %s', (_description, group, status, time, expectedInterval) => {
  expect(getPollInterval([{ group, status, kickoff: `2027-01-16T${time}:00Z` }], now)).toBe(expectedInterval);
});
