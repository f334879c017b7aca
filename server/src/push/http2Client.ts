import { connect, type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';

export interface Http2Response {
  status: number;
  body: string;
}

/** Sends POST requests over one long-lived connection, which is replaced after it closes or fails. */
export function createHttp2Client(origin: string, timeoutMs: number) {
  let currentSession: ClientHttp2Session | undefined;

  function getSession(): ClientHttp2Session {
    if (currentSession && !currentSession.closed && !currentSession.destroyed) return currentSession;
    currentSession = connect(origin);
    // Each open request receives the same error.
    currentSession.on('error', () => undefined);
    // An idle connection must not keep the process alive at shutdown.
    currentSession.unref();
    return currentSession;
  }

  async function post(path: string, headers: OutgoingHttpHeaders, body: string): Promise<Http2Response> {
    const session = getSession();
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      let status: number | undefined;
      const stream = session.request({ ':method': 'POST', ':path': path, ...headers }, { signal });
      stream.on('response', responseHeaders => (status = responseHeaders[':status']));
      const responseBody = await text(stream.end(body));
      if (status === undefined) throw new Error(`origin=${origin} closed the stream without a response`);
      return { status, body: responseBody };
    } catch (error) {
      // A timeout can mean that the connection was dropped without notice.
      session.close();
      throw error;
    }
  }

  return { post, disconnect: () => currentSession?.close() };
}
