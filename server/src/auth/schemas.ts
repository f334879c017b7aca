import { z } from 'zod';
import { createTextSchema } from '../http/schemas.js';
import { CODE_LENGTH } from './magicLinks.js';

const MAX_EMAIL_LENGTH = 254;
const MAX_TOKEN_LENGTH = 200;
const MAX_IDENTITY_TOKEN_LENGTH = 8192;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .check(z.email('Enter a valid e-mail address'));

export const magicLinkRequestSchema = z.object({ email: emailSchema }).meta({ id: 'MagicLinkRequest' });

export const linkTokenSchema = z.object({ token: createTextSchema(MAX_TOKEN_LENGTH) });

export const verifyRequestSchema = z
  .union(
    [
      linkTokenSchema,
      z.object({ email: emailSchema, code: z.string().regex(new RegExp(`^\\d{${CODE_LENGTH}}$`)) }),
    ],
    `Expected either token, or email and a ${CODE_LENGTH}-digit code`,
  )
  .meta({ id: 'VerifyRequest' });

export const googleSignInSchema = z
  .object({ identityToken: createTextSchema(MAX_IDENTITY_TOKEN_LENGTH) })
  .meta({ id: 'GoogleSignIn' });

export const appleSignInSchema = z
  .object({
    ...googleSignInSchema.shape,
    authorizationCode: createTextSchema(MAX_TOKEN_LENGTH),
    nonce: createTextSchema(MAX_TOKEN_LENGTH).describe('The raw value from POST /auth/nonce.'),
  })
  .meta({ id: 'AppleSignIn' });

export type AppleSignIn = z.output<typeof appleSignInSchema>;

export const sessionSchema = z.object({ token: z.string() }).meta({ id: 'Session' });

export const signInProvidersSchema = z
  .object({ apple: z.boolean(), google: z.boolean() })
  .meta({ id: 'SignInProviders' });
