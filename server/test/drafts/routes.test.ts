import { expect, test } from 'vitest';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

async function setUp() {
  const context = await buildTestApp();
  const user = await createUser(context);
  const requestDraft = (prompt: unknown) => user.request('POST', '/ai/alert-draft', { prompt });
  return { ...context, user, requestDraft };
}

test('returns a named draft with the defaults filled in', async () => {
  const { requestDraft } = await setUp();

  const response = await requestDraft('9 corners after 70');

  expect(response.json()).toEqual({
    draft: {
      name: 'Late corners',
      conditions: [{ metric: 'corners', side: 'total', op: 'gte', value: 9 }],
      logic: 'all',
      minuteFrom: 70,
      minuteTo: 120,
      scoreState: 'any',
      leagueIds: [],
      cooldownMin: 90,
      halfTimeOnly: false,
    },
    unsupportedPhrases: [],
  });
});

test('matches a league by its name in the database', async () => {
  const { requestDraft, database } = await setUp();
  await database.query(`insert into leagues (id, name, country) values ('tur-1', 'Süper Lig', 'Türkiye')`);

  const response = await requestDraft('a red card in the super lig');

  expect(response.json().draft.leagueIds).toEqual(['tur-1']);
});

test('uses no quota', async () => {
  const { requestDraft, user } = await setUp();
  const usageBefore = (await user.request('GET', '/account')).json().usage;

  await requestDraft('a red card');

  expect((await user.request('GET', '/account')).json().usage).toEqual(usageBefore);
});

test.each([' ', 'x'.repeat(501), 7])('refuses an invalid prompt (%#)', async prompt => {
  const { requestDraft } = await setUp();

  const response = await requestDraft(prompt);

  expect(response.statusCode).toBe(400);
});

test('answers 503 when the leagues cannot be read', async () => {
  const { requestDraft, database } = await setUp();
  await database.query('alter table leagues rename to hidden_leagues');

  const response = await requestDraft('a red card');
  await database.query('alter table hidden_leagues rename to leagues');

  expect(response.json()).toMatchObject({ code: 'guru_busy', message: 'Guru is busy, try again' });
});
