import { neverRespond, respondWithError } from '../../dev/fakeApi/fakeApi';
import { buildRecord, createHeadToHeadHandler } from '../../dev/fakeApi/handlers/headToHead';
import { expect, scene } from '../support/scene';

const H2H_URL = '/matches/{id}/h2h';
const NO_SAMPLE = { count: 0, total: 0 };

scene.beforeEach(async ({ page, signIn }) => {
  const user = await signIn();
  const { matches } = await user.request('GET', '/matches?status=live');
  const pricedMatch = matches.find(match => match.marketHome !== null) ?? matches[0];
  await page.goto(`/matches/${pricedMatch.id}`);
});

scene('head-to-head', async ({ page, capture }) => {
  await page.getByRole('tab', { name: 'H2H' }).click();
  await expect(page.getByText('Both teams scored')).toBeVisible();
  await capture('head-to-head', { fullHeight: 1400 });
  await capture('head-to-head-rates', { scrollTo: page.getByText('Shot efficiency') });
});

scene('head-to-head without data', async ({ page, fakeApi, capture }) => {
  const record = buildRecord({ comebacks: NO_SAMPLE });
  const resultsOnly = { timedMeetingCount: 0, teamARecord: record, teamBRecord: record };
  fakeApi.addHandlers(
    createHeadToHeadHandler(venue => (venue === 'all' ? resultsOnly : { meetingCount: 0 })),
  );
  await page.getByRole('tab', { name: 'H2H' }).click();
  await expect(page.getByText('Goal times aren’t known')).toBeVisible();
  await capture('head-to-head-results-only');

  await page.getByRole('radio', { name: / home$/ }).click();
  await expect(page.getByText('No earlier meetings')).toBeVisible();
  await capture('head-to-head-empty');
});

scene('head-to-head failures', async ({ page, fakeApi, capture }) => {
  fakeApi.addHandlers(neverRespond('GET', H2H_URL));
  await page.getByRole('tab', { name: 'H2H' }).click();
  await capture('head-to-head-loading');

  fakeApi.addHandlers(respondWithError('GET', H2H_URL, { status: 500, code: 'internal' }));
  await page.getByRole('radio', { name: / home$/ }).click();
  await expect(page.getByText('Head-to-head didn’t load')).toBeVisible();
  await capture('head-to-head-error');
});
