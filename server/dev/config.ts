import { z } from 'zod';
import { parseConfig, serverConfigSchema } from '../src/config.js';
import { httpConfigSchema } from '../src/http/config.js';
import { getLocalDatabaseUrl } from './database.js';
import type { FeedOptions } from './options.js';

export const DEFAULT_INGEST_TOKEN = 'development-ingest-token';

const { DATABASE_URL, LOG_LEVEL, PORT } = serverConfigSchema.shape;

export function readDevConfig(environment: NodeJS.ProcessEnv, mode: FeedOptions['mode']) {
  const defaultDatabaseName = mode === 'simulator' ? 'pitchwire_simulated' : 'pitchwire';
  const schema = z.object({
    ...httpConfigSchema.shape,
    DATABASE_URL: DATABASE_URL.default(getLocalDatabaseUrl(defaultDatabaseName)),
    LOG_LEVEL: LOG_LEVEL.unwrap().default('warn'),
    // Anyone who reaches the dev server can sign in as any user.
    HOST: z.string().default('127.0.0.1'),
    PORT,
    PUBLIC_URL: z.url().optional(),
    INGEST_TOKEN: z.string().min(1).default(DEFAULT_INGEST_TOKEN),
    METRICS_TOKEN: z.string().default('development-metrics-token'),
  });
  return parseConfig(schema, environment);
}
