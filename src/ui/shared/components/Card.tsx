import { use, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { DENSE_FONT_SCALE, FontScaleLimit, radii, spacing, useTheme, type ColorName } from '../theme';
import { AppText } from './AppText';
import { SurfaceContext } from './SurfaceContext';
import { TrailingContent } from './TrailingContent';

const cardColors = {
  surface: { background: 'surface', border: 'border' },
  inset: { background: 'background', border: 'background' },
  primary: { background: 'primaryTint', border: 'primaryTint' },
  guru: { background: 'guruTint', border: 'guruTint' },
  warning: { background: 'warningTint', border: 'warningBorder' },
} satisfies Record<string, { background: ColorName; border: ColorName }>;

interface CardProps {
  children?: ReactNode;
  title?: string;
  trailing?: ReactNode;
  tone?: keyof typeof cardColors;
  /** A padded card also puts 12 pt between its children. */
  padded?: boolean;
  /** For content in columns, whose text must grow less with the system text size. */
  dense?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  title,
  trailing,
  tone = 'surface',
  padded = true,
  dense,
  style,
}: CardProps) {
  const { colors } = useTheme();
  const outerFontScaleLimit = use(FontScaleLimit);
  const { background, border } = cardColors[tone];
  const colorStyle = { backgroundColor: colors[background], borderColor: colors[border] };
  return (
    <View style={[styles.card, padded && styles.padded, colorStyle, style]}>
      <SurfaceContext value>
        <FontScaleLimit value={dense ? DENSE_FONT_SCALE : outerFontScaleLimit}>
          {title !== undefined && (
            <View style={styles.header}>
              <AppText variant="subheading" role="heading" style={styles.title}>
                {title}
              </AppText>
              <TrailingContent>{trailing}</TrailingContent>
            </View>
          )}
          {children}
        </FontScaleLimit>
      </SurfaceContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: spacing.xl - 1, gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  title: { flexShrink: 1 },
});
