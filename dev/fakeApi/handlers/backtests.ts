import type * as Api from '@data/api/generated/types.gen';
import { respondWith, type Handler } from '../fakeApi';
import { buildAlertDraft, buildId } from './alerts';

/** A queued backtest, whose result fields are empty. */
function buildBacktest(fields: Partial<Api.Backtest> = {}): Api.Backtest {
  return {
    id: buildId(100),
    alertId: null,
    draft: buildAlertDraft(),
    from: '2026-10-13',
    to: '2027-01-10',
    timeZone: 'UTC',
    leagueIds: [],
    status: 'queued',
    failure: null,
    matchCount: 0,
    processedCount: 0,
    createdAt: '2027-01-10T12:00:00.000Z',
    matchesScanned: 0,
    matchesSkipped: 0,
    matchesPending: 0,
    triggers: 0,
    rate: 0,
    triggeredMatchCount: 0,
    triggeredMatchShare: 0,
    byLeague: [],
    byTeam: [],
    byMinute: [],
    byScoreState: { level: 0, homeLead: 0, awayLead: 0 },
    byPeriod: [],
    blockers: [],
    outcomes: { goal: null, corner: null, card: null },
    examples: [],
    refinements: [],
    tips: [],
    dataRange: null,
    ...fields,
  };
}

/** Every run is queued, and then polls as `fields`. */
export function createBacktestHandlers(fields: Partial<Api.Backtest>): Handler[] {
  return [
    respondWith<Api.GetBacktestData, Api.Backtest>('GET', '/backtests/{id}', () => buildBacktest(fields)),
    respondWith<Api.GetBacktestDataRangeData, Api.GetBacktestDataRangeResponse>(
      'GET',
      '/backtests/data-range',
      () => ({
        dataRange: { from: '2026-01-10', to: '2027-01-09' },
      }),
    ),
    respondWith<Api.BacktestAlertData, Api.Backtest>('POST', '/alerts/{id}/backtest', () => buildBacktest()),
  ];
}
