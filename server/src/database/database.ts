import pg from 'pg';
import type { Logger } from '../logger.js';

export type Database = pg.Pool;
/** A connection inside `runInTransaction`. */
export type Transaction = pg.PoolClient;
export type Queryable = Pick<Database | Transaction, 'query'>;

export const POOL_SIZE = 12;
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

export function createDatabase(connectionString: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Detects a server that went away without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // Without these listeners, a dropped connection is an uncaught exception.
  const logConnectionError = (err: Error) => logger.warn({ err }, 'PostgreSQL connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

export async function runInTransaction<Result>(
  database: Database,
  run: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.connect();
  try {
    await client.query('begin');
    const result = await run(client);
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    // A connection that cannot roll back is destroyed, not returned to the pool.
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}

/** Returns the row of a statement that always yields one, such as `insert ... returning`. */
export function getOnlyRow<Row extends pg.QueryResultRow>({ rows }: pg.QueryResult<Row>): Row {
  const [row] = rows;
  if (!row || rows.length > 1) throw new Error(`Expected 1 row, received ${rows.length}`);
  return row;
}
