import { useTranslation } from 'react-i18next';
import type { MatchPredictions, Prediction } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { Divider } from '@ui/shared/components/Divider';
import { formatMinute } from '@ui/shared/format/matchClock';
import type { PredictionProps } from '../types';
import { ConfidenceTag } from './ConfidenceTag';
import { FactorsSection } from './FactorsSection';
import { CardHeader, FigureHeader } from './Headers';
import { HistorySection } from './HistorySection';
import { ProjectionTiles } from './ProjectionTiles';
import { RegenerateControl } from './RegenerateControl';
import { WinProbabilitySection } from './WinProbabilitySection';

function LiveFigures({ history, ...props }: PredictionProps & Pick<MatchPredictions, 'history'>) {
  const { t } = useTranslation();
  return (
    <>
      <WinProbabilitySection {...props} trailing={<ConfidenceTag {...props} />} />
      <Divider />
      {history.length > 1 && (
        <>
          <HistorySection {...props} history={history} />
          <Divider />
        </>
      )}
      <FigureHeader title={t('predictions.live.projections')} />
      <ProjectionTiles {...props} />
      <Divider />
      <FactorsSection {...props} />
    </>
  );
}

interface LiveCardProps extends Omit<PredictionProps, 'prediction'> {
  predictions: MatchPredictions;
  /** When `predictions` arrived, in epoch milliseconds. */
  fetchedAt: number;
}

export function LiveCard({ predictions, fetchedAt, ...props }: LiveCardProps) {
  const { t } = useTranslation();
  const { live, history, regeneration } = predictions;
  const isLive = props.match.group === 'live';

  const formatCreationTime = ({ cause, minute, addedMinute }: Prediction) => {
    if (cause === 'halfTime') return t('predictions.live.madeAtHalfTime');
    if (!minute) return t('predictions.live.madeAtKickoff');
    return t('predictions.live.madeAt', { minute: formatMinute(minute, addedMinute) });
  };

  return (
    <Card>
      <CardHeader
        icon="creation"
        iconColor="guru"
        title={t(isLive ? 'predictions.live.title' : 'predictions.live.lastTitle')}
        trailing={live && formatCreationTime(live)}
      />
      {live ? (
        <LiveFigures {...props} prediction={live} history={history} />
      ) : (
        <AppText color="textMuted">{t('predictions.live.pending')}</AppText>
      )}
      {isLive && (
        <RegenerateControl matchId={props.match.id} regeneration={regeneration} fetchedAt={fetchedAt} />
      )}
    </Card>
  );
}
