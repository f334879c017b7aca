import { getOnlyRow, type Queryable } from '../database/database.js';
import type { Metrics } from './schemas.js';

/** Keeps the feed's age on the kickoff index, however much history is stored. */
const CURRENT_MATCH_DAYS = 7;

export async function getMetrics(database: Queryable, now: Date): Promise<Metrics> {
  // The job queue runs on PostgreSQL's clock.
  const result = await database.query<Metrics>(
    `select * from
       (select extract(epoch from $1::timestamptz - max(received_at))::float8 as "feedAgeSeconds",
               count(*) filter (where status in ('live', 'ht'))::integer as "liveMatchCount"
          from matches
         where source = 'feed'
           and (status in ('live', 'ht') or kickoff > $1::timestamptz - make_interval(days => $2))) as feed,
       (select count(*)::integer as "queueDepth",
               extract(epoch from now() - min(run_at))::float8 as "queueAgeSeconds"
          from graphile_worker.jobs
         where locked_at is null and run_at <= now() and attempts < max_attempts) as queue,
       (select count(*)::integer as "pendingPushCount",
               extract(epoch from $1::timestamptz - min(created_at))::float8 as "pendingPushAgeSeconds"
          from pushes where state = 'pending') as pushes`,
    [now, CURRENT_MATCH_DAYS],
  );
  return getOnlyRow(result);
}
