import { expect, test } from 'vitest';
import { BATCH_SIZE } from '../../src/retention/tasks.js';
import { buildAppWithPopulatedUser } from '../account/populatedUser.js';
import { buildTestApp } from '../support/testApp.js';

const DAY_SECONDS = 24 * 60 * 60;

async function countRowsAfterDays(context, table: string, dayCount: number) {
  context.clock.advanceSeconds(dayCount * DAY_SECONDS);
  await context.runTask('deleteExpiredData');
  return (await context.database.query(`select from ${table}`)).rowCount;
}

test.each([
  ['triggers', 90],
  ['pushes', 90],
  ['backtests', 90],
  ['chat_exchanges', 90],
  ['daily_usage', 30],
])('%s rows are kept for %i days', async (table, retentionDays) => {
  const { context } = await buildAppWithPopulatedUser();

  expect(await countRowsAfterDays(context, table, retentionDays - 1)).toBeGreaterThan(0);
  expect(await countRowsAfterDays(context, table, 1)).toBe(0);
});

test.each(['users', 'alerts', 'matches'])('%s rows never expire', async table => {
  const { context } = await buildAppWithPopulatedUser();

  expect(await countRowsAfterDays(context, table, 1000)).toBe(1);
});

test('one run deletes more rows than a batch holds', async () => {
  const context = await buildTestApp();
  await context.database.query(
    'insert into sign_in_nonces select int4send(number), $1 from generate_series(1, $2) as number',
    [context.clock.now(), 2 * BATCH_SIZE + 1],
  );

  expect(await countRowsAfterDays(context, 'sign_in_nonces', 1)).toBe(0);
});
