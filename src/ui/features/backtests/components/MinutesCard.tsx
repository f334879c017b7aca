import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { binTriggerMinutes } from '@domain/backtestHistogram';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { formatMinute } from '@ui/shared/format/matchClock';
import { spacing, useStyles, type Theme } from '@ui/shared/theme';

const MAX_BAR_HEIGHT = 84;
const MAX_BAR_WIDTH = 40;
/** Wider than a bar, so that a three-digit label overflows its column instead of wrapping. */
const LABEL_WIDTH = 40;

function formatCount(count: number): string {
  return count < 1000 ? String(count) : `${(count / 1000).toFixed(count < 10_000 ? 1 : 0)}k`;
}

export function MinutesCard({ countsByMinute }: { countsByMinute: number[] }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const bins = binTriggerMinutes(countsByMinute);
  const maxCount = Math.max(...bins.map(bin => bin.count));
  const busiest = bins.find(bin => bin.count === maxCount);
  if (!busiest) return null;

  const [from, to] = [formatMinute(busiest.firstMinute), formatMinute(busiest.lastMinute)];
  const range = from === to ? from : t('backtests.minutes.range', { from, to });
  // Three-digit counts do not fit side by side on a small phone.
  const isCrowded = maxCount >= 100;
  const labelProps = {
    variant: 'micro',
    align: 'center',
    allowFontScaling: false,
    style: styles.label,
  } as const;
  return (
    <Card dense title={t('backtests.minutes.title')} trailing={t('backtests.minutes.busiest', { range })}>
      <View
        accessible
        role="img"
        aria-label={t('backtests.minutes.summary', { range, count: maxCount })}
        style={styles.chart}
      >
        {bins.map(({ firstMinute, count, isBusy }, index) => (
          <View key={firstMinute} style={styles.column}>
            <AppText
              {...labelProps}
              weight={isBusy ? 'bold' : 'regular'}
              color={isBusy ? 'text' : 'textMuted'}
            >
              {count > 0 && (isBusy || !isCrowded || index % 2 === 0) ? formatCount(count) : ''}
            </AppText>
            <View
              style={[
                styles.bar,
                !isBusy && styles.quietBar,
                { height: Math.max((MAX_BAR_HEIGHT * count) / maxCount, 1) },
              ]}
            />
            <AppText {...labelProps} weight="regular" color="textMuted">
              {index % 2 === 0 ? formatMinute(firstMinute) : ' '}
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
    label: { width: LABEL_WIDTH, minHeight: 14 },
    bar: {
      width: '100%',
      maxWidth: MAX_BAR_WIDTH,
      borderTopLeftRadius: 4,
      borderTopRightRadius: 4,
      backgroundColor: colors.primary,
    },
    quietBar: { opacity: 0.4 },
  });
