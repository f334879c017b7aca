import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { queryKeys } from '@data/query/queryKeys';

/** The composer's text for `matchId`. The query cache keeps it after the screen closes, until sign-out. */
export function useUnsentQuestion(matchId: string) {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.unsentQuestion(matchId);
  const [text, setText] = useState(() => queryClient.getQueryData<string>(queryKey) ?? '');

  function changeText(newText: string) {
    setText(newText);
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
    queryClient.setQueryData(queryKey, newText);
  }

  return { text, changeText };
}
