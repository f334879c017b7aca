import { z } from 'zod';
import { createTextSchema, timestampSchema, timeZoneSchema } from '../http/schemas.js';
import { TOPICS } from './questions/topics.js';

const MAX_QUESTION_LENGTH = 500;

export const questionBodySchema = z.object({
  text: createTextSchema(MAX_QUESTION_LENGTH),
  timeZone: timeZoneSchema.default('UTC').describe('For the dates and times in the answer.'),
});

const comparisonSchema = z
  .object({
    label: z.string(),
    home: z.number(),
    away: z.number(),
    scale: z.enum(['count', 'percent', 'index']).describe('`index` runs from 0 to 100 for each side.'),
  })
  .meta({ id: 'ChatComparison' });
export type Comparison = z.output<typeof comparisonSchema>;

const chatMessageSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    matchId: z.string(),
    role: z.enum(['user', 'ai']),
    text: z.string().describe('Markdown for role `ai`, plain text for role `user`.'),
    topic: z.enum(TOPICS).nullable(),
    comparisons: z.array(comparisonSchema),
    source: z
      .string()
      .nullable()
      .describe('What the answer was read from, such as "From live stats at 67′".'),
    isReported: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ChatMessage' });
export type ChatMessage = z.output<typeof chatMessageSchema>;

const chatStatusShape = {
  suggestedQuestions: z.array(z.string()),
  quota: z.object({ limit: z.int(), remainingCount: z.int(), resetsAt: timestampSchema }),
};

export const chatSchema = z
  .object({
    messages: z.array(chatMessageSchema).describe('The latest ones, oldest first.'),
    ...chatStatusShape,
  })
  .meta({ id: 'Chat' });
export type Chat = z.output<typeof chatSchema>;

export const chatReplySchema = z
  .object({
    text: z.string(),
    topic: z.enum(TOPICS),
    isCharged: z.boolean(),
    messages: z.array(chatMessageSchema).describe('The stored question and answer.'),
    ...chatStatusShape,
  })
  .meta({ id: 'ChatReply' });
export type ChatReply = z.output<typeof chatReplySchema>;

export const reportBodySchema = z.object({ reason: z.enum(['wrong', 'misunderstood', 'inappropriate']) });
export type ReportReason = z.output<typeof reportBodySchema>['reason'];
