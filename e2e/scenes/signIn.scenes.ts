import { neverRespond, respondWithError } from '../../dev/fakeApi/fakeApi';
import { signInHandlers } from '../../dev/fakeApi/handlers/signIn';
import { expect, scene } from '../support/scene';

scene('email sign-in', async ({ page, fakeApi, capture }) => {
  fakeApi.addHandlers(
    ...signInHandlers,
    respondWithError('POST', '/auth/verify', { status: 400, code: 'invalid_sign_in' }),
  );
  await page.goto('/');
  const emailField = page.getByLabel('Email address');
  await expect(emailField).toBeVisible();
  await capture('sign-in');

  await emailField.fill('fan@example');
  await emailField.press('Enter');
  await expect(page.getByText('Enter an email address')).toBeVisible();
  await capture('sign-in-invalid-email');

  await emailField.fill('fan@example.com');
  await emailField.press('Enter');
  await page.getByLabel('6-digit code').fill('482');
  await capture('sign-in-check-email');

  await page.getByLabel('6-digit code').fill('482913');
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await capture('sign-in-wrong-code');
});

scene('magic link', async ({ page, fakeApi, capture }) => {
  await page.goto('/auth/link?token=expired');
  await expect(page.getByText('This link has expired')).toBeVisible();
  await capture('sign-in-link-expired');

  fakeApi.addHandlers(...signInHandlers, neverRespond('POST', '/auth/verify'));
  await page.goto('/auth/link?token=pending');
  await expect(page.getByText('Is this your address?')).toBeVisible();
  await capture('sign-in-link-confirm');

  await page.getByRole('button', { name: 'Yes, sign me in' }).click();
  await expect(page.getByText('Signing you in')).toBeVisible();
  await capture('sign-in-link-pending');
});

scene('notification prompt', async ({ page, capture }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await expect(page.getByRole('button', { name: 'Turn on notifications' })).toBeVisible();
  await capture('notification-prompt');
});
