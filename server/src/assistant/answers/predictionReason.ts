import { isRedCard } from '../../language/eventDetails.js';
import {
  formatBold,
  formatList,
  formatPercent,
  formatPossessive,
  formatQuantity,
} from '../../language/phrases.js';
import { createPrediction } from '../../predictions/createPrediction.js';
import { type MatchState, readMatchState } from '../../predictions/model/matchState.js';
import { fromProbabilityFields, type Outcome } from '../../predictions/model/outcomes.js';
import { explainChange, type PredictionChange } from '../../predictions/scenarios.js';
import type { Factor } from '../../predictions/schemas.js';
import { compareMatchTimes, formatMatchTime } from '../../timeline/matchClock.js';
import { getOpponent } from '../../timeline/sides.js';
import { getMatchTime, type TeamSide } from '../../timeline/timeline.js';
import { type Answer, createAnswer } from './answer.js';
import { type AnswerContext, describeSource, mentions } from './context.js';
import { listComparisons, resolveSpan } from './statReader.js';
import { describeOutcome, findAskedOutcome, getProbabilities } from './winProbability.js';

const MAX_REASON_COUNT = 3;
/** A goal or red card this recent is taken to be the change that the user saw. */
const RECENT_EVENT_MINUTES = 15;

const FACTOR_PHRASES: Record<Factor['key'], string> = {
  score: 'the lead',
  redCards: 'the extra man',
  shots: 'the shot count',
  dangerousAttacks: 'dangerous attacks',
  possession: 'possession',
  pressure: 'recent pressure',
  strength: 'a stronger record over past matches',
  homeAdvantage: 'home advantage',
  form: 'recent form',
  headToHead: 'past meetings',
};

const CAUSE_PHRASES: Record<PredictionChange['cause'], string> = {
  score: 'the change in the score',
  redCards: 'the red card',
  time: 'the clock running down',
  stats: 'the run of play',
};

function listFactorPhrases(factors: Factor[], side: TeamSide): string[] {
  return factors
    .filter(factor => factor.side === side)
    .slice(0, MAX_REASON_COUNT)
    .map(({ key, effectPoints }) => `${FACTOR_PHRASES[key]} (${formatQuantity(effectPoints, 'point')})`);
}

function answerFactors(context: AnswerContext): Answer {
  const { names, forecast, isLive } = context;
  const state = isLive && !mentions(context, 'preMatch') ? context.state : null;
  const prediction = createPrediction(forecast, state, names);
  const probabilities = fromProbabilityFields(prediction);
  const outcome = findAskedOutcome(context) ?? prediction.likeliestOutcome;
  const strongerSide = probabilities.home >= probabilities.away ? 'home' : 'away';
  const strongerReasons = listFactorPhrases(prediction.factors, strongerSide);
  const weakerReasons = listFactorPhrases(prediction.factors, getOpponent(strongerSide));
  const isPast = context.state !== null && state === null;
  const have = isPast ? 'had' : 'have';
  const isLevel = state !== null && state.score.home === state.score.away;
  const drawReason =
    outcome === 'draw' && isLevel ? ', because it’s level and every goalless minute helps it' : '';
  return createAnswer(
    [
      `${isPast ? 'Before kick-off I had' : 'I have'} ${describeOutcome(context, outcome)} at ${formatBold(formatPercent(probabilities[outcome]))}${drawReason}.`,
      strongerReasons.length > 0 &&
        `${names[strongerSide]} ${have} ${formatList(strongerReasons)} in their favour.`,
      weakerReasons.length > 0 &&
        `Against that, ${names[getOpponent(strongerSide)]} ${have} ${formatList(weakerReasons)}.`,
    ],
    state
      ? { comparisons: listComparisons(context, ['pressure', 'shotsOn']), source: describeSource(context) }
      : { source: 'From the pre-match model' },
  );
}

/** The state to compare with: the start of the period asked about, else just before a recent event. Null is kickoff. */
function findEarlierState(context: AnswerContext): MatchState | null {
  const { timeline, question, events, time } = context;
  const span = question.period && resolveSpan(context, question.period);
  const event = events.findLast(
    candidate => (candidate.type === 'goal' && !mentions(context, 'red')) || isRedCard(candidate),
  );
  const isEventMeant =
    event && (time.minute - event.minute <= RECENT_EVENT_MINUTES || mentions(context, 'goals', 'red'));
  if (!timeline || mentions(context, 'kickoff', 'preMatch')) return null;
  const index = timeline.minutes.findLastIndex((_, candidate) => {
    const snapshotTime = getMatchTime(timeline, candidate);
    if (span && question.period?.kind !== 'sinceEvent')
      return compareMatchTimes(snapshotTime, span.start) <= 0;
    return isEventMeant && compareMatchTimes(snapshotTime, event) < 0;
  });
  return index < 0 ? null : readMatchState(timeline, index);
}

function answerChange(context: AnswerContext, state: MatchState): Answer {
  const earlierState = findEarlierState(context);
  const before = getProbabilities(context, earlierState);
  const after = getProbabilities(context, state);
  const gainingSide = after.home - before.home >= after.away - before.away ? 'home' : 'away';
  const mostMovedSide =
    Math.abs(after.home - before.home) >= Math.abs(after.away - before.away) ? 'home' : 'away';
  const outcome: Outcome =
    findAskedOutcome(context) ?? (after[gainingSide] > before[gainingSide] ? gainingSide : mostMovedSide);
  const subject =
    outcome === 'draw' ? 'The chance of a draw' : `${formatPossessive(context.names[outcome])} chance`;
  const since = earlierState ? formatMatchTime(earlierState) : 'kick-off';
  const causes = explainChange(context.forecast, earlierState, state)
    .map(({ cause, changes }) => ({ cause, points: Math.round(100 * changes[outcome]) }))
    .filter(({ points }) => points !== 0)
    .sort((first, second) => Math.abs(second.points) - Math.abs(first.points))
    .map(
      ({ cause, points }) =>
        `${CAUSE_PHRASES[cause]} ${points > 0 ? 'added' : 'took off'} ${formatQuantity(Math.abs(points), 'point')}`,
    );
  const [beforePercent, afterPercent] = [formatPercent(before[outcome]), formatPercent(after[outcome])];
  return createAnswer(
    [
      beforePercent === afterPercent
        ? `${subject} is ${formatBold(afterPercent)}, the same as at ${since}.`
        : `${subject} has gone from ${beforePercent} at ${since} to ${formatBold(afterPercent)}.`,
      causes.length > 0 && `Since then ${formatList(causes.slice(0, MAX_REASON_COUNT))}.`,
    ],
    { source: describeSource(context) },
  );
}

export function answerPredictionReason(context: AnswerContext): Answer {
  const { state, isLive, question } = context;
  const isAboutChange =
    mentions(context, 'change') ||
    /\b(?:affect|affected|go up|go down|different|it was|you had)\b/.test(question.text);
  return state && isLive && isAboutChange ? answerChange(context, state) : answerFactors(context);
}
