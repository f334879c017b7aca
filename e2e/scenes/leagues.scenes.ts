import { neverRespond, respondWithError } from '../../dev/fakeApi/fakeApi';
import { expect, scene } from '../support/scene';

const followedLeagueIds = ['eng-1', 'esp-1', 'ita-1', 'ger-1'];

scene('league tables', async ({ page, signIn, capture }) => {
  const user = await signIn();
  await user.request('PATCH', '/account', { followedLeagueIds });
  await page.goto('/leagues');
  await expect(page.getByText('Team metrics')).toBeVisible();
  await capture('leagues');

  await page.getByRole('button', { name: 'Bundesliga' }).click();
  await page.getByText('Full table').click();
  await page.getByRole('radio', { name: 'Pressure' }).click();
  await capture('leagues-full-table', { fullHeight: 1400 });

  await page.getByRole('button', { name: /^2\. / }).click();
  await expect(page.getByText('Goals for and against')).toBeVisible();
  await capture('leagues-team');
});

scene('following leagues', async ({ page, signIn, capture }) => {
  await signIn();
  await page.goto('/leagues');
  await expect(page.getByText('Follow your leagues')).toBeVisible();
  await capture('leagues-empty');

  await page.getByRole('button', { name: 'Choose leagues' }).click();
  await page.getByRole('checkbox', { name: /Premier League/ }).click();
  await page.getByRole('checkbox', { name: /Bundesliga/ }).click();
  await capture('follow-leagues');

  await page.getByLabel('Search by league or country').fill('Atlantis');
  await capture('follow-leagues-no-results');
});

scene('league table failures', async ({ page, signIn, fakeApi, capture }) => {
  const user = await signIn();
  await user.request('PATCH', '/account', { followedLeagueIds });
  fakeApi.addHandlers(neverRespond('GET', '/standings'));
  await page.goto('/leagues');
  await expect(page.getByRole('button', { name: 'LaLiga' })).toBeVisible();
  await capture('leagues-loading');

  fakeApi.addHandlers(respondWithError('GET', '/standings', { status: 500, code: 'internal' }));
  await page.getByRole('button', { name: 'LaLiga' }).click();
  await expect(page.getByText('The table didn’t load')).toBeVisible();
  await capture('leagues-error');
});
