import { randomInt } from 'node:crypto';
import type { Queryable } from '../database/database.js';
import type { DiscountOffer } from './schemas.js';
import type { PaidTier } from './storeClient.js';

/** Omits the characters that are easy to confuse: 0, O, 1, I and L. */
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 8;

interface DiscountCode {
  userId: string;
  code: string;
  tier: PaidTier;
  appleRedeemUrl?: string;
  googleOfferId?: string;
  expiresAt: Date;
}

export function generateDiscountCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

function normalizeCode(code: string): string {
  return code.replaceAll(/[\s-]/g, '').toUpperCase();
}

export async function saveDiscountCode(database: Queryable, discountCode: DiscountCode): Promise<void> {
  const { userId, code, tier, appleRedeemUrl, googleOfferId, expiresAt } = discountCode;
  await database.query(
    `insert into discount_codes (user_id, code, tier, apple_redeem_url, google_offer_id, expires_at)
     values ($1, $2, $3, $4, $5, $6)
     on conflict (user_id, code) do update set tier = $3, apple_redeem_url = $4, google_offer_id = $5, expires_at = $6`,
    [userId, normalizeCode(code), tier, appleRedeemUrl, googleOfferId, expiresAt],
  );
}

/** The code stays valid until a purchase uses its offer, because the user can still cancel in the store. */
export async function validateDiscountCode(
  database: Queryable,
  { userId, code, now }: { userId: string; code: string; now: Date },
): Promise<DiscountOffer | undefined> {
  const { rows } = await database.query<Omit<DiscountOffer, 'expiresAt'> & { expiresAt: Date }>(
    `update discount_codes set is_validated = true
      where user_id = $1 and code = $2 and expires_at > $3
      returning tier, apple_redeem_url as "appleRedeemUrl", google_offer_id as "googleOfferId",
                expires_at as "expiresAt"`,
    [userId, normalizeCode(code), now],
  );
  const [offer] = rows;
  return offer && { ...offer, expiresAt: offer.expiresAt.toISOString() };
}

/** Neither store says which code was redeemed, only that an offer applied. */
export async function deleteRedeemedCodes(
  database: Queryable,
  userId: string,
  tier: PaidTier,
): Promise<void> {
  await database.query('delete from discount_codes where user_id = $1 and tier = $2 and is_validated', [
    userId,
    tier,
  ]);
}
