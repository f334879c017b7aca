import { z } from 'zod';
import type { Clock } from '../clock.js';
import { GATEWAY_TIMEOUT_MS, parseErrorBody, type PushChannel } from './pushChannel.js';
import type { PushMessage, PushResult } from './pushSender.js';

export const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const FCM_ORIGIN = 'https://fcm.googleapis.com';

/** The notification channel that the Android app creates. */
const ANDROID_CHANNEL_ID = 'alerts';

// The delays that Google documents for a response without Retry-After.
const QUOTA_RETRY_SECONDS = 60;
const SERVER_ERROR_RETRY_SECONDS = 10;

const errorDetailSchema = z.object({
  errorCode: z.string().optional(),
  fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
});

const errorBodySchema = z
  .object({ error: z.object({ message: z.string(), details: z.array(errorDetailSchema).default([]) }) })
  .catch({ error: { message: 'unknown', details: [] } });

interface FcmOptions {
  projectId: string;
  getAccessToken: () => Promise<string>;
  clock: Clock;
  origin?: string;
  timeoutMs?: number;
}

export function createFcmChannel(options: FcmOptions): PushChannel {
  const { projectId, getAccessToken, clock, origin = FCM_ORIGIN, timeoutMs = GATEWAY_TIMEOUT_MS } = options;

  return async function sendToFcm(deviceToken, message) {
    const accessToken = await getAccessToken();
    const response = await fetch(`${origin}/v1/projects/${projectId}/messages:send`, {
      method: 'POST',
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
      body: buildPayload(deviceToken, message, clock.now()),
      signal: AbortSignal.timeout(timeoutMs),
    });
    const body = await response.text();
    return response.ok ? { outcome: 'sent' } : classifyError(response, body);
  };
}

function buildPayload(deviceToken: string, message: PushMessage, now: Date): string {
  const { title, body, matchId, triggerId, expiresAt } = message;
  const ttlSeconds = Math.max(0, Math.floor((expiresAt.getTime() - now.getTime()) / 1000));
  return JSON.stringify({
    message: {
      token: deviceToken,
      notification: { title, body },
      data: { matchId, triggerId },
      android: {
        priority: 'HIGH',
        ttl: `${ttlSeconds}s`,
        notification: { channel_id: ANDROID_CHANNEL_ID, tag: triggerId },
      },
    },
  });
}

function classifyError({ status, headers }: Response, body: string): PushResult {
  const { error } = errorBodySchema.parse(parseErrorBody(body));
  const reason = `FCM answered status=${status}: ${error.message}`;
  if (error.details.some(isDeviceTokenError)) return { outcome: 'deviceGone', reason };
  if (status !== 429 && status < 500) return { outcome: 'failed', reason };

  const defaultSeconds = status === 429 ? QUOTA_RETRY_SECONDS : SERVER_ERROR_RETRY_SECONDS;
  const headerSeconds = Number(headers.get('retry-after'));
  return { outcome: 'retry', reason, retryAfterSeconds: headerSeconds > 0 ? headerSeconds : defaultSeconds };
}

/** INVALID_ARGUMENT alone is not enough, because an invalid payload causes it too. */
function isDeviceTokenError({ errorCode, fieldViolations }: z.infer<typeof errorDetailSchema>): boolean {
  return errorCode === 'UNREGISTERED' || fieldViolations.some(({ field }) => field === 'message.token');
}
