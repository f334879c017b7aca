import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp } from '@ui/shared/testing/render';
import { respondWithError } from '../../../../../dev/fakeApi/fakeApi';
import { createAccountHandlers } from '../../../../../dev/fakeApi/handlers/account';
import { createFakeBilling, RECEIPT_KEY, STORE_BEHAVIOUR_KEY } from '../../../../../dev/standIns/billing';
import { createMemoryStorage } from '../../../../../dev/standIns/storage';

const UPGRADE_LABEL = 'Upgrade to Striker · £4.99 a month';

async function openPlans({ query = '', storeState = {}, handlers = [] } = {}) {
  const storage = createMemoryStorage(storeState);
  const billing = createFakeBilling(storage);
  const app = await renderApp({ path: `plans${query}`, services: { billing }, handlers });
  const pressButton = async (name: string) => app.user.press(await screen.findByRole('button', { name }));
  return { ...app, storage, billing, pressButton };
}

test('compares the limits of the three tiers', async () => {
  await openPlans();

  expect(
    await screen.findByLabelText('Backtests per day. Free: 1, Striker: 10, Guru: Unlimited'),
  ).toBeOnTheScreen();
});

test('a purchase makes the selected tier the user’s plan', async () => {
  const { user, pressButton } = await openPlans();

  await user.press(await screen.findByRole('radio', { name: 'Guru, £9.99 a month' }));
  await pressButton('Upgrade to Guru · £9.99 a month');

  expect(await screen.findByRole('radio', { name: 'Guru, £9.99 a month, Your plan' })).toBeOnTheScreen();
});

test.each([
  ['pending', /Waiting for the store/],
  ['cancelled', /You haven’t been charged/],
  ['failed', /The store couldn’t complete that/],
])('a %s purchase says so and uploads nothing', async (behaviour, expectedText) => {
  const { fakeApi, pressButton } = await openPlans({ storeState: { [STORE_BEHAVIOUR_KEY]: behaviour } });

  await pressButton(UPGRADE_LABEL);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST', '/purchases')).toEqual([]);
});

test('a pending purchase turns into a confirmation when the store completes it', async () => {
  const { billing, pressButton } = await openPlans({ storeState: { [STORE_BEHAVIOUR_KEY]: 'pending' } });
  await pressButton(UPGRADE_LABEL);
  await screen.findByText(/Waiting for the store/);

  await act(() => billing.emitTransaction('striker', 'user'));

  expect(await screen.findByText(/You’re on Striker/)).toBeOnTheScreen();
});

test.each([
  [503, 'store_unavailable', /couldn’t confirm your purchase yet/],
  [409, 'purchase_owned_by_other_account', /belongs to another Pitchwire account/],
  [400, 'verification_failed', /couldn’t verify that purchase/],
])('an upload that gets %i %s is explained', async (status, code, expectedText) => {
  const { pressButton } = await openPlans({
    handlers: [respondWithError('POST', '/purchases', { status, code })],
  });

  await pressButton(UPGRADE_LABEL);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [{ [RECEIPT_KEY]: 'fake:guru:user' }, /You’re on Guru/],
  [{}, /No active subscription was found/],
])('restoring with the store state %j shows %s', async (storeState, expectedText) => {
  const { pressButton } = await openPlans({ storeState });

  await pressButton('Restore purchases');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('prices that did not load can be retried', async () => {
  const { storage, pressButton } = await openPlans({ storeState: { [STORE_BEHAVIOUR_KEY]: 'unavailable' } });
  await screen.findByText('Couldn’t get prices from the store.');
  await storage.removeItem(STORE_BEHAVIOUR_KEY);

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: UPGRADE_LABEL })).toBeEnabled();
});

test.each([
  ['activeAlerts', /reached your plan’s 2 active alerts/],
  ['backtests', /used today’s backtests\. They reset at \d\d:\d\d/],
  ['questions', /used today’s Guru questions\. They reset at \d\d:\d\d/],
  ['regenerations', /comes with Striker and Guru/],
])('says that the %s limit was reached', async (limit, expectedText) => {
  await openPlans({ query: `?limit=${limit}` });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a plan billed by the other store is changed there', async () => {
  const subscription = { store: 'google', expiresAt: '2027-02-04T12:00:00.000Z', willRenew: true } as const;
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  const { pressButton } = await openPlans({
    handlers: createAccountHandlers({ tier: 'striker', subscription }),
  });

  await pressButton('Change your plan in Google Play');

  expect(Linking.openURL).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
});
