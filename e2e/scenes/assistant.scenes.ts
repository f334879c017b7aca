import { neverRespond, respondWithError } from '../../dev/fakeApi/fakeApi';
import { CHAT_URL } from '../../dev/fakeApi/handlers/chat';
import { expect, scene } from '../support/scene';

async function openChat(page, user, questions: string[]) {
  const { matches } = await user.request('GET', '/matches?status=live');
  // The match nearest to the hour has plenty of stats, and does not end during the scene.
  const [match] = matches.sort((a, b) => Math.abs(a.minute - 60) - Math.abs(b.minute - 60));
  for (const text of questions) await user.request('POST', `/matches/${match.id}/chat`, { text });
  await page.goto(`/matches/${match.id}?tab=askGuru`);
  await expect(page.getByText(/left today|See plans/)).toBeVisible();
}

scene('ask guru', async ({ page, signIn, capture }) => {
  await openChat(page, await signIn({ tier: 'striker' }), [
    'Why do you think that?',
    'Is another goal likely?',
  ]);
  await capture('ask-guru');

  await page.getByRole('button', { name: 'Report this answer' }).last().click();
  await capture('ask-guru-report');
});

scene('ask guru before an answer', async ({ page, context, signIn, fakeApi, capture }) => {
  await openChat(page, await signIn(), []);
  await capture('ask-guru-empty');

  fakeApi.addHandlers(respondWithError('POST', CHAT_URL, { status: 503, code: 'guru_busy' }));
  await page.getByRole('button', { name: /on top/ }).click();
  await expect(page.getByText('Guru is busy, try again')).toBeVisible();
  await capture('ask-guru-busy');

  fakeApi.addHandlers(neverRespond('POST', CHAT_URL));
  await page.getByRole('button', { name: 'Try again' }).click();
  await capture('ask-guru-thinking');

  await context.setOffline(true);
  await expect(page.getByText('Ask Guru needs a connection')).toBeVisible();
  await capture('ask-guru-offline');
});

scene('ask guru with no questions left', async ({ page, signIn, capture }) => {
  await openChat(page, await signIn(), ['What did I miss?', 'Who will win?', 'Show me the match stats']);
  await capture('ask-guru-quota');
});
