import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { darkColors } from '../theme/colors';

/** The brand mark has the same colours in both themes. */
export function Logo({ size = 28 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={16} fill={darkColors.primary} />
      <G fill="none" stroke={darkColors.onPrimary} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M17.5 49.5V16.5h9a11.5 11.5 0 0 1 0 23h-9" strokeWidth={5.5} />
        <Path d="M43.4 14.8a21.5 21.5 0 0 1 0 26.4" strokeWidth={4.5} />
      </G>
      <Circle cx={27.3} cy={28} r={3.8} fill={darkColors.white} />
    </Svg>
  );
}
