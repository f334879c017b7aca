import { StyleSheet, View } from 'react-native';
import { radii, toneColors, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ icon, tone = 'neutral', size = 36, round }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  const shape = { width: size, height: size, borderRadius: round ? radii.pill : radii.tile };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={Math.round(size * 0.56)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
