import type { Queryable } from '../database/database.js';

interface JobOptions {
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
  delaySeconds?: number;
  maxAttempts?: number;
  /** Lower values run first. */
  priority?: number;
}

/** Inside a transaction, the job exists only once the transaction commits. */
export async function enqueueJob(
  database: Queryable,
  taskName: string,
  payload: object,
  { jobKey, delaySeconds = 0, maxAttempts = 5, priority = 0 }: JobOptions = {},
): Promise<void> {
  await database.query(
    `select from graphile_worker.add_job(
       $1, $2::json, job_key := $3, run_at := now() + make_interval(secs => $4),
       max_attempts := $5, priority := $6)`,
    [taskName, JSON.stringify(payload), jobKey, delaySeconds, maxAttempts, priority],
  );
}
