import type { Queryable } from '../database/database.js';
import type { MatchState } from './model/matchState.js';
import type { Prediction, PredictionContent } from './schemas.js';

export interface StoredLivePrediction {
  prediction: Prediction;
  state: MatchState;
}

interface LivePredictionInput {
  matchId: string;
  /** Null for a shared prediction. */
  userId: string | null;
  cause: Prediction['cause'];
  state: MatchState;
  content: PredictionContent;
}

type LiveRow = Pick<LivePredictionInput, 'cause' | 'state' | 'content'> & { id: string; createdAt: Date };

/** The shared predictions and, with a `userId`, that user's regenerations. Newest first. */
export async function listLivePredictions(
  database: Queryable,
  matchId: string,
  userId: string | null,
): Promise<StoredLivePrediction[]> {
  const { rows } = await database.query<LiveRow>(
    `select id, cause, state, content, created_at as "createdAt" from live_predictions
      where match_id = $1 and (user_id is null or user_id = $2) order by sequence_number desc`,
    [matchId, userId],
  );
  return rows.map(({ id, cause, state, content, createdAt }) => ({
    state,
    prediction: { ...content, id, matchId, kind: 'live', cause, createdAt: createdAt.toISOString() },
  }));
}

export async function findSharedState(database: Queryable, matchId: string): Promise<MatchState | undefined> {
  const { rows } = await database.query<{ state: MatchState }>({
    name: 'find-shared-state',
    text: 'select state from live_predictions where match_id = $1 and user_id is null order by sequence_number desc limit 1',
    values: [matchId],
  });
  return rows[0]?.state;
}

export async function insertLivePrediction(
  database: Queryable,
  { matchId, userId, cause, state, content }: LivePredictionInput,
  now: Date,
): Promise<void> {
  await database.query(
    'insert into live_predictions (match_id, user_id, cause, state, content, created_at) values ($1, $2, $3, $4, $5, $6)',
    [matchId, userId, cause, state, content, now],
  );
}
