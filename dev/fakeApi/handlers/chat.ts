import type {
  AskQuestionData,
  AskQuestionResponse,
  Chat,
  ChatMessage,
  GetChatData,
  GetChatResponse,
  ReportAnswerData,
} from '@data/api/generated/types.gen';
import { type Handler, respondWith } from '../fakeApi';
import { buildId } from './alerts';

export const CHAT_URL = '/matches/{id}/chat';
export const REPORT_URL = '/chat-messages/{id}/report';
export const FAKE_ANSWER = 'Arsenal are well on top right now.';

function buildMessage(index: number, role: ChatMessage['role'], text: string): ChatMessage {
  return {
    id: buildId(index),
    userId: buildId(0),
    matchId: 'match-1',
    role,
    text,
    topic: role === 'ai' ? 'momentum' : null,
    comparisons: role === 'ai' ? [{ label: 'Pressure', home: 78, away: 34, scale: 'index' }] : [],
    source: role === 'ai' ? 'From live stats at 67′' : null,
    isReported: false,
    createdAt: '2027-01-16T16:24:00.000Z',
  };
}

/** A chat that starts with `askedQuestions` and gives FAKE_ANSWER to everything. */
export function createChatHandlers({ askedQuestions = [] as string[], limit = 3 } = {}): Handler[] {
  const questions = [...askedQuestions];
  const buildChat = (): Chat => ({
    messages: questions.flatMap((text, index) => [
      buildMessage(2 * index, 'user', text),
      buildMessage(2 * index + 1, 'ai', FAKE_ANSWER),
    ]),
    suggestedQuestions: ['Who’s on top?', 'Is another goal likely?'],
    quota: { limit, remainingCount: limit - questions.length, resetsAt: '2027-01-17T00:00:00.000Z' },
  });
  return [
    respondWith<GetChatData, GetChatResponse>('GET', CHAT_URL, buildChat),
    respondWith<AskQuestionData, AskQuestionResponse>('POST', CHAT_URL, ({ body }) => {
      questions.push(body.text);
      const chat = buildChat();
      return {
        ...chat,
        messages: chat.messages.slice(-2),
        text: FAKE_ANSWER,
        topic: 'momentum',
        isCharged: true,
      };
    }),
    respondWith<ReportAnswerData, undefined>('POST', REPORT_URL, () => undefined),
  ];
}
