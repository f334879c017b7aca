import type { ApiClient } from '@data/api/client';
import type { Venue } from '@data/api/generated/types.gen';
import { zGetHeadToHeadResponse } from '@data/api/generated/zod.gen';

export function getHeadToHead(api: ApiClient, matchId: string, venue: Venue, signal: AbortSignal) {
  const path = `/matches/${encodeURIComponent(matchId)}/h2h`;
  return api.request({ path, query: { venue }, schema: zGetHeadToHeadResponse, signal });
}
