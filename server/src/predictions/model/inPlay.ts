import { FULL_TIME_MINUTE } from '../../timeline/matchClock.js';
import { clamp } from './clamp.js';
import type { Forecast } from './forecast.js';
import { getCards, type MatchState } from './matchState.js';
import { addPairs, getDifference, getSum, type OutcomeProbabilities, type SidePair } from './outcomes.js';
import { IN_PLAY_PARAMETERS, type InPlayParameters } from './parameters.js';
import { getRemainingShare } from './remainingTime.js';
import { getOutcomeProbabilities, type ScoreDistribution } from './scoreDistribution.js';

const MAX_RED_CARD_DIFFERENCE = 2;
const MAX_LEAD = 2;

/**
 * `shareSlope` turns the forecast's goal share into the stat's expected share. `priorCount` is the count at
 * which the observed share gets half of its full weight.
 */
const SHOTS = { shareSlope: 0.7, priorCount: 15 };
const DANGEROUS_ATTACKS = { shareSlope: 0.5, priorCount: 40 };
const POSSESSION = { shareSlope: 0.55, priorMinutes: 25 };

/** The addends of the in-play change in supremacy; positive values favour the home team. */
export type LiveTerms = Record<
  'lead' | 'redCards' | 'shots' | 'dangerousAttacks' | 'possession' | 'pressure',
  number
>;

/** From -1 (all the away side's) to 1 (all the home side's). */
function getBalance(pair: SidePair): number {
  const total = getSum(pair);
  return total > 0 ? getDifference(pair) / total : 0;
}

/** How far a count's balance is from the one that the forecast expects, shrunk while the count is small. */
function getCountResidual(
  counts: SidePair | null,
  goalBalance: number,
  { shareSlope, priorCount }: typeof SHOTS,
) {
  if (!counts) return 0;
  const total = getSum(counts);
  return (getDifference(counts) - shareSlope * goalBalance * total) / (total + priorCount);
}

function getPossessionResidual({ possession, minute }: MatchState, goalBalance: number): number {
  if (!possession) return 0;
  const weight = minute / (minute + POSSESSION.priorMinutes);
  return weight * (getBalance(possession) - POSSESSION.shareSlope * goalBalance);
}

export function getLiveTerms(forecast: Forecast, state: MatchState, parameters: InPlayParameters): LiveTerms {
  const goalBalance = getBalance(forecast.rates);
  const redCardDifference = state.redCards ? getDifference(state.redCards) : 0;
  const shots = addPairs(state.shotsOn, state.shotsOff);
  return {
    lead: parameters.leadWeight * clamp(getDifference(state.score), -MAX_LEAD, MAX_LEAD),
    redCards:
      -parameters.redCardWeight * clamp(redCardDifference, -MAX_RED_CARD_DIFFERENCE, MAX_RED_CARD_DIFFERENCE),
    shots: parameters.shotsWeight * getCountResidual(shots, goalBalance, SHOTS),
    dangerousAttacks:
      parameters.dangerousAttacksWeight *
      getCountResidual(state.dangerousAttacks, goalBalance, DANGEROUS_ATTACKS),
    possession: parameters.possessionWeight * getPossessionResidual(state, goalBalance),
    pressure: state.pressure ? (parameters.pressureWeight * getDifference(state.pressure)) / 100 : 0,
  };
}

export function getLiveDistribution(
  forecast: Forecast,
  state: MatchState,
  parameters = IN_PLAY_PARAMETERS,
): ScoreDistribution {
  const terms = getLiveTerms(forecast, state, parameters);
  const supremacyShift =
    terms.lead + terms.redCards + terms.shots + terms.dangerousAttacks + terms.possession + terms.pressure;
  const elapsedShare = Math.min(state.minute / FULL_TIME_MINUTE, 1);
  const isLevel = state.score.home === state.score.away;
  const scoringShift = elapsedShare * (isLevel ? parameters.levelScoringShift : parameters.leadScoringShift);
  const remainingShare = getRemainingShare(state, parameters.goalsSlope, parameters.stoppageWeight);
  return {
    score: state.score,
    rates: {
      home: forecast.rates.home * remainingShare * Math.exp(scoringShift + supremacyShift),
      away: forecast.rates.away * remainingShare * Math.exp(scoringShift - supremacyShift),
    },
    // At kickoff this is the pre-match weight, so the first live prediction equals the pre-match one.
    drawWeight: forecast.drawWeight + elapsedShare * (parameters.lateDrawWeight - forecast.drawWeight),
  };
}

export function getLiveProbabilities(
  forecast: Forecast,
  state: MatchState,
  parameters = IN_PLAY_PARAMETERS,
): OutcomeProbabilities {
  return getOutcomeProbabilities(getLiveDistribution(forecast, state, parameters));
}

/** The count so far plus the forecast's remaining share, adjusted towards this match's pace. */
function projectCount(
  counts: SidePair | null,
  forecastCount: number,
  remainingShare: number,
  paceWeight: number,
) {
  if (!counts) return forecastCount;
  const count = getSum(counts);
  const expectedCount = forecastCount * (1 - remainingShare);
  const pace = (1 + paceWeight * count) / (1 + paceWeight * expectedCount);
  return count + forecastCount * remainingShare * pace;
}

export function projectLiveTotals(forecast: Forecast, state: MatchState, parameters = IN_PLAY_PARAMETERS) {
  const cornersShare = getRemainingShare(state, parameters.cornersSlope);
  const cardsShare = getRemainingShare(state, parameters.cardsSlope);
  const cards = getCards(state);
  return {
    corners: projectCount(state.corners, forecast.corners, cornersShare, parameters.cornersPaceWeight),
    cards: projectCount(cards, forecast.cards, cardsShare, parameters.cardsPaceWeight),
  };
}
