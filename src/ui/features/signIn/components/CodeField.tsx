import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '@domain/signIn';
import { AppText } from '@ui/shared/components/AppText';
import { FieldError } from '@ui/shared/components/FieldError';
import { COMPACT_FONT_SCALE, radii, spacing, type Theme, useStyles } from '@ui/shared/theme';

const DIGIT_INDEXES = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => index);

interface CodeFieldProps {
  label: string;
  code: string;
  error: string | null;
  onChange: (text: string) => void;
}

/** One box per digit, under a single transparent input, so that paste and autofill work. */
export function CodeField({ label, code, error, onChange }: CodeFieldProps) {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, SIGN_IN_CODE_LENGTH - 1) : undefined;

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <View>
        <View aria-hidden style={styles.boxes}>
          {DIGIT_INDEXES.map(index => (
            <View
              key={index}
              style={[styles.box, index === activeIndex && styles.active, error !== null && styles.invalid]}
            >
              <AppText variant="figure" tabular maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={code}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: { gap: spacing.md },
    boxes: { flexDirection: 'row', gap: spacing.md },
    box: {
      flex: 1,
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.input,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    active: { borderWidth: 2, borderColor: colors.primaryText },
    invalid: { borderWidth: 1.5, borderColor: colors.danger },
    // iOS sends no touches to a view whose opacity is below 0.01.
    input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: colors.transparent },
  });
