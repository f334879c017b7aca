const SOCKET_ERROR_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
  'ENETUNREACH',
]);
// SQLSTATE class 08 (connection exception), 57P01 to 57P03 (shutdown, start-up) and 53300 (too many clients).
const UNAVAILABLE_SQL_STATE = /^(08...|57P0[123]|53300)$/;
// pg raises these without a code.
const CONNECTION_MESSAGE = /^Connection terminated|^timeout exceeded when trying to connect|not queryable$/;

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (
    SOCKET_ERROR_CODES.has(code) || UNAVAILABLE_SQL_STATE.test(code) || CONNECTION_MESSAGE.test(error.message)
  );
}
