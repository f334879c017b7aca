import { runOnce } from 'graphile-worker';
import { onTestFinished } from 'vitest';
import { buildApp } from '../../src/app.js';
import { createCaches } from '../../src/caches.js';
import { getHttpSettings, httpConfigSchema } from '../../src/http/config.js';
import { createRunnerOptions } from '../../src/jobs/startWorker.js';
import { taskDefinitions } from '../../src/jobs/taskList.js';
import { createLogger } from '../../src/logger.js';
import { openTestDatabase } from './testDatabase.js';

export const TEST_START_TIME = '2026-03-14T15:00:00.000Z';

export function createTestClock() {
  let time = Date.parse(TEST_START_TIME);
  return {
    now: () => new Date(time),
    setTime: (isoTime: string) => void (time = Date.parse(isoTime)),
    advanceSeconds: (seconds: number) => void (time += seconds * 1000),
  };
}

/** Builds the API on an empty database. `overrides` replaces services. */
export async function buildTestApp(overrides = {}) {
  const { database, databaseUrl } = await openTestDatabase();
  const sentPushes = [];
  const sentMails = [];
  const services = {
    ...createCaches(),
    database,
    clock: createTestClock(),
    logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
    authSecret: 'test-auth-secret',
    site: {
      publicUrl: 'https://pitchwire.test',
      operatorName: 'Test operator',
      contactEmail: 'hello@pitchwire.test',
      applicationId: 'com.pitchwire.app',
    },
    mailer: { send: async message => void sentMails.push(message) },
    identityProviders: {},
    storeClients: {},
    ingestToken: 'test-ingest-token',
    metricsToken: 'test-metrics-token',
    httpSettings: getHttpSettings(httpConfigSchema.parse({})),
    pushSender: {
      async send(message) {
        sentPushes.push(message);
        return { outcome: 'sent' };
      },
    },
    ...overrides,
  };
  const app = await buildApp(services);
  onTestFinished(() => app.close());

  return {
    ...services,
    services,
    app,
    databaseUrl,
    sentPushes,
    sentMails,
    /** Runs every queued job that is due. */
    runJobs: () => runOnce(createRunnerOptions(services)),
    /** Runs one task directly, as its schedule would. */
    runTask: (name: string, payload = {}) =>
      taskDefinitions.find(task => task.name === name).run(services, payload),
  };
}
