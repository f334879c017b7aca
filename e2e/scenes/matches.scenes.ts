import { neverRespond, refuseConnection, respondWithError } from '../../dev/fakeApi/fakeApi';
import {
  buildMatch,
  buildMatchDay,
  FINISHED_FIELDS,
  respondWithMatches,
  SCHEDULED_FIELDS,
} from '../../dev/fakeApi/handlers/matches';
import { expect, scene } from '../support/scene';

const prediction = { kind: 'pre', pHome: 0.49, pDraw: 0.26, pAway: 0.25, likeliestOutcome: 'home' } as const;
const marketComparison = {
  pHome: 0.42,
  pDraw: 0.28,
  pAway: 0.3,
  agrees: true,
  valueOutcome: 'home',
  valueEdgePoints: 7,
} as const;

scene.beforeEach(async ({ signIn }) => {
  await signIn();
});

scene('matches', async ({ page, capture }) => {
  await page.goto('/');
  await expect(page.getByTestId('match-row').first()).toBeVisible();
  await capture('matches');

  await page.getByRole('button', { name: 'Filters' }).click();
  await expect(page.getByRole('radio', { name: 'Upcoming' })).toBeInViewport({ ratio: 1 });
  await page.getByRole('radio', { name: 'Value' }).click();
  await capture('matches-filters', { fullHeight: 1150 });
  await page.getByRole('button', { name: /^(Show \d|No matches)/ }).click();
  await capture('matches-filtered');
});

scene('calendar and search', async ({ page, capture }) => {
  await page.goto('/');

  await page.getByRole('button', { name: 'Choose a date' }).click();
  await capture('matches-calendar');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Search teams' }).click();
  await page.getByRole('textbox', { name: 'Search teams' }).fill('Atlantis');
  await capture('matches-search-empty');
});

scene('unusual rows', async ({ page, fakeApi, capture }) => {
  const matches = [
    {
      home: 'Borussia Mönchengladbach',
      away: 'Wolverhampton Wanderers',
      homeScore: 10,
      awayScore: 0,
      prediction,
    },
    { home: 'Sevilla', away: 'Valencia', minute: 90, addedMinute: 4, homeRedCards: 1, prediction },
    { home: 'Nottingham Forest', away: 'Bournemouth', isDataDelayed: true },
    { home: 'Fulham', away: 'Leeds', ...SCHEDULED_FIELDS, prediction, marketComparison },
    { home: 'Torino', away: 'Genoa', ...SCHEDULED_FIELDS, status: 'postponed' },
    { home: 'Barcelona', away: 'Getafe', ...FINISHED_FIELDS, homeScore: 3, prediction },
    { home: 'Tottenham', away: 'Man United', ...FINISHED_FIELDS, prediction },
    { home: 'Nice', away: 'Marseille', ...FINISHED_FIELDS, status: 'abandoned' },
  ] as const;
  fakeApi.addHandlers(respondWithMatches(matches.map(fields => buildMatch({ id: fields.home, ...fields }))));
  await page.goto('/');
  await expect(page.getByText('Data delayed')).toBeVisible();
  await capture('matches-unusual-rows', { fullHeight: 950 });
});

scene('fast scroll', async ({ page, fakeApi, capture }) => {
  fakeApi.addHandlers(respondWithMatches(buildMatchDay(1000)));
  await page.goto('/');
  await page.getByRole('slider', { name: 'Fast scroll' }).hover();
  await page.mouse.down();
  await page.mouse.move(380, 450, { steps: 10 });
  await expect(page.getByRole('button', { name: 'Back to top' })).toBeVisible();
  await capture('matches-fast-scroll');
});

scene('loading, error and empty day', async ({ page, fakeApi, capture }) => {
  fakeApi.addHandlers(neverRespond('GET', '/matches'));
  await page.goto('/');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('matches-loading');
  await expect(page.getByText('That took longer than it should')).toBeVisible();
  await capture('matches-timeout');

  fakeApi.addHandlers(respondWithMatches([]));
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('No matches on this day')).toBeVisible();
  await capture('matches-empty');
});

scene('offline and failed refresh', async ({ page, fakeApi, capture }) => {
  await page.goto('/');
  await expect(page.getByTestId('match-row').first()).toBeVisible();

  fakeApi.addHandlers(...['/matches', '/health', '/account'].map(path => refuseConnection('GET', path)));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByText('Offline — last updated')).toBeVisible({ timeout: 40_000 });
  await capture('matches-offline');

  fakeApi.addHandlers(respondWithError('GET', '/matches', { status: 500, code: 'internal_error' }));
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Couldn’t refresh')).toBeVisible();
  await capture('matches-refresh-failed');
});
