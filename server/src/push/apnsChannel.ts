import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Clock } from '../clock.js';
import { createHttp2Client } from './http2Client.js';
import { GATEWAY_TIMEOUT_MS, parseErrorBody, type PushChannel } from './pushChannel.js';
import type { PushMessage, PushResult } from './pushSender.js';

export const APNS_PRODUCTION_ORIGIN = 'https://api.push.apple.com';
export const APNS_SANDBOX_ORIGIN = 'https://api.sandbox.push.apple.com';

/** APNs refuses a provider token that is older than 60 minutes or was renewed within 20. */
const PROVIDER_TOKEN_LIFETIME_MS = 50 * 60 * 1000;

const DEVICE_TOKEN_PATTERN = /^[0-9a-f]+$/i;

// DeviceTokenNotForTopic is absent: a wrong bundle id setting would remove every device id.
const DEVICE_GONE_REASONS = ['Unregistered', 'ExpiredToken', 'BadDeviceToken'];
const RECONNECT_REASONS = ['IdleTimeout', 'UnrelatedKeyIdInToken'];
const RETRY_REASONS = ['ExpiredProviderToken', ...RECONNECT_REASONS];

const errorBodySchema = z.object({ reason: z.string() }).catch({ reason: 'unknown' });

interface ApnsOptions {
  origin: string;
  teamId: string;
  bundleId: string;
  keyId: string;
  privateKey: string;
  clock: Clock;
  timeoutMs?: number;
}

export function createApnsChannel(options: ApnsOptions): PushChannel {
  const { origin, teamId, bundleId, keyId, clock, timeoutMs = GATEWAY_TIMEOUT_MS } = options;
  const privateKey = createPrivateKey(options.privateKey);
  const client = createHttp2Client(origin, timeoutMs);
  let cachedToken: { jwt: Promise<string>; renewAtMs: number } | undefined;

  function getProviderToken() {
    const now = clock.now();
    if (!cachedToken || now.getTime() >= cachedToken.renewAtMs) {
      const jwt = new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: keyId })
        .setIssuer(teamId)
        .setIssuedAt(now)
        .sign(privateKey);
      cachedToken = { jwt, renewAtMs: now.getTime() + PROVIDER_TOKEN_LIFETIME_MS };
    }
    return cachedToken;
  }

  return async function sendToApns(deviceToken, message) {
    // The token comes from a client and becomes part of the request path.
    if (!DEVICE_TOKEN_PATTERN.test(deviceToken)) {
      return { outcome: 'deviceGone', reason: 'deviceToken is not hexadecimal' };
    }

    const providerToken = getProviderToken();
    const headers = {
      authorization: `bearer ${await providerToken.jwt}`,
      'apns-topic': bundleId,
      'apns-push-type': 'alert',
      'apns-priority': 10,
      'apns-collapse-id': message.triggerId,
      'apns-expiration': Math.floor(message.expiresAt.getTime() / 1000),
    };
    const response = await client.sendPost(`/3/device/${deviceToken}`, headers, buildPayload(message));
    if (response.status === 200) return { outcome: 'sent' };

    const { reason } = errorBodySchema.parse(parseErrorBody(response.body));
    if (reason === 'ExpiredProviderToken' && cachedToken === providerToken) cachedToken = undefined;
    if (RECONNECT_REASONS.includes(reason)) client.disconnect();
    return classifyError(response.status, reason);
  };
}

function buildPayload({ title, body, matchId, triggerId }: PushMessage): string {
  return JSON.stringify({
    aps: { alert: { title, body }, sound: 'default', 'thread-id': matchId },
    matchId,
    triggerId,
  });
}

function classifyError(status: number, apnsReason: string): PushResult {
  const reason = `APNs answered status=${status}, reason=${apnsReason}`;
  if (DEVICE_GONE_REASONS.includes(apnsReason)) return { outcome: 'deviceGone', reason };
  const isTransient = status === 429 || status >= 500 || RETRY_REASONS.includes(apnsReason);
  return { outcome: isTransient ? 'retry' : 'failed', reason };
}
