import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Account } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { Divider } from '@ui/shared/components/Divider';
import { IconTile } from '@ui/shared/components/IconTile';
import { ProgressBar } from '@ui/shared/components/ProgressBar';
import { formatDate } from '@ui/shared/format/dates';
import { spacing, useFontScale, useIsLargeText } from '@ui/shared/theme';

const MIN_TEXT_WIDTH = 96;
const TIER_ICONS = { free: 'soccer', striker: 'lightning-bolt', guru: 'crown' } as const;
const QUOTAS = ['activeAlerts', 'backtests', 'questions'] as const;

export function CurrentPlanCard({ account, onOpenPlans }: { account: Account; onOpenPlans: () => void }) {
  const { t } = useTranslation();
  const { tier, subscription, usage, limits } = account;
  const isLargeText = useIsLargeText();
  const fontScale = useFontScale();
  const isTopTier = tier === 'guru';

  function getStatusText(): string {
    if (!subscription) return t(tier === 'free' ? 'account.plan.free' : 'account.plan.active');
    const date = formatDate(subscription.expiresAt, 'long');
    return t(subscription.willRenew ? 'account.plan.renews' : 'account.plan.ends', { date });
  }

  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={TIER_ICONS[tier]} tone="primary" size={44} />
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="heading" role="heading">
            {t('account.plan.name', { tier: t(`plans.tiers.${tier}`) })}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {getStatusText()}
          </AppText>
        </View>
        <Button
          label={t(isTopTier ? 'account.plan.manage' : 'account.plan.upgrade')}
          variant={isTopTier ? 'neutral' : 'filled'}
          size="small"
          onPress={onOpenPlans}
        />
      </View>
      <Divider />
      <View style={[styles.quotas, !isLargeText && styles.row]}>
        {QUOTAS.map(quota => (
          <QuotaColumn
            key={quota}
            label={t(`account.usage.${quota}`)}
            used={usage[quota]}
            limit={limits[quota]}
          />
        ))}
      </View>
      <AppText variant="caption" color="textMuted">
        {t('account.plan.reset')}
      </AppText>
    </Card>
  );
}

function QuotaColumn({ label, used, limit }: { label: string; used: number; limit: number | null }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const limitText = limit === null ? t('account.usage.unlimited') : t('account.usage.ofLimit', { limit });
  const isExhausted = limit !== null && used >= limit;

  return (
    <View
      accessible
      aria-label={`${label}: ${used} ${limitText}`}
      style={[styles.quota, !isLargeText && styles.column]}
    >
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText color="textMuted" tabular>
        <AppText variant="heading">{used}</AppText> {limitText}
      </AppText>
      <ProgressBar
        progress={limit === null ? 0 : used / limit}
        height={5}
        color={isExhausted ? 'warning' : 'primary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  texts: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  quotas: { gap: spacing.lg },
  column: { flex: 1 },
  quota: { justifyContent: 'space-between', gap: spacing.xs },
});
