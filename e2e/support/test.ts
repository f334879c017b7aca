import { appTest } from './appTest';
import { runSql } from './database';

export { expect } from '@playwright/test';

/** An end-to-end test. It starts with no users and no matches. */
export const test = appTest.extend({
  context: async ({ context }, use) => {
    if (!process.env.E2E_DATABASE_URL)
      throw new Error('End-to-end tests start their own server: unset API_URL');
    await runSql(process.env.E2E_DATABASE_URL, 'delete from users; delete from matches');
    await use(context);
  },
});
