import type { ApiClient } from '@data/api/client';
import type { AccountUpdateInput } from '@data/api/generated/types.gen';
import { zAccount } from '@data/api/generated/zod.gen';

export function getAccount(api: ApiClient, signal?: AbortSignal) {
  return api.request({ path: '/account', schema: zAccount, signal });
}

export function updateAccount(api: ApiClient, body: AccountUpdateInput) {
  return api.request({ method: 'PATCH', path: '/account', body, schema: zAccount });
}

export function dismissDowngradeNotice(api: ApiClient) {
  return api.request({ method: 'DELETE', path: '/account/downgrade-notice', schema: zAccount });
}

export function deleteAccount(api: ApiClient) {
  return api.request({ method: 'DELETE', path: '/account' });
}
