import { useState } from 'react';
import { searchLeagues } from '@domain/leagues';
import { useUpdateAccount } from '@ui/features/account';
import { showErrorToast } from '@ui/shared/components/Toast';
import { useLeagueChoices } from './useLeagueChoices';

export function useFollowLeaguesScreen() {
  const choicesQuery = useLeagueChoices();
  const accountUpdate = useUpdateAccount();
  const [searchText, setSearchText] = useState('');

  const pendingIds = accountUpdate.isPending ? accountUpdate.variables.followedLeagueIds : undefined;
  const followedIds = pendingIds ?? choicesQuery.data?.followedIds ?? [];

  function setFollowed(leagueId: string, isFollowed: boolean) {
    const otherIds = followedIds.filter(id => id !== leagueId);
    // Unlike mutate's callbacks, the promise also reports a failure after the user has left the screen.
    accountUpdate
      .mutateAsync({ followedLeagueIds: isFollowed ? [...otherIds, leagueId] : otherIds })
      .catch(showErrorToast);
  }

  const matchingLeagues = searchLeagues(choicesQuery.data?.leagues ?? [], searchText);
  const rows = matchingLeagues.map(league => ({ league, isFollowed: followedIds.includes(league.id) }));
  return { choicesQuery, rows, followedCount: followedIds.length, searchText, setSearchText, setFollowed };
}
