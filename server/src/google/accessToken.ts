import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Clock } from '../clock.js';

const TOKEN_URL = 'https://oauth2.googleapis.com/token';
const TIMEOUT_MS = 5000;
const ASSERTION_LIFETIME_SECONDS = 3600;
const RENEWAL_MARGIN_SECONDS = 300;

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
});

export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

/** A setting that holds the JSON key file of a Google service account. */
export const serviceAccountSettingSchema = z.string().transform((text, context) => {
  try {
    return serviceAccountSchema.parse(JSON.parse(text));
  } catch {
    context.addIssue('must be the JSON key file of a Google service account');
    return z.NEVER;
  }
});

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

interface AccessTokenOptions {
  serviceAccount: ServiceAccount;
  scope: string;
  clock: Clock;
  tokenUrl?: string;
}

/** Returns a function that resolves to a cached OAuth access token. Concurrent callers share one request. */
export function createAccessTokenProvider(options: AccessTokenOptions): () => Promise<string> {
  const { serviceAccount, scope, clock, tokenUrl = TOKEN_URL } = options;
  const privateKey = createPrivateKey(serviceAccount.private_key);
  let cachedToken: { value: string; renewAtMs: number } | undefined;
  let pendingRequest: Promise<string> | undefined;

  async function requestAccessToken(): Promise<string> {
    const nowSeconds = Math.floor(clock.now().getTime() / 1000);
    const assertion = await new SignJWT({ scope })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(serviceAccount.client_email)
      .setAudience(tokenUrl)
      .setIssuedAt(nowSeconds)
      .setExpirationTime(nowSeconds + ASSERTION_LIFETIME_SECONDS)
      .sign(privateKey);
    const response = await fetch(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(
        `Google refused an access token with status=${response.status}: ${await response.text()}`,
      );
    }
    const token = tokenResponseSchema.parse(await response.json());
    const renewAtSeconds = nowSeconds + token.expires_in - RENEWAL_MARGIN_SECONDS;
    cachedToken = { value: token.access_token, renewAtMs: renewAtSeconds * 1000 };
    return cachedToken.value;
  }

  return async function getAccessToken() {
    if (cachedToken && clock.now().getTime() < cachedToken.renewAtMs) return cachedToken.value;
    pendingRequest ??= requestAccessToken().finally(() => (pendingRequest = undefined));
    return pendingRequest;
  };
}
