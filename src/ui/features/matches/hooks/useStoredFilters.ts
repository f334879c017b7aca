import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@data/query/queryKeys';
import { DEFAULT_FILTERS, parseStoredFilters, type MatchFilters } from '@domain/matchFilters';
import { useServices } from '@ui/app/ServicesContext';

const STORAGE_KEY = 'matchFilters';

export function useStoredFilters() {
  const { settings, queryClient, crashReporter } = useServices();
  const { data: filters = DEFAULT_FILTERS } = useQuery({
    queryKey: queryKeys.matchFilters,
    queryFn: async () => parseStoredFilters(JSON.parse((await settings.getItem(STORAGE_KEY)) ?? 'null')),
    staleTime: Infinity,
  });
  const saveFilters = (newFilters: MatchFilters) => {
    queryClient.setQueryData(queryKeys.matchFilters, newFilters);
    settings.setItem(STORAGE_KEY, JSON.stringify(newFilters)).catch(crashReporter.reportError);
  };
  return { filters, saveFilters };
}
