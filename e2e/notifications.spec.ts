import { callApi } from './support/api';
import { buildLiveMatch, postFeedUpdate } from './support/feed';
import { expect, test } from './support/test';

async function waitForDeviceRegistration(user) {
  await expect.poll(async () => (await user.request('GET', '/account')).pushDeviceId).not.toBeNull();
}

test('acceptance check 6: one push arrives within the cooldown, and its tap opens the Stats tab', async ({
  page,
  signIn,
}) => {
  const user = await signIn();
  const conditions = [{ metric: 'corners', side: 'total', op: 'gte', value: 8 }];
  await user.request('POST', '/alerts', { name: 'Corner rush', conditions, cooldownMin: 15, active: true });
  await page.goto('/');
  await waitForDeviceRegistration(user);

  const id = 'corner-match';
  for (const [minute, corners] of [
    [60, 4],
    [61, 5],
    [62, 6],
    [70, 7],
  ]) {
    await postFeedUpdate(buildLiveMatch({ id, minute, homeStats: { corners }, awayStats: { corners: 3 } }));
  }
  await page.getByRole('button', { name: /^Notification: .*Corner rush/ }).click();

  await expect(page).toHaveURL(new RegExp(`/matches/${id}\\?`));
  await expect(page.getByRole('tab', { name: 'Stats', selected: true })).toBeVisible();
  await expect(page.getByText('Alert matched')).toBeVisible();
  const { triggers } = await user.request('GET', '/triggers');
  const { pushes } = await callApi('GET', '/dev/pushes');
  expect(triggers).toMatchObject([{ minute: 61 }]);
  expect(pushes.filter(push => push.matchId === id)).toMatchObject([{ triggerId: triggers[0].id }]);
});

test.describe('in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test("the server learns the device's time zone", async ({ page, signIn }) => {
    const user = await signIn();

    await page.goto('/');

    await expect.poll(() => user.request('GET', '/account')).toMatchObject({ timeZone: 'Asia/Tokyo' });
  });
});
