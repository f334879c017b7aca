import { useTranslation } from 'react-i18next';
import { useLeagues } from '@ui/features/leagues';

/** "All leagues", one league's name, or "5 leagues". */
export function useLeagueScopeLabel(leagueIds: string[]): string {
  const { t } = useTranslation();
  const leagues = useLeagues().data;
  if (leagueIds.length === 0) return t('alertBuilder.leagues.all');
  const onlyLeague = leagueIds.length === 1 ? leagues?.find(league => league.id === leagueIds[0]) : undefined;
  return onlyLeague?.name ?? t('alertBuilder.leagues.count', { count: leagueIds.length });
}
