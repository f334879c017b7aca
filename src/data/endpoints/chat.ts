import type { ApiClient } from '@data/api/client';
import type { AskQuestionData, ReportAnswerData } from '@data/api/generated/types.gen';
import { zAskQuestionResponse, zGetChatResponse } from '@data/api/generated/zod.gen';

export type ReportReason = ReportAnswerData['body']['reason'];

function getChatPath(matchId: string): string {
  return `/matches/${encodeURIComponent(matchId)}/chat`;
}

export function getChat(api: ApiClient, matchId: string, signal: AbortSignal) {
  return api.request({ path: getChatPath(matchId), schema: zGetChatResponse, signal });
}

export function askQuestion(api: ApiClient, matchId: string, body: AskQuestionData['body']) {
  return api.request({ path: getChatPath(matchId), method: 'POST', body, schema: zAskQuestionResponse });
}

export function reportAnswer(api: ApiClient, answerId: string, reason: ReportReason) {
  return api.request({ path: `/chat-messages/${answerId}/report`, method: 'POST', body: { reason } });
}
