import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { createJobLogger } from '../jobs/jobLogger.js';
import type { Logger } from '../logger.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations, the job queue's included, and returns the names of Pitchwire's. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<string[]> {
  await runMigrations({ connectionString: databaseUrl, logger: createJobLogger(logger) });
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log: message => logger.debug(message),
  });
  return migrations.map(migration => migration.name);
}
