import type { FastifyRequest } from 'fastify';
import type { Queryable } from '../database/database.js';
import { UnauthorizedError } from '../http/errors.js';
import { generateToken, getBearerToken, hashToken } from './tokens.js';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that need a session. */
    userId: string;
    sessionId: string;
  }
}

/** Returns the session's Bearer token; only its hash is stored. */
export async function createSession(database: Queryable, userId: string, now: Date): Promise<string> {
  const token = generateToken();
  await database.query('insert into sessions (user_id, token_hash, created_at) values ($1, $2, $3)', [
    userId,
    hashToken(token),
    now,
  ]);
  return token;
}

export async function authenticateRequest(database: Queryable, request: FastifyRequest): Promise<void> {
  const { rows } = await database.query<{ id: string; userId: string }>({
    name: 'find-session',
    text: 'select id, user_id as "userId" from sessions where token_hash = $1',
    values: [hashToken(getBearerToken(request))],
  });
  const [session] = rows;
  if (!session) throw new UnauthorizedError('The session token is unknown or revoked');
  request.userId = session.userId;
  request.sessionId = session.id;
}

export async function deleteSession(database: Queryable, sessionId: string): Promise<void> {
  await database.query('delete from sessions where id = $1', [sessionId]);
}

/** Keeps the session from being deleted as unused. */
export async function recordSessionUse(database: Queryable, sessionId: string, now: Date): Promise<void> {
  await database.query(
    'update sessions set last_used_on = $2 where id = $1 and last_used_on is distinct from $2',
    [sessionId, now.toISOString().slice(0, 10)],
  );
}
