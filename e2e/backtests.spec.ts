import { buildMatch, postFeedUpdate } from './support/feed';
import { expect, test } from './support/test';

const DAY_MS = 86_400_000;

/** A match that finished `daysAgo`, whose corners grow evenly to `cornerCount` at minute 80. */
function buildFinishedMatch(daysAgo: number, cornerCount: number) {
  const snapshots = Array.from({ length: 90 }, (_, index) => ({
    minute: index + 1,
    home: { goals: 0, corners: Math.floor((cornerCount * Math.min(index + 1, 80)) / 80) },
    away: { goals: 0, corners: 0 },
  }));
  return buildMatch({
    status: 'finished',
    kickoff: new Date(Date.now() - daysAgo * DAY_MS).toISOString(),
    snapshots,
  });
}

function buildCornerAlert(value: number) {
  const conditions = [{ metric: 'corners', side: 'total', op: 'gte', value }];
  return { name: 'Corners', conditions, minuteFrom: 60, minuteTo: 80, logic: 'all' };
}

async function runBacktest(page, alertId: string) {
  await page.goto(`/backtest?alertId=${alertId}`);
  await page.getByRole('radio', { name: '30 days' }).click();
  await page.getByRole('button', { name: 'Run backtest' }).click();
  await expect(page.getByText('Done', { exact: true })).toBeVisible();
}

test('acceptance check 3: a 30-day backtest ends done, with a rate of triggers over matches scanned', async ({
  page,
  signIn,
}) => {
  await postFeedUpdate(
    ...[9, 8, 8, 7].map((corners, index) => buildFinishedMatch(index + 1, corners)),
    buildFinishedMatch(40, 12),
  );
  const user = await signIn();
  const alert = await user.request('POST', '/alerts', buildCornerAlert(8));

  await runBacktest(page, alert.id);

  await expect(page.getByLabel('Matches scanned: 4')).toBeVisible();
  await expect(page.getByLabel('Triggers: 3', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Trigger rate: 75.0%')).toBeVisible();
});

test('applying a tip and saving changes the alert', async ({ page, signIn }) => {
  await postFeedUpdate(
    ...Array.from({ length: 24 }, (_, index) => buildFinishedMatch(index + 1, 4 + (index % 6))),
  );
  const user = await signIn();
  const alert = await user.request('POST', '/alerts', buildCornerAlert(30));
  await runBacktest(page, alert.id);

  await page.getByRole('button', { name: 'Apply tip' }).click();
  await page.getByRole('button', { name: 'Save alert' }).click();

  await expect(page.getByText('Total corners ≥ 9 · 60′–80′')).toBeVisible();
});

test('a tip applied to the builder’s draft shows in the builder', async ({ page, signIn }) => {
  await postFeedUpdate(
    ...Array.from({ length: 24 }, (_, index) => buildFinishedMatch(index + 1, 4 + (index % 6))),
  );
  const user = await signIn();
  const alert = await user.request('POST', '/alerts', buildCornerAlert(30));
  await page.goto(`/alerts/builder?alertId=${alert.id}`);
  await page.getByRole('button', { name: 'Backtest' }).click();
  await page.getByRole('button', { name: 'Run backtest' }).click();

  await page.getByRole('button', { name: 'Apply tip' }).click();
  await page.getByRole('button', { name: 'Edit alert' }).click();

  await expect(page.getByRole('textbox', { name: /Value/ })).toHaveValue('9');
});

test('an example trigger opens the replay at its minute', async ({ page, signIn }) => {
  await postFeedUpdate(buildFinishedMatch(1, 10));
  const user = await signIn();
  const alert = await user.request('POST', '/alerts', buildCornerAlert(8));
  await runBacktest(page, alert.id);

  await page.getByRole('button', { name: /^Arsenal 0–0 Chelsea/ }).click();

  await expect(page.getByText('Fires at 64′')).toBeVisible();
  await expect(page.getByRole('img', { name: /Total corners ≥ 8: met in 27 of 90 minutes/ })).toBeVisible();
});
