import type { Queryable } from '../database/database.js';
import { NotFoundError } from '../http/errors.js';
import { findTimelines } from '../timeline/queries.js';
import { findLeagueSeason, listSeasonMatches, listTeams } from './queries.js';
import { rankTeams } from './rankTeams.js';
import type { LeagueTable } from './schemas.js';
import { computeTeamMetrics } from './teamMetrics.js';

/** Their leagues rank by head-to-head first. Used when the source states no tie-break, as in a results file. */
const HEAD_TO_HEAD_COUNTRIES = new Set(['Greece', 'Italy', 'Portugal', 'Spain', 'Turkey']);

/** The table of `season`, by default the current one. Throws NotFoundError for an unknown league. */
export async function getLeagueTable(
  database: Queryable,
  query: { leagueId: string; season?: string },
  now: Date,
): Promise<LeagueTable> {
  const { leagueId } = query;
  const leagueSeason = await findLeagueSeason(database, leagueId, query.season);
  if (!leagueSeason) throw new NotFoundError(`No league with id=${leagueId}`);
  const { name, country, season, zones, pointsAdjustments } = leagueSeason;
  const tieBreak =
    leagueSeason.tieBreak ?? (HEAD_TO_HEAD_COUNTRIES.has(country) ? 'headToHead' : 'goalDifference');

  const matches = await listSeasonMatches(database, leagueId, season, now);
  const results = matches.filter(({ status }) => status === 'finished');
  const liveMatches = matches.filter(({ isLive }) => isLive);
  const teams = await listTeams(database, [
    ...new Set(matches.flatMap(({ homeId, awayId }) => [homeId, awayId])),
  ]);
  const timelines = await findTimelines(
    database,
    results.map(({ id }) => id),
    ['pressure'],
  );

  const standings = rankTeams(teams, results, { tieBreak, pointsAdjustments }).map(row => ({
    ...row,
    leagueId,
    season,
    metrics: computeTeamMetrics(row.teamId, results, timelines),
    liveMatchId: liveMatches.find(({ homeId, awayId }) => [homeId, awayId].includes(row.teamId))?.id ?? null,
  }));
  return { league: { id: leagueId, name, country }, season, tieBreak, zones, standings };
}
