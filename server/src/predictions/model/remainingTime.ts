import { FULL_TIME_MINUTE, HALF_TIME_MINUTE, type MatchTime } from '../../timeline/matchClock.js';

/** Mean stoppage time of each half. */
const FIRST_HALF_STOPPAGE_MINUTES = 1.9;
const SECOND_HALF_STOPPAGE_MINUTES = 4.2;
/** A half that is still being played is never expected to be over. */
const MIN_REMAINING_STOPPAGE_MINUTES = 0.7;

function getRemainingStoppage(meanMinutes: number, addedMinute: number): number {
  return Math.max(meanMinutes - 0.85 * addedMinute, MIN_REMAINING_STOPPAGE_MINUTES);
}

/** The integral, from `time` to the final whistle, of a rate that is 1 at half-time and `1 + slope` at minute 90. */
function integrateRate({ minute, addedMinute }: MatchTime, slope: number, stoppageWeight: number): number {
  if (minute > FULL_TIME_MINUTE) return 0;
  const regularMinutes = FULL_TIME_MINUTE - minute;
  const firstHalfStoppage =
    minute > HALF_TIME_MINUTE ? 0 : getRemainingStoppage(FIRST_HALF_STOPPAGE_MINUTES, addedMinute);
  const secondHalfStoppage = getRemainingStoppage(
    SECOND_HALF_STOPPAGE_MINUTES,
    minute === FULL_TIME_MINUTE ? addedMinute : 0,
  );
  return (
    regularMinutes * (1 + (slope * minute) / FULL_TIME_MINUTE) +
    stoppageWeight * (firstHalfStoppage + secondHalfStoppage * (1 + slope))
  );
}

/** The share of a match's goals (or corners, or cards) that come after `time`. Extra time has none. */
export function getRemainingShare(time: MatchTime, slope: number, stoppageWeight = 1): number {
  return (
    integrateRate(time, slope, stoppageWeight) /
    integrateRate({ minute: 0, addedMinute: 0 }, slope, stoppageWeight)
  );
}

export function getRemainingMinutes(time: MatchTime): number {
  return integrateRate(time, 0, 1);
}
