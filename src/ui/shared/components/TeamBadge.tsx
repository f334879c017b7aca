import { StyleSheet } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { fonts, getReadableColor, useTheme } from '../theme';

const SHIELD_PATH = 'M16 1 30 4.6V17c0 8.2-5.6 14.4-14 18C7.6 31.4 2 25.2 2 17V4.6Z';
const CHEVRON_PATH = 'M2.7 21.6 16 26.4l13.3-4.8a16 16 0 0 1-2.6 5.3L16 31 5.3 26.9a16 16 0 0 1-2.6-5.3Z';
const WIDE_LETTER_PATTERN = /W|M.*M/;

interface TeamBadgeProps {
  team: { code: string; primaryColor: string; secondaryColor: string };
  /** The width; the height is 9/8 of it. */
  size?: number;
}

/** Decorative: the team's name is given beside it or in its control's label. */
export function TeamBadge({ team, size = 24 }: TeamBadgeProps) {
  const { colors } = useTheme();
  const codeColor = getReadableColor(team.primaryColor, colors);
  const isWideCode = team.code.length > 3 || WIDE_LETTER_PATTERN.test(team.code);
  return (
    <Svg width={size} height={(size * 36) / 32} viewBox="0 0 32 36" aria-hidden style={styles.badge}>
      <Path d={SHIELD_PATH} fill={team.primaryColor} />
      <Path d={CHEVRON_PATH} fill={team.secondaryColor} />
      <Path d={SHIELD_PATH} fill="none" stroke={colors.text} strokeOpacity={0.26} strokeLinejoin="round" />
      <Text
        x={16}
        y={18}
        textAnchor="middle"
        fontFamily={fonts.bold}
        fontSize={isWideCode ? 8.5 : 10}
        fill={codeColor}
      >
        {team.code}
      </Text>
    </Svg>
  );
}

const styles = StyleSheet.create({ badge: { flexShrink: 0 } });
