import type { Page } from '@playwright/test';
import { buildLiveMatch, postFeedUpdate } from './support/feed';
import { enableAirplaneMode, startServerOutage } from './support/network';
import { expect, test } from './support/test';

const DAY_MS = 86_400_000;

const getOfflineBanner = (page: Page) => page.getByText(/^Offline — last updated \d\d:\d\d$/);

const getMatchRow = (page: Page) => page.getByRole('button', { name: /Arsenal.*Chelsea/ });

const readCache = (page: Page) => page.evaluate(() => localStorage.getItem('queries') ?? '');

async function openUntilCached(page: Page, path: string, cachedText: string) {
  await page.goto(path);
  await expect.poll(() => readCache(page)).toContain(cachedText);
}

async function cacheLiveMatch(page: Page) {
  const match = buildLiveMatch();
  await postFeedUpdate(match);
  await openUntilCached(page, '/', match.id);
}

test('acceptance check 9: cached matches show under the offline banner after reopening in airplane mode', async ({
  page,
  context,
  signIn,
}) => {
  await signIn();
  await cacheLiveMatch(page);

  await enableAirplaneMode(context);
  await page.reload();

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getMatchRow(page)).toBeVisible();
});

test('the previous day’s cached matches show after reopening offline past midnight', async ({
  page,
  context,
  signIn,
}) => {
  await signIn();
  await cacheLiveMatch(page);

  await enableAirplaneMode(context);
  await page.clock.setFixedTime(Date.now() + DAY_MS);
  await page.reload();

  await expect(getMatchRow(page)).toBeVisible();
});

test('cached alerts show offline and cannot be switched', async ({ page, context, signIn }) => {
  const user = await signIn();
  const conditions = [{ metric: 'corners', side: 'total', op: 'gte', value: 8 }];
  await user.request('POST', '/alerts', { name: 'Corner rush', conditions });
  await openUntilCached(page, '/alerts', 'Corner rush');

  await enableAirplaneMode(context);
  await page.reload();

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(page.getByRole('switch', { name: /Corner rush/ })).toBeDisabled();
});

test('cached matches show under the banner when the network is up but the server is unreachable', async ({
  page,
  context,
  signIn,
}) => {
  await signIn();
  await cacheLiveMatch(page);

  await startServerOutage(context);
  await page.reload();

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getMatchRow(page)).toBeVisible();
});

test('the banner disappears by itself when the server is back', async ({ page, context, signIn }) => {
  await signIn();
  await cacheLiveMatch(page);
  const endOutage = await startServerOutage(context);
  await page.reload();
  await expect(getOfflineBanner(page)).toBeVisible();

  await endOutage();

  await expect(page.getByText(/last updated/)).toBeHidden();
});
