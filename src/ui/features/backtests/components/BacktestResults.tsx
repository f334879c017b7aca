import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Backtest } from '@data/api/generated/types.gen';
import { useLeagueScopeLabel } from '@ui/features/alertBuilder';
import { Chip } from '@ui/shared/components/Chip';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { spacing } from '@ui/shared/theme';
import { formatDateRange } from '../formatDateRange';
import type { BacktestScreenModel } from '../hooks/useBacktestScreen';
import { ExamplesCard } from './ExamplesCard';
import { MinutesCard } from './MinutesCard';
import { OutcomeCard } from './OutcomeCard';
import { PatternsCard } from './PatternsCard';
import { TipsSection } from './TipsSection';
import { TopGroupsCard } from './TopGroupsCard';
import { TotalsCard } from './TotalsCard';

export function BacktestResults({ backtest, model }: { backtest: Backtest; model: BacktestScreenModel }) {
  const { t } = useTranslation();
  const leagueLabel = useLeagueScopeLabel(backtest.leagueIds);
  const openSetup = model.run.clear;

  if (backtest.matchesScanned === 0) {
    return (
      <EmptyState
        icon="calendar-search"
        title={t('backtests.empty.title')}
        message={backtest.tips.join(' ')}
        actionLabel={t('backtests.empty.action')}
        onAction={openSetup}
      />
    );
  }
  return (
    <>
      <View style={styles.scope}>
        <Chip
          icon="calendar-month-outline"
          label={formatDateRange(backtest)}
          trailingIcon="chevron-down"
          onPress={openSetup}
        />
        <Chip label={leagueLabel} trailingIcon="chevron-down" onPress={openSetup} />
      </View>
      <TotalsCard backtest={backtest} />
      {backtest.triggers > 0 && (
        <>
          <OutcomeCard outcomes={backtest.outcomes} />
          <MinutesCard countsByMinute={backtest.byMinute} />
          <TopGroupsCard backtest={backtest} />
        </>
      )}
      <PatternsCard backtest={backtest} />
      <TipsSection
        backtest={backtest}
        appliedTip={model.appliedTip}
        onApply={model.applyTip}
        onUndo={model.undoTip}
      />
      {backtest.examples.length > 0 && (
        <ExamplesCard examples={backtest.examples} onOpen={model.openReplay} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scope: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -spacing.xs },
});
