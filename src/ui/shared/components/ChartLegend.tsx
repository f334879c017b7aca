import { StyleSheet, View } from 'react-native';
import { spacing, type ColorValue } from '../theme';
import { AppText } from './AppText';
import { Dot } from './Dot';

export function ChartLegend({ items }: { items: readonly { label: string; color: ColorValue }[] }) {
  return (
    <View style={styles.legend}>
      {items.map(({ label, color }, index) => (
        <View key={index} style={styles.item}>
          <Dot color={color} size={8} />
          <AppText variant="micro" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
