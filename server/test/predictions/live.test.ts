import { describe, expect, test } from 'vitest';
import { createAlert, listTriggerMinutes, listTriggers } from '../support/alerts.js';
import { createSnapshot, sendSnapshot, sendUpdate } from '../support/feed.js';
import { createUser } from '../support/users.js';
import { buildPredictionsApp, UPCOMING } from './apiFixtures.js';

async function startMatch(tier?: string) {
  const app = await buildPredictionsApp(tier);
  await sendSnapshot(app.context, 1);
  return app;
}

describe('the shared live prediction', () => {
  test('is made at kickoff and kept while nothing happens', async () => {
    const { context, getPredictions } = await startMatch('free');
    await sendSnapshot(context, 20, { shotsOn: 4 });
    expect((await getPredictions()).live).toMatchObject({ kind: 'live', cause: 'kickoff', minute: 1 });
  });

  test.each([
    ['goal', { snapshots: [createSnapshot(45, { goals: 1 })] }],
    ['redCard', { snapshots: [createSnapshot(45, {}, { red: 1 })] }],
    ['halfTime', { status: 'ht', snapshots: [createSnapshot(45)] }],
  ])('is refreshed for the cause %s', async (cause, update) => {
    const { context, getPredictions } = await startMatch();
    await sendUpdate(context, update);
    expect((await getPredictions()).live).toMatchObject({ cause, minute: 45 });
  });

  test('is refreshed when a goal is cancelled', async () => {
    const { context, getPredictions } = await startMatch();
    await sendSnapshot(context, 30, { goals: 1 });
    await sendSnapshot(context, 32);
    expect((await getPredictions()).live).toMatchObject({ minute: 32, current: { homeScore: 0 } });
  });

  test('keeps the regulation result in extra time', async () => {
    const { context, getPredictions } = await startMatch();
    await sendSnapshot(context, '90+4');
    await sendSnapshot(context, 100, { goals: 1 });
    expect((await getPredictions()).live).toMatchObject({ cause: 'extraTime', pDraw: 1, projScore: '0-0' });
  });

  test('works for a feed that sends only scores', async () => {
    const { context, getPredictions } = await startMatch();
    context.clock.advanceSeconds(30 * 60);
    await sendUpdate(context, { id: 'scores-only', homeScore: 0, awayScore: 2 });
    expect((await getPredictions('scores-only')).live).toMatchObject({
      minute: 30,
      likeliestOutcome: 'away',
    });
  });

  test('is the prediction on the match list', async () => {
    const { context, user } = await startMatch();
    await sendSnapshot(context, 70, {}, { goals: 1 });
    expect((await user.request('GET', '/matches')).json().matches[0].prediction).toMatchObject({
      kind: 'live',
      likeliestOutcome: 'away',
    });
  });

  test('is dropped when a postponed match is rescheduled', async () => {
    const { context, getPredictions } = await startMatch();
    await sendUpdate(context, { status: 'postponed' });
    await sendUpdate(context, UPCOMING);
    await sendSnapshot(context, 2);
    expect((await getPredictions()).live).toMatchObject({ cause: 'kickoff', minute: 2 });
  });
});

test('the history runs from the pre-match prediction to the latest live one', async () => {
  const { context, getPredictions } = await startMatch();
  await sendSnapshot(context, '45+2');
  await sendSnapshot(context, 50, { goals: 1 });
  await sendSnapshot(context, 60, { goals: 1 });
  const { pre, live, history } = await getPredictions();
  expect(history).toMatchObject([
    { minute: 0, pHome: pre.pHome },
    { minute: 1 },
    { minute: 45, addedMinute: 2 },
    { minute: 50, playingMinute: 52, homeScore: 1, pHome: live.pHome },
  ]);
});

describe('a winProbability alert', () => {
  const conditions = [{ metric: 'winProbability', side: 'away', op: 'gte', value: 70 }];

  test('fires on the update that raises the probability', async () => {
    const { context, user } = await startMatch();
    await createAlert(user, { conditions });
    await sendSnapshot(context, 79);
    await sendSnapshot(context, 80, {}, { goals: 1 });
    expect(await listTriggerMinutes(user)).toEqual([80]);
  });

  test('is retracted with the goal that fired it', async () => {
    const { context, user } = await startMatch();
    await createAlert(user, { conditions });
    await sendSnapshot(context, 80, {}, { goals: 1 });
    await sendSnapshot(context, 82);
    expect(await listTriggers(user)).toMatchObject([{ isRetracted: true }]);
  });
});

describe('regeneration', () => {
  test('predicts from the newest snapshot, for that user only', async () => {
    const { context, regenerate, getPredictions } = await startMatch();
    await sendSnapshot(context, 30, { corners: 6 });
    expect((await regenerate()).json().live).toMatchObject({
      cause: 'regeneration',
      minute: 30,
      current: { corners: 6 },
    });
    expect((await getPredictions('match-1', await createUser(context))).live.minute).toBe(1);
  });

  test('counts in the account’s usage, by match', async () => {
    const { user, regenerate } = await startMatch();
    await regenerate();
    expect((await user.request('GET', '/account')).json().usage.regenerations).toEqual({ 'match-1': 1 });
  });

  test('is superseded by a later shared prediction', async () => {
    const { context, regenerate, getPredictions } = await startMatch();
    await regenerate();
    await sendSnapshot(context, 30, { goals: 1 });
    expect((await getPredictions()).live.cause).toBe('goal');
  });

  async function regenerateAndWait(seconds: number) {
    const app = await startMatch();
    await app.regenerate();
    app.context.clock.advanceSeconds(seconds);
    return app;
  }

  test('is refused for 2 minutes, with a countdown', async () => {
    const { regenerate } = await regenerateAndWait(119);
    const response = await regenerate();
    expect([response.statusCode, response.json()]).toMatchObject([
      429,
      { code: 'regeneration_cooldown', retryAfterSeconds: 1 },
    ]);
  });

  test('reports its cooldown with the predictions', async () => {
    const { getPredictions } = await regenerateAndWait(119);
    expect((await getPredictions()).regeneration).toMatchObject({
      state: 'cooldown',
      usedCount: 1,
      retryAfterSeconds: 1,
    });
  });

  test('is accepted again after 2 minutes', async () => {
    const { regenerate } = await regenerateAndWait(120);
    expect((await regenerate()).statusCode).toBe(200);
  });

  test('accepts one of several concurrent requests', async () => {
    const { regenerate } = await startMatch();
    const responses = await Promise.all(Array.from({ length: 6 }, () => regenerate()));
    expect(responses.map(response => response.statusCode).sort()).toEqual([200, 429, 429, 429, 429, 429]);
  });

  test.each([
    ['free', 0, 'locked'],
    ['striker', 5, 'limitReached'],
    ['guru', 20, 'limitReached'],
  ])('the %s tier has %i per match', async (tier, limit, state) => {
    const { context, regenerate, getPredictions } = await startMatch(tier);
    for (let count = 0; count < limit; count++) {
      expect((await regenerate()).statusCode).toBe(200);
      context.clock.advanceSeconds(120);
    }
    const response = await regenerate();
    expect([response.statusCode, response.json()]).toMatchObject([
      429,
      { code: 'quota_exceeded', limit: 'regenerations' },
    ]);
    expect((await getPredictions()).regeneration).toMatchObject({ state, limit, usedCount: limit });
  });

  test('counts each match separately', async () => {
    const { context, regenerate } = await startMatch();
    await sendUpdate(context, { id: 'match-2' });
    await regenerate();
    expect((await regenerate('match-2')).json().regeneration.usedCount).toBe(1);
  });

  test.each([
    ['ht', 200],
    ['finished', 409],
    ['abandoned', 409],
    ['scheduled', 409],
  ])('with status %s answers %i', async (status, statusCode) => {
    const { context, regenerate } = await buildPredictionsApp();
    await sendUpdate(context, { status });
    expect((await regenerate()).statusCode).toBe(statusCode);
  });

  test('of an unknown match answers 404', async () => {
    const { regenerate } = await buildPredictionsApp();
    expect((await regenerate('unknown')).statusCode).toBe(404);
  });
});
