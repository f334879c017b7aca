import {
  FEED_STAT_NAMES,
  findStat,
  getLastIndex,
  getMatchTime,
  type FeedStatName,
  type TeamSide,
  type Timeline,
} from '../timeline/timeline.js';
import type { MatchRecord } from './queries.js';
import type { MatchStats } from './schemas.js';
import type { StoredMatch } from './storedMatch.js';

function buildSideStats(
  { totals }: StoredMatch,
  timeline: Timeline | undefined,
  side: TeamSide,
): MatchStats[TeamSide] {
  const feedStats = Object.fromEntries(FEED_STAT_NAMES.map(name => [name, totals[side][name] ?? null]));
  return {
    side,
    ...(feedStats as Record<FeedStatName, number | null>),
    pressure: timeline ? findStat(timeline, 'pressure', side, getLastIndex(timeline)) : null,
    momentum: timeline ? findStat(timeline, 'momentum', side, getLastIndex(timeline)) : null,
  };
}

function listMomentumPoints(timeline: Timeline): MatchStats['momentum'] {
  return [...timeline.playingMinutes].flatMap((playingMinute, index) => {
    const momentum = findStat(timeline, 'momentum', 'home', index);
    return momentum === null ? [] : [{ ...getMatchTime(timeline, index), playingMinute, momentum }];
  });
}

export function buildMatchStats(
  { match, storedMatch }: MatchRecord,
  timeline: Timeline | undefined,
): MatchStats {
  return {
    matchId: match.id,
    match,
    home: buildSideStats(storedMatch, timeline, 'home'),
    away: buildSideStats(storedMatch, timeline, 'away'),
    momentum: timeline ? listMomentumPoints(timeline) : [],
    events: storedMatch.events ?? [],
  };
}
