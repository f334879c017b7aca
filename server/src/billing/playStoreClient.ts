import type { JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { GOOGLE_ISSUERS, InvalidTokenError, verifyClaims } from '../auth/identityProviders.js';
import {
  getTierOfProduct,
  PRODUCT_IDS,
  STORE_TIMEOUT_MS,
  VerificationError,
  type StoreClient,
  type StoreSubscription,
} from './storeClient.js';

export interface PlayStoreOptions {
  packageName: string;
  getAccessToken: () => Promise<string>;
  /** How the Pub/Sub push subscription authenticates itself. */
  notifications: { keySet: JWTVerifyGetKey; audience: string; serviceAccountEmail: string };
  origin?: string;
  timeoutMs?: number;
}

const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  // Renewal is off, but the paid period runs until expiryTime.
  'SUBSCRIPTION_STATE_CANCELED',
];

const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const accountIdentifiersSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountIdentifiersSchema,
  outOfAppPurchaseContext: z
    .object({
      expiredExternalAccountIdentifiers: accountIdentifiersSchema,
      expiredPurchaseToken: z.string().optional(),
    })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.coerce.date().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
      offerDetails: z.object({ offerId: z.string().optional() }).optional(),
    }),
  ),
});

const pushMessageSchema = z.object({ message: z.object({ data: z.base64() }) });

const purchaseReferenceSchema = z.object({ purchaseToken: z.string() }).optional();

const developerNotificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseReferenceSchema,
  voidedPurchaseNotification: purchaseReferenceSchema,
});

function getStatus(subscriptionState: string): StoreSubscription['status'] {
  if (subscriptionState === 'SUBSCRIPTION_STATE_PENDING') return 'pending';
  return ENTITLED_STATES.includes(subscriptionState) ? 'entitled' : 'ended';
}

function toSubscription(id: string, purchase: z.infer<typeof purchaseSchema>): StoreSubscription {
  // A deferred tier change has two items; the one in force expires last, the other has no expiryTime or a past one.
  const item = purchase.lineItems
    .toSorted((a, b) => Number(b.expiryTime ?? 0) - Number(a.expiryTime ?? 0))
    .at(0);
  const status = getStatus(purchase.subscriptionState);
  const resubscription = purchase.outOfAppPurchaseContext;
  const identifiers =
    purchase.externalAccountIdentifiers ?? resubscription?.expiredExternalAccountIdentifiers;
  return {
    id,
    tier: getTierOfProduct(item?.productId),
    status,
    expiresAt: item?.expiryTime ?? null,
    willRenew: purchase.lineItems.some(lineItem => lineItem.autoRenewingPlan?.autoRenewEnabled),
    needsAcknowledgement:
      status === 'entitled' && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    accountId: identifiers?.obfuscatedExternalAccountId,
    replacedId: purchase.linkedPurchaseToken ?? resubscription?.expiredPurchaseToken,
    offerId: item?.offerDetails?.offerId,
  };
}

async function authenticatePush(
  authorization: string,
  sender: PlayStoreOptions['notifications'],
): Promise<void> {
  const claims = await verifyClaims(authorization.replace(/^Bearer /, ''), {
    keySet: sender.keySet,
    audiences: [sender.audience],
    issuers: GOOGLE_ISSUERS,
    now: new Date(),
  }).catch((error: unknown) => {
    throw error instanceof InvalidTokenError ? new VerificationError(error.message) : error;
  });
  // Any Google Cloud project can mint a token for our audience; only the address identifies ours.
  if (!claims.email_verified || claims.email !== sender.serviceAccountEmail) {
    throw new VerificationError('The "email" claim is not the configured service account');
  }
}

export function createPlayStoreClient(options: PlayStoreOptions): StoreClient {
  const {
    packageName,
    origin = 'https://androidpublisher.googleapis.com',
    timeoutMs = STORE_TIMEOUT_MS,
  } = options;

  async function callApi(method: 'GET' | 'POST', path: string): Promise<Response> {
    const response = await fetch(
      `${origin}/androidpublisher/v3/applications/${packageName}/purchases/${path}`,
      {
        method,
        headers: { authorization: `Bearer ${await options.getAccessToken()}` },
        signal: AbortSignal.timeout(timeoutMs),
      },
    );
    if (response.ok) return response;
    const message = `Google Play answered with status=${response.status}`;
    throw UNKNOWN_TOKEN_STATUSES.includes(response.status)
      ? new VerificationError(message)
      : new Error(message);
  }

  return {
    // A purchase token is not signed: reading it from the API is what verifies it.
    verifyReceipt: receipt => Promise.resolve(receipt),

    async verifyNotification({ body, authorization = '' }) {
      await authenticatePush(authorization, options.notifications);
      const { message } = pushMessageSchema.parse(body);
      const notification = developerNotificationSchema.parse(
        JSON.parse(Buffer.from(message.data, 'base64').toString()),
      );
      if (notification.packageName !== packageName) return undefined;
      return (notification.subscriptionNotification ?? notification.voidedPurchaseNotification)
        ?.purchaseToken;
    },

    async getSubscription(id) {
      const response = await callApi('GET', `subscriptionsv2/tokens/${encodeURIComponent(id)}`);
      return toSubscription(id, purchaseSchema.parse(await response.json()));
    },

    async acknowledge({ id, tier }) {
      await callApi(
        'POST',
        `subscriptions/${PRODUCT_IDS[tier]}/tokens/${encodeURIComponent(id)}:acknowledge`,
      );
    },
  };
}
