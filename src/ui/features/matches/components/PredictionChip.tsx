import { StyleSheet, View } from 'react-native';
import { AppText } from '@ui/shared/components/AppText';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { radii, toneColors, useFontScale, useTheme, type ColorName, type Tone } from '@ui/shared/theme';
import type { PredictionChipContent, PredictionState } from '../hooks/usePredictionChip';

export const PREDICTION_CHIP_WIDTH = 42;

const appearances: Record<PredictionState, { tone: Tone; icon?: IconName; iconColor?: ColorName }> = {
  open: { tone: 'guru' },
  value: { tone: 'warning', icon: 'arrow-up-bold', iconColor: 'warning' },
  right: { tone: 'neutral', icon: 'check-bold', iconColor: 'primaryText' },
  wrong: { tone: 'neutral', icon: 'close-thick' },
};

export function PredictionChip({ state, code, percent }: PredictionChipContent) {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const { tone, icon, iconColor } = appearances[state];
  const { foreground, background } = toneColors[tone];
  return (
    <View
      style={[styles.chip, { width: PREDICTION_CHIP_WIDTH * fontScale, backgroundColor: colors[background] }]}
    >
      <View style={styles.outcome}>
        <AppText variant="code" weight="semibold" color={foreground}>
          {code}
        </AppText>
        {icon && <Icon name={icon} size={10 * fontScale} color={iconColor} />}
      </View>
      <AppText variant="caption" weight="bold" color={foreground} tabular>
        {percent}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
  outcome: { flexDirection: 'row', alignItems: 'center', gap: 1 },
});
