import { z } from 'zod';
import { timestampSchema } from '../http/schemas.js';
import { matchSchema } from '../matches/schemas.js';

const storySchema = z
  .object({ title: z.string(), text: z.string(), match: matchSchema })
  .meta({ id: 'SummaryStory' });

const sectionSchema = z
  .object({
    group: matchSchema.shape.group,
    stories: z.array(storySchema),
    otherMatchIds: z
      .array(z.string())
      .describe('The group’s matches without a story, by league. GET /matches has them.'),
  })
  .meta({ id: 'SummarySection' });
export type Section = z.output<typeof sectionSchema>;

export const summarySchema = z
  .object({
    date: z.iso.date(),
    headline: z.string(),
    overview: z.string(),
    counts: z.object({ live: z.int(), upcoming: z.int(), finished: z.int(), goals: z.int() }),
    sections: z.array(sectionSchema),
    text: z
      .string()
      .describe('The whole summary as markdown, with a link to each match. All other text is plain.'),
    matchIds: z.array(z.string()),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Summary' });
export type Summary = z.output<typeof summarySchema>;
