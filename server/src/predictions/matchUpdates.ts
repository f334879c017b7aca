import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../database/database.js';
import type { MatchChange } from '../feed/matchUpdate.js';
import { hasStarted, isInPlay, type StoredMatch } from '../matches/storedMatch.js';
import { FULL_TIME_MINUTE } from '../timeline/matchClock.js';
import { createPrediction } from './createPrediction.js';
import { getCurrentState } from './currentState.js';
import type { TeamNames } from './factors.js';
import { forecastFixture, markLeaguesStale } from './leagueModels.js';
import { findSharedState, insertLivePrediction } from './liveQueries.js';
import type { Forecast } from './model/forecast.js';
import type { MatchState } from './model/matchState.js';
import type { SidePair } from './model/outcomes.js';
import { computeWinProbability } from './model/winProbability.js';
import {
  findPreMatchPrediction,
  freezePreMatchPrediction,
  savePreMatchPredictions,
} from './preMatchQueries.js';
import type { Prediction } from './schemas.js';

function getTeamNames({ update }: MatchChange): TeamNames {
  return { home: update.record.home.name, away: update.record.away.name };
}

/** Undefined for a match that is first seen when it is over: the refresh job backfills its prediction. */
async function ensureForecast(
  transaction: Transaction,
  change: MatchChange,
  now: Date,
): Promise<Forecast | undefined> {
  const { id: matchId, leagueId, homeId, awayId, kickoff, status } = change.current.match;
  const stored = await findPreMatchPrediction(transaction, matchId);
  if (stored) {
    if (stored.prediction.cause === 'backfill' && isInPlay(status))
      await freezePreMatchPrediction(transaction, matchId);
    return stored.forecast;
  }
  if (hasStarted(status) && !isInPlay(status)) return undefined;
  const forecast = await forecastFixture(transaction, leagueId, {
    homeId,
    awayId,
    kickoffMs: kickoff.getTime(),
  });
  const isBackfilled = !isInPlay(status) && kickoff <= now;
  await savePreMatchPredictions(
    transaction,
    [{ matchId, forecast, names: getTeamNames(change), isBackfilled }],
    now,
  );
  return forecast;
}

function arePairsEqual(first: SidePair | null, second: SidePair | null): boolean {
  return (first?.home ?? 0) === (second?.home ?? 0) && (first?.away ?? 0) === (second?.away ?? 0);
}

function findRefreshCause(
  { previous, current }: MatchChange,
  state: MatchState,
  sharedState: MatchState | undefined,
): Prediction['cause'] | undefined {
  if (!sharedState) return 'kickoff';
  if (!arePairsEqual(state.score, sharedState.score)) return 'goal';
  if (state.redCards && !arePairsEqual(state.redCards, sharedState.redCards)) return 'redCard';
  if (current.match.hasReachedHalfTime && !previous?.match.hasReachedHalfTime) return 'halfTime';
  if (state.minute > FULL_TIME_MINUTE && sharedState.minute <= FULL_TIME_MINUTE) return 'extraTime';
  return undefined;
}

async function refreshSharedPrediction(
  transaction: Transaction,
  change: MatchChange,
  forecast: Forecast,
  now: Date,
) {
  const { match, timeline } = change.current;
  const state = getCurrentState(match, timeline);
  const cause = findRefreshCause(change, state, await findSharedState(transaction, match.id));
  if (!cause) return;
  const content = createPrediction(forecast, state, getTeamNames(change));
  await insertLivePrediction(transaction, { matchId: match.id, userId: null, cause, state, content }, now);
}

/** Stores the predictions that a feed update calls for, and sets `winProbability` on its unsaved timeline. */
export async function updateMatchPredictions(
  transaction: Transaction,
  change: MatchChange,
  now: Date,
): Promise<void> {
  const { current } = change;
  const forecast = await ensureForecast(transaction, change, now);
  if (!forecast) return;
  if (current.timeline)
    current.timeline.stats.winProbability = computeWinProbability(forecast, current.timeline);
  if (isInPlay(current.match.status)) await refreshSharedPrediction(transaction, change, forecast, now);
}

/** The fields of a match that ratings and pre-match predictions depend on. */
function getModelInputs(match: StoredMatch): unknown[] {
  const fixture = [match.leagueId, match.homeId, match.awayId, match.kickoff];
  if (match.status !== 'finished') return fixture;
  return [...fixture, match.homeScore, match.awayScore, match.totals, match.market];
}

function listLeagueIds(changes: MatchChange[]): string[] {
  return changes.flatMap(({ previous, current }) => [
    current.match.leagueId,
    previous?.match.leagueId ?? current.match.leagueId,
  ]);
}

/** Schedules a refresh after a feed update that finishes, corrects or moves a match. */
export async function refreshAfterUpdate(transaction: Transaction, change: MatchChange): Promise<void> {
  const { previous, current } = change;
  const isRelevant = previous
    ? !isDeepStrictEqual(getModelInputs(previous.match), getModelInputs(current.match))
    : current.match.status === 'finished';
  if (isRelevant) await markLeaguesStale(transaction, listLeagueIds([change]));
}

/** Schedules the refresh that gives imported matches their predictions and `winProbability`. */
export async function refreshAfterImport(transaction: Transaction, changes: MatchChange[]): Promise<void> {
  await markLeaguesStale(transaction, listLeagueIds(changes));
}
