export interface MatchTime {
  minute: number;
  addedMinute: number;
}

export const HALF_TIME_MINUTE = 45;
export const FULL_TIME_MINUTE = 90;
export const LAST_MINUTE = 120;
export const MAX_ADDED_MINUTE = 45;

/** The minutes after which stoppage time is played. */
export const PERIOD_END_MINUTES = [HALF_TIME_MINUTE, FULL_TIME_MINUTE, 105, LAST_MINUTE];

export function compareMatchTimes(first: MatchTime, second: MatchTime): number {
  return first.minute - second.minute || first.addedMinute - second.addedMinute;
}

export function formatMatchTime({ minute, addedMinute }: MatchTime): string {
  return addedMinute > 0 ? `${minute}+${addedMinute}′` : `${minute}′`;
}

/** Minutes played at each snapshot: stoppage time counts, and breaks do not. */
export function computePlayingMinutes(minutes: Int16Array, addedMinutes: Int16Array): Int16Array {
  const playingMinutes = new Int16Array(minutes.length);
  let earlierStoppage = 0;
  for (let index = 0; index < minutes.length; index++) {
    const minute = minutes[index] ?? 0;
    const addedMinute = addedMinutes[index] ?? 0;
    playingMinutes[index] = minute + addedMinute + earlierStoppage;
    if (addedMinute > 0 && minutes[index + 1] !== minute) earlierStoppage += addedMinute;
  }
  return playingMinutes;
}
