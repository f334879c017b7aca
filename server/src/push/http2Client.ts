import {
  connect,
  type ClientHttp2Session,
  type ClientHttp2Stream,
  type OutgoingHttpHeaders,
} from 'node:http2';

export interface Http2Response {
  status: number;
  body: string;
}

/** Uses a timer and events, because an AbortSignal and a stream iterator cost much CPU time per push. */
function readResponse(stream: ClientHttp2Stream, timeoutMs: number): Promise<Http2Response> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => stream.destroy(new Error(`No response within timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    let status: number | undefined;
    let body = '';
    stream.setEncoding('utf8');
    stream.on('response', headers => (status = headers[':status']));
    stream.on('data', (chunk: string) => (body += chunk));
    stream.on('error', reject);
    stream.on('close', () => {
      clearTimeout(timer);
      if (status === undefined) reject(new Error('The gateway closed the stream without a response'));
      else resolve({ status, body });
    });
  });
}

/** Sends POST requests over one long-lived connection, which is replaced after it closes or fails. */
export function createHttp2Client(origin: string, timeoutMs: number) {
  let currentSession: ClientHttp2Session | undefined;

  function getSession(): ClientHttp2Session {
    if (currentSession && !currentSession.closed && !currentSession.destroyed) return currentSession;
    // APNs permits one stream until the first request is authenticated; Node's default assumes 100.
    currentSession = connect(origin, { peerMaxConcurrentStreams: 1 });
    // Each open request receives the same error.
    currentSession.on('error', () => undefined);
    // An idle connection must not keep the process alive at shutdown.
    currentSession.unref();
    return currentSession;
  }

  async function sendPost(path: string, headers: OutgoingHttpHeaders, body: string): Promise<Http2Response> {
    const session = getSession();
    try {
      const stream = session.request({ ':method': 'POST', ':path': path, ...headers });
      return await readResponse(stream.end(body), timeoutMs);
    } catch (error) {
      // A timeout can mean that the connection was dropped without notice.
      session.close();
      throw error;
    }
  }

  return { sendPost, disconnect: () => currentSession?.close() };
}
