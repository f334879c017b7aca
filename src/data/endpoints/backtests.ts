import type { ApiClient } from '@data/api/client';
import type { AlertDraft, BacktestAlertData, GetReplayData } from '@data/api/generated/types.gen';
import { zBacktest, zGetBacktestDataRangeResponse, zReplay } from '@data/api/generated/zod.gen';

type BacktestScope = BacktestAlertData['body'];

export function backtestAlert(api: ApiClient, alertId: string, scope: BacktestScope) {
  return api.request({ method: 'POST', path: `/alerts/${alertId}/backtest`, body: scope, schema: zBacktest });
}

export function backtestDraft(api: ApiClient, draft: AlertDraft, scope: BacktestScope) {
  return api.request({ method: 'POST', path: '/backtests', body: { ...scope, draft }, schema: zBacktest });
}

export function getBacktest(api: ApiClient, backtestId: string, signal: AbortSignal) {
  return api.request({ path: `/backtests/${backtestId}`, schema: zBacktest, signal });
}

export function getBacktestDataRange(api: ApiClient, timeZone: string, signal: AbortSignal) {
  const path = '/backtests/data-range';
  return api.request({ path, query: { timeZone }, schema: zGetBacktestDataRangeResponse, signal });
}

export function getReplay(
  api: ApiClient,
  matchId: string,
  query: GetReplayData['query'],
  signal: AbortSignal,
) {
  return api.request({
    path: `/matches/${encodeURIComponent(matchId)}/replay`,
    query,
    schema: zReplay,
    signal,
  });
}
