import { StyleSheet, View } from 'react-native';
import { radii, spacing, useColor, type ColorValue } from '../theme';

interface Segment {
  value: number;
  color: ColorValue;
}

function SplitBarSegment({ value, color }: Segment) {
  const backgroundColor = useColor(color);
  return value > 0 && <View style={{ flexGrow: value, backgroundColor }} />;
}

/** One bar divided in proportion to the values. Decorative: state the values in text beside it. */
export function SplitBar({ segments }: { segments: readonly Segment[] }) {
  return (
    <View aria-hidden style={styles.bar}>
      {segments.map((segment, index) => (
        <SplitBarSegment key={index} {...segment} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', gap: spacing.xxs, borderRadius: radii.pill, overflow: 'hidden' },
});
