import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';
import {
  zAccount,
  zAlertList,
  zGetMatchPredictionsResponse,
  zGetMatchStatsResponse,
  zListLeaguesResponse,
  zListMatchesResponse,
} from '@data/api/generated/zod.gen';
import { createMemoryStorage } from '../../../dev/standIns/storage';
import cacheV1 from './fixtures/offlineCacheV1.json';
import { createOfflineCacheOptions } from './offlineCache';
import { createQueryClient } from './queryClient';

async function restoreCache(cache) {
  const storage = createMemoryStorage({ queries: JSON.stringify({ ...cache, timestamp: Date.now() }) });
  const queryClient = createQueryClient();
  await persistQueryClientRestore({ ...createOfflineCacheOptions(storage), queryClient });
  return queryClient;
}

test.each([
  ['matches', zListMatchesResponse.shape.matches],
  ['matchStats', zGetMatchStatsResponse],
  ['matchPredictions', zGetMatchPredictionsResponse],
  ['alerts', zAlertList],
  ['leagues', zListLeaguesResponse.shape.leagues],
  ['account', zAccount],
])('the %s query of a version 1 cache opens in the current shape', async (rootKey, schema) => {
  const queryClient = await restoreCache(cacheV1);

  const [[, data]] = queryClient.getQueriesData({ queryKey: [rootKey] });

  expect(schema.safeParse(data).error).toBeUndefined();
});
