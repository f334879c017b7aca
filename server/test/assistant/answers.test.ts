import { expect, test } from 'vitest';
import { composeAnswer } from '../../src/assistant/answers/composeAnswer.js';
import { loadAnswerContext } from '../../src/assistant/answers/context.js';
import { parseQuestion } from '../../src/assistant/questions/parseQuestion.js';
import trainingQuestions from '../../src/assistant/questions/trainingQuestions.json' with { type: 'json' };
import { getMatchRecord } from '../../src/matches/queries.js';
import { createSnapshot, sendUpdate } from '../support/feed.js';
import { createMatchAt, startChat } from './support.js';

const readBoldPercent = (text: string) => Number(/\*\*(\d+)%/.exec(text)[1]);

function sendResult(context, id: string, homeScore: number, awayScore: number) {
  return sendUpdate(context, {
    id,
    status: 'finished',
    kickoff: '2026-01-10T15:00:00Z',
    homeScore,
    awayScore,
  });
}

test.each([
  ['what’s the score', 'Chelsea lead **1–0** in the 70th minute.'],
  ['how long is left', '**20 minutes** of the second half'],
  ['who scored', '**C. Palmer** scored a penalty for Chelsea in the 20th minute.'],
  ['who was sent off', '**M. Caicedo** of Chelsea was sent off in the 55th minute.'],
  ['who replaced Martinelli', '**L. Trossard for G. Martinelli**'],
  ['arsenal corners', 'Arsenal have won **7 corners**'],
  ['arsenal corners in the first half', 'Arsenal won **4 corners** in the first half'],
  ['arsenal corners in the second half', 'Arsenal have won **3 corners** in the second half'],
  ['shots in the last 10 minutes', 'Arsenal have had **2 shots** in the last 10 minutes'],
  ['how many shots have chelsea faced', 'Arsenal have had **14 shots**'],
  ['who is on top', '**Arsenal** are well on top'],
  ['what did I miss', 'C. Palmer put Chelsea ahead (20′)'],
  ['why do you favour chelsea', 'Chelsea have the lead'],
  ['who was the favourite', 'Before kick-off I made'],
  ['why did the prediction change', 'the red card'],
  ['what did the market say about arsenal', 'the market’s **50%**'],
  ['what does pressure mean', 'from 0 to 100'],
  ['how likely is 1-1', 'I put Arsenal 1–1 Chelsea at'],
  ['how likely is 2-0 to chelsea', 'I put Arsenal 0–2 Chelsea at'],
  ['could arsenal lose 2-0', 'I put Arsenal 0–2 Chelsea at'],
  ['could it end goalless', 'It can no longer end Arsenal 0–0 Chelsea.'],
  ['how confident are you', 'My confidence is low.'],
  ['was that goal against the run of play', 'in the run-up to Chelsea’s goal (20′)'],
  ['how many shots has Palmer had', 'figures for single players'],
  ['how many fouls has Caicedo made', 'figures for single players'],
  ['hi', 'Hello!'],
  ['thanks!', 'You’re welcome.'],
])('answers "%s" from the match’s data', async (question, expectedText) => {
  const { ask } = await startChat();

  expect((await ask(question)).text).toContain(expectedText);
});

test('deep in stoppage time, no goal rate is quoted', async () => {
  const { ask } = await startChat({ snapshots: [createSnapshot('90+6')] });

  expect((await ask('will there be more goals')).text).toContain('I don’t expect another goal');
});

test('an incomplete event list is not read as no goals', async () => {
  const { ask } = await startChat({ ...createMatchAt(70), homeScore: 2 });

  expect(await ask('who scored for arsenal')).toMatchObject({
    text: expect.stringContaining('The stats show 3 goals, but I have details of only 1.'),
    isCharged: false,
  });
});

test('the win probability is the live model’s', async () => {
  const { user, ask } = await startChat();
  const { live } = (await user.request('GET', '/matches/match-1/predictions')).json();

  expect(readBoldPercent((await ask('will chelsea win')).text)).toBe(Math.round(100 * live.pAway));
});

test('a what-if goal raises the scorer’s chance', async () => {
  const { ask } = await startChat();
  const currentPercent = readBoldPercent((await ask('can arsenal win')).text);

  expect(readBoldPercent((await ask('what if arsenal score')).text)).toBeGreaterThan(currentPercent);
});

test('conceding is a goal for the opponent', async () => {
  const { ask } = await startChat();

  expect((await ask('what if arsenal concede')).text).toContain('If Chelsea make it 0–2');
});

test.each([
  ['how did chelsea do in their last game', 'a **3–1 defeat** away at Arsenal'],
  ['how many goals do arsenal average', 'scored **3.0** goals a match and conceded **1.0**'],
  ['head to head', 'a **3–1** home win for Arsenal'],
  ['where are arsenal in the table', 'Arsenal are **1st** with 3 points'],
])('answers "%s" from earlier results', async (question, expectedText) => {
  const { context, ask } = await startChat();
  await sendResult(context, 'earlier', 3, 1);

  expect((await ask(question)).text).toContain(expectedText);
});

test('an omitted stat is unknown, not 0, and uses no quota', async () => {
  const { ask } = await startChat({ snapshots: [{ minute: 30, home: { goals: 0 }, away: { goals: 0 } }] });

  expect(await ask('corners?')).toMatchObject({
    text: 'I don’t have corners for this match.',
    isCharged: false,
  });
});

test('a half that has not been played is not reported as 0', async () => {
  const { ask } = await startChat(createMatchAt(30));

  expect((await ask('shots in the second half')).text).toContain('haven’t played that part');
});

test('a postponed match gets no prediction', async () => {
  const { ask } = await startChat({ status: 'postponed' });

  expect(await ask('who will win')).toMatchObject({
    text: expect.stringContaining('postponed'),
    isCharged: false,
  });
});

test('the kickoff time is in the request’s time zone', async () => {
  const { user } = await startChat({ status: 'scheduled' });

  const response = await user.request('POST', '/matches/match-1/chat', {
    text: 'when is kickoff',
    timeZone: 'America/New_York',
  });

  expect(response.json().text).toContain('**11:00** today');
});

test('a team name stays text in the markdown', async () => {
  const { ask } = await startChat({ ...createMatchAt(70), away: { id: 'x', name: '*Stars* [FC]' } });

  expect((await ask('score?')).text).toContain('\\*Stars\\* \\[FC\\] lead');
});

test.each([
  ['scheduled', { status: 'scheduled' }],
  ['just started', createMatchAt(1)],
  ['live', createMatchAt(70)],
  ['live without stats', { homeScore: 2, awayScore: 1 }],
  ['half-time', { ...createMatchAt(45), status: 'ht' }],
  ['finished', { ...createMatchAt(90), status: 'finished' }],
  ['abandoned', { ...createMatchAt(30), status: 'abandoned' }],
])('no answer about a %s match contains a missing value', async (_state, match) => {
  const { context } = await startChat(match);
  await sendResult(context, 'earlier', 3, 1);
  const now = context.clock.now();
  const record = await getMatchRecord(context.database, 'match-1', now);
  const teams = { home: record.match.homeTeam, away: record.match.awayTeam };
  const answerContext = await loadAnswerContext(context.database, record, {
    question: undefined,
    timeZone: 'UTC',
    now,
  });

  for (const template of Object.values(trainingQuestions)
    .flat()
    .filter((_, index) => index % 5 === 0)) {
    const question = parseQuestion(template.replace('TEAMNAME', 'Chelsea').replace('PLAYERNAME', 'Saka'), {
      teams,
      playerNames: [],
    });
    const { text } = await composeAnswer({ ...answerContext, question });
    expect(text, template).not.toMatch(/^$|NaN|undefined|null|Infinity|\bfalse\b(?! nine)/);
  }
});
