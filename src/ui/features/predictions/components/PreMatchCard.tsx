import { useTranslation } from 'react-i18next';
import type { MatchPredictions } from '@data/api/generated/types.gen';
import { getRegulationScore, getScoreOutcome } from '@domain/predictions';
import { AppText } from '@ui/shared/components/AppText';
import { Banner } from '@ui/shared/components/Banner';
import { Card } from '@ui/shared/components/Card';
import { Divider } from '@ui/shared/components/Divider';
import { formatScore } from '@ui/shared/format/matchClock';
import { useOutcomeStyles } from '../hooks/useOutcomeStyles';
import type { PredictionProps } from '../types';
import { ConfidenceTag } from './ConfidenceTag';
import { FactorsSection } from './FactorsSection';
import { CardHeader, FigureHeader } from './Headers';
import { MarketSection } from './MarketSection';
import { ProjectionTiles } from './ProjectionTiles';
import { WinProbabilitySection } from './WinProbabilitySection';

function VerdictBanner({ match, prediction, history }: PredictionProps & Pick<MatchPredictions, 'history'>) {
  const { t } = useTranslation();
  const outcomes = useOutcomeStyles(match);
  const score = getRegulationScore(match, history);
  const isRight = getScoreOutcome(score) === prediction.likeliestOutcome;
  return (
    <Banner
      tone={isRight ? 'primary' : 'neutral'}
      icon={isRight ? 'check-circle-outline' : 'close-circle-outline'}
      message={t(isRight ? 'predictions.preMatch.right' : 'predictions.preMatch.wrong', {
        result: outcomes[prediction.likeliestOutcome].phrase,
        score: formatScore(score.homeScore, score.awayScore),
      })}
    />
  );
}

function Footnote({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="textMuted" align="center">
      {text}
    </AppText>
  );
}

interface PreMatchCardProps extends PredictionProps {
  predictions: MatchPredictions;
  /** Under a live prediction, the card omits what that one supersedes. */
  isCompact: boolean;
}

export function PreMatchCard({ predictions, isCompact, ...props }: PreMatchCardProps) {
  const { t } = useTranslation();
  const { marketComparison, history } = predictions;
  const { status } = props.match;
  return (
    <Card>
      <CardHeader
        icon="clock-outline"
        iconColor="textSecondary"
        title={t('predictions.preMatch.title')}
        trailing={<ConfidenceTag {...props} />}
      />
      {status === 'finished' && <VerdictBanner {...props} history={history} />}
      {status === 'postponed' && (
        <Banner tone="neutral" icon="calendar-clock" message={t('predictions.preMatch.postponed')} />
      )}
      {!(isCompact && marketComparison) && (
        <>
          <WinProbabilitySection {...props} />
          <Divider />
        </>
      )}
      {marketComparison ? (
        <MarketSection {...props} comparison={marketComparison} />
      ) : (
        <Footnote text={t('predictions.comparison.unavailable')} />
      )}
      {isCompact ? (
        <ProjectionTiles {...props} />
      ) : (
        <>
          <Divider />
          <FigureHeader title={t('predictions.live.projections')} />
          <ProjectionTiles {...props} />
          <Divider />
          <FactorsSection {...props} />
        </>
      )}
      {status === 'scheduled' && <Footnote text={t('predictions.preMatch.upcoming')} />}
      {props.prediction.cause === 'backfill' && <Footnote text={t('predictions.preMatch.backfilled')} />}
    </Card>
  );
}
