import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { buildTriggerLink } from '@ui/app/navigation/links';
import { useServices } from '@ui/app/ServicesContext';

/** Opens a tapped notification's match at the Stats tab. */
export function useNotificationTaps() {
  const { push } = useServices();
  const linkTo = useLinkTo();

  useEffect(() => push.onOpen(tap => linkTo(buildTriggerLink(tap))), [push, linkTo]);
}
