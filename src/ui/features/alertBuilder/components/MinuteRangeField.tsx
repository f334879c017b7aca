import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LAST_MINUTE } from '@domain/alertConditions';
import { AppText } from '@ui/shared/components/AppText';
import { FieldError } from '@ui/shared/components/FieldError';
import { RangeSlider } from '@ui/shared/components/RangeSlider';
import { formatMinute } from '@ui/shared/format/matchClock';
import { PINNED_FONT_SCALE, spacing, useFontScale } from '@ui/shared/theme';
import { parseNumber, type AlertFormValues } from '../alertForm';
import { NumberField } from './NumberField';

const TICK_MINUTES = [0, 45, 90, LAST_MINUTE];
const INPUT_WIDTH = 56;

function useMinuteField(name: 'minuteFrom' | 'minuteTo') {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<AlertFormValues, typeof name>({ name });
  const inputProps = {
    ref,
    value,
    onChangeText: onChange,
    label: t(`alertBuilder.scope.${name}`),
    inputMode: 'numeric',
    maxLength: 3,
    isInvalid: error !== undefined,
    style: { width: INPUT_WIDTH * Math.min(fontScale, PINNED_FONT_SCALE) },
  } as const;
  return { inputProps, error, sliderMinute: Math.min(parseNumber(value) || 0, LAST_MINUTE), onChange };
}

export function MinuteRangeField() {
  const { t } = useTranslation();
  const from = useMinuteField('minuteFrom');
  const to = useMinuteField('minuteTo');
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <AppText weight="semibold" style={styles.title}>
          {t('alertBuilder.scope.minuteRange')}
        </AppText>
        <View style={styles.inputs}>
          <NumberField {...from.inputProps} />
          <AppText color="textMuted">{t('alertBuilder.scope.to')}</AppText>
          <NumberField {...to.inputProps} />
        </View>
      </View>
      <FieldError message={(from.error ?? to.error)?.message} />
      <RangeSlider
        label={t('alertBuilder.scope.minuteRange')}
        min={0}
        max={LAST_MINUTE}
        ticks={TICK_MINUTES}
        formatValue={minute => formatMinute(minute)}
        value={[Math.min(from.sliderMinute, to.sliderMinute), Math.max(from.sliderMinute, to.sliderMinute)]}
        onChange={([minuteFrom, minuteTo]) => {
          from.onChange(String(minuteFrom));
          to.onChange(String(minuteTo));
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs, paddingVertical: spacing.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  title: { flexGrow: 1 },
  inputs: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
