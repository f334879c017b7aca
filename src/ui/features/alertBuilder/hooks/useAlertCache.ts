import { useQueryClient } from '@tanstack/react-query';
import type { Alert, AlertList } from '@data/api/generated/types.gen';
import { queryKeys } from '@data/query/queryKeys';

/** Shows the result of a write in the cached list at once, then refreshes everything that it affects. */
export function useAlertCache() {
  const queryClient = useQueryClient();

  function changeAlerts(change: (alerts: Alert[]) => Alert[]) {
    queryClient.setQueryData<AlertList>(
      queryKeys.alerts,
      list => list && { ...list, alerts: change(list.alerts) },
    );
    for (const queryKey of [
      queryKeys.alerts,
      queryKeys.account,
      queryKeys.allTriggers,
      queryKeys.allReplays,
    ]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  }

  return {
    storeAlert: (saved: Alert) =>
      changeAlerts(alerts =>
        alerts.some(alert => alert.id === saved.id)
          ? alerts.map(alert => (alert.id === saved.id ? saved : alert))
          : [saved, ...alerts],
      ),
    removeAlert: (alertId: string) => changeAlerts(alerts => alerts.filter(alert => alert.id !== alertId)),
  };
}
