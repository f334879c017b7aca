import { describe, expect, test } from 'vitest';
import { sendSnapshot, sendUpdate } from '../support/feed.js';
import { createUser } from '../support/users.js';
import { buildPredictionsApp, startMatch } from './apiFixtures.js';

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
