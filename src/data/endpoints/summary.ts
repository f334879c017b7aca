import type { ApiClient } from '@data/api/client';
import { zGetSummaryResponse } from '@data/api/generated/zod.gen';

export function getSummary(api: ApiClient, timeZone: string, signal: AbortSignal) {
  return api.request({ path: '/summary', query: { timeZone }, schema: zGetSummaryResponse, signal });
}
