import { databaseConfigSchema, parseConfig } from '../config.js';
import { createDatabase, type Database } from '../database/database.js';
import { importMatches, type ImportProgress } from '../feed/importMatches.js';
import type { MatchUpdate } from '../feed/matchUpdate.js';
import { readUpdates } from '../feed/readUpdates.js';
import { createLogger } from '../logger.js';
import { resolveArgumentPath, runCommand } from './runCommand.js';

const PROGRESS_INTERVAL = 2000;

interface FileResult extends ImportProgress {
  skippedCount: number;
}

function describeResult({ changedCount, unchangedCount, skippedCount }: FileResult): string {
  const importedCount = changedCount + unchangedCount;
  return `${importedCount} imported (${unchangedCount} already up to date), ${skippedCount} skipped`;
}

/** A file that fails part-way keeps, and counts, the batches stored before the failure. */
async function importFile(database: Database, fileName: string): Promise<FileResult> {
  const result: FileResult = { changedCount: 0, unchangedCount: 0, skippedCount: 0 };
  async function* readValidUpdates(): AsyncGenerator<MatchUpdate> {
    for await (const row of readUpdates(resolveArgumentPath(fileName))) {
      if ('record' in row) {
        yield row.record;
      } else {
        result.skippedCount++;
        console.log(`${fileName}: line ${row.lineNumber} skipped: ${row.skipReason}`);
      }
    }
  }
  function reportProgress(progress: ImportProgress): void {
    Object.assign(result, progress);
    const rowCount = progress.changedCount + progress.unchangedCount;
    if (rowCount % PROGRESS_INTERVAL === 0) console.log(`${fileName}: ${rowCount} matches so far`);
  }
  try {
    await importMatches(database, readValidUpdates(), new Date(), reportProgress);
  } catch (error) {
    console.error(`${fileName}: failed: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
  return result;
}

await runCommand(async () => {
  const fileNames = process.argv.slice(2);
  if (fileNames.length === 0) throw new Error('Usage: import FILE... (.ndjson, .ndjson.gz or .csv)');
  const config = parseConfig(databaseConfigSchema, process.env);
  const database = createDatabase(config.DATABASE_URL, createLogger(config.LOG_LEVEL));
  await database.query('select from matches limit 0');

  const total: FileResult = { changedCount: 0, unchangedCount: 0, skippedCount: 0 };
  for (const fileName of fileNames) {
    const result = await importFile(database, fileName);
    console.log(`${fileName}: ${describeResult(result)}`);
    total.changedCount += result.changedCount;
    total.unchangedCount += result.unchangedCount;
    total.skippedCount += result.skippedCount;
  }
  console.log(`Total: ${describeResult(total)}`);
  await database.end();
});
