import type { ApiClient } from '@data/api/client';
import type { PurchaseInput } from '@data/api/generated/types.gen';
import { zDiscountOffer, zListPlansResponse, zRecordPurchaseResponse } from '@data/api/generated/zod.gen';

export function listPlans(api: ApiClient, signal?: AbortSignal) {
  return api.request({ path: '/plans', schema: zListPlansResponse, signal });
}

export function recordPurchase(api: ApiClient, body: PurchaseInput) {
  return api.request({ method: 'POST', path: '/purchases', body, schema: zRecordPurchaseResponse });
}

export function validateDiscountCode(api: ApiClient, code: string) {
  return api.request({ method: 'POST', path: '/codes/validate', body: { code }, schema: zDiscountOffer });
}
