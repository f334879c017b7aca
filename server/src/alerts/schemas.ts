import { z } from 'zod';
import { createTextSchema, feedIdSchema, timestampSchema } from '../http/schemas.js';
import { LAST_MINUTE } from '../timeline/matchClock.js';
import { METRIC_NAMES } from './metrics.js';
import { findConditionProblems } from './validation.js';

export const MAX_NAME_LENGTH = 60;
export const MAX_CONDITION_COUNT = 6;
export const MAX_WINDOW_MIN = 30;
export const MIN_COOLDOWN_MIN = 5;
/** The longest cooldown means once per match, however long the match lasts. */
export const ONCE_PER_MATCH_COOLDOWN_MIN = 90;
const MAX_CONDITION_VALUE = 1000;
const MAX_LEAGUE_COUNT = 200;

export const CONDITION_SIDES = [
  'home',
  'away',
  'either',
  'total',
  'favourite',
  'underdog',
  'leading',
  'trailing',
] as const;
export const OPERATORS = ['gte', 'lte', 'eq', 'deltaGte'] as const;
export const SCORE_STATES = ['any', 'level', 'homeLead', 'awayLead', 'favTrailing'] as const;

const conditionFieldsSchema = z.object({
  metric: z.enum(METRIC_NAMES).meta({ id: 'Metric' }),
  side: z.enum(CONDITION_SIDES).meta({ id: 'ConditionSide' }),
  op: z.enum(OPERATORS).meta({ id: 'Operator' }),
  value: z.number().min(0).max(MAX_CONDITION_VALUE),
  windowMin: z.int().min(1).max(MAX_WINDOW_MIN).nullish(),
  relativeToOpponent: z.boolean().optional(),
});
export type Condition = z.output<typeof conditionFieldsSchema>;

export const conditionSchema = conditionFieldsSchema
  .superRefine((condition, context) => {
    for (const { field, message } of findConditionProblems(condition)) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  })
  .meta({ id: 'Condition' });

export const leagueIdsSchema = z.array(feedIdSchema).max(MAX_LEAGUE_COUNT);

const ruleShape = {
  conditions: z.array(conditionSchema).min(1).max(MAX_CONDITION_COUNT),
  logic: z.enum(['all', 'any']),
  minuteFrom: z.int().min(0).max(LAST_MINUTE),
  minuteTo: z.int().min(0).max(LAST_MINUTE),
  scoreState: z.enum(SCORE_STATES).meta({ id: 'ScoreState' }),
  leagueIds: leagueIdsSchema,
  cooldownMin: z.int().min(MIN_COOLDOWN_MIN).max(ONCE_PER_MATCH_COOLDOWN_MIN),
  halfTimeOnly: z.boolean(),
};

/** The part of an alert that decides when it fires. */
export const alertRuleSchema = z.object(ruleShape).meta({ id: 'AlertRule' });
export type AlertRule = z.output<typeof alertRuleSchema>;

const ruleInputShape = {
  conditions: ruleShape.conditions,
  logic: ruleShape.logic.default('all'),
  minuteFrom: ruleShape.minuteFrom.default(0),
  minuteTo: ruleShape.minuteTo.default(LAST_MINUTE),
  scoreState: ruleShape.scoreState.default('any'),
  leagueIds: ruleShape.leagueIds.default([]),
  cooldownMin: ruleShape.cooldownMin.default(ONCE_PER_MATCH_COOLDOWN_MIN),
  halfTimeOnly: ruleShape.halfTimeOnly.default(false),
};

const hasOrderedMinutes = (rule: AlertRule) => rule.minuteFrom <= rule.minuteTo;
const MINUTE_ORDER_ISSUE = {
  path: ['minuteFrom'],
  message: 'The start minute can’t be after the end minute.',
};

export const alertNameSchema = createTextSchema(MAX_NAME_LENGTH);

/** Validates a rule and fills in the defaults. */
export const ruleInputSchema = z.object(ruleInputShape).refine(hasOrderedMinutes, MINUTE_ORDER_ISSUE);

/** A named rule that has not been saved. */
export const alertDraftSchema = z
  .object({ name: alertNameSchema, ...ruleInputShape })
  .refine(hasOrderedMinutes, MINUTE_ORDER_ISSUE)
  .meta({ id: 'AlertDraft' });
export type AlertDraft = z.output<typeof alertDraftSchema>;

export const newAlertSchema = z
  .object({ name: alertNameSchema, ...ruleInputShape, active: z.boolean().default(true) })
  .refine(hasOrderedMinutes, MINUTE_ORDER_ISSUE);

export const alertChangesSchema = z
  .object({ name: alertNameSchema, ...ruleShape, active: z.boolean() })
  .partial();
export type AlertChanges = z.output<typeof alertChangesSchema>;

const lastTriggerSchema = z.object({
  id: z.uuid(),
  matchId: z.string(),
  home: z.string(),
  away: z.string(),
  createdAt: timestampSchema,
});

export const alertSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    name: z.string(),
    ...ruleShape,
    active: z.boolean(),
    summary: z.string(),
    lastTrigger: lastTriggerSchema.nullable(),
    recentTriggerCount: z.int().describe('In the last 24 hours.'),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    notice: z.string().optional().describe('Says why a new alert was saved inactive.'),
  })
  .meta({ id: 'Alert' });
export type Alert = z.output<typeof alertSchema>;
