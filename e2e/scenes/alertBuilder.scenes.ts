import type { Page } from '@playwright/test';
import { respondWithError } from '../../dev/fakeApi/fakeApi';
import { expect, scene } from '../support/scene';

async function describeAlert(page: Page, prompt: string) {
  await page.getByRole('textbox', { name: 'Describe your alert' }).fill(prompt);
  await page.getByRole('button', { name: /^Draft/ }).click();
}

scene('alert builder', async ({ page, signIn, capture }) => {
  await signIn({ tier: 'striker' });
  await page.goto('/alerts/builder');
  await expect(page.getByRole('button', { name: /this now/ })).toBeVisible();
  await capture('builder-new');

  await describeAlert(
    page,
    'A team has pressure over 30 and shots rise by 1 in 10 minutes, with 2 corners in total, every 15 minutes',
  );
  await expect(page.getByText('repeats after 15 min')).toBeVisible();
  await capture('builder', { fullHeight: 1640 });

  await page.getByRole('button', { name: 'Leagues' }).click();
  await page.getByRole('checkbox', { name: /Premier League/ }).click();
  await capture('builder-leagues');
  await page.getByRole('button', { name: 'Use 1 league' }).click();

  await page.getByRole('button', { name: 'Close' }).click();
  await capture('builder-discard');
});

scene('alert builder, live matches', async ({ page, signIn, capture }) => {
  await signIn();
  await page.goto('/alerts/builder');
  await page.getByRole('textbox', { name: 'Value' }).fill('1');
  await expect(page.getByText('Total corners ≥ 1')).toBeVisible();
  await page.getByRole('button', { name: /live match(es)? meets? this now/ }).click();
  await capture('builder-live-matches');
});

scene('alert builder, problems', async ({ page, signIn, fakeApi, capture }) => {
  await signIn();
  await page.goto('/alerts/builder');
  await describeAlert(
    page,
    'The underdog has 25 more dangerous attacks, win probability of 40% and 3 offsides',
  );
  await expect(page.getByText(/couldn’t express “3 offsides”/)).toBeVisible();
  await capture('builder-unsupported');

  await page.getByRole('textbox', { name: 'Value' }).fill('140');
  await page.getByRole('textbox', { name: 'Start minute' }).fill('70');
  await page.getByRole('textbox', { name: 'End minute' }).fill('60');
  await page.getByRole('button', { name: 'Save' }).click();
  await capture('builder-invalid', {
    scrollTo: page.getByText('The start minute can’t be after the end minute.'),
  });

  fakeApi.addHandlers(respondWithError('POST', '/ai/alert-draft', { status: 503, code: 'guru_busy' }));
  await describeAlert(page, 'A red card while level');
  await capture('builder-guru-busy', { scrollTo: page.getByText('Guru is busy, try again') });
});

scene('alert builder, offline', async ({ page, signIn, capture, context }) => {
  await signIn();
  await page.goto('/alerts/builder?templateId=cornerRush');
  await expect(page.getByRole('button', { name: /this now/ })).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('Saving and backtesting need a connection.')).toBeVisible();
  await capture('builder-offline');
});
