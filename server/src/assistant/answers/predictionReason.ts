import { isRedCard } from '../../language/eventDetails.js';
import {
  capitalize,
  formatBold,
  formatList,
  formatPercent,
  formatPossessive,
  formatQuantity,
} from '../../language/phrases.js';
import { createPrediction } from '../../predictions/createPrediction.js';
import { getEffect } from '../../predictions/factors.js';
import { type MatchState, readMatchState } from '../../predictions/model/matchState.js';
import { fromProbabilityFields } from '../../predictions/model/outcomes.js';
import { explainChange, type PredictionChange } from '../../predictions/scenarios.js';
import type { Factor, Prediction } from '../../predictions/schemas.js';
import { compareMatchTimes, formatMatchTime, type MatchTime } from '../../timeline/matchClock.js';
import { findLeader, getOpponent } from '../../timeline/sides.js';
import { getMatchTime, type TeamSide } from '../../timeline/timeline.js';
import { type Answer, createAnswer } from './answer.js';
import { type AnswerContext, describeSource, mentions } from './context.js';
import { answerProjection } from './projection.js';
import { listComparisons, resolveSpan } from './statReader.js';
import { describeOutcome, findAskedOutcome, getProbabilities } from './winProbability.js';

const MAX_REASON_COUNT = 3;
/** A goal or red card this recent is taken to be the change that the user saw. */
const RECENT_EVENT_MINUTES = 15;
const MIN_NOTICEABLE_POINTS = 10;

const FACTOR_PHRASES: Record<Factor['key'], string> = {
  score: 'the lead',
  redCards: 'the extra man',
  shots: 'the shot count',
  dangerousAttacks: 'dangerous attacks',
  possession: 'possession',
  pressure: 'recent pressure',
  strength: 'the stronger team rating',
  homeAdvantage: 'home advantage',
  form: 'recent form',
  headToHead: 'past meetings',
};

const CONFIDENCE_LABELS: Record<Prediction['confidence'], string> = {
  low: 'low',
  med: 'medium',
  high: 'high',
};

const CAUSE_PHRASES: Record<PredictionChange['cause'], string> = {
  score: 'the new score',
  redCards: 'the red card',
  time: 'the clock running down',
  stats: 'the run of play',
};

function listFactorPhrases(factors: Factor[], side: TeamSide, namesUnit: boolean): string[] {
  return factors
    .filter(factor => factor.side === side)
    .slice(0, MAX_REASON_COUNT)
    .map(({ key, effectPoints }, index) => {
      const effect =
        namesUnit && index === 0
          ? `worth ${formatQuantity(effectPoints, 'percentage point')}`
          : formatQuantity(effectPoints, 'point');
      return `${FACTOR_PHRASES[key]} (${effect})`;
    });
}

function answerFactors(context: AnswerContext): Answer {
  const { names, forecast, isLive } = context;
  const state = isLive && !mentions(context, 'preMatch') ? context.state : null;
  const prediction = createPrediction(forecast, state, names);
  const probabilities = fromProbabilityFields(prediction);
  const outcome = findAskedOutcome(context) ?? prediction.likeliestOutcome;
  const strongerSide = probabilities.home >= probabilities.away ? 'home' : 'away';
  const strongerReasons = listFactorPhrases(prediction.factors, strongerSide, true);
  const weakerReasons = listFactorPhrases(
    prediction.factors,
    getOpponent(strongerSide),
    strongerReasons.length === 0,
  );
  const isPast = context.state !== null && state === null;
  const have = isPast ? 'had' : 'have';
  const isLevel = state !== null && state.score.home === state.score.away;
  const drawReason =
    outcome === 'draw' && isLevel ? ', because it’s level and every goalless minute helps it' : '';
  const qualifier =
    outcome === prediction.likeliestOutcome
      ? drawReason
      : `, so ${describeOutcome(context, prediction.likeliestOutcome)} ${isPast ? 'was' : 'is'} likelier`;
  return createAnswer(
    [
      `${isPast ? 'Before kick-off I had' : 'I have'} ${describeOutcome(context, outcome)} at ${formatBold(formatPercent(probabilities[outcome]))}${qualifier}.`,
      mentions(context, 'confidence') &&
        `My confidence is ${CONFIDENCE_LABELS[prediction.confidence]}. ${prediction.confidenceReason}`,
      strongerReasons.length > 0 && `${names[strongerSide]} ${have} ${formatList(strongerReasons)}.`,
      weakerReasons.length > 0 &&
        `Against that, ${names[getOpponent(strongerSide)]} ${have} ${formatList(weakerReasons)}.`,
    ],
    state
      ? { comparisons: listComparisons(context, ['pressure', 'shotsOn']), source: describeSource(context) }
      : { source: 'From the pre-match model' },
  );
}

/** A change from `from` (null is kickoff) to `to`; `to` is undefined for the current state. */
interface StateChange {
  from: MatchState | null;
  to?: MatchState;
}

function findStateAt(
  { timeline }: AnswerContext,
  isIncluded: (time: MatchTime) => boolean,
): MatchState | null {
  const index =
    timeline?.minutes.findLastIndex((_, candidate) => isIncluded(getMatchTime(timeline, candidate))) ?? -1;
  return timeline && index >= 0 ? readMatchState(timeline, index) : null;
}

/** The event or period asked about, else a recent event that moved the prediction, else the whole match. */
function findStateChange(context: AnswerContext, state: MatchState): StateChange {
  const { question, events, time } = context;
  const span = question.period && resolveSpan(context, question.period);
  if (span && question.period?.kind !== 'sinceEvent')
    return { from: findStateAt(context, candidate => compareMatchTimes(candidate, span.start) <= 0) };

  const isEventNamed = mentions(context, 'goals', 'red');
  const event = events.findLast(candidate =>
    candidate.type === 'goal'
      ? !mentions(context, 'red')
      : isRedCard(candidate) && !mentions(context, 'goals'),
  );
  if (!event || mentions(context, 'kickoff', 'preMatch')) return { from: null };
  const from = findStateAt(context, candidate => compareMatchTimes(candidate, event) < 0);
  if (isEventNamed)
    return {
      from,
      to: (!span && findStateAt(context, candidate => compareMatchTimes(candidate, event) <= 0)) || undefined,
    };
  const { effectPoints } = getEffect(getProbabilities(context, from), getProbabilities(context, state));
  return {
    from:
      time.minute - event.minute <= RECENT_EVENT_MINUTES && effectPoints >= MIN_NOTICEABLE_POINTS
        ? from
        : null,
  };
}

function answerChange(context: AnswerContext, state: MatchState): Answer {
  const { from, to } = findStateChange(context, state);
  const before = getProbabilities(context, from);
  const after = getProbabilities(context, to ?? state);
  const changeSizes = { home: Math.abs(after.home - before.home), away: Math.abs(after.away - before.away) };
  const outcome = findAskedOutcome(context) ?? findLeader(changeSizes) ?? 'home';
  const subject =
    outcome === 'draw'
      ? 'The chance of a draw'
      : `${formatPossessive(context.names[outcome])} chance of winning`;
  const causes = explainChange(context.forecast, from, to ?? state)
    .map(({ cause, changes }) => ({ cause, points: Math.round(100 * changes[outcome]) }))
    .filter(({ points }) => points !== 0)
    .sort((first, second) => Math.abs(second.points) - Math.abs(first.points))
    .map(
      ({ cause, points }) =>
        `${CAUSE_PHRASES[cause]} ${points > 0 ? 'added' : 'took off'} ${formatQuantity(Math.abs(points), 'point')}`,
    );
  const start = `${formatPercent(before[outcome])} at ${from ? formatMatchTime(from) : 'kick-off'}`;
  return createAnswer(
    [
      `${subject} went from ${start} to ${formatBold(formatPercent(after[outcome]))} ${to ? `at ${formatMatchTime(to)}` : 'now'}.`,
      causes.length > 0 && `${capitalize(formatList(causes.slice(0, MAX_REASON_COUNT)))}.`,
    ],
    { source: describeSource(context) },
  );
}

export function answerPredictionReason(context: AnswerContext): Answer {
  const { state, isLive, question } = context;
  if (
    mentions(context, 'moreGoals', 'corners', 'nextGoal', 'bothScore') &&
    context.match.status !== 'finished'
  )
    return answerProjection(context);
  const isAboutChange =
    mentions(context, 'change') ||
    /\b(?:affect|affected|go up|go down|different|it was|you had)\b/.test(question.text);
  return state && isLive && isAboutChange ? answerChange(context, state) : answerFactors(context);
}
