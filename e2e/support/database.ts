import { userInfo } from 'node:os';
import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL ?? `postgres://${userInfo().username}@localhost:5432/postgres`;

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.toString();
}

export async function runSql(databaseUrl: string, sql: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}
