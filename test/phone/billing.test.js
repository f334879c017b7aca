import { Linking, NativeModules } from 'react-native';
import { createStoreBilling } from '@data/device/billing';
import { PRODUCT_IDS } from '@domain/billing';

const { NativeBilling } = NativeModules;
const transaction = { id: '1', receipt: 'receipt' };

test('lists only the tiers that the store sells', async () => {
  NativeBilling.getProducts.mockResolvedValue([{ id: PRODUCT_IDS.guru, displayPrice: '£9.99' }]);

  expect(await createStoreBilling().getPlans()).toEqual([{ tier: 'guru', displayPrice: '£9.99' }]);
});

test.each([
  ['guru', true],
  ['striker', false],
])('purchases %s with isUpgrade=%s', async (tier, isUpgrade) => {
  NativeBilling.purchase.mockResolvedValue({ status: 'purchased', transaction });

  expect(await createStoreBilling().purchase(tier, 'user')).toEqual({ status: 'purchased', transaction });
  expect(NativeBilling.purchase).toHaveBeenCalledWith(PRODUCT_IDS[tier], 'user', null, isUpgrade);
});

test('redeems a Google Play offer as a purchase', async () => {
  NativeBilling.purchase.mockResolvedValue({ status: 'cancelled' });

  await createStoreBilling().redeem({ store: 'google', tier: 'guru', offerId: 'half-price' }, 'user');

  expect(NativeBilling.purchase).toHaveBeenCalledWith(PRODUCT_IDS.guru, 'user', 'half-price', true);
});

test('redeems an App Store offer through its URL', async () => {
  const offer = { store: 'apple', tier: 'guru', redeemUrl: 'https://store.example/redeem' };

  expect(await createStoreBilling().redeem(offer, 'user')).toEqual({ status: 'pending' });
  expect(Linking.openURL).toHaveBeenCalledWith(offer.redeemUrl);
});

test('reports transactions until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createStoreBilling().onTransaction(listener);

  NativeBilling.onTransaction.emit(transaction);
  unsubscribe();
  NativeBilling.onTransaction.emit(transaction);

  expect(listener.mock.calls).toEqual([[transaction]]);
});
