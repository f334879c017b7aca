import { useAccount } from '@ui/features/account';
import { useLeagues } from './useLeagues';

/** All leagues and the followed ones' ids, as one query that has data once both have loaded. */
export function useLeagueChoices() {
  const leaguesQuery = useLeagues();
  const accountQuery = useAccount();
  const leagues = leaguesQuery.data;
  const followedIds = accountQuery.data?.followedLeagueIds;
  return {
    data: leagues && followedIds && { leagues, followedIds },
    error: leaguesQuery.error ?? accountQuery.error,
    dataUpdatedAt: leaguesQuery.dataUpdatedAt,
    isFetching: leaguesQuery.isFetching || accountQuery.isFetching,
    refetch: () => Promise.all([leaguesQuery.refetch(), accountQuery.refetch()]),
  };
}
