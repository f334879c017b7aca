import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../theme';
import { ProgressBar } from './ProgressBar';

const MAX_SEGMENT_COUNT = 10;
const HEIGHT = 5;

/** Decorative: state "<used> of <limit>" in text beside it. */
export function QuotaMeter({ used, limit }: { used: number; limit: number }) {
  const { colors } = useTheme();
  if (limit > MAX_SEGMENT_COUNT)
    return <ProgressBar progress={used / limit} height={HEIGHT} trackColor="track" />;
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: limit }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: index < used ? colors.primary : colors.track }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: HEIGHT, borderRadius: radii.pill },
});
