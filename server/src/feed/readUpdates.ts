import { readFile } from 'node:fs/promises';
import { parseResults } from '../results/parseResults.js';
import type { MatchUpdate } from './matchUpdate.js';
import { readTimelineFile, type FileRow } from './readTimelineFile.js';

/** Reads a timeline file or a results file, according to its extension. */
export async function* readUpdates(path: string): AsyncGenerator<FileRow<MatchUpdate>> {
  if (/\.ndjson(\.gz)?$/i.test(path)) {
    for await (const row of readTimelineFile(path)) {
      yield 'record' in row ? { ...row, record: { source: 'feed', record: row.record } } : row;
    }
  } else if (/\.csv$/i.test(path)) {
    for (const row of parseResults(await readFile(path, 'utf8'))) {
      yield 'record' in row ? { ...row, record: { source: 'resultsFile', record: row.record } } : row;
    }
  } else {
    throw new Error('Unsupported file type: expected .ndjson, .ndjson.gz or .csv');
  }
}
