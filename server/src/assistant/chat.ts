import { type Database, type Queryable, runInTransaction } from '../database/database.js';
import { GuruBusyError } from '../http/errors.js';
import { getPlayerName } from '../language/eventDetails.js';
import { getMatchRecord, type MatchRecord } from '../matches/queries.js';
import { chargeDailyQuota, getDailyUsage, getQuotaResetTime } from '../usage/dailyQuotas.js';
import { getUserTier, TIER_LIMITS } from '../usage/tiers.js';
import type { Answer } from './answers/answer.js';
import { composeAnswer } from './answers/composeAnswer.js';
import { loadAnswerContext } from './answers/context.js';
import { type ChatKey, type Exchange, insertExchange, listExchanges } from './queries.js';
import { parseQuestion, type Question } from './questions/parseQuestion.js';
import { isMatchTopic } from './questions/topics.js';
import type { Chat, ChatMessage, ChatReply } from './schemas.js';
import { suggestQuestions } from './suggestions.js';

const RECENT_EXCHANGE_COUNT = 6;

function toMessages(exchange: Exchange, userId: string): ChatMessage[] {
  const { id, questionId, matchId, questionText, question, answer, isReported, createdAt } = exchange;
  const sharedFields = { userId, matchId, createdAt: createdAt.toISOString() };
  const { text, comparisons = [], source = null } = answer;
  return [
    {
      ...sharedFields,
      id: questionId,
      role: 'user',
      text: questionText,
      topic: null,
      comparisons: [],
      source: null,
      isReported: false,
    },
    { ...sharedFields, id, role: 'ai', text, topic: question.topic, comparisons, source, isReported },
  ];
}

async function getChatStatus(
  database: Queryable,
  userId: string,
  { match }: MatchRecord,
  exchanges: Exchange[],
  now: Date,
): Promise<Omit<Chat, 'messages'>> {
  const [tier, usage] = await Promise.all([
    getUserTier(database, userId),
    getDailyUsage(database, userId, now),
  ]);
  const limit = TIER_LIMITS[tier].questions;
  return {
    suggestedQuestions: suggestQuestions(match, exchanges.slice(-RECENT_EXCHANGE_COUNT)),
    quota: {
      limit,
      remainingCount: Math.max(0, limit - usage.questions),
      resetsAt: getQuotaResetTime(now).toISOString(),
    },
  };
}

export async function getChat(database: Database, key: ChatKey, now: Date): Promise<Chat> {
  const record = await getMatchRecord(database, key.matchId, now);
  const exchanges = await listExchanges(database, key);
  return {
    messages: exchanges.flatMap(exchange => toMessages(exchange, key.userId)),
    ...(await getChatStatus(database, key.userId, record, exchanges, now)),
  };
}

function readQuestion(text: string, { match, storedMatch }: MatchRecord, exchanges: Exchange[]): Question {
  const previousQuestion = exchanges.findLast(
    ({ question }) => isMatchTopic(question.topic) && !question.isUnsure,
  )?.question;
  return parseQuestion(text, {
    teams: { home: match.homeTeam, away: match.awayTeam },
    playerNames: (storedMatch.events ?? []).filter(({ type }) => type !== 'var').map(getPlayerName),
    previousQuestion,
    isAfterBettingQuestion: exchanges.at(-1)?.question.topic === 'betting',
  });
}

/** Quota is charged in the transaction that stores the answer, so a failure never costs a question. */
export async function askQuestion(
  database: Database,
  key: ChatKey,
  { text, timeZone }: { text: string; timeZone: string },
  now: Date,
): Promise<ChatReply> {
  const [record, exchanges] = await Promise.all([
    getMatchRecord(database, key.matchId, now),
    listExchanges(database, key, RECENT_EXCHANGE_COUNT),
  ]);
  let question: Question;
  let answer: Answer;
  try {
    question = readQuestion(text, record, exchanges);
    answer = await composeAnswer(await loadAnswerContext(database, record, { question, timeZone, now }));
  } catch (error) {
    throw new GuruBusyError(error);
  }

  const exchange = await runInTransaction(database, async transaction => {
    if (answer.isCharged) await chargeDailyQuota(transaction, key.userId, 'questions', now);
    return insertExchange(transaction, key, { questionText: text, question, answer, createdAt: now });
  });
  return {
    text: answer.text,
    topic: question.topic,
    isCharged: answer.isCharged,
    messages: toMessages(exchange, key.userId),
    ...(await getChatStatus(database, key.userId, record, [...exchanges, exchange], now)),
  };
}
