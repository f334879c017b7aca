import { formatBold, formatPercent, formatScore } from '../../language/phrases.js';
import { getDistribution } from '../../predictions/createPrediction.js';
import { describeTimeLeft } from '../../predictions/factors.js';
import { compareWithMarket } from '../../predictions/marketComparison.js';
import type { MatchState } from '../../predictions/model/matchState.js';
import {
  fromProbabilityFields,
  getLikeliestOutcome,
  getOutcome,
  type Outcome,
  type OutcomeProbabilities,
  OUTCOMES,
} from '../../predictions/model/outcomes.js';
import { getOutcomeProbabilities } from '../../predictions/model/scoreDistribution.js';
import { findLeader, getOpponent } from '../../timeline/sides.js';
import type { TeamSide } from '../../timeline/timeline.js';
import { type Answer, createAnswer, createFreeReply } from './answer.js';
import { type AnswerContext, describeSource, mentions } from './context.js';
import { describeScore } from './score.js';

const NOTABLE_CHANGE = 0.05;
const CLOSE_MARGIN = 0.04;
const CHANCE_VERDICTS: [minProbability: number, verdict: string][] = [
  [0.95, 'all but there'],
  [0.75, 'well placed'],
  [0.55, 'more likely than not to win'],
  [0.3, 'right in it'],
  [0.12, 'up against it'],
  [0.03, 'long shots'],
  [0, 'all but out of it'],
];

/** `state` is null for the pre-match probabilities. */
export function getProbabilities(
  { forecast }: AnswerContext,
  state: MatchState | null,
): OutcomeProbabilities {
  return getOutcomeProbabilities(getDistribution(forecast, state));
}

/** "a win for Arsenal" or "a draw". */
export function describeOutcome({ names }: AnswerContext, outcome: Outcome): string {
  return outcome === 'draw' ? 'a draw' : `a win for ${names[outcome]}`;
}

/** "That leaves 22% for the draw and 14% for Chelsea." */
export function describeOtherOutcomes(
  { names }: AnswerContext,
  probabilities: OutcomeProbabilities,
  describedOutcome: Outcome,
): string {
  const clauses = OUTCOMES.filter(outcome => outcome !== describedOutcome)
    .sort((first, second) => probabilities[second] - probabilities[first])
    .map(
      outcome =>
        `${formatPercent(probabilities[outcome])} for ${outcome === 'draw' ? 'the draw' : names[outcome]}`,
    );
  return `That leaves ${clauses.join(' and ')}.`;
}

export function describePick(context: AnswerContext): string {
  const probabilities = getProbabilities(context, context.state);
  const outcome = getLikeliestOutcome(probabilities);
  const isClose = OUTCOMES.some(
    other => other !== outcome && probabilities[outcome] - probabilities[other] < CLOSE_MARGIN,
  );
  return `${isClose ? 'It’s very close, but ' : ''}I make ${describeOutcome(context, outcome)} the likeliest result, at ${formatBold(formatPercent(probabilities[outcome]))}.`;
}

function describeSituation(
  context: AnswerContext,
  outcome: Outcome,
  probability: number,
): string | undefined {
  const { state, forecast, score } = context;
  if (!state)
    return forecast.isWellRated
      ? undefined
      : 'Take that lightly, as I’ve seen few recent matches of these teams.';
  const preMatchProbability = getProbabilities(context, null)[outcome];
  const leader = findLeader(score);
  const scoreline = formatScore(Math.max(score.home, score.away), Math.min(score.home, score.away));
  const situation = `${leader ? `${context.names[leader]} lead` : 'it’s'} ${scoreline} ${describeTimeLeft(state)}`;
  if (Math.abs(probability - preMatchProbability) < NOTABLE_CHANGE)
    return `That’s much as it was at kick-off, and ${situation}.`;
  return `It’s ${probability > preMatchProbability ? 'up' : 'down'} from ${formatPercent(preMatchProbability)} at kick-off, now that ${situation}.`;
}

/** The outcome asked about. "Is the lead safe?" and "any way back?" name a side by the score. */
export function findAskedOutcome(context: AnswerContext): Outcome | undefined {
  const { question, score } = context;
  const leader = findLeader(score);
  if (mentions(context, 'draw') && !mentions(context, 'win')) return 'draw';
  if (question.side) return question.side;
  if (/\b(?:home|away) (?:win|victory)/.test(question.text))
    return question.text.includes('home') ? 'home' : 'away';
  if (leader && mentions(context, 'comeback')) return getOpponent(leader);
  return leader && mentions(context, 'holdLead') ? leader : undefined;
}

function describeTeamChance(
  context: AnswerContext,
  side: TeamSide,
  probabilities: OutcomeProbabilities,
): string {
  const { names, score } = context;
  const winPercent = formatBold(formatPercent(probabilities[side]));
  if (mentions(context, 'lose')) {
    return `I give ${names[side]} ${formatBold(formatPercent(probabilities[getOpponent(side)]))} to lose and ${winPercent} to win.`;
  }
  if (!findLeader(score) && getLikeliestOutcome(probabilities) === 'draw') {
    return `It’s heading for a draw, but I give ${names[side]} ${winPercent} to win.`;
  }
  const verdict = CHANCE_VERDICTS.find(([minProbability]) => probabilities[side] >= minProbability)?.[1];
  const isTrailing = findLeader(score) === getOpponent(side);
  const avoidDefeat = isTrailing
    ? ` and ${formatBold(formatPercent(probabilities[side] + probabilities.draw))} to get at least a draw`
    : '';
  return `${names[side]} are ${verdict}: I give them ${winPercent} to win${avoidDefeat}.`;
}

function answerPreMatchPrediction(context: AnswerContext): Answer {
  const probabilities = getProbabilities(context, null);
  const outcome = getLikeliestOutcome(probabilities);
  const preMatch = `Before kick-off I made ${describeOutcome(context, outcome)} the likeliest result, at ${formatBold(formatPercent(probabilities[outcome]))}.`;
  if (context.isLive)
    return createAnswer([preMatch, describePick(context).replace('I make', 'I now make')], {
      source: describeSource(context),
    });
  const result = getOutcome(context.score);
  const verdict =
    result === outcome
      ? 'That’s how it went.'
      : `I gave ${describeOutcome(context, result)} ${formatPercent(probabilities[result])}.`;
  return createAnswer([describeScore(context), preMatch, verdict]);
}

export function answerWinProbability(context: AnswerContext): Answer {
  const isAboutPreMatch = mentions(context, 'preMatch') || /\bwho (?:was|were)\b/.test(context.question.text);
  if (context.match.status === 'finished' || (context.isLive && isAboutPreMatch))
    return answerPreMatchPrediction(context);
  const probabilities = getProbabilities(context, context.state);
  const askedOutcome = findAskedOutcome(context);
  const outcome = askedOutcome ?? getLikeliestOutcome(probabilities);
  let opening = describePick(context);
  if (askedOutcome === 'draw')
    opening = `I have the draw at ${formatBold(formatPercent(probabilities.draw))}.`;
  else if (askedOutcome) opening = describeTeamChance(context, askedOutcome, probabilities);
  return createAnswer(
    [
      opening,
      describeSituation(context, outcome, probabilities[outcome]),
      describeOtherOutcomes(context, probabilities, outcome),
    ],
    { source: describeSource(context) },
  );
}

export function answerMarketComparison(context: AnswerContext): Answer {
  const { market } = context.storedMatch;
  if (!market)
    return createFreeReply(
      'I don’t have market prices for this match, so there’s nothing to compare my prediction with.',
    );
  const guru = getProbabilities(context, null);
  const comparison = compareWithMarket(guru, market);
  const implied = fromProbabilityFields(comparison);
  const marketOutcome = getLikeliestOutcome(implied);
  const [make, give, agree, lean] = context.state
    ? ['made', 'gave', 'agreed', 'leaned']
    : ['makes', 'give', 'agree', 'lean'];
  const describeComparison = (outcome: Outcome) =>
    `I ${give} ${describeOutcome(context, outcome)} ${formatBold(formatPercent(guru[outcome]))} against the market’s ${formatBold(formatPercent(implied[outcome]))}`;
  const outcome = findAskedOutcome(context) ?? marketOutcome;
  const agreement = comparison.agrees
    ? `and I ${agree}`
    : `while I ${lean} to ${describeOutcome(context, getLikeliestOutcome(guru))}`;
  return createAnswer(
    [
      `The market ${make} ${describeOutcome(context, marketOutcome)} the likeliest result, ${agreement}.`,
      `${describeComparison(outcome)}.`,
      comparison.valueOutcome &&
        comparison.valueOutcome !== outcome &&
        `We differ most on ${describeOutcome(context, comparison.valueOutcome)}: ${formatPercent(guru[comparison.valueOutcome])} against ${formatPercent(implied[comparison.valueOutcome])}.`,
    ],
    { source: 'From the pre-match model and prices before kick-off' },
  );
}
