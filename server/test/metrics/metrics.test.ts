import { expect, test } from 'vitest';
import { createAlert } from '../support/alerts.js';
import { sendSnapshot } from '../support/feed.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

function requestMetrics({ app, metricsToken }, token = metricsToken) {
  return app.inject({ url: '/metrics', headers: { authorization: `Bearer ${token}` } });
}

async function buildAppWithPendingPush() {
  const context = await buildTestApp();
  await createAlert(await createUser(context, { pushDeviceId: 'fcm:device' }));
  await sendSnapshot(context, 10, { goals: 1 });
  return context;
}

test('the feed age is the time since the last update', async () => {
  const context = await buildTestApp();
  await sendSnapshot(context, 10);
  context.clock.advanceSeconds(42);

  expect((await requestMetrics(context)).json()).toMatchObject({ feedAgeSeconds: 42, liveMatchCount: 1 });
});

test('waiting jobs and pushes are counted', async () => {
  const metrics = (await requestMetrics(await buildAppWithPendingPush())).json();

  expect(metrics.queueDepth).toBeGreaterThan(0);
  expect(metrics.pendingPushCount).toBe(1);
});

test('the queue is empty once the jobs have run', async () => {
  const context = await buildAppWithPendingPush();
  await context.runJobs();

  expect((await requestMetrics(context)).json()).toMatchObject({ queueDepth: 0, pendingPushCount: 0 });
});

test('the ingest token does not open the metrics', async () => {
  const context = await buildTestApp();

  expect((await requestMetrics(context, context.ingestToken)).statusCode).toBe(401);
});

test('the route is off without METRICS_TOKEN', async () => {
  const context = await buildTestApp({ metricsToken: undefined });

  expect((await requestMetrics(context)).statusCode).toBe(404);
});
