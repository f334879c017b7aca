import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DiscardWarningSheet } from '@ui/features/alertBuilder';
import { AppText } from '@ui/shared/components/AppText';
import { Banner } from '@ui/shared/components/Banner';
import { HeaderRow } from '@ui/shared/components/HeaderRow';
import { Screen } from '@ui/shared/components/Screen';
import { StackHeader } from '@ui/shared/components/StackHeader';
import { Tag } from '@ui/shared/components/Tag';
import { useErrorWithCountdown } from '@ui/shared/hooks/useErrorWithCountdown';
import { spacing } from '@ui/shared/theme';
import { useBacktestScreen, type BacktestSubject } from '../hooks/useBacktestScreen';
import { BacktestFooter } from './BacktestFooter';
import { BacktestResults } from './BacktestResults';
import { ProgressCard } from './ProgressCard';
import { SetupCard } from './SetupCard';

export function BacktestContent(subject: BacktestSubject) {
  const { t } = useTranslation();
  const model = useBacktestScreen(subject);
  const { backtest, isRunning, startError, pollError } = model.run;
  const isDone = backtest?.status === 'done';
  const requestErrorMessage = useErrorWithCountdown(startError ?? pollError);
  const startErrorMessage = startError ? requestErrorMessage : undefined;
  const failureMessage = backtest?.failure ? t(`backtests.failure.${backtest.failure}`) : startErrorMessage;

  return (
    <Screen header={<StackHeader title={t('backtests.title')} />} footer={<BacktestFooter model={model} />}>
      <HeaderRow
        trailing={isDone && <Tag tone="primary" icon="check" label={t('backtests.done')} />}
        style={styles.titleRow}
      >
        <AppText variant="title" role="heading" style={styles.title}>
          {model.draft.name}
        </AppText>
      </HeaderRow>
      {failureMessage !== undefined && (
        <Banner
          tone="danger"
          message={failureMessage}
          actionLabel={t('backtests.failure.retry')}
          onAction={model.startRun}
        />
      )}
      {isDone ? (
        <BacktestResults backtest={backtest} model={model} />
      ) : (
        <SetupCard scope={model.scope} isRunning={isRunning} onRun={model.startRun} />
      )}
      {isRunning && backtest && <ProgressCard backtest={backtest} />}
      {isRunning && pollError && <Banner tone="warning" message={requestErrorMessage} />}
      {model.quota && (
        <AppText variant="caption" color="textMuted" align="center">
          {t('backtests.quota', model.quota)}
        </AppText>
      )}
      <DiscardWarningSheet hasChanges={model.hasUnsavedChanges} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleRow: { paddingHorizontal: spacing.xs },
  title: { flexShrink: 1 },
});
