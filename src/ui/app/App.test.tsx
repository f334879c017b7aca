import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { renderApp } from '@ui/shared/testing/render';
import { refuseConnection, respondWithError } from '../../../dev/fakeApi/fakeApi';
import { buildMatch, createMatchHandlers } from '../../../dev/fakeApi/handlers/matches';
import { createFakePush } from '../../../dev/standIns/push';
import { createMemoryStorage } from '../../../dev/standIns/storage';

const unauthorized = respondWithError('GET', '/matches', { status: 401, code: 'unauthorized' });

const findStatsTab = () => screen.findByRole('tab', { name: 'Stats', selected: true });

test('a 401 signs the user out and deletes the stored token', async () => {
  const { services, fakeApi } = await renderApp({ handlers: createMatchHandlers([buildMatch()]) });
  await screen.findByTestId('match-row');
  fakeApi.addHandlers(unauthorized);

  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));

  expect(await screen.findByLabelText('Email address')).toBeVisible();
  expect(await services.tokenStore.read()).toBeNull();
});

test('signing out empties the offline cache', async () => {
  const { services, user } = await renderApp({ path: 'account' });
  const readCache = async () => (await services.cache.getItem('queries')) ?? '';
  await waitFor(async () => expect(await readCache()).toContain('"account"'));

  await user.press(await screen.findByRole('button', { name: 'Sign out' }));
  const [, confirmButton] = screen.getAllByRole('button', { name: 'Sign out' });
  await user.press(confirmButton);

  await screen.findByLabelText('Email address');
  await waitFor(async () => expect(await readCache()).not.toContain('"account"'));
});

test('signing out offline gives up the push device id that the server still holds', async () => {
  const { push, user } = await renderApp({
    path: 'account',
    isConnected: false,
    handlers: [refuseConnection('POST', '/auth/sign-out')],
  });
  const registeredDeviceId = await push.getDeviceId();

  await user.press(await screen.findByRole('button', { name: 'Sign out' }));
  const [, confirmButton] = screen.getAllByRole('button', { name: 'Sign out' });
  await user.press(confirmButton);

  await screen.findByLabelText('Email address');
  expect(await push.getDeviceId()).not.toBe(registeredDeviceId);
});

test('a quota refusal opens Plans', async () => {
  const refusal = { status: 429, code: 'quota_exceeded', limit: 'backtests' } as const;

  await renderApp({ handlers: [respondWithError('GET', '/matches', refusal)] });

  expect(await screen.findByRole('button', { name: /Restore/ })).toBeVisible();
});

test('an unreadable token store leads to sign-in and is reported', async () => {
  const error = new Error('Keychain unavailable');
  const tokenStore = { read: () => Promise.reject(error), write: jest.fn(), clear: jest.fn() };

  const { services } = await renderApp({ services: { tokenStore } });

  expect(await screen.findByLabelText('Email address')).toBeVisible();
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
});

test('registers the push device id', async () => {
  const { fakeApi, push } = await renderApp();
  const pushDeviceId = await push.getDeviceId();

  await waitFor(() =>
    expect(fakeApi.getRequests('PATCH', '/account').map(request => request.body)).toContainEqual({
      pushDeviceId,
    }),
  );
});

test('a notification tap opens the Stats tab of its match', async () => {
  const { push, fakeApi } = await renderApp();

  act(() => push.emitTap({ matchId: 'eng-1:2026/17', triggerId: 'trigger-1' }));

  await findStatsTab();
  expect(fakeApi.getRequests('GET', '/matches/eng-1%3A2026%2F17/stats')).not.toEqual([]);
});

test('the tap that launched the app opens the Stats tab', async () => {
  const push = createFakePush(createMemoryStorage());
  push.emitTap({ matchId: 'match-1', triggerId: 'trigger-1' });

  await renderApp({ services: { push } });

  expect(await findStatsTab()).toBeVisible();
});

test('a notification tap hides an open sheet', async () => {
  const { push, user } = await renderApp({ path: 'account' });
  await user.press(await screen.findByRole('button', { name: 'Sign out' }));

  act(() => push.emitTap({ matchId: 'match-1', triggerId: 'trigger-1' }));

  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0));
});
