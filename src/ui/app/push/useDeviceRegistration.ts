import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { updateAccount } from '@data/endpoints/account';
import { queryKeys } from '@data/query/queryKeys';
import { useServices } from '@ui/app/ServicesContext';
import { getDeviceTimeZone } from '@ui/shared/format/dates';

/**
 * Gives the server this device's push id, and its time zone for quiet hours. The write is idempotent, and as a
 * query it is repeated on resume and reconnect, which covers an offline launch and a change of time zone.
 */
export function useDeviceRegistration() {
  const { api, push } = useServices();

  const { refetch } = useQuery({
    queryKey: queryKeys.deviceRegistration,
    async queryFn() {
      await updateAccount(api, { timeZone: getDeviceTimeZone() });
      // A separate request, since the push service may be slow or fail.
      const pushDeviceId = await push.getDeviceId();
      if (pushDeviceId !== null) await updateAccount(api, { pushDeviceId });
      return pushDeviceId;
    },
  });

  useEffect(() => push.onDeviceIdChange(() => void refetch()), [push, refetch]);
}
