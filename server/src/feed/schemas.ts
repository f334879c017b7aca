import { z } from 'zod';
import { createTextSchema, feedIdSchema, inputTimestampSchema } from '../http/schemas.js';
import { eventFieldsSchema, matchStatusSchema } from '../matches/schemas.js';
import { LAST_MINUTE, MAX_ADDED_MINUTE, PERIOD_END_MINUTES, type MatchTime } from '../timeline/matchClock.js';

const MAX_SNAPSHOT_COUNT = 400;
const MAX_EVENT_COUNT = 300;
const MAX_NAME_LENGTH = 100;
const MAX_SCORE = 200;

const countSchema = z.int().min(0).max(9999).nullish();
const goalCountSchema = z.int().min(0).max(MAX_SCORE);
const scoreSchema = goalCountSchema.nullish();
const colorSchema = z.string().regex(/^#[0-9a-fA-F]{6}$/, 'Expected a colour such as #EF0107');

const sideStatsSchema = z
  .object({
    goals: scoreSchema,
    shotsOn: countSchema,
    shotsOff: countSchema,
    attacks: countSchema,
    dangerousAttacks: countSchema,
    corners: countSchema,
    yellow: countSchema,
    red: countSchema,
    fouls: countSchema,
    saves: countSchema,
    possession: z.number().min(0).max(100).nullish(),
  })
  .default({});

const matchTimeShape = {
  minute: z.int().min(0).max(LAST_MINUTE),
  addedMinute: z.int().min(0).max(MAX_ADDED_MINUTE).default(0),
};
const isValidStoppage = ({ minute, addedMinute }: MatchTime) =>
  addedMinute === 0 || PERIOD_END_MINUTES.includes(minute);

const snapshotSchema = z
  .object({ ...matchTimeShape, home: sideStatsSchema, away: sideStatsSchema })
  .refine(isValidStoppage, {
    path: ['addedMinute'],
    message: `Must be 0 unless minute is one of ${PERIOD_END_MINUTES.join(', ')}`,
  });

const feedEventSchema = eventFieldsSchema.extend({
  ...matchTimeShape,
  detail: z.literal('').or(createTextSchema(200)).default(''),
  isShootoutKick: z.boolean().optional(),
});

const feedTeamSchema = z.object({
  id: feedIdSchema,
  name: createTextSchema(MAX_NAME_LENGTH),
  code: createTextSchema(4).nullish(),
  primaryColor: colorSchema.nullish(),
  secondaryColor: colorSchema.nullish(),
});

const zoneSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH),
  kind: z.enum(['qualification', 'relegation']),
  fromRank: z.int().min(1).max(100),
  toRank: z.int().min(1).max(100),
});

const feedLeagueSchema = z.object({
  id: feedIdSchema,
  name: createTextSchema(MAX_NAME_LENGTH),
  country: createTextSchema(MAX_NAME_LENGTH),
  tieBreak: z.enum(['goalDifference', 'headToHead']).nullish(),
  /** The whole list for the match's season; it replaces the stored one. */
  pointsAdjustments: z
    .array(z.object({ teamId: feedIdSchema, points: z.int().min(-200).max(200) }))
    .max(100)
    .nullish(),
  /** The table's qualification and relegation ranks, for the match's season. */
  zones: z.array(zoneSchema).max(20).nullish(),
});

const priceSchema = z.number().nullish();

const uncompiledMatchSchema = z
  .object({
    id: feedIdSchema,
    league: feedLeagueSchema,
    season: createTextSchema(20),
    round: z.union([z.int().min(0).max(999), createTextSchema(40)]).nullish(),
    home: feedTeamSchema,
    away: feedTeamSchema,
    kickoff: inputTimestampSchema,
    status: matchStatusSchema,
    updatedAt: inputTimestampSchema,
    homeScore: scoreSchema,
    awayScore: scoreSchema,
    halfTimeScore: z.object({ home: goalCountSchema, away: goalCountSchema }).nullish(),
    market: z.object({ home: priceSchema, draw: priceSchema, away: priceSchema }).nullish(),
    snapshots: z.array(snapshotSchema).max(MAX_SNAPSHOT_COUNT).nullish(),
    events: z.array(feedEventSchema).max(MAX_EVENT_COUNT).nullish(),
  })
  .refine(match => match.home.id !== match.away.id, {
    path: ['away', 'id'],
    message: 'Must differ from home.id',
  });

/** A timeline holds some 2,000 numbers, which zod's compiled form checks several times faster. */
export const feedMatchSchema = z.compile(uncompiledMatchSchema, { strict: true });
export type FeedMatch = z.output<typeof feedMatchSchema>;
