import { hash } from 'node:crypto';
import type { Queryable } from '../database/database.js';
import { createPrediction } from './createPrediction.js';
import type { TeamNames } from './factors.js';
import type { Forecast } from './model/forecast.js';
import type { Prediction, PredictionContent } from './schemas.js';

export interface PreMatchInput {
  matchId: string;
  forecast: Forecast;
  names: TeamNames;
  isBackfilled: boolean;
}

export interface StoredPreMatchPrediction {
  prediction: Prediction;
  forecast: Forecast;
}

interface PreMatchRow {
  id: string;
  isBackfilled: boolean;
  forecast: Forecast;
  content: PredictionContent;
  createdAt: Date;
}

/** Equal hashes mean that the stored prediction would not change. */
export function hashPreMatchInput({ forecast, names }: PreMatchInput): string {
  return hash('sha1', JSON.stringify([forecast, names.home, names.away]), 'base64');
}

export async function findPreMatchPrediction(
  database: Queryable,
  matchId: string,
): Promise<StoredPreMatchPrediction | undefined> {
  const { rows } = await database.query<PreMatchRow>({
    name: 'find-pre-match-prediction',
    text: `select id, is_backfilled as "isBackfilled", forecast, content, created_at as "createdAt"
             from pre_match_predictions where match_id = $1`,
    values: [matchId],
  });
  const [row] = rows;
  if (!row) return undefined;
  const { id, isBackfilled, forecast, content, createdAt } = row;
  const cause = isBackfilled ? 'backfill' : 'fixture';
  return {
    forecast,
    prediction: { ...content, id, matchId, kind: 'pre', cause, createdAt: createdAt.toISOString() },
  };
}

/** Never replaces a frozen prediction, even when its match kicked off after `inputs` were computed. */
export async function savePreMatchPredictions(
  database: Queryable,
  inputs: PreMatchInput[],
  now: Date,
): Promise<void> {
  const records = inputs.map(input => ({
    match_id: input.matchId,
    is_backfilled: input.isBackfilled,
    forecast_hash: hashPreMatchInput(input),
    forecast: input.forecast,
    content: createPrediction(input.forecast, null, input.names),
  }));
  await database.query(
    `insert into pre_match_predictions as stored (match_id, is_backfilled, forecast_hash, forecast, content, created_at)
     select input.*, $2
       from jsonb_to_recordset($1)
            as input (match_id text, is_backfilled boolean, forecast_hash text, forecast jsonb, content jsonb)
      where exists (select from matches where matches.id = input.match_id)
     on conflict (match_id) do update
        set id = excluded.id, is_backfilled = excluded.is_backfilled, forecast_hash = excluded.forecast_hash,
            forecast = excluded.forecast, content = excluded.content, created_at = excluded.created_at
      where stored.is_backfilled
         or exists (select from matches where matches.id = stored.match_id and status in ('scheduled', 'postponed'))`,
    [JSON.stringify(records), now],
  );
}

export async function freezePreMatchPrediction(database: Queryable, matchId: string): Promise<void> {
  await database.query('update pre_match_predictions set is_backfilled = false where match_id = $1', [
    matchId,
  ]);
}
