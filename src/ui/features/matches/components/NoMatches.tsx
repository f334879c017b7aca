import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DEFAULT_FILTERS } from '@domain/matchFilters';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { addDaysToIsoDay } from '@ui/shared/format/dates';
import type { MatchesScreenState } from '../hooks/useMatchesScreen';

function getEmptyReason({ matchesQuery, searchResults, filters, followedLeagueIds }: MatchesScreenState) {
  if (!matchesQuery.data?.length) return 'day';
  if (searchResults.length === 0) return 'search';
  return filters.followedOnly && followedLeagueIds.length === 0 ? 'followed' : 'filters';
}

export function NoMatches({ screen }: { screen: MatchesScreenState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reason = getEmptyReason(screen);
  const propsByReason = {
    day: { icon: 'calendar-blank-outline', onAction: () => screen.selectDay(addDaysToIsoDay(screen.day, 1)) },
    search: { icon: 'magnify', onAction: () => screen.setSearchText(null) },
    followed: { icon: 'star-outline', onAction: () => navigation.navigate('FollowLeagues') },
    filters: { icon: 'tune-variant', onAction: () => screen.saveFilters(DEFAULT_FILTERS) },
  } as const;
  return (
    <EmptyState
      title={t(`matches.empty.${reason}.title`)}
      message={t(`matches.empty.${reason}.message`)}
      actionLabel={t(`matches.empty.${reason}.action`)}
      {...propsByReason[reason]}
    />
  );
}
