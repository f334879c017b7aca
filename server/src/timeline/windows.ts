import { readValue } from './timeline.js';

/** The window starts at kickoff, where every count is 0. */
export const AT_KICKOFF = -1;
/** No snapshot lies close enough to the window's start. */
export const IN_FEED_GAP = -2;

const MAX_START_AGE_MINUTES = 3;

/** The index of the snapshot from which the `windowMin` playing minutes that end at `index` are measured. */
export function findWindowStart(playingMinutes: Int16Array, index: number, windowMin: number): number {
  const startMinute = (playingMinutes[index] ?? 0) - windowMin;
  if (startMinute < 0) return AT_KICKOFF;

  // Snapshots are at least one minute apart, so in a feed without gaps this first guess is the answer.
  let startIndex = Math.max(index - windowMin, AT_KICKOFF);
  while ((playingMinutes[startIndex + 1] ?? Infinity) <= startMinute) startIndex++;

  const snapshotMinute = startIndex === AT_KICKOFF ? 0 : (playingMinutes[startIndex] ?? 0);
  return startMinute - snapshotMinute <= MAX_START_AGE_MINUTES ? startIndex : IN_FEED_GAP;
}

/** How much a cumulative count grew after `startIndex`, a result of `findWindowStart`. NaN when unknown. */
export function countSince(values: Int16Array, startIndex: number, index: number): number {
  if (startIndex === IN_FEED_GAP) return NaN;
  return readValue(values, index) - (startIndex === AT_KICKOFF ? 0 : readValue(values, startIndex));
}
