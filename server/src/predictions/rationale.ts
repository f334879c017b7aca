import { formatList } from '../language/phrases.js';
import { FULL_TIME_MINUTE } from '../timeline/matchClock.js';
import { describeTimeLeft, formatCount, type TeamNames } from './factors.js';
import type { MatchState } from './model/matchState.js';
import { getLikeliestOutcome, type OutcomeProbabilities } from './model/outcomes.js';
import type { Factor, PredictionContent } from './schemas.js';

const HIGH_CONFIDENCE_PROBABILITY = 0.62;
const MEDIUM_CONFIDENCE_PROBABILITY = 0.42;
/** Above this, the score and the clock decide the prediction, however little is known about the teams. */
const SCORE_DECIDED_PROBABILITY = 0.85;
const MAX_RATIONALE_FACTOR_COUNT = 3;

const FACTOR_NOUNS: Record<Factor['key'], string> = {
  score: 'the lead',
  redCards: 'the red card',
  shots: 'the shot count',
  dangerousAttacks: 'dangerous attacks',
  possession: 'possession',
  pressure: 'recent pressure',
  strength: 'team strength',
  homeAdvantage: 'home advantage',
  form: 'form',
  headToHead: 'past meetings',
};

export function getConfidence(
  probabilities: OutcomeProbabilities,
  { isWellRated, isLive }: { isWellRated: boolean; isLive: boolean },
): Pick<PredictionContent, 'confidence' | 'confidenceReason'> {
  const probability = probabilities[getLikeliestOutcome(probabilities)];
  const isDecidedByScore = isLive && probability >= SCORE_DECIDED_PROBABILITY;
  if (!isWellRated && !isDecidedByScore) {
    return { confidence: 'low', confidenceReason: 'Guru has seen few recent matches of one or both teams.' };
  }
  if (probability >= HIGH_CONFIDENCE_PROBABILITY) {
    return { confidence: 'high', confidenceReason: 'One result is well ahead of the other two.' };
  }
  if (probability >= MEDIUM_CONFIDENCE_PROBABILITY) {
    return { confidence: 'med', confidenceReason: 'One result is ahead, but one goal changes a lot.' };
  }
  return { confidence: 'low', confidenceReason: 'The results are close, so none stands out.' };
}

function describeLikeliestOutcome(
  probabilities: OutcomeProbabilities,
  state: MatchState | null,
  names: TeamNames,
) {
  const outcome = getLikeliestOutcome(probabilities);
  const percent = Math.min(Math.round(100 * probabilities[outcome]), 99);
  const result = outcome === 'draw' ? 'a draw' : `a win for ${names[outcome]}`;
  const likeliest = `Guru rates ${result} as the likeliest result, at ${percent}%`;
  if (!state) return `${likeliest}.`;
  return `At ${state.score.home}–${state.score.away} ${describeTimeLeft(state)}, ${likeliest}.`;
}

export function composeRationale(
  probabilities: OutcomeProbabilities,
  factors: Factor[],
  state: MatchState | null,
  names: TeamNames,
): string {
  if (state && state.minute > FULL_TIME_MINUTE) {
    return `Predictions cover regulation time, which ended ${state.score.home}–${state.score.away}.`;
  }
  const mainFactors = factors.slice(0, MAX_RATIONALE_FACTOR_COUNT);
  const sides =
    probabilities.home >= probabilities.away ? (['home', 'away'] as const) : (['away', 'home'] as const);
  const reasons = sides.flatMap(side => {
    const phrases = mainFactors
      .filter(factor => factor.side === side)
      .map(({ key, effectPoints }) => `${FACTOR_NOUNS[key]} (${formatCount(effectPoints, 'point')})`);
    return phrases.length > 0 ? `In favour of ${names[side]}: ${formatList(phrases)}.` : [];
  });
  return [describeLikeliestOutcome(probabilities, state, names), ...reasons].join(' ');
}
