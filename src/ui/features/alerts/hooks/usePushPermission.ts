import { useMutation, useQuery } from '@tanstack/react-query';
import { queryKeys } from '@data/query/queryKeys';
import { useServices } from '@ui/app/ServicesContext';

/** The notification permission, read again when the user returns from the system settings. */
export function usePushPermission() {
  const { push } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: queryKeys.pushPermission,
    queryFn: () => push.getPermission(),
    staleTime: 0,
  });
  // The system shows its own prompt only once; after a refusal only its settings can change the answer.
  const { mutate } = useMutation({
    mutationFn: async () =>
      void (await (permission === 'denied' ? push.openSettings() : push.requestPermission())),
    onSettled: () => refetch(),
  });
  return { permission, enableNotifications: () => mutate() };
}
