import { ApiError } from '@data/api/ApiError';
import { useCountdown } from './useCountdown';

/** Returns the seconds until a rate-limited request may be repeated, and 0 for any other error. */
export function useRetryCountdown(error: unknown): number {
  return useCountdown(error instanceof ApiError ? error.retryAt : undefined);
}
