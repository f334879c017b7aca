import { expect, test } from 'vitest';
import { createSession } from '../../src/auth/sessions.js';
import { findTablesContaining } from '../account/tableScan.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';
import { requestMagicLink } from './signIn.js';

const DAY_SECONDS = 24 * 60 * 60;

test('sign-out revokes the token', async () => {
  const user = await createUser(await buildTestApp());

  await user.request('POST', '/auth/sign-out');

  expect((await user.request('GET', '/account')).statusCode).toBe(401);
});

test('sign-out leaves the user’s other sessions', async () => {
  const context = await buildTestApp();
  const user = await createUser(context);
  const otherToken = await createSession(context.database, user.id, context.clock.now());

  await user.request('POST', '/auth/sign-out');

  const response = await context.app.inject({
    url: '/account',
    headers: { authorization: `Bearer ${otherToken}` },
  });
  expect(response.statusCode).toBe(200);
});

test('sign-out forgets the push device', async () => {
  const context = await buildTestApp();
  const user = await createUser(context, { pushDeviceId: 'fcm:device' });

  await user.request('POST', '/auth/sign-out');

  expect(await findTablesContaining(context.database, ['fcm:device'])).toEqual([]);
});

test('retention deletes a session that was unused for a year, and keeps one in use', async () => {
  const context = await buildTestApp();
  const [idleUser, activeUser] = [await createUser(context), await createUser(context)];
  context.clock.advanceSeconds(200 * DAY_SECONDS);
  await activeUser.request('GET', '/account');
  context.clock.advanceSeconds(200 * DAY_SECONDS);

  await context.runTask('deleteExpiredData');

  expect((await idleUser.request('GET', '/account')).statusCode).toBe(401);
  expect((await activeUser.request('GET', '/account')).statusCode).toBe(200);
});

test('retention deletes the address of a link that was never used', async () => {
  const context = await buildTestApp();
  await requestMagicLink(context, 'fan@example.com');
  context.clock.advanceSeconds(15 * 60);

  await context.runTask('deleteExpiredData');

  expect(await findTablesContaining(context.database, ['fan@example.com'])).toEqual([]);
});
