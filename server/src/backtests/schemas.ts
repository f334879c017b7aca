import { z } from 'zod';
import { conditionResultSchema } from '../alerts/conditionResults.js';
import { alertDraftSchema, leagueIdsSchema } from '../alerts/schemas.js';
import { daySchema, timestampSchema, timeZoneSchema } from '../http/schemas.js';
import { leagueSchema, matchSchema, teamSchema } from '../matches/schemas.js';
import { OUTCOME_NAMES } from '../triggers/outcomes.js';
import { triggerOutcomesSchema } from '../triggers/schemas.js';

const MAX_DAY_COUNT = 365;
const DAY_MS = 86_400_000;

export const backtestScopeSchema = z
  .object({
    from: daySchema,
    to: daySchema,
    leagueIds: leagueIdsSchema
      .optional()
      .describe('Replaces the alert’s league scope; empty is all leagues.'),
    timeZone: timeZoneSchema.default('UTC'),
  })
  .superRefine(({ from, to }, context) => {
    const dayCount = (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
    if (dayCount < 1) {
      context.addIssue({
        code: 'custom',
        path: ['from'],
        message: 'The start date can’t be after the end date.',
      });
    }
    if (dayCount > MAX_DAY_COUNT) {
      const message = `A backtest covers up to ${MAX_DAY_COUNT} days; this range has ${dayCount}.`;
      context.addIssue({ code: 'custom', path: ['to'], message });
    }
  });
export type BacktestScope = z.output<typeof backtestScopeSchema>;

export const draftBacktestSchema = backtestScopeSchema.safeExtend({ draft: alertDraftSchema });

export const dataRangeSchema = z
  .object({ from: z.iso.date(), to: z.iso.date() })
  .meta({ id: 'DataRange', description: 'The first and last day with a finished match that has snapshots.' });
export type DataRange = z.output<typeof dataRangeSchema>;

const outcomeNameSchema = z.enum(OUTCOME_NAMES).meta({ id: 'OutcomeName' });

const outcomeReportSchema = z
  .object({
    triggerCount: z.int().describe('The triggers for which the outcome is known.'),
    followedCount: z.int(),
    rate: z.number(),
    intervalLow: z.number(),
    intervalHigh: z.number(),
    baselineRate: z.number().describe('Over all scanned matches, at the triggers’ minutes.'),
    verdict: z.enum(['tooFew', 'withinNoise', 'above', 'below']),
  })
  .meta({
    id: 'OutcomeReport',
    description: 'The share of triggers followed by the outcome within 15 playing minutes.',
  });
export type OutcomeReport = z.output<typeof outcomeReportSchema>;

const tipFiguresSchema = z
  .object({
    triggerCount: z.int(),
    triggeredMatchShare: z.number(),
    outcomeRate: z.number().nullable(),
    baselineRate: z.number().nullable(),
  })
  .meta({ id: 'TipFigures' });
export type TipFigures = z.output<typeof tipFiguresSchema>;

const refinementSchema = z
  .object({
    kind: z.enum(['improve', 'loosen', 'tighten', 'simplify']),
    title: z.string(),
    description: z.string(),
    draft: alertDraftSchema.describe('The alert with the tip applied.'),
    outcome: outcomeNameSchema,
    checkedMatchCount: z.int().describe('The later matches on which before and after were measured.'),
    before: tipFiguresSchema,
    after: tipFiguresSchema,
  })
  .meta({ id: 'Refinement' });
export type Refinement = z.output<typeof refinementSchema>;

const blockerSchema = z
  .object({
    conditionIndex: z.int().nullable().describe('Null is the score state.'),
    label: z.string(),
    unmetShare: z.number().describe('Of the minutes in the alert’s range.'),
    soleBlockerShare: z.number().describe('Of the same minutes: those at which nothing else was unmet.'),
  })
  .meta({ id: 'Blocker' });
export type Blocker = z.output<typeof blockerSchema>;

const groupShape = { matchCount: z.int(), triggerCount: z.int(), rate: z.number() };

const exampleSchema = z
  .object({
    matchId: z.string(),
    kickoff: timestampSchema,
    homeTeam: teamSchema,
    awayTeam: teamSchema,
    minute: z.int(),
    addedMinute: z.int(),
    homeScore: z.int().nullable(),
    awayScore: z.int().nullable(),
    outcomes: triggerOutcomesSchema,
  })
  .meta({ id: 'BacktestExample' });
export type BacktestExample = z.output<typeof exampleSchema>;

const resultSchema = z.object({
  matchesScanned: z.int(),
  matchesSkipped: z
    .int()
    .describe('Finished and in scope, but without the snapshots or stats that the alert needs.'),
  matchesPending: z
    .int()
    .describe('Newly imported matches whose win probability, which the alert needs, is not computed yet.'),
  triggers: z.int(),
  rate: z.number().describe('triggers / matchesScanned; it can pass 1.'),
  triggeredMatchCount: z.int(),
  triggeredMatchShare: z.number(),
  byLeague: z.array(z.object({ league: leagueSchema, ...groupShape })),
  byTeam: z.array(z.object({ team: teamSchema, ...groupShape })),
  byMinute: z.array(z.int()).describe('Indexed by minute, 0 to 120.'),
  byScoreState: z.object({ level: z.int(), homeLead: z.int(), awayLead: z.int() }),
  byPeriod: z.array(z.int()).describe('1-15, 16-30, 31-45, 46-60, 61-75, 76-90 and extra time.'),
  blockers: z.array(blockerSchema).describe('The most frequent blocker first.'),
  outcomes: z.object({
    goal: outcomeReportSchema.nullable(),
    corner: outcomeReportSchema.nullable(),
    card: outcomeReportSchema.nullable(),
  }),
  examples: z.array(exampleSchema).describe('The latest triggers, one per match.'),
  refinements: z.array(refinementSchema),
  tips: z
    .array(z.string())
    .describe('The refinements as text, or one sentence that says why there are none.'),
  dataRange: dataRangeSchema.nullable().describe('Only when no match was scanned.'),
});
export type BacktestResult = z.output<typeof resultSchema>;

export const backtestSchema = z
  .object({
    id: z.uuid(),
    alertId: z.uuid().nullable(),
    draft: alertDraftSchema,
    from: z.iso.date(),
    to: z.iso.date(),
    timeZone: z.string(),
    leagueIds: z.array(z.string()),
    status: z.enum(['queued', 'running', 'done', 'failed']),
    failure: z.enum(['timeout', 'error']).nullable(),
    matchCount: z.int().describe('The matches to go through; 0 until the run starts.'),
    processedCount: z.int(),
    createdAt: timestampSchema,
    ...resultSchema.shape,
  })
  .meta({ id: 'Backtest', description: 'The result fields are empty until status is done.' });
export type Backtest = z.output<typeof backtestSchema>;

const replayMinuteSchema = z
  .object({
    minute: z.int(),
    addedMinute: z.int(),
    homeScore: z.int().nullable(),
    awayScore: z.int().nullable(),
    isInRange: z.boolean(),
    isScoreStateMet: z.boolean(),
    isMet: z.boolean().describe('The alert holds; it may still be in its cooldown.'),
    isTrigger: z.boolean(),
    results: z.array(conditionResultSchema),
  })
  .meta({ id: 'ReplayMinute' });
export type ReplayMinute = z.output<typeof replayMinuteSchema>;

export const replaySchema = z
  .object({
    match: matchSchema,
    draft: alertDraftSchema,
    summary: z.string(),
    conditionLabels: z.array(z.string()),
    isLeagueInScope: z.boolean(),
    minutes: z.array(replayMinuteSchema),
  })
  .meta({ id: 'Replay' });
export type Replay = z.output<typeof replaySchema>;
