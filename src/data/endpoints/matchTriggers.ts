import type { ApiClient } from '@data/api/client';
import { zGetTriggerGroupResponse, zListTriggersResponse } from '@data/api/generated/zod.gen';

/** The user's triggers in one match, newest first. */
export async function listMatchTriggers(api: ApiClient, matchId: string, signal: AbortSignal) {
  const page = await api.request({
    path: '/triggers',
    query: { matchId },
    schema: zListTriggersResponse,
    signal,
  });
  return page.triggers;
}

/** The trigger and the others that share its push. */
export async function getTriggerGroup(api: ApiClient, triggerId: string, signal: AbortSignal) {
  const path = `/triggers/${encodeURIComponent(triggerId)}/group`;
  const group = await api.request({ path, schema: zGetTriggerGroupResponse, signal });
  return group.triggers;
}
