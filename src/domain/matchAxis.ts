export const HALF_TIME_MINUTE = 45;
export const FULL_TIME_MINUTE = 90;
const EXTRA_TIME_END_MINUTE = 120;

export interface MatchClock {
  minute: number;
  addedMinute: number;
}

interface AxisPoint extends MatchClock {
  playingMinute: number;
}

/** Places `clock` on an axis of playing minutes, which includes the stoppage time found in `points` (oldest first). */
export function toPlayingMinute(points: readonly AxisPoint[], { minute, addedMinute }: MatchClock): number {
  const previousPoint = points.filter(point => point.minute < minute).at(-1);
  const earlierStoppage = previousPoint ? previousPoint.playingMinute - previousPoint.minute : 0;
  return minute + addedMinute + earlierStoppage;
}

/** The axis spans the whole match, however little of it has been played. */
export function getMatchAxis(points: readonly AxisPoint[]) {
  const lastPoint = points.at(-1);
  const endMinute = (lastPoint?.minute ?? 0) > FULL_TIME_MINUTE ? EXTRA_TIME_END_MINUTE : FULL_TIME_MINUTE;
  const scheduledLength = toPlayingMinute(points, { minute: endMinute, addedMinute: 0 });
  return {
    endMinute,
    length: Math.max(scheduledLength, lastPoint?.playingMinute ?? 0),
    halfTime: toPlayingMinute(points, { minute: HALF_TIME_MINUTE + 1, addedMinute: 0 }) - 1,
  };
}
