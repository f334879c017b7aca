import { useTranslation } from 'react-i18next';
import type { GuruRecord } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { RateBar } from './RateBar';

export function ValueRecordCard({ value, tone }: { value: GuruRecord['value']; tone?: 'inset' }) {
  const { t } = useTranslation('translation', { keyPrefix: 'predictions.record.value' });
  const { count, guruProbability, marketProbability, hitRate } = value;
  return (
    <Card title={t('title')} trailing={count > 0 && t('count', { count })} tone={tone}>
      <AppText variant="caption" color="textMuted">
        {t(count > 0 ? 'body' : 'empty')}
      </AppText>
      <RateBar label={t('guru')} rate={guruProbability} color="guru" />
      <RateBar label={t('market')} rate={marketProbability} color="seriesNeutral" />
      <RateBar label={t('actual')} rate={hitRate} color="primary" />
    </Card>
  );
}
