import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { radii, useTheme } from '../theme';
import { countryFlags } from './countryFlags';
import { Icon } from './Icon';

export function LeagueFlag({ country, size = 16 }: { country: string | null | undefined; size?: number }) {
  const { colors } = useTheme();
  const svgMarkup = countryFlags.get(country?.toLowerCase() ?? '');
  if (!svgMarkup) return <Icon name="earth" size={size} color="textMuted" />;
  return (
    <View aria-hidden style={[styles.flag, { width: size, height: size }]}>
      <SvgXml xml={svgMarkup} width={size} height={size} />
      <View style={[styles.ring, { borderColor: colors.text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  flag: { borderRadius: radii.pill, overflow: 'hidden' },
  // Keeps the edge of a white flag visible on a white card.
  ring: { ...StyleSheet.absoluteFill, borderRadius: radii.pill, borderWidth: 1, opacity: 0.24 },
});
