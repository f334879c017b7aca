import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Backtest, OutcomeName, OutcomeReport } from '@data/api/generated/types.gen';
import { zOutcomeName } from '@data/api/generated/zod.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Banner } from '@ui/shared/components/Banner';
import { BottomSheet } from '@ui/shared/components/BottomSheet';
import { Card } from '@ui/shared/components/Card';
import { InfoButton } from '@ui/shared/components/InfoButton';
import { SegmentedControl } from '@ui/shared/components/SegmentedControl';
import { formatPercent } from '@ui/shared/format/numbers';
import { spacing, useFontScale } from '@ui/shared/theme';
import { ShareRow } from './ShareRow';

const MIN_SENTENCE_WIDTH = 130;

const VERDICT_STYLES = {
  above: { tone: 'primary', icon: 'trending-up' },
  below: { tone: 'warning', icon: 'trending-down' },
  withinNoise: { tone: 'neutral', icon: 'approximately-equal' },
  tooFew: { tone: 'neutral', icon: 'information-outline' },
} as const;

function OutcomeFigures({ outcome, report }: { outcome: OutcomeName; report: OutcomeReport }) {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const { rate, baselineRate, verdict } = report;
  const pointCount = Math.abs(Math.round(rate * 100) - Math.round(baselineRate * 100));
  const interval = { low: formatPercent(report.intervalLow), high: formatPercent(report.intervalHigh) };
  return (
    <>
      <View style={styles.headline}>
        <AppText variant="display" color={verdict === 'above' ? 'primaryText' : 'text'} tabular>
          {formatPercent(rate)}
        </AppText>
        <AppText
          variant="label"
          weight="regular"
          color="textSecondary"
          style={{ flexGrow: 1, flexBasis: MIN_SENTENCE_WIDTH * fontScale }}
        >
          {t('backtests.next.lead')}
          <AppText variant="label">{t(`backtests.next.${outcome}`)}</AppText>
          {t('backtests.next.sample', { followed: report.followedCount, total: report.triggerCount })}
        </AppText>
      </View>
      <ShareRow label={t('backtests.next.afterAlert')} share={rate} barHeight={10} />
      <ShareRow
        label={t('backtests.next.baseline')}
        share={baselineRate}
        color="seriesNeutral"
        barHeight={10}
      />
      <AppText variant="caption" color="textMuted">
        {t('backtests.next.interval', interval)}
      </AppText>
      <Banner {...VERDICT_STYLES[verdict]} message={t(`backtests.next.${verdict}`, { count: pointCount })} />
    </>
  );
}

export function OutcomeCard({ outcomes }: { outcomes: Backtest['outcomes'] }) {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<OutcomeName>('goal');
  const [isExplaining, setIsExplaining] = useState(false);
  const title = t('backtests.next.title');
  const report = outcomes[outcome];
  const options = zOutcomeName.options.map(value => ({ value, label: t(`backtests.outcomes.${value}`) }));

  return (
    <Card title={title} trailing={<InfoButton label={title} onPress={() => setIsExplaining(true)} />}>
      <SegmentedControl
        label={t('backtests.next.event')}
        options={options}
        value={outcome}
        onChange={setOutcome}
      />
      {report ? (
        <OutcomeFigures outcome={outcome} report={report} />
      ) : (
        <Banner tone="neutral" message={t('backtests.next.noData')} />
      )}
      <BottomSheet visible={isExplaining} title={title} onClose={() => setIsExplaining(false)}>
        <AppText color="textSecondary">{t('backtests.next.explanation')}</AppText>
        <AppText color="textSecondary">{t('backtests.next.intervalExplanation')}</AppText>
      </BottomSheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.lg },
});
