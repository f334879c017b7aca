import { expect } from 'vitest';
import { INGEST_TOKEN } from '../../../bench/support/processes.js';
import { waitUntilFound } from '../../../bench/support/timing.js';
import { systemClock } from '../../../src/clock.js';
import { ANY_GOAL } from '../../support/alerts.js';
import { createFeedMatch, createSnapshot } from '../../support/feed.js';
import { createUser } from '../../support/users.js';

/** The longest that an unsent push may wait after a failure. */
export const RECOVERY_TIMEOUT_MS = 90_000;

export async function callApi(api, token: string, method: string, path: string, body?: object) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const response = await fetch(`${api.url}${path}`, { method, headers, body: JSON.stringify(body) });
  return { status: response.status, body: response.status === 204 ? undefined : await response.json() };
}

/** A user with an alert for any goal, and a device on the push channel `faulty` or `healthy`. */
export async function createSubscriber({ database, apis }, channelName = 'healthy', alertFields = {}) {
  const pushDeviceId = `${channelName}:${crypto.randomUUID()}`;
  const { token } = await createUser({ database, clock: systemClock }, { pushDeviceId });
  const fields = { name: 'Goal', conditions: [ANY_GOAL], ...alertFields };
  const { status, body } = await callApi(apis[0], token, 'POST', '/alerts', fields);
  expect(status).toBe(201);
  return { token, alertId: body.id };
}

export function createMatchIds(count: number): string[] {
  return Array.from({ length: count }, () => crypto.randomUUID());
}

/** Updates in which the home side has one goal. */
export function createGoalUpdates(matchIds: string[], minute: number, overrides = {}) {
  const now = new Date().toISOString();
  const snapshots = [createSnapshot(minute, { goals: 1 })];
  return matchIds.map(id => createFeedMatch({ id, kickoff: now, updatedAt: now, snapshots, ...overrides }));
}

export function postUpdates(api, matches) {
  return callApi(api, INGEST_TOKEN, 'POST', '/ingest/matches', { matches });
}

export async function ingestUpdates(api, matches) {
  expect((await postUpdates(api, matches)).body).toMatchObject({ acceptedCount: matches.length });
}

export async function countRows({ database }, tableAndCondition: string): Promise<number> {
  return (await database.query(`select from ${tableAndCondition}`)).rowCount;
}

export async function waitUntil(description: string, isMet, timeoutMs = RECOVERY_TIMEOUT_MS) {
  await waitUntilFound(description, async () => (await isMet()) || undefined, { timeoutMs, intervalMs: 100 });
}

export function waitForPushState(deployment, state: string, pushCount: number, timeoutMs?: number) {
  const isMet = async () => (await countRows(deployment, `pushes where state = '${state}'`)) === pushCount;
  return waitUntil(`${pushCount} pushes in state=${state}`, isMet, timeoutMs);
}

/** Prints how long `run` takes, for the table in docs/operation.md. */
export async function reportDuration(label: string, run) {
  const startTime = performance.now();
  const result = await run();
  console.info(`${label}: ${((performance.now() - startTime) / 1000).toFixed(1)} s`);
  return result;
}

/** Takes a lock that pauses work in flight at a known point, until `release` is called. */
export async function holdLock(deployment, sql: string, values = []) {
  const client = await deployment.database.connect();
  await client.query('begin');
  await client.query(sql, values);
  const isBlocking = () =>
    countRows(deployment, `pg_stat_activity where ${client.processID} = any(pg_blocking_pids(pid))`);
  return {
    waitUntilBlocking: () => waitUntil('a statement to wait for the lock', isBlocking),
    release: () => client.query('rollback').finally(() => client.release()),
  };
}

/** Starts a backtest of one finished match and pauses it in its worker. */
export async function startPausedBacktest(deployment) {
  const [api] = deployment.apis;
  await ingestUpdates(api, createGoalUpdates(createMatchIds(1), 90, { status: 'finished' }));
  await waitUntil(
    'the prediction refresh, which shares the backtests’ job slots',
    async () => (await countRows(deployment, 'league_models where refreshed_revision < revision')) === 0,
  );
  const { token, alertId } = await createSubscriber(deployment);
  const lock = await holdLock(deployment, 'lock table match_timelines');
  const getDay = (offsetDays: number) =>
    new Date(Date.now() + offsetDays * 86_400_000).toISOString().slice(0, 10);
  const { body } = await callApi(api, token, 'POST', `/alerts/${alertId}/backtest`, {
    from: getDay(-1),
    to: getDay(0),
  });
  const getBacktest = async () => (await callApi(api, token, 'GET', `/backtests/${body.id}`)).body;
  await waitUntil('the backtest to start', async () => (await getBacktest()).status === 'running');
  return { token, lock, getBacktest };
}
