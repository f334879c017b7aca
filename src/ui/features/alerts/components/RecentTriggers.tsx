import type { UseQueryResult } from '@tanstack/react-query';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TriggerPage } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Banner } from '@ui/shared/components/Banner';
import { Card } from '@ui/shared/components/Card';
import { Divider } from '@ui/shared/components/Divider';
import { SectionHeader } from '@ui/shared/components/SectionHeader';
import { SkeletonCard } from '@ui/shared/components/Skeleton';
import { TextLink } from '@ui/shared/components/TextLink';
import { formatDate, formatTime, toIsoDay } from '@ui/shared/format/dates';
import { useIsOffline } from '@ui/shared/hooks/useIsOffline';
import { MIN_TOUCH_SIZE, spacing } from '@ui/shared/theme';
import { TriggerRow } from './TriggerRow';

interface RecentTriggersProps {
  query: UseQueryResult<TriggerPage>;
  onSeeAll: () => void;
}

function RecentTriggerList({ query }: Pick<RecentTriggersProps, 'query'>) {
  const { t } = useTranslation();
  if (query.isPending) return <SkeletonCard rowCount={2} />;
  if (!query.data) {
    return (
      <Banner
        tone="danger"
        message={t('alerts.triggers.recentFailed')}
        actionLabel={t('components.retry')}
        onAction={() => void query.refetch()}
      />
    );
  }
  if (query.data.triggers.length === 0) {
    return (
      <Card title={t('alerts.triggers.empty.title')} style={styles.empty}>
        <AppText variant="label" weight="regular" color="textMuted">
          {t('alerts.triggers.empty.message')}
        </AppText>
      </Card>
    );
  }

  const today = toIsoDay(query.dataUpdatedAt);
  return (
    <Card padded={false}>
      {query.data.triggers.map((trigger, index) => (
        <Fragment key={trigger.id}>
          {index > 0 && <Divider inset />}
          <TriggerRow
            trigger={trigger}
            time={(toIsoDay(trigger.createdAt) === today ? formatTime : formatDate)(trigger.createdAt)}
          />
        </Fragment>
      ))}
    </Card>
  );
}

export function RecentTriggers({ query, onSeeAll }: RecentTriggersProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (isOffline && !query.data) return null;
  return (
    <View>
      <SectionHeader
        title={t('alerts.triggers.recent')}
        style={styles.header}
        trailing={
          query.data?.triggers.length ? (
            <TextLink label={t('alerts.triggers.seeAll')} onPress={onSeeAll} />
          ) : undefined
        }
      />
      <RecentTriggerList query={query} />
    </View>
  );
}

const styles = StyleSheet.create({ header: { minHeight: MIN_TOUCH_SIZE }, empty: { gap: spacing.xs } });
