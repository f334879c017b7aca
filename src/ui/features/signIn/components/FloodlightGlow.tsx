import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@ui/shared/theme';
import { darkColors } from '@ui/shared/theme/colors';

/** Drawn behind the status bar and the top of the screen, in the logo's green. */
export function FloodlightGlow() {
  const { isDark } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="30%" r="70%">
            <Stop offset={0} stopColor={darkColors.primary} stopOpacity={isDark ? 0.28 : 0.2} />
            <Stop offset={1} stopColor={darkColors.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: '62%', pointerEvents: 'none' },
});
