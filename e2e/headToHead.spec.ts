import { buildMatch, postFeedUpdate } from './support/feed';
import { expect, test } from './support/test';

const createGoal = (side: string, minute: number) => ({ type: 'goal', side, minute });

test('acceptance check 10: toggling Home shows the histogram and percentages of home meetings only', async ({
  page,
  signIn,
}) => {
  const fixture = buildMatch();
  const homeMeeting = buildMatch({
    status: 'finished',
    kickoff: '2025-03-01T15:00:00Z',
    homeScore: 1,
    awayScore: 0,
    events: [createGoal('home', 10)],
  });
  const awayMeeting = buildMatch({
    home: fixture.away,
    away: fixture.home,
    status: 'finished',
    kickoff: '2025-10-01T15:00:00Z',
    homeScore: 2,
    awayScore: 1,
    events: [createGoal('away', 5), createGoal('home', 80), createGoal('home', 88)],
  });
  await postFeedUpdate(fixture, homeMeeting, awayMeeting);
  await signIn();
  await page.goto(`/matches/${fixture.id}`);
  await page.getByRole('tab', { name: 'H2H' }).click();
  const histogram = page.getByRole('img', { name: /^Goals by period/ });
  const cleanSheets = page.getByRole('img', { name: /^Clean sheets/ });
  await expect(histogram).toHaveAccessibleName(/1–15: 2 and 0.*76–90: 0 and 2/);
  await expect(cleanSheets).toHaveAccessibleName(/50%/);

  await page.getByRole('radio', { name: 'Arsenal home' }).click();

  await expect(histogram).toHaveAccessibleName(/1–15: 1 and 0.*76–90: 0 and 0/);
  await expect(cleanSheets).toHaveAccessibleName(/100%/);
});
