import type { z } from 'zod';
import type { ErrorBody } from './schemas.js';

type ErrorDetails = Omit<ErrorBody, 'code' | 'message'>;

export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export class ValidationError extends ApiError {
  /** `fields` maps a dotted path, such as `conditions.0.value`, to its message. */
  constructor(fields: Record<string, string>) {
    super(400, 'validation_failed', describeFields(fields), { fields });
  }
}

export class UnauthorizedError extends ApiError {
  constructor(message: string) {
    super(401, 'unauthorized', message);
  }
}

export class NotFoundError extends ApiError {
  constructor(message: string) {
    super(404, 'not_found', message);
  }
}

export class QuotaExceededError extends ApiError {
  constructor(limit: NonNullable<ErrorBody['limit']>, message: string, resetsAt?: Date) {
    super(429, 'quota_exceeded', message, { limit, resetsAt: resetsAt?.toISOString() });
  }
}

export class RateLimitedError extends ApiError {
  constructor(message: string, retryAfterSeconds: number, code = 'rate_limited') {
    super(429, code, message, { retryAfterSeconds: Math.ceil(retryAfterSeconds) });
  }
}

export class GuruBusyError extends ApiError {
  constructor(cause: unknown) {
    super(503, 'guru_busy', 'Guru is busy, try again');
    this.cause = cause;
  }
}

const MAX_DESCRIBED_FIELD_COUNT = 5;

export function describeFields(fields: Record<string, string>): string {
  return Object.entries(fields)
    .slice(0, MAX_DESCRIBED_FIELD_COUNT)
    .map(([path, message]) => (path ? `${path}: ${message}` : message))
    .join('; ');
}

export function getIssueFields(error: z.ZodError): Record<string, string> {
  return Object.fromEntries(error.issues.map(issue => [issue.path.join('.'), issue.message]));
}
