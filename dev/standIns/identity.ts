import type { IdentitySignIn } from '@data/services';

export function createFakeIdentity(_apiUrl: string): IdentitySignIn {
  return {
    providers: ['apple', 'google'],
    signInWithApple: async () => null,
    signInWithGoogle: async () => null,
  };
}
