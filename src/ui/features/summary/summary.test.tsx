import { screen } from '@testing-library/react-native';
import { renderApp } from '@ui/shared/testing/render';
import { respondWithError, type Handler } from '../../../../dev/fakeApi/fakeApi';
import { buildMatch, respondWithMatches } from '../../../../dev/fakeApi/handlers/matches';
import { createSummaryHandler } from '../../../../dev/fakeApi/handlers/summary';

const openSummary = (...handlers: Handler[]) => renderApp({ path: 'summary', handlers });

test('shows the headline, the generation time and the match to watch', async () => {
  await openSummary(createSummaryHandler([buildMatch()]));

  expect(await screen.findByText('Arsenal have Man City pinned back')).toBeOnTheScreen();
  expect(screen.getByText('Written at 16:24')).toBeOnTheScreen();
  expect(screen.getByText('The match to watch')).toBeOnTheScreen();
});

test('a story’s row opens its match', async () => {
  const { user } = await openSummary(createSummaryHandler([buildMatch()]));

  await user.press(await screen.findByTestId('match-row'));

  expect(await screen.findByRole('tab', { name: 'Ask Guru' })).toBeOnTheScreen();
});

test('a long section lists its remaining matches on request', async () => {
  const matches = Array.from({ length: 8 }, (_, index) =>
    buildMatch({ id: `m${index}`, home: `Team ${index}` }),
  );
  const { user } = await openSummary(createSummaryHandler(matches), respondWithMatches(matches));

  await user.press(await screen.findByRole('button', { name: 'Show 2 more matches' }));

  expect(await screen.findByText('Team 7')).toBeOnTheScreen();
});

test('a day without matches offers other days', async () => {
  await openSummary(createSummaryHandler([]));

  expect(await screen.findByText('No football today')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Browse other days' })).toBeOnTheScreen();
});

test('a failed match list fails the summary, which would lack its rows', async () => {
  await openSummary(
    createSummaryHandler([buildMatch()]),
    respondWithError('GET', '/matches', { status: 500, code: 'internal' }),
  );

  expect(await screen.findByText('The summary didn’t load')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { user, fakeApi } = await openSummary(
    respondWithError('GET', '/summary', { status: 500, code: 'internal' }),
  );
  await screen.findByText('The summary didn’t load');
  fakeApi.addHandlers(createSummaryHandler([buildMatch()]));

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('The match to watch')).toBeOnTheScreen();
});
