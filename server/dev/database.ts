import { userInfo } from 'node:os';
import pg from 'pg';

const MAINTENANCE_DATABASE = 'postgres';
const CONNECTION_TIMEOUT_MS = 5_000;
const UNKNOWN_DATABASE_SQL_STATE = '3D000';

export function getLocalDatabaseUrl(databaseName: string): string {
  return `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/${databaseName}`;
}

async function runQuery(databaseUrl: URL, sql: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  try {
    await runQuery(url, 'select 1');
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_SQL_STATE) {
      url.pathname = MAINTENANCE_DATABASE;
      return runQuery(url, `create database ${pg.escapeIdentifier(getDatabaseName(databaseUrl))}`);
    }
    const reason =
      error instanceof pg.DatabaseError ? `refused the connection (${error.message})` : 'does not answer';
    throw new Error(
      `PostgreSQL at ${url.host} ${reason}.\n` +
        'Start PostgreSQL, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE. A missing database is created.',
      { cause: error },
    );
  }
}
