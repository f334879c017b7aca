import { formatZeroPrice, getPlanAction, toStoreOffer } from './plans';

test.each([
  ['free', 'free', undefined, { kind: 'none' }],
  ['free', 'guru', undefined, { kind: 'upgrade', tier: 'guru' }],
  ['striker', 'guru', 'apple', { kind: 'upgrade', tier: 'guru' }],
  ['guru', 'striker', 'apple', { kind: 'downgrade', tier: 'striker' }],
  ['guru', 'guru', 'apple', { kind: 'manage', store: 'apple' }],
  ['guru', 'free', 'apple', { kind: 'cancel', store: 'apple' }],
  ['striker', 'guru', 'google', { kind: 'changeInOtherStore', store: 'google' }],
] as const)(
  'from %s to %s, billed by %s, on an iPhone: %j',
  (currentTier, selectedTier, billingStore, expected) => {
    expect(getPlanAction({ currentTier, selectedTier, billingStore, deviceStore: 'apple' })).toEqual(
      expected,
    );
  },
);

test.each([
  ['£4.99', '£0'],
  ['4,99 €', '0 €'],
  ['Rp 149.000', 'Rp 0'],
  ['1 290 Ft', '0 Ft'],
])('the zero price for %s is %s', (displayPrice, expected) => {
  expect(formatZeroPrice(displayPrice)).toBe(expected);
});

test('a code issued for one store has no offer in the other', () => {
  const discount = { tier: 'guru', appleRedeemUrl: null, googleOfferId: 'half-price' } as const;

  expect(toStoreOffer(discount, 'apple')).toBeUndefined();
  expect(toStoreOffer(discount, 'google')).toEqual({ store: 'google', tier: 'guru', offerId: 'half-price' });
});
