import { expect, test } from 'vitest';
import { importMatches } from '../../src/feed/importMatches.js';
import { feedMatchSchema } from '../../src/feed/schemas.js';
import { parseResults } from '../../src/results/parseResults.js';
import { createFeedMatch, createSnapshot, sendUpdate } from '../support/feed.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

const HEADER = 'Div,Date,HomeTeam,AwayTeam,FTHG,FTAG,PSCH,PSCD,PSCA';
const toResultUpdate = (row: string) => ({
  source: 'resultsFile',
  record: parseResults(`${HEADER}\n${row}`)[0].record,
});

const RESULT = toResultUpdate('E0,07/03/2026,Arsenal,Chelsea,2,1,1.9,3.6,4.2');
const FIXTURE = toResultUpdate('E0,07/03/2026,Arsenal,Chelsea,,,2,3.5,4');
const TIMELINE = {
  source: 'feed',
  record: feedMatchSchema.parse(
    createFeedMatch({
      status: 'finished',
      kickoff: '2026-03-07T17:30:00Z',
      homeScore: 2,
      awayScore: 1,
      snapshots: [createSnapshot(90, { goals: 2 }, { goals: 1 })],
    }),
  ),
};

/** Imports each update as its own file. Returns the last import's counts and the matches of 7 March. */
async function importInOrder(...updates) {
  const context = await buildTestApp();
  let counts;
  for (const update of updates) {
    counts = await importMatches(context.database, [update], context.clock.now());
    await context.runJobs();
  }
  const user = await createUser(context);
  const listMatches = async () => (await user.request('GET', '/matches?date=2026-03-07')).json().matches;
  return { context, counts, listMatches, matches: await listMatches() };
}

test('importing a result twice changes nothing', async () => {
  const { counts, matches } = await importInOrder(RESULT, RESULT);
  expect(counts).toEqual({ changedCount: 0, unchangedCount: 1 });
  expect(matches).toHaveLength(1);
});

test.each([
  ['the result first', [RESULT, TIMELINE]],
  ['the timeline first', [TIMELINE, RESULT]],
])('a fixture in a results file and a timeline is one match, with %s', async (_, updates) => {
  expect((await importInOrder(...updates)).matches).toMatchObject([
    { id: 'match-1', kickoff: '2026-03-07T17:30:00.000Z', marketHome: 1.9, prediction: { kind: 'pre' } },
  ]);
});

test.each([
  ['before', [FIXTURE, RESULT]],
  ['after', [RESULT, FIXTURE]],
])('a result replaces the unplayed fixture imported %s it', async (_, updates) => {
  expect((await importInOrder(...updates)).matches).toMatchObject([
    { status: 'finished', homeScore: 2, marketHome: 1.9 },
  ]);
});

const toResultOn = (date: string) => toResultUpdate(`E0,${date},Arsenal,Chelsea,2,1,1.9,3.6,4.2`);

test.each([
  ['weeks later', '21/04/2026'],
  ['three days earlier', '04/03/2026'],
])('a fixture that is played %s leaves its listed day', async (_, date) => {
  expect((await importInOrder(FIXTURE, toResultOn(date))).matches).toEqual([]);
});

test('importing a fixture that was played on another date changes nothing', async () => {
  const { counts, matches } = await importInOrder(toResultOn('21/04/2026'), FIXTURE);

  expect(counts).toEqual({ changedCount: 0, unchangedCount: 1 });
  expect(matches).toEqual([]);
});

test('a fixture leaves its listed day when the feed starts it a week later', async () => {
  const { context, listMatches } = await importInOrder(FIXTURE);

  await sendUpdate(context, { status: 'live', kickoff: '2026-03-14T15:00:00Z' });

  expect(await listMatches()).toEqual([]);
});

test.each([
  ['earlier in the season', '18/10/2025'],
  ['in the next season', '19/09/2026'],
])('a fixture stays when the same teams meet %s', async (_, date) => {
  expect((await importInOrder(FIXTURE, toResultOn(date))).matches).toMatchObject([{ status: 'scheduled' }]);
});

test('a results file does not overwrite a feed update that commits during the import', async () => {
  const { context, listMatches } = await importInOrder(TIMELINE);
  const { database, clock } = context;
  const feedTransaction = await database.connect();
  await feedTransaction.query('begin; update matches set home_score = 3');
  const countBlockedSessions = async () =>
    (
      await database.query('select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))', [
        feedTransaction.processID,
      ])
    ).rowCount;

  const runningImport = importMatches(database, [RESULT], clock.now());
  await expect.poll(countBlockedSessions, { timeout: 10_000 }).toBe(1);
  await feedTransaction.query('commit');
  feedTransaction.release();
  await runningImport;

  context.matchListCache.clear();
  expect(await listMatches()).toMatchObject([{ homeScore: 3, marketHome: 1.9 }]);
});
