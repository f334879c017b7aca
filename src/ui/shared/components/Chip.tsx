import { use, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, useStyles, type ColorName, type Theme } from '../theme';
import { TouchTarget } from './TouchTarget';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SurfaceContext } from './SurfaceContext';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave undefined for a chip that is an action, not a choice. */
  selected?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  trailingIcon?: IconName;
  /** Hides the label, which remains the accessible name. */
  iconOnly?: boolean;
  /** The main action of a title bar. */
  filled?: boolean;
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** 36 pt high inside a 44 pt touch target, so wrapped rows of chips need no row gap. */
export function Chip(props: ChipProps) {
  const {
    label,
    selected,
    icon,
    leading,
    trailingIcon,
    iconOnly,
    color = props.filled ? 'onPrimary' : 'textSecondary',
    filled,
    style,
    ...pressableProps
  } = props;
  const styles = useStyles(createStyles);
  const isOnSurface = use(SurfaceContext);
  const enabledColor = selected ? 'primaryText' : color;
  const foreground = props.disabled ? 'textMuted' : enabledColor;
  const leadingIcon = icon ?? (selected && !leading && !trailingIcon ? 'check' : undefined);
  return (
    <TouchTarget
      role="button"
      label={label}
      selected={selected}
      style={[styles.target, style]}
      {...pressableProps}
    >
      <View
        style={[
          styles.chip,
          isOnSurface && styles.raised,
          selected && styles.selected,
          filled && styles.filled,
        ]}
      >
        {leading}
        {leadingIcon && <Icon name={leadingIcon} size={iconOnly ? 18 : 16} color={foreground} />}
        {!iconOnly && (
          <AppText variant="label" color={foreground} numberOfLines={2} style={styles.label}>
            {label}
          </AppText>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
      </View>
    </TouchTarget>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    target: { maxWidth: '100%' },
    chip: {
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: 10,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    raised: { borderColor: colors.surfaceRaised, backgroundColor: colors.surfaceRaised },
    selected: { borderColor: colors.primaryText, backgroundColor: colors.primaryTint },
    filled: { paddingRight: 14, borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1, letterSpacing: -0.15 },
  });
