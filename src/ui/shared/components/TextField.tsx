import { use, useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {
  fonts,
  FontScaleLimit,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useStyles,
  useTheme,
  type Theme,
} from '../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { SurfaceContext } from './SurfaceContext';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name. With `showsLabel` it is also drawn inside the field, above the text. */
  label: string;
  showsLabel?: boolean;
  error?: string | null;
  icon?: IconName;
  trailing?: ReactNode;
  round?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, showsLabel, error, icon, trailing, round, style, onFocus, onBlur, ...inputProps } = props;
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const isOnSurface = use(SurfaceContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <View
        style={[
          styles.box,
          isOnSurface && styles.inset,
          round && styles.round,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <View style={styles.inputGroup}>
          {showsLabel && (
            <AppText variant="micro" weight="medium" color="textMuted" aria-hidden style={styles.label}>
              {label}
            </AppText>
          )}
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.textMuted}
            selectionColor={colors.primary}
            maxFontSizeMultiplier={use(FontScaleLimit)}
            style={[styles.input, showsLabel && styles.labelledInput]}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...inputProps}
          />
        </View>
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: { gap: spacing.md },
    box: {
      minHeight: 50,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: 14,
      borderRadius: radii.input,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    inset: { backgroundColor: colors.background },
    round: { minHeight: MIN_TOUCH_SIZE, borderRadius: radii.sheet },
    focused: { borderColor: colors.primaryText },
    invalid: { borderWidth: 1.5, borderColor: colors.danger },
    inputGroup: { flex: 1 },
    label: { marginTop: spacing.md, marginBottom: -spacing.lg, pointerEvents: 'none' },
    input: {
      minHeight: MIN_TOUCH_SIZE,
      paddingVertical: spacing.lg,
      paddingHorizontal: 0,
      fontFamily: fonts.regular,
      fontSize: 15,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    labelledInput: { fontFamily: fonts.semibold },
  });
