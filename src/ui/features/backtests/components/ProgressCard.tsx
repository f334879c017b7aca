import { useTranslation } from 'react-i18next';
import type { Backtest } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { ProgressBar } from '@ui/shared/components/ProgressBar';
import { formatPercent } from '@ui/shared/format/numbers';

export function ProgressCard({ backtest: { status, processedCount, matchCount } }: { backtest: Backtest }) {
  const { t } = useTranslation();
  const progress = matchCount > 0 ? processedCount / matchCount : 0;
  const runningStage = progress === 1 ? 'testing' : 'scanning';
  const title = t(`backtests.progress.${status === 'queued' ? 'queued' : runningStage}`);
  const percent = (
    <AppText variant="subheading" color="primaryText" tabular>
      {formatPercent(progress)}
    </AppText>
  );
  return (
    <Card title={title} trailing={percent}>
      <ProgressBar label={title} progress={progress} height={10} />
      {matchCount > 0 && (
        <AppText variant="caption" color="textMuted" tabular>
          {t('backtests.progress.count', { processed: processedCount, total: matchCount })}
        </AppText>
      )}
    </Card>
  );
}
