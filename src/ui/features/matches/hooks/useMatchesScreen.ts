import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { filterMatches, searchMatches } from '@domain/matchFilters';
import { buildMatchList } from '@domain/matchList';
import { useAccount } from '@ui/features/account';
import { formatTime, toIsoDay } from '@ui/shared/format/dates';
import { useIsOffline } from '@ui/shared/hooks/useIsOffline';
import { useNow } from '@ui/shared/hooks/useNow';
import { useDayMatches } from './useDayMatches';
import { useSearchText } from './useSearchText';
import { useSelectedDay } from './useSelectedDay';
import { useStoredFilters } from './useStoredFilters';

const MINUTE_MS = 60_000;
const NO_LEAGUE_IDS: string[] = [];

export function useMatchesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const now = useNow(MINUTE_MS);
  const today = toIsoDay(now);
  const { day, selectDay } = useSelectedDay(today);
  const { searchText, setSearchText } = useSearchText();

  const matchesQuery = useDayMatches(day, now);
  const { data: matches, dataUpdatedAt } = matchesQuery;
  const { filters, saveFilters } = useStoredFilters();
  const followedLeagueIds = useAccount().data?.followedLeagueIds ?? NO_LEAGUE_IDS;

  const searchResults = useMemo(() => searchMatches(matches ?? [], searchText ?? ''), [matches, searchText]);
  const items = useMemo(
    () => buildMatchList(filterMatches(searchResults, filters, followedLeagueIds), followedLeagueIds),
    [searchResults, filters, followedLeagueIds],
  );

  const getFreshnessLabel = () => {
    if (isOffline || matchesQuery.isError) return t('matches.mayHaveChanged');
    if (now - dataUpdatedAt < MINUTE_MS) return t('matches.updatedJustNow');
    return t('matches.updatedAt', { time: formatTime(dataUpdatedAt) });
  };

  return {
    today,
    day,
    selectDay,
    searchText,
    setSearchText,
    searchResults,
    filters,
    saveFilters,
    followedLeagueIds,
    matchesQuery,
    items,
    liveCount: filterMatches(searchResults, { ...filters, group: 'live' }, followedLeagueIds).length,
    freshnessLabel: getFreshnessLabel(),
    openMatch: useCallback((matchId: string) => navigation.navigate('Match', { matchId }), [navigation]),
  };
}

export type MatchesScreenState = ReturnType<typeof useMatchesScreen>;
