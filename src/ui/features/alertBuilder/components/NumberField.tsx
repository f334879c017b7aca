import { use, useState, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { AppText } from '@ui/shared/components/AppText';
import {
  fonts,
  FontScaleLimit,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  typography,
  useFontScale,
  useStyles,
  useTheme,
  type Theme,
} from '@ui/shared/theme';

const LABEL_HEIGHT = 15;

interface NumberFieldProps extends Pick<
  TextInputProps,
  'value' | 'onChangeText' | 'inputMode' | 'maxLength'
> {
  label: string;
  /** Draws the label above a left-aligned number, to match a Select. Otherwise the number is centred. */
  showsLabel?: boolean;
  isInvalid: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** A compact numeric input. Its owner shows the error message, below the whole row. */
export function NumberField({ label, showsLabel, isInvalid, style, ...inputProps }: NumberFieldProps) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const fontScale = useFontScale();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.tile, isFocused && styles.focused, isInvalid && styles.invalid, style]}>
      {showsLabel && (
        <AppText
          variant="micro"
          weight="medium"
          color="textMuted"
          numberOfLines={1}
          aria-hidden
          style={styles.label}
        >
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        selectTextOnFocus
        returnKeyType="done"
        maxFontSizeMultiplier={use(FontScaleLimit)}
        selectionColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          showsLabel ? [styles.labelledInput, { paddingTop: LABEL_HEIGHT * fontScale }] : styles.centredInput,
          isInvalid && styles.invalidInput,
        ]}
        {...inputProps}
      />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tile: {
      borderRadius: radii.input,
      borderWidth: 1.5,
      borderColor: colors.surfaceRaised,
      backgroundColor: colors.surfaceRaised,
    },
    focused: { borderColor: colors.primaryText },
    invalid: { borderColor: colors.danger },
    // The input extends under the label, so that the whole tile takes the tap.
    label: { position: 'absolute', top: 7, left: spacing.md, right: 0, pointerEvents: 'none' },
    input: {
      minHeight: MIN_TOUCH_SIZE,
      paddingVertical: 0,
      paddingHorizontal: spacing.md,
      fontFamily: fonts.semibold,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    labelledInput: { flexGrow: 1, fontSize: typography.label.fontSize },
    centredInput: { textAlign: 'center', fontSize: typography.subheading.fontSize },
    invalidInput: { color: colors.danger },
  });
