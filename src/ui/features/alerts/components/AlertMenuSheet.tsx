import { useTranslation } from 'react-i18next';
import type { Alert } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Banner } from '@ui/shared/components/Banner';
import { BottomSheet } from '@ui/shared/components/BottomSheet';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { ConfirmationButtons } from '@ui/shared/components/ConfirmationSheet';
import { Divider } from '@ui/shared/components/Divider';
import { FieldError } from '@ui/shared/components/FieldError';
import { SettingsRow } from '@ui/shared/components/SettingsRow';
import { useIsOffline } from '@ui/shared/hooks/useIsOffline';
import { useAlertMenu } from '../hooks/useAlertMenu';

export function AlertMenuSheet({ alert, onClose }: { alert: Alert; onClose: () => void }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const menu = useAlertMenu(alert.id, onClose);

  // Both steps render one BottomSheet, because iOS cannot present a modal while it dismisses another.
  if (menu.isConfirmingDeletion) {
    const buttons = (
      <ConfirmationButtons
        confirmLabel={t('alerts.menu.delete')}
        cancelLabel={t('alerts.deletion.cancel')}
        loading={menu.isDeleting}
        onConfirm={menu.confirmDeletion}
        onClose={onClose}
      />
    );
    return (
      <BottomSheet
        visible
        title={t('alerts.deletion.title', { name: alert.name })}
        trailing={null}
        footer={buttons}
        onClose={onClose}
      >
        <AppText color="textSecondary">{t('alerts.deletion.message')}</AppText>
        <FieldError message={menu.deletionError} />
      </BottomSheet>
    );
  }

  const state = t(alert.active ? 'alerts.menu.active' : 'alerts.menu.inactive');
  return (
    <BottomSheet
      visible
      title={alert.name}
      subtitle={t('alerts.menu.status', { state, count: alert.recentTriggerCount })}
      trailing={null}
      footer={<Button label={t('components.cancel')} variant="neutral" onPress={onClose} />}
      onClose={onClose}
    >
      {isOffline && <Banner tone="warning" icon="cloud-off-outline" message={t('alerts.menu.offline')} />}
      {menu.copyError && <Banner tone="danger" message={menu.copyError} />}
      <Card tone="inset" padded={false}>
        <SettingsRow
          icon="pencil-outline"
          label={t('alerts.menu.edit')}
          showsChevron={false}
          onPress={() => menu.openScreen('AlertBuilder')}
        />
        <Divider inset />
        <SettingsRow
          icon="history"
          label={t('alerts.menu.backtest')}
          showsChevron={false}
          disabled={isOffline}
          onPress={() => menu.openScreen('Backtest')}
        />
        <Divider inset />
        {alert.lastTrigger && (
          <>
            <SettingsRow
              icon="bell-ring-outline"
              label={t('alerts.menu.triggers')}
              showsChevron={false}
              onPress={() => menu.openScreen('Triggers')}
            />
            <Divider inset />
          </>
        )}
        <SettingsRow
          icon="content-copy"
          label={t('alerts.menu.copy')}
          value={t('alerts.menu.copyHint')}
          showsChevron={false}
          disabled={isOffline || menu.isCopying}
          onPress={menu.copy}
        />
        <Divider inset />
        <SettingsRow
          icon="trash-can-outline"
          label={t('alerts.menu.delete')}
          destructive
          disabled={isOffline}
          onPress={menu.requestDeletion}
        />
      </Card>
    </BottomSheet>
  );
}
