import { runInTransaction } from '../database/database.js';
import { refreshAfterUpdate, updateMatchPredictions } from '../predictions/matchUpdates.js';
import type { Services } from '../services.js';
import { fireAlerts } from '../triggers/fireAlerts.js';
import { retractTriggers } from '../triggers/retractTriggers.js';
import type { FeedMatch } from './schemas.js';
import { computeMatchChanges, saveChangedMatches, saveChangedTimelines } from './storeMatches.js';

/** Stores one live update and fires the alerts that it meets, in one transaction. */
export async function ingestMatch({ database, clock }: Services, record: FeedMatch): Promise<void> {
  await runInTransaction(database, async transaction => {
    const now = clock.now();
    const [change] = await computeMatchChanges(transaction, [{ source: 'feed', record }], now);
    if (!change) return;
    await saveChangedMatches(transaction, [change]);
    await updateMatchPredictions(transaction, change, now);
    await saveChangedTimelines(transaction, [change]);
    await retractTriggers(transaction, change, now);
    await fireAlerts(transaction, change, now);
    await refreshAfterUpdate(transaction, change);
  });
}
