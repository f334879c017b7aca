import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NOTIFICATION_PROMPT_KEY, REQUESTED_EMAIL_KEY } from '@data/session/sessionStore';
import { renderApp } from '@ui/shared/testing/render';
import { refuseConnection, respondWith, respondWithError } from '../../../../dev/fakeApi/fakeApi';
import { FAKE_LINK_EMAIL, FAKE_NONCE, FAKE_SESSION } from '../../../../dev/fakeApi/handlers/signIn';
import { createFakePush } from '../../../../dev/standIns/push';
import { createMemoryStorage } from '../../../../dev/standIns/storage';

const EMAIL = 'fan@example.com';

const rejectVerification = respondWithError('POST', '/auth/verify', { status: 400, code: 'invalid_sign_in' });

const findMatchesTab = () => screen.findByRole('tab', { name: 'Matches', selected: true });

async function submitEmail(email: string, options = {}) {
  const app = await renderApp({ isSignedIn: false, ...options });
  await app.user.paste(await screen.findByLabelText('Email address'), email);
  await app.user.press(screen.getByRole('button', { name: 'Email me a sign-in link' }));
  return app;
}

async function enterCode(code: string, options = {}) {
  const app = await submitEmail(EMAIL, options);
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
  return app;
}

function renderWithIdentity(overrides = {}, handlers = []) {
  const identity = {
    providers: ['apple', 'google'] as const,
    signInWithApple: async () => ({ identityToken: 'apple-token', authorizationCode: 'apple-code' }),
    signInWithGoogle: async () => ({ identityToken: 'google-token' }),
    ...overrides,
  };
  return renderApp({ isSignedIn: false, services: { identity }, handlers });
}

describe('email', () => {
  test('shows an inline error and sends nothing for an invalid address', async () => {
    const { fakeApi } = await submitEmail('fan@');

    expect(await screen.findByText('Enter an email address like name@example.com')).toBeVisible();
    expect(fakeApi.getRequests('POST', '/auth/magic')).toEqual([]);
  });

  test('trims the address', async () => {
    const { fakeApi } = await submitEmail(`${EMAIL} `);

    await screen.findByText('Check your email');
    expect(fakeApi.getRequests('POST', '/auth/magic')).toMatchObject([{ body: { email: EMAIL } }]);
  });

  test('disables the button with a countdown after a rate limit', async () => {
    const rateLimit = { status: 429, code: 'rate_limited', retryAfterSeconds: 599 };
    await submitEmail(EMAIL, { handlers: [respondWithError('POST', '/auth/magic', rateLimit)] });

    expect(await screen.findByRole('button', { name: /^Try again in 9:\d\d$/ })).toBeDisabled();
  });

  test('keeps the address when the server is unreachable', async () => {
    await submitEmail(EMAIL, { handlers: [refuseConnection('POST', '/auth/magic')] });

    expect(await screen.findByText(/Can’t reach Pitchwire/)).toBeVisible();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });
});

describe('typed code', () => {
  test('stores the session token as soon as a complete code is accepted', async () => {
    const { services } = await enterCode('123456');

    await findMatchesTab();
    expect(await services.tokenStore.read()).toBe(FAKE_SESSION.token);
  });

  test('ignores spaces in a pasted code', async () => {
    const { fakeApi } = await enterCode(' 123 456 ');

    await findMatchesTab();
    expect(fakeApi.getRequests('POST', '/auth/verify')).toMatchObject([
      { body: { email: EMAIL, code: '123456' } },
    ]);
  });

  test('explains a rejected code', async () => {
    await enterCode('123456', { handlers: [rejectVerification] });

    expect(await screen.findByText(/That code is wrong or has expired/)).toBeVisible();
  });
});

describe('magic link', () => {
  function openLink(requestedEmail: string, handlers = []) {
    const settings = createMemoryStorage({
      [NOTIFICATION_PROMPT_KEY]: 'true',
      [REQUESTED_EMAIL_KEY]: requestedEmail,
    });
    return renderApp({
      isSignedIn: false,
      path: 'auth/link?token=link-token',
      services: { settings },
      handlers,
    });
  }

  test('signs in at once when this phone requested it', async () => {
    const { fakeApi } = await openLink(FAKE_LINK_EMAIL);

    await findMatchesTab();
    expect(fakeApi.getRequests('POST', '/auth/verify')).toMatchObject([{ body: { token: 'link-token' } }]);
  });

  test('names the address of a link that this phone did not request, and waits', async () => {
    const { fakeApi } = await openLink('owner@example.com');

    expect(await screen.findByText(/This link signs you in as fan@example\.com\./)).toBeVisible();
    expect(fakeApi.getRequests('POST', '/auth/verify')).toEqual([]);
  });

  test('signs in once the user confirms the address', async () => {
    const { user } = await openLink('owner@example.com');

    await user.press(await screen.findByRole('button', { name: 'Yes, sign me in' }));

    expect(await findMatchesTab()).toBeVisible();
  });

  test('returns to the form when the address is another person’s', async () => {
    const { user } = await openLink('owner@example.com');

    await user.press(await screen.findByText('That’s not me'));

    expect(await screen.findByLabelText('Email address')).toBeVisible();
  });

  test('forgets the requested address after signing in', async () => {
    const { services } = await openLink(FAKE_LINK_EMAIL);

    await findMatchesTab();
    expect(await services.settings.getItem(REQUESTED_EMAIL_KEY)).toBeNull();
  });

  test.each(['/auth/inspect', '/auth/verify'])('leads back to the form when %s rejects it', async path => {
    const rejectLink = respondWithError('POST', path, { status: 400, code: 'invalid_sign_in' });
    const { user } = await openLink(FAKE_LINK_EMAIL, [rejectLink]);

    await user.press(await screen.findByRole('button', { name: 'Get a new link' }));

    expect(await screen.findByLabelText('Email address')).toBeVisible();
  });
});

describe('identity providers', () => {
  test("sends Apple's credential with the server's nonce", async () => {
    const { user, fakeApi } = await renderWithIdentity();

    await user.press(await screen.findByRole('button', { name: 'Continue with Apple' }));

    await findMatchesTab();
    expect(fakeApi.getRequests('POST', '/auth/apple')).toMatchObject([
      { body: { identityToken: 'apple-token', authorizationCode: 'apple-code', nonce: FAKE_NONCE } },
    ]);
  });

  test('sends nothing when the user cancels', async () => {
    const { user, fakeApi } = await renderWithIdentity({ signInWithGoogle: async () => null });

    await user.press(await screen.findByRole('button', { name: 'Continue with Google' }));

    expect(fakeApi.getRequests('POST', '/auth/google')).toEqual([]);
  });

  test('hides a provider that the server has not configured', async () => {
    await renderWithIdentity({}, [
      respondWith('GET', '/auth/providers', () => ({ apple: false, google: true })),
    ]);

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull());
    expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  });
});

describe('notification prompt', () => {
  async function answerPrompt(buttonName: string) {
    const push = createFakePush(createMemoryStorage());
    const { user } = await renderApp({ services: { push, settings: createMemoryStorage() } });
    await user.press(await screen.findByRole('button', { name: buttonName }));
    await findMatchesTab();
    return push;
  }

  test('requests permission, then opens Matches', async () => {
    const push = await answerPrompt('Turn on notifications');

    expect(await push.getPermission()).toBe('granted');
  });

  test('leaves permission undetermined when skipped', async () => {
    const push = await answerPrompt('Not now');

    expect(await push.getPermission()).toBe('undetermined');
  });
});
