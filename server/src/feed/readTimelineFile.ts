import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import split from 'split2';
import { describeFields, getIssueFields } from '../http/errors.js';
import { feedMatchSchema, type FeedMatch } from './schemas.js';

const MAX_LINE_LENGTH = 1_000_000;
const GUNZIP_CHUNK_BYTES = 256 * 1024;

/** A record read from a file, or the reason for skipping its line. */
export type FileRow<Record> = { lineNumber: number } & ({ record: Record } | { skipReason: string });

function parseLine(line: string, lineNumber: number): FileRow<FeedMatch> {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch (error) {
    return { lineNumber, skipReason: `Invalid JSON: ${(error as SyntaxError).message}` };
  }
  const { data: record, error } = feedMatchSchema.safeParse(json);
  return error ? { lineNumber, skipReason: describeFields(getIssueFields(error)) } : { lineNumber, record };
}

/** Streams an `.ndjson` or `.ndjson.gz` file, one FeedMatch per line. */
export async function* readTimelineFile(path: string): AsyncGenerator<FileRow<FeedMatch>> {
  const lines = split('\n', { maxLength: MAX_LINE_LENGTH });
  const decoders = path.toLowerCase().endsWith('.gz')
    ? [createGunzip({ chunkSize: GUNZIP_CHUNK_BYTES })]
    : [];
  // A failure destroys `lines` with the error, which the loop below then throws.
  pipeline([createReadStream(path), ...decoders, lines], () => undefined);

  let lineNumber = 0;
  for await (const line of lines as AsyncIterable<string>) {
    lineNumber++;
    const text = line.trim();
    if (text) yield parseLine(text, lineNumber);
  }
}
