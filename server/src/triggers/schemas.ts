import { z } from 'zod';
import { conditionResultSchema } from '../alerts/conditionResults.js';
import { alertRuleSchema } from '../alerts/schemas.js';
import { timestampSchema } from '../http/schemas.js';
import { teamSchema, teamSideSchema } from '../matches/schemas.js';

export const triggerSnapshotSchema = z
  .object({
    homeScore: z.int(),
    awayScore: z.int(),
    side: teamSideSchema.nullable().describe('The team that matched.'),
    rule: alertRuleSchema,
    results: z.array(conditionResultSchema).describe('One per entry of rule.conditions.'),
  })
  .meta({ id: 'TriggerSnapshot', description: 'The alert and the match at the moment of the trigger.' });
export type TriggerSnapshot = z.output<typeof triggerSnapshotSchema>;

const outcomeStatusSchema = z
  .enum(['happened', 'didNotHappen', 'pending', 'noData'])
  .meta({ id: 'OutcomeStatus' });

export const triggerOutcomesSchema = z
  .object({ goal: outcomeStatusSchema, corner: outcomeStatusSchema, card: outcomeStatusSchema })
  .meta({ id: 'TriggerOutcomes', description: 'What happened in the next 15 playing minutes.' });
export type TriggerOutcomes = z.output<typeof triggerOutcomesSchema>;

export const triggerSchema = z
  .object({
    id: z.uuid(),
    alertId: z.uuid(),
    alertName: z.string(),
    matchId: z.string(),
    homeTeam: teamSchema,
    awayTeam: teamSchema,
    minute: z.int(),
    addedMinute: z.int(),
    snapshot: triggerSnapshotSchema,
    outcomes: triggerOutcomesSchema,
    deliveryState: z
      .enum(['pending', 'sent', 'quietHours', 'noDevice', 'expired', 'failed'])
      .meta({ id: 'DeliveryState' }),
    isRetracted: z.boolean(),
    createdAt: timestampSchema,
    sentAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Trigger' });
export type Trigger = z.output<typeof triggerSchema>;
