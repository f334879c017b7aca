import { expect, test } from 'vitest';
import { saveTestUser } from '../../dev/testLogins.js';
import { createAlert } from '../support/alerts.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

test('a test login at a lower tier switches off the newest extra alert', async () => {
  const context = await buildTestApp();
  const user = await createUser(context, { tier: 'guru' });
  for (const name of ['First', 'Second', 'Third']) await createAlert(user, { name });

  await saveTestUser(context.services, user.email, 'free');

  const { alerts } = (await user.request('GET', '/alerts')).json();
  expect(alerts.filter(alert => !alert.active)).toMatchObject([{ name: 'Third' }]);
});
