import { useIsRestoring, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { queryKeys } from '@data/query/queryKeys';
import { useIsOffline } from '@ui/shared/hooks/useIsOffline';

/** Selected in place of today's date, so that the selection follows today across midnight. */
const TODAY = 'today';

function findLatestCachedDay(queryClient: QueryClient, today: string): string | undefined {
  return queryClient
    .getQueriesData({ queryKey: queryKeys.allMatches })
    .flatMap(([[, isoDay], matches]) => (matches ? String(isoDay) : []))
    .filter(isoDay => isoDay <= today)
    .sort()
    .at(-1);
}

/** Until the user selects a day it is today or, offline, the latest day whose list is cached. */
export function useSelectedDay(today: string) {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const isCacheRestoring = useIsRestoring();
  const [selection, setSelection] = useState<string>();

  const cachedDay = isOffline && !isCacheRestoring ? findLatestCachedDay(queryClient, today) : undefined;
  return {
    day: selection === TODAY ? today : (selection ?? cachedDay ?? today),
    selectDay: (isoDay: string) => setSelection(isoDay === today ? TODAY : isoDay),
  };
}
