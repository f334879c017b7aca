import { StyleSheet, View, type DimensionValue } from 'react-native';
import { Card } from '@ui/shared/components/Card';
import { Divider } from '@ui/shared/components/Divider';
import { Skeleton } from '@ui/shared/components/Skeleton';
import { radii, spacing, useIsNarrow } from '@ui/shared/theme';
import { MIN_SIDE_BY_SIDE_WIDTH } from './MatchRowLayouts';
import { PREDICTION_CHIP_WIDTH } from './PredictionChip';

const NAME_WIDTHS = ['65%', '80%', '55%'] as const;

interface TeamsProps {
  nameWidth: DimensionValue;
}

function SideBySideTeams({ nameWidth }: TeamsProps) {
  return (
    <>
      <View style={styles.homeName}>
        <Skeleton width={nameWidth} height={10} />
      </View>
      <Skeleton width={24} height={26} />
      <Skeleton width={32} height={14} />
      <Skeleton width={24} height={26} />
      <View style={styles.awayName}>
        <Skeleton width={nameWidth} height={10} />
      </View>
    </>
  );
}

function StackedTeams({ nameWidth }: TeamsProps) {
  return (
    <View style={styles.teams}>
      {['home', 'away'].map(side => (
        <View key={side} style={styles.team}>
          <Skeleton width={24} height={24} />
          <Skeleton width={nameWidth} height={10} />
        </View>
      ))}
    </View>
  );
}

function SkeletonLeague({ rowCount }: { rowCount: number }) {
  const isNarrow = useIsNarrow(MIN_SIDE_BY_SIDE_WIDTH);
  const Teams = isNarrow ? StackedTeams : SideBySideTeams;
  return (
    <Card padded={false}>
      <View style={styles.leagueHeader}>
        <Skeleton width={16} height={16} />
        <Skeleton width={120} height={10} />
      </View>
      {NAME_WIDTHS.slice(0, rowCount).map(nameWidth => (
        <View key={nameWidth}>
          <Divider />
          <View style={[styles.row, isNarrow && styles.stackedRow]}>
            <Skeleton width={34} height={24} radius={radii.pill} />
            <Teams nameWidth={nameWidth} />
            <Skeleton width={PREDICTION_CHIP_WIDTH} height={34} />
          </View>
        </View>
      ))}
    </Card>
  );
}

export function MatchListSkeleton() {
  return (
    <View style={styles.list}>
      <Skeleton width={56} height={14} style={styles.heading} />
      <SkeletonLeague rowCount={3} />
      <SkeletonLeague rowCount={2} />
      <Skeleton width={96} height={14} style={styles.heading} />
      <SkeletonLeague rowCount={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  heading: { marginTop: spacing.lg, marginBottom: spacing.xs, marginLeft: spacing.xs },
  leagueHeader: {
    height: 31,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  row: {
    height: 51,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  stackedRow: { height: 68 },
  teams: { flex: 1, gap: spacing.sm },
  team: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  homeName: { flex: 1, alignItems: 'flex-end' },
  awayName: { flex: 1 },
});
