import { createHash } from 'node:crypto';
import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { APPLE_ISSUER, type IdentityProviders } from '../../src/auth/identityProviders.js';

const AUDIENCE = 'pitchwire-development';
const ISSUERS = { apple: APPLE_ISSUER, google: 'https://accounts.google.com' };

export interface IdentityTokenRequest {
  provider: keyof IdentityProviders;
  email: string;
  /** The raw nonce; the token carries its hash, as Apple's does. */
  nonce?: string;
  /** Overrides the default claims. */
  claims?: JWTPayload;
}

/** Apple and Google, with a key pair made at start-up. The server's own verification runs on the tokens. */
export async function createLocalIdentityProviders() {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const provider = {
    keySet: createLocalJWKSet({ keys: [await exportJWK(publicKey)] }),
    audiences: [AUDIENCE],
  };
  const revokedTokens: string[] = [];

  const identityProviders = {
    google: provider,
    apple: {
      ...provider,
      tokenClient: {
        exchangeCode: (authorizationCode: string) => Promise.resolve(`refresh-${authorizationCode}`),
        revokeToken(refreshToken: string) {
          revokedTokens.push(refreshToken);
          return Promise.resolve();
        },
      },
    },
  } satisfies IdentityProviders;

  function signIdentityToken({
    provider: providerName,
    email,
    nonce,
    claims,
  }: IdentityTokenRequest): Promise<string> {
    return new SignJWT({
      iss: ISSUERS[providerName],
      aud: AUDIENCE,
      sub: `${providerName}-${email}`,
      exp: Math.floor(Date.now() / 1000) + 600,
      email,
      email_verified: true,
      hd: email.split('@')[1],
      nonce: nonce && createHash('sha256').update(nonce).digest('hex'),
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256' })
      .sign(privateKey);
  }

  return { identityProviders, signIdentityToken, revokedTokens };
}
