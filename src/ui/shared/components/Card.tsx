import { type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, useTheme, type ColorName } from '../theme';
import { AppText } from './AppText';
import { HeaderRow } from './HeaderRow';
import { SurfaceContext } from './SurfaceContext';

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
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, title, trailing, tone = 'surface', padded = true, style }: CardProps) {
  const { colors } = useTheme();
  const { background, border } = cardColors[tone];
  const colorStyle = { backgroundColor: colors[background], borderColor: colors[border] };
  return (
    <View style={[styles.card, padded && styles.padded, colorStyle, style]}>
      <SurfaceContext value>
        {title !== undefined && <CardTitle title={title} trailing={trailing} />}
        {children}
      </SurfaceContext>
    </View>
  );
}

export function CardTitle({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <HeaderRow trailing={trailing}>
      <AppText variant="subheading" role="heading" style={styles.title}>
        {title}
      </AppText>
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: spacing.xl - 1, gap: spacing.lg },
  title: { flexShrink: 1 },
});
