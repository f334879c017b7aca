import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GuruRecord, RecordBin } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { ChartLegend } from '@ui/shared/components/ChartLegend';
import { ProgressBar } from '@ui/shared/components/ProgressBar';
import { formatPercent } from '@ui/shared/format/numbers';
import {
  spacing,
  useFontScale,
  useIsLargeText,
  useStyles,
  type ColorName,
  type Theme,
} from '@ui/shared/theme';

const MIN_SAMPLE_SIZE = 30;
const LINE_HEIGHT = 17;
const RANGE_WIDTH = 58;
const RATES_WIDTH = 100;

interface Series {
  label: string;
  color: ColorName;
  bins: RecordBin[];
}

const isSmallSample = ({ count }: RecordBin) => count > 0 && count < MIN_SAMPLE_SIZE;

function BinRate({ bin }: { bin: RecordBin }) {
  const { t } = useTranslation('translation', { keyPrefix: 'predictions.record.calibration' });
  const styles = useStyles(createStyles);
  return (
    <AppText variant="micro" weight="regular" color="textMuted" numberOfLines={1} style={styles.rate}>
      {bin.hitRate !== null && <AppText variant="micro">{`${formatPercent(bin.hitRate)} `}</AppText>}
      {bin.hitRate === null ? t('noSample') : t('sample', { count: bin.count })}
    </AppText>
  );
}

/** One probability range: a band that marks the range, and each forecaster's hit rate as a bar over it. */
function BinRow({ range, index, series }: { range: RecordBin; index: number; series: Series[] }) {
  const { t } = useTranslation('translation', { keyPrefix: 'predictions.record.calibration' });
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const fontScale = useFontScale();
  const from = Math.round(range.from * 100);
  const to = Math.round(range.to * 100);
  const entries = series.map(({ label, color, bins }) => ({ label, color, bin: bins[index] ?? range }));
  const summaries = entries.map(({ label, bin }) =>
    bin.hitRate === null
      ? t('emptySummary', { forecaster: label })
      : t('summary', { forecaster: label, rate: formatPercent(bin.hitRate), count: bin.count }),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('range', { from, to })}. ${summaries.join(' ')}`}
      style={[styles.row, isLargeText ? styles.stacked : styles.columns]}
    >
      <AppText variant="caption" weight="semibold" style={!isLargeText && { width: RANGE_WIDTH * fontScale }}>
        {t('range', { from, to })}
      </AppText>
      <View style={[styles.plot, !isLargeText && styles.fill]}>
        <View style={[styles.band, { left: `${from}%`, width: `${to - from}%` }]} />
        {entries.map(({ label, color, bin }) => (
          <ProgressBar
            key={label}
            progress={bin.hitRate ?? 0}
            color={color}
            trackColor="transparent"
            height={8}
            style={[styles.bar, isSmallSample(bin) && styles.faded]}
          />
        ))}
      </View>
      <View style={[styles.rates, !isLargeText && { width: RATES_WIDTH * fontScale }]}>
        {entries.map(({ label, bin }) => (
          <BinRate key={label} bin={bin} />
        ))}
      </View>
    </View>
  );
}

export function CalibrationCard({ record: { guru, market } }: { record: GuruRecord }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const series: Series[] = [{ label: t('predictions.guru'), color: 'guru', bins: guru.bins }];
  if (market.matchCount > 0)
    series.push({ label: t('predictions.market'), color: 'seriesNeutral', bins: market.bins });

  return (
    <Card title={t('predictions.record.calibration.title')}>
      <AppText variant="label" weight="regular" color="textSecondary">
        {t('predictions.record.calibration.body')}
      </AppText>
      <ChartLegend
        items={[...series, { label: t('predictions.record.calibration.band'), color: 'primary' }]}
      />
      <View>
        <View style={styles.header}>
          <AppText variant="overline" color="textMuted">
            {t('predictions.record.calibration.rangeHeader')}
          </AppText>
          <AppText variant="overline" color="textMuted">
            {t('predictions.record.calibration.rateHeader')}
          </AppText>
        </View>
        {guru.bins.map((range, index) => (
          <BinRow key={range.from} range={range} index={index} series={series} />
        ))}
      </View>
      {series.some(({ bins }) => bins.some(isSmallSample)) && (
        <AppText variant="caption" color="textMuted">
          {t('predictions.record.calibration.smallSamples', { count: MIN_SAMPLE_SIZE })}
        </AppText>
      )}
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      paddingBottom: spacing.sm,
    },
    columns: { flexDirection: 'row', alignItems: 'center' },
    stacked: { paddingVertical: spacing.md },
    row: { gap: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
    fill: { flex: 1 },
    plot: { paddingVertical: spacing.xs },
    band: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.primary, opacity: 0.3 },
    bar: { marginVertical: (LINE_HEIGHT - 8) / 2 },
    faded: { opacity: 0.4 },
    rates: { alignItems: 'flex-end' },
    rate: { lineHeight: LINE_HEIGHT },
  });
