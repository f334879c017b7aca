import { buildLiveMatch, postFeedUpdate } from './support/feed';
import { expect, test } from './support/test';

async function askQuestion(page, text: string) {
  await page.getByRole('textbox', { name: 'Ask about this match' }).fill(text);
  await page.getByRole('button', { name: 'Send question' }).click();
}

test.beforeEach(async ({ page, signIn }) => {
  const match = buildLiveMatch({ homeStats: { corners: 7 }, awayStats: { corners: 2 } });
  await postFeedUpdate(match);
  await signIn();
  await page.goto(`/matches/${match.id}?tab=askGuru`);
  await expect(page.getByText('3 of 3 questions left today')).toBeVisible();
});

test('a question and its follow-up are answered from the feed and kept after a restart', async ({ page }) => {
  await askQuestion(page, 'how many corners have the gunners had');
  await expect(page.getByText('Arsenal have won 7 corners')).toBeVisible();
  await askQuestion(page, 'and Chelsea?');
  await expect(page.getByText('Chelsea have won 2 corners')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Chelsea have won 2 corners')).toBeVisible();
  await expect(page.getByText('1 of 3 questions left today')).toBeVisible();
});

test('a betting question is refused and uses no quota', async ({ page }) => {
  await askQuestion(page, 'should I put a tenner on Arsenal');

  await expect(page.getByText('I don’t give betting advice')).toBeVisible();
  await expect(page.getByText('3 of 3 questions left today')).toBeVisible();
});

test('a Free user’s fourth question opens Plans', async ({ page }) => {
  for (const [index, text] of ['score?', 'corners?', 'who will win'].entries()) {
    await askQuestion(page, text);
    await expect(page.getByRole('button', { name: 'Report this answer' })).toHaveCount(index + 1);
  }

  await askQuestion(page, 'how long is left');

  await expect(page.getByRole('button', { name: /^Restore/ })).toBeVisible();
});
