import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ALERT_TEMPLATES } from '@ui/features/alertBuilder';
import { Card } from '@ui/shared/components/Card';
import { Divider } from '@ui/shared/components/Divider';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { IconTile } from '@ui/shared/components/IconTile';
import { SectionHeader } from '@ui/shared/components/SectionHeader';
import { SettingsRow } from '@ui/shared/components/SettingsRow';
import { spacing } from '@ui/shared/theme';
import { NotificationsBanner } from './NotificationsBanner';

export function EmptyAlerts({ onCreate }: { onCreate: (templateId?: string) => void }) {
  const { t } = useTranslation();
  return (
    <>
      <NotificationsBanner />
      <EmptyState
        icon="bell-plus"
        title={t('alerts.empty.title')}
        message={t('alerts.empty.message')}
        actionLabel={t('alerts.empty.action')}
        actionIcon="plus"
        onAction={() => onCreate()}
      />
      <SectionHeader title={t('alerts.empty.templates')} style={styles.header} />
      <Card padded={false}>
        {ALERT_TEMPLATES.map(({ id, icon }, index) => (
          <Fragment key={id}>
            {index > 0 && <Divider inset />}
            <SettingsRow
              leading={<IconTile icon={icon} tone="primary" />}
              label={t(`alertBuilder.templates.${id}.name`)}
              description={t(`alertBuilder.templates.${id}.description`)}
              style={styles.template}
              onPress={() => onCreate(id)}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: -spacing.xs }, template: { minHeight: 62 } });
