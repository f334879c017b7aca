import { createHash } from 'node:crypto';
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { AppleTokenClient } from './appleTokenClient.js';

export const APPLE_ISSUER = 'https://appleid.apple.com';
export const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export interface IdentityProvider {
  keySet: JWTVerifyGetKey;
  audiences: string[];
}

/** A provider that is absent is switched off. */
export interface IdentityProviders {
  apple?: IdentityProvider & { tokenClient: AppleTokenClient };
  google?: IdentityProvider;
}

export interface Identity {
  provider: keyof IdentityProviders;
  subject: string;
  email?: string;
  /** Whether the provider vouches that the subject owns `email` now. */
  isEmailTrusted: boolean;
}

export class InvalidTokenError extends Error {}

const CLOCK_TOLERANCE_SECONDS = 60;

/** Failures to fetch the key set, which say nothing about the token. */
const KEY_SET_ERROR_CODES = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

const claimsSchema = z.object({
  sub: z.string(),
  email: z.string().toLowerCase().optional(),
  // Apple sends either a boolean or a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
  nonce: z.string().optional(),
  hd: z.string().optional(),
});

/** Throws InvalidTokenError for a bad token; any other error means that the keys could not be fetched. */
export async function verifyClaims(
  token: string,
  { keySet, audiences, issuers, now }: IdentityProvider & { issuers: string[]; now: Date },
) {
  try {
    const { payload } = await jwtVerify(token, keySet, {
      algorithms: ['RS256'],
      issuer: issuers,
      audience: audiences,
      requiredClaims: ['sub', 'exp'],
      currentDate: now,
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    return claimsSchema.parse(payload);
  } catch (error) {
    const isTokenFault = error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code);
    throw isTokenFault ? new InvalidTokenError(error.message) : error;
  }
}

export async function verifyAppleIdentity(
  provider: IdentityProvider,
  { identityToken, nonce, now }: { identityToken: string; nonce: string; now: Date },
): Promise<Identity> {
  const claims = await verifyClaims(identityToken, { ...provider, issuers: [APPLE_ISSUER], now });
  if (claims.nonce !== createHash('sha256').update(nonce).digest('hex')) {
    throw new InvalidTokenError('The "nonce" claim is not the SHA-256 of nonce');
  }
  return {
    provider: 'apple',
    subject: claims.sub,
    email: claims.email,
    isEmailTrusted: claims.email_verified,
  };
}

export async function verifyGoogleIdentity(
  provider: IdentityProvider,
  { identityToken, now }: { identityToken: string; now: Date },
): Promise<Identity> {
  const claims = await verifyClaims(identityToken, { ...provider, issuers: GOOGLE_ISSUERS, now });
  // For a mailbox that Google does not host, email_verified only says that it was verified once.
  const isHostedByGoogle = claims.hd !== undefined || claims.email?.endsWith('@gmail.com') === true;
  return {
    provider: 'google',
    subject: claims.sub,
    email: claims.email,
    isEmailTrusted: claims.email_verified && isHostedByGoogle,
  };
}
