import { runInTransaction, type Database } from '../database/database.js';
import { refreshAfterImport } from '../predictions/matchUpdates.js';
import type { MatchUpdate } from './matchUpdate.js';
import { computeMatchChanges, saveChangedMatches, saveChangedTimelines } from './storeMatches.js';

const BATCH_SIZE = 200;

export interface ImportProgress {
  changedCount: number;
  unchangedCount: number;
}

async function importBatch(database: Database, updates: MatchUpdate[], now: Date): Promise<number> {
  return runInTransaction(database, async transaction => {
    const changes = await computeMatchChanges(transaction, updates, now);
    await saveChangedMatches(transaction, changes);
    await saveChangedTimelines(transaction, changes);
    await refreshAfterImport(transaction, changes);
    return changes.length;
  });
}

/** Stores history in batches, in flat memory. It fires no alerts. */
export async function importMatches(
  database: Database,
  updates: AsyncIterable<MatchUpdate> | Iterable<MatchUpdate>,
  now: Date,
  onProgress?: (progress: ImportProgress) => void,
): Promise<ImportProgress> {
  const progress = { changedCount: 0, unchangedCount: 0 };
  let batch: MatchUpdate[] = [];

  async function flushBatch(): Promise<void> {
    const changedCount = await importBatch(database, batch, now);
    progress.changedCount += changedCount;
    progress.unchangedCount += batch.length - changedCount;
    batch = [];
    onProgress?.(progress);
  }

  for await (const update of updates) {
    batch.push(update);
    if (batch.length === BATCH_SIZE) await flushBatch();
  }
  if (batch.length > 0) await flushBatch();
  return progress;
}
