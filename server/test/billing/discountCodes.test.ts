import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { RATE_LIMITS } from '../../src/auth/rateLimits.js';
import { saveDiscountCode } from '../../src/billing/discountCodes.js';
import { createUser } from '../support/users.js';
import { buildBillingApp, getTier } from './billingApp.js';
import { buildLineItem } from './localPlayStore.js';

const CODE = 'ABCD2345';
const EXPIRY = '2026-04-01T00:00:00.000Z';
const NOT_VALID = { code: 'code_not_valid', message: 'Code not valid' };

async function buildAppWithCode() {
  const billingApp = await buildBillingApp();
  const discountCode = {
    code: CODE,
    tier: 'guru',
    googleOfferId: 'half-price',
    expiresAt: new Date(EXPIRY),
  } as const;
  await saveDiscountCode(billingApp.context.database, { userId: billingApp.user.id, ...discountCode });
  return billingApp;
}

const validateCode = async (user, code = CODE) =>
  (await user.request('POST', '/codes/validate', { code })).json();

function runIssueCode(databaseUrl: string, commandArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/commands/issueCode.ts', ...commandArguments],
    {
      env: { ...process.env, DATABASE_URL: databaseUrl },
    },
  );
}

test.each([CODE, ' abcd-2345 '])('%j returns the store offer', async typedCode => {
  const { user } = await buildAppWithCode();

  expect(await validateCode(user, typedCode)).toEqual({
    tier: 'guru',
    googleOfferId: 'half-price',
    appleRedeemUrl: null,
    expiresAt: EXPIRY,
  });
});

test('a valid code does not change the tier by itself', async () => {
  const { user } = await buildAppWithCode();

  await validateCode(user);

  expect(await getTier(user)).toBe('free');
});

test('an unknown code is not valid', async () => {
  const { user } = await buildAppWithCode();

  expect(await validateCode(user, 'DERBY27')).toEqual(NOT_VALID);
});

test('another user’s code is not valid', async () => {
  const { context } = await buildAppWithCode();

  expect(await validateCode(await createUser(context))).toEqual(NOT_VALID);
});

test('an expired code is not valid', async () => {
  const { context, user } = await buildAppWithCode();
  context.clock.setTime(EXPIRY);

  expect(await validateCode(user)).toEqual(NOT_VALID);
});

test('a code stays valid when the user does not complete the purchase', async () => {
  const { user } = await buildAppWithCode();
  await validateCode(user);

  expect((await validateCode(user)).tier).toBe('guru');
});

test('a code is not valid after a purchase has used its offer', async () => {
  const { user, buyOnPlay } = await buildAppWithCode();
  await validateCode(user);

  await buyOnPlay('token', {
    lineItems: [buildLineItem('guru', { offerDetails: { offerId: 'half-price' } })],
  });

  expect(await validateCode(user)).toEqual(NOT_VALID);
});

test('a new code stays valid when an earlier discounted purchase is restored', async () => {
  const { user, buyOnPlay } = await buildAppWithCode();
  const purchase = { lineItems: [buildLineItem('guru', { offerDetails: { offerId: 'first-month' } })] };
  await buyOnPlay('token', purchase);
  await validateCode(user);

  await buyOnPlay('token', purchase);

  expect((await validateCode(user)).tier).toBe('guru');
});

test('attempts are rate-limited', async () => {
  const { user } = await buildAppWithCode();
  for (let i = 0; i < RATE_LIMITS.discountCodesPerUser.maxCount; i++) await validateCode(user, `WRONG${i}`);

  expect((await validateCode(user)).code).toBe('rate_limited');
});

test('issue-code prints a code that its owner can validate', async () => {
  const { context, user } = await buildBillingApp();

  const { stdout } = await runIssueCode(context.databaseUrl, [
    '--email',
    user.email,
    '--tier',
    'striker',
    '--google-offer',
    'x',
  ]);

  expect(await validateCode(user, stdout.split(' ')[0])).toMatchObject({
    tier: 'striker',
    googleOfferId: 'x',
  });
});

test('issue-code requires a store offer', async () => {
  const { context, user } = await buildBillingApp();

  await expect(runIssueCode(context.databaseUrl, ['--email', user.email, '--tier', 'guru'])).rejects.toThrow(
    'Give --apple-url, --google-offer or both',
  );
});
