import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

const MAX_AGE_MS = 1000;

interface EncodedBody {
  json: Buffer;
  gzippedJson: Buffer;
  etag: string;
}

async function encodeBody(body: object): Promise<EncodedBody> {
  const json = Buffer.from(JSON.stringify(body));
  return { json, gzippedJson: await promisify(gzip)(json), etag: `W/"${hash('sha1', json, 'base64')}"` };
}

/** The ETag plugin turns this into a 304, and the compression plugin leaves an encoded body alone. */
export function sendEncodedBody(reply: FastifyReply, { json, gzippedJson, etag }: EncodedBody): FastifyReply {
  reply.type('application/json; charset=utf-8').headers({ etag, vary: 'accept-encoding' });
  const acceptsGzip = negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip']) !== null;
  return acceptsGzip ? reply.header('content-encoding', 'gzip').send(gzippedJson) : reply.send(json);
}

/** The encoded bodies of GET /matches, which are the same for every user, for at most MAX_AGE_MS. */
export class MatchListCache {
  private readonly bodiesByKey = new Map<string, Promise<EncodedBody>>();
  private periodStartMs = 0;

  /** Concurrent requests for one key share one call of `loadBody`. */
  getBody(key: string, now: Date, loadBody: () => Promise<object>): Promise<EncodedBody> {
    // The absolute difference also covers a clock that was set back.
    if (Math.abs(now.getTime() - this.periodStartMs) >= MAX_AGE_MS) {
      this.clear();
      this.periodStartMs = now.getTime();
    }
    const cachedBody = this.bodiesByKey.get(key);
    if (cachedBody) return cachedBody;
    const body = loadBody().then(encodeBody);
    this.bodiesByKey.set(key, body);
    body.catch(() => this.bodiesByKey.delete(key));
    return body;
  }

  /** Also drops the bodies that are still loading, which may have read the database before the caller's change. */
  clear(): void {
    this.bodiesByKey.clear();
  }
}
