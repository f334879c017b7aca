import { use } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { fonts, FontScaleLimit, getFontScaleLimit, typography, useColor, type ColorValue } from '../theme';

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
  maxFontSizeMultiplier,
  style,
  ...props
}: AppTextProps) {
  const resolvedColor = useColor(color);
  const fontScaleLimit = Math.min(
    use(FontScaleLimit),
    maxFontSizeMultiplier ?? getFontScaleLimit(typography[variant].fontSize),
  );
  return (
    <Text
      maxFontSizeMultiplier={fontScaleLimit}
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
