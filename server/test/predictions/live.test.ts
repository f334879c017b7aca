import { describe, expect, test } from 'vitest';
import { createAlert, listTriggerMinutes, listTriggers } from '../support/alerts.js';
import { createSnapshot, sendSnapshot, sendUpdate } from '../support/feed.js';
import { startMatch, UPCOMING } from './apiFixtures.js';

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
