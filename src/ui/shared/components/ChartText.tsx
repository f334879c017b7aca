import { Text, type TextProps } from 'react-native-svg';
import { fonts, typography, useFontScale, useTheme } from '../theme';

/** A label inside an Svg. Unlike other text, SVG text does not follow the system text size by itself. */
export function ChartText(props: TextProps) {
  const { colors } = useTheme();
  const fontSize = typography.micro.fontSize * useFontScale();
  return <Text fontSize={fontSize} fontFamily={fonts.medium} fill={colors.textMuted} {...props} />;
}
