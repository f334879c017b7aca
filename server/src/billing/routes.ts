import { z } from 'zod';
import { getAccount } from '../account/queries.js';
import { accountSchema } from '../account/schemas.js';
import { ProviderUnavailableError } from '../auth/errors.js';
import { enforceRateLimit } from '../auth/rateLimits.js';
import type { RegisterRoutes } from '../http/api.js';
import { ApiError } from '../http/errors.js';
import { errorResponses } from '../http/schemas.js';
import { TIER_LIMITS, tierSchema } from '../usage/tiers.js';
import { validateDiscountCode } from './discountCodes.js';
import { scheduleCheck } from './queries.js';
import {
  discountCodeRequestSchema,
  discountOfferSchema,
  plansSchema,
  purchaseSchema,
  purchaseStatusSchema,
  storeSchema,
} from './schemas.js';
import { VerificationError } from './storeClient.js';
import { getStoreClient, synchronizeSubscription } from './subscriptions.js';

function throwStoreError(error: unknown): never {
  if (error instanceof ApiError) throw error;
  if (error instanceof VerificationError) throw new ApiError(400, 'verification_failed', error.message);
  throw new ProviderUnavailableError(
    'store_unavailable',
    'The store isn’t answering. Try again shortly.',
    error,
  );
}

export const registerBillingRoutes: RegisterRoutes = (api, services) => {
  const { database, clock } = services;

  const listPlansSchema = { operationId: 'listPlans', response: { 200: plansSchema, ...errorResponses } };
  api.get('/plans', { schema: listPlansSchema }, () => ({
    plans: tierSchema.options.map(tier => ({ tier, limits: TIER_LIMITS[tier] })),
  }));

  const recordPurchaseSchema = {
    operationId: 'recordPurchase',
    body: purchaseSchema,
    response: { 200: z.object({ status: purchaseStatusSchema, account: accountSchema }), ...errorResponses },
  };
  api.post('/purchases', { schema: recordPurchaseSchema }, async request => {
    const {
      userId,
      body: { store, receipt },
    } = request;
    await enforceRateLimit(services, 'purchasesPerUser', userId);
    const id = await getStoreClient(services, store).verifyReceipt(receipt).catch(throwStoreError);
    const { ownerId, status } = await synchronizeSubscription(services, { store, id }, userId).catch(
      throwStoreError,
    );
    if (ownerId !== userId) {
      throw new ApiError(
        409,
        'purchase_owned_by_other_account',
        'This purchase belongs to another Pitchwire account.',
      );
    }
    return { status, account: await getAccount(database, request, clock.now()) };
  });

  const validateCodeSchema = {
    operationId: 'validateDiscountCode',
    body: discountCodeRequestSchema,
    response: { 200: discountOfferSchema, ...errorResponses },
  };
  api.post('/codes/validate', { schema: validateCodeSchema }, async ({ userId, body }) => {
    await enforceRateLimit(services, 'discountCodesPerUser', userId);
    const offer = await validateDiscountCode(database, { userId, code: body.code, now: clock.now() });
    if (!offer) throw new ApiError(400, 'code_not_valid', 'Code not valid');
    return offer;
  });
};

export const registerStoreNotificationRoutes: RegisterRoutes = (api, services) => {
  const schema = {
    operationId: 'receiveStoreNotification',
    params: z.object({ store: storeSchema }),
    response: { 204: z.undefined(), ...errorResponses },
  };
  // A notification only says which subscription to re-read, so repeats and reordering are harmless.
  api.post('/store-notifications/:store', { schema }, async ({ params: { store }, body, headers }, reply) => {
    const id = await getStoreClient(services, store)
      .verifyNotification({ body, authorization: headers.authorization })
      .catch(throwStoreError);
    if (id) {
      // If the reading below fails, the scheduled task retries sooner than the store would.
      await scheduleCheck(services.database, { store, id }, services.clock.now());
      await synchronizeSubscription(services, { store, id }).catch((error: unknown) => {
        // A subscription that the store no longer knows would be refused on every redelivery.
        if (!(error instanceof VerificationError)) throwStoreError(error);
      });
    }
    return reply.status(204).send();
  });
};
