import type { Page } from '@playwright/test';
import { expect, test } from './support/test';

async function redeemCode(page: Page, code: string) {
  await page.goto('/account');
  await page.getByRole('button', { name: 'Have a code?' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('button', { name: 'Redeem' }).click();
}

test('acceptance check 11: an invalid code shows "Code not valid"', async ({ page, signIn }) => {
  await signIn();

  await redeemCode(page, 'DERBY27');

  await expect(page.getByText('Code not valid')).toBeVisible();
});

test('a personal code goes through the store and changes the plan', async ({ page, signIn }) => {
  const user = await signIn();

  await redeemCode(page, 'kickoff50');

  await expect(page.getByText('You’re on Guru')).toBeVisible();
  expect((await user.request('GET', '/account')).tier).toBe('guru');
});

test('buying Striker raises the limits on Account', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/account');

  await page.getByRole('button', { name: 'Upgrade' }).click();
  await page.getByRole('button', { name: 'Upgrade to Striker · £4.99 a month' }).click();
  await expect(page.getByText('You’re on Striker')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByLabel('Active alerts: 0 of 10')).toBeVisible();
});

test('quiet hours are saved on the server', async ({ page, signIn }) => {
  const user = await signIn();
  await page.goto('/account');

  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await page.getByRole('combobox', { name: 'From' }).selectOption('21:00');

  await expect
    .poll(() => user.request('GET', '/account'))
    .toMatchObject({ quietStart: '21:00', quietEnd: '07:30' });
});

test('deleting the account returns to sign-in and revokes the session', async ({ page, signIn }) => {
  const user = await signIn();
  await page.goto('/account');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page).toHaveURL(/sign-in/);
  await expect(user.request('GET', '/account')).rejects.toThrow('returned 401');
});
