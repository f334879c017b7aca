import { expect, test } from 'vitest';
import { createFeedMatch, createSnapshot, postFeedMatches, sendUpdate } from '../support/feed.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

const LA_LIGA = { id: 'esp-1', name: 'La Liga', country: 'Spain' };

async function setUpSummary() {
  const context = await buildTestApp();
  const user = await createUser(context);
  const getSummary = async (timeZone = 'UTC') =>
    (await user.request('GET', `/summary?timeZone=${timeZone}`)).json();
  return { context, user, getSummary };
}

function createLiveMatch(index: number, overrides = {}) {
  const teams = {
    home: { id: `h${index}`, name: `Home ${index}` },
    away: { id: `a${index}`, name: `Away ${index}` },
  };
  return createFeedMatch({ id: `m${index}`, ...teams, snapshots: [createSnapshot(60)], ...overrides });
}

const createGoal = (minute: number, side: string) => ({ minute, side, type: 'goal', detail: 'B. Saka' });

test('a day without matches says so', async () => {
  const { getSummary } = await setUpSummary();

  expect(await getSummary()).toMatchObject({ headline: 'No football today', sections: [], matchIds: [] });
});

test('the match with a red card is the one to watch', async () => {
  const { context, getSummary } = await setUpSummary();
  await postFeedMatches(context, [
    createLiveMatch(1),
    createLiveMatch(2, { snapshots: [createSnapshot(60, { red: 1 })] }),
  ]);

  const { headline, sections } = await getSummary();

  expect(headline).toBe('Ten-man Home 2 are holding on');
  expect(sections[0].stories[0]).toMatchObject({ title: 'The match to watch', match: { id: 'm2' } });
});

test('a followed league comes before a more eventful one', async () => {
  const { context, user, getSummary } = await setUpSummary();
  await postFeedMatches(context, [
    createLiveMatch(1, { snapshots: [createSnapshot(60, { red: 1 })] }),
    createLiveMatch(2, { league: LA_LIGA }),
  ]);
  await user.request('PATCH', '/account', { followedLeagueIds: [LA_LIGA.id] });

  expect((await getSummary()).matchIds).toEqual(['m2', 'm1']);
});

test('an outsider’s lead is told as an upset', async () => {
  const { context, getSummary } = await setUpSummary();
  await sendUpdate(context, {
    snapshots: [createSnapshot(60, {}, { goals: 1 })],
    homeScore: 0,
    awayScore: 1,
  });
  await context.database.query(
    `update pre_match_predictions set content = content || '{"pHome": 0.7, "pDraw": 0.2, "pAway": 0.1}'`,
  );

  expect((await getSummary()).sections[0].stories[0].text).toContain('Guru gave Chelsea 10% before kick-off');
});

test('a win from behind is told as a comeback', async () => {
  const { context, getSummary } = await setUpSummary();
  const events = [createGoal(10, 'away'), createGoal(50, 'home'), createGoal(70, 'home')];
  await sendUpdate(context, { status: 'finished', homeScore: 2, awayScore: 1, events });

  expect((await getSummary()).headline).toBe('Arsenal fight back');
});

test('many alike matches are all linked, and no wording repeats', async () => {
  const { context, getSummary } = await setUpSummary();
  await postFeedMatches(
    context,
    Array.from({ length: 30 }, (_, index) => createLiveMatch(index)),
  );

  const { text, sections } = await getSummary();

  const patterns = sections[0].stories.map(story => story.text.replace(/\d+/g, ''));
  expect(text.match(/pitchwire:\/\/matches\//g)).toHaveLength(30);
  expect(new Set(patterns).size).toBe(patterns.length);
});

test('today follows the time zone', async () => {
  const { context, getSummary } = await setUpSummary();
  await sendUpdate(context, { status: 'scheduled', kickoff: '2026-03-15T01:00:00Z' });

  expect((await getSummary('UTC')).matchIds).toEqual([]);
  expect((await getSummary('America/New_York')).overview).toContain('Arsenal host Chelsea at 21:00');
});

test('a postponed match is listed without a story', async () => {
  const { context, getSummary } = await setUpSummary();
  await sendUpdate(context, { status: 'postponed' });

  expect(await getSummary()).toMatchObject({
    overview: expect.stringContaining('postponed'),
    sections: [{ stories: [], otherMatchIds: ['match-1'] }],
  });
});

test('the summary is regenerated after a minute and not before', async () => {
  const { context, getSummary } = await setUpSummary();
  await getSummary();
  await postFeedMatches(context, [createLiveMatch(1)]);

  context.clock.advanceSeconds(59);
  expect((await getSummary()).matchIds).toEqual([]);
  context.clock.advanceSeconds(1);
  expect((await getSummary()).matchIds).toEqual(['m1']);
});

test('feed text cannot add markdown', async () => {
  const { context, getSummary } = await setUpSummary();
  await sendUpdate(context, { id: 'a)b', home: { id: 'x', name: '[x](http://e.test) <b>*' } });

  const { text } = await getSummary();

  expect(text).toContain('[\\[x\\](http://e.test) \\<b\\>\\* 0–0 Chelsea](pitchwire://matches/a%29b)');
  expect(text).not.toMatch(/[^\\]\]\(http/);
});
