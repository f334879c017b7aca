import { getOnlyRow, type Queryable } from '../../src/database/database.js';

// The simulator creates its own table, so production's schema does not have it. The table's existence
// marks a database as simulated.

export interface SimulatorState {
  /** The first start, which fixes the schedule. */
  epoch: Date;
  /** Null until the history is imported. */
  syncedUntil: Date | null;
}

export async function isSimulatedDatabase(database: Queryable): Promise<boolean> {
  const { rowCount } = await database.query(`select where to_regclass('simulator_state') is not null`);
  return rowCount === 1;
}

export async function hasRealMatches(database: Queryable): Promise<boolean> {
  const { rowCount } = await database.query('select from matches limit 1');
  return rowCount === 1 && !(await isSimulatedDatabase(database));
}

export async function assertNotSimulated(database: Queryable): Promise<void> {
  if (await isSimulatedDatabase(database)) {
    throw new Error(
      'DATABASE_URL names a database of simulated matches, and real matches never share one with them. ' +
        'Set DATABASE_URL to another database; a missing one is created.',
    );
  }
}

export async function loadSimulatorState(database: Queryable, now: Date): Promise<SimulatorState> {
  await database.query(
    'create table if not exists simulator_state (epoch timestamptz not null, synced_until timestamptz)',
  );
  await database.query(
    'insert into simulator_state (epoch) select $1 where not exists (select from simulator_state)',
    [now],
  );
  return getOnlyRow(
    await database.query<SimulatorState>('select epoch, synced_until as "syncedUntil" from simulator_state'),
  );
}

export async function saveSyncedUntil(database: Queryable, time: Date): Promise<void> {
  await database.query('update simulator_state set synced_until = $1', [time]);
}
