import { buildLiveMatch, postFeedUpdate } from './support/feed';
import { expect, test } from './support/test';

test.beforeEach(async ({ page, signIn }) => {
  const match = buildLiveMatch({ minute: 65, homeStats: { goals: 1 } });
  await postFeedUpdate(match);
  await signIn({ tier: 'striker' });
  await page.goto(`/matches/${match.id}`);
  await page.getByRole('tab', { name: 'Guru Vision' }).click();
});

test('acceptance check 7: a second Regenerate within 2 minutes is disabled and shows a countdown', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Regenerate', exact: true }).click();

  await expect(page.getByRole('button', { name: /^Regenerate in 1:\d\d$/ })).toBeDisabled();
  await expect(page.getByText('4 of 5 regenerations left for this match')).toBeVisible();
});

test('acceptance check 8: the (i) next to win probability opens an explanation sheet', async ({ page }) => {
  await page.getByRole('button', { name: 'About Win probability', exact: true }).click();

  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('heading', { name: 'Win probability' })).toBeVisible();
  await expect(sheet).toContainText(/Guru expects about \d+ Arsenal wins/);
});

test('"Ask Guru why" opens Ask Guru with the question', async ({ page }) => {
  await page.getByRole('button', { name: 'About Win probability', exact: true }).click();

  await page.getByRole('button', { name: 'Ask Guru why' }).click();

  await expect(page.getByText('Why do you predict a win for Arsenal?')).toBeVisible();
});
