import { UNKNOWN, type StatSeries, type TeamSide, type Timeline } from './timeline.js';
import { countSince, findWindowStart } from './windows.js';

export const PRESSURE_WINDOW_MINUTES = 10;
const MAX_PRESSURE = 100;

/** `typicalShare` is the term's share of an average side's points in real matches. */
const PRESSURE_TERMS = [
  { stat: 'shotsOn', points: 14, typicalShare: 0.18 },
  { stat: 'shotsOff', points: 9, typicalShare: 0.2 },
  { stat: 'corners', points: 7, typicalShare: 0.1 },
  { stat: 'dangerousAttacks', points: 3.5, typicalShare: 0.52 },
] as const;

/** Both shot counts are enough; corners alone are not. */
const MIN_KNOWN_SHARE = 1 / 3;

function computeSidePressure({ playingMinutes, stats }: Timeline, side: TeamSide): Int16Array {
  const terms = PRESSURE_TERMS.map(({ stat, points, typicalShare }) => ({
    values: stats[stat][side],
    points,
    typicalShare,
  }));
  return playingMinutes.map((_, index) => {
    const startIndex = findWindowStart(playingMinutes, index, PRESSURE_WINDOW_MINUTES);
    let pointSum = 0;
    let knownShare = 0;
    for (const { values, points, typicalShare } of terms) {
      const count = countSince(values, startIndex, index);
      if (Number.isNaN(count)) continue;
      pointSum += points * Math.max(count, 0);
      knownShare += typicalShare;
    }
    return knownShare < MIN_KNOWN_SHARE ? UNKNOWN : Math.min(Math.round(pointSum / knownShare), MAX_PRESSURE);
  });
}

export function computePressure(timeline: Timeline): StatSeries {
  return { home: computeSidePressure(timeline, 'home'), away: computeSidePressure(timeline, 'away') };
}

function subtractSeries(minuend: Int16Array, subtrahend: Int16Array): Int16Array {
  return minuend.map((value, index) => {
    const otherValue = subtrahend[index] ?? UNKNOWN;
    return value === UNKNOWN || otherValue === UNKNOWN ? UNKNOWN : value - otherValue;
  });
}

export function computeMomentum({ home, away }: StatSeries): StatSeries {
  return { home: subtractSeries(home, away), away: subtractSeries(away, home) };
}
