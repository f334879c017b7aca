import { compareMatchTimes, computePlayingMinutes } from './matchClock.js';
import { computeMomentum, computePressure } from './pressure.js';
import {
  createUnknownStats,
  FEED_STAT_NAMES,
  findStat,
  getMatchTime,
  UNKNOWN,
  type FeedStatName,
  type SideStats,
  type Snapshot,
  type TeamSide,
  type Timeline,
} from './timeline.js';

/** Sorts by match time. Of several snapshots for one time, the last in `snapshots` stays. */
export function orderSnapshots(snapshots: Snapshot[]): Snapshot[] {
  return snapshots.toSorted(compareMatchTimes).filter((snapshot, index, sorted) => {
    const next = sorted[index + 1];
    return !next || compareMatchTimes(snapshot, next) !== 0;
  });
}

function collectValues(snapshots: Snapshot[], side: TeamSide, name: FeedStatName): Int16Array {
  const values = new Int16Array(snapshots.length);
  snapshots.forEach((snapshot, index) => (values[index] = Math.round(snapshot[side][name] ?? UNKNOWN)));
  return values;
}

/** Computes pressure and momentum too. `winProbability` is left unknown. */
export function buildTimeline(unorderedSnapshots: Snapshot[]): Timeline {
  const snapshots = orderSnapshots(unorderedSnapshots);
  const minutes = new Int16Array(snapshots.map(snapshot => snapshot.minute));
  const addedMinutes = new Int16Array(snapshots.map(snapshot => snapshot.addedMinute));
  const stats = createUnknownStats(snapshots.length);
  for (const name of FEED_STAT_NAMES) {
    stats[name] = {
      home: collectValues(snapshots, 'home', name),
      away: collectValues(snapshots, 'away', name),
    };
  }
  const timeline = {
    minutes,
    addedMinutes,
    playingMinutes: computePlayingMinutes(minutes, addedMinutes),
    stats,
  };
  stats.pressure = computePressure(timeline);
  stats.momentum = computeMomentum(stats.pressure);
  return timeline;
}

export function getSideStats(timeline: Timeline, side: TeamSide, index: number): SideStats {
  const sideStats: SideStats = {};
  for (const name of FEED_STAT_NAMES) {
    const value = findStat(timeline, name, side, index);
    if (value !== null) sideStats[name] = value;
  }
  return sideStats;
}

export function listSnapshots(timeline: Timeline): Snapshot[] {
  return Array.from(timeline.minutes, (_, index) => ({
    ...getMatchTime(timeline, index),
    home: getSideStats(timeline, 'home', index),
    away: getSideStats(timeline, 'away', index),
  }));
}
