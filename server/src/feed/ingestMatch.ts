import pMap from 'p-map';
import { runInTransaction } from '../database/database.js';
import { isInPlay } from '../matches/storedMatch.js';
import { refreshAfterUpdate, updateMatchPredictions } from '../predictions/matchUpdates.js';
import type { Services } from '../services.js';
import { fireAlerts } from '../triggers/fireAlerts.js';
import { retractTriggers } from '../triggers/retractTriggers.js';
import type { FeedMatch } from './schemas.js';
import { computeMatchChanges, saveChangedMatches, saveChangedTimelines } from './storeMatches.js';
import { deleteSupersededFixtures } from './supersededFixtures.js';

/** Leaves most of the pool's connections to other requests. */
const LEAGUE_CONCURRENCY = 4;

/** Stores one live update and fires the alerts that it meets, in one transaction. */
export async function ingestMatch(services: Services, record: FeedMatch): Promise<void> {
  const { database, clock, activeAlertCache, cooldownCache, matchListCache } = services;
  await activeAlertCache.refresh(database);
  await runInTransaction(database, async transaction => {
    const now = clock.now();
    const [change] = await computeMatchChanges(transaction, [{ source: 'feed', record }], now);
    if (!change) return;
    await saveChangedMatches(transaction, [change]);
    await deleteSupersededFixtures(transaction, [change]);
    await updateMatchPredictions(transaction, change, now);
    await saveChangedTimelines(transaction, [change]);
    await retractTriggers(transaction, change, now);
    await fireAlerts(transaction, services, change, now);
    await refreshAfterUpdate(transaction, change);
  });
  matchListCache.clear();
  if (!isInPlay(record.status)) cooldownCache.removeMatch(record.id);
}

/** A match stays in the group of its first update, even when a later one names another league. */
function groupByLeague(records: FeedMatch[]): FeedMatch[][] {
  const groupsByLeagueId = new Map<string, FeedMatch[]>();
  const leagueIdsByMatchId = new Map<string, string>();
  for (const record of records) {
    const leagueId = leagueIdsByMatchId.get(record.id) ?? record.league.id;
    leagueIdsByMatchId.set(record.id, leagueId);
    groupsByLeagueId.set(leagueId, [...(groupsByLeagueId.get(leagueId) ?? []), record]);
  }
  return [...groupsByLeagueId.values()];
}

/** Leagues run concurrently. One league's updates run in order, because form and ratings read its earlier results. */
export async function ingestMatches(services: Services, records: FeedMatch[]): Promise<void> {
  await pMap(
    groupByLeague(records),
    async leagueRecords => {
      for (const record of leagueRecords) await ingestMatch(services, record);
    },
    { concurrency: LEAGUE_CONCURRENCY },
  );
}
