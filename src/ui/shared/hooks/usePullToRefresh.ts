import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useTheme } from '../theme';

/** Returns RefreshControl props whose spinner shows for a pull only, never for background polling. */
export function usePullToRefresh(refresh: (() => unknown) | undefined): RefreshControlProps {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    void Promise.resolve(refresh?.()).finally(() => setRefreshing(false));
  };
  return {
    refreshing,
    onRefresh,
    tintColor: colors.primaryText,
    colors: [colors.primaryText],
    progressBackgroundColor: colors.surface,
  };
}
