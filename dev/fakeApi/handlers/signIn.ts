import type {
  CreateSignInNonceData,
  CreateSignInNonceResponse,
  GetHealthData,
  GetHealthResponse,
  GetSignInProvidersData,
  InspectMagicLinkData,
  InspectMagicLinkResponse,
  RequestMagicLinkData,
  RequestMagicLinkResponse,
  Session,
  SignInProviders,
  SignInWithAppleData,
  SignInWithGoogleData,
  SignOutData,
  VerifyMagicLinkData,
} from '@data/api/generated/types.gen';
import { respondWith } from '../fakeApi';

export const FAKE_SESSION: Session = { token: 'new-session-token' };

export const FAKE_LINK_EMAIL = 'fan@example.com';

export const FAKE_NONCE = 'fake-nonce';

export const signInHandlers = [
  respondWith<GetHealthData, GetHealthResponse>('GET', '/health', () => ({ status: 'ok' })),
  respondWith<GetSignInProvidersData, SignInProviders>('GET', '/auth/providers', () => ({
    apple: true,
    google: true,
  })),
  respondWith<RequestMagicLinkData, RequestMagicLinkResponse>('POST', '/auth/magic', () => ({
    expiresAt: new Date(Date.now() + 15 * 60_000).toISOString(),
  })),
  respondWith<InspectMagicLinkData, InspectMagicLinkResponse>('POST', '/auth/inspect', () => ({
    email: FAKE_LINK_EMAIL,
  })),
  respondWith<VerifyMagicLinkData, Session>('POST', '/auth/verify', () => FAKE_SESSION),
  respondWith<CreateSignInNonceData, CreateSignInNonceResponse>('POST', '/auth/nonce', () => ({
    nonce: FAKE_NONCE,
  })),
  respondWith<SignInWithAppleData, Session>('POST', '/auth/apple', () => FAKE_SESSION),
  respondWith<SignInWithGoogleData, Session>('POST', '/auth/google', () => FAKE_SESSION),
  respondWith<SignOutData, void>('POST', '/auth/sign-out', () => undefined),
];
