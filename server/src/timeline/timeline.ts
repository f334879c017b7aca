import { HALF_TIME_MINUTE, type MatchTime } from './matchClock.js';

/** The stored value of a stat that the feed omitted. */
export const UNKNOWN = -32768;

export const TEAM_SIDES = ['home', 'away'] as const;
export type TeamSide = (typeof TEAM_SIDES)[number];

export const FEED_STAT_NAMES = [
  'goals',
  'shotsOn',
  'shotsOff',
  'attacks',
  'dangerousAttacks',
  'corners',
  'yellow',
  'red',
  'fouls',
  'saves',
  'possession',
] as const;
export type FeedStatName = (typeof FEED_STAT_NAMES)[number];

export const STAT_NAMES = [...FEED_STAT_NAMES, 'pressure', 'momentum', 'winProbability'] as const;
export type StatName = (typeof STAT_NAMES)[number];

/** One value per snapshot and side. Series are shared between timelines: replace them, never mutate them. */
export type StatSeries = Record<TeamSide, Int16Array>;

/** A match's snapshots in clock order, as one array per field. Counts are cumulative. */
export interface Timeline {
  minutes: Int16Array;
  addedMinutes: Int16Array;
  playingMinutes: Int16Array;
  stats: Record<StatName, StatSeries>;
}

export type SideStats = Partial<Record<FeedStatName, number | null>>;

export interface Snapshot extends MatchTime, Record<TeamSide, SideStats> {}

const unknownSeriesByLength: StatSeries[] = [];

export function getUnknownSeries(length: number): StatSeries {
  let series = unknownSeriesByLength[length];
  if (!series) {
    const values = new Int16Array(length).fill(UNKNOWN);
    series = unknownSeriesByLength[length] = { home: values, away: values };
  }
  return series;
}

export function hasKnownValue({ home, away }: StatSeries): boolean {
  const isKnown = (value: number) => value !== UNKNOWN;
  return home.some(isKnown) || away.some(isKnown);
}

export function createUnknownStats(length: number): Timeline['stats'] {
  const unknown = getUnknownSeries(length);
  return {
    goals: unknown,
    shotsOn: unknown,
    shotsOff: unknown,
    attacks: unknown,
    dangerousAttacks: unknown,
    corners: unknown,
    yellow: unknown,
    red: unknown,
    fouls: unknown,
    saves: unknown,
    possession: unknown,
    pressure: unknown,
    momentum: unknown,
    winProbability: unknown,
  };
}

/** Returns NaN for an unknown value, so that arithmetic stays unknown and comparisons are false. */
export function readValue(values: Int16Array, index: number): number {
  const value = values[index] ?? UNKNOWN;
  return value === UNKNOWN ? NaN : value;
}

export function findStat(timeline: Timeline, name: StatName, side: TeamSide, index: number): number | null {
  const value = readValue(timeline.stats[name][side], index);
  return Number.isNaN(value) ? null : value;
}

export function getLastIndex(timeline: Timeline): number {
  return timeline.minutes.length - 1;
}

export function getMatchTime(timeline: Timeline, index: number): MatchTime {
  return { minute: timeline.minutes[index] ?? 0, addedMinute: timeline.addedMinutes[index] ?? 0 };
}

/** Returns -1 when there is no snapshot at that time. */
export function findSnapshotIndex(timeline: Timeline, { minute, addedMinute }: MatchTime): number {
  return timeline.minutes.findIndex(
    (candidate, index) => candidate === minute && timeline.addedMinutes[index] === addedMinute,
  );
}

/** The index of the first half's last snapshot, or -1. */
export function findHalfTimeIndex(timeline: Timeline): number {
  return timeline.minutes.findLastIndex(minute => minute <= HALF_TIME_MINUTE);
}
