import { createLocalIdentityProviders } from '../../dev/standIns/identityProviders.js';
import { createPlayStoreClient } from '../../src/billing/playStoreClient.js';
import { PRODUCT_IDS, type PaidTier } from '../../src/billing/storeClient.js';
import { startLocalServer } from '../support/localServer.js';

const PACKAGE_NAME = 'com.pitchwire.app';
const PUSH_ACCOUNT_EMAIL = 'push@pitchwire.iam.gserviceaccount.com';

export const PLAY_EXPIRY = new Date('2040-02-01T00:00:00Z');

const { identityProviders, signIdentityToken } = await createLocalIdentityProviders();

export function buildLineItem(tier: PaidTier, fields = {}) {
  return {
    productId: PRODUCT_IDS[tier],
    expiryTime: PLAY_EXPIRY.toISOString(),
    autoRenewingPlan: { autoRenewEnabled: true },
    ...fields,
  };
}

/** The real Play client, pointed at a local Play Developer API. */
export async function startLocalPlayStore({ timeoutMs = 5000 } = {}) {
  const purchases = new Map();
  const acknowledgement = { status: 200, requestCount: 0 };
  const { origin, fault } = await startLocalServer(server => {
    const prefix = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
    server.get(`${prefix}/subscriptionsv2/tokens/:token`, (request, reply) => {
      if (request.headers.authorization !== 'Bearer access-token') return reply.code(401).send({});
      return purchases.get(request.params.token) ?? reply.code(400).send({});
    });
    server.post(`${prefix}/subscriptions/:productId/tokens/:tokenAndAction`, (request, reply) => {
      acknowledgement.requestCount += 1;
      const purchase = purchases.get(request.params.tokenAndAction.replace(/:acknowledge$/, ''))!;
      if (acknowledgement.status === 200)
        purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      return reply.code(acknowledgement.status).send();
    });
  });

  const { keySet, audiences } = identityProviders.google;
  const client = createPlayStoreClient({
    packageName: PACKAGE_NAME,
    getAccessToken: async () => 'access-token',
    notifications: { keySet, audience: audiences[0], serviceAccountEmail: PUSH_ACCOUNT_EMAIL },
    origin,
    timeoutMs,
  });

  function setPurchase(token: string, { state = 'ACTIVE', tier = 'striker', userId, ...fields } = {}) {
    purchases.set(token, {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      externalAccountIdentifiers: userId && { obfuscatedExternalAccountId: userId },
      lineItems: [buildLineItem(tier)],
      ...fields,
    });
  }

  const isAcknowledged = (token: string) =>
    purchases.get(token)?.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

  async function buildNotification(content: object, senderEmail = PUSH_ACCOUNT_EMAIL) {
    const data = Buffer.from(JSON.stringify({ packageName: PACKAGE_NAME, ...content })).toString('base64');
    const token = await signIdentityToken({ provider: 'google', email: senderEmail });
    return { body: { message: { data, messageId: '1' } }, authorization: `Bearer ${token}` };
  }

  return { client, fault, acknowledgement, setPurchase, isAcknowledged, buildNotification };
}
