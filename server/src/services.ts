import { createAccountServices, type AccountServices } from './account/services.js';
import { createCaches, type Caches } from './caches.js';
import { systemClock, type Clock } from './clock.js';
import type { ServerConfig } from './config.js';
import { createDatabase, type Database } from './database/database.js';
import { getHttpSettings, type HttpSettings } from './http/config.js';
import { createLogger, type Logger } from './logger.js';
import { createPushSender } from './push/createPushSender.js';
import type { PushSender } from './push/pushSender.js';

/** Everything that differs between production, development and tests. The entry point passes it in. */
export interface Services extends AccountServices, Caches {
  database: Database;
  clock: Clock;
  logger: Logger;
  ingestToken: string;
  pushSender: PushSender;
  httpSettings: HttpSettings;
  /** Without it, the metrics route is off. */
  metricsToken?: string;
}

export function createServices(config: ServerConfig): Services {
  const logger = createLogger(config.LOG_LEVEL);
  return {
    ...createAccountServices(config, systemClock),
    ...createCaches(),
    database: createDatabase(config.DATABASE_URL, logger),
    clock: systemClock,
    logger,
    ingestToken: config.INGEST_TOKEN,
    pushSender: createPushSender(config, systemClock),
    httpSettings: getHttpSettings(config),
    metricsToken: config.METRICS_TOKEN,
  };
}
