import { screen, waitFor } from '@testing-library/react-native';
import type { LeagueTable } from '@data/api/generated/types.gen';
import { renderApp } from '@ui/shared/testing/render';
import { respondWithError, type Handler } from '../../../../dev/fakeApi/fakeApi';
import { createAccountHandlers } from '../../../../dev/fakeApi/handlers/account';
import { buildStanding, createStandingsHandler } from '../../../../dev/fakeApi/handlers/leagues';

function renderLeagues(getTable: (leagueId?: string) => Partial<LeagueTable>) {
  const handlers = [
    ...createAccountHandlers({ followedLeagueIds: ['eng-1', 'esp-1'] }),
    createStandingsHandler(getTable),
  ];
  return renderApp({ path: 'leagues', handlers });
}

const renderFollowList = (...handlers: Handler[]) => renderApp({ path: 'leagues/follow', handlers });
const findFollowRow = (name: RegExp) => screen.findByRole('checkbox', { name });

describe('the Leagues tab', () => {
  test('with no followed league, leads to the list of leagues', async () => {
    const { user } = await renderApp({ path: 'leagues' });

    await user.press(await screen.findByRole('button', { name: 'Choose leagues' }));

    expect(await findFollowRow(/Premier League/)).not.toBeChecked();
  });

  test('a league’s chip shows its table', async () => {
    const { user } = await renderLeagues(id => ({
      standings: [buildStanding(1, id === 'esp-1' ? 'Girona' : 'Arsenal')],
    }));
    await screen.findByRole('button', { name: /^1\. Arsenal, 21 points, played 10, goal difference \+12/ });

    await user.press(screen.getByRole('button', { name: 'LaLiga' }));

    expect(await screen.findByRole('button', { name: /^1\. Girona/ })).toBeOnTheScreen();
  });

  test('Full table reveals the lower rows', async () => {
    const standings = Array.from({ length: 10 }, (_, index) => buildStanding(index + 1, `Team ${index + 1}`));
    const { user } = await renderLeagues(() => ({ standings }));
    const expandLink = await screen.findByText('Full table');
    expect(screen.queryByRole('button', { name: /^10\./ })).toBeNull();

    await user.press(expandLink);

    expect(screen.getByRole('button', { name: /^10\./ })).toBeOnTheScreen();
  });

  test('explains a points adjustment', async () => {
    await renderLeagues(() => ({ standings: [buildStanding(1, 'Everton', { pointsAdjustment: -6 })] }));

    expect(await screen.findByText('* Everton: −6 points adjustment.')).toBeOnTheScreen();
  });

  test('a metric from fewer matches than were played gives its sample', async () => {
    const metrics = { ...buildStanding(1, 'Arsenal').metrics, shots: { perMatch: 14.26, matchCount: 4 } };
    const { user } = await renderLeagues(() => ({ standings: [buildStanding(1, 'Arsenal', { metrics })] }));

    await user.press(await screen.findByRole('radio', { name: 'Shots' }));

    expect(screen.getByText('14.3')).toBeOnTheScreen();
    expect(screen.getByText('from 4 matches')).toBeOnTheScreen();
  });

  test('a metric that no team has is not offered', async () => {
    await renderLeagues(() => ({ standings: [buildStanding(1, 'Arsenal')] }));
    await screen.findByRole('radio', { name: 'Goals' });

    expect(screen.queryByRole('radio', { name: 'Pressure' })).toBeNull();
  });

  test('the sheet of a team that is playing offers its live match', async () => {
    const { user } = await renderLeagues(() => ({
      standings: [buildStanding(1, 'Arsenal', { liveMatchId: 'match-1' })],
    }));

    await user.press(await screen.findByRole('button', { name: /^1\. Arsenal.*Playing/ }));

    expect(await screen.findByRole('button', { name: 'Open live match' })).toBeOnTheScreen();
  });
});

describe('Follow leagues', () => {
  test.each([
    ['la liga', /LaLiga/],
    ['BRASILEIRAO', /Brasileirão/],
    ['england premier', /Premier League/],
  ])('searching for "%s" leaves one league', async (searchText, expectedName) => {
    const { user } = await renderFollowList();
    await findFollowRow(/Premier League/);

    await user.type(screen.getByLabelText('Search by league or country'), searchText);

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(expectedName);
  });

  test('following two leagues saves both', async () => {
    const { user, fakeApi } = await renderFollowList();

    await user.press(await findFollowRow(/LaLiga/));
    await user.press(await findFollowRow(/Premier League/));

    await waitFor(() =>
      expect(fakeApi.getRequests('PATCH', '/account').at(-1)?.body).toEqual({
        followedLeagueIds: ['esp-1', 'eng-1'],
      }),
    );
  });

  test('a failed save is reported and undone', async () => {
    const { user } = await renderFollowList(
      respondWithError('PATCH', '/account', {
        status: 400,
        code: 'validation_failed',
        message: 'Too many leagues',
      }),
    );

    await user.press(await findFollowRow(/LaLiga/));

    expect(await screen.findByText('Too many leagues')).toBeOnTheScreen();
    expect(await findFollowRow(/LaLiga/)).not.toBeChecked();
  });
});
