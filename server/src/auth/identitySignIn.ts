import { DateTime } from 'luxon';
import { runInTransaction, type Queryable } from '../database/database.js';
import { lockKey } from '../database/lockKey.js';
import { ApiError } from '../http/errors.js';
import type { Services } from '../services.js';
import { InvalidSignInError, ProviderUnavailableError } from './errors.js';
import {
  InvalidTokenError,
  verifyAppleIdentity,
  verifyGoogleIdentity,
  type Identity,
} from './identityProviders.js';
import type { AppleSignIn } from './schemas.js';
import { encryptToken } from './secrets.js';
import { createSession } from './sessions.js';
import { generateToken, hashToken } from './tokens.js';
import { findOrCreateUser } from './users.js';

const NONCE_LIFETIME_MINUTES = 10;

export async function createNonce({ database, clock }: Services): Promise<string> {
  const nonce = generateToken();
  const expiresAt = DateTime.fromJSDate(clock.now()).plus({ minutes: NONCE_LIFETIME_MINUTES }).toJSDate();
  await database.query('insert into sign_in_nonces (nonce_hash, expires_at) values ($1, $2)', [
    hashToken(nonce),
    expiresAt,
  ]);
  return nonce;
}

async function consumeNonce(database: Queryable, nonce: string, now: Date): Promise<void> {
  const { rowCount } = await database.query(
    'delete from sign_in_nonces where nonce_hash = $1 and expires_at > $2',
    [hashToken(nonce), now],
  );
  if (!rowCount) throw new InvalidSignInError('nonce is unknown, expired or already used');
}

function throwProviderError(error: unknown): never {
  if (error instanceof InvalidTokenError)
    throw new InvalidSignInError(`The token was refused: ${error.message}`);
  const message = 'That sign-in service isn’t answering. Try again, or use your e-mail address.';
  throw new ProviderUnavailableError('provider_unavailable', message, error);
}

function requireProvider<Provider>(provider: Provider | undefined, name: string): Provider {
  if (!provider) throw new ApiError(404, 'provider_not_configured', `${name} sign-in is not configured`);
  return provider;
}

/** A known identity keeps its user even if its address changes. A new one joins a user only by a trusted address. */
async function resolveUser(database: Queryable, identity: Identity, now: Date): Promise<string> {
  const { rows } = await database.query<{ userId: string }>(
    'select user_id as "userId" from identities where provider = $1 and subject = $2',
    [identity.provider, identity.subject],
  );
  if (rows[0]) return rows[0].userId;
  if (identity.email && !identity.isEmailTrusted) {
    throw new ApiError(409, 'email_link_required', 'To confirm this address, sign in with an e-mail link.');
  }
  return findOrCreateUser(database, identity.email ?? null, now);
}

function signInWithIdentity(
  { database, clock }: Services,
  identity: Identity,
  encryptedRefreshToken?: string,
) {
  const now = clock.now();
  return runInTransaction(database, async transaction => {
    // Two concurrent first sign-ins must not create two users.
    await lockKey(transaction, `${identity.provider}Identity`, identity.subject);
    const userId = await resolveUser(transaction, identity, now);
    await transaction.query(
      `insert into identities (provider, subject, user_id, encrypted_refresh_token) values ($1, $2, $3, $4)
       on conflict (provider, subject) do update set encrypted_refresh_token = excluded.encrypted_refresh_token`,
      [identity.provider, identity.subject, userId, encryptedRefreshToken],
    );
    return createSession(transaction, userId, now);
  });
}

export async function signInWithApple(services: Services, request: AppleSignIn): Promise<string> {
  const apple = requireProvider(services.identityProviders.apple, 'Apple');
  const now = services.clock.now();
  const identity = await verifyAppleIdentity(apple, { ...request, now }).catch(throwProviderError);
  await consumeNonce(services.database, request.nonce, now);
  const refreshToken = await apple.tokenClient
    .exchangeCode(request.authorizationCode)
    .catch(throwProviderError);
  return signInWithIdentity(services, identity, await encryptToken(services.authSecret, refreshToken));
}

export async function signInWithGoogle(services: Services, identityToken: string): Promise<string> {
  const google = requireProvider(services.identityProviders.google, 'Google');
  const now = services.clock.now();
  const identity = await verifyGoogleIdentity(google, { identityToken, now }).catch(throwProviderError);
  return signInWithIdentity(services, identity);
}
