import type { Queryable } from '../database/database.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { listLeagueResults } from './leagueHistory.js';
import { createForecast, type Forecast } from './model/forecast.js';
import type { Fixture, LeagueRatings, TeamRating } from './model/ratings.js';
import { computeRatings, getResultCutoffMs } from './model/walkForward.js';
import type { RecordTally } from './record.js';

export const REFRESH_TASK_NAME = 'refreshPredictions';
/** Pushes and backtests go first. */
const REFRESH_PRIORITY = 10;

export interface LeagueRevision {
  leagueId: string;
  revision: number;
}

interface StoredRatings extends Omit<LeagueRatings, 'teams' | 'meetings'> {
  teams: [string, TeamRating][];
  meetings: [string, number[]][];
}

/** Call it last in a transaction: it locks rows that every other update of these leagues needs. */
export async function markLeaguesStale(database: Queryable, leagueIds: string[]): Promise<void> {
  if (leagueIds.length === 0) return;
  await database.query(
    `insert into league_models (league_id) select distinct unnest($1::text[]) order by 1
     on conflict (league_id) do update set revision = league_models.revision + 1, ratings = null`,
    [leagueIds],
  );
  await enqueueJob(
    database,
    REFRESH_TASK_NAME,
    {},
    { jobKey: REFRESH_TASK_NAME, priority: REFRESH_PRIORITY },
  );
}

export async function listStaleLeagues(database: Queryable): Promise<LeagueRevision[]> {
  const { rows } = await database.query<LeagueRevision>(
    'select league_id as "leagueId", revision from league_models where refreshed_revision < revision order by 1',
  );
  return rows;
}

/** Stores nothing when the league's results changed after `revision` was read. */
export async function saveRatings(
  database: Queryable,
  { leagueId, revision }: LeagueRevision,
  ratings: LeagueRatings,
): Promise<void> {
  const stored: StoredRatings = { ...ratings, teams: [...ratings.teams], meetings: [...ratings.meetings] };
  await database.query('update league_models set ratings = $3 where league_id = $1 and revision = $2', [
    leagueId,
    revision,
    stored,
  ]);
}

export async function markLeagueRefreshed(
  database: Queryable,
  { leagueId, revision }: LeagueRevision,
  recordTally: RecordTally,
): Promise<void> {
  await database.query(
    'update league_models set refreshed_revision = $2, record_tally = $3 where league_id = $1',
    [leagueId, revision, recordTally],
  );
}

export async function listRecordTallies(
  database: Queryable,
  leagueId: string | undefined,
): Promise<RecordTally[]> {
  const { rows } = await database.query<{ tally: RecordTally }>(
    `select record_tally as tally from league_models
      where record_tally is not null and ($1::text is null or league_id = $1)`,
    [leagueId],
  );
  return rows.map(row => row.tally);
}

async function getCurrentRatings(database: Queryable, leagueId: string): Promise<LeagueRatings> {
  const { rows } = await database.query<{ revision: number; ratings: StoredRatings | null }>(
    'select revision, ratings from league_models where league_id = $1',
    [leagueId],
  );
  const [model] = rows;
  if (model?.ratings) {
    return {
      ...model.ratings,
      teams: new Map(model.ratings.teams),
      meetings: new Map(model.ratings.meetings),
    };
  }
  const ratings = computeRatings(await listLeagueResults(database, leagueId));
  if (model) await saveRatings(database, { leagueId, revision: model.revision }, ratings);
  return ratings;
}

/** Forecasts one fixture without waiting for the refresh job, and never from a later match's result. */
export async function forecastFixture(
  database: Queryable,
  leagueId: string,
  fixture: Fixture,
): Promise<Forecast> {
  const ratings = await getCurrentRatings(database, leagueId);
  if ((ratings.lastKickoffMs ?? -Infinity) < fixture.kickoffMs) return createForecast(ratings, fixture);
  const cutoffMs = getResultCutoffMs(fixture.kickoffMs);
  const earlierResults = (await listLeagueResults(database, leagueId)).filter(
    result => result.kickoffMs < cutoffMs,
  );
  return createForecast(computeRatings(earlierResults), fixture);
}
