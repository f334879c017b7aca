import { compareMatchTimes, FULL_TIME_MINUTE } from '../timeline/matchClock.js';
import type { Timeline } from '../timeline/timeline.js';
import type { MatchOutlook } from './matchOutlook.js';
import type { Forecast } from './model/forecast.js';
import { getLiveProbabilities } from './model/inPlay.js';
import {
  findRegulationEndIndex,
  KICKOFF_STATE,
  readMatchState,
  type MatchState,
} from './model/matchState.js';
import { toProbabilityFields } from './model/outcomes.js';
import type { HistoryPoint } from './schemas.js';

function createPoint(forecast: Forecast, state: MatchState, playingMinute: number): HistoryPoint {
  return {
    minute: state.minute,
    addedMinute: state.addedMinute,
    playingMinute,
    homeScore: state.score.home,
    awayScore: state.score.away,
    ...toProbabilityFields(getLiveProbabilities(forecast, state)),
  };
}

function listSnapshotPoints(forecast: Forecast, timeline: Timeline): HistoryPoint[] {
  return [...timeline.playingMinutes.subarray(0, findRegulationEndIndex(timeline) + 1)].flatMap(
    (playingMinute, index) => {
      const state = readMatchState(timeline, index);
      return state && playingMinute > 0 ? createPoint(forecast, state, playingMinute) : [];
    },
  );
}

/** The win probability chart. While the match is in play, it ends with the latest live prediction. */
export function buildHistory({ match, timeline, preMatch, livePredictions }: MatchOutlook): HistoryPoint[] {
  const latestState = livePredictions[0]?.state;
  if (!preMatch || (!timeline && !latestState)) return [];
  const { forecast } = preMatch;
  const points = [
    createPoint(forecast, KICKOFF_STATE, 0),
    ...(timeline ? listSnapshotPoints(forecast, timeline) : []),
  ];
  if (!latestState || latestState.minute > FULL_TIME_MINUTE || (timeline && match.status === 'finished'))
    return points;

  const earlierPoints = points.filter(point => compareMatchTimes(point, latestState) < 0);
  const playingMinute = points.find(point => compareMatchTimes(point, latestState) === 0)?.playingMinute;
  return [...earlierPoints, createPoint(forecast, latestState, playingMinute ?? latestState.minute)];
}
