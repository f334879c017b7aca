import {
  capitalize,
  formatBold,
  formatPercent,
  formatQuantity,
  formatScore,
} from '../../language/phrases.js';
import { createPrediction, getDistribution } from '../../predictions/createPrediction.js';
import { describeTimeLeft } from '../../predictions/factors.js';
import { KICKOFF_STATE } from '../../predictions/model/matchState.js';
import { getSum, type SidePair } from '../../predictions/model/outcomes.js';
import {
  getBothTeamsScoreProbability,
  getMinimumGoalsProbability,
  getNextGoalProbabilities,
  getScoreProbability,
  KICKOFF_SCORE,
  type ScoreDistribution,
} from '../../predictions/model/scoreDistribution.js';
import { FULL_TIME_MINUTE, HALF_TIME_MINUTE } from '../../timeline/matchClock.js';
import { findLeader, getOpponent } from '../../timeline/sides.js';
import type { TeamSide } from '../../timeline/timeline.js';
import { type Answer, createAnswer, createFreeReply } from './answer.js';
import { type AnswerContext, describeSource, mentions } from './context.js';
import { describeScore } from './score.js';
import { readStat } from './statReader.js';

const LATE_GOAL_MINUTE = 75;
const LIKELIHOOD_VERDICTS: [minProbability: number, verdict: string][] = [
  [0.8, 'Very likely'],
  [0.55, 'More likely than not'],
  [0.45, 'It’s a coin toss'],
  [0.2, 'Probably not'],
  [0, 'Unlikely'],
];

/** "More likely than not: I make another goal 67%." */
function describeLikelihood(event: string, probability: number): string {
  const verdict = LIKELIHOOD_VERDICTS.find(([minProbability]) => probability >= minProbability)?.[1];
  return `${verdict}: I put ${event} at ${formatBold(formatPercent(probability))}.`;
}

/** Reads "over 2.5", "10+" or "under 3" as the smallest count that is over the line. */
function findThreshold(text: string): { minCount: number; isUnder: boolean } | undefined {
  const match =
    /(?:\b(over|more than|under|fewer than|less than) )?(?<![-\d.]|next |last )(\d+(?:\.5)?)(?![-\d]|\w| minute| more (?:goal|corner|card))/.exec(
      text,
    );
  if (!match) return text.includes('double figures') ? { minCount: 10, isUnder: false } : undefined;
  const [, comparator, value] = match;
  const isOver = comparator === 'over' || comparator === 'more than';
  return {
    minCount: isOver ? Math.floor(Number(value)) + 1 : Math.ceil(Number(value)),
    isUnder: comparator !== undefined && !isOver,
  };
}

/** Below this, each side's share would read as 0.0 or 0.1. */
const MIN_QUOTED_GOAL_RATE = 0.15;

function describeGoalRate({ state, names }: AnswerContext, { rates }: ScoreDistribution): string {
  const split = `${rates.home.toFixed(1)} for ${names.home} and ${rates.away.toFixed(1)} for ${names.away}`;
  if (!state) return `I expect about ${getSum(rates).toFixed(1)} goals: ${split}.`;
  const timeLeft = capitalize(describeTimeLeft(state));
  if (getSum(rates) < MIN_QUOTED_GOAL_RATE) return `${timeLeft}, I don’t expect another goal.`;
  return `${timeLeft}, I expect ${getSum(rates).toFixed(1)} more goals: ${split}.`;
}

/** The goals expected between two minutes are the difference between those remaining at each. */
function getRateBetween({ forecast, state }: AnswerContext, fromMinute: number, toMinute: number): number {
  const current = state ?? KICKOFF_STATE;
  const getRemainingRate = (minute: number) =>
    minute >= FULL_TIME_MINUTE && minute > current.minute
      ? 0
      : getSum(
          getDistribution(
            forecast,
            minute > current.minute ? { ...current, minute, addedMinute: 0 } : current,
          ).rates,
        );
  return getRemainingRate(fromMinute) - getRemainingRate(toMinute);
}

function findGoalWindow(
  context: AnswerContext,
): [label: string, fromMinute: number, toMinute: number] | undefined {
  const { question, time } = context;
  const minuteCount = Number(/next (\d+) minute/.exec(question.text)?.[1]);
  const half = question.period?.kind === 'half' ? question.period.half : undefined;
  if (minuteCount > 0)
    return [
      `in the next ${formatQuantity(minuteCount, 'minute')}`,
      time.minute,
      Math.max(time.minute + minuteCount, 1),
    ];
  if (half === 1 && time.minute < HALF_TIME_MINUTE)
    return ['before half-time', time.minute, HALF_TIME_MINUTE + 1];
  if (half === 2 && time.minute < HALF_TIME_MINUTE)
    return ['in the second half', HALF_TIME_MINUTE + 1, Infinity];
  return /\blate\b/.test(question.text) && time.minute < LATE_GOAL_MINUTE
    ? [`after the ${LATE_GOAL_MINUTE}th minute`, LATE_GOAL_MINUTE, Infinity]
    : undefined;
}

function describeMoreGoals(context: AnswerContext, distribution: ScoreDistribution): string[] {
  const goalCount = getSum(distribution.score);
  const goalWindow = findGoalWindow(context);
  const threshold = findThreshold(context.question.text);
  const rateSentence = describeGoalRate(context, distribution);
  if (goalWindow) {
    const [label, fromMinute, toMinute] = goalWindow;
    return [
      describeLikelihood(`a goal ${label}`, 1 - Math.exp(-getRateBetween(context, fromMinute, toMinute))),
      rateSentence,
    ];
  }
  if (threshold && threshold.minCount > 1) {
    const { minCount, isUnder } = threshold;
    if (goalCount >= minCount)
      return [`There have already been ${formatBold(formatQuantity(goalCount, 'goal'))}.`, rateSentence];
    const probability = getMinimumGoalsProbability(distribution, minCount);
    return [
      isUnder
        ? describeLikelihood(`fewer than ${minCount} goals`, 1 - probability)
        : describeLikelihood(`${minCount} or more goals`, probability),
      rateSentence,
    ];
  }
  const probability = getMinimumGoalsProbability(distribution, goalCount + 1);
  const event = goalCount > 0 ? 'another goal' : 'at least one goal';
  return mentions(context, 'quantity') || !context.state
    ? [rateSentence, `I put ${event} at ${formatBold(formatPercent(probability))}.`]
    : [describeLikelihood(event, probability), rateSentence];
}

function describeNextGoal({ names, state }: AnswerContext, distribution: ScoreDistribution): string[] {
  const probabilities = getNextGoalProbabilities(distribution);
  const side = findLeader(probabilities) ?? 'home';
  const opponent = getOpponent(side);
  return [
    `${names[side]} are likelier to score ${state ? 'next' : 'first'}: ${formatBold(formatPercent(probabilities[side]))}, against ${formatPercent(probabilities[opponent])} for ${names[opponent]}.`,
    `I put no ${getSum(distribution.score) > 0 ? 'more goals' : 'goals at all'} at ${formatPercent(probabilities.none)}.`,
  ];
}

function describeTeamGoal(context: AnswerContext, distribution: ScoreDistribution, side: TeamSide): string[] {
  const event = `${context.names[side]} scoring${distribution.score[side] > 0 ? ' again' : ''}`;
  return [
    describeLikelihood(event, 1 - Math.exp(-distribution.rates[side])),
    describeGoalRate(context, distribution),
  ];
}

function describeCleanSheet(context: AnswerContext, { score, rates }: ScoreDistribution): string[] {
  const sides = context.question.side ? [context.question.side] : (['home', 'away'] as const);
  return sides.map(side => {
    const opponent = getOpponent(side);
    if (score[opponent] > 0) return `${context.names[side]} have already conceded.`;
    return `I put a clean sheet for ${context.names[side]} at ${formatBold(formatPercent(Math.exp(-rates[opponent])))}.`;
  });
}

function describeBothScoring(context: AnswerContext, distribution: ScoreDistribution): string[] {
  const { score } = distribution;
  if (score.home > 0 && score.away > 0) return ['Both teams have already scored.', describeScore(context)];
  return [
    describeLikelihood('both teams scoring', getBothTeamsScoreProbability(distribution)),
    describeGoalRate(context, distribution),
  ];
}

/** "3-1 to Chelsea" gives the named team's goals first; with no team named, the home team's come first. */
function findAskedScore({ question: { text, side } }: AnswerContext): SidePair | undefined {
  if (/\b(?:goalless|nil nil)\b/.test(text)) return KICKOFF_SCORE;
  const [, firstGoals, secondGoals] = /\b(\d)-(\d)\b/.exec(text)?.map(Number) ?? [];
  if (firstGoals === undefined || secondGoals === undefined) return undefined;
  const isAwayFirst =
    side === (/\b(?:lose|losing|defeat)\b/.test(text) ? 'home' : 'away') && firstGoals > secondGoals;
  return isAwayFirst ? { home: secondGoals, away: firstGoals } : { home: firstGoals, away: secondGoals };
}

function describeAskedScore(
  context: AnswerContext,
  distribution: ScoreDistribution,
  askedScore: SidePair,
): string[] {
  const { names, score } = context;
  const label = `${names.home} ${formatScore(askedScore.home, askedScore.away)} ${names.away}`;
  if (askedScore.home < score.home || askedScore.away < score.away)
    return [`It can no longer end ${label}.`, describeScore(context)];
  const probability = formatPercent(getScoreProbability(distribution, askedScore));
  return [
    `I put ${label} at ${formatBold(probability)}.`,
    ...describeFinalScore(context, distribution).slice(0, 1),
  ];
}

function describeFinalScore(context: AnswerContext, distribution: ScoreDistribution): string[] {
  const { forecast, state, names } = context;
  const [home = 0, away = 0] = createPrediction(forecast, state, names).projScore.split('-').map(Number);
  const leader = findLeader({ home, away });
  const result = leader
    ? `${formatBold(formatScore(Math.max(home, away), Math.min(home, away)))} to ${names[leader]}`
    : `a ${formatBold(formatScore(home, away))} draw`;
  const isUnchanged = state !== null && home === state.score.home && away === state.score.away;
  return [
    `My best guess is ${result}${isUnchanged ? ', just as it stands' : ''}.`,
    describeGoalRate(context, distribution),
  ];
}

function describeTotal(context: AnswerContext, stat: 'corners' | 'cards'): string[] {
  const { forecast, state, names, question } = context;
  const prediction = createPrediction(forecast, state, names);
  const projectedCount = stat === 'corners' ? prediction.xCorners : prediction.xCards;
  const currentCount = prediction.current?.[stat] ?? null;
  const sentences = [
    `I expect about ${formatBold(`${Math.round(projectedCount)} ${stat}`)} in all${question.side ? ', counting both teams' : ''}.`,
  ];
  if (currentCount !== null)
    sentences.push(`There ${currentCount === 1 ? 'has' : 'have'} been ${currentCount || 'none'} so far.`);
  else sentences.push('That comes from what these teams’ matches usually produce.');
  const threshold = findThreshold(question.text);
  if (!threshold) return sentences;
  const missingCount = threshold.minCount - (currentCount ?? 0);
  if (missingCount <= 0) return [`It has already reached ${threshold.minCount}.`, ...sentences];
  // The remaining count is treated as Poisson, like the remaining goals.
  const remainder = {
    score: KICKOFF_SCORE,
    rates: { home: projectedCount - (currentCount ?? 0), away: 0 },
    drawWeight: 1,
  };
  const probability = getMinimumGoalsProbability(remainder, missingCount);
  const likelihood = threshold.isUnder
    ? describeLikelihood(`fewer than ${threshold.minCount}`, 1 - probability)
    : describeLikelihood(`${threshold.minCount} or more`, probability);
  return [likelihood, ...sentences];
}

function describeProjection(context: AnswerContext): string[] {
  const { question, forecast, state, score } = context;
  const distribution = getDistribution(forecast, state);
  const leader = findLeader(score);
  if (mentions(context, 'corners')) return describeTotal(context, 'corners');
  if (mentions(context, 'cards', 'yellow') || /\bbookings?\b/.test(question.text))
    return describeTotal(context, 'cards');
  if (mentions(context, 'bothScore') || /\bboth\b/.test(question.text))
    return describeBothScoring(context, distribution);
  if (mentions(context, 'cleanSheet')) return describeCleanSheet(context, distribution);
  if (mentions(context, 'nextGoal')) return describeNextGoal(context, distribution);
  const askedScore = findAskedScore(context);
  if (askedScore) return describeAskedScore(context, distribution, askedScore);
  if (
    mentions(context, 'finalScore', 'scoreline') ||
    /\bwhat score|\b(?:exact|projected|likeliest) score|\bwin by\b/.test(question.text)
  ) {
    return describeFinalScore(context, distribution);
  }
  if (question.side)
    return describeTeamGoal(
      context,
      distribution,
      mentions(context, 'concede') ? getOpponent(question.side) : question.side,
    );
  if (leader && mentions(context, 'equalise'))
    return describeTeamGoal(context, distribution, getOpponent(leader));
  return describeMoreGoals(context, distribution);
}

function answerFinishedProjection(context: AnswerContext): Answer {
  const { projScore, xCorners, xCards } = createPrediction(context.forecast, null, context.names);
  const stat = (['corners', 'cards'] as const).find(candidate => mentions(context, candidate));
  const values = stat && readStat(context, stat);
  if (stat && values) {
    return createAnswer([
      `It ended with ${formatBold(`${getSum(values)} ${stat}`)}.`,
      `Before kick-off I expected about ${Math.round(stat === 'corners' ? xCorners : xCards)}.`,
    ]);
  }
  return createAnswer([
    describeScore(context),
    `My projection before kick-off was ${context.names.home} ${projScore.replace('-', '–')} ${context.names.away}.`,
  ]);
}

export function answerProjection(context: AnswerContext): Answer {
  if (context.match.status === 'finished') return answerFinishedProjection(context);
  if (mentions(context, 'red'))
    return createFreeReply(
      'I project total cards, but not red cards on their own. I can tell you what a red card would do to the result.',
    );
  if (context.question.playerName)
    return createFreeReply(
      'I predict teams, not players. I can tell you which side is likelier to score next.',
    );
  return createAnswer(describeProjection(context), { source: describeSource(context) });
}
