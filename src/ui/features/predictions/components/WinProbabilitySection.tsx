import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toOutcomePercents } from '@domain/predictions';
import { AppText } from '@ui/shared/components/AppText';
import { OutcomeBar } from '@ui/shared/components/OutcomeBar';
import { formatMinute } from '@ui/shared/format/matchClock';
import { useOutcomeStyles } from '../hooks/useOutcomeStyles';
import type { PredictionProps } from '../types';
import { ConfidenceRow } from './ConfidenceTag';
import { DetailRow } from './DetailRow';
import { Explanation } from './Explanation';
import { FigureHeader } from './Headers';
import { OutcomeGrid } from './OutcomeGrid';

function WinProbabilityDetails({ match, prediction }: PredictionProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'predictions.explanation.winProbability' });
  const { kind, likeliestOutcome, minute, addedMinute } = prediction;
  const percents = toOutcomePercents(prediction);
  const count = percents[likeliestOutcome];
  return (
    <>
      <AppText variant="subheading" weight="regular" color="textSecondary">
        {t(kind, { minute: formatMinute(minute ?? 0, addedMinute) })}
        <AppText variant="subheading" weight="bold">
          {likeliestOutcome === 'draw'
            ? t('draws', { count })
            : t('wins', { count, team: match[likeliestOutcome] })}
        </AppText>
      </AppText>
      <OutcomeGrid match={match} percents={percents} />
      <DetailRow icon="database-outline" title={t('inputsTitle')} detail={t(`inputs.${kind}`)} />
      <ConfidenceRow prediction={prediction} />
      <DetailRow icon="eye-off-outline" title={t('limitsTitle')} detail={t('limits')} />
    </>
  );
}

export function WinProbabilitySection({ trailing, ...props }: PredictionProps & { trailing?: ReactNode }) {
  const { t } = useTranslation();
  const { home, draw, away } = useOutcomeStyles(props.match);
  const percents = toOutcomePercents(props.prediction);
  const title = t('predictions.explanation.winProbability.title');
  const infoButton = (
    <Explanation {...props} title={title}>
      <WinProbabilityDetails {...props} />
    </Explanation>
  );
  return (
    <>
      <FigureHeader title={title} infoButton={infoButton} trailing={trailing} />
      <OutcomeBar
        home={{ label: home.name, value: percents.home }}
        draw={{ label: draw.name, value: percents.draw }}
        away={{ label: away.name, value: percents.away }}
        colors={{ home: home.color, away: away.color }}
        formatValue={percent => `${percent}%`}
      />
    </>
  );
}
