import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HeadToHead, Ratio } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { Divider } from '@ui/shared/components/Divider';
import { ProgressBar } from '@ui/shared/components/ProgressBar';
import { StatBar } from '@ui/shared/components/StatBar';
import { formatPercent } from '@ui/shared/format/numbers';
import { spacing, useIsLargeText, type SeriesColors } from '@ui/shared/theme';

const UNKNOWN_RATE = -1;
/** A rate of goals per shot rarely passes this, so it fills the bar. */
const MAX_GOALS_PER_SHOT = 0.25;

const getRate = ({ count, total }: Ratio) => (total === 0 ? UNKNOWN_RATE : count / total);

interface RateRowProps {
  headToHead: HeadToHead;
  colors: SeriesColors;
  rate: 'cleanSheets' | 'comebacks' | 'goalsPerShot';
  note: string;
  max?: number;
}

/** Both teams' rates, with the counts behind them. Hidden when neither team has a sample. */
function RateRow({ headToHead, colors, rate, note, max = 1 }: RateRowProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const home = headToHead.teamARecord[rate];
  const away = headToHead.teamBRecord[rate];
  if (home.total === 0 && away.total === 0) return null;
  const formatRate = (value: number) =>
    value === UNKNOWN_RATE ? t('headToHead.rates.unknown') : formatPercent(value);
  const noteText = (
    <AppText variant="caption" color="textMuted" align="center">
      {note}
    </AppText>
  );

  return (
    <View style={styles.rate}>
      <StatBar
        label={t(`headToHead.rates.${rate}`)}
        home={getRate(home)}
        away={getRate(away)}
        colors={colors}
        max={max}
        formatValue={formatRate}
      />
      <View accessible style={styles.row}>
        <AppText variant="caption" color="textMuted" tabular>
          {t('headToHead.rates.ratio', home)}
        </AppText>
        <View style={styles.note}>{!isLargeText && noteText}</View>
        <AppText variant="caption" color="textMuted" tabular>
          {t('headToHead.rates.ratio', away)}
        </AppText>
      </View>
      {isLargeText && noteText}
    </View>
  );
}

export function RatesCard(props: Pick<RateRowProps, 'headToHead' | 'colors'>) {
  const { t } = useTranslation();
  const { bothScored, shotMeetingCount } = props.headToHead;
  const bothScoredFigures = (
    <View style={styles.row}>
      <AppText variant="caption" color="textMuted" tabular>
        {t('headToHead.rates.ratio', bothScored)}
      </AppText>
      <AppText variant="heading" tabular>
        {formatPercent(getRate(bothScored))}
      </AppText>
    </View>
  );
  return (
    <Card title={t('headToHead.rates.bothScored')} trailing={bothScoredFigures}>
      <ProgressBar progress={getRate(bothScored)} />
      <Divider />
      <RateRow {...props} rate="cleanSheets" note={t('headToHead.rates.cleanSheetsNote')} />
      <RateRow {...props} rate="comebacks" note={t('headToHead.rates.comebacksNote')} />
      <RateRow
        {...props}
        rate="goalsPerShot"
        note={t('headToHead.rates.goalsPerShotNote', { count: shotMeetingCount })}
        max={MAX_GOALS_PER_SHOT}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  rate: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  note: { flex: 1 },
});
