import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_CHARACTER_COUNT = 8;
const REPEATED_SEQUENCE = /(.{8}).*\1/;
const PLACEHOLDER_WORD = /development|change.?me|example|password|placeholder/i;

function findSecretWeakness(secret: string): string | undefined {
  if (PLACEHOLDER_WORD.test(secret)) return 'is a development or placeholder value';
  if (secret.length < MIN_SECRET_LENGTH) return `must have at least ${MIN_SECRET_LENGTH} characters`;
  if (new Set(secret).size < MIN_DISTINCT_CHARACTER_COUNT || REPEATED_SEQUENCE.test(secret))
    return 'is too repetitive';
  return undefined;
}

export const secretSchema = z.string({ error: 'is required' }).superRefine((secret, context) => {
  const weakness = findSecretWeakness(secret);
  if (weakness) context.addIssue(`${weakness}; generate one with: openssl rand -base64 32`);
});

function isPrivateKey(text: string): boolean {
  try {
    createPrivateKey(text);
    return true;
  } catch {
    return false;
  }
}

export const privateKeySchema = z.string().refine(isPrivateKey, 'must be the text of a .p8 key file');

export const listSchema = z.string().transform(text => text.split(',').map(item => item.trim()));
