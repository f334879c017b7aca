import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { UnauthorizedError } from '../http/errors.js';

const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new UnauthorizedError('The Authorization header must hold a Bearer token');
  return token;
}

/** An `onRequest` hook for a route that is protected by the configured token `settingName`. */
export function createStaticTokenHook(settingName: string, expectedToken: string) {
  const expectedHash = hashToken(expectedToken);
  return (request: FastifyRequest, _reply: unknown, done: () => void): void => {
    if (!timingSafeEqual(hashToken(getBearerToken(request)), expectedHash)) {
      throw new UnauthorizedError(`The Bearer token does not equal ${settingName}`);
    }
    done();
  };
}
