import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Chat } from '@data/api/generated/types.gen';
import { reportAnswer, type ReportReason } from '@data/endpoints/chat';
import { queryKeys } from '@data/query/queryKeys';
import { useServices } from '@ui/app/ServicesContext';
import { showToast } from '@ui/shared/components/Toast';

function markReported(chat: Chat, answerId: string): Chat {
  const messages = chat.messages.map(message =>
    message.id === answerId ? { ...message, isReported: true } : message,
  );
  return { ...chat, messages };
}

export function useReportAnswer(matchId: string) {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const [answerId, setAnswerId] = useState<string>();
  const [reason, setReason] = useState<ReportReason>('wrong');
  const mutation = useMutation({
    mutationFn: (id: string) => reportAnswer(api, id, reason),
    onSuccess: (_response, id) => {
      queryClient.setQueryData<Chat>(queryKeys.chat(matchId), chat => chat && markReported(chat, id));
      setAnswerId(undefined);
      showToast(t('assistant.report.sent'));
    },
  });

  return {
    isOpen: answerId !== undefined,
    open: (id: string) => {
      mutation.reset();
      setAnswerId(id);
    },
    close: () => setAnswerId(undefined),
    reason,
    setReason,
    submit: () => answerId && mutation.mutate(answerId),
    isSubmitting: mutation.isPending,
    error: mutation.error,
  };
}

export type ReportState = ReturnType<typeof useReportAnswer>;
