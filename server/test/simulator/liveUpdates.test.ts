import { expect, test } from 'vitest';
import { getMatchAt, listLiveUpdates } from '../../dev/liveUpdates.js';
import { generateMatches } from '../../dev/simulator/simulateMatch.js';

const kickoff = new Date('2027-01-16T15:00:00Z');
const [match] = generateMatches({ seed: 'updates', count: 1, from: kickoff, to: kickoff });
const addMinutes = (minutes: number) => new Date(kickoff.getTime() + minutes * 60_000);

test('the updates pass through both halves, half-time and full time', () => {
  const statuses = listLiveUpdates(match).map(update => update.status);

  expect(statuses.filter((status, index) => status !== statuses[index - 1])).toEqual([
    'live',
    'ht',
    'live',
    'finished',
  ]);
});

test('each update is newer than the one before', () => {
  const times = listLiveUpdates(match, 600).map(update => update.updatedAt);

  expect(times).toEqual([...new Set(times)].sort());
});

test('a match in play has nothing from later minutes', () => {
  const { snapshots, events } = getMatchAt(match, addMinutes(29.5));

  expect(snapshots).toEqual(match.snapshots.slice(0, 30));
  expect(events).toEqual(match.events.filter(({ minute }) => minute <= 30));
});

test('a match that has ended is complete', () => {
  expect(getMatchAt(match, addMinutes(180))).toEqual({ ...match, updatedAt: expect.any(String) });
});
