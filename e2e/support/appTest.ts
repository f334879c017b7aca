import { randomUUID } from 'node:crypto';
import { test as base, type BrowserContext, expect, type Route } from '@playwright/test';
import { createFakeApi, type FakeApi } from '../../dev/fakeApi/fakeApi';
import { PUSH_PERMISSION_KEY } from '../../dev/standIns/push';
import { TOKEN_KEY } from '../../dev/standIns/storage';
import { NOTIFICATION_PROMPT_KEY } from '../../src/data/session/sessionStore';
import { callApi } from './api';

const IGNORED_LOG_PATTERNS = [
  // Chromium logs every error status and failed request, which tests provoke on purpose.
  /^Failed to load resource/,
  // FlashList's sticky header asks for the native animation driver, which only a phone has.
  /^Animated: `useNativeDriver` is not supported/,
];

interface SignInOptions {
  tier?: 'free' | 'striker' | 'guru';
  email?: string;
  pushPermission?: 'granted' | 'denied';
}

async function signIn(context: BrowserContext, options: SignInOptions = {}) {
  const {
    tier = 'free',
    email = `fan.${randomUUID().slice(0, 6)}@example.com`,
    pushPermission = 'granted',
  } = options;
  const { token } = await callApi('POST', '/dev/sessions', { body: { email, tier } });
  const localStorage = [
    { name: TOKEN_KEY, value: token },
    { name: NOTIFICATION_PROMPT_KEY, value: 'true' },
    { name: PUSH_PERMISSION_KEY, value: pushPermission },
  ];
  await context.setStorageState({
    cookies: [],
    origins: [{ origin: process.env.PREVIEW_URL, localStorage }],
  });
  return {
    email,
    request: (method: string, path: string, body?: unknown) => callApi(method, path, { body, token }),
  };
}

async function fulfillFromFakeApi(fakeApi: FakeApi, route: Route) {
  const request = route.request();
  if (!fakeApi.findHandler(request.method(), new URL(request.url()).pathname)) return route.fallback();

  const init = { method: request.method(), body: request.postData() };
  const response = await fakeApi.fetch(request.url(), init).catch(() => undefined);
  if (!response) return route.abort('connectionrefused');
  return route.fulfill({
    status: response.status,
    contentType: 'application/json',
    body: await response.text(),
  });
}

interface AppFixtures {
  /** Creates an account and stores its session. Call it before `page.goto`. */
  signIn: (options?: SignInOptions) => ReturnType<typeof signIn>;
  /** Answers the routes that it has handlers for; the dev server answers the rest. */
  fakeApi: FakeApi;
}

/** The preview against the dev server. A console warning or an uncaught error fails the test. */
export const appTest = base.extend<AppFixtures>({
  // Playwright requires a destructured first parameter, and ESLint rejects an empty one.
  baseURL: ({ browserName: _browserName }, use) => use(process.env.PREVIEW_URL),

  page: async ({ page }, use) => {
    const errorMessages: string[] = [];
    page.on('pageerror', error => errorMessages.push(error.stack ?? error.message));
    page.on('console', message => {
      const isUnexpected =
        ['warning', 'error'].includes(message.type()) &&
        !IGNORED_LOG_PATTERNS.some(pattern => pattern.test(message.text()));
      if (isUnexpected) errorMessages.push(message.text());
    });
    await use(page);
    expect(errorMessages, 'console warnings and uncaught errors').toEqual([]);
  },

  signIn: ({ context }, use) => use(options => signIn(context, options)),

  fakeApi: async ({ page }, use) => {
    const fakeApi = createFakeApi([]);
    await page.route(`${process.env.API_URL}/**`, route => fulfillFromFakeApi(fakeApi, route));
    await use(fakeApi);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});
