import { randomBytes } from 'node:crypto';
import { inject, onTestFinished } from 'vitest';
import { createDatabase } from '../../src/database/database.js';
import { createLogger } from '../../src/logger.js';
import { getDatabaseUrl, runAdminQuery } from './postgres.js';

let fileDatabaseUrl;

async function cloneTemplateDatabase() {
  const templateName = inject('templateName');
  const name = `${templateName}_${randomBytes(4).toString('hex')}`;
  await runAdminQuery(`create database ${name} template ${templateName}`);
  await runAdminQuery(`alter database ${name} set synchronous_commit = off`);
  return getDatabaseUrl(name);
}

async function deleteAllRows(database) {
  const { rows } = await database.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'migrations'`,
  );
  // In one statement, foreign keys are checked after every table is empty.
  const deletions = rows.map(({ tablename }) => `deleted_${tablename} as (delete from ${tablename})`);
  await database.query(`with ${deletions.join(', ')} delete from graphile_worker._private_jobs`);
}

/** Opens the test file's own database, emptied, until the current test ends. */
export async function openTestDatabase() {
  fileDatabaseUrl ??= cloneTemplateDatabase();
  const databaseUrl = await fileDatabaseUrl;
  const database = createDatabase(databaseUrl, createLogger('silent'));
  onTestFinished(() => database.end());
  await deleteAllRows(database);
  return { database, databaseUrl };
}
