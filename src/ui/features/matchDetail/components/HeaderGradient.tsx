import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import type { Team } from '@data/api/generated/types.gen';
import { getGradientColor, useTheme } from '@ui/shared/theme';

export function HeaderGradient({ homeTeam, awayTeam }: { homeTeam: Team; awayTeam: Team }) {
  const { colors, isDark } = useTheme();
  const id = useId();
  const gradients = [
    { id: `${id}home`, color: getGradientColor(homeTeam, colors.primary), centerX: '0%' },
    { id: `${id}away`, color: getGradientColor(awayTeam, colors.seriesAway), centerX: '100%' },
  ];
  return (
    <View
      aria-hidden
      style={[styles.background, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {gradients.map(gradient => (
            <RadialGradient key={gradient.id} id={gradient.id} cx={gradient.centerX} cy="40%" r="68%">
              <Stop offset={0} stopColor={gradient.color} stopOpacity={isDark ? 0.34 : 0.17} />
              <Stop offset={1} stopColor={gradient.color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {gradients.map(gradient => (
          <Rect key={gradient.id} width={100} height={100} fill={`url(#${gradient.id})`} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { ...StyleSheet.absoluteFill, borderBottomWidth: 1, pointerEvents: 'none' },
});
