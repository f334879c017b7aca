import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { COMPACT_FONT_SCALE, spacing, useFontScale } from '../theme';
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
  const rowStyle = [styles.row, padded && styles.padded, disabled && styles.disabled, style];
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={destructive ? 'danger' : 'textMuted'} />}
      <View style={[styles.texts, { minWidth: MIN_LABEL_WIDTH * fontScale }]}>
        <AppText variant="subheading" weight="medium" color={destructive ? 'danger' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText
          variant="label"
          weight="regular"
          color="textMuted"
          align="right"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.value}
        >
          {value}
        </AppText>
      )}
      {trailing}
      {showsChevron && (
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
  disabled: { opacity: 0.5 },
  texts: { flex: 1 },
  value: { maxWidth: '50%' },
  chevron: { marginHorizontal: -spacing.sm },
});
