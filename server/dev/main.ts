import closeWithGrace from 'close-with-grace';
import { buildApp } from '../src/app.js';
import { createCaches } from '../src/caches.js';
import { systemClock } from '../src/clock.js';
import { runCommand } from '../src/commands/runCommand.js';
import { createDatabase } from '../src/database/database.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { getHttpSettings } from '../src/http/config.js';
import { startWorker } from '../src/jobs/startWorker.js';
import { createLogger } from '../src/logger.js';
import { DEFAULT_INGEST_TOKEN, readDevConfig } from './config.js';
import { createFeed } from './createFeed.js';
import { createDatabaseIfMissing, getDatabaseName } from './database.js';
import { runFeed } from './feed.js';
import { parseFeedOptions } from './options.js';
import { allowPreviewOrigins } from './previewCors.js';
import { registerDevRoutes } from './routes.js';
import { startAccountStandIns, TEST_DISCOUNT_CODE } from './standIns/accountServices.js';
import { RecordingPushSender } from './standIns/pushSender.js';
import { createTestLogins, TEST_LOGINS } from './testLogins.js';

const SHUTDOWN_TIMEOUT_MS = 5_000;

await runCommand(async () => {
  const feedOptions = parseFeedOptions(process.argv.slice(2));
  const config = readDevConfig(process.env, feedOptions.mode);
  const logger = createLogger(config.LOG_LEVEL);
  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL, logger);

  const accountStandIns = await startAccountStandIns(config.PUBLIC_URL ?? `http://localhost:${config.PORT}`);
  const services = {
    ...accountStandIns.services,
    ...createCaches(),
    database: createDatabase(config.DATABASE_URL, logger),
    clock: systemClock,
    logger,
    ingestToken: config.INGEST_TOKEN,
    pushSender: new RecordingPushSender(),
    httpSettings: getHttpSettings(config),
    metricsToken: config.METRICS_TOKEN,
  };
  const feed = await createFeed(services, feedOptions);
  await createTestLogins(services);

  const app = await buildApp(services);
  allowPreviewOrigins(app);
  app.register((api, _options, done) => {
    registerDevRoutes(api, services);
    accountStandIns.registerRoutes(api);
    done();
  });
  const worker = await startWorker(services);
  const address = await app.listen({ host: config.HOST, port: config.PORT });
  const feedController = new AbortController();
  void runFeed(feed, services, feedController.signal);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err }) => {
    if (err) logger.error({ err }, 'Uncaught error');
    feedController.abort();
    await Promise.all([app.close(), worker.stop(), accountStandIns.close()]);
    await services.database.end();
  });

  console.log(`Pitchwire dev server ready in ${process.uptime().toFixed(1)} s
  API            ${address}
  Database       ${getDatabaseName(config.DATABASE_URL)}
  Matches        ${feed.description}
  Test logins    ${TEST_LOGINS.map(({ email }) => email).join(', ')} (sign-in codes are printed here)
  Discount code  ${TEST_DISCOUNT_CODE}
  Ingest token   ${config.INGEST_TOKEN === DEFAULT_INGEST_TOKEN ? DEFAULT_INGEST_TOKEN : 'from INGEST_TOKEN'}`);
});
