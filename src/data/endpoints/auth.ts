import type { ApiClient } from '@data/api/client';
import type { AppleSignInInput, GoogleSignInInput, VerifyRequestInput } from '@data/api/generated/types.gen';
import {
  zCreateSignInNonceResponse,
  zInspectMagicLinkResponse,
  zSession,
  zSignInProviders,
} from '@data/api/generated/zod.gen';

export function requestMagicLink(api: ApiClient, email: string) {
  return api.request({ method: 'POST', path: '/auth/magic', body: { email } });
}

export function inspectMagicLink(api: ApiClient, token: string) {
  return api.request({
    method: 'POST',
    path: '/auth/inspect',
    body: { token },
    schema: zInspectMagicLinkResponse,
  });
}

export function verifySignIn(api: ApiClient, body: VerifyRequestInput) {
  return api.request({ method: 'POST', path: '/auth/verify', body, schema: zSession });
}

export function getSignInProviders(api: ApiClient, signal: AbortSignal) {
  return api.request({ path: '/auth/providers', schema: zSignInProviders, signal });
}

export function createNonce(api: ApiClient) {
  return api.request({ method: 'POST', path: '/auth/nonce', schema: zCreateSignInNonceResponse });
}

export function signInWithApple(api: ApiClient, body: AppleSignInInput) {
  return api.request({ method: 'POST', path: '/auth/apple', body, schema: zSession });
}

export function signInWithGoogle(api: ApiClient, body: GoogleSignInInput) {
  return api.request({ method: 'POST', path: '/auth/google', body, schema: zSession });
}

export function revokeSession(api: ApiClient, token: string) {
  return api.request({ method: 'POST', path: '/auth/sign-out', token });
}
