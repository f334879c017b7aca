import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useFontScale } from '../theme';
import { AppText } from './AppText';

/** With less room than this for the label, the value moves to a second line. */
const MIN_LABEL_WIDTH = 60;

/** A label with its value at the end of the line. */
export function ValueRow({ label, children }: { label: string; children: ReactNode }) {
  const minWidth = MIN_LABEL_WIDTH * useFontScale();
  return (
    <View accessible style={styles.row}>
      <AppText color="textSecondary" style={[styles.label, { minWidth }]}>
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
  label: { flex: 1 },
});
