import type * as Api from '@data/api/generated/types.gen';
import { type Handler, respondWith } from '../fakeApi';

const RULE: Api.AlertRule = {
  conditions: [{ metric: 'pressure', side: 'either', op: 'gte', value: 70 }],
  logic: 'all',
  minuteFrom: 60,
  minuteTo: 120,
  scoreState: 'any',
  leagueIds: [],
  cooldownMin: 90,
  halfTimeOnly: false,
};

const SUMMARY = 'Pressure ≥ 70 · from 60′';

/** A valid UUID that ends in `serialNumber`. */
export function buildId(serialNumber: number): string {
  return `00000000-0000-4000-8000-${String(serialNumber).padStart(12, '0')}`;
}

export function buildAlertDraft(fields: Partial<Api.AlertDraft> = {}): Api.AlertDraft {
  return { name: 'Late pressure', ...RULE, ...fields };
}

export function buildAlert(fields: Partial<Api.Alert> = {}): Api.Alert {
  return {
    ...buildAlertDraft(),
    id: buildId(1),
    userId: buildId(0),
    active: true,
    summary: SUMMARY,
    lastTrigger: null,
    recentTriggerCount: 0,
    createdAt: '2027-01-10T12:00:00.000Z',
    updatedAt: '2027-01-10T12:00:00.000Z',
    ...fields,
  };
}

/** Keeps `initialAlerts` in memory, so that a write shows in the next list. */
export function createAlertHandlers(
  initialAlerts: Api.Alert[] = [],
  plan: Partial<Api.AlertList> = {},
): Handler[] {
  let alerts = initialAlerts;
  let nextSerialNumber = 1000;
  const findAlert = (alertId: string) => alerts.find(alert => alert.id === alertId);
  const addAlert = (fields: Partial<Api.Alert>) => {
    const alert = buildAlert({ ...fields, id: buildId(nextSerialNumber++) });
    alerts = [alert, ...alerts];
    return alert;
  };

  return [
    respondWith<Api.ListAlertsData, Api.AlertList>('GET', '/alerts', () => ({
      tier: 'free',
      activeLimit: 2,
      ...plan,
      alerts,
    })),
    respondWith<Api.CreateAlertData, Api.Alert>('POST', '/alerts', ({ body }) => addAlert(body)),
    respondWith<Api.CopyAlertData, Api.Alert>('POST', '/alerts/{id}/copy', ({ path }) => {
      const original = findAlert(path.id);
      return addAlert({ ...original, name: `${original?.name} (copy)`, active: false });
    }),
    respondWith<Api.UpdateAlertData, Api.Alert>('PATCH', '/alerts/{id}', ({ path, body }) => {
      const updated = buildAlert({ ...findAlert(path.id), ...body });
      alerts = alerts.map(alert => (alert.id === path.id ? updated : alert));
      return updated;
    }),
    respondWith<Api.DeleteAlertData, void>('DELETE', '/alerts/{id}', ({ path }) => {
      alerts = alerts.filter(alert => alert.id !== path.id);
    }),
  ];
}

export function createPreviewHandler(matches: Api.Match[] = []): Handler {
  return respondWith<Api.PreviewAlertData, Api.AlertPreview>('POST', '/alerts/preview', () => ({
    summary: SUMMARY,
    summaryParts: [{ text: SUMMARY, isEmphasized: false }],
    liveMatchCount: matches.length,
    matches,
  }));
}

export function createDraftHandler(response: Api.DraftAlertResponse): Handler {
  return respondWith<Api.DraftAlertData, Api.DraftAlertResponse>('POST', '/ai/alert-draft', () => response);
}
