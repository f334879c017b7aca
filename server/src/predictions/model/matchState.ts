import { FULL_TIME_MINUTE, type MatchTime } from '../../timeline/matchClock.js';
import { readValue, type StatSeries, type Timeline } from '../../timeline/timeline.js';
import { addPairs, type SidePair } from './outcomes.js';
import { KICKOFF_SCORE } from './scoreDistribution.js';

/** What the in-play model knows at one moment. A stat is null unless the feed gives it for both sides. */
export interface MatchState extends MatchTime {
  score: SidePair;
  redCards: SidePair | null;
  yellowCards: SidePair | null;
  shotsOn: SidePair | null;
  shotsOff: SidePair | null;
  dangerousAttacks: SidePair | null;
  possession: SidePair | null;
  pressure: SidePair | null;
  corners: SidePair | null;
}

export const KICKOFF_STATE: MatchState = {
  minute: 0,
  addedMinute: 0,
  score: KICKOFF_SCORE,
  redCards: null,
  yellowCards: null,
  shotsOn: null,
  shotsOff: null,
  dangerousAttacks: null,
  possession: null,
  pressure: null,
  corners: null,
};

function readPair(series: StatSeries, index: number): SidePair | null {
  const home = readValue(series.home, index);
  const away = readValue(series.away, index);
  return Number.isNaN(home + away) ? null : { home, away };
}

/** Returns null when neither the snapshot nor `score` gives the score. */
export function readMatchState(
  { minutes, addedMinutes, stats }: Timeline,
  index: number,
  score = readPair(stats.goals, index),
): MatchState | null {
  if (!score) return null;
  return {
    minute: minutes[index] ?? 0,
    addedMinute: addedMinutes[index] ?? 0,
    score,
    redCards: readPair(stats.red, index),
    yellowCards: readPair(stats.yellow, index),
    shotsOn: readPair(stats.shotsOn, index),
    shotsOff: readPair(stats.shotsOff, index),
    dangerousAttacks: readPair(stats.dangerousAttacks, index),
    possession: readPair(stats.possession, index),
    pressure: readPair(stats.pressure, index),
    corners: readPair(stats.corners, index),
  };
}

/** A feed that counts yellow cards and omits red ones still gives a usable card count. */
export function getCards({ yellowCards, redCards }: MatchState): SidePair | null {
  return addPairs(yellowCards, redCards) ?? yellowCards;
}

/** The index of the last snapshot before extra time, or -1. */
export function findRegulationEndIndex(timeline: Timeline): number {
  return timeline.minutes.findLastIndex(minute => minute <= FULL_TIME_MINUTE);
}
