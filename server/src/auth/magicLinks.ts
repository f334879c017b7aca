import { randomInt } from 'node:crypto';
import { DateTime } from 'luxon';
import { runInTransaction, type Queryable } from '../database/database.js';
import type { Services } from '../services.js';
import { InvalidSignInError, ProviderUnavailableError } from './errors.js';
import { hashWithSecret } from './secrets.js';
import { createSession } from './sessions.js';
import { buildSignInMail } from './signInMail.js';
import { generateToken, hashToken } from './tokens.js';
import { findOrCreateUser } from './users.js';

export const LINK_PATH = '/auth/link';
export const CODE_LENGTH = 6;
export const MAX_CODE_ATTEMPTS = 5;
const LIFETIME_MINUTES = 15;
const INVALID_LINK_MESSAGE = 'This link has expired or was already used. Ask for a new one.';

/** Returns the link's expiry. Earlier links stay valid, since mail can arrive out of order. */
export async function sendMagicLink(services: Services, email: string): Promise<Date> {
  const { database, clock, mailer, authSecret, site } = services;
  const token = generateToken();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const expiresAt = DateTime.fromJSDate(clock.now()).plus({ minutes: LIFETIME_MINUTES }).toJSDate();
  await database.query(
    'insert into magic_links (token_hash, email, code_hash, expires_at) values ($1, $2, $3, $4)',
    [hashToken(token), email, hashWithSecret(authSecret, `${email} ${code}`), expiresAt],
  );

  const link = new URL(`${LINK_PATH}?token=${token}`, site.publicUrl).href;
  try {
    await mailer.send(buildSignInMail({ email, link, code, lifetimeMinutes: LIFETIME_MINUTES }));
  } catch (error) {
    throw new ProviderUnavailableError(
      'mail_unavailable',
      'We couldn’t send the e-mail. Try again shortly.',
      error,
    );
  }
  return expiresAt;
}

export async function deleteMagicLinks(database: Queryable, email: string): Promise<void> {
  await database.query('delete from magic_links where email = $1', [email]);
}

/** Returns a session token, or undefined when the link is unknown, expired or used. */
function consumeMagicLink({ database, clock }: Services, tokenHash: Buffer): Promise<string | undefined> {
  const now = clock.now();
  return runInTransaction(database, async transaction => {
    // Signing in also withdraws the address's other links.
    const { rows } = await transaction.query<{ email: string }>(
      `delete from magic_links
        where email = (select email from magic_links where token_hash = $1 and expires_at > $2)
        returning email`,
      [tokenHash, now],
    );
    const [link] = rows;
    if (!link) return undefined;
    return createSession(transaction, await findOrCreateUser(transaction, link.email, now), now);
  });
}

/** The address that the link signs in. Reading it does not consume the link. */
export async function getLinkEmail({ database, clock }: Services, token: string): Promise<string> {
  const { rows } = await database.query<{ email: string }>(
    'select email from magic_links where token_hash = $1 and expires_at > $2',
    [hashToken(token), clock.now()],
  );
  const [link] = rows;
  if (!link) throw new InvalidSignInError(INVALID_LINK_MESSAGE);
  return link.email;
}

export async function signInWithLink(services: Services, token: string): Promise<string> {
  const sessionToken = await consumeMagicLink(services, hashToken(token));
  if (!sessionToken) throw new InvalidSignInError(INVALID_LINK_MESSAGE);
  return sessionToken;
}

export async function signInWithCode(services: Services, email: string, code: string): Promise<string> {
  // Counting and comparing in one statement keeps concurrent guesses within the limit.
  const { rows: openLinks } = await services.database.query<{ tokenHash: Buffer; isMatch: boolean }>(
    `update magic_links set attempt_count = attempt_count + 1
      where email = $1 and expires_at > $2 and attempt_count < $3
      returning token_hash as "tokenHash", code_hash = $4 as "isMatch"`,
    [email, services.clock.now(), MAX_CODE_ATTEMPTS, hashWithSecret(services.authSecret, `${email} ${code}`)],
  );
  const link = openLinks.find(({ isMatch }) => isMatch);
  if (!link && openLinks.length > 0)
    throw new InvalidSignInError('That code isn’t right. Check it and try again.');

  const sessionToken = link && (await consumeMagicLink(services, link.tokenHash));
  if (!sessionToken)
    throw new InvalidSignInError('This code has expired or had too many tries. Ask for a new one.');
  return sessionToken;
}
