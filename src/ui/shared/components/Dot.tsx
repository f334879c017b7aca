import { View } from 'react-native';
import { radii, useColor, type ColorValue } from '../theme';

export function Dot({ color = 'primaryText', size = 7 }: { color?: ColorValue; size?: number }) {
  return (
    <View style={{ width: size, height: size, borderRadius: radii.pill, backgroundColor: useColor(color) }} />
  );
}
