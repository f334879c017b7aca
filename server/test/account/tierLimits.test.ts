import { describe, expect, test } from 'vitest';
import { ANY_GOAL, createAlert } from '../support/alerts.js';
import { sendSnapshot } from '../support/feed.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

const REQUEST_COUNT = 20;
const ALERT = { name: 'Goal', conditions: [ANY_GOAL] };

function sendConcurrently(sendRequest) {
  return Promise.all(Array.from({ length: REQUEST_COUNT }, (_, index) => sendRequest(index)));
}

/** Counts the successes, and checks that every other response is a refusal and not a failure. */
function countAccepted(responses): number {
  const refusals = responses.filter(response => response.statusCode >= 300);
  expect(refusals.filter(response => response.statusCode !== 429).map(response => response.body)).toEqual([]);
  return responses.length - refusals.length;
}

async function createUserWithLiveMatch(tier: string) {
  const context = await buildTestApp();
  await sendSnapshot(context, 10);
  return { context, user: await createUser(context, { tier }) };
}

const getUsage = async user => (await user.request('GET', '/account')).json().usage;

describe('20 concurrent requests', () => {
  test.each([
    ['free', 2],
    ['striker', 10],
  ])('to create alerts on %s leave %i active', async (tier, limit) => {
    const { user } = await createUserWithLiveMatch(tier);

    await sendConcurrently(() => user.request('POST', '/alerts', ALERT));

    expect((await getUsage(user)).activeAlerts).toBe(limit);
  });

  test.each([
    ['free', 2],
    ['striker', 10],
  ])('to activate alerts on %s activate %i', async (tier, limit) => {
    const { user } = await createUserWithLiveMatch(tier);
    const alerts = await sendConcurrently(() => createAlert(user, { active: false }));

    const responses = await sendConcurrently(i =>
      user.request('PATCH', `/alerts/${alerts[i].id}`, { active: true }),
    );

    expect([countAccepted(responses), (await getUsage(user)).activeAlerts]).toEqual([limit, limit]);
  });

  test.each([
    ['free', 1],
    ['striker', 10],
    ['guru', REQUEST_COUNT],
  ])('for a backtest on %s start %i', async (tier, expectedCount) => {
    const { user } = await createUserWithLiveMatch(tier);
    const request = { draft: ALERT, from: '2026-03-01', to: '2026-03-14' };

    const responses = await sendConcurrently(() => user.request('POST', '/backtests', request));

    expect([countAccepted(responses), (await getUsage(user)).backtests]).toEqual([
      expectedCount,
      expectedCount,
    ]);
  });

  test('with a question on free get 3 answers', async () => {
    const { user } = await createUserWithLiveMatch('free');

    const responses = await sendConcurrently(() =>
      user.request('POST', '/matches/match-1/chat', { text: 'Who will win?' }),
    );

    expect([countAccepted(responses), (await getUsage(user)).questions]).toEqual([3, 3]);
  });

  test('to regenerate, repeated after each cooldown, stop at striker’s 5', async () => {
    const { context, user } = await createUserWithLiveMatch('striker');
    const acceptedCounts = [];

    for (let round = 0; round < 6; round++) {
      acceptedCounts.push(
        countAccepted(await sendConcurrently(() => user.request('POST', '/matches/match-1/regenerate'))),
      );
      context.clock.advanceSeconds(120);
    }

    expect(acceptedCounts).toEqual([1, 1, 1, 1, 1, 0]);
  });
});
