import { z } from 'zod';
import { feedIdSchema, timestampSchema } from '../http/schemas.js';
import { TEAM_SIDES } from '../timeline/timeline.js';
import { OUTCOMES } from './model/outcomes.js';

const probabilitySchema = z.number().min(0).max(1);
const probabilitiesShape = { pHome: probabilitySchema, pDraw: probabilitySchema, pAway: probabilitySchema };
const outcomeSchema = z.enum(OUTCOMES).meta({ id: 'Outcome' });
const kindSchema = z.enum(['pre', 'live']);

const factorSchema = z
  .object({
    key: z.enum([
      'score',
      'redCards',
      'shots',
      'dangerousAttacks',
      'possession',
      'pressure',
      'strength',
      'homeAdvantage',
      'form',
      'headToHead',
    ]),
    title: z.string(),
    detail: z.string(),
    side: z.enum(TEAM_SIDES).nullable().describe('The team it favours. Null: context that changes nothing.'),
    effectPoints: z
      .int()
      .describe(
        'Percentage points that it adds to that team’s win probability or takes from the opponent’s.',
      ),
  })
  .meta({ id: 'PredictionFactor' });
export type Factor = z.output<typeof factorSchema>;

const predictionContentSchema = z.object({
  ...probabilitiesShape,
  likeliestOutcome: outcomeSchema,
  projScore: z.string().describe('Such as "2-1".'),
  xGoals: z.number(),
  xCards: z.number(),
  xCorners: z.number(),
  confidence: z.enum(['low', 'med', 'high']).meta({ id: 'Confidence' }),
  confidenceReason: z.string(),
  rationale: z.string(),
  factors: z.array(factorSchema).describe('Largest effect first.'),
  minute: z.int().nullable(),
  addedMinute: z.int().nullable(),
  current: z
    .object({
      homeScore: z.int(),
      awayScore: z.int(),
      corners: z.int().nullable(),
      cards: z.int().nullable(),
    })
    .nullable()
    .describe('The match’s counts when a live prediction was made.'),
});
export type PredictionContent = z.output<typeof predictionContentSchema>;

const predictionSchema = predictionContentSchema
  .extend({
    id: z.uuid(),
    matchId: z.string(),
    kind: kindSchema,
    cause: z
      .enum(['fixture', 'backfill', 'kickoff', 'halfTime', 'goal', 'redCard', 'extraTime', 'regeneration'])
      .describe('`backfill`: made after kickoff, from earlier results only.'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Prediction' });
export type Prediction = z.output<typeof predictionSchema>;

export const predictionSummarySchema = z
  .object({ kind: kindSchema, ...probabilitiesShape, likeliestOutcome: outcomeSchema })
  .meta({ id: 'PredictionSummary' });
export type PredictionSummary = z.output<typeof predictionSummarySchema>;

export const marketComparisonSchema = z
  .object({
    ...probabilitiesShape,
    agrees: z.boolean().describe('Guru and the market have the same likeliest outcome.'),
    valueOutcome: outcomeSchema
      .nullable()
      .describe('The outcome with the largest edge, if 5 points or more.'),
    valueEdgePoints: z.int().nullable(),
  })
  .meta({
    id: 'MarketComparison',
    description: 'The market’s probabilities, against the pre-match prediction.',
  });
export type MarketComparison = z.output<typeof marketComparisonSchema>;

const historyPointSchema = z
  .object({
    minute: z.int(),
    addedMinute: z.int(),
    playingMinute: z.int(),
    homeScore: z.int(),
    awayScore: z.int(),
    ...probabilitiesShape,
  })
  .meta({ id: 'ProbabilityPoint' });
export type HistoryPoint = z.output<typeof historyPointSchema>;

const regenerationSchema = z
  .object({
    state: z.enum(['available', 'cooldown', 'limitReached', 'locked', 'notLive']),
    limit: z.int(),
    usedCount: z.int(),
    availableAt: timestampSchema.nullable().describe('Set in the cooldown state.'),
    retryAfterSeconds: z.int().nullable().describe('The same, for a device whose clock is wrong.'),
  })
  .meta({ id: 'Regeneration' });
export type Regeneration = z.output<typeof regenerationSchema>;

export const matchPredictionsSchema = z
  .object({
    pre: predictionSchema.nullable(),
    live: predictionSchema
      .nullable()
      .describe('The later of the shared prediction and the user’s regeneration.'),
    history: z
      .array(historyPointSchema)
      .describe('From minute 0 to the live prediction; to the final whistle once the match is finished.'),
    marketComparison: marketComparisonSchema.nullable(),
    regeneration: regenerationSchema,
  })
  .meta({ id: 'MatchPredictions' });
export type MatchPredictions = z.output<typeof matchPredictionsSchema>;

export const recordQuerySchema = z.object({ league: feedIdSchema.optional() });

const recordBinSchema = z
  .object({
    from: probabilitySchema,
    to: probabilitySchema,
    count: z.int().describe('Outcomes, three a match, that were given a probability in this range.'),
    meanProbability: probabilitySchema.nullable(),
    hitRate: probabilitySchema.nullable().describe('The share of them that happened.'),
  })
  .meta({ id: 'RecordBin' });

const forecasterRecordSchema = z
  .object({
    matchCount: z.int(),
    correctRate: probabilitySchema.nullable().describe('How often the likeliest outcome happened.'),
    bins: z.array(recordBinSchema),
  })
  .meta({ id: 'ForecasterRecord' });
export type ForecasterRecord = z.output<typeof forecasterRecordSchema>;

export const guruRecordSchema = z
  .object({
    guru: forecasterRecordSchema,
    market: forecasterRecordSchema.describe('Of the matches that had prices.'),
    value: z.object({
      count: z.int(),
      guruProbability: probabilitySchema.nullable(),
      marketProbability: probabilitySchema.nullable(),
      hitRate: probabilitySchema.nullable(),
    }),
    backfilledCount: z.int().describe('Predictions made after the match, from earlier results only.'),
    firstKickoff: timestampSchema.nullable(),
    lastKickoff: timestampSchema.nullable(),
  })
  .meta({ id: 'GuruRecord' });
export type GuruRecord = z.output<typeof guruRecordSchema>;
