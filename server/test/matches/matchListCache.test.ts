import { gunzipSync } from 'node:zlib';
import { expect, test, vi } from 'vitest';
import { MatchListCache } from '../../src/matches/matchListCache.js';
import { matchSchema } from '../../src/matches/schemas.js';
import { sendUpdate } from '../support/feed.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

async function setUpCachedList() {
  const context = await buildTestApp();
  const { authHeaders } = await createUser(context);
  const requestList = (headers = {}) =>
    context.app.inject({ url: '/matches', headers: { ...authHeaders, ...headers } });
  await sendUpdate(context, { homeScore: 0, market: { home: 2, draw: 3.5, away: 4 } });
  return { context, requestList, firstResponse: await requestList() };
}

test('the cached body has exactly the fields of the response schema', async () => {
  const { firstResponse } = await setUpCachedList();
  const [match] = firstResponse.json().matches;

  expect(matchSchema.parse(match)).toEqual(match);
});

test('a client that accepts gzip gets the same list compressed', async () => {
  const { requestList, firstResponse } = await setUpCachedList();

  const response = await requestList({ 'accept-encoding': 'br, gzip' });

  expect(response.headers['content-encoding']).toBe('gzip');
  expect(gunzipSync(response.rawPayload).toString()).toBe(firstResponse.body);
});

test('unchanged data answers 304, also after the cache expired', async () => {
  const { context, requestList, firstResponse } = await setUpCachedList();
  context.clock.advanceSeconds(5);

  expect((await requestList({ 'if-none-match': firstResponse.headers.etag })).statusCode).toBe(304);
});

test('an ingested update is listed at once', async () => {
  const { context, requestList } = await setUpCachedList();
  context.clock.advanceSeconds(-0.5);

  await sendUpdate(context, { homeScore: 1 });

  expect((await requestList()).json().matches).toMatchObject([{ homeScore: 1 }]);
});

test('a change through another process is listed after a second', async () => {
  const { context, requestList } = await setUpCachedList();

  await context.database.query('update matches set home_score = 2');
  context.clock.advanceSeconds(1);

  expect((await requestList()).json().matches).toMatchObject([{ homeScore: 2 }]);
});

test('a failed load is not cached', async () => {
  const cache = new MatchListCache();
  const now = new Date();
  const loadBody = vi.fn().mockRejectedValueOnce(new Error('Connection terminated')).mockResolvedValue({});

  await expect(cache.getBody('key', now, loadBody)).rejects.toThrow('Connection terminated');

  expect((await cache.getBody('key', now, loadBody)).json.toString()).toBe('{}');
});
