import type { Match } from './schemas.js';
import { isInPlay, type StoredMatch } from './storedMatch.js';

const MINUTE_MS = 60_000;
const DELAYED_AFTER_MS = 3 * MINUTE_MS;
const DELAYED_AT_HALF_TIME_AFTER_MS = 20 * MINUTE_MS;
const LIVE_GROUP_TIMEOUT_MS = 240 * MINUTE_MS;

type MatchTiming = Pick<StoredMatch, 'status' | 'updatedAt' | 'receivedAt'>;

/** A match in play whose last update is at or before this time has left the Live group. */
export function getLiveCutoff(now: Date): Date {
  return new Date(now.getTime() - LIVE_GROUP_TIMEOUT_MS);
}

/** The earlier timestamp counts, so that a feed whose clock runs ahead cannot hide its silence. */
function getSilenceMs({ updatedAt, receivedAt }: MatchTiming, now: Date): number {
  return now.getTime() - Math.min(updatedAt.getTime(), receivedAt.getTime());
}

export function isDataDelayed(match: MatchTiming, now: Date): boolean {
  const thresholdMs = match.status === 'ht' ? DELAYED_AT_HALF_TIME_AFTER_MS : DELAYED_AFTER_MS;
  return isInPlay(match.status) && getSilenceMs(match, now) >= thresholdMs;
}

export function getMatchGroup(match: MatchTiming, now: Date): Match['group'] {
  if (match.status === 'scheduled' || match.status === 'postponed') return 'upcoming';
  return isInPlay(match.status) && getSilenceMs(match, now) < LIVE_GROUP_TIMEOUT_MS ? 'live' : 'finished';
}
