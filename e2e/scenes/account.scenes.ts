import type { Page } from '@playwright/test';
import { neverRespond, respondWithError } from '../../dev/fakeApi/fakeApi';
import { buildAccount, createAccountHandlers } from '../../dev/fakeApi/handlers/account';
import { STORE_BEHAVIOUR_KEY } from '../../dev/standIns/billing';
import { expect, scene } from '../support/scene';

const { usage } = buildAccount();

const strikerAccount = {
  tier: 'striker',
  quietStart: '23:00',
  quietEnd: '07:30',
  usage: { ...usage, activeAlerts: 2, backtests: 1, questions: 2 },
  subscription: { store: 'apple', expiresAt: '2027-02-04T12:00:00.000Z', willRenew: true },
} as const;

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();

const setStoreBehaviour = (page: Page, behaviour: string) =>
  page.evaluate(([key, value]) => localStorage.setItem(key, value), [
    STORE_BEHAVIOUR_KEY,
    behaviour,
  ] as const);

scene('account', async ({ page, signIn, fakeApi, capture }) => {
  await signIn({ tier: 'striker' });
  fakeApi.addHandlers(...createAccountHandlers(strikerAccount));
  await page.goto('/account');
  await expect(page.getByText('Striker plan')).toBeVisible();
  await capture('account');

  await clickButton(page, 'Have a code?');
  await page.getByRole('textbox', { name: 'Code' }).fill('DERBY27');
  await clickButton(page, 'Redeem');
  await expect(page.getByText('Code not valid')).toBeVisible();
  await capture('account-code-not-valid');
  await clickButton(page, 'Close');

  await clickButton(page, 'Privacy and your data');
  await capture('account-privacy');
  await clickButton(page, 'Close');

  await clickButton(page, 'Sign out');
  await capture('account-sign-out');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'Delete account');
  await capture('account-delete');
});

scene('account after a downgrade, then offline', async ({ page, context, signIn, fakeApi, capture }) => {
  await signIn();
  fakeApi.addHandlers(
    ...createAccountHandlers({
      email: 'a.very.long.address.for.a.supporter@subdomain.example.com',
      usage: { ...usage, activeAlerts: 2, questions: 1 },
      switchedOffAlertNames: ['Late pressure', 'Corner storm'],
    }),
  );
  await page.goto('/account');
  await expect(page.getByText('Free plan')).toBeVisible();
  await capture('account-downgraded');

  await context.setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await capture('account-offline');
});

scene('account and plans while loading and failing', async ({ page, signIn, fakeApi, capture }) => {
  await signIn();
  const failure = { status: 500, code: 'internal_error' };
  fakeApi.addHandlers(respondWithError('PATCH', '/account', failure));
  for (const path of ['account', 'plans']) {
    fakeApi.addHandlers(neverRespond('GET', '/account'));
    await page.goto(`/${path}`);
    await expect(page.getByRole('progressbar').last()).toBeVisible();
    await capture(`${path}-loading`);

    fakeApi.addHandlers(respondWithError('GET', '/account', failure));
    await page.reload();
    await expect(page.getByText(/didn’t load/).last()).toBeVisible();
    await capture(`${path}-error`);
  }
});

scene('plans', async ({ page, signIn, fakeApi, capture }) => {
  await signIn({ tier: 'striker' });
  fakeApi.addHandlers(...createAccountHandlers(strikerAccount));
  await page.goto('/plans');
  await expect(page.getByText('£9.99', { exact: true })).toBeVisible();
  await capture('plans');

  for (const behaviour of ['pending', 'cancelled', 'failed', 'purchased']) {
    await setStoreBehaviour(page, behaviour);
    await clickButton(page, /^Upgrade to Guru/);
    await capture(`plans-${behaviour}`);
  }
});

scene('plans at a limit, and without prices', async ({ page, signIn, capture }) => {
  await signIn();
  await page.goto('/plans?limit=backtests');
  await expect(page.getByText(/They reset at/)).toBeVisible();
  await capture('plans-limit-reached');

  await setStoreBehaviour(page, 'unavailable');
  await page.goto('/plans');
  await expect(page.getByText(/Couldn’t get prices/)).toBeVisible();
  await capture('plans-no-prices');
});
