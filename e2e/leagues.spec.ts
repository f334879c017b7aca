import { buildMatch, postFeedUpdate } from './support/feed';
import { expect, test } from './support/test';

test('following a league from the search shows its table', async ({ page, signIn }) => {
  await postFeedUpdate(buildMatch({ status: 'finished', homeScore: 0, awayScore: 2 }));
  await signIn();
  await page.goto('/leagues');

  await page.getByRole('button', { name: 'Follow leagues' }).click();
  await page.getByLabel('Search by league or country').fill('england');
  await page.getByRole('checkbox', { name: /Premier League/ }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /^1\. Chelsea, 3 points/ })).toBeVisible();
});
