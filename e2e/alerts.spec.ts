import { buildLiveMatch, postFeedUpdate } from './support/feed';
import { expect, test } from './support/test';

const CONDITIONS = [
  { metric: 'corners', side: 'total', op: 'gte', value: 8 },
  { metric: 'shots', side: 'away', op: 'deltaGte', value: 3, windowMin: 10 },
];

test('acceptance check 1: a fresh account sees the empty state with a Build button', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('/');

  await page.getByRole('tab', { name: 'Alerts' }).click();

  await expect(page.getByText('No alerts yet. Build one')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Build an alert' })).toBeVisible();
});

test('acceptance check 2: minute range 70–60 shows an inline error and saves nothing', async ({
  page,
  signIn,
}) => {
  const user = await signIn();
  await page.goto('/alerts');
  await page.getByRole('button', { name: 'Build an alert' }).click();

  await page.getByRole('textbox', { name: 'Start minute' }).fill('70');
  await page.getByRole('textbox', { name: 'End minute' }).fill('60');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Fix the highlighted fields first.')).toBeVisible();
  await expect(page.getByText('The start minute can’t be after the end minute.')).toBeInViewport();
  expect((await user.request('GET', '/alerts')).alerts).toEqual([]);
});

test('acceptance check 4: a third alert on Free opens Plans and stays off', async ({ page, signIn }) => {
  const user = await signIn({ tier: 'free' });
  for (const name of ['First', 'Second', 'Third']) {
    await user.request('POST', '/alerts', { name, conditions: CONDITIONS, active: name !== 'Third' });
  }
  await page.goto('/alerts');

  await page.getByRole('switch', { name: 'Third' }).click();

  await expect(page).toHaveURL(/\/plans\?limit=activeAlerts/);
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('switch', { name: 'Third' })).not.toBeChecked();
});

test('acceptance check 5: a copy is named "(copy)", inactive, with identical conditions', async ({
  page,
  signIn,
}) => {
  const user = await signIn();
  await user.request('POST', '/alerts', { name: 'Corner rush', conditions: CONDITIONS });
  await page.goto('/alerts');

  await page.getByRole('button', { name: 'Options for Corner rush' }).click();
  await page.getByRole('button', { name: 'Copy' }).click();

  await expect(page.getByRole('switch', { name: 'Corner rush (copy)' })).not.toBeChecked();
  const { alerts } = await user.request('GET', '/alerts');
  expect(alerts.map(alert => alert.conditions)).toEqual([CONDITIONS, CONDITIONS]);
});

test('a new alert at the plan’s limit is saved switched off, and says so', async ({ page, signIn }) => {
  const user = await signIn({ tier: 'free' });
  for (const name of ['First', 'Second'])
    await user.request('POST', '/alerts', { name, conditions: CONDITIONS });
  await page.goto('/alerts');

  await page.getByRole('button', { name: 'New alert' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Saved switched off')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'My alert' })).not.toBeChecked();
});

test('the builder counts the live matches that meet the alert as it is edited', async ({ page, signIn }) => {
  await signIn();
  await postFeedUpdate(buildLiveMatch({ homeStats: { corners: 4 }, awayStats: { corners: 2 } }));
  await page.goto('/alerts/builder');
  await expect(page.getByText('No live match meets this now')).toBeVisible();

  await page.getByRole('textbox', { name: 'Value' }).fill('6');

  await expect(page.getByText('1 live match meets this now')).toBeVisible();
});
