import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Backtest, Refinement } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Banner } from '@ui/shared/components/Banner';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { SectionHeader } from '@ui/shared/components/SectionHeader';
import { Tag } from '@ui/shared/components/Tag';
import { formatPercent, formatSigned } from '@ui/shared/format/numbers';
import { spacing } from '@ui/shared/theme';

function FigureChange({ label, before, after }: { label: string; before: string; after: string }) {
  const { t } = useTranslation();
  return (
    <View accessible aria-label={t('backtests.tips.change', { label, before, after })}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText color="textMuted" tabular>
        {`${before} → `}
        <AppText variant="subheading" weight="bold" tabular>
          {after}
        </AppText>
      </AppText>
    </View>
  );
}

/** The gain over the baseline, in points: the baseline differs when a tip moves the triggers' minutes. */
function getGainPoints({ before, after }: Refinement): number {
  const getLift = (figures: Refinement['after']) => (figures.outcomeRate ?? 0) - (figures.baselineRate ?? 0);
  return Math.round(100 * (getLift(after) - getLift(before)));
}

function TipCard({ tip, isApplied, onPress }: { tip: Refinement; isApplied: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const { kind, before, after } = tip;
  const isImprovement = kind === 'improve';
  const shareField = isImprovement ? 'outcomeRate' : 'triggeredMatchShare';
  const outcome = t(`backtests.outcomes.${tip.outcome}`);
  const gainLabel = t('backtests.tips.gain', { points: formatSigned(getGainPoints(tip)) });

  return (
    <Card title={tip.title} trailing={isImprovement && <Tag tone="primary" label={gainLabel} />}>
      <AppText variant="label" weight="regular" color="textMuted" style={styles.description}>
        {tip.description}
      </AppText>
      <View style={styles.footer}>
        <FigureChange
          label={isImprovement ? t('backtests.tips.outcomeRate', { outcome }) : t('backtests.tips.share')}
          before={formatPercent(before[shareField] ?? 0)}
          after={formatPercent(after[shareField] ?? 0)}
        />
        <FigureChange
          label={t('backtests.tips.triggers')}
          before={before.triggerCount.toLocaleString('en')}
          after={after.triggerCount.toLocaleString('en')}
        />
        <Button
          size="small"
          variant={isApplied ? 'neutral' : 'guru'}
          icon={isApplied ? 'undo-variant' : undefined}
          label={t(isApplied ? 'backtests.tips.undo' : 'backtests.tips.apply')}
          onPress={onPress}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

interface TipsSectionProps {
  backtest: Backtest;
  appliedTip: Refinement | undefined;
  onApply: (tip: Refinement) => void;
  onUndo: () => void;
}

export function TipsSection({
  backtest: { refinements, tips },
  appliedTip,
  onApply,
  onUndo,
}: TipsSectionProps) {
  const { t } = useTranslation();
  const [firstTip] = refinements;
  const checkedNote = firstTip && (
    <AppText variant="caption" weight="medium" color="guru" style={styles.note}>
      {t('backtests.tips.checked', { count: firstTip.checkedMatchCount })}
    </AppText>
  );
  return (
    <>
      <SectionHeader title={t('backtests.tips.title')} trailing={checkedNote} />
      {refinements.map(tip => (
        <TipCard
          key={tip.title}
          tip={tip}
          isApplied={tip === appliedTip}
          onPress={tip === appliedTip ? onUndo : () => onApply(tip)}
        />
      ))}
      {!firstTip && <Banner tone="guru" message={tips.join(' ')} />}
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexShrink: 1 },
  description: { marginTop: -spacing.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xl,
    rowGap: spacing.md,
  },
  button: { marginLeft: 'auto' },
});
