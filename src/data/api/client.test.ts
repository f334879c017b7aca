import { z } from 'zod';
import {
  createFakeApi,
  neverRespond,
  refuseConnection,
  respondWith,
  respondWithError,
} from '../../../dev/fakeApi/fakeApi';
import { createApiClient } from './client';
import { REQUEST_TIMEOUT_MS } from './fetchText';

const unauthorized = respondWithError('GET', '/items', { status: 401, code: 'unauthorized' });

function createClient(handler) {
  const fakeApi = createFakeApi([handler]);
  const options = {
    apiUrl: 'https://api.pitchwire.test',
    fetch: fakeApi.fetch,
    getToken: jest.fn(() => 'session-token'),
    onUnauthorized: jest.fn(),
    onQuotaExceeded: jest.fn(),
    onReachabilityChange: jest.fn(),
  };
  return { api: createApiClient(options), fakeApi, ...options };
}

afterEach(() => jest.useRealTimers());

test('sends the session token as a Bearer header', async () => {
  const { api, fakeApi } = createClient(respondWith('GET', '/items', () => undefined));

  await api.request({ path: '/items' });

  expect(fakeApi.getRequests('GET', '/items')).toMatchObject([
    { headers: { authorization: 'Bearer session-token' } },
  ]);
});

test('encodes query values and omits undefined ones', async () => {
  const { api, fakeApi } = createClient(respondWith('GET', '/items', () => undefined));

  await api.request({ path: '/items', query: { timeZone: 'Etc/GMT+1', league: undefined } });

  expect(fakeApi.getRequests('GET', '/items')[0].query).toEqual({ timeZone: 'Etc/GMT+1' });
});

test('throws for a response that does not match the schema', async () => {
  const { api } = createClient(respondWith('GET', '/items', () => ({ count: 'three' })));

  const result = api.request({ path: '/items', schema: z.object({ count: z.number() }) });

  await expect(result).rejects.toMatchObject({ kind: 'invalidResponse' });
});

test('times out after REQUEST_TIMEOUT_MS', async () => {
  jest.useFakeTimers();
  const { api } = createClient(neverRespond('POST', '/items'));

  const result = api.request({ method: 'POST', path: '/items' });
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ kind: 'timeout' });
});

test.each([
  ['a refused connection', refuseConnection('GET', '/items')],
  ['a gateway error', respondWithError('GET', '/items', { status: 502, code: 'bad_gateway' })],
])('reports the server as unreachable after %s', async (_cause, handler) => {
  const { api, onReachabilityChange } = createClient(handler);

  await expect(api.request({ path: '/items' })).rejects.toMatchObject({ kind: 'network' });

  expect(onReachabilityChange.mock.calls).toEqual([[false]]);
});

test('does not report reachability for a request that the caller aborted', async () => {
  const { api, onReachabilityChange } = createClient(neverRespond('GET', '/items'));
  const controller = new AbortController();

  const result = api.request({ path: '/items', signal: controller.signal });
  controller.abort();

  await expect(result).rejects.toThrow('Aborted');
  expect(onReachabilityChange).not.toHaveBeenCalled();
});

test('reports a 401 for the current token', async () => {
  const { api, onUnauthorized } = createClient(unauthorized);

  await expect(api.request({ path: '/items' })).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test("ignores a 401 for a previous session's token", async () => {
  const { api, getToken, onUnauthorized } = createClient(unauthorized);
  getToken.mockReturnValueOnce('previous-token');

  await expect(api.request({ path: '/items' })).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('reports a quota refusal with its limit and reset time', async () => {
  const quota = { limit: 'backtests', resetsAt: '2026-03-15T00:00:00.000Z' } as const;
  const { api, onQuotaExceeded } = createClient(
    respondWithError('POST', '/items', { status: 429, code: 'quota_exceeded', ...quota }),
  );

  await expect(api.request({ method: 'POST', path: '/items' })).rejects.toMatchObject(quota);

  expect(onQuotaExceeded).toHaveBeenCalledWith(expect.objectContaining(quota));
});

test('gives any other 429 a retry time and does not report it as a quota refusal', async () => {
  jest.useFakeTimers({ now: 0 });
  const { api, onQuotaExceeded } = createClient(
    respondWithError('POST', '/items', { status: 429, code: 'rate_limited', retryAfterSeconds: 90 }),
  );

  await expect(api.request({ method: 'POST', path: '/items' })).rejects.toMatchObject({ retryAt: 90_000 });

  expect(onQuotaExceeded).not.toHaveBeenCalled();
});
