import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';

interface ChartMarkerProps {
  icon: IconName;
  color?: ColorName;
  size: number;
  /** The position of the marker's centre. */
  x: number;
  top?: number;
}

/** An icon over a chart on a card. It is opaque, so that markers a minute apart stay legible. */
export function ChartMarker({ icon, color = 'text', size, x, top = 0 }: ChartMarkerProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.marker, { top, left: x - size / 2, backgroundColor: colors.surface }]}>
      <Icon name={icon} size={size} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ marker: { position: 'absolute', borderRadius: radii.pill } });
