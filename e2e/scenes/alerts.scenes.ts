import { neverRespond, refuseConnection, respondWithError } from '../../dev/fakeApi/fakeApi';
import { buildAlert, buildId, createAlertHandlers } from '../../dev/fakeApi/handlers/alerts';
import { buildTeam } from '../../dev/fakeApi/handlers/matches';
import { buildTrigger, createTriggerHandlers } from '../../dev/fakeApi/handlers/triggers';
import { expect, scene } from '../support/scene';

const getMinutesAgo = (minuteCount: number) => new Date(Date.now() - minuteCount * 60_000).toISOString();

function buildLastTrigger(home: string, away: string, minuteCount: number) {
  return { id: buildId(100), matchId: 'match-1', home, away, createdAt: getMinutesAgo(minuteCount) };
}

const buildAlerts = () => [
  buildAlert({
    summary: 'Pressure ≥ 70, total corners ≥ 8 and team shots on target +2 in 10 min · 60′–85′',
    lastTrigger: buildLastTrigger('Arsenal', 'Man City', 1),
    recentTriggerCount: 3,
  }),
  buildAlert({
    id: buildId(2),
    name: 'Favourite in trouble',
    summary: 'Total shots ≥ 15 · favourite trailing · 70′–90′',
    lastTrigger: buildLastTrigger('Tottenham', 'Man United', 80),
  }),
  buildAlert({
    id: buildId(3),
    name: 'Heated first half',
    summary: 'Total cards ≥ 4 or total fouls ≥ 16 · 0′–45′',
    active: false,
    lastTrigger: buildLastTrigger('Lazio', 'Roma', 10_000),
  }),
];

const buildTriggers = () => [
  buildTrigger({ createdAt: getMinutesAgo(1) }),
  buildTrigger({
    id: buildId(101),
    homeTeam: buildTeam('Brighton', { code: 'BHA', primaryColor: '#0057B8' }),
    awayTeam: buildTeam('Aston Villa', { code: 'AVL', primaryColor: '#670E36', secondaryColor: '#95BFE5' }),
    outcomes: { goal: 'happened', corner: 'happened', card: 'didNotHappen' },
    createdAt: getMinutesAgo(20),
  }),
  buildTrigger({
    id: buildId(102),
    homeTeam: buildTeam('Newcastle', { primaryColor: '#241F20' }),
    awayTeam: buildTeam('Everton', { primaryColor: '#003399' }),
    isRetracted: true,
    createdAt: getMinutesAgo(25),
  }),
  buildTrigger({
    id: buildId(103),
    alertName: 'Favourite in trouble',
    homeTeam: buildTeam('Borussia Mönchengladbach', { code: 'BMG', primaryColor: '#00963F' }),
    awayTeam: buildTeam('Eintracht Frankfurt', { code: 'SGE' }),
    minute: 90,
    addedMinute: 4,
    outcomes: { goal: 'didNotHappen', corner: 'happened', card: 'happened' },
    deliveryState: 'quietHours',
    createdAt: getMinutesAgo(1440),
  }),
  buildTrigger({
    id: buildId(104),
    outcomes: { goal: 'didNotHappen', corner: 'noData', card: 'noData' },
    deliveryState: 'failed',
    createdAt: getMinutesAgo(5000),
  }),
];

const createHandlers = () => [
  ...createAlertHandlers(buildAlerts(), { tier: 'striker', activeLimit: 10 }),
  ...createTriggerHandlers(buildTriggers()),
];

scene('alerts, menu and triggers', async ({ page, signIn, fakeApi, capture }) => {
  await signIn({ tier: 'striker' });
  fakeApi.addHandlers(...createHandlers());
  await page.goto('/alerts');
  await expect(page.getByText('See all')).toBeVisible();
  await capture('alerts');

  await page.getByRole('button', { name: 'Options for Late pressure' }).click();
  await capture('alerts-menu');
  await page.getByRole('button', { name: 'Delete' }).click();
  await capture('alerts-delete');
  await page.getByRole('button', { name: 'Keep alert' }).click();

  await page.getByText('See all').click();
  await expect(page.getByText('Quiet hours')).toBeVisible();
  await capture('triggers');
});

scene('alerts, rate-limited', async ({ page, signIn, fakeApi, capture }) => {
  await signIn({ tier: 'striker' });
  const refusal = { status: 429, code: 'rate_limited', message: 'Too many requests.', retryAfterSeconds: 90 };
  fakeApi.addHandlers(...createHandlers(), respondWithError('PATCH', '/alerts/{id}', refusal));
  await page.goto('/alerts');
  await page.getByRole('switch', { name: 'Late pressure' }).click();
  await expect(page.getByText(/Try again in/)).toBeVisible();
  await capture('alerts-rate-limited');
});

scene('alerts, empty', async ({ page, signIn, capture }) => {
  await signIn();
  await page.goto('/alerts');
  await expect(page.getByText('No alerts yet. Build one')).toBeVisible();
  await capture('alerts-empty');

  await page.goto('/alerts/triggers');
  await expect(page.getByText('Nothing has triggered yet')).toBeVisible();
  await capture('triggers-empty');
});

scene('alerts, offline with notifications denied', async ({ page, signIn, fakeApi, capture, context }) => {
  await signIn({ tier: 'striker', pushPermission: 'denied' });
  fakeApi.addHandlers(...createHandlers());
  await page.goto('/alerts');
  await expect(page.getByText('Notifications are off')).toBeVisible();
  fakeApi.addHandlers(refuseConnection('GET', '/alerts'), refuseConnection('GET', '/triggers'));
  await context.setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await capture('alerts-offline');
});

scene('alerts, loading and error', async ({ page, signIn, fakeApi, capture }) => {
  await signIn();
  fakeApi.addHandlers(neverRespond('GET', '/alerts'));
  await page.goto('/alerts');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('alerts-loading');

  fakeApi.addHandlers(respondWithError('GET', '/alerts', { status: 500, code: 'internal_error' }));
  await page.reload();
  await expect(page.getByText('Alerts didn’t load')).toBeVisible();
  await capture('alerts-error');
});
