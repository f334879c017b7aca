import { LRUCache } from 'lru-cache';
import { IANAZone } from 'luxon';
import { z } from 'zod';

/** PostgreSQL's text and jsonb types accept neither NUL nor a lone surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && text.isWellFormed();
}

/** Trimmed, non-empty text. Use it for every free-form string that reaches the database. */
export function createTextSchema(maxLength: number) {
  return z.string().trim().min(1).max(maxLength).refine(isStorableText, 'Contains an invalid character');
}

export const MAX_ID_LENGTH = 100;

/** The id of a match, league or team. */
export const feedIdSchema = createTextSchema(MAX_ID_LENGTH);

function hasSupportedYear(isoText: string): boolean {
  return isoText >= '1850' && isoText < '2200';
}
const YEAR_MESSAGE = 'The year must be from 1850 to 2199';

export const daySchema = z.iso.date({ abort: true }).refine(hasSupportedYear, YEAR_MESSAGE);
export const inputTimestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(hasSupportedYear, YEAR_MESSAGE);
/** For responses: the result of `Date.toISOString()`. */
export const timestampSchema = z.iso.datetime();

/** Checking a name builds an Intl formatter, which costs as much as a whole cached request. */
const validTimeZones = new LRUCache<string, boolean>({
  max: 1000,
  memoMethod: name => IANAZone.isValidZone(name),
});

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(name => validTimeZones.memo(name), 'Expected an IANA time zone, such as Europe/London');

export const matchParamsSchema = z.object({ id: feedIdSchema });
export const uuidParamsSchema = z.object({ id: z.uuid() });

const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    limit: z.enum(['activeAlerts', 'backtests', 'questions', 'regenerations']).optional(),
    resetsAt: timestampSchema.optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'ErrorBody' });

export type ErrorBody = z.output<typeof errorSchema>;

/** Spread into every route's `response`. */
export const errorResponses = { '4xx': errorSchema, '5xx': errorSchema };
