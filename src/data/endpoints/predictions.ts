import type { ApiClient } from '@data/api/client';
import {
  zGetGuruRecordResponse,
  zGetMatchPredictionsResponse,
  zRegeneratePredictionResponse,
} from '@data/api/generated/zod.gen';

export function getMatchPredictions(api: ApiClient, matchId: string, signal: AbortSignal) {
  const path = `/matches/${encodeURIComponent(matchId)}/predictions`;
  return api.request({ path, schema: zGetMatchPredictionsResponse, signal });
}

export function regeneratePrediction(api: ApiClient, matchId: string) {
  const path = `/matches/${encodeURIComponent(matchId)}/regenerate`;
  return api.request({ path, method: 'POST', schema: zRegeneratePredictionResponse });
}

export function getGuruRecord(api: ApiClient, signal: AbortSignal) {
  return api.request({ path: '/predictions/record', schema: zGetGuruRecordResponse, signal });
}
