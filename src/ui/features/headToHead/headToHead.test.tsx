import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '@ui/shared/testing/render';
import { respondWithError, type Handler } from '../../../../dev/fakeApi/fakeApi';
import { buildRecord, createHeadToHeadHandler } from '../../../../dev/fakeApi/handlers/headToHead';
import { buildMatch } from '../../../../dev/fakeApi/handlers/matches';
import { HeadToHeadTab } from './components/HeadToHeadTab';

const renderTab = (handler: Handler) =>
  renderWithProviders(<HeadToHeadTab match={buildMatch()} />, { handlers: [handler] });

test('shows the meeting count and the rates', async () => {
  await renderTab(createHeadToHeadHandler());

  expect(await screen.findByText('Last 10 meetings')).toBeOnTheScreen();
  expect(screen.getByText('70%')).toBeOnTheScreen();
  expect(screen.getByLabelText(/Comeback rate.*40%.*25%/)).toBeOnTheScreen();
});

test('the histogram has a spoken summary', async () => {
  await renderTab(createHeadToHeadHandler());

  expect(await screen.findByLabelText(/Minutes 76–90: 4 and 2/)).toBeOnTheScreen();
});

test('choosing a venue shows that venue’s figures', async () => {
  const { user } = await renderTab(
    createHeadToHeadHandler(venue => ({ meetingCount: venue === 'home' ? 5 : 10 })),
  );

  await user.press(await screen.findByRole('radio', { name: 'Arsenal home' }));

  expect(await screen.findByText('Last 5 meetings')).toBeOnTheScreen();
});

test('with no meetings, says so and shows no percentage', async () => {
  await renderTab(createHeadToHeadHandler(() => ({ meetingCount: 0 })));

  expect(await screen.findByText('No earlier meetings')).toBeOnTheScreen();
  expect(screen.queryByText(/%/)).toBeNull();
});

test('says how many meetings have goal times when some do not', async () => {
  await renderTab(createHeadToHeadHandler(() => ({ timedMeetingCount: 2 })));

  expect(await screen.findByText('From the 2 of 10 meetings with goal times.')).toBeOnTheScreen();
});

test('a team that never trailed has no comeback rate', async () => {
  await renderTab(
    createHeadToHeadHandler(() => ({ teamARecord: buildRecord({ comebacks: { count: 0, total: 0 } }) })),
  );

  expect(await screen.findByLabelText(/Comeback rate.*–.*25%/)).toBeOnTheScreen();
});

test('a meeting lists its host first', async () => {
  await renderTab(createHeadToHeadHandler());

  expect(await screen.findByRole('button', { name: '18 Apr 2026: Man City 2, Arsenal 1' })).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { user, fakeApi } = await renderTab(
    respondWithError('GET', '/matches/{id}/h2h', { status: 500, code: 'internal' }),
  );
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  fakeApi.addHandlers(createHeadToHeadHandler());

  await user.press(retryButton);

  expect(await screen.findByText('Last 10 meetings')).toBeOnTheScreen();
});
