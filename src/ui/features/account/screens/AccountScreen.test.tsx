import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '@ui/shared/testing/render';
import { respondWith, respondWithError } from '../../../../../dev/fakeApi/fakeApi';
import { buildAccount, createAccountHandlers } from '../../../../../dev/fakeApi/handlers/account';

const subscription = { store: 'apple', expiresAt: '2027-02-04T12:00:00.000Z', willRenew: true } as const;

const openAccount = (handlers = []) => renderApp({ path: 'account', handlers });

const pressButton = async (user, name: string) => user.press(await screen.findByRole('button', { name }));

async function redeemCode(user, code: string) {
  await pressButton(user, 'Have a code?');
  await user.paste(screen.getByLabelText('Code'), code);
  await pressButton(user, 'Redeem');
}

describe('plan', () => {
  test('shows the usage against the limits', async () => {
    const usage = { ...buildAccount().usage, activeAlerts: 2, backtests: 4 };
    await openAccount(createAccountHandlers({ tier: 'guru', usage }));

    expect(await screen.findByLabelText('Active alerts: 2 of 50')).toBeOnTheScreen();
    expect(screen.getByLabelText('Backtests: 4 · no limit')).toBeOnTheScreen();
  });

  test.each([
    [true, 'Renews 4 February'],
    [false, 'Ends 4 February'],
  ])('with willRenew=%s says "%s"', async (willRenew, expectedText) => {
    await openAccount(
      createAccountHandlers({ tier: 'striker', subscription: { ...subscription, willRenew } }),
    );

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('names the alerts that a downgrade switched off, until dismissed', async () => {
    const { user } = await openAccount([
      ...createAccountHandlers({ switchedOffAlertNames: ['A', 'B', 'C', 'D'] }),
      respondWith('DELETE', '/account/downgrade-notice', () => buildAccount()),
    ]);
    const notice = await screen.findByText(/A, B, C and 1 more/);

    await pressButton(user, 'Got it');

    await waitFor(() => expect(notice).not.toBeOnTheScreen());
  });
});

describe('quiet hours', () => {
  test('switching them on saves the default hours', async () => {
    const { user, fakeApi } = await openAccount();

    await user.press(await screen.findByRole('switch', { name: 'Quiet hours' }));

    expect(fakeApi.getRequests('PATCH', '/account').at(-1).body).toEqual({
      quietStart: '23:00',
      quietEnd: '07:30',
    });
  });

  test('a failed save is reported and the switch goes back', async () => {
    const { user } = await openAccount([
      respondWithError('PATCH', '/account', { status: 500, code: 'internal_error' }),
    ]);

    await user.press(await screen.findByRole('switch', { name: 'Quiet hours' }));

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Quiet hours' })).not.toBeChecked();
  });
});

describe('discount code', () => {
  test('an invalid code shows "Code not valid" and keeps the text', async () => {
    const { user } = await openAccount();

    await redeemCode(user, 'DERBY27');

    expect(await screen.findByText('Code not valid')).toBeOnTheScreen();
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('DERBY27');
  });

  test('a valid code goes to the store as its offer', async () => {
    const redeemUrl = 'https://apps.apple.com/redeem?code=X';
    const offer = {
      tier: 'guru',
      appleRedeemUrl: redeemUrl,
      googleOfferId: null,
      expiresAt: subscription.expiresAt,
    };
    const { user, services } = await openAccount([respondWith('POST', '/codes/validate', () => offer)]);
    const redeem = jest.spyOn(services.billing, 'redeem');

    await redeemCode(user, 'ABCD2345');

    expect(await screen.findByText(/You’re on Guru/)).toBeOnTheScreen();
    expect(redeem).toHaveBeenCalledWith({ store: 'apple', tier: 'guru', redeemUrl }, buildAccount().id);
  });

  test('too many attempts show a countdown', async () => {
    const refusal = { status: 429, code: 'rate_limited', retryAfterSeconds: 600 };
    const { user } = await openAccount([respondWithError('POST', '/codes/validate', refusal)]);

    await redeemCode(user, 'DERBY27');

    expect(await screen.findByText(/Try again in \d+:\d\d/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Redeem' })).toBeDisabled();
  });
});

describe('deletion', () => {
  test('confirming deletes the account and ends the session', async () => {
    const { user, fakeApi, services } = await openAccount();

    await pressButton(user, 'Delete account');
    await pressButton(user, 'Delete');

    await waitFor(async () => expect(await services.tokenStore.read()).toBeNull());
    expect(fakeApi.getRequests('DELETE', '/account')).toHaveLength(1);
  });

  test('"Keep account" deletes nothing', async () => {
    const { user, fakeApi } = await openAccount();

    await pressButton(user, 'Delete account');
    await pressButton(user, 'Keep account');

    expect(fakeApi.getRequests('DELETE', '/account')).toEqual([]);
  });

  test('warns a subscriber that payments continue', async () => {
    const { user } = await openAccount(createAccountHandlers({ tier: 'striker', subscription }));

    await pressButton(user, 'Delete account');

    expect(await screen.findByText(/Cancel your plan in the App Store first/)).toBeOnTheScreen();
  });

  test('a failure is reported and the session stays', async () => {
    const { user, services } = await openAccount([
      respondWithError('DELETE', '/account', { status: 500, code: 'internal_error' }),
    ]);

    await pressButton(user, 'Delete account');
    await pressButton(user, 'Delete');

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(await services.tokenStore.read()).not.toBeNull();
  });
});

test('offline, every write is disabled', async () => {
  const { connectivity } = await openAccount();
  await screen.findByText('Free plan');

  act(() => connectivity.setConnected(false));

  expect(screen.getByRole('switch', { name: 'Quiet hours' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Have a code?' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

test('sign-out stays available when the account does not load', async () => {
  await openAccount([
    respondWithError('GET', '/account', { status: 500, code: 'internal_error' }),
    respondWithError('PATCH', '/account', { status: 500, code: 'internal_error' }),
  ]);

  expect(await screen.findByText('Your account didn’t load')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled();
});
