import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { buildTriggerLink } from '@ui/app/navigation/links';
import { useServices } from '@ui/app/ServicesContext';

/**
 * Opens a tapped notification's match at the Stats tab. Render it after the navigator: the tap that
 * launched the app arrives on subscription, and the navigator's own effects must have run by then.
 */
export function NotificationTapListener() {
  const { push } = useServices();
  const linkTo = useLinkTo();

  useEffect(() => push.onOpen(tap => linkTo(buildTriggerLink(tap))), [push, linkTo]);

  return null;
}
