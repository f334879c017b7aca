import { View } from 'react-native';
import { useTheme } from '../theme';

/** A referee's card. */
export function CardMark({ color, width = 7 }: { color: 'redCard' | 'yellowCard'; width?: number }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height: Math.round(width * 1.4),
        borderRadius: width / 5,
        backgroundColor: colors[color],
      }}
    />
  );
}
