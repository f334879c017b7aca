import { setImmediate } from 'node:timers/promises';
import { runInTransaction, type Database, type Queryable } from '../database/database.js';
import { lockMatches } from '../feed/storeMatches.js';
import { hasStarted, type StoredMatch } from '../matches/storedMatch.js';
import { packSeries, unpackTimeline } from '../timeline/packing.js';
import { getPackedTimelineSql } from '../timeline/queries.js';
import { listLeagueResults, type LeagueResult } from './leagueHistory.js';
import { markLeagueRefreshed, saveRatings, type LeagueRevision } from './leagueModels.js';
import { createForecast, type Forecast } from './model/forecast.js';
import { getOutcome } from './model/outcomes.js';
import type { Fixture } from './model/ratings.js';
import { walkForward } from './model/walkForward.js';
import { computeWinProbability, MODEL_STAT_NAMES } from './model/winProbability.js';
import { hashPreMatchInput, savePreMatchPredictions, type PreMatchInput } from './preMatchQueries.js';
import { tallyRecord, type RecordEntry } from './record.js';

const BATCH_SIZE = 200;

interface LeagueMatch extends Fixture, Pick<StoredMatch, 'id' | 'status'> {
  homeName: string;
  awayName: string;
  /** Both are null without a stored prediction. */
  isBackfilled: boolean | null;
  forecastHash: string | null;
  lacksWinProbability: boolean;
}

async function listLeagueMatches(database: Queryable, leagueId: string): Promise<LeagueMatch[]> {
  const { rows } = await database.query<LeagueMatch>(
    `select matches.id, status, home_id as "homeId", away_id as "awayId", home.name as "homeName", away.name as "awayName",
            (extract(epoch from kickoff) * 1000)::double precision as "kickoffMs",
            is_backfilled as "isBackfilled", forecast_hash as "forecastHash",
            timelines.match_id is not null and timelines.win_probability is null as "lacksWinProbability"
       from matches
       join teams as home on home.id = home_id
       join teams as away on away.id = away_id
       left join pre_match_predictions as predictions on predictions.match_id = matches.id
       left join match_timelines as timelines on timelines.match_id = matches.id
      where league_id = $1`,
    [leagueId],
  );
  return rows;
}

/** Returns undefined when the stored prediction is frozen or already right. */
function findReplacement(
  match: LeagueMatch,
  forecast: Forecast,
  hasKickedOff: boolean,
): PreMatchInput | undefined {
  if (hasKickedOff && match.isBackfilled === false) return undefined;
  const names = { home: match.homeName, away: match.awayName };
  const input = { matchId: match.id, forecast, names, isBackfilled: hasKickedOff };
  return match.isBackfilled === hasKickedOff && match.forecastHash === hashPreMatchInput(input)
    ? undefined
    : input;
}

async function rewriteWinProbabilities(database: Queryable, matchIds: string[]): Promise<void> {
  const { rows } = await database.query<{ matchId: string; forecast: Forecast; packedTimeline: Buffer }>(
    `select match_id as "matchId", forecast, ${getPackedTimelineSql(MODEL_STAT_NAMES)} as "packedTimeline"
       from match_timelines join pre_match_predictions using (match_id) where match_id = any($1)`,
    [matchIds],
  );
  await database.query(
    `update match_timelines set win_probability = input.win_probability
       from unnest($1::text[], $2::bytea[]) as input (match_id, win_probability)
      where match_timelines.match_id = input.match_id`,
    [
      rows.map(row => row.matchId),
      rows.map(({ forecast, packedTimeline }) =>
        packSeries(computeWinProbability(forecast, unpackTimeline(packedTimeline, MODEL_STAT_NAMES))),
      ),
    ],
  );
}

async function listRecordEntries(
  database: Queryable,
  leagueId: string,
  results: LeagueResult[],
): Promise<RecordEntry[]> {
  const { rows } = await database.query<Omit<RecordEntry, 'outcome' | 'kickoffMs'> & { id: string }>(
    `select matches.id, market, is_backfilled as "isBackfilled", p_home as "pHome", p_draw as "pDraw", p_away as "pAway"
       from matches join pre_match_predictions on match_id = matches.id where league_id = $1`,
    [leagueId],
  );
  const resultsById = new Map(results.map(result => [result.matchId, result]));
  return rows.flatMap(row => {
    const result = resultsById.get(row.id);
    return result ? { ...row, outcome: getOutcome(result.goals), kickoffMs: result.kickoffMs } : [];
  });
}

/**
 * Replays the league's results from the first, so late, corrected and newly imported ones need no special case.
 * Only the predictions and `winProbability` series that change are written.
 */
export async function refreshLeague(database: Database, league: LeagueRevision, now: Date): Promise<void> {
  const results = await listLeagueResults(database, league.leagueId);
  const { forecasts, ratings } = walkForward(results, await listLeagueMatches(database, league.leagueId));
  await saveRatings(database, league, ratings);

  // Latest first, so that upcoming matches do not wait for a long history.
  forecasts.reverse();
  for (let start = 0; start < forecasts.length; start += BATCH_SIZE) {
    const batch = forecasts.slice(start, start + BATCH_SIZE);
    const replacements = batch.flatMap(({ fixture: match, forecast }) => {
      const hasKickedOff = hasStarted(match.status) || match.kickoffMs <= now.getTime();
      const canUseAllResults = !hasKickedOff && (ratings.lastKickoffMs ?? 0) < match.kickoffMs;
      return (
        findReplacement(match, canUseAllResults ? createForecast(ratings, match) : forecast, hasKickedOff) ??
        []
      );
    });
    const incompleteIds = batch.flatMap(({ fixture }) => (fixture.lacksWinProbability ? fixture.id : []));
    const matchIds = [...new Set([...replacements.map(input => input.matchId), ...incompleteIds])];
    if (matchIds.length === 0) {
      await setImmediate();
      continue;
    }
    await runInTransaction(database, async transaction => {
      await lockMatches(transaction, matchIds);
      await savePreMatchPredictions(transaction, replacements, now);
      await rewriteWinProbabilities(transaction, matchIds);
    });
  }
  await markLeagueRefreshed(
    database,
    league,
    tallyRecord(await listRecordEntries(database, league.leagueId, results)),
  );
}
