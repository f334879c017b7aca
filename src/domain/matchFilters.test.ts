import { buildMatch, FINISHED_FIELDS } from '../../dev/fakeApi/handlers/matches';
import { DEFAULT_FILTERS, filterMatches, parseStoredFilters, searchMatches } from './matchFilters';

const homeWin = { kind: 'pre', pHome: 0.5, pDraw: 0.3, pAway: 0.2, likeliestOutcome: 'home' } as const;
const awayWin = { kind: 'pre', pHome: 0.2, pDraw: 0.3, pAway: 0.5, likeliestOutcome: 'away' } as const;
const market = {
  pHome: 0.55,
  pDraw: 0.25,
  pAway: 0.2,
  agrees: true,
  valueOutcome: null,
  valueEdgePoints: null,
};

const matches = [
  buildMatch({ id: 'agreeing', prediction: homeWin, marketComparison: market }),
  buildMatch({
    id: 'disagreeing',
    prediction: awayWin,
    marketComparison: { ...market, agrees: false, valueOutcome: 'away', valueEdgePoints: 30 },
    league: { id: 'esp-1', name: 'LaLiga', country: 'Spain' },
  }),
  buildMatch({ id: 'unpriced', prediction: homeWin, ...FINISHED_FIELDS }),
];

function getFilteredIds(filters: Partial<typeof DEFAULT_FILTERS>, followedLeagueIds: string[] = []) {
  return filterMatches(matches, { ...DEFAULT_FILTERS, ...filters }, followedLeagueIds).map(match => match.id);
}

test('the default filters keep every match', () => {
  expect(getFilteredIds({})).toEqual(['agreeing', 'disagreeing', 'unpriced']);
});

test.each([
  ['agrees', 'agreeing'],
  ['disagrees', 'disagreeing'],
  ['value', 'disagreeing'],
] as const)('market=%s keeps only the %s match and never an unpriced one', (marketFilter, expectedId) => {
  expect(getFilteredIds({ market: marketFilter })).toEqual([expectedId]);
});

test('filters by league', () => {
  expect(getFilteredIds({ leagueIds: ['esp-1'] })).toEqual(['disagreeing']);
});

test('filters by status group', () => {
  expect(getFilteredIds({ group: 'finished' })).toEqual(['unpriced']);
});

test('followedOnly keeps the followed leagues', () => {
  expect(getFilteredIds({ followedOnly: true }, ['esp-1'])).toEqual(['disagreeing']);
});

test('filters by predicted outcome', () => {
  expect(getFilteredIds({ predictedOutcome: 'home' })).toEqual(['agreeing', 'unpriced']);
});

test('the market range reads the probability of the predicted outcome', () => {
  expect(getFilteredIds({ marketPercentRange: [10, 30] })).toEqual(['disagreeing']);
});

test('the market range includes both bounds', () => {
  expect(getFilteredIds({ marketPercentRange: [20, 55] })).toEqual(['agreeing', 'disagreeing']);
});

test('a match must pass every active filter', () => {
  expect(getFilteredIds({ predictedOutcome: 'home', group: 'live' })).toEqual(['agreeing']);
});

test('search ignores case, accents and surrounding spaces', () => {
  const match = buildMatch({ away: 'Atlético Madrid' });

  expect(searchMatches([buildMatch(), match], ' ATLETICO ')).toEqual([match]);
});

test('stored filters of an unknown shape become the defaults', () => {
  expect(parseStoredFilters({ market: 'removed' })).toEqual(DEFAULT_FILTERS);
});
