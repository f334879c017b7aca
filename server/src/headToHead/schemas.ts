import { z } from 'zod';
import { timestampSchema } from '../http/schemas.js';

export const venueSchema = z.enum(['all', 'home', 'away']).meta({ id: 'Venue' });
export type Venue = z.output<typeof venueSchema>;

const ratioSchema = z
  .object({ count: z.int(), total: z.int().describe('0 when there is no data.') })
  .meta({ id: 'Ratio' });
export type Ratio = z.output<typeof ratioSchema>;

const goalsByPeriodSchema = z
  .array(z.int())
  .describe('Six 15-minute periods; stoppage time extends its period.');

const teamRecordSchema = z
  .object({
    wins: z.int(),
    goals: z.int(),
    goalsByPeriod: goalsByPeriodSchema,
    cleanSheets: ratioSchema,
    comebacks: ratioSchema,
    goalsPerShot: ratioSchema,
  })
  .meta({ id: 'HeadToHeadRecord' });
export type TeamRecord = z.output<typeof teamRecordSchema>;

const meetingSchema = z
  .object({
    matchId: z.string(),
    kickoff: timestampSchema,
    isTeamAHome: z.boolean(),
    homeScore: z.int(),
    awayScore: z.int(),
  })
  .meta({ id: 'Meeting' });

export const headToHeadSchema = z
  .object({
    teamA: z.string().describe('The name of this fixture’s home team.'),
    teamB: z.string(),
    venue: venueSchema,
    meetingCount: z.int(),
    timedMeetingCount: z.int().describe('Meetings with goal times: the sample of periods and comebacks.'),
    shotMeetingCount: z.int().describe('Meetings with shot counts: the sample of shot efficiency.'),
    draws: z.int(),
    bothScored: ratioSchema,
    teamARecord: teamRecordSchema,
    teamBRecord: teamRecordSchema,
    goalsByPeriod: goalsByPeriodSchema,
    bttsPct: z.number().nullable().describe('0 to 100. Like the next three, null without data.'),
    cleanSheetPct: z.number().nullable().describe('Team A’s, 0 to 100.'),
    comebackRate: z.number().nullable().describe('Team A’s, 0 to 1.'),
    shotEfficiency: z.number().nullable().describe('Team A’s goals per shot.'),
    meetings: z.array(meetingSchema).describe('Newest first.'),
  })
  .meta({ id: 'HeadToHead' });
export type HeadToHead = z.output<typeof headToHeadSchema>;
