import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '@data/services';

/** A cache with another version is discarded, so a new version needs a `deserialize` that converts the earlier ones. */
const FORMAT_VERSION = '1';

const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** The queries that are stored, by the first element of their key, and how many of the newest are kept. */
export const OFFLINE_QUERY_LIMITS = {
  matches: 7,
  matchStats: 10,
  matchPredictions: 10,
  alerts: 1,
  leagues: 1,
  account: 1,
};

type StoredQuery = DehydratedState['queries'][number];

export type OfflineCacheOptions = Omit<PersistQueryClientOptions, 'queryClient'>;

export function createOfflineCacheOptions(storage: KeyValueStorage): OfflineCacheOptions {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'queries', serialize: serializeClient }),
    buster: FORMAT_VERSION,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: {
      // The default skips a query whose last refresh failed, which would empty the cache while offline.
      shouldDehydrateQuery: query => query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}

function serializeClient(client: PersistedClient): string {
  const queries = selectOfflineQueries(client.clientState.queries).map(resetQueryState);
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

function selectOfflineQueries(queries: StoredQuery[]): StoredQuery[] {
  const newestFirst = [...queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  return Object.entries(OFFLINE_QUERY_LIMITS).flatMap(([rootKey, limit]) =>
    newestFirst.filter(query => query.queryKey[0] === rootKey).slice(0, limit),
  );
}

/** A restored query starts without an error, and refreshes as soon as a screen shows it. */
function resetQueryState(query: StoredQuery): StoredQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
  };
}
