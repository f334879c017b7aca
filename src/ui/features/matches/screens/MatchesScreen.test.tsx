import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import type { Match } from '@data/api/generated/types.gen';
import { addDaysToIsoDay, formatDate, toIsoDay } from '@ui/shared/format/dates';
import { renderApp } from '@ui/shared/testing/render';
import { refuseConnection, respondWithError } from '../../../../../dev/fakeApi/fakeApi';
import {
  buildMatch,
  buildMatchDay,
  createMatchHandlers,
  FINISHED_FIELDS,
  respondWithMatches,
  SCHEDULED_FIELDS,
} from '../../../../../dev/fakeApi/handlers/matches';

const prediction = { kind: 'pre', pHome: 0.5, pDraw: 0.3, pAway: 0.2, likeliestOutcome: 'home' } as const;
const marketComparison = {
  pHome: 0.58,
  pDraw: 0.22,
  pAway: 0.2,
  agrees: true,
  valueOutcome: 'draw',
  valueEdgePoints: 8,
} as const;
const liveMatch = buildMatch();
const finishedMatch = buildMatch({ id: 'match-2', home: 'Leeds', away: 'Fulham', ...FINISHED_FIELDS });

async function renderMatches(matches: Match[], options = {}) {
  const app = await renderApp({ handlers: createMatchHandlers(matches), ...options });
  await screen.findAllByTestId('match-row');
  return app;
}

const getRow = (name: RegExp) => screen.getByRole('button', { name });
const pullToRefresh = () => act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

afterEach(() => jest.useRealTimers());

describe('rows', () => {
  test.each<[string, Partial<Match>, RegExp]>([
    ['the score and minute of a live match', {}, /^Arsenal 1, Man City 1\. Live, minute 67$/],
    ['a red card', { awayRedCards: 1 }, /Man City have a red card/],
    ['the likeliest result', { prediction }, /Guru: Arsenal 50%/],
    [
      'the value outcome before kickoff',
      { ...SCHEDULED_FIELDS, prediction, marketComparison },
      /Value: Draw 30%/,
    ],
    ['a right prediction', { ...FINISHED_FIELDS, homeScore: 2, prediction }, /Guru was right/],
    ['no verdict after extra time', { ...FINISHED_FIELDS, minute: 120, prediction }, /Guru: Arsenal 50%/],
    ['a wrong prediction', { ...FINISHED_FIELDS, prediction }, /Guru was wrong/],
  ])('a row states %s', async (_description, fields, expectedName) => {
    await renderMatches([buildMatch(fields)]);

    expect(getRow(expectedName)).toBeOnTheScreen();
  });

  test.each<[string, Partial<Match>]>([
    ['Postponed', { ...SCHEDULED_FIELDS, status: 'postponed' }],
    ['Abandoned', { status: 'abandoned', group: 'finished' }],
    ['Data delayed', { isDataDelayed: true }],
  ])('a row shows "%s"', async (expectedText, fields) => {
    await renderMatches([buildMatch(fields)]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('pressing a row opens the match', async () => {
    const { user } = await renderMatches([liveMatch]);

    await user.press(getRow(/Arsenal/));

    expect(await screen.findByRole('tab', { name: 'Stats', selected: true })).toBeOnTheScreen();
  });

  test('a goal flashes only its own row', async () => {
    const { fakeApi } = await renderMatches([liveMatch, finishedMatch]);
    fakeApi.addHandlers(respondWithMatches([{ ...liveMatch, homeScore: 2 }, finishedMatch]));

    await pullToRefresh();

    const goalFlash = await screen.findByTestId('goal-flash');
    expect(getRow(/Arsenal 2/)).toContainElement(goalFlash);
  });
});

describe('with 1,000 matches', () => {
  const matches = buildMatchDay(1000);

  test('at most 40 rows are mounted', async () => {
    await renderMatches(matches);

    expect(screen.getAllByTestId('match-row').length).toBeLessThanOrEqual(40);
  });

  test('a refresh re-renders only the row that changed', async () => {
    const { fakeApi } = await renderMatches(matches);
    // A host element receives a new props object whenever its component renders.
    const getRowProps = () => screen.getAllByTestId('match-row').map(row => row.props);
    const previousRowProps = getRowProps();
    fakeApi.addHandlers(
      respondWithMatches(matches.map(match => (match.id === 'match-2' ? { ...match, minute: 68 } : match))),
    );

    await pullToRefresh();
    await screen.findByText('68′');

    const renderedRows = getRowProps().filter(props => !previousRowProps.includes(props));
    expect(renderedRows.map(props => props.accessibilityLabel)).toEqual([
      'Home 2 1, Away 2 1. Live, minute 68',
    ]);
  });
});

describe('refreshing', () => {
  test.each([
    ['refreshes after 30 s with a live match', liveMatch, 2],
    ['does not poll without a live match', finishedMatch, 1],
  ])('%s', async (_description, match, expectedCount) => {
    // React's scheduler stalls for the rest of the file if a faked setImmediate is dropped.
    jest.useFakeTimers({ doNotFake: ['setImmediate'] });
    const { fakeApi } = await renderMatches([match]);

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(fakeApi.getRequests('GET', '/matches')).toHaveLength(expectedCount);
  });

  test('refreshes when the app resumes', async () => {
    const { fakeApi } = await renderMatches([liveMatch]);
    fakeApi.addHandlers(respondWithMatches([{ ...liveMatch, minute: 80 }]));

    act(() => focusManager.setFocused(false));
    act(() => focusManager.setFocused(true));

    expect(await screen.findByText('80′')).toBeOnTheScreen();
  });

  test('holds back new rows until the finger lifts', async () => {
    const { fakeApi } = await renderMatches([finishedMatch]);
    fakeApi.addHandlers(respondWithMatches([liveMatch, finishedMatch]));

    fireEvent(screen.getByTestId('match-list'), 'touchStart');
    await pullToRefresh();
    await screen.findByRole('button', { name: 'Live 1' });
    expect(screen.queryByText('Arsenal')).not.toBeOnTheScreen();

    fireEvent(screen.getByTestId('match-list'), 'touchEnd');
    expect(await screen.findByText('Arsenal')).toBeOnTheScreen();
  });

  test('keeps the rows under the offline banner when the server is unreachable', async () => {
    const { fakeApi } = await renderMatches([liveMatch]);
    fakeApi.addHandlers(refuseConnection('GET', '/matches'), refuseConnection('GET', '/health'));

    await pullToRefresh();

    expect(await screen.findByText(/^Offline — last updated \d\d:\d\d$/)).toBeOnTheScreen();
    expect(getRow(/Arsenal/)).toBeOnTheScreen();
  });

  test('Try again loads the list after a failure', async () => {
    const handlers = [respondWithError('GET', '/matches', { status: 500, code: 'internal_error' })];
    const { fakeApi, user } = await renderApp({ handlers });
    await screen.findByText('Matches didn’t load');
    fakeApi.addHandlers(respondWithMatches([liveMatch]));

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Arsenal')).toBeOnTheScreen();
  });
});

describe('choosing matches', () => {
  test('a date chip requests that day in the device time zone', async () => {
    const { fakeApi, user } = await renderMatches([liveMatch]);
    const tomorrow = addDaysToIsoDay(toIsoDay(new Date()), 1);

    await user.press(screen.getByRole('button', { name: formatDate(tomorrow, 'spoken') }));

    expect(fakeApi.getRequests('GET', '/matches').at(-1)?.query).toEqual({
      date: tomorrow,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    });
  });

  test('search keeps the matches of the team typed', async () => {
    const { user } = await renderMatches([liveMatch, finishedMatch]);

    await user.press(screen.getByRole('button', { name: 'Search teams' }));
    await user.paste(screen.getByPlaceholderText('Search teams'), 'ful');

    expect(screen.getByTestId('match-row')).toHaveAccessibleName(/Fulham/);
  });

  test('the filter sheet applies its draft', async () => {
    const { user } = await renderMatches([liveMatch, finishedMatch]);

    await user.press(screen.getByRole('button', { name: 'Filters' }));
    await user.press(screen.getByRole('radio', { name: 'Finished' }));
    await user.press(screen.getByRole('button', { name: 'Show 1 match' }));

    await waitFor(() => expect(screen.queryByText('Arsenal')).not.toBeOnTheScreen());
    expect(getRow(/Leeds/)).toBeOnTheScreen();
  });

  test('filters are remembered after a restart', async () => {
    const { user, services } = await renderMatches([liveMatch, finishedMatch]);
    await user.press(screen.getByRole('button', { name: 'Live 1' }));
    screen.unmount();

    await renderMatches([liveMatch, finishedMatch], { services: { settings: services.settings } });

    expect(await screen.findByRole('button', { name: 'Live 1', selected: true })).toBeOnTheScreen();
  });

  test('Reset filters brings back the matches that the filters hid', async () => {
    const { user } = await renderMatches([finishedMatch]);
    await user.press(screen.getByRole('button', { name: 'Live' }));

    await user.press(await screen.findByRole('button', { name: 'Reset filters' }));

    expect(await screen.findByText('Leeds')).toBeOnTheScreen();
  });
});
