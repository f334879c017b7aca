import { buildAlert, createAlertHandlers } from '../../dev/fakeApi/handlers/alerts';
import { buildTrigger, createTriggerHandlers } from '../../dev/fakeApi/handlers/triggers';
import { emulateFontScale, LARGEST_FONT_SCALE } from '../support/fontScale';
import { expect, scene } from '../support/scene';

scene.beforeEach(({ page }) => emulateFontScale(page, LARGEST_FONT_SCALE));

scene('large text: matches and summary', async ({ page, signIn, capture }) => {
  await signIn();
  await page.goto('/');
  await expect(page.getByTestId('match-row').first()).toBeVisible();
  await capture('large-text-matches');

  await page.getByRole('button', { name: 'Filters' }).click();
  await capture('large-text-filters', { smallFullHeight: 2000 });

  await page.goto('/summary');
  await expect(page.getByText(/^Written at/)).toBeVisible();
  await capture('large-text-summary', { smallFullHeight: 2000 });
});

scene('large text: a live match', async ({ page, signIn, capture }) => {
  const user = await signIn();
  const { matches } = await user.request('GET', '/matches?status=live');
  const [match] = matches.filter(({ marketHome }) => marketHome !== null).sort((a, b) => b.minute - a.minute);
  await user.request('POST', `/matches/${match.id}/chat`, { text: 'Who is on top?' });

  for (const [tab, name, expectedText, smallFullHeight] of [
    ['stats', 'stats', 'Match stats', 2000],
    ['guruVision', 'guru-vision', 'Pre-match', 4000],
    ['headToHead', 'head-to-head', 'Both teams scored', 3000],
    ['askGuru', 'ask-guru', 'From live stats', 1400],
  ] as const) {
    await page.goto(`/matches/${match.id}?tab=${tab}`);
    await expect(page.getByText(expectedText).first()).toBeVisible();
    await capture(`large-text-${name}`, { smallFullHeight });
  }
});

scene('large text: a league table', async ({ page, signIn, capture }) => {
  const user = await signIn();
  await user.request('PATCH', '/account', { followedLeagueIds: ['eng-1'] });
  await page.goto('/leagues');
  await expect(page.getByText('Team metrics')).toBeVisible();
  await capture('large-text-leagues', { smallFullHeight: 2000 });

  await page.getByRole('button', { name: /^2\. / }).click();
  await capture('large-text-team', { smallFullHeight: 1000 });
});

scene('large text: alerts and triggers', async ({ page, signIn, fakeApi, capture }) => {
  await signIn({ pushPermission: 'denied' });
  fakeApi.addHandlers(...createAlertHandlers([buildAlert()]), ...createTriggerHandlers([buildTrigger()]));
  await page.goto('/alerts');
  await expect(page.getByText('See all')).toBeVisible();
  await capture('large-text-alerts', { smallFullHeight: 1200 });

  await page.getByText('See all').click();
  await capture('large-text-triggers');
});

scene('large text: a backtest and its replay', async ({ page, signIn, capture }) => {
  const user = await signIn();
  const conditions = [{ metric: 'pressure', side: 'either', op: 'gte', value: 70 }];
  const alert = await user.request('POST', '/alerts', { name: 'Pressure', conditions, cooldownMin: 5 });
  await page.goto(`/backtest?alertId=${alert.id}`);
  await page.getByRole('button', { name: 'Run backtest' }).click();
  await expect(page.getByText('What happened next')).toBeVisible({ timeout: 60_000 });
  await capture('large-text-backtest', { smallFullHeight: 5000 });

  await page.getByRole('button', { name: /\d–\d/ }).last().click();
  await expect(page.getByText('Minute by minute')).toBeVisible();
  await capture('large-text-replay', { smallFullHeight: 1400 });
});

scene('large text: plans and Guru’s record', async ({ page, signIn, capture }) => {
  await signIn();
  await page.goto('/plans');
  await expect(page.getByText('Your plan')).toBeVisible();
  await capture('large-text-plans', { smallFullHeight: 2400 });

  await page.goto('/guru-record');
  await expect(page.getByText('Does 60% mean 60%?')).toBeVisible();
  await capture('large-text-guru-record', { smallFullHeight: 2000 });
});

scene('large text: sign-in', async ({ page, capture }) => {
  await page.goto('/');
  await expect(page.getByLabel('Email address')).toBeVisible();
  await capture('large-text-sign-in', { smallFullHeight: 1400 });
});
