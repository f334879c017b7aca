import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { binTriggerMinutes } from '@domain/backtestHistogram';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { formatMinute } from '@ui/shared/format/matchClock';
import { spacing, useFontScale, useIsLargeText, useStyles, type Theme } from '@ui/shared/theme';

const MAX_BAR_HEIGHT = 84;
const MAX_BAR_WIDTH = 40;
/** Wider than a bar, so that a three-digit label overflows its column instead of wrapping. */
const LABEL_WIDTH = 30;

function formatCount(count: number): string {
  return count < 1000 ? String(count) : `${(count / 1000).toFixed(count < 10_000 ? 1 : 0)}k`;
}

export function MinutesCard({ countsByMinute }: { countsByMinute: number[] }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  const bins = binTriggerMinutes(countsByMinute);
  const maxCount = Math.max(...bins.map(bin => bin.count));
  const busiest = bins.find(bin => bin.count === maxCount);
  if (!busiest) return null;

  const [from, to] = [formatMinute(busiest.firstMinute), formatMinute(busiest.lastMinute)];
  const range = from === to ? from : t('backtests.minutes.range', { from, to });
  // Three-digit counts do not fit side by side on a small phone.
  const hasThreeDigitCounts = maxCount >= 100;
  const isCountShown = ({ count, isBusy }: (typeof bins)[number], index: number) =>
    isLargeText
      ? index === bins.indexOf(busiest)
      : count > 0 && (isBusy || !hasThreeDigitCounts || index % 2 === 0);
  const tickInterval = isLargeText ? 4 : 2;
  const labelProps = {
    variant: 'micro',
    align: 'center',
    style: { width: LABEL_WIDTH * fontScale },
  } as const;
  return (
    <Card title={t('backtests.minutes.title')} trailing={t('backtests.minutes.busiest', { range })}>
      <View
        accessible
        role="img"
        aria-label={t('backtests.minutes.summary', { range, count: maxCount })}
        style={[styles.chart, isLargeText && styles.insetChart]}
      >
        {bins.map((bin, index) => (
          <View key={bin.firstMinute} style={styles.column}>
            <AppText
              {...labelProps}
              weight={bin.isBusy ? 'bold' : 'regular'}
              color={bin.isBusy ? 'text' : 'textMuted'}
            >
              {isCountShown(bin, index) ? formatCount(bin.count) : '\u00a0'}
            </AppText>
            <View
              style={[
                styles.bar,
                !bin.isBusy && styles.quietBar,
                { height: Math.max((MAX_BAR_HEIGHT * bin.count) / maxCount, 1) },
              ]}
            />
            <AppText {...labelProps} weight="regular" color="textMuted">
              {index % tickInterval === 0 ? formatMinute(bin.firstMinute) : '\u00a0'}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
    column: { flex: 1, alignItems: 'center', gap: spacing.xs },
    insetChart: { paddingHorizontal: spacing.md },
    bar: {
      width: '100%',
      maxWidth: MAX_BAR_WIDTH,
      borderTopLeftRadius: 4,
      borderTopRightRadius: 4,
      backgroundColor: colors.primary,
    },
    quietBar: { opacity: 0.4 },
  });
