import { useTranslation } from 'react-i18next';
import type { ProbabilityPoint } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import type { PredictionProps } from '../types';
import { Explanation } from './Explanation';
import { FigureHeader } from './Headers';
import { ProbabilityChart } from './ProbabilityChart';

export function HistorySection({ history, ...props }: PredictionProps & { history: ProbabilityPoint[] }) {
  const { t } = useTranslation();
  const title = t('predictions.explanation.history.title');
  const infoButton = (
    <Explanation {...props} title={title} question={t('predictions.explanation.history.question')}>
      <AppText color="textSecondary">{t('predictions.explanation.history.body')}</AppText>
    </Explanation>
  );
  return (
    <>
      <FigureHeader title={title} infoButton={infoButton} />
      <ProbabilityChart match={props.match} points={history} />
    </>
  );
}
