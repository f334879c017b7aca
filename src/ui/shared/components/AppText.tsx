import { Text, type TextProps, type TextStyle } from 'react-native';
import { fonts, typography, useColor, type ColorValue } from '../theme';

const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorValue;
  weight?: keyof typeof fonts;
  align?: TextStyle['textAlign'];
  tabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  tabular,
  style,
  ...props
}: AppTextProps) {
  const resolvedColor = useColor(color);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: resolvedColor, textAlign: align },
        weight && { fontFamily: fonts[weight] },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
