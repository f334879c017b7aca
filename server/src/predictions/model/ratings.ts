import { addDrift, createEstimate, type Estimate } from './estimate.js';
import type { SidePair } from './outcomes.js';
import type { PreMatchParameters } from './parameters.js';

export const DAY_MS = 86_400_000;

/** A longer gap between a team's matches is a break between seasons. */
const SEASON_BREAK_MS = 60 * DAY_MS;
/** A team that the league has played on without for this long was in another division. */
const ABSENCE_MS = 200 * DAY_MS;
const YEAR_MS = 365 * DAY_MS;
const MISSING_YEAR_CARRY_OVER = 0.85;
const MISSING_YEAR_DRIFT = 0.1;

export interface TeamRating {
  /** Log goal-rate advantage over an average opponent. */
  strength: Estimate;
  /** The team's effect on both sides' log goal rates. */
  scoring: Estimate;
  /** A moving average of `strength`, which end-of-season matches with little at stake barely move. */
  averageStrength: number;
  /** The team's effects on a match's total corners (at each venue), shots and cards. */
  corners: SidePair;
  shots: number;
  cards: number;
  /** Points of the latest matches, oldest first. */
  recentPoints: number[];
  matchCount: number;
  isNewcomer: boolean;
  lastKickoffMs: number;
}

export interface LeagueAverages {
  corners: number;
  cards: number;
  fouls: number;
  /** Of the matches with shot counts only, so that their ratios are conversion rates. */
  goals: number;
  shotsOn: number;
  shots: number;
}

/** The model's state after one league's finished matches. */
export interface LeagueRatings {
  teams: Map<string, TeamRating>;
  /** Goal differences of a pair's latest meetings, for the team whose id sorts first. */
  meetings: Map<string, number[]>;
  homeAdvantage: Estimate;
  scoring: Estimate;
  averages: LeagueAverages;
  /** The strength that promoted (or relegated) teams have shown in this league. */
  newcomerStrength: number;
  matchCount: number;
  firstKickoffMs: number | null;
  lastKickoffMs: number | null;
}

export interface Fixture {
  homeId: string;
  awayId: string;
  kickoffMs: number;
}

/** Starts from the averages of European leagues. */
export function createLeagueRatings(parameters: PreMatchParameters): LeagueRatings {
  return {
    teams: new Map(),
    meetings: new Map(),
    homeAdvantage: createEstimate(0.12, 0.03),
    scoring: createEstimate(0.25, 0.05),
    averages: { corners: 10.2, cards: 4, fouls: 24, goals: 2.7, shotsOn: 8.7, shots: 25 },
    newcomerStrength: parameters.newcomerStrength,
    matchCount: 0,
    firstKickoffMs: null,
    lastKickoffMs: null,
  };
}

function createTeamRating(
  ratings: LeagueRatings,
  kickoffMs: number,
  parameters: PreMatchParameters,
): TeamRating {
  const isNewcomer = ratings.firstKickoffMs !== null && kickoffMs - ratings.firstKickoffMs > ABSENCE_MS;
  const strength = isNewcomer
    ? createEstimate(ratings.newcomerStrength, parameters.newcomerDeviation)
    : createEstimate(0, parameters.initialDeviation);
  return {
    strength,
    scoring: createEstimate(0, parameters.initialScoringDeviation),
    averageStrength: strength.mean,
    corners: { home: 0, away: 0 },
    shots: 0,
    cards: 0,
    recentPoints: [],
    matchCount: 0,
    isNewcomer,
    lastKickoffMs: kickoffMs,
  };
}

function applySeasonBreak(team: TeamRating, gapMs: number, parameters: PreMatchParameters): TeamRating {
  const missingYearCount = Math.floor(gapMs / YEAR_MS);
  const carryOver = MISSING_YEAR_CARRY_OVER ** missingYearCount;
  const cornersCarryOver = parameters.cornersCarryOver * carryOver;
  const strength = {
    mean: team.averageStrength * carryOver,
    variance: team.strength.variance + missingYearCount * MISSING_YEAR_DRIFT ** 2,
  };
  return {
    ...team,
    strength: addDrift(strength, parameters.seasonDrift),
    scoring: { ...team.scoring, mean: team.scoring.mean * parameters.scoringCarryOver * carryOver },
    corners: { home: team.corners.home * cornersCarryOver, away: team.corners.away * cornersCarryOver },
    shots: team.shots * cornersCarryOver,
    cards: team.cards * parameters.cardsCarryOver * carryOver,
  };
}

/** A copy of the team's rating as it stands at `kickoffMs`. */
export function getTeamRating(
  ratings: LeagueRatings,
  teamId: string,
  kickoffMs: number,
  parameters: PreMatchParameters,
): TeamRating {
  const stored = ratings.teams.get(teamId);
  if (!stored || (ratings.lastKickoffMs ?? 0) - stored.lastKickoffMs > ABSENCE_MS) {
    return createTeamRating(ratings, kickoffMs, parameters);
  }
  const team = {
    ...stored,
    strength: addDrift(stored.strength, parameters.matchDrift),
    scoring: addDrift(stored.scoring, parameters.scoringDrift),
  };
  const gapMs = kickoffMs - stored.lastKickoffMs;
  return gapMs > SEASON_BREAK_MS ? applySeasonBreak(team, gapMs, parameters) : team;
}

/** `sign` turns a stored goal difference into the home team's, and back. */
export function getMeetingKey({ homeId, awayId }: Fixture): { key: string; sign: 1 | -1 } {
  return homeId < awayId ? { key: `${homeId} ${awayId}`, sign: 1 } : { key: `${awayId} ${homeId}`, sign: -1 };
}
