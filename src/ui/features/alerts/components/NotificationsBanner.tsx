import { useTranslation } from 'react-i18next';
import { Banner } from '@ui/shared/components/Banner';
import { usePushPermission } from '../hooks/usePushPermission';

/** Renders nothing while notifications are allowed. */
export function NotificationsBanner() {
  const { t } = useTranslation();
  const { permission, enableNotifications } = usePushPermission();
  if (permission === undefined || permission === 'granted') return null;
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message={t('alerts.notifications.off')}
      actionLabel={t(
        permission === 'denied' ? 'alerts.notifications.openSettings' : 'alerts.notifications.turnOn',
      )}
      onAction={enableNotifications}
    />
  );
}
