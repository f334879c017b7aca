import { computePlayingMinutes } from './matchClock.js';
import {
  createStats,
  getUnknownSeries,
  hasKnownValue,
  type StatName,
  type StatSeries,
  type Timeline,
} from './timeline.js';

/** `clock` holds the minutes, then the added minutes. A stat holds the home values, then the away values. */
export type PackedTimeline = { clock: Buffer } & Partial<Record<StatName, Buffer | null>>;

function packPair(first: Int16Array, second: Int16Array): Buffer {
  const values = new Int16Array(first.length + second.length);
  values.set(first);
  values.set(second, first.length);
  return Buffer.from(values.buffer);
}

function unpackPair({ buffer, byteOffset, byteLength }: Buffer): StatSeries {
  const halfByteLength = byteLength / 2;
  const length = halfByteLength / Int16Array.BYTES_PER_ELEMENT;
  return {
    home: new Int16Array(buffer, byteOffset, length),
    away: new Int16Array(buffer, byteOffset + halfByteLength, length),
  };
}

export function packClock({ minutes, addedMinutes }: Timeline): Buffer {
  return packPair(minutes, addedMinutes);
}

/** Returns null for a stat that is unknown throughout. */
export function packSeries(series: StatSeries): Buffer | null {
  return hasKnownValue(series) ? packPair(series.home, series.away) : null;
}

/** A stat that `packed` lacks is unknown, so a query may select only the stats that it needs. */
export function unpackTimeline(packed: PackedTimeline): Timeline {
  const { home: minutes, away: addedMinutes } = unpackPair(packed.clock);
  const unknownSeries = getUnknownSeries(minutes.length);
  const stats = createStats(name => {
    const buffer = packed[name];
    return buffer ? unpackPair(buffer) : unknownSeries;
  });
  return { minutes, addedMinutes, playingMinutes: computePlayingMinutes(minutes, addedMinutes), stats };
}
