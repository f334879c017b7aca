import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import { radii, useTheme } from '../theme';
import { Card } from './Card';
import { Pulse } from './Pulse';

const SHIMMER_PERIOD_MS = 1200;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width, height = 12, radius = radii.small, style }: SkeletonProps) {
  const { colors } = useTheme();
  const shape = { width, height, borderRadius: radius, backgroundColor: colors.border };
  return <Pulse periodMs={SHIMMER_PERIOD_MS} style={[shape, style]} />;
}

/** A card with a title and `rowCount` rows, for content that needs no skeleton of its own shape. */
export function SkeletonCard({ rowCount = 3, rowHeight = 20 }: { rowCount?: number; rowHeight?: number }) {
  return (
    <Card>
      <Skeleton width="40%" height={16} />
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={rowHeight} />
      ))}
    </Card>
  );
}
