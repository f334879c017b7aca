import { z } from 'zod';
import { createTextSchema, timestampSchema } from '../http/schemas.js';
import { tierLimitsSchema, tierSchema } from '../usage/tiers.js';
import { PAID_TIERS, STORES } from './storeClient.js';

const MAX_RECEIPT_LENGTH = 20_000;
const MAX_DISCOUNT_CODE_LENGTH = 64;

export const storeSchema = z.enum(STORES);

export const plansSchema = z.object({
  plans: z.array(z.object({ tier: tierSchema, limits: tierLimitsSchema }).meta({ id: 'Plan' })),
});

export const purchaseSchema = z
  .object({
    store: storeSchema,
    receipt: createTextSchema(MAX_RECEIPT_LENGTH).describe(
      'A signed App Store transaction or a Play purchase token.',
    ),
  })
  .meta({ id: 'Purchase' });

export const purchaseStatusSchema = z.enum(['entitled', 'pending', 'ended']);

export const discountCodeRequestSchema = z
  .object({ code: createTextSchema(MAX_DISCOUNT_CODE_LENGTH) })
  .meta({ id: 'DiscountCodeRequest' });

export const discountOfferSchema = z
  .object({
    tier: z.enum(PAID_TIERS),
    appleRedeemUrl: z.string().nullable(),
    googleOfferId: z.string().nullable(),
    expiresAt: timestampSchema,
  })
  .meta({ id: 'DiscountOffer' });

export type DiscountOffer = z.output<typeof discountOfferSchema>;
