import { DateTime } from 'luxon';
import type { Queryable } from '../database/database.js';
import type { TaskDefinition } from '../jobs/taskDefinition.js';

/** Each batch is a transaction of its own, so that no lock is held for long. */
export const BATCH_SIZE = 1000;

interface RetentionRule {
  table: string;
  retentionDays: number;
  /** Selects the expired rows through an index; $1 is the time `retentionDays` ago. */
  condition: string;
}

const RETENTION_RULES: RetentionRule[] = [
  // Every trigger belongs to a push, and is deleted with it.
  { table: 'pushes', retentionDays: 90, condition: 'created_at <= $1' },
  { table: 'backtests', retentionDays: 90, condition: 'created_at <= $1' },
  { table: 'chat_exchanges', retentionDays: 90, condition: 'created_at <= $1' },
  { table: 'daily_usage', retentionDays: 30, condition: 'day <= $1' },
  {
    table: 'sessions',
    retentionDays: 365,
    condition: 'last_used_on <= $1::timestamptz or last_used_on is null and created_at <= $1',
  },
  { table: 'magic_links', retentionDays: 0, condition: 'expires_at <= $1' },
  { table: 'sign_in_nonces', retentionDays: 0, condition: 'expires_at <= $1' },
  { table: 'rate_limit_counters', retentionDays: 0, condition: 'expires_at <= $1' },
  { table: 'discount_codes', retentionDays: 0, condition: 'expires_at <= $1' },
];

async function deleteExpiredRows(database: Queryable, rule: RetentionRule, now: Date): Promise<number> {
  const { table, retentionDays, condition } = rule;
  const cutoff = DateTime.fromJSDate(now, { zone: 'utc' }).minus({ days: retentionDays }).toISO();
  let deletedCount = 0;
  for (;;) {
    const { rowCount } = await database.query(
      `delete from ${table}
        where ctid = any(array(select ctid from ${table} where ${condition} limit $2 for update skip locked))`,
      [cutoff, BATCH_SIZE],
    );
    deletedCount += rowCount ?? 0;
    if (rowCount !== BATCH_SIZE) return deletedCount;
  }
}

/** The queue keeps a job that ran out of attempts, and its payload can hold a deleted user's token. */
async function deleteFailedJobs(database: Queryable): Promise<void> {
  await database.query(
    `select from graphile_worker.complete_jobs(array(
       select id from graphile_worker.jobs where attempts >= max_attempts))`,
  );
}

export const deleteExpiredDataTask: TaskDefinition = {
  name: 'deleteExpiredData',
  schedule: '17 * * * *',
  async run({ database, clock, logger }) {
    for (const rule of RETENTION_RULES) {
      const deletedCount = await deleteExpiredRows(database, rule, clock.now());
      if (deletedCount > 0) logger.info({ table: rule.table, deletedCount }, 'Deleted expired rows');
    }
    await deleteFailedJobs(database);
  },
};
