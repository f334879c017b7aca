import { expect, test } from 'vitest';
import { createDatabase } from '../../src/database/database.js';
import { createLogger } from '../../src/logger.js';
import { findFreePort } from '../support/ports.js';
import { getDatabaseUrl } from '../support/postgres.js';
import { buildTestApp } from '../support/testApp.js';

test('GET /health returns 200 when the database answers', async () => {
  const { app } = await buildTestApp();

  const response = await app.inject('/health');

  expect(response.statusCode).toBe(200);
});

test('GET /health returns 503 when the database refuses connections', async () => {
  const closedPortUrl = new URL(getDatabaseUrl('postgres'));
  closedPortUrl.host = `127.0.0.1:${await findFreePort()}`;
  const database = createDatabase(closedPortUrl.toString(), createLogger('silent'));
  const { app } = await buildTestApp({ database });

  const response = await app.inject('/health');

  expect(response.statusCode).toBe(503);
});

test('an unknown route returns the standard error body', async () => {
  const { app } = await buildTestApp();

  const response = await app.inject('/unknown');

  expect(response.json()).toEqual({ code: 'not_found', message: 'No route for GET at this path' });
});
