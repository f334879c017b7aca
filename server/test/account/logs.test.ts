import { pino } from 'pino';
import { expect, test } from 'vitest';
import { buildAppWithPopulatedUser } from './populatedUser.js';

test('the log holds no e-mail address, token or user text', async () => {
  const lines: string[] = [];
  const logger = pino({ level: 'debug' }, { write: line => lines.push(line) });
  const { context, privateValues } = await buildAppWithPopulatedUser({ logger });
  await context.runJobs();

  const log = lines.join('');

  expect(log).toContain('/auth/magic');
  expect(privateValues.filter(value => log.includes(value))).toEqual([]);
});
