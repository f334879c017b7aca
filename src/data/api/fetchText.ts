import type { Fetch } from '@data/services';
import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

/** A proxy answers with these when it cannot reach the server. */
const GATEWAY_ERROR_STATUSES = [502, 504];

export interface TextResponse {
  status: number;
  text: string;
}

/**
 * Reads a whole response within `REQUEST_TIMEOUT_MS`, or throws a `timeout` or `network` ApiError.
 * React Native has no `AbortSignal.timeout` or `AbortSignal.any`, so the two signals are merged here.
 */
export async function fetchText(fetch: Fetch, url: string, init: RequestInit): Promise<TextResponse> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  init.signal?.addEventListener('abort', abortRequest);

  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    if (GATEWAY_ERROR_STATUSES.includes(response.status))
      throw new Error(`Gateway status ${response.status}`);
    return { status: response.status, text: await response.text() };
  } catch (error) {
    if (init.signal?.aborted) throw error;
    if (controller.signal.aborted) {
      throw new ApiError('timeout', { message: `No response within ${REQUEST_TIMEOUT_MS} ms` });
    }
    throw new ApiError('network', { message: `The server is unreachable: ${String(error)}` });
  } finally {
    clearTimeout(timer);
    init.signal?.removeEventListener('abort', abortRequest);
  }
}
