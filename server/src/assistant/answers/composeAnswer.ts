import { compareMatchTimes, FULL_TIME_MINUTE } from '../../timeline/matchClock.js';
import { isMatchTopic, type MatchTopic } from '../questions/topics.js';
import type { Concept } from '../questions/vocabulary.js';
import { type Answer, createFreeReply } from './answer.js';
import { type AnswerContext, mentions } from './context.js';
import { answerCardEvents, answerGoalEvents, answerSubstitutions } from './events.js';
import { answerForm } from './form.js';
import { answerGlossary } from './glossary.js';
import { answerHeadToHead } from './headToHead.js';
import { answerMomentum } from './momentum.js';
import { answerPredictionReason } from './predictionReason.js';
import { answerProjection } from './projection.js';
import { answerRecap } from './recap.js';
import { answerScenario } from './scenario.js';
import { answerScore, describeScore } from './score.js';
import { answerStandings } from './standings.js';
import { answerStatistic } from './statistic.js';
import { resolveSpan } from './statReader.js';
import { answerMarketComparison, answerWinProbability } from './winProbability.js';

const ANSWERERS: Record<MatchTopic, (context: AnswerContext) => Answer | Promise<Answer>> = {
  score: answerScore,
  goalEvents: answerGoalEvents,
  cardEvents: answerCardEvents,
  substitutions: answerSubstitutions,
  statistic: answerStatistic,
  momentum: answerMomentum,
  recap: answerRecap,
  winProbability: answerWinProbability,
  predictionReason: answerPredictionReason,
  projection: answerProjection,
  scenario: answerScenario,
  marketComparison: answerMarketComparison,
  form: answerForm,
  headToHead: answerHeadToHead,
  standings: answerStandings,
  glossary: answerGlossary,
};

const PLAY_TOPICS: MatchTopic[] = [
  'goalEvents',
  'cardEvents',
  'substitutions',
  'statistic',
  'momentum',
  'recap',
];
const PREDICTION_TOPICS: MatchTopic[] = ['winProbability', 'predictionReason', 'projection', 'scenario'];

const MISSING_DATA_NAMES: [Concept, string][] = [
  ['injury', 'injury or suspension news'],
  ['lineup', 'line-ups or formations'],
  ['broadcast', 'TV or streaming details'],
  ['official', 'details of the officials'],
  ['transfer', 'transfer or club news'],
  ['venue', 'stadium or ticket details'],
  ['untrackedStat', 'that stat'],
];

/** A whole message of a few words: "hi, what's the capital of Peru" is still declined. */
const COURTESIES: [pattern: RegExp, reply: string][] = [
  [/^(?:hi|hello|hey|hiya|(?:good )?(?:morning|afternoon|evening))(?: \w+)?$/, 'Hello!'],
  [/^(?:ok |okay |nice 1 )?(?:thanks|thank you|cheers|ta)(?: \w+){0,2}$/, 'You’re welcome.'],
];

function declineTopic(context: AnswerContext): Answer {
  const { question, names } = context;
  const offer = 'I can tell you about the stats, form or who’s likely to win.';
  if (question.topic === 'betting') {
    return createFreeReply(
      'I don’t give betting advice, however it’s put. I’m happy to talk about the football itself, such as form or how the match is going.',
    );
  }
  if (question.topic === 'offTopic') {
    const opening =
      COURTESIES.find(([pattern]) => pattern.test(question.text))?.[1] ?? 'I only talk football.';
    return createFreeReply(
      opening,
      `Ask me about ${names.home} v ${names.away}: the stats, form or who’s likely to win.`,
    );
  }
  const isAboutPlayerStat = question.playerName !== undefined && question.stats.length > 0;
  const missingData =
    MISSING_DATA_NAMES.find(([concept]) => mentions(context, concept))?.[1] ??
    (isAboutPlayerStat ? 'figures for single players' : 'that information');
  return createFreeReply(`I don’t have ${missingData}.`, offer);
}

/** The reply to a question that the match's state leaves without an answer. */
function findStateReply(context: AnswerContext, topic: MatchTopic): Answer | undefined {
  const { match, question, time, isLive } = context;
  const isAboutPlay = PLAY_TOPICS.includes(topic);
  const isAboutPrediction = PREDICTION_TOPICS.includes(topic);
  if (match.status === 'postponed' && (isAboutPlay || isAboutPrediction)) {
    return createFreeReply(
      describeScore(context),
      'I can still tell you about form, past meetings and the table.',
    );
  }
  if (match.status === 'abandoned' && isAboutPrediction)
    return createFreeReply(describeScore(context), 'There’s no result left to predict.');
  if (match.status === 'scheduled' && isAboutPlay && topic !== 'recap')
    return createFreeReply('There’s nothing to report yet.', describeScore(context));
  if (isLive && isAboutPrediction && time.minute > FULL_TIME_MINUTE) {
    return createFreeReply(
      'My predictions cover the 90 minutes only, and this match has gone to extra time.',
    );
  }
  if (!isAboutPlay || !question.period || match.status === 'scheduled') return undefined;
  const span = resolveSpan(context, question.period);
  if (!span) return createFreeReply('I don’t have that moment in this match.', describeScore(context));
  const isInFuture =
    isLive && question.period.kind !== 'sinceEvent' && compareMatchTimes(span.start, time) >= 0;
  return isInFuture
    ? createFreeReply('They haven’t played that part of the match yet.', describeScore(context))
    : undefined;
}

export async function composeAnswer(context: AnswerContext): Promise<Answer> {
  const { question, names } = context;
  if (question.isUnsure)
    return createFreeReply('I’m not sure what you mean. Try other words, or one of the questions below.');
  if (!isMatchTopic(question.topic)) return declineTopic(context);
  if (question.isAboutOtherClub) {
    return createFreeReply(
      `Here I only follow ${names.home} v ${names.away}. Open that team’s match and ask me there.`,
    );
  }
  return findStateReply(context, question.topic) ?? ANSWERERS[question.topic](context);
}
