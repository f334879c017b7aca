import type { MatchStats } from '@data/api/generated/types.gen';
import { neverRespond, respondWithError } from '../../dev/fakeApi/fakeApi';
import {
  buildMatch,
  buildMatchStats,
  buildSideStats,
  respondWithMatchStats,
  SCHEDULED_FIELDS,
} from '../../dev/fakeApi/handlers/matches';
import { buildTrigger, createTriggerHandlers } from '../../dev/fakeApi/handlers/triggers';
import { expect, scene } from '../support/scene';

const liveStats: MatchStats = buildMatchStats({
  home: buildSideStats('home', {
    possession: 54,
    pressure: 78,
    shotsOn: 6,
    shotsOff: 7,
    corners: 7,
    attacks: 83,
    dangerousAttacks: 49,
    saves: 2,
    fouls: 8,
    yellow: 1,
  }),
  away: buildSideStats('away', {
    possession: 46,
    pressure: 34,
    shotsOn: 3,
    shotsOff: 4,
    corners: 3,
    attacks: 64,
    dangerousAttacks: 31,
    saves: 5,
    fouls: 11,
    yellow: 2,
  }),
  momentum: Array.from({ length: 67 }, (_, index) => ({
    minute: index + 1,
    addedMinute: 0,
    playingMinute: index + 1,
    momentum: Math.round(45 * Math.sin(index / 4.6) + 18 * Math.sin(index * 1.3) + index / 2 - 10),
  })),
  events: [
    { minute: 23, addedMinute: 0, type: 'goal', side: 'away', detail: 'J. Lindqvist' },
    { minute: 35, addedMinute: 0, type: 'card', side: 'home', detail: 'Yellow card: T. Marsh' },
    { minute: 41, addedMinute: 0, type: 'card', side: 'away', detail: 'Yellow card: R. Vidal' },
    { minute: 54, addedMinute: 0, type: 'goal', side: 'home', detail: 'B. Adeyemi (penalty)' },
    { minute: 61, addedMinute: 0, type: 'sub', side: 'home', detail: 'G. Ferraz for E. Obi' },
    { minute: 64, addedMinute: 0, type: 'card', side: 'away', detail: 'Yellow card: M. Kovac' },
  ],
});

scene('stats with a matched alert', async ({ page, signIn, fakeApi, capture }) => {
  await signIn();
  fakeApi.addHandlers(respondWithMatchStats(liveStats), ...createTriggerHandlers([buildTrigger()]));
  await page.goto('/matches/match-1');
  await expect(page.getByText('Alert matched')).toBeVisible();
  await capture('match-stats', { fullHeight: 1620 });
  await capture('match-stats-collapsed', { scrollTo: page.getByRole('listitem').last() });
});

scene('retracted alert and delayed data', async ({ page, signIn, fakeApi, capture }) => {
  await signIn();
  fakeApi.addHandlers(
    respondWithMatchStats({ ...liveStats, match: buildMatch({ isDataDelayed: true }) }),
    ...createTriggerHandlers([buildTrigger({ isRetracted: true })]),
  );
  await page.goto('/matches/match-1');
  await expect(page.getByText('Alert retracted')).toBeVisible();
  await capture('match-stats-retracted');
});

scene('finished match', async ({ page, signIn, capture }) => {
  const user = await signIn();
  const yesterday = new Date(Date.now() - 86_400_000).toISOString().slice(0, 10);
  const { matches } = await user.request('GET', `/matches?date=${yesterday}&status=finished`);
  const [highestScoringMatch] = matches.sort((a, b) => b.homeScore + b.awayScore - a.homeScore - a.awayScore);
  await page.goto(`/matches/${highestScoringMatch.id}`);
  await expect(page.getByRole('button', { name: 'Replay this match' })).toBeVisible();
  await capture('match-stats-finished', { fullHeight: 1620 });
});

scene('before kickoff and postponed', async ({ page, signIn, fakeApi, capture }) => {
  await signIn();
  for (const status of ['scheduled', 'postponed'] as const) {
    const match = buildMatch({ ...SCHEDULED_FIELDS, id: status, status, home: 'Borussia Mönchengladbach' });
    fakeApi.addHandlers(respondWithMatchStats(buildMatchStats({ match })));
    await page.goto(`/matches/${status}`);
    await expect(page.getByRole('button', { name: /^See / })).toBeVisible();
    await capture(`match-${status}`);
  }
});

scene('loading and error', async ({ page, signIn, fakeApi, capture }) => {
  await signIn();
  fakeApi.addHandlers(neverRespond('GET', '/matches/{id}/stats'));
  await page.goto('/');
  await page.getByTestId('match-row').first().click();
  await expect(page.getByRole('tab', { name: 'Stats' })).toBeVisible();
  await capture('match-loading');

  fakeApi.addHandlers(
    respondWithError('GET', '/matches/{id}/stats', { status: 500, code: 'internal_error' }),
  );
  await page.goto('/matches/match-1');
  await expect(page.getByText('This match didn’t load')).toBeVisible();
  await capture('match-error');
});
