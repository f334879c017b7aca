import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { hasErrorCode } from '@data/api/ApiError';
import type { Chat, ChatReply, Match } from '@data/api/generated/types.gen';
import { askQuestion, getChat } from '@data/endpoints/chat';
import { queryKeys } from '@data/query/queryKeys';
import { useServices } from '@ui/app/ServicesContext';
import { getDeviceTimeZone } from '@ui/shared/format/dates';
import { useIsOffline } from '@ui/shared/hooks/useIsOffline';

function appendReply(chat: Chat | undefined, { messages, suggestedQuestions, quota }: ChatReply): Chat {
  // A refetch that finished first already holds the new messages.
  const earlierMessages = chat?.messages.filter(({ id }) => !messages.some(message => message.id === id));
  return { messages: [...(earlierMessages ?? []), ...messages], suggestedQuestions, quota };
}

/** `initialQuestion` is asked once, when the history has loaded. */
export function useChat(match: Match, initialQuestion: string | undefined) {
  const { api, queryClient } = useServices();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const queryKey = queryKeys.chat(match.id);
  const chatQuery = useQuery({
    queryKey,
    queryFn: ({ signal }) => getChat(api, match.id, signal),
    // Questions about other matches share the quota.
    staleTime: 0,
  });

  const askMutation = useMutation({
    mutationFn: (text: string) => askQuestion(api, match.id, { text, timeZone: getDeviceTimeZone() }),
    onSuccess: async reply => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<Chat>(queryKey, chat => appendReply(chat, reply));
      AccessibilityInfo.announceForAccessibility(reply.text.replace(/[*\\]/g, ''));
      if (reply.isCharged) void queryClient.invalidateQueries({ queryKey: queryKeys.account });
    },
    onError: error => {
      if (hasErrorCode(error, 'quota_exceeded')) void chatQuery.refetch();
    },
  });

  const isLoaded = chatQuery.data !== undefined;
  const askInitialQuestion = useEffectEvent((text: string) => {
    askMutation.mutate(text);
    navigation.setParams({ question: undefined });
  });
  useEffect(() => {
    if (isLoaded && initialQuestion) askInitialQuestion(initialQuestion);
  }, [isLoaded, initialQuestion]);

  // The suggestions depend on the score and status, and the quota on the plan that Plans may have changed.
  const refetchChat = useEffectEvent(() => void chatQuery.refetch({ cancelRefetch: false }));
  useEffect(() => refetchChat(), [match.status, match.homeScore, match.awayScore]);
  useEffect(() => navigation.addListener('focus', () => refetchChat()), [navigation]);

  const { isPending, isError, variables, error } = askMutation;
  return {
    chatQuery,
    isOffline,
    canAsk: isLoaded && !isOffline && !isPending,
    ask: (text: string) => askMutation.mutate(text),
    /** The question that is being answered or has failed; the history does not hold it. */
    unansweredQuestion: isPending || isError ? { text: variables, error } : undefined,
    openPlans: () =>
      navigation.navigate('Plans', { limit: 'questions', resetsAt: chatQuery.data?.quota.resetsAt }),
  };
}

export type ChatState = ReturnType<typeof useChat>;
