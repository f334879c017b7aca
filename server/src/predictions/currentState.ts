import type { StoredMatch } from '../matches/storedMatch.js';
import { FULL_TIME_MINUTE, HALF_TIME_MINUTE } from '../timeline/matchClock.js';
import { getLastIndex, getMatchTime, type Timeline } from '../timeline/timeline.js';
import { clamp } from './model/clamp.js';
import {
  findRegulationEndIndex,
  KICKOFF_STATE,
  readMatchState,
  type MatchState,
} from './model/matchState.js';

const MINUTE_MS = 60_000;
/** The half-time break and the first half's stoppage time. */
const BREAK_MINUTES = 17;

/** For a feed that sends scores without snapshots. */
function estimateMinute({ status, kickoff, updatedAt, hasReachedHalfTime }: StoredMatch): number {
  if (status === 'ht') return HALF_TIME_MINUTE;
  const elapsedMinutes = Math.floor((updatedAt.getTime() - kickoff.getTime()) / MINUTE_MS);
  return hasReachedHalfTime || elapsedMinutes > HALF_TIME_MINUTE + BREAK_MINUTES
    ? clamp(elapsedMinutes - BREAK_MINUTES, HALF_TIME_MINUTE + 1, FULL_TIME_MINUTE)
    : clamp(elapsedMinutes, 0, HALF_TIME_MINUTE);
}

/** The state of a match in play. In extra time, the score and stats are those of the end of regulation time. */
export function getCurrentState(match: StoredMatch, timeline: Timeline | undefined): MatchState {
  const score = { home: match.homeScore, away: match.awayScore };
  if (!timeline) return { ...KICKOFF_STATE, minute: estimateMinute(match), score };
  const lastIndex = getLastIndex(timeline);
  const time = getMatchTime(timeline, lastIndex);
  const state =
    time.minute > FULL_TIME_MINUTE
      ? readMatchState(timeline, findRegulationEndIndex(timeline))
      : readMatchState(timeline, lastIndex, score);
  return { ...(state ?? { ...KICKOFF_STATE, score }), ...time };
}
