import { StyleSheet, View } from 'react-native';
import { AppText } from '@ui/shared/components/AppText';
import { ProgressBar } from '@ui/shared/components/ProgressBar';
import { formatPercent } from '@ui/shared/format/numbers';
import { spacing, type ColorName } from '@ui/shared/theme';

interface ShareRowProps {
  label: string;
  /** From 0 to 1. */
  share: number;
  color?: ColorName;
  barHeight?: number;
}

export function ShareRow({ label, share, color = 'primary', barHeight = 6 }: ShareRowProps) {
  return (
    <View accessible aria-label={`${label}: ${formatPercent(share)}`} style={styles.row}>
      <View style={styles.labels}>
        <AppText variant="label" weight="regular" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="label" weight="bold" tabular>
          {formatPercent(share)}
        </AppText>
      </View>
      <ProgressBar progress={share} color={color} height={barHeight} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  label: { flex: 1 },
});
