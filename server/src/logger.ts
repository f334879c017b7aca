import { pino, type Logger } from 'pino';

export type { Logger };

export function createLogger(level: string): Logger {
  // The `detail` of a PostgreSQL error quotes row values, such as an e-mail address, and a URL can hold a token.
  const paths = ['err.detail', 'err.where', 'err.client', 'req.url'];
  return pino({ level, redact: { paths, remove: true } });
}
