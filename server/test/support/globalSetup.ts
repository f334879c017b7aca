import { randomBytes } from 'node:crypto';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createLogger } from '../../src/logger.js';
import { getDatabaseUrl, runAdminQuery } from './postgres.js';

/** Migrates one template database; its clones share its name as a prefix and are dropped with it. */
export default async function createTemplateDatabase(project) {
  const templateName = `pitchwire_test_${randomBytes(4).toString('hex')}`;
  await runAdminQuery(`create database ${templateName}`);
  await migrateDatabase(getDatabaseUrl(templateName), createLogger('silent'));
  project.provide('templateName', templateName);

  return async () => {
    const { rows } = await runAdminQuery('select datname from pg_database where starts_with(datname, $1)', [
      templateName,
    ]);
    await Promise.all(rows.map(({ datname }) => runAdminQuery(`drop database ${datname} with (force)`)));
  };
}
