import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, step = 1, formatValue = String, onChange }: StepperProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.stepper, { backgroundColor: colors.surfaceRaised }]}>
      <IconButton
        icon="minus"
        size={18}
        label={t('components.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText weight="semibold" align="center" tabular aria-live="polite" style={styles.value}>
        {formatValue(value)}
      </AppText>
      <IconButton
        icon="plus"
        size={18}
        label={t('components.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.input },
  value: { minWidth: 48, flexShrink: 1 },
});
