import { z } from 'zod';
import { storeSchema } from '../billing/schemas.js';
import { createTextSchema, feedIdSchema, timestampSchema, timeZoneSchema } from '../http/schemas.js';
import { tierLimitsSchema, tierSchema } from '../usage/tiers.js';

const MAX_FOLLOWED_LEAGUE_COUNT = 500;
const MAX_PUSH_DEVICE_ID_LENGTH = 512;

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time from 00:00 to 23:59');

export const accountSchema = z
  .object({
    id: z.uuid(),
    email: z.string().nullable().describe('Null after an Apple sign-in that shared no address.'),
    tier: tierSchema,
    followedLeagueIds: z.array(z.string()),
    quietStart: timeOfDaySchema.nullable(),
    quietEnd: timeOfDaySchema.nullable(),
    timeZone: z.string(),
    pushDeviceId: z.string().nullable().describe('The device of the current session.'),
    createdAt: timestampSchema,
    limits: tierLimitsSchema,
    usage: z.object({
      day: z.iso.date().describe('Today, in UTC.'),
      activeAlerts: z.int(),
      backtests: z.int(),
      questions: z.int(),
      regenerations: z.record(z.string(), z.int()).describe('Today’s, by match id.'),
      resetsAt: timestampSchema,
    }),
    subscription: z
      .object({ store: storeSchema, expiresAt: timestampSchema, willRenew: z.boolean() })
      .nullable(),
    switchedOffAlertNames: z
      .array(z.string())
      .describe('The alerts that a downgrade switched off, until the user dismisses the notice.'),
  })
  .meta({ id: 'Account' });

export type Account = z.output<typeof accountSchema>;

export const accountUpdateSchema = z
  .strictObject({
    followedLeagueIds: z.array(feedIdSchema).max(MAX_FOLLOWED_LEAGUE_COUNT),
    quietStart: timeOfDaySchema.nullable(),
    quietEnd: timeOfDaySchema.nullable(),
    timeZone: timeZoneSchema,
    pushDeviceId: createTextSchema(MAX_PUSH_DEVICE_ID_LENGTH).nullable(),
  })
  .partial()
  .meta({ id: 'AccountUpdate' });

export type AccountUpdate = z.output<typeof accountUpdateSchema>;
