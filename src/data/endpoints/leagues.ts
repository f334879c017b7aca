import type { ApiClient } from '@data/api/client';
import { zGetStandingsResponse, zListLeaguesResponse } from '@data/api/generated/zod.gen';

export async function listLeagues(api: ApiClient, signal: AbortSignal) {
  const { leagues } = await api.request({ path: '/leagues', schema: zListLeaguesResponse, signal });
  return leagues;
}

export function getStandings(api: ApiClient, leagueId: string, signal: AbortSignal) {
  return api.request({
    path: '/standings',
    query: { league: leagueId },
    schema: zGetStandingsResponse,
    signal,
  });
}
