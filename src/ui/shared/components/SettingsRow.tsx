import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing, useFontScale, useIsLargeText } from '../theme';
import { TouchTarget } from './TouchTarget';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** With less room than this for the label, the value or control moves to a second line. */
const MIN_LABEL_WIDTH = 72;

interface SettingsRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  value?: string;
  /** A control such as a Toggle, for a row without `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  showsChevron?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  /** False inside a container that already has horizontal padding. */
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SettingsRow(props: SettingsRowProps) {
  const { label, description, icon, leading, value, trailing, onPress, destructive, disabled, style } = props;
  const { showsChevron = Boolean(onPress) && !destructive, padded = true } = props;
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  const enabledColor = destructive ? 'danger' : 'text';
  const rowStyle = [styles.row, padded && styles.padded, style];
  const valueText = value !== undefined && (
    <AppText variant="label" weight="regular" color="textMuted" style={!isLargeText && styles.trailingValue}>
      {value}
    </AppText>
  );
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={destructive && !disabled ? 'danger' : 'textMuted'} />}
      <View style={[styles.texts, { minWidth: MIN_LABEL_WIDTH * fontScale }]}>
        <AppText variant="subheading" weight="medium" color={disabled ? 'textMuted' : enabledColor}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing}
      {showsChevron && !disabled && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="textMuted" />
        </View>
      )}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <TouchTarget
      role="button"
      label={label}
      aria-valuetext={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  padded: { paddingHorizontal: spacing.xl },
  texts: { flex: 1, paddingVertical: spacing.xs },
  trailingValue: { maxWidth: '50%', textAlign: 'right' },
  chevron: { marginHorizontal: -spacing.sm },
});
