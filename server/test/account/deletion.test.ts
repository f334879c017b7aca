import { expect, test, vi } from 'vitest';
import { hashWithSecret } from '../../src/auth/secrets.js';
import { createAlert } from '../support/alerts.js';
import { createUser } from '../support/users.js';
import { buildAppWithPopulatedUser } from './populatedUser.js';
import { findRowsContaining, findTablesContaining } from './tableScan.js';

async function listRevocationJobs(database) {
  const { rows } = await database.query(
    `select from graphile_worker.jobs where task_identifier = 'revokeAppleToken'`,
  );
  return rows;
}

test('the populated user has a row in every table that references users', async () => {
  const { context, user } = await buildAppWithPopulatedUser();
  const { rows } = await context.database.query(
    `select distinct conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass`,
  );

  const populatedTables = await findTablesContaining(context.database, [user.id]);

  expect(populatedTables).toEqual(expect.arrayContaining(rows.map(row => row.name)));
});

test('no table holds anything about a deleted user, at once', async () => {
  const { context, user, privateValues } = await buildAppWithPopulatedUser();
  const hashes = [user.id, user.email].map(subject =>
    hashWithSecret(context.authSecret, subject).toString('hex'),
  );

  await user.request('DELETE', '/account');

  expect(await findTablesContaining(context.database, [user.id, ...privateValues, ...hashes])).toEqual([]);
});

test('jobs queued for a deleted user finish and leave nothing', async () => {
  const { context, user, resourceIds } = await buildAppWithPopulatedUser();

  await user.request('DELETE', '/account');
  await context.runJobs();

  expect(await findTablesContaining(context.database, [...resourceIds, 'encryptedRefreshToken'])).toEqual([]);
});

test('deletion leaves other users’ rows', async () => {
  const { context, user } = await buildAppWithPopulatedUser();
  const otherUser = await createUser(context);
  await createAlert(otherUser);
  const rowsBefore = await findRowsContaining(context.database, [otherUser.id]);

  await user.request('DELETE', '/account');

  expect(await findRowsContaining(context.database, [otherUser.id])).toEqual(rowsBefore);
});

test('deletion revokes Apple’s refresh token', async () => {
  const { context, user, revokedTokens } = await buildAppWithPopulatedUser();

  await user.request('DELETE', '/account');
  await context.runJobs();

  expect(revokedTokens).toEqual(['refresh-apple-code']);
});

async function deleteWhileAppleIsDown() {
  const { context, user, identityProviders } = await buildAppWithPopulatedUser();
  vi.spyOn(identityProviders.apple.tokenClient, 'revokeToken').mockRejectedValue(new Error('Apple is down'));
  await user.request('DELETE', '/account');
  await context.runJobs();
  return context;
}

test('a failed revocation stays queued for a retry', async () => {
  const context = await deleteWhileAppleIsDown();

  await context.runTask('deleteExpiredData');

  expect(await listRevocationJobs(context.database)).toHaveLength(1);
});

test('a revocation that has used all its attempts is deleted', async () => {
  const context = await deleteWhileAppleIsDown();
  await context.database.query(
    `select from graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs))`,
  );

  await context.runTask('deleteExpiredData');

  expect(await listRevocationJobs(context.database)).toEqual([]);
});
