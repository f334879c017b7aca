import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, toneColors, useFontScale, useTheme } from '../theme';
import { AppText } from './AppText';

const resultColors = {
  W: { foreground: 'onPrimary', background: 'primary' },
  D: toneColors.neutral,
  L: toneColors.danger,
} as const;

const isResult = (letter: string): letter is keyof typeof resultColors => letter in resultColors;

/** `form` is a string of W, D and L, oldest first. */
export function FormStrip({ form }: { form: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const size = { width: 16 * fontScale, height: 18 * fontScale };
  const results = form.split('').filter(isResult);
  const spokenResults = results.map(result => t(`components.form.${result}`)).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={t('components.form.summary', { results: spokenResults })}
      style={styles.strip}
    >
      {results.map((result, index) => (
        <View
          key={index}
          style={[styles.result, size, { backgroundColor: colors[resultColors[result].background] }]}
        >
          <AppText variant="code" color={resultColors[result].foreground}>
            {result}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.xxs },
  result: { alignItems: 'center', justifyContent: 'center', borderRadius: 4 },
});
