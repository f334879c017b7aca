import { z } from 'zod';
import { leagueSchema, teamSchema } from '../matches/schemas.js';

const averageSchema = z
  .object({ perMatch: z.number(), matchCount: z.int().describe('The matches for which the stat is known.') })
  .meta({ id: 'TeamAverage' });

const metricsSchema = z.object({
  goals: averageSchema.nullable(),
  shots: averageSchema.nullable(),
  corners: averageSchema.nullable(),
  pressure: averageSchema.nullable(),
});
export type TeamMetrics = z.output<typeof metricsSchema>;

const standingSchema = z
  .object({
    leagueId: z.string(),
    season: z.string(),
    teamId: z.string(),
    team: teamSchema,
    rank: z.int(),
    played: z.int(),
    won: z.int(),
    drawn: z.int(),
    lost: z.int(),
    gf: z.int(),
    ga: z.int(),
    points: z.int().describe('Includes pointsAdjustment.'),
    pointsAdjustment: z.int(),
    form: z.string().describe('The last five results as W, D and L, oldest first.'),
    metrics: metricsSchema,
    liveMatchId: z.string().nullable(),
  })
  .meta({ id: 'Standing' });

const zoneSchema = z
  .object({
    name: z.string(),
    kind: z.enum(['qualification', 'relegation']),
    fromRank: z.int(),
    toRank: z.int(),
  })
  .meta({ id: 'TableZone' });

export const leagueTableSchema = z
  .object({
    league: leagueSchema,
    season: z.string(),
    tieBreak: z.enum(['goalDifference', 'headToHead']),
    zones: z.array(zoneSchema),
    standings: z.array(standingSchema),
  })
  .meta({ id: 'LeagueTable' });
export type LeagueTable = z.output<typeof leagueTableSchema>;
