import type { ApiClient } from '@data/api/client';
import type { ListTriggersData } from '@data/api/generated/types.gen';
import { zGetTriggerGroupResponse, zTriggerPage } from '@data/api/generated/zod.gen';

/** Newest first. */
export function listTriggers(api: ApiClient, query: ListTriggersData['query'], signal: AbortSignal) {
  return api.request({ path: '/triggers', query, schema: zTriggerPage, signal });
}

/** The trigger and the others that share its push. */
export async function getTriggerGroup(api: ApiClient, triggerId: string, signal: AbortSignal) {
  const path = `/triggers/${encodeURIComponent(triggerId)}/group`;
  const group = await api.request({ path, schema: zGetTriggerGroupResponse, signal });
  return group.triggers;
}
