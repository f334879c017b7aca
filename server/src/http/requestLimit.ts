import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { RateLimitedError } from './errors.js';

const WINDOW_MS = 60_000;
const TRACKED_CLIENT_COUNT = 50_000;

/** An IPv6 client controls a whole /64 network, which therefore counts as one address. */
export function getClientAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

/** Returns a hook that counts a request, in this process's memory, against its session or else its address. */
export async function createRequestLimitHook(app: FastifyInstance, requestsPerMinute: number) {
  await app.register(rateLimit, {
    global: false,
    max: requestsPerMinute,
    timeWindow: WINDOW_MS,
    cache: TRACKED_CLIENT_COUNT,
    keyGenerator: request => request.sessionId || getClientAddress(request),
  });
  const countRequest = app.createRateLimit();

  return async function enforceRequestLimit(request: FastifyRequest): Promise<void> {
    const limit = await countRequest(request);
    if (limit.isAllowed || !limit.isExceeded) return;
    const message = `Too many requests: the limit is ${requestsPerMinute} a minute.`;
    throw new RateLimitedError(message, limit.ttlInSeconds);
  };
}
