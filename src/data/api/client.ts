import type { z } from 'zod';
import type { Fetch } from '@data/services';
import { ApiError, errorBodySchema } from './ApiError';
import { fetchText, type TextResponse } from './fetchText';

type QueryParameters = Record<string, string | number | boolean | undefined>;

interface ApiRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** Parameters with an undefined value are left out. */
  query?: QueryParameters;
  body?: unknown;
  signal?: AbortSignal;
  /** Replaces the current session's token. */
  token?: string;
}

/** Rejects with an ApiError, and never retries. */
export interface ApiClient {
  request<Result>(request: ApiRequest & { schema: z.ZodType<Result> }): Promise<Result>;
  request(request: ApiRequest): Promise<void>;
}

export interface ApiClientOptions {
  apiUrl: string;
  fetch: Fetch;
  getToken: () => string | null;
  onUnauthorized: () => void;
  onQuotaExceeded: (error: ApiError) => void;
  onReachabilityChange: (isReachable: boolean) => void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  async function sendRequest(
    { method = 'GET', path, query, body, signal }: ApiRequest,
    token: string | null,
  ) {
    const headers: Record<string, string> = { accept: 'application/json' };
    if (token) headers.authorization = `Bearer ${token}`;
    if (body !== undefined) headers['content-type'] = 'application/json';

    try {
      const url = options.apiUrl + path + formatQuery(query);
      const response = await fetchText(options.fetch, url, {
        method,
        headers,
        body: JSON.stringify(body),
        signal,
      });
      options.onReachabilityChange(true);
      return response;
    } catch (error) {
      if (error instanceof ApiError && error.kind === 'network') options.onReachabilityChange(false);
      throw error;
    }
  }

  async function request<Result>({ schema, ...apiRequest }: ApiRequest & { schema?: z.ZodType<Result> }) {
    const token = apiRequest.token ?? options.getToken();
    const response = await sendRequest(apiRequest, token);
    if (response.status < 400) return schema && parseBody(response, schema);

    // A late 401 for a previous session's token must not end the current session.
    if (response.status === 401 && token !== null && token === options.getToken()) options.onUnauthorized();
    const error = new ApiError('http', { status: response.status, ...parseBody(response, errorBodySchema) });
    if (error.code === 'quota_exceeded') options.onQuotaExceeded(error);
    throw error;
  }

  return { request };
}

// React Native's URLSearchParams is incomplete.
function formatQuery(query: QueryParameters = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

function parseBody<Result>({ status, text }: TextResponse, schema: z.ZodType<Result>): Result {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    throw new ApiError('invalidResponse', { status, message: `Invalid response body: ${String(error)}` });
  }
}
