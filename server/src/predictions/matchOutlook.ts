import type { Queryable } from '../database/database.js';
import { getMatchRecord, type MatchRecord } from '../matches/queries.js';
import { hasStarted } from '../matches/storedMatch.js';
import { findTimeline } from '../timeline/queries.js';
import type { Timeline } from '../timeline/timeline.js';
import { listLivePredictions, type StoredLivePrediction } from './liveQueries.js';
import { findPreMatchPrediction, type StoredPreMatchPrediction } from './preMatchQueries.js';

/** A match with the predictions that one user can see. */
export interface MatchOutlook extends MatchRecord {
  timeline: Timeline | undefined;
  /** Undefined until the refresh job has reached an imported match. */
  preMatch: StoredPreMatchPrediction | undefined;
  /** Newest first; the app displays the first. */
  livePredictions: StoredLivePrediction[];
}

/** Throws NotFoundError for an unknown `matchId`. */
export async function loadMatchOutlook(
  database: Queryable,
  matchId: string,
  userId: string,
  now: Date,
): Promise<MatchOutlook> {
  const record = await getMatchRecord(database, matchId, now);
  const isStarted = hasStarted(record.match.status);
  return {
    ...record,
    timeline: isStarted ? await findTimeline(database, matchId) : undefined,
    preMatch: await findPreMatchPrediction(database, matchId),
    livePredictions: isStarted ? await listLivePredictions(database, matchId, userId) : [],
  };
}
