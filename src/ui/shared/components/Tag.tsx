import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { COMPACT_FONT_SCALE, radii, spacing, toneColors, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Tag({ label, tone = 'neutral', icon, style }: TagProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText
        variant="micro"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});
