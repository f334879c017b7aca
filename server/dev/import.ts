import { runCommand } from '../src/commands/runCommand.js';
import { createDatabase } from '../src/database/database.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { createLogger } from '../src/logger.js';
import { readDevConfig } from './config.js';
import { createDatabaseIfMissing, getDatabaseName } from './database.js';
import { assertNotSimulated } from './simulator/state.js';

// Prepares the development database, then runs the production import command on it.
await runCommand(async () => {
  const { DATABASE_URL, LOG_LEVEL } = readDevConfig(process.env, 'none');
  const logger = createLogger(LOG_LEVEL);
  await createDatabaseIfMissing(DATABASE_URL);
  await migrateDatabase(DATABASE_URL, logger);

  const database = createDatabase(DATABASE_URL, logger);
  await assertNotSimulated(database);
  await database.end();

  console.log(`Database: ${getDatabaseName(DATABASE_URL)}`);
  process.env.DATABASE_URL = DATABASE_URL;
  await import('../src/commands/import.js');
});
