import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsLargeText } from '../theme';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

interface RankingRowProps {
  leading: ReactNode;
  name: string;
  note?: string;
  /** From 0 to 1. */
  progress: number;
  /** Replaces the row's text as its accessible name. */
  label?: string;
  /** The figures after the bar. */
  children: ReactNode;
}

/** A team or league with a bar and its figures, which go below the name with large text. */
export function RankingRow({ leading, name, note, progress, label, children }: RankingRowProps) {
  const isLargeText = useIsLargeText();
  const halfStyle = [styles.row, !isLargeText && styles.fill];
  return (
    <View accessible aria-label={label} style={!isLargeText && styles.row}>
      <View style={halfStyle}>
        {leading}
        <View style={styles.fill}>
          <AppText variant="label" weight="medium" numberOfLines={2}>
            {name}
          </AppText>
          {note !== undefined && (
            <AppText variant="micro" weight="regular" color="textMuted">
              {note}
            </AppText>
          )}
        </View>
      </View>
      <View style={halfStyle}>
        <ProgressBar progress={progress} style={styles.fill} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
