import { getOnlyRow, type Queryable } from '../database/database.js';
import type { Answer } from './answers/answer.js';
import type { Question } from './questions/parseQuestion.js';
import type { ReportReason } from './schemas.js';

export interface ChatKey {
  userId: string;
  matchId: string;
}

export interface Exchange {
  id: string;
  questionId: string;
  matchId: string;
  questionText: string;
  question: Question;
  answer: Answer;
  isReported: boolean;
  createdAt: Date;
}

/** Replies that use no quota are unlimited, so the stored history is capped. */
const MAX_EXCHANGE_COUNT = 200;

const EXCHANGE_SELECT_LIST = `id, question_id as "questionId", match_id as "matchId", question_text as "questionText",
  parsed_question as question, answer, report_reason is not null as "isReported", created_at as "createdAt"`;

/** The latest `limit` exchanges, oldest first. */
export async function listExchanges(
  database: Queryable,
  { userId, matchId }: ChatKey,
  limit = MAX_EXCHANGE_COUNT,
): Promise<Exchange[]> {
  const { rows } = await database.query<Exchange>(
    `select ${EXCHANGE_SELECT_LIST} from chat_exchanges
      where user_id = $1 and match_id = $2
      order by sequence_number desc limit $3`,
    [userId, matchId, limit],
  );
  return rows.toReversed();
}

export async function insertExchange(
  database: Queryable,
  { userId, matchId }: ChatKey,
  {
    questionText,
    question,
    answer,
    createdAt,
  }: Pick<Exchange, 'questionText' | 'question' | 'answer' | 'createdAt'>,
): Promise<Exchange> {
  await database.query(
    `delete from chat_exchanges
      where report_reason is null
        and id in (select id from chat_exchanges where user_id = $1 and match_id = $2
                    order by sequence_number desc offset $3)`,
    [userId, matchId, MAX_EXCHANGE_COUNT - 1],
  );
  const result = await database.query<Exchange>(
    `insert into chat_exchanges (user_id, match_id, question_text, parsed_question, answer, created_at)
     values ($1, $2, $3, $4, $5, $6)
     returning ${EXCHANGE_SELECT_LIST}`,
    [userId, matchId, questionText, question, answer, createdAt],
  );
  return getOnlyRow(result);
}

/** Returns false when the user has no answer with that id. */
export async function saveReport(
  database: Queryable,
  userId: string,
  answerId: string,
  reason: ReportReason,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'update chat_exchanges set report_reason = $3 where id = $1 and user_id = $2',
    [answerId, userId, reason],
  );
  return rowCount === 1;
}
