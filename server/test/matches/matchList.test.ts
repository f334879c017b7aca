import { expect, test } from 'vitest';
import { toTeam } from '../../src/matches/teamIdentity.js';
import { sendUpdate } from '../support/feed.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

async function setUpList() {
  const context = await buildTestApp();
  const user = await createUser(context);
  const listMatches = async (query = '') => (await user.request('GET', `/matches?${query}`)).json().matches;
  return { context, user, listMatches };
}

test('the list needs a session', async () => {
  const { context } = await setUpList();

  expect((await context.app.inject('/matches')).statusCode).toBe(401);
});

test.each([
  ['UTC', 0],
  ['Asia/Tokyo', 1],
])(
  'a 20:00 UTC kickoff on 14 March, listed for 15 March in %s, gives %i matches',
  async (timeZone, expectedCount) => {
    const { context, listMatches } = await setUpList();
    await sendUpdate(context, { status: 'scheduled', kickoff: '2026-03-14T20:00:00Z' });

    expect(await listMatches(`date=2026-03-15&timeZone=${timeZone}`)).toHaveLength(expectedCount);
  },
);

test.each([
  ['status=live', ['at-half-time']],
  ['status=upcoming', ['postponed']],
  ['league=esp-1', ['postponed']],
])('%s filters the list', async (query, expectedIds) => {
  const { context, listMatches } = await setUpList();
  await sendUpdate(context, { id: 'at-half-time', status: 'ht' });
  await sendUpdate(context, {
    id: 'postponed',
    status: 'postponed',
    league: { id: 'esp-1', name: 'La Liga', country: 'Spain' },
  });

  expect((await listMatches(query)).map(match => match.id)).toEqual(expectedIds);
});

test.each([
  ['live', 2, { isDataDelayed: false, group: 'live' }],
  ['live', 3, { isDataDelayed: true, group: 'live' }],
  ['ht', 19, { isDataDelayed: false, group: 'live' }],
  ['ht', 20, { isDataDelayed: true, group: 'live' }],
  ['live', 240, { isDataDelayed: true, group: 'finished' }],
])('status %s after %i minutes without an update is %j', async (status, minutes, expected) => {
  const { context, listMatches } = await setUpList();
  await sendUpdate(context, { status });

  context.clock.advanceSeconds(minutes * 60);

  expect(await listMatches()).toMatchObject([expected]);
});

test('an unknown time zone is refused by name', async () => {
  const { user } = await setUpList();

  const response = await user.request('GET', '/matches?timeZone=Mars/Olympus');

  expect(response.json().fields).toHaveProperty('timeZone');
});

test.each([
  ['Arsenal', 'ARS'],
  ['Man City', 'MCI'],
  ['West Bromwich Albion', 'WBA'],
  ['FC Köln', 'KÖL'],
])('a team named %s without a code gets %s', (name, expectedCode) => {
  expect(toTeam({ id: 'team', name, code: null, primaryColor: null, secondaryColor: null }).code).toBe(
    expectedCode,
  );
});
