import { describe, expect, test } from 'vitest';
import { startSmtpServer } from '../../dev/standIns/smtpServer.js';
import { buildApp } from '../../src/app.js';
import { MAX_CODE_ATTEMPTS } from '../../src/auth/magicLinks.js';
import { RATE_LIMITS } from '../../src/auth/rateLimits.js';
import { createSmtpMailer } from '../../src/mail/mailer.js';
import { findTablesContaining } from '../account/tableScan.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';
import { getAccountOf, postJson, requestMagicLink } from './signIn.js';

const EMAIL = 'fan@example.com';

const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

describe('inspecting a link', () => {
  test('gives the address that it signs in', async () => {
    const context = await buildTestApp();
    const { token } = await requestMagicLink(context, EMAIL);

    expect((await postJson(context, '/auth/inspect', { token })).json()).toEqual({ email: EMAIL });
  });

  test('does not consume it', async () => {
    const context = await buildTestApp();
    const { token } = await requestMagicLink(context, EMAIL);

    await postJson(context, '/auth/inspect', { token });

    expect((await postJson(context, '/auth/verify', { token })).statusCode).toBe(200);
  });

  test('is refused once it has expired', async () => {
    const context = await buildTestApp();
    const { token } = await requestMagicLink(context, EMAIL);
    context.clock.advanceSeconds(15 * 60);

    expect((await postJson(context, '/auth/inspect', { token })).json().code).toBe('invalid_sign_in');
  });
});

describe('link', () => {
  test('a link delivered over SMTP signs a new user in on the Free tier', async ({ onTestFinished }) => {
    const smtpServer = await startSmtpServer();
    onTestFinished(() => smtpServer.close());
    const context = await buildTestApp({
      mailer: createSmtpMailer({ url: smtpServer.url, from: 'hello@example.com' }),
    });
    await postJson(context, '/auth/magic', { email: EMAIL });
    const token = new URL(smtpServer.mails[0].link).searchParams.get('token');

    const response = await postJson(context, '/auth/verify', { token });

    expect(await getAccountOf(context, response)).toMatchObject({ email: EMAIL, tier: 'free' });
  });

  test('ignores the case of an address and the spaces around it', async () => {
    const context = await buildTestApp();
    const user = await createUser(context);
    const { token } = await requestMagicLink(context, ` ${user.email.toUpperCase()} `);

    const response = await postJson(context, '/auth/verify', { token });

    expect((await getAccountOf(context, response)).id).toBe(user.id);
  });

  test('only one of 10 concurrent uses succeeds', async () => {
    const context = await buildTestApp();
    const { token } = await requestMagicLink(context, EMAIL);

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => postJson(context, '/auth/verify', { token })),
    );

    expect(responses.map(response => response.statusCode).sort()).toEqual([200, ...Array(9).fill(400)]);
  });

  test('expires after 15 minutes', async () => {
    const context = await buildTestApp();
    const { token } = await requestMagicLink(context, EMAIL);
    context.clock.advanceSeconds(15 * 60);

    const response = await postJson(context, '/auth/verify', { token });

    expect(response.json().code).toBe('invalid_sign_in');
  });

  test.each(['GET', 'HEAD'] as const)('a mail scanner’s %s does not consume it', async method => {
    const context = await buildTestApp();
    const { token, link } = await requestMagicLink(context, EMAIL);

    const landingPage = await context.app.inject({ method, url: link });
    const response = await postJson(context, '/auth/verify', { token });

    expect([landingPage.statusCode, response.statusCode]).toEqual([200, 200]);
  });

  test('still works after a newer link was requested', async () => {
    const context = await buildTestApp();
    const { token } = await requestMagicLink(context, EMAIL);
    await requestMagicLink(context, EMAIL);

    expect((await postJson(context, '/auth/verify', { token })).statusCode).toBe(200);
  });

  test('neither it nor the session token is stored as sent', async () => {
    const context = await buildTestApp();
    const usedLink = await requestMagicLink(context, EMAIL);
    const session = (await postJson(context, '/auth/verify', { token: usedLink.token })).json();
    const openLink = await requestMagicLink(context, EMAIL);

    expect(await findTablesContaining(context.database, [session.token, openLink.token])).toEqual([]);
  });
});

describe('typed code', () => {
  test('signs in with the address that it was sent to', async () => {
    const context = await buildTestApp();
    const { code } = await requestMagicLink(context, EMAIL);

    const response = await postJson(context, '/auth/verify', { email: EMAIL, code });

    expect((await getAccountOf(context, response)).email).toBe(EMAIL);
  });

  test('does not work for another address', async () => {
    const context = await buildTestApp();
    const { code } = await requestMagicLink(context, EMAIL);

    expect((await postJson(context, '/auth/verify', { email: 'other@example.com', code })).statusCode).toBe(
      400,
    );
  });

  test('consumes the link too', async () => {
    const context = await buildTestApp();
    const { code, token } = await requestMagicLink(context, EMAIL);
    await postJson(context, '/auth/verify', { email: EMAIL, code });

    expect((await postJson(context, '/auth/verify', { token })).statusCode).toBe(400);
  });

  test.each([
    [MAX_CODE_ATTEMPTS - 1, 200],
    [MAX_CODE_ATTEMPTS, 400],
  ])('after %i concurrent wrong attempts, the right code gets %i', async (attemptCount, expectedStatus) => {
    const context = await buildTestApp();
    const { code } = await requestMagicLink(context, EMAIL);
    const wrongAttempt = { email: EMAIL, code: getWrongCode(code) };
    await Promise.all(
      Array.from({ length: attemptCount }, () => postJson(context, '/auth/verify', wrongAttempt)),
    );

    expect((await postJson(context, '/auth/verify', { email: EMAIL, code })).statusCode).toBe(expectedStatus);
  });
});

describe('requesting a link', () => {
  test.each(['fan', 'fan@example.com, other@example.com', 'fan@example.com\r\nBcc: other@example.com'])(
    'refuses the address %j',
    async email => {
      const response = await postJson(await buildTestApp(), '/auth/magic', { email });

      expect(response.json().fields).toEqual({ email: 'Enter a valid e-mail address' });
    },
  );

  test('the limit per address holds across API instances', async ({ onTestFinished }) => {
    const context = await buildTestApp();
    const secondApp = await buildApp(context.services);
    onTestFinished(() => secondApp.close());
    const instances = [context, { app: secondApp }];

    await Promise.all(
      Array.from({ length: 20 }, (_, i) => postJson(instances[i % 2], '/auth/magic', { email: EMAIL })),
    );

    expect(context.sentMails).toHaveLength(RATE_LIMITS.linksPerEmail.maxCount);
  });

  test('is allowed again after the wait that the refusal states', async () => {
    const context = await buildTestApp();
    for (let i = 0; i < RATE_LIMITS.linksPerEmail.maxCount; i++) await requestMagicLink(context, EMAIL);
    const refusal = await postJson(context, '/auth/magic', { email: EMAIL });

    context.clock.advanceSeconds(refusal.json().retryAfterSeconds);
    const response = await postJson(context, '/auth/magic', { email: EMAIL });

    expect([refusal.statusCode, response.statusCode]).toEqual([429, 202]);
  });

  test('returns 503 when the mail cannot be sent', async () => {
    const context = await buildTestApp({ mailer: { send: () => Promise.reject(new Error('SMTP is down')) } });

    const response = await postJson(context, '/auth/magic', { email: EMAIL });

    expect([response.statusCode, response.json().code]).toEqual([503, 'mail_unavailable']);
  });
});
