import { expect } from 'vitest';
import { createLocalIdentityProviders } from '../../dev/standIns/identityProviders.js';
import { saveDiscountCode } from '../../src/billing/discountCodes.js';
import { saveDowngradeNotice } from '../../src/billing/downgradeNotices.js';
import { buildAppleSignIn, postJson, requestMagicLink } from '../auth/signIn.js';
import { buildBillingApp } from '../billing/billingApp.js';
import { createAlert, listTriggers } from '../support/alerts.js';
import { sendSnapshot } from '../support/feed.js';

export const BACKTEST_RANGE = { from: '2026-03-01', to: '2026-03-14' };
export const DISCOUNT_CODE = 'OWNERCODE';
export const PURCHASE_TOKEN = 'owner-purchase-token';

const ALERT_NAME = 'Owner alert name';
const QUESTION = 'Who is going to win, asks the owner?';
const PUSH_DEVICE_ID = 'fcm:owner-device';

async function getBody(responsePromise) {
  const response = await responsePromise;
  expect(response.statusCode, response.body).toBeLessThan(300);
  return response.json();
}

/** Builds the API with one user who has used every feature. `privateValues` are strings that only that user may see. */
export async function buildAppWithPopulatedUser(overrides = {}) {
  const { identityProviders, signIdentityToken, revokedTokens } = await createLocalIdentityProviders();
  const { context, user, buyOnPlay } = await buildBillingApp({ identityProviders, ...overrides });
  const { database, clock } = context;

  const magicLink = await requestMagicLink(context, user.email);
  await context.app.inject(magicLink.link);
  const appleSignIn = await buildAppleSignIn(context, signIdentityToken, { email: user.email });
  await getBody(postJson(context, '/auth/apple', appleSignIn));
  await getBody(buyOnPlay(PURCHASE_TOKEN));
  await getBody(user.request('PATCH', '/account', { pushDeviceId: PUSH_DEVICE_ID }));
  const discount = {
    code: DISCOUNT_CODE,
    tier: 'guru',
    googleOfferId: 'offer',
    expiresAt: new Date('2040'),
  } as const;
  await saveDiscountCode(database, { userId: user.id, ...discount });
  await saveDowngradeNotice(database, user.id, [ALERT_NAME], clock.now());

  const alert = await createAlert(user, { name: ALERT_NAME });
  await sendSnapshot(context, 10, { goals: 1 });
  const [trigger] = await listTriggers(user);
  const backtest = await getBody(user.request('POST', `/alerts/${alert.id}/backtest`, BACKTEST_RANGE));
  const { live } = await getBody(user.request('POST', '/matches/match-1/regenerate'));
  const { messages } = await getBody(user.request('POST', '/matches/match-1/chat', { text: QUESTION }));

  const resourceIds = [
    user.id,
    alert.id,
    trigger.id,
    backtest.id,
    live.id,
    ...messages.map(message => message.id),
  ];
  const credentials = [
    user.token,
    magicLink.token,
    appleSignIn.identityToken,
    PURCHASE_TOKEN,
    PUSH_DEVICE_ID,
  ];
  const privateValues = [user.email, ALERT_NAME, QUESTION, DISCOUNT_CODE, ...credentials];
  return { context, user, identityProviders, revokedTokens, resourceIds, privateValues };
}
