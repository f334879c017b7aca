import { expect, test } from 'vitest';
import { createUser } from '../support/users.js';
import { CHAT_URL, createMatchAt, startChat } from './support.js';

const startFreeChat = () => startChat(createMatchAt(70), 'free');

test('the history holds each question before its answer', async () => {
  const { ask, getChat } = await startChat();
  const reply = await ask('score?');

  expect((await getChat()).messages).toMatchObject([
    { role: 'user', text: 'score?' },
    { role: 'ai', text: reply.text, topic: 'score' },
  ]);
});

test('another user does not see the history', async () => {
  const { context, ask } = await startChat();
  await ask('score?');
  const otherUser = await createUser(context);

  expect((await otherUser.request('GET', CHAT_URL)).json().messages).toEqual([]);
});

test('an answer uses one question', async () => {
  const { ask } = await startFreeChat();

  expect((await ask('score?')).quota).toMatchObject({ limit: 3, remainingCount: 2 });
});

test.each([
  ['should I bet on arsenal', 'betting'],
  ['give me a recipe for soup', 'offTopic'],
  ['who is the referee', 'unavailable'],
])('"%s" is declined as %s and uses no quota', async (text, topic) => {
  const { ask } = await startFreeChat();

  expect(await ask(text)).toMatchObject({ topic, isCharged: false, quota: { remainingCount: 3 } });
});

test('concurrent questions do not pass the quota', async () => {
  const { postQuestion } = await startFreeChat();

  const responses = await Promise.all(Array.from({ length: 6 }, () => postQuestion('score?')));

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 200, 200, 429, 429, 429]);
});

test('the quota resets at 00:00 UTC', async () => {
  const { context, ask, getChat } = await startFreeChat();
  await ask('score?');

  context.clock.setTime('2026-03-15T00:00:00Z');

  expect((await getChat()).quota.remainingCount).toBe(3);
});

test('a model failure is a 503 that is neither charged nor stored', async () => {
  const { context, postQuestion, getChat } = await startFreeChat();
  await context.database.query(`update pre_match_predictions set forecast = '{}'`);

  const response = await postQuestion('who will win');

  expect([response.statusCode, response.json().message]).toEqual([503, 'Guru is busy, try again']);
  expect(await getChat()).toMatchObject({ messages: [], quota: { remainingCount: 3 } });
});

test.each(['', ' ', 'a'.repeat(501), 'score\0'])('rejects invalid text %#', async text => {
  const { postQuestion } = await startChat();

  expect((await postQuestion(text)).statusCode).toBe(400);
});

test('an unknown match is a 404', async () => {
  const { user } = await startChat();

  expect((await user.request('POST', '/matches/unknown/chat', { text: 'score?' })).statusCode).toBe(404);
});

test('a reported answer is marked in the history', async () => {
  const { user, ask, getChat } = await startChat();
  const { messages } = await ask('score?');

  await user.request('POST', `/chat-messages/${messages[1].id}/report`, { reason: 'wrong' });

  expect((await getChat()).messages[1].isReported).toBe(true);
});

test('another user’s answer cannot be reported', async () => {
  const { context, ask } = await startChat();
  const { messages } = await ask('score?');
  const otherUser = await createUser(context);

  const response = await otherUser.request('POST', `/chat-messages/${messages[1].id}/report`, {
    reason: 'wrong',
  });

  expect(response.statusCode).toBe(404);
});

test('the suggestions name the trailing team', async () => {
  const { getChat } = await startChat();

  expect((await getChat()).suggestedQuestions).toContain('Can Arsenal come back?');
});

test.each([
  ['scheduled', { status: 'scheduled', market: { home: 2, draw: 4, away: 4 } }],
  ['live', createMatchAt(70)],
  ['half-time', { ...createMatchAt(45), status: 'ht' }],
  ['finished', { ...createMatchAt(90), status: 'finished' }],
])('every first suggestion for a %s match is answered', async (_state, match) => {
  const { ask, getChat } = await startChat(match);

  for (const text of (await getChat()).suggestedQuestions) {
    expect(await ask(text), text).toMatchObject({ isCharged: true });
  }
});
