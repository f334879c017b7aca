import { pino } from 'pino';
import { expect, test } from 'vitest';
import { createAlert } from '../support/alerts.js';
import { postFeedMatches } from '../support/feed.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

function postJsonText({ app }, user, url: string, payload: string) {
  const headers = { ...user.authHeaders, 'content-type': 'application/json' };
  return app.inject({ method: 'POST', url, headers, payload });
}

async function buildLoggingApp() {
  const entries = [];
  const logger = pino({}, { write: line => entries.push(JSON.parse(line)) });
  return { ...(await buildTestApp({ logger })), entries };
}

test('a POST that takes no body accepts a JSON content type', async () => {
  const context = await buildTestApp();
  const user = await createUser(context);
  const alert = await createAlert(user);

  const response = await postJsonText(context, user, `/alerts/${alert.id}/copy`, '');

  expect(response.json().name).toBe('Goal (copy)');
});

test('a POST that needs a body refuses an empty one', async () => {
  const context = await buildTestApp();

  const response = await postJsonText(context, await createUser(context), '/alerts', '');

  expect(response.json().code).toBe('validation_failed');
});

test('an empty query value counts as omitted', async () => {
  const user = await createUser(await buildTestApp());

  const response = await user.request('GET', '/matches?date=&timeZone=&league=&status=');

  expect(response.json()).toMatchObject({ matches: [] });
});

test('text that is not a date is refused for its format, not its year', async () => {
  const user = await createUser(await buildTestApp());

  const response = await user.request('GET', '/matches?date=abc');

  expect(response.json().fields).toEqual({ date: 'Invalid ISO date' });
});

test('an oversized body is refused with the limit', async () => {
  const user = await createUser(await buildTestApp());

  const response = await user.request('POST', '/alerts', { name: 'a'.repeat(70_000) });

  expect(response.statusCode).toBe(413);
  expect(response.json().message).toContain('65536 bytes');
});

test('an oversized feed batch is refused with the limit', async () => {
  const response = await postFeedMatches(await buildTestApp(), Array(1001).fill({}));

  expect(response.statusCode).toBe(400);
  expect(response.json().message).toMatch(/^matches: .*1000/);
});

test('a request is logged once, with the id that its response carries', async () => {
  const { app, entries } = await buildLoggingApp();

  const { headers } = await app.inject('/health');

  expect(entries).toMatchObject([{ requestId: headers['x-request-id'], route: '/health', statusCode: 200 }]);
});

test('the log holds neither the path nor the query of a request', async () => {
  const { app, entries } = await buildLoggingApp();

  await app.inject('/auth/link?token=private');
  await app.inject('/private@example.com');

  expect(entries).toHaveLength(2);
  expect(JSON.stringify(entries)).not.toContain('private');
});

test('a route needs a token exactly when the OpenAPI document declares one', async () => {
  const { app } = await buildTestApp();
  await app.ready();

  for (const [path, operations] of Object.entries(app.swagger().paths)) {
    for (const [method, { security }] of Object.entries(operations)) {
      const response = await app.inject({ method, url: path.replace(/{\w+}/, 'id') });
      expect(response.statusCode === 401, `${method} ${path}`).toBe(security !== undefined);
    }
  }
});

test('the production app has no dev route', async () => {
  const { app } = await buildTestApp();
  await app.ready();

  expect(app.printRoutes({ commonPrefix: false })).not.toContain('/dev');
});
