import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { createMemoryStorage } from '../../../dev/standIns/storage';
import { createOfflineCacheOptions, OFFLINE_QUERY_LIMITS } from './offlineCache';
import { createQueryClient } from './queryClient';

/** Stores `queryClient` and returns a new client restored from that storage, as after a cold start. */
async function saveAndRestore(queryClient, saveOverrides = {}) {
  const options = createOfflineCacheOptions(createMemoryStorage());
  await persistQueryClientSave({ ...options, ...saveOverrides, queryClient });
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({ ...options, queryClient: restoredClient });
  return restoredClient;
}

function createClientWithAlerts() {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['alerts'], ['cached'], { updatedAt: 1000 });
  return queryClient;
}

test('restores data with its update time', async () => {
  const restoredClient = await saveAndRestore(createClientWithAlerts());

  expect(restoredClient.getQueryState(['alerts'])).toMatchObject({ data: ['cached'], dataUpdatedAt: 1000 });
});

test('keeps data whose last refresh failed, without the error', async () => {
  const queryClient = createClientWithAlerts();
  await queryClient.prefetchQuery({
    queryKey: ['alerts'],
    queryFn: () => Promise.reject(new Error('Offline')),
  });

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryState(['alerts'])).toMatchObject({ data: ['cached'], error: null });
});

test('keeps only the newest match lists, and evicts no other query for them', async () => {
  const queryClient = createClientWithAlerts();
  for (let day = 0; day <= OFFLINE_QUERY_LIMITS.matches; day++) {
    queryClient.setQueryData(['matches', day], [], { updatedAt: 2000 + day });
  }

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueriesData({ queryKey: ['matches'] })).toHaveLength(OFFLINE_QUERY_LIMITS.matches);
  expect(restoredClient.getQueryData(['matches', 0])).toBeUndefined();
  expect(restoredClient.getQueryData(['alerts'])).toEqual(['cached']);
});

test('does not store a query outside OFFLINE_QUERY_LIMITS', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['chat', 'match-1'], ['A question']);

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryCache().getAll()).toEqual([]);
});

test('discards a cache with another format version', async () => {
  const restoredClient = await saveAndRestore(createClientWithAlerts(), { buster: 'previous' });

  expect(restoredClient.getQueryData(['alerts'])).toBeUndefined();
});
