import { expect, scene } from '../support/scene';

scene('tabs', async ({ page, signIn, capture }) => {
  await signIn();
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Alerts' })).toBeVisible();
  await capture('tabs');
});
