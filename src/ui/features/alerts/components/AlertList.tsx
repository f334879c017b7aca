import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import type { AlertList as AlertListData } from '@data/api/generated/types.gen';
import { DowngradeBanner } from '@ui/features/account';
import { AppText } from '@ui/shared/components/AppText';
import { StaleDataBanner } from '@ui/shared/components/QueryContent';
import { QuotaMeter } from '@ui/shared/components/QuotaMeter';
import { useIsOffline } from '@ui/shared/hooks/useIsOffline';
import { useNow } from '@ui/shared/hooks/useNow';
import { usePullToRefresh } from '@ui/shared/hooks/usePullToRefresh';
import { spacing } from '@ui/shared/theme';
import type { AlertsScreenState } from '../hooks/useAlertsScreen';
import { AlertCard } from './AlertCard';
import { NotificationsBanner } from './NotificationsBanner';
import { RecentTriggers } from './RecentTriggers';

const CLOCK_INTERVAL_MS = 60_000;

function ActiveQuota({ list, activeCount }: { list: AlertListData; activeCount: number }) {
  const { t } = useTranslation();
  return (
    <View style={styles.quota}>
      <View style={styles.quotaLabels}>
        <AppText variant="label" weight="regular" color="textMuted">
          <AppText variant="label">
            {t('alerts.quota.used', { used: activeCount, limit: list.activeLimit })}
          </AppText>{' '}
          {t('alerts.quota.active')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('alerts.plan', { tier: t(`plans.tiers.${list.tier}`) })}
        </AppText>
      </View>
      <QuotaMeter used={activeCount} limit={list.activeLimit} />
    </View>
  );
}

export function AlertList({ list, screen }: { list: AlertListData; screen: AlertsScreenState }) {
  const isOffline = useIsOffline();
  const now = useNow(CLOCK_INTERVAL_MS);
  const refreshProps = usePullToRefresh(screen.refresh);

  return (
    <FlashList
      data={list.alerts}
      keyExtractor={alert => alert.id}
      // A new alert goes first, and should be seen there.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <StaleDataBanner query={screen.alertsQuery} />
          <NotificationsBanner />
          <DowngradeBanner />
          <ActiveQuota list={list} activeCount={screen.activeCount} />
        </View>
      }
      ListFooterComponent={<RecentTriggers query={screen.triggersQuery} onSeeAll={screen.openTriggers} />}
      renderItem={({ item: alert }) => (
        <View style={styles.item}>
          <AlertCard
            alert={alert}
            now={now}
            isAtLimit={screen.activeCount >= list.activeLimit}
            isOffline={isOffline}
            onEdit={screen.editAlert}
            onOpenMenu={screen.openMenu}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  quota: { gap: spacing.md, paddingHorizontal: spacing.xs },
  quotaLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  item: { paddingBottom: spacing.md },
});
