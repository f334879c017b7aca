import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { APPLE_ISSUER, InvalidTokenError } from './identityProviders.js';

/** Apple requires an app to revoke a user's refresh token when the user deletes the account. */
export interface AppleTokenClient {
  /** Returns the refresh token. Throws InvalidTokenError when Apple refuses the code. */
  exchangeCode(authorizationCode: string): Promise<string>;
  revokeToken(refreshToken: string): Promise<void>;
}

interface AppleTokenClientOptions {
  teamId: string;
  clientId: string;
  keyId: string;
  privateKey: string;
  origin?: string;
}

const TIMEOUT_MS = 5000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

export function createAppleTokenClient(options: AppleTokenClientOptions): AppleTokenClient {
  const { teamId, clientId, keyId, origin = APPLE_ISSUER } = options;
  const privateKey = createPrivateKey(options.privateKey);

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    const response = await fetch(`${origin}${path}`, {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (response.ok) return response;

    const reason =
      response.status === 400 ? errorResponseSchema.parse(await response.json()).error : 'unknown';
    const message = `Apple answered ${path} with status=${response.status}, error=${reason}`;
    throw reason === 'invalid_grant' ? new InvalidTokenError(message) : new Error(message);
  }

  return {
    async exchangeCode(code) {
      const response = await postForm('/auth/token', { grant_type: 'authorization_code', code });
      return tokenResponseSchema.parse(await response.json()).refresh_token;
    },
    async revokeToken(token) {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
