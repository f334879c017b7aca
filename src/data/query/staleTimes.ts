export const STALE_TIME_MS = {
  live: 15_000,
  list: 60_000,
  standings: 3_600_000,
} as const;
