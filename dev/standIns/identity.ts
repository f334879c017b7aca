import type { IdentityProvider, IdentitySignIn } from '@data/services';

/** Signs in as one test user per provider, with a token that the dev server signs and then verifies. */
export function createFakeIdentity(apiUrl: string): IdentitySignIn {
  async function requestIdentityToken(
    provider: IdentityProvider,
    nonce?: string,
  ): Promise<{ identityToken: string }> {
    const response = await fetch(`${apiUrl}/dev/identity-tokens`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ provider, nonce, email: `${provider}@pitchwire.test` }),
    });
    return response.json();
  }

  return {
    providers: ['apple', 'google'],
    signInWithApple: async nonce => ({
      ...(await requestIdentityToken('apple', nonce)),
      authorizationCode: 'dev',
    }),
    signInWithGoogle: () => requestIdentityToken('google'),
  };
}
