import { Readable } from 'node:stream';
import { runInTransaction, type Database } from '../database/database.js';
import { refreshAfterImport } from '../predictions/matchUpdates.js';
import type { MatchUpdate } from './matchUpdate.js';
import { computeMatchChanges, saveChangedMatches, saveChangedTimelines } from './storeMatches.js';
import { deleteSupersededFixtures } from './supersededFixtures.js';

const BATCH_SIZE = 100;

type Updates = AsyncIterable<MatchUpdate> | Iterable<MatchUpdate>;

export interface ImportProgress {
  changedCount: number;
  unchangedCount: number;
}

async function importBatch(database: Database, updates: MatchUpdate[], now: Date): Promise<number> {
  return runInTransaction(database, async transaction => {
    const changes = await computeMatchChanges(transaction, updates, now);
    await saveChangedMatches(transaction, changes);
    await saveChangedTimelines(transaction, changes);
    const deletedIds = await deleteSupersededFixtures(transaction, changes);
    const keptChanges = changes.filter(({ current }) => !deletedIds.has(current.match.id));
    await refreshAfterImport(transaction, keptChanges);
    return keptChanges.length;
  });
}

async function* groupIntoBatches(updates: Updates): AsyncGenerator<MatchUpdate[]> {
  let batch: MatchUpdate[] = [];
  for await (const update of updates) {
    batch.push(update);
    if (batch.length < BATCH_SIZE) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/** Stores history in batches, in flat memory. It fires no alerts. */
export async function importMatches(
  database: Database,
  updates: Updates,
  now: Date,
  onProgress?: (progress: ImportProgress) => void,
): Promise<ImportProgress> {
  const progress = { changedCount: 0, unchangedCount: 0 };
  // The stream reads the next batch while PostgreSQL stores this one.
  const batches: AsyncIterable<MatchUpdate[]> = Readable.from(groupIntoBatches(updates), {
    highWaterMark: 1,
  });
  for await (const batch of batches) {
    const changedCount = await importBatch(database, batch, now);
    progress.changedCount += changedCount;
    progress.unchangedCount += batch.length - changedCount;
    onProgress?.(progress);
  }
  return progress;
}
