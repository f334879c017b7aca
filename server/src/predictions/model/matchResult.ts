import type { Market } from '../../matches/market.js';
import { getSideStats } from '../../timeline/buildTimeline.js';
import { getLastIndex, type SideStats, type Timeline } from '../../timeline/timeline.js';
import { solveMarketLogRates, type LogRates } from './logRates.js';
import { findRegulationEndIndex, readMatchState } from './matchState.js';
import { getSum, type SidePair } from './outcomes.js';
import type { Fixture } from './ratings.js';

/** A finished match in regulation time. Stats and prices that its source lacks are null. */
export interface MatchResult extends Fixture {
  goals: SidePair;
  shotsOn: SidePair | null;
  shots: SidePair | null;
  redCards: SidePair | null;
  cornerCount: number | null;
  cardCount: number | null;
  foulCount: number | null;
  marketLogRates: LogRates | null;
}

interface FinishedMatch extends Fixture {
  goals: SidePair;
  totals: { home?: SideStats; away?: SideStats };
  market: Market | null;
}

/** Adds up the named stats per side; null when any of them is unknown. */
function sumStats(totals: FinishedMatch['totals'], ...names: (keyof SideStats)[]): SidePair | null {
  const sumSide = (stats?: SideStats) => names.reduce((sum, name) => sum + (stats?.[name] ?? NaN), 0);
  const pair = { home: sumSide(totals.home), away: sumSide(totals.away) };
  return Number.isNaN(getSum(pair)) ? null : pair;
}

export function toMatchResult({
  homeId,
  awayId,
  kickoffMs,
  goals,
  totals,
  market,
}: FinishedMatch): MatchResult {
  const getTotal = (pair: SidePair | null) => pair && getSum(pair);
  return {
    homeId,
    awayId,
    kickoffMs,
    goals,
    shotsOn: sumStats(totals, 'shotsOn'),
    shots: sumStats(totals, 'shotsOn', 'shotsOff'),
    redCards: sumStats(totals, 'red'),
    cornerCount: getTotal(sumStats(totals, 'corners')),
    cardCount: getTotal(sumStats(totals, 'yellow', 'red')),
    foulCount: getTotal(sumStats(totals, 'fouls')),
    marketLogRates: market && solveMarketLogRates(market),
  };
}

/** The goals and stats after 90 minutes of a match that went to extra time; undefined for any other match. */
export function findRegulationFigures(
  timeline: Timeline,
): Pick<FinishedMatch, 'goals' | 'totals'> | undefined {
  const index = findRegulationEndIndex(timeline);
  const goals = readMatchState(timeline, index)?.score;
  if (!goals || index === getLastIndex(timeline)) return undefined;
  return {
    goals,
    totals: { home: getSideStats(timeline, 'home', index), away: getSideStats(timeline, 'away', index) },
  };
}
