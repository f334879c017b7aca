import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing, toneColors, useFontScale, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextLink } from './TextLink';

/** With less room than this for the message, the action moves to a second line. */
const MIN_MESSAGE_WIDTH = 90;

const defaultIcons: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'check-circle-outline',
  guru: 'creation',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  actionLabel?: string;
  onAction?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone,
  message,
  icon = defaultIcons[tone],
  actionLabel,
  onAction,
  style,
}: BannerProps) {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const { foreground, background } = toneColors[tone];
  const hasAction = actionLabel !== undefined && onAction !== undefined;
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} size={18} color={foreground} />
      <AppText
        variant="label"
        color={foreground}
        aria-live="polite"
        style={[styles.message, hasAction && { minWidth: MIN_MESSAGE_WIDTH * fontScale }]}
      >
        {message}
      </AppText>
      {hasAction && <TextLink label={actionLabel} color={foreground} underlined onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
