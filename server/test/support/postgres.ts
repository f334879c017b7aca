import { userInfo } from 'node:os';
import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL ?? `postgres://${userInfo().username}@localhost:5432/postgres`;

export function getDatabaseUrl(databaseName: string) {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.toString();
}

export async function runAdminQuery(sql: string, values: unknown[] = []) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect().catch(cause => {
    throw new Error('The tests need PostgreSQL: start one on localhost:5432 or set DATABASE_URL', { cause });
  });
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}
