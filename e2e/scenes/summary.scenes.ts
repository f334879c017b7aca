import { neverRespond, respondWithError } from '../../dev/fakeApi/fakeApi';
import { createSummaryHandler } from '../../dev/fakeApi/handlers/summary';
import { expect, scene } from '../support/scene';

scene.beforeEach(({ signIn }) => signIn());

scene('summary', async ({ page, context, capture }) => {
  await page.goto('/summary');
  await expect(page.getByText(/^Written at/)).toBeVisible();
  await capture('summary', { fullHeight: 2600 });

  await context.setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await capture('summary-offline');
});

scene('summary without content', async ({ page, fakeApi, capture }) => {
  fakeApi.addHandlers(neverRespond('GET', '/summary'));
  await page.goto('/summary');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('summary-loading');

  fakeApi.addHandlers(respondWithError('GET', '/summary', { status: 500, code: 'internal' }));
  await page.reload();
  await expect(page.getByText('The summary didn’t load')).toBeVisible();
  await capture('summary-error');

  fakeApi.addHandlers(createSummaryHandler([]));
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('No football today')).toBeVisible();
  await capture('summary-empty');
});
