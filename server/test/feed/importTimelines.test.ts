import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { importMatches } from '../../src/feed/importMatches.js';
import { readTimelineFile } from '../../src/feed/readTimelineFile.js';
import { feedMatchSchema } from '../../src/feed/schemas.js';
import { createAlert, listTriggers } from '../support/alerts.js';
import { createFeedMatch, createSnapshot } from '../support/feed.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

const MATCH = createFeedMatch({ snapshots: [createSnapshot(10, { goals: 1 })] });
const LINE = JSON.stringify(MATCH);
const UPDATES = [{ source: 'feed', record: feedMatchSchema.parse(MATCH) }];

async function readRows(fileName, content) {
  const directory = await mkdtemp(join(tmpdir(), 'pitchwire-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, fileName), content);
  const rows = [];
  for await (const row of readTimelineFile(join(directory, fileName))) rows.push(row);
  return rows;
}

test('a gzipped file is read', async () => {
  expect(await readRows('matches.ndjson.gz', gzipSync(LINE))).toMatchObject([{ record: { id: 'match-1' } }]);
});

test('a byte order mark, CRLF and empty lines are accepted', async () => {
  const rows = await readRows('matches.ndjson', `\uFEFF${LINE}\r\n\r\n${LINE}\r\n`);

  expect(rows).toMatchObject([
    { lineNumber: 1, record: {} },
    { lineNumber: 3, record: {} },
  ]);
});

test('an invalid line is skipped with its number and cause', async () => {
  const rows = await readRows('matches.ndjson', `{"id":\n${JSON.stringify({ ...MATCH, status: 'over' })}`);

  expect(rows).toEqual([
    { lineNumber: 1, skipReason: expect.stringContaining('Invalid JSON') },
    { lineNumber: 2, skipReason: expect.stringContaining('status') },
  ]);
});

test('a truncated gzip file is an error', async () => {
  await expect(readRows('matches.ndjson.gz', gzipSync(LINE).subarray(0, 50))).rejects.toThrow(
    'unexpected end of file',
  );
});

test('importing twice changes nothing', async () => {
  const { database, clock } = await buildTestApp();
  await importMatches(database, UPDATES, clock.now());

  expect(await importMatches(database, UPDATES, clock.now())).toEqual({ changedCount: 0, unchangedCount: 1 });
});

test('importing a match in play fires no alert', async () => {
  const context = await buildTestApp();
  const user = await createUser(context);
  await createAlert(user);

  await importMatches(context.database, UPDATES, context.clock.now());

  expect(await listTriggers(user)).toEqual([]);
});
