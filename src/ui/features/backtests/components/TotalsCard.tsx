import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Backtest } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { ValueRow } from '@ui/shared/components/ValueRow';
import { formatPercent } from '@ui/shared/format/numbers';
import { spacing, useIsLargeText, useStyles, type Theme } from '@ui/shared/theme';

export function TotalsCard({ backtest }: { backtest: Backtest }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const {
    matchesScanned,
    matchesSkipped,
    matchesPending,
    triggers,
    rate,
    triggeredMatchCount,
    triggeredMatchShare,
  } = backtest;
  const totals = [
    { label: t('backtests.totals.scanned'), value: matchesScanned.toLocaleString('en') },
    { label: t('backtests.totals.triggers'), value: triggers.toLocaleString('en') },
    rate > 1
      ? { label: t('backtests.totals.perMatch'), value: rate.toFixed(2) }
      : { label: t('backtests.totals.rate'), value: formatPercent(rate, 1) },
  ];
  const isLargeText = useIsLargeText();
  const share = formatPercent(triggeredMatchShare);

  return (
    <Card padded={false} style={styles.card}>
      {isLargeText ? (
        <View style={styles.inset}>
          {totals.map(({ label, value }) => (
            <ValueRow key={label} label={label}>
              <AppText variant="figure" tabular>
                {value}
              </AppText>
            </ValueRow>
          ))}
        </View>
      ) : (
        <View style={styles.totals}>
          {totals.map(({ label, value }, index) => (
            <View
              key={label}
              accessible
              aria-label={`${label}: ${value}`}
              style={[styles.total, index > 0 && styles.divided]}
            >
              <AppText variant="figure" tabular numberOfLines={1} adjustsFontSizeToFit>
                {value}
              </AppText>
              <AppText variant="caption" color="textMuted" align="center">
                {label}
              </AppText>
            </View>
          ))}
        </View>
      )}
      <AppText variant="caption" color="textMuted" align="center" style={styles.inset}>
        {triggers > 0
          ? t('backtests.totals.share', { share, count: triggeredMatchCount })
          : t('backtests.totals.never')}
        {matchesSkipped > 0 && ` ${t('backtests.totals.skipped', { count: matchesSkipped })}`}
        {matchesPending > 0 && ` ${t('backtests.totals.pending', { count: matchesPending })}`}
      </AppText>
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { paddingVertical: spacing.lg, gap: spacing.md },
    totals: { flexDirection: 'row' },
    total: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
    divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
    inset: { paddingHorizontal: spacing.xl },
  });
