import type { ErrorBody } from '@data/api/ApiError';
import type { Fetch } from '@data/services';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** The shape of every generated `<Operation>Data` type. */
interface OperationData {
  url: string;
  body?: unknown;
  path?: unknown;
  query?: unknown;
}

interface HandlerRequest<Data extends OperationData> {
  path: NonNullable<Data['path']>;
  query: Partial<Record<keyof NonNullable<Data['query']>, string>>;
  body: Data['body'];
}

export interface RecordedRequest {
  method: string;
  pathname: string;
  query: Record<string, string>;
  body: unknown;
  headers: RequestInit['headers'];
}

export interface Handler {
  method: Method;
  /** An OpenAPI path, such as `/alerts/{id}`. */
  url: string;
  respond(request: RecordedRequest, pathParameters: Record<string, string>): Promise<Response>;
}

function createJsonResponse(status: number, body: unknown): Response {
  return new Response(JSON.stringify(body), { status, headers: { 'content-type': 'application/json' } });
}

/** A successful response: `respondWith<GetAlertData, GetAlertResponse>('GET', '/alerts/{id}', ({ path }) => ...)`. */
export function respondWith<Data extends OperationData, Body>(
  method: Method,
  url: Data['url'],
  createBody: (request: HandlerRequest<Data>) => Body | Promise<Body>,
): Handler {
  return {
    method,
    url,
    async respond({ query, body }, path) {
      const responseBody = await createBody({ path, query, body } as HandlerRequest<Data>);
      return responseBody === undefined
        ? new Response(null, { status: 204 })
        : createJsonResponse(200, responseBody);
    },
  };
}

export function respondWithError(
  method: Method,
  url: string,
  { status, ...body }: { status: number } & Pick<ErrorBody, 'code'> & Partial<ErrorBody>,
): Handler {
  return { method, url, respond: async () => createJsonResponse(status, { message: body.code, ...body }) };
}

/** The request stays pending until the client's timeout aborts it. */
export function neverRespond(method: Method, url: string): Handler {
  return { method, url, respond: () => new Promise(() => {}) };
}

export function refuseConnection(method: Method, url: string): Handler {
  return { method, url, respond: () => Promise.reject(new TypeError('Network request failed')) };
}

function matchPath(url: string, pathname: string): Record<string, string> | undefined {
  const match = new RegExp(`^${url.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(pathname);
  if (!match) return undefined;
  return Object.fromEntries(
    Object.entries(match.groups ?? {}).map(([name, value]) => [name, decodeURIComponent(value)]),
  );
}

function rejectOnAbort(signal: RequestInit['signal']): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal?.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}

export type FakeApi = ReturnType<typeof createFakeApi>;

/** An HTTP fake of the server. When several handlers match a request, the last one added answers. */
export function createFakeApi(initialHandlers: Handler[]) {
  const handlers = [...initialHandlers];
  const requests: RecordedRequest[] = [];

  function findHandler(method: string, pathname: string) {
    return handlers.filter(handler => handler.method === method && matchPath(handler.url, pathname)).at(-1);
  }

  const fetch: Fetch = async (url, { method = 'GET', body, headers, signal }) => {
    const { pathname, searchParams } = new URL(url);
    const query = Object.fromEntries(searchParams);
    const request = { method, pathname, query, headers, body: body ? JSON.parse(String(body)) : undefined };
    requests.push(request);

    const handler = findHandler(method, pathname);
    if (!handler) {
      return createJsonResponse(404, {
        code: 'not_found',
        message: `No fake handler for ${method} ${pathname}`,
      });
    }
    return Promise.race([
      handler.respond(request, matchPath(handler.url, pathname) ?? {}),
      rejectOnAbort(signal),
    ]);
  };

  return {
    fetch,
    findHandler,
    addHandlers: (...newHandlers: Handler[]) => void handlers.push(...newHandlers),
    getRequests: (method: Method, url: string) =>
      requests.filter(request => request.method === method && matchPath(url, request.pathname)),
  };
}
