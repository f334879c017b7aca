import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, type Theme, useStyles } from '@ui/shared/theme';

/** A pitch's halfway line and centre circle, from edge to edge of the screen, around `children`. */
export function CenterCircle({ diameter, children }: { diameter: number; children: ReactNode }) {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.line} />
      <View style={[styles.center, { width: diameter, height: diameter }]}>
        <View style={styles.circle} />
        {children}
      </View>
      <View style={styles.line} />
    </View>
  );
}

const LINE_WIDTH = 1.5;
const LINE_OPACITY = 0.3;

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.lg },
    line: { flex: 1, height: LINE_WIDTH, opacity: LINE_OPACITY, backgroundColor: colors.primaryText },
    center: { alignItems: 'center', justifyContent: 'center' },
    circle: {
      ...StyleSheet.absoluteFill,
      borderRadius: radii.pill,
      borderWidth: LINE_WIDTH,
      borderColor: colors.primaryText,
      opacity: LINE_OPACITY,
    },
  });
