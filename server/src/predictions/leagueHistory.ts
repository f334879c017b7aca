import type { Queryable } from '../database/database.js';
import type { StoredMatch } from '../matches/storedMatch.js';
import { FULL_TIME_MINUTE } from '../timeline/matchClock.js';
import { findTimelines } from '../timeline/queries.js';
import { findRegulationFigures, toMatchResult, type MatchResult } from './model/matchResult.js';

export interface LeagueResult extends MatchResult {
  matchId: string;
}

type ResultRow = Pick<
  StoredMatch,
  'id' | 'homeId' | 'awayId' | 'kickoff' | 'minute' | 'homeScore' | 'awayScore' | 'totals' | 'market'
>;

/** The league's finished matches, with regulation-time scores. */
export async function listLeagueResults(database: Queryable, leagueId: string): Promise<LeagueResult[]> {
  const { rows } = await database.query<ResultRow>(
    `select id, home_id as "homeId", away_id as "awayId", kickoff, minute,
            home_score as "homeScore", away_score as "awayScore", totals, market
       from matches where league_id = $1 and status = 'finished'`,
    [leagueId],
  );
  const extraTimeIds = rows.filter(row => (row.minute ?? 0) > FULL_TIME_MINUTE).map(row => row.id);
  const extraTimeTimelines = await findTimelines(database, extraTimeIds);
  return rows.map(({ id, homeId, awayId, kickoff, homeScore, awayScore, totals, market }) => {
    const timeline = extraTimeTimelines.get(id);
    const figures = (timeline && findRegulationFigures(timeline)) ?? {
      goals: { home: homeScore, away: awayScore },
      totals,
    };
    return {
      matchId: id,
      ...toMatchResult({ homeId, awayId, kickoffMs: kickoff.getTime(), market, ...figures }),
    };
  });
}
