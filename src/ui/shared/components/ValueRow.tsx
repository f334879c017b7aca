import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

/** A label with its value at the end of the line, or on the next line when both do not fit. */
export function ValueRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View accessible style={styles.row}>
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
