import { getOnlyRow, runInTransaction } from '../database/database.js';
import type { TaskDefinition } from '../jobs/taskDefinition.js';
import type { Services } from '../services.js';
import { listStaleLeagues, REFRESH_TASK_NAME } from './leagueModels.js';
import { refreshLeague } from './refreshLeague.js';

/** A league that fails stays stale for the next scheduled run, and does not block the others. */
async function refreshStaleLeagues({ database, clock, logger }: Services): Promise<void> {
  const failedLeagueIds = new Set<string>();
  for (;;) {
    const leagues = (await listStaleLeagues(database)).filter(
      ({ leagueId }) => !failedLeagueIds.has(leagueId),
    );
    if (leagues.length === 0) return;
    for (const league of leagues) {
      await refreshLeague(database, league, clock.now()).catch((error: unknown) => {
        failedLeagueIds.add(league.leagueId);
        logger.error({ err: error, ...league }, 'Prediction refresh failed');
      });
    }
  }
}

export const refreshPredictionsTask: TaskDefinition = {
  name: REFRESH_TASK_NAME,
  schedule: '* * * * *',
  isLongRunning: true,
  // One run at a time across all workers, so that an older run never overwrites a newer one.
  run: services =>
    runInTransaction(services.database, async transaction => {
      const { isLocked } = getOnlyRow(
        await transaction.query<{ isLocked: boolean }>(
          'select pg_try_advisory_xact_lock(hashtext($1), 0) as "isLocked"',
          [REFRESH_TASK_NAME],
        ),
      );
      if (isLocked) await refreshStaleLeagues(services);
    }),
};
