import { DateTime } from 'luxon';
import type { Queryable } from '../database/database.js';
import type { Match, MatchEvent, Score } from '../matches/schemas.js';
import type { OutcomeProbabilities } from '../predictions/model/outcomes.js';
import { findTimelines } from '../timeline/queries.js';
import {
  getLastIndex,
  readValue,
  type StatName,
  type TeamSide,
  type Timeline,
} from '../timeline/timeline.js';
import { countSince, findWindowStart } from '../timeline/windows.js';

export const RECENT_MINUTE_COUNT = 10;

/** What a story can draw on. An unknown stat is NaN, so every comparison with it is false. */
export interface MatchFacts {
  match: Match;
  score: Score;
  /** In the summary's time zone. */
  kickoffTime: string;
  /** Empty unless the feed's events account for the whole score. */
  goals: MatchEvent[];
  events: MatchEvent[];
  preMatch: OutcomeProbabilities | null;
  pressure: Score;
  recentShots: Score;
  winProbability: Score;
  recentWinProbabilityChange: Score;
}

interface DetailRow {
  id: string;
  events: MatchEvent[] | null;
  preMatch: OutcomeProbabilities | null;
}

const LIVE_STATS: StatName[] = ['pressure', 'shotsOn', 'shotsOff', 'winProbability'];

async function findDetails(database: Queryable, matchIds: string[]): Promise<Map<string, DetailRow>> {
  const { rows } = await database.query<DetailRow>(
    `select id, events,
            (select json_build_object('home', p_home, 'draw', p_draw, 'away', p_away)
               from pre_match_predictions where match_id = matches.id) as "preMatch"
       from matches where id = any($1)`,
    [matchIds],
  );
  return new Map(rows.map(row => [row.id, row]));
}

function readLiveStats(timeline: Timeline | undefined) {
  const readBothSides = (read: (source: Timeline, side: TeamSide) => number): Score =>
    timeline ? { home: read(timeline, 'home'), away: read(timeline, 'away') } : { home: NaN, away: NaN };
  const readCurrent = (source: Timeline, name: StatName, side: TeamSide) =>
    readValue(source.stats[name][side], getLastIndex(source));
  const findStart = (source: Timeline) =>
    findWindowStart(source.playingMinutes, getLastIndex(source), RECENT_MINUTE_COUNT);
  const countRecent = (source: Timeline, name: StatName, side: TeamSide) =>
    countSince(source.stats[name][side], findStart(source), getLastIndex(source));
  return {
    pressure: readBothSides((source, side) => readCurrent(source, 'pressure', side)),
    recentShots: readBothSides(
      (source, side) => countRecent(source, 'shotsOn', side) + countRecent(source, 'shotsOff', side),
    ),
    winProbability: readBothSides((source, side) => readCurrent(source, 'winProbability', side)),
    recentWinProbabilityChange: readBothSides(
      (source, side) =>
        readCurrent(source, 'winProbability', side) -
        readValue(source.stats.winProbability[side], findStart(source)),
    ),
  };
}

export async function loadMatchFacts(
  database: Queryable,
  matches: Match[],
  timeZone: string,
): Promise<MatchFacts[]> {
  const liveIds = matches.filter(({ group }) => group === 'live').map(({ id }) => id);
  const [details, timelines] = await Promise.all([
    findDetails(
      database,
      matches.map(({ id }) => id),
    ),
    findTimelines(database, liveIds, LIVE_STATS),
  ]);
  // Many matches share a kickoff, and converting a time zone is slow.
  const kickoffTimes = new Map(
    [...new Set(matches.map(({ kickoff }) => kickoff))].map(kickoff => [
      kickoff,
      DateTime.fromISO(kickoff, { zone: timeZone }).toFormat('HH:mm'),
    ]),
  );
  return matches.map(match => {
    const events = details.get(match.id)?.events ?? [];
    const goals = events.filter(({ type }) => type === 'goal');
    return {
      match,
      score: { home: match.homeScore, away: match.awayScore },
      kickoffTime: kickoffTimes.get(match.kickoff) ?? '',
      goals: goals.length === match.homeScore + match.awayScore ? goals : [],
      events,
      preMatch: details.get(match.id)?.preMatch ?? null,
      ...readLiveStats(timelines.get(match.id)),
    };
  });
}
