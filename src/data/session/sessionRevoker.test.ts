import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createApiClient } from '@data/api/client';
import {
  createFakeApi,
  refuseConnection,
  respondWithError,
  type Handler,
} from '../../../dev/fakeApi/fakeApi';
import { signInHandlers } from '../../../dev/fakeApi/handlers/signIn';
import { createMemoryStorage, createPlainTokenStore } from '../../../dev/standIns/storage';
import { createSessionRevoker } from './sessionRevoker';

const PATH = '/auth/sign-out';

function createTestRevoker(...handlers: Handler[]) {
  const fakeApi = createFakeApi([...signInHandlers, ...handlers]);
  const api = createApiClient({
    apiUrl: 'https://api.pitchwire.test',
    fetch: fakeApi.fetch,
    getToken: () => 'current-token',
    onUnauthorized: jest.fn(),
    onQuotaExceeded: jest.fn(),
    onReachabilityChange: jest.fn(),
  });
  const revocationStore = createPlainTokenStore(createMemoryStorage());
  const revoker = createSessionRevoker(api, { revocationStore, crashReporter: { reportError: jest.fn() } });
  const listAuthorizations = () =>
    fakeApi.getRequests('POST', PATH).map(({ headers }) => headers.authorization);
  return { revoker, revocationStore, listAuthorizations };
}

test('revokes the given token, not the current one', async () => {
  const { revoker, listAuthorizations } = createTestRevoker();

  revoker.revoke('old-token');

  await waitFor(() => expect(listAuthorizations()).toEqual(['Bearer old-token']));
});

test('repeats a failed revocation after a reconnection', async () => {
  const { revoker, listAuthorizations } = createTestRevoker(refuseConnection('POST', PATH));
  onlineManager.setOnline(false);
  const stopRevoker = revoker.start();
  revoker.revoke('old-token');
  await waitFor(() => expect(listAuthorizations()).toHaveLength(1));

  onlineManager.setOnline(true);

  await waitFor(() => expect(listAuthorizations()).toHaveLength(2));
  stopRevoker();
});

test.each([
  ['revokes', []],
  ['no longer accepts', [respondWithError('POST', PATH, { status: 401, code: 'unauthorized' })]],
])('on start, deletes a stored token that the server %s', async (_description, handlers) => {
  const { revoker, revocationStore } = createTestRevoker(...handlers);
  await revocationStore.write('old-token');

  const stopRevoker = revoker.start();

  await waitFor(async () => expect(await revocationStore.read()).toBeNull());
  stopRevoker();
});
