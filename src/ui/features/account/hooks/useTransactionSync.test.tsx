import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '@ui/shared/testing/render';
import { respondWithError } from '../../../../../dev/fakeApi/fakeApi';
import { createAccountHandlers } from '../../../../../dev/fakeApi/handlers/account';
import { createFakeBilling } from '../../../../../dev/standIns/billing';
import { createMemoryStorage } from '../../../../../dev/standIns/storage';

const storeOutage = respondWithError('POST', '/purchases', { status: 503, code: 'store_unavailable' });

async function launchAfterPurchase(handlers = []) {
  const billing = createFakeBilling(createMemoryStorage());
  await billing.emitTransaction('guru', 'user');
  return { billing, ...(await renderApp({ path: 'account', services: { billing }, handlers })) };
}

test('a transaction that arrived while the app was closed is uploaded, then finished', async () => {
  const { billing } = await launchAfterPurchase();

  expect(await screen.findByText('Guru plan')).toBeOnTheScreen();
  expect(await billing.getUnfinishedTransactions()).toEqual([]);
});

test('a transaction that arrives while the app is open is uploaded', async () => {
  const billing = createFakeBilling(createMemoryStorage());
  await renderApp({ path: 'account', services: { billing } });
  await screen.findByText('Free plan');

  await act(() => billing.emitTransaction('striker', 'user'));

  expect(await screen.findByText('Striker plan')).toBeOnTheScreen();
});

test('a transaction that the server has not recorded stays unfinished', async () => {
  const { billing, fakeApi } = await launchAfterPurchase([storeOutage]);

  await waitFor(() => expect(fakeApi.getRequests('POST', '/purchases')).toHaveLength(1));

  expect(await billing.getUnfinishedTransactions()).toHaveLength(1);
});

test('a failed upload is repeated on reconnecting', async () => {
  const { fakeApi, connectivity } = await launchAfterPurchase([storeOutage]);
  await screen.findByText('Free plan');
  act(() => connectivity.setConnected(false));
  fakeApi.addHandlers(...createAccountHandlers());

  act(() => connectivity.setConnected(true));

  expect(await screen.findByText('Guru plan')).toBeOnTheScreen();
});
