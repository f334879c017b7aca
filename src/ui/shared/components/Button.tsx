import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, toneColors, useTheme, type ColorName } from '../theme';
import { TouchTarget } from './TouchTarget';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ButtonColors {
  foreground: ColorName;
  background: ColorName;
  border?: ColorName;
}

const variantColors = {
  filled: { foreground: 'onPrimary', background: 'primary' },
  outlined: { foreground: 'text', background: 'transparent', border: 'outline' },
  inverse: { foreground: 'background', background: 'text' },
  guruFilled: { foreground: 'onGuru', background: 'guru' },
  tinted: toneColors.primary,
  guru: toneColors.guru,
  danger: toneColors.danger,
  neutral: toneColors.neutral,
} satisfies Record<string, ButtonColors>;

const disabledColors: ButtonColors = { foreground: 'textMuted', background: 'surfaceRaised' };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variantColors;
  size?: 'regular' | 'small';
  icon?: IconName;
  round?: boolean;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const {
    label,
    onPress,
    variant = 'filled',
    size = 'regular',
    icon,
    round,
    loading,
    disabled,
    style,
  } = props;
  const { colors } = useTheme();
  const { foreground, background, border }: ButtonColors = disabled ? disabledColors : variantColors[variant];
  const colorStyle = { backgroundColor: colors[background], borderColor: colors[border ?? 'transparent'] };
  return (
    <TouchTarget
      role="button"
      label={label}
      aria-busy={loading}
      disabled={Boolean(disabled) || loading}
      onPress={onPress}
      style={[styles.button, styles[size], round && styles.round, colorStyle, style]}
    >
      {loading && <ActivityIndicator size="small" color={colors[foreground]} aria-hidden />}
      {icon && !loading && <Icon name={icon} size={18} color={foreground} />}
      <AppText
        variant={size === 'small' ? 'body' : 'subheading'}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
  },
  regular: { minHeight: 50, borderRadius: radii.button },
  small: { gap: spacing.sm, paddingHorizontal: 14, borderRadius: radii.input },
  round: { borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
