import { computePlayingMinutes } from './matchClock.js';
import {
  createUnknownStats,
  getUnknownSeries,
  hasKnownValue,
  type StatName,
  type StatSeries,
  type Timeline,
} from './timeline.js';

function packPair(first: Int16Array, second: Int16Array): Buffer {
  const values = new Int16Array(first.length + second.length);
  values.set(first);
  values.set(second, first.length);
  return Buffer.from(values.buffer);
}

/** The minutes, then the added minutes. */
export function packClock({ minutes, addedMinutes }: Timeline): Buffer {
  return packPair(minutes, addedMinutes);
}

/** The home values, then the away values. Returns null for a stat that is unknown throughout. */
export function packSeries(series: StatSeries): Buffer | null {
  return hasKnownValue(series) ? packPair(series.home, series.away) : null;
}

/** One snapshot of a packed series in which both sides are unknown. */
export const PACKED_UNKNOWN_PAIR = packPair(getUnknownSeries(1).home, getUnknownSeries(1).away);

/** `packed` is the packed clock followed by the packed series of each of `names`. Every other stat is unknown. */
export function unpackTimeline(packed: Buffer, names: readonly StatName[]): Timeline {
  const { buffer, byteOffset, byteLength } = packed;
  const runByteLength = byteLength / (2 * (1 + names.length));
  const snapshotCount = runByteLength / Int16Array.BYTES_PER_ELEMENT;
  const readRun = (runIndex: number) =>
    new Int16Array(buffer, byteOffset + runIndex * runByteLength, snapshotCount);

  const minutes = readRun(0);
  const addedMinutes = readRun(1);
  const stats = createUnknownStats(snapshotCount);
  names.forEach((name, index) => {
    stats[name] = { home: readRun(2 * index + 2), away: readRun(2 * index + 3) };
  });
  return { minutes, addedMinutes, playingMinutes: computePlayingMinutes(minutes, addedMinutes), stats };
}
