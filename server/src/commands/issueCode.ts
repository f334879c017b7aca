import { parseArgs } from 'node:util';
import { DateTime } from 'luxon';
import { z } from 'zod';
import { emailSchema } from '../auth/schemas.js';
import { getUserIdByEmail } from '../auth/users.js';
import { generateDiscountCode, saveDiscountCode } from '../billing/discountCodes.js';
import { PAID_TIERS } from '../billing/storeClient.js';
import { databaseConfigSchema, parseConfig } from '../config.js';
import { createDatabase } from '../database/database.js';
import { createLogger } from '../logger.js';
import { runCommand } from './runCommand.js';

const USAGE =
  'Usage: issue-code --email ADDRESS --tier striker|guru [--days 30] [--apple-url URL] [--google-offer ID]';

const argumentsSchema = z
  .object({
    email: emailSchema,
    tier: z.enum(PAID_TIERS),
    days: z.coerce.number().int().min(1).max(365).default(30),
    'apple-url': z.url().startsWith('https://apps.apple.com/redeem').optional(),
    'google-offer': z.string().min(1).optional(),
  })
  .refine(
    values => values['apple-url'] ?? values['google-offer'],
    'Give --apple-url, --google-offer or both',
  );

function parseArguments() {
  const names = Object.keys(argumentsSchema.shape);
  const { values } = parseArgs({
    options: Object.fromEntries(names.map(name => [name, { type: 'string' } as const])),
  });
  const result = argumentsSchema.safeParse(values);
  if (!result.success) throw new Error(`${z.prettifyError(result.error)}\n${USAGE}`);
  return result.data;
}

await runCommand(async () => {
  const { email, tier, days, 'apple-url': appleRedeemUrl, 'google-offer': googleOfferId } = parseArguments();
  const config = parseConfig(databaseConfigSchema, process.env);
  const database = createDatabase(config.DATABASE_URL, createLogger(config.LOG_LEVEL));
  const userId = await getUserIdByEmail(database, email);
  const code = generateDiscountCode();
  const expiresAt = DateTime.utc().plus({ days }).toJSDate();
  await saveDiscountCode(database, { userId, code, tier, appleRedeemUrl, googleOfferId, expiresAt });
  await database.end();
  console.log(`${code} (${tier}, valid until ${expiresAt.toISOString()})`);
});
