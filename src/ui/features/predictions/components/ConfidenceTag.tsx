import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Prediction } from '@data/api/generated/types.gen';
import { TouchTarget } from '@ui/shared/components/TouchTarget';
import { AppText } from '@ui/shared/components/AppText';
import { Tag } from '@ui/shared/components/Tag';
import { spacing } from '@ui/shared/theme';
import type { PredictionProps } from '../types';
import { DetailRow } from './DetailRow';
import { Explanation } from './Explanation';

const CONFIDENCE_ICONS = {
  low: 'signal-cellular-1',
  med: 'signal-cellular-2',
  high: 'signal-cellular-3',
} as const;

export function ConfidenceRow({ prediction }: { prediction: Prediction }) {
  const { t } = useTranslation();
  return (
    <DetailRow
      icon={CONFIDENCE_ICONS[prediction.confidence]}
      title={t(`predictions.confidence.${prediction.confidence}`)}
      detail={prediction.confidenceReason}
    />
  );
}

export function ConfidenceTag(props: PredictionProps) {
  const { t } = useTranslation();
  const label = t(`predictions.confidence.${props.prediction.confidence}`);
  const renderButton = (openSheet: () => void) => (
    <TouchTarget
      role="button"
      label={t('components.about', { subject: label })}
      style={styles.button}
      onPress={openSheet}
    >
      <Tag label={label} tone="guru" icon="information-outline" />
    </TouchTarget>
  );
  return (
    <Explanation {...props} title={t('predictions.explanation.confidence.title')} renderButton={renderButton}>
      <AppText color="textSecondary">{t('predictions.explanation.confidence.body')}</AppText>
      <ConfidenceRow prediction={props.prediction} />
    </Explanation>
  );
}

// The negative margin keeps the touch target at full size while the layout reserves only the tag's.
const styles = StyleSheet.create({ button: { marginVertical: -spacing.lg } });
