import type { ApiClient } from '@data/api/client';
import type { AlertDraft, AlertRule, UpdateAlertData } from '@data/api/generated/types.gen';
import { zAlert, zAlertList, zAlertPreview, zDraftAlertResponse } from '@data/api/generated/zod.gen';

export function listAlerts(api: ApiClient, signal: AbortSignal) {
  return api.request({ path: '/alerts', schema: zAlertList, signal });
}

export function createAlert(api: ApiClient, draft: AlertDraft) {
  return api.request({ method: 'POST', path: '/alerts', body: draft, schema: zAlert });
}

export function updateAlert(api: ApiClient, alertId: string, changes: UpdateAlertData['body']) {
  return api.request({ method: 'PATCH', path: `/alerts/${alertId}`, body: changes, schema: zAlert });
}

export function copyAlert(api: ApiClient, alertId: string) {
  return api.request({ method: 'POST', path: `/alerts/${alertId}/copy`, schema: zAlert });
}

export function deleteAlert(api: ApiClient, alertId: string) {
  return api.request({ method: 'DELETE', path: `/alerts/${alertId}` });
}

export function previewAlert(api: ApiClient, rule: AlertRule, signal: AbortSignal) {
  return api.request({ method: 'POST', path: '/alerts/preview', body: rule, schema: zAlertPreview, signal });
}

export function draftAlert(api: ApiClient, prompt: string) {
  return api.request({
    method: 'POST',
    path: '/ai/alert-draft',
    body: { prompt },
    schema: zDraftAlertResponse,
  });
}
