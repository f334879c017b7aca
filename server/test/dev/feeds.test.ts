import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createFeed } from '../../dev/createFeed.js';
import { parseFeedOptions } from '../../dev/options.js';
import { generateMatches } from '../../dev/simulator/simulateMatch.js';
import { loadSimulatorState, saveSyncedUntil } from '../../dev/simulator/state.js';
import { importMatches } from '../../src/feed/importMatches.js';
import { sendUpdate } from '../support/feed.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

const pastKickoff = new Date('2017-08-11T18:45:00Z');
const [playedMatch] = generateMatches({ seed: 'replay', count: 1, from: pastKickoff, to: pastKickoff });

async function setUpServer() {
  const context = await buildTestApp();
  await context.database.query('drop table if exists simulator_state');
  const user = await createUser(context);
  const listMatches = async () => (await user.request('GET', '/matches')).json().matches;
  const listTriggers = async () => (await user.request('GET', '/triggers')).json().triggers;
  const createAlert = (minuteFrom: number) =>
    user.request('POST', '/alerts', {
      name: 'Any match',
      active: true,
      minuteFrom,
      conditions: [{ metric: 'goals', side: 'total', op: 'gte', value: 0 }],
    });
  return { ...context, context, listMatches, listTriggers, createAlert };
}

/** A simulated database that was last synced an hour ago, so that the history import is skipped. */
async function markAsSimulated({ database, clock }) {
  await loadSimulatorState(database, clock.now());
  await saveSyncedUntil(database, new Date(clock.now().getTime() - 3_600_000));
}

async function writeTimelineFile(matches: object[]) {
  const directory = await mkdtemp(join(tmpdir(), 'pitchwire-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'timelines.ndjson');
  await writeFile(path, matches.map(match => JSON.stringify(match)).join('\n'));
  return path;
}

test('the simulator starts with live, upcoming and finished matches', async () => {
  const { context, services, listMatches } = await setUpServer();
  await markAsSimulated(context);

  await createFeed(services, { mode: 'simulator' });

  expect(new Set((await listMatches()).map(match => match.group))).toEqual(
    new Set(['live', 'upcoming', 'finished']),
  );
});

test('the simulator’s live updates fire alerts', async () => {
  const { context, services, clock, createAlert, listTriggers } = await setUpServer();
  await markAsSimulated(context);
  const feed = await createFeed(services, { mode: 'simulator' });
  await createAlert(0);

  clock.advanceSeconds(60);
  await feed.advanceTo(clock.now());

  expect(await listTriggers()).not.toEqual([]);
});

async function resumeSimulatorAfterThreeDays() {
  const server = await setUpServer();
  const { context, services, clock, createAlert } = server;
  await markAsSimulated(context);
  const feed = await createFeed(services, { mode: 'simulator' });
  await createAlert(0);

  clock.advanceSeconds(3 * 86_400);
  await feed.advanceTo(clock.now());
  return server;
}

test('after a pause of days, the simulator finishes the missed matches', async () => {
  const { database, clock } = await resumeSimulatorAfterThreeDays();

  const { rows } = await database.query(
    `select distinct status from matches where kickoff < $1::timestamptz - interval '3 hours'`,
    [clock.now()],
  );
  expect(rows.map(row => row.status).sort()).toEqual(['finished', 'postponed']);
});

test('the matches missed in a pause fire no alerts', async () => {
  const { listTriggers } = await resumeSimulatorAfterThreeDays();

  expect(await listTriggers()).toEqual([]);
});

test('the simulator adds nothing to a database of real matches', async () => {
  const { context, services, listMatches } = await setUpServer();
  await sendUpdate(context);

  await createFeed(services, { mode: 'simulator' });

  expect(await listMatches()).toHaveLength(1);
});

test('imported matches have their predictions once the server has started', async () => {
  const { services, database, clock, listMatches } = await setUpServer();
  clock.setTime(playedMatch.kickoff);
  await importMatches(database, [{ source: 'feed', record: playedMatch }], clock.now());

  await createFeed(services, { mode: 'none' });

  expect(await listMatches()).toMatchObject([{ prediction: { kind: 'pre' } }]);
});

test('a replay refuses a simulated database', async () => {
  const { context, services } = await setUpServer();
  await markAsSimulated(context);
  const path = await writeTimelineFile([playedMatch]);

  await expect(createFeed(services, { mode: 'replay', path, speed: 1 })).rejects.toThrow('simulated matches');
});

test('a replay plays a match today, under a new id, to its final score', async () => {
  const { services, clock, listMatches } = await setUpServer();
  const feed = await createFeed(services, {
    mode: 'replay',
    path: await writeTimelineFile([playedMatch]),
    speed: 60,
  });
  const kickoff = clock.now().toISOString();

  await feed.advanceTo(clock.now());
  clock.advanceSeconds(130);
  await feed.advanceTo(clock.now());

  const { homeScore, awayScore } = playedMatch;
  expect(await listMatches()).toMatchObject([
    { id: expect.stringMatching(/^replay-/), kickoff, status: 'finished', homeScore, awayScore },
  ]);
});

test('a fast replay still fires an alert at its exact minute', async () => {
  const { services, clock, createAlert, listTriggers } = await setUpServer();
  const feed = await createFeed(services, {
    mode: 'replay',
    path: await writeTimelineFile([playedMatch]),
    speed: 600,
  });
  await createAlert(17);

  await feed.advanceTo(clock.now());
  clock.advanceSeconds(3);
  await feed.advanceTo(clock.now());

  expect(await listTriggers()).toMatchObject([{ minute: 17 }]);
});

test.each([
  [['--speed', '2'], '--speed requires --replay'],
  [['--replay', 'file.ndjson', '--speed', 'fast'], '--speed must be a number'],
  [['--simulator'], 'Unknown option'],
])('rejects the arguments %j', (args, message) => {
  expect(() => parseFeedOptions(args)).toThrow(message);
});
