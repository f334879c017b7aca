import { act, screen } from '@testing-library/react-native';
import { renderApp } from '@ui/shared/testing/render';
import { respondWithError, type Handler } from '../../../../dev/fakeApi/fakeApi';
import { CHAT_URL, createChatHandlers, FAKE_ANSWER, REPORT_URL } from '../../../../dev/fakeApi/handlers/chat';
import { buildMatch, respondWithMatches } from '../../../../dev/fakeApi/handlers/matches';

const CHAT_PATH = 'matches/match-1?tab=askGuru';
const guruBusyHandler = respondWithError('POST', CHAT_URL, { status: 503, code: 'guru_busy' });

async function openChat(handlers: Handler[] = createChatHandlers()) {
  const app = await renderApp({ path: CHAT_PATH, handlers });
  await screen.findByRole('button', { name: 'Who’s on top?' });
  return app;
}

const pressSuggestion = user => user.press(screen.getByRole('button', { name: 'Who’s on top?' }));

test('shows the earlier questions with their answers and figures', async () => {
  await openChat(createChatHandlers({ askedQuestions: ['who is better'] }));

  expect(screen.getByText('who is better')).toBeOnTheScreen();
  expect(screen.getByText(FAKE_ANSWER)).toBeOnTheScreen();
  expect(screen.getByLabelText(/Pressure.*78.*34/)).toBeOnTheScreen();
});

test('a typed question is answered and counted', async () => {
  const { user } = await openChat();

  await user.type(screen.getByLabelText('Ask about this match'), 'corners?');
  await user.press(screen.getByRole('button', { name: 'Send question' }));

  expect(await screen.findByText(FAKE_ANSWER)).toBeOnTheScreen();
  expect(screen.getByText('2 of 3 questions left today')).toBeOnTheScreen();
});

test('an unsent question survives a visit to another tab', async () => {
  const { user } = await openChat();
  await user.paste(screen.getByLabelText('Ask about this match'), 'corners?');

  await user.press(screen.getByRole('tab', { name: 'Stats' }));
  await user.press(screen.getByRole('tab', { name: 'Ask Guru' }));

  expect(screen.getByLabelText('Ask about this match')).toHaveDisplayValue('corners?');
});

test('an unsent question survives leaving the match', async () => {
  const { user } = await openChat([
    ...createChatHandlers(),
    respondWithMatches([buildMatch({ id: 'match-1' })]),
  ]);
  await user.paste(screen.getByLabelText('Ask about this match'), 'corners?');

  await user.press(screen.getByRole('button', { name: 'Back' }));
  await user.press(await screen.findByTestId('match-row'));
  await user.press(await screen.findByRole('tab', { name: 'Ask Guru' }));

  expect(screen.getByLabelText('Ask about this match')).toHaveDisplayValue('corners?');
});

test('a blank question cannot be sent', async () => {
  const { user } = await openChat();

  await user.type(screen.getByLabelText('Ask about this match'), '  ');

  expect(screen.getByRole('button', { name: 'Send question' })).toBeDisabled();
});

test('no second question can be asked while one is pending', async () => {
  let sendResponse;
  const responseSignal = new Promise(resolve => (sendResponse = resolve));
  const respond = (...request) => responseSignal.then(() => guruBusyHandler.respond(...request));
  const { user } = await openChat([...createChatHandlers(), { ...guruBusyHandler, respond }]);

  await pressSuggestion(user);

  expect(await screen.findByLabelText('Guru is thinking')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Is another goal likely?' })).toBeDisabled();

  // Unmounting does not abort a mutation, so its timeout would keep the test process alive.
  sendResponse();
  await screen.findByText('Guru is busy, try again');
});

test('the route’s question is asked once on arrival', async () => {
  const { fakeApi } = await renderApp({ path: `${CHAT_PATH}&question=Why`, handlers: createChatHandlers() });

  await screen.findByText(FAKE_ANSWER);

  expect(fakeApi.getRequests('POST', CHAT_URL).map(({ body }) => body.text)).toEqual(['Why']);
});

test('after "Guru is busy", trying again asks the same question', async () => {
  const { user, fakeApi } = await openChat([...createChatHandlers(), guruBusyHandler]);
  await pressSuggestion(user);
  await screen.findByText('Guru is busy, try again');
  fakeApi.addHandlers(...createChatHandlers());

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText(FAKE_ANSWER)).toBeOnTheScreen();
  expect(screen.getByLabelText('You asked: Who’s on top?')).toBeOnTheScreen();
});

test('with no questions left, "See plans" opens Plans', async () => {
  const { user } = await openChat(createChatHandlers({ askedQuestions: ['a', 'b', 'c'] }));

  await user.press(screen.getByLabelText('See plans'));

  expect(await screen.findByText('Striker')).toBeOnTheScreen();
});

test('offline, asking is disabled with the reason', async () => {
  const { connectivity } = await openChat();

  await act(async () => connectivity.setConnected(false));

  expect(screen.getByText('You’re offline. Ask Guru needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Who’s on top?' })).toBeDisabled();
});

test('an answer can be reported with a reason', async () => {
  const { user, fakeApi } = await openChat(createChatHandlers({ askedQuestions: ['a'] }));

  await user.press(screen.getByRole('button', { name: 'Report this answer' }));
  await user.press(await screen.findByRole('radio', { name: 'It isn’t what I asked' }));
  await user.press(screen.getByRole('button', { name: 'Send report' }));

  expect(await screen.findByText('Reported')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST', REPORT_URL)[0].body).toEqual({ reason: 'misunderstood' });
});
