import { z } from 'zod';
import { timestampSchema } from '../http/schemas.js';
import { marketComparisonSchema, predictionSummarySchema } from '../predictions/schemas.js';
import { TEAM_SIDES } from '../timeline/timeline.js';

export const matchStatusSchema = z
  .enum(['scheduled', 'live', 'ht', 'finished', 'postponed', 'abandoned'])
  .meta({ id: 'MatchStatus' });
export type MatchStatus = z.output<typeof matchStatusSchema>;

export const teamSideSchema = z.enum(TEAM_SIDES).meta({ id: 'TeamSide' });

export const teamSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    code: z.string(),
    primaryColor: z.string(),
    secondaryColor: z.string(),
  })
  .meta({ id: 'Team' });
export type Team = z.output<typeof teamSchema>;

export const leagueSchema = z
  .object({ id: z.string(), name: z.string(), country: z.string() })
  .meta({ id: 'League' });
export type League = z.output<typeof leagueSchema>;

const scoreSchema = z.object({ home: z.int(), away: z.int() });
export type Score = z.output<typeof scoreSchema>;

export const eventFieldsSchema = z.object({
  minute: z.int(),
  addedMinute: z.int(),
  type: z.enum(['goal', 'card', 'sub', 'var']),
  side: teamSideSchema,
  detail: z.string(),
});
export type MatchEvent = z.output<typeof eventFieldsSchema>;

export const matchSchema = z
  .object({
    id: z.string(),
    leagueId: z.string(),
    league: leagueSchema,
    season: z.string(),
    round: z.string().nullable(),
    home: z.string().describe('The home team’s name.'),
    away: z.string().describe('The away team’s name.'),
    homeTeam: teamSchema,
    awayTeam: teamSchema,
    kickoff: timestampSchema,
    status: matchStatusSchema,
    group: z
      .enum(['live', 'upcoming', 'finished'])
      .describe(
        'Postponed matches are upcoming. Abandoned ones, and live ones silent for 4 hours, are finished.',
      ),
    isDataDelayed: z.boolean(),
    minute: z.int().nullable(),
    addedMinute: z.int().nullable(),
    homeScore: z.int(),
    awayScore: z.int(),
    halfTimeScore: scoreSchema.nullable(),
    homeRedCards: z.int().nullable(),
    awayRedCards: z.int().nullable(),
    marketHome: z.number().nullable(),
    marketDraw: z.number().nullable(),
    marketAway: z.number().nullable(),
    prediction: predictionSummarySchema
      .nullable()
      .describe('The shared live one while in play, otherwise pre-match.'),
    marketComparison: marketComparisonSchema.nullable(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Match' });
export type Match = z.output<typeof matchSchema>;

const statSchema = z.int().nullable();

const sideStatsSchema = z
  .object({
    side: teamSideSchema,
    goals: statSchema,
    shotsOn: statSchema,
    shotsOff: statSchema,
    attacks: statSchema,
    dangerousAttacks: statSchema,
    corners: statSchema,
    yellow: statSchema,
    red: statSchema,
    fouls: statSchema,
    saves: statSchema,
    possession: statSchema,
    pressure: statSchema,
    momentum: statSchema,
  })
  .meta({ id: 'SideStats', description: 'Null is unknown.' });

const momentumPointSchema = z
  .object({
    minute: z.int(),
    addedMinute: z.int(),
    playingMinute: z.int(),
    momentum: z.int().describe('The home side’s, from -100 to 100.'),
  })
  .meta({ id: 'MomentumPoint' });

export const matchStatsSchema = z
  .object({
    matchId: z.string(),
    match: matchSchema,
    home: sideStatsSchema,
    away: sideStatsSchema,
    momentum: z.array(momentumPointSchema),
    events: z.array(eventFieldsSchema.meta({ id: 'MatchEvent' })).describe('Oldest first.'),
  })
  .meta({ id: 'MatchStats' });
export type MatchStats = z.output<typeof matchStatsSchema>;
