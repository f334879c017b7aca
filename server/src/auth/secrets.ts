import { createHmac } from 'node:crypto';
import { EncryptJWT, jwtDecrypt } from 'jose';

/** For values that are easy to guess, such as a 6-digit code, where a plain hash could be reversed by enumeration. */
export function hashWithSecret(authSecret: string, value: string): Buffer {
  return createHmac('sha256', authSecret).update(`hash:${value}`).digest();
}

function deriveEncryptionKey(authSecret: string): Buffer {
  return createHmac('sha256', authSecret).update('encryption-key').digest();
}

export function encryptToken(authSecret: string, token: string): Promise<string> {
  return new EncryptJWT({ token })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveEncryptionKey(authSecret));
}

export async function decryptToken(authSecret: string, encryptedToken: string): Promise<string> {
  const { payload } = await jwtDecrypt<{ token: string }>(encryptedToken, deriveEncryptionKey(authSecret));
  return payload.token;
}
