import type { Page } from '@playwright/test';
import {
  buildMatchDay,
  buildMatchStats,
  respondWithMatches,
  respondWithMatchStats,
} from '../dev/fakeApi/handlers/matches';
import { buildMatch, postFeedUpdate } from './support/feed';
import { expect, test } from './support/test';

const toTeam = (name: string) => ({ id: name.toLowerCase(), name });

async function dragScrollHandleToEnd(page: Page) {
  await page.getByRole('slider', { name: 'Fast scroll' }).hover();
  await page.mouse.down();
  await page.mouse.move(380, 840, { steps: 20 });
  await page.mouse.up();
}

test('acceptance check 12: the value filter keeps only priced matches with an edge of 5 points or more', async ({
  page,
  signIn,
}) => {
  const user = await signIn();
  const [largeEdge, smallEdge, unpriced] = ['Leeds', 'Everton', 'Burnley'].map(name =>
    buildMatch({
      home: toTeam(name),
      away: toTeam(`${name} Rovers`),
      kickoff: new Date().toISOString().replace(/T.*/, 'T23:59:59Z'),
    }),
  );
  await postFeedUpdate(largeEdge, smallEdge, unpriced);
  const getPrediction = async () =>
    (await user.request('GET', `/matches/${largeEdge.id}/stats`)).match.prediction;
  await expect.poll(getPrediction).not.toBeNull();
  // None of the teams has a history, so the three matches have the same prediction.
  const { pHome, pDraw, pAway } = await getPrediction();
  const buildMarket = (homeEdge: number) => ({
    home: 1 / (pHome - homeEdge),
    draw: 1 / pDraw,
    away: 1 / (pAway + homeEdge),
  });
  await postFeedUpdate(
    { ...largeEdge, market: buildMarket(0.05) },
    { ...smallEdge, market: buildMarket(0.04) },
  );
  await page.goto('/');
  await expect(page.getByTestId('match-row')).toHaveCount(3);

  await page.getByRole('button', { name: 'Guru vs Market' }).click();
  await page.getByRole('radio', { name: 'Value' }).click();
  await page.getByRole('button', { name: 'Show 1 match' }).click();

  await expect(page.getByTestId('match-row')).toHaveCount(1);
  await expect(page.getByTestId('match-row')).toHaveAccessibleName(/^Leeds v Leeds Rovers.*Value: Leeds/);
});

/** Returns a handle whose `maxRowCount` follows the largest number of rows that were mounted at once. */
function observeRowCount(page: Page) {
  return page.evaluateHandle(() => {
    const observation = { maxRowCount: 0 };
    new MutationObserver(() => {
      const rowCount = document.querySelectorAll('[data-testid="match-row"]').length;
      observation.maxRowCount = Math.max(observation.maxRowCount, rowCount);
    }).observe(document.body, { childList: true, subtree: true });
    return observation;
  });
}

test.describe('with 1,000 matches', () => {
  test.beforeEach(async ({ page, signIn, fakeApi }) => {
    await signIn();
    fakeApi.addHandlers(respondWithMatches(buildMatchDay(1000)), respondWithMatchStats(buildMatchStats()));
    await page.goto('/');
  });

  test('the fast-scroll handle reaches the last match', async ({ page }) => {
    await dragScrollHandleToEnd(page);

    await expect(page.getByText('Home 999')).toBeInViewport();
  });

  test('at most 40 rows are mounted at any time during a fast scroll', async ({ page }) => {
    const observation = await observeRowCount(page);

    await dragScrollHandleToEnd(page);
    await page.getByText('Home 999').waitFor();

    expect((await observation.jsonValue()).maxRowCount).toBeLessThanOrEqual(40);
  });

  test('the list keeps its position after a match is opened and closed', async ({ page }) => {
    await dragScrollHandleToEnd(page);
    await page.getByText('Home 999').click();

    await page.getByRole('button', { name: 'Back', exact: true }).click();

    await expect(page.getByText('Home 999')).toBeInViewport();
  });

  test('Back to top returns to the first match', async ({ page }) => {
    await dragScrollHandleToEnd(page);

    await page.getByRole('button', { name: 'Back to top' }).click();

    await expect(page.getByText('Home 0', { exact: true })).toBeInViewport();
  });
});
