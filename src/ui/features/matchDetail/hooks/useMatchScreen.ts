import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { Match } from '@data/api/generated/types.gen';
import { getMatchStats } from '@data/endpoints/matches';
import { queryKeys } from '@data/query/queryKeys';
import { STALE_TIME_MS } from '@data/query/staleTimes';
import { getPollInterval } from '@domain/matchPolling';
import type { MatchTab, RootStackScreenProps } from '@ui/app/navigation/routes';
import { useServices } from '@ui/app/ServicesContext';
import { useNow } from '@ui/shared/hooks/useNow';

export const MATCH_TABS: readonly MatchTab[] = ['stats', 'guruVision', 'headToHead', 'askGuru'];

/** The list's copy of the match lets the header show at once, and offline. */
function useListedMatch(matchId: string): Match | undefined {
  const queryClient = useQueryClient();
  const [listedMatches] = useState(() =>
    queryClient
      .getQueriesData<Match[]>({ queryKey: queryKeys.allMatches })
      .flatMap(([, matches]) => matches ?? []),
  );
  return listedMatches.find(match => match.id === matchId);
}

export function useMatchScreen({ route, navigation }: RootStackScreenProps<'Match'>) {
  const { matchId, triggerId, question } = route.params;
  const { api, queryClient } = useServices();
  const now = useNow(60_000);
  const statsQuery = useQuery({
    queryKey: queryKeys.matchStats(matchId),
    queryFn: ({ signal }) => getMatchStats(api, matchId, signal),
    staleTime: STALE_TIME_MS.live,
    refetchInterval: ({ state }) => getPollInterval(state.data ? [state.data.match] : [], now),
    subscribed: useIsFocused(),
  });
  const listedMatch = useListedMatch(matchId);

  return {
    statsQuery,
    match: statsQuery.data?.match ?? listedMatch,
    triggerId,
    question,
    // A link can carry any text as `tab`.
    tab: MATCH_TABS.find(tab => tab === route.params.tab) ?? 'stats',
    selectTab: (tab: MatchTab) => navigation.setParams({ tab, question: undefined }),
    askGuru: (text: string) => navigation.setParams({ tab: 'askGuru', question: text }),
    refresh: () =>
      queryClient.refetchQueries({ type: 'active', predicate: query => query.queryKey.includes(matchId) }),
  };
}

export type MatchScreenState = ReturnType<typeof useMatchScreen>;
