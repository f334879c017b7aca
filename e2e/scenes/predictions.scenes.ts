import { respondWithError } from '../../dev/fakeApi/fakeApi';
import {
  buildMatch,
  buildMatchStats,
  respondWithMatchStats,
  SCHEDULED_FIELDS,
} from '../../dev/fakeApi/handlers/matches';
import {
  buildRegeneration,
  EMPTY_FORECASTER_RECORD,
  respondWithGuruRecord,
  respondWithPredictions,
} from '../../dev/fakeApi/handlers/predictions';
import { expect, scene } from '../support/scene';

const getTabPath = (matchId = 'match-1') => `/matches/${matchId}?tab=guruVision`;

scene('live prediction and its sheets', async ({ page, signIn, fakeApi, capture }) => {
  await signIn({ tier: 'striker' });
  const regeneration = buildRegeneration({ state: 'cooldown', retryAfterSeconds: 110 });
  fakeApi.addHandlers(respondWithMatchStats(buildMatchStats()), respondWithPredictions({ regeneration }));
  await page.goto(getTabPath());
  await expect(page.getByText('Made at 66′')).toBeVisible();
  await capture('guru-vision-live', { fullHeight: 1800 });

  await page.getByRole('button', { name: 'About Win probability' }).click();
  await capture('guru-vision-explanation');
  await page.getByRole('button', { name: 'Got it' }).click();

  await page.getByRole('button', { name: 'About Guru vs Market' }).click();
  await expect(page.getByText('When Guru saw')).toBeVisible();
  await capture('guru-vision-value');
});

scene('Regenerate states', async ({ page, signIn, fakeApi, capture }) => {
  await signIn({ tier: 'striker' });
  const button = page.getByRole('button', { name: /regenerat/i });
  fakeApi.addHandlers(
    respondWithMatchStats(buildMatchStats()),
    respondWithError('POST', '/matches/{id}/regenerate', { status: 503, code: 'guru_busy' }),
  );
  const regenerations = [
    [buildRegeneration({ state: 'locked', limit: 0, usedCount: 0 }), /See plans/],
    [buildRegeneration({ state: 'limitReached', usedCount: 5 }), /No regenerations left/],
    [buildRegeneration({ state: 'available' }), /Regenerate$/],
  ] as const;
  for (const [regeneration, expectedText] of regenerations) {
    fakeApi.addHandlers(respondWithPredictions({ regeneration }));
    await page.goto(getTabPath());
    await expect(button).toHaveText(expectedText);
    await capture(`regenerate-${regeneration.state}`, { scrollTo: button });
  }

  await button.click();
  await expect(page.getByText('Guru is busy, try again')).toBeVisible();
  await capture('regenerate-busy', { scrollTo: button });

  await page.context().setOffline(true);
  await expect(page.getByText('Regenerate needs a connection')).toBeVisible();
  await capture('regenerate-offline', { scrollTo: button });
});

scene('simulated matches', async ({ page, signIn, capture }) => {
  const user = await signIn();
  for (const [status, dayOffset] of [
    ['live', 0],
    ['upcoming', 1],
    ['finished', -1],
  ] as const) {
    const date = new Date(Date.now() + dayOffset * 86_400_000).toISOString().slice(0, 10);
    const { matches } = await user.request('GET', `/matches?date=${date}&status=${status}`);
    const [match] = matches.sort((a, b) => b.homeScore + b.awayScore - a.homeScore - a.awayScore);
    await page.goto(getTabPath(match.id));
    await expect(page.getByText('Pre-match', { exact: true })).toBeVisible();
    await capture(`guru-vision-simulated-${status}`, { fullHeight: 1800 });
  }
});

scene('postponed match and missing prediction', async ({ page, signIn, fakeApi, capture }) => {
  await signIn();
  const match = buildMatch({ ...SCHEDULED_FIELDS, status: 'postponed', home: 'Borussia Mönchengladbach' });
  fakeApi.addHandlers(
    respondWithMatchStats(buildMatchStats({ match })),
    respondWithPredictions({ live: null, history: [], marketComparison: null }),
  );
  await page.goto(getTabPath());
  await expect(page.getByText('This match is postponed')).toBeVisible();
  await capture('guru-vision-postponed');

  fakeApi.addHandlers(respondWithPredictions({ pre: null, live: null, history: [] }));
  await page.reload();
  await expect(page.getByText('No prediction yet')).toBeVisible();
  await capture('guru-vision-empty');
});

scene('Guru’s record', async ({ page, signIn, fakeApi, capture }) => {
  await signIn();
  await page.goto('/guru-record');
  await expect(page.getByText('Does 60% mean 60%?')).toBeVisible();
  await capture('guru-record', { fullHeight: 1300 });

  fakeApi.addHandlers(
    respondWithGuruRecord({ guru: EMPTY_FORECASTER_RECORD, market: EMPTY_FORECASTER_RECORD }),
  );
  await page.reload();
  await expect(page.getByText('No record yet')).toBeVisible();
  await capture('guru-record-empty');
});
