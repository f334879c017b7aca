import { DateTime } from 'luxon';
import { z } from 'zod';
import type { AccountServices } from '../../src/account/services.js';
import { saveDiscountCode } from '../../src/billing/discountCodes.js';
import type { Queryable } from '../../src/database/database.js';
import type { Api } from '../../src/http/api.js';
import { createSmtpMailer } from '../../src/mail/mailer.js';
import { createLocalIdentityProviders } from './identityProviders.js';
import { printMail, startSmtpServer } from './smtpServer.js';
import { fakeStoreClients } from './stores.js';

export const TEST_DISCOUNT_CODE = 'KICKOFF50';

const CONTACT_EMAIL = 'hello@pitchwire.test';

const identityTokenRequestSchema = z.object({
  provider: z.enum(['apple', 'google']),
  email: z.email(),
  nonce: z.string().optional(),
});

export function issueTestDiscountCode(database: Queryable, userId: string): Promise<void> {
  return saveDiscountCode(database, {
    userId,
    code: TEST_DISCOUNT_CODE,
    tier: 'guru',
    appleRedeemUrl: `https://apps.apple.com/redeem?ctx=offercodes&id=0&code=${TEST_DISCOUNT_CODE}`,
    googleOfferId: 'kickoff-50',
    expiresAt: DateTime.now().plus({ days: 30 }).toJSDate(),
  });
}

/** Mail, identity providers and stores for the dev server at `publicUrl`. */
export async function startAccountStandIns(publicUrl: string) {
  const smtpServer = await startSmtpServer(printMail);
  const { identityProviders, signIdentityToken } = await createLocalIdentityProviders();

  const services: AccountServices = {
    authSecret: 'development-auth-secret',
    site: {
      publicUrl,
      operatorName: 'The development server’s operator',
      contactEmail: CONTACT_EMAIL,
      applicationId: 'com.pitchwire.app',
    },
    mailer: createSmtpMailer({ url: smtpServer.url, from: CONTACT_EMAIL }),
    identityProviders,
    storeClients: fakeStoreClients,
  };

  function registerRoutes(api: Api): void {
    api.get('/dev/mails', () => ({ mails: smtpServer.mails }));
    api.post('/dev/identity-tokens', { schema: { body: identityTokenRequestSchema } }, async ({ body }) => ({
      identityToken: await signIdentityToken(body),
    }));
  }

  return { services, registerRoutes, close: smtpServer.close };
}
