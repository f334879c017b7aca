import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { readSignInMail } from './support/mail';
import { expect, test } from './support/test';

async function requestSignInMail(page: Page) {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/');
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a sign-in link' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  const { link, code } = await readSignInMail(email);
  const { pathname, search } = new URL(link);
  return { email, code, linkPath: pathname + search };
}

const getMatchesTab = (page: Page) => page.getByRole('tab', { name: 'Matches', selected: true });

const getPermissionButton = (page: Page) => page.getByRole('button', { name: 'Turn on notifications' });

test('the typed code leads through the notification prompt to Matches', async ({ page }) => {
  const { code } = await requestSignInMail(page);

  await page.getByLabel('6-digit code').fill(code);
  await getPermissionButton(page).click();

  await expect(getMatchesTab(page)).toBeVisible();
});

test('the session and the answered prompt survive a restart', async ({ page }) => {
  const { linkPath } = await requestSignInMail(page);
  await page.goto(linkPath);
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(getMatchesTab(page)).toBeVisible();

  await page.goto('/');

  await expect(getMatchesTab(page)).toBeVisible();
});

test('a link that another phone requested names its address before it signs in', async ({ page }) => {
  const { email, linkPath } = await requestSignInMail(page);
  await page.evaluate(() => localStorage.clear());

  await page.goto(linkPath);
  await expect(page.getByText(`This link signs you in as ${email}.`)).toBeVisible();
  await page.getByRole('button', { name: 'Yes, sign me in' }).click();

  await expect(getPermissionButton(page)).toBeVisible();
});

test('a magic link works only once', async ({ page }) => {
  const { linkPath } = await requestSignInMail(page);
  await page.goto(linkPath);
  await expect(getPermissionButton(page)).toBeVisible();
  await page.evaluate(() => localStorage.clear());

  await page.goto(linkPath);

  await expect(page.getByText('This link has expired')).toBeVisible();
});

for (const provider of ['Apple', 'Google']) {
  test(`signs in with ${provider}`, async ({ page }) => {
    await page.goto('/');

    await page.getByRole('button', { name: `Continue with ${provider}` }).click();

    await expect(getPermissionButton(page)).toBeVisible();
  });
}

test('a revoked session returns to sign-in', async ({ page, signIn }) => {
  const user = await signIn();
  await user.request('POST', '/auth/sign-out');

  await page.goto('/');

  await expect(page.getByLabel('Email address')).toBeVisible();
});
