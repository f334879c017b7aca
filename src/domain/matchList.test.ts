import { buildMatchList } from './matchList';

const getKeys = (...args: Parameters<typeof buildMatchList>) => buildMatchList(...args).map(item => item.key);

test('orders the groups live, upcoming, finished and omits an empty one', () => {
  const matches = [
    { id: 'a', leagueId: 'eng-1', group: 'finished' },
    { id: 'b', leagueId: 'eng-1', group: 'live' },
  ] as const;

  expect(getKeys(matches, [])).toEqual([
    'live',
    'live:eng-1',
    'match:b',
    'finished',
    'finished:eng-1',
    'match:a',
  ]);
});

test('puts followed leagues first and keeps each league together', () => {
  const matches = [
    { id: 'a', leagueId: 'eng-1', group: 'live' },
    { id: 'b', leagueId: 'esp-1', group: 'live' },
    { id: 'c', leagueId: 'eng-1', group: 'live' },
  ] as const;

  expect(getKeys(matches, ['esp-1'])).toEqual([
    'live',
    'live:esp-1',
    'match:b',
    'live:eng-1',
    'match:a',
    'match:c',
  ]);
});
