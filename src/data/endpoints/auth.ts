import type { ApiClient } from '@data/api/client';

export function revokeSession(api: ApiClient) {
  return api.request({ method: 'POST', path: '/auth/sign-out' });
}
