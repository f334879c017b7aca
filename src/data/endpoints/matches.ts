import type { ApiClient } from '@data/api/client';
import { zGetMatchStatsResponse, zListMatchesResponse } from '@data/api/generated/zod.gen';

export async function listMatches(
  api: ApiClient,
  query: { date: string; timeZone: string },
  signal: AbortSignal,
) {
  const { matches } = await api.request({ path: '/matches', query, schema: zListMatchesResponse, signal });
  return matches;
}

export function getMatchStats(api: ApiClient, matchId: string, signal: AbortSignal) {
  return api.request({
    path: `/matches/${encodeURIComponent(matchId)}/stats`,
    schema: zGetMatchStatsResponse,
    signal,
  });
}
