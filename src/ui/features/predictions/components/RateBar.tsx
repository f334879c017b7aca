import { StyleSheet, View } from 'react-native';
import { AppText } from '@ui/shared/components/AppText';
import { ProgressBar } from '@ui/shared/components/ProgressBar';
import { formatPercent } from '@ui/shared/format/numbers';
import { spacing, useIsLargeText, type ColorName } from '@ui/shared/theme';

interface RateBarProps {
  label: string;
  note?: string;
  /** From 0 to 1. Nothing is rendered for null. */
  rate: number | null;
  color: ColorName;
}

export function RateBar({ label, note, rate, color }: RateBarProps) {
  const isLargeText = useIsLargeText();
  if (rate === null) return null;
  const noteText = note !== undefined && (
    <AppText variant="caption" color="textMuted">
      {note}
    </AppText>
  );
  return (
    <View accessible style={styles.container}>
      <View style={styles.row}>
        <AppText variant="label" weight="medium" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {!isLargeText && noteText}
        <AppText variant="subheading" weight="bold" tabular>
          {formatPercent(rate, 1)}
        </AppText>
      </View>
      <ProgressBar progress={rate} color={color} height={8} />
      {isLargeText && noteText}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  label: { flex: 1 },
});
