import type { PushMessage, PushResult } from './pushSender.js';

export const GATEWAY_TIMEOUT_MS = 10_000;

/** Delivers to one operating system's gateway. Rejects when the gateway does not answer. */
export type PushChannel = (deviceToken: string, message: PushMessage) => Promise<PushResult>;

/** Returns undefined for an error body that is not JSON, such as a proxy's error page. */
export function parseErrorBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}
