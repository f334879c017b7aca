import { expect, test } from 'vitest';
import { importMatches } from '../../src/feed/importMatches.js';
import { feedMatchSchema } from '../../src/feed/schemas.js';
import { parseResults } from '../../src/results/parseResults.js';
import { createFeedMatch, createSnapshot } from '../support/feed.js';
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

/** Imports each update as its own file. Returns the last import's counts and the day's matches. */
async function importInOrder(...updates) {
  const context = await buildTestApp();
  let counts;
  for (const update of updates) {
    counts = await importMatches(context.database, [update], context.clock.now());
    await context.runJobs();
  }
  const user = await createUser(context);
  return { counts, matches: (await user.request('GET', '/matches?date=2026-03-07')).json().matches };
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
