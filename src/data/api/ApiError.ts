import { z } from 'zod';

const quotaLimitSchema = z.enum(['activeAlerts', 'backtests', 'questions', 'regenerations']);

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  retryAfterSeconds: z.number().optional(),
  limit: quotaLimitSchema.optional(),
  resetsAt: z.string().optional(),
});

export type QuotaLimit = z.infer<typeof quotaLimitSchema>;

export type ErrorBody = z.infer<typeof errorBodySchema>;

/** `http` is an error response from the server; with the other kinds no usable response arrived. */
export type ApiErrorKind = 'timeout' | 'network' | 'http' | 'invalidResponse';

interface ApiErrorDetails extends Partial<ErrorBody> {
  message: string;
  status?: number;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  readonly status?: number;
  readonly code?: string;
  /** Validation messages by field path. */
  readonly fields?: Record<string, string>;
  readonly retryAfterSeconds?: number;
  /** When a rate limit ends, in epoch milliseconds. */
  readonly retryAt?: number;
  readonly limit?: QuotaLimit;
  readonly resetsAt?: string;

  constructor(kind: ApiErrorKind, details: ApiErrorDetails) {
    super(details.message);
    this.kind = kind;
    this.status = details.status;
    this.code = details.code;
    this.fields = details.fields;
    this.retryAfterSeconds = details.retryAfterSeconds;
    this.retryAt = details.retryAfterSeconds && Date.now() + details.retryAfterSeconds * 1000;
    this.limit = details.limit;
    this.resetsAt = details.resetsAt;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
