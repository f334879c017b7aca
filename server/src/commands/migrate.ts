import { databaseConfigSchema, parseConfig } from '../config.js';
import { migrateDatabase } from '../database/migrate.js';
import { createLogger } from '../logger.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const config = parseConfig(databaseConfigSchema, process.env);
  const names = await migrateDatabase(config.DATABASE_URL, createLogger(config.LOG_LEVEL));
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The database is up to date');
});
