import { buildLiveMatch, postFeedUpdate } from './support/feed';
import { expect, test } from './support/test';

// The server keeps a summary for a minute per time zone, so this test takes a zone that no other uses.
test.use({ timezoneId: 'Asia/Kathmandu' });

test('the Summary tells a live red card and links to the match', async ({ page, signIn }) => {
  await postFeedUpdate(buildLiveMatch({ homeStats: { red: 1 }, awayStats: { red: 0 } }));
  await signIn();
  await page.goto('/summary');
  await expect(page.getByRole('heading', { name: 'Ten-man Arsenal are holding on' })).toBeVisible();

  await page.getByTestId('match-row').click();

  await expect(page.getByRole('tab', { name: 'Ask Guru' })).toBeVisible();
});
