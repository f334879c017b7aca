import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, toneColors, useTheme, type Tone } from '../theme';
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
      <AppText variant="micro" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
});
