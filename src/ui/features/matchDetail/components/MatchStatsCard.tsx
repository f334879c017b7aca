import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MatchStats, Metric } from '@data/api/generated/types.gen';
import { Card } from '@ui/shared/components/Card';
import { SplitBar } from '@ui/shared/components/SplitBar';
import { StatBar, StatValues } from '@ui/shared/components/StatBar';
import { spacing, useSeriesColors } from '@ui/shared/theme';

/** The rows in display order, each with the alert metrics that read it. */
const STAT_ROWS = [
  { name: 'possession', metrics: ['possession'] },
  { name: 'pressure', metrics: ['pressure'] },
  { name: 'shotsOn', metrics: ['shotsOn', 'shots'] },
  { name: 'shotsOff', metrics: ['shots'] },
  { name: 'corners', metrics: ['corners'] },
  { name: 'attacks', metrics: ['attacks'] },
  { name: 'dangerousAttacks', metrics: ['dangerousAttacks'] },
  { name: 'saves', metrics: ['saves'] },
  { name: 'fouls', metrics: ['fouls'] },
  { name: 'yellow', metrics: ['cards'] },
  { name: 'red', metrics: ['cards', 'redCards'] },
] as const;

const MAX_PRESSURE = 100;

/** Leaves out unknown stats, and red cards while there are none. */
export function listKnownStats(stats: MatchStats) {
  return STAT_ROWS.flatMap(row => {
    const home = stats.home[row.name];
    const away = stats.away[row.name];
    if (home === null || away === null || (row.name === 'red' && home + away === 0)) return [];
    return [{ ...row, home, away }];
  });
}

export function MatchStatsCard({
  stats,
  matchedMetrics,
}: {
  stats: MatchStats;
  matchedMetrics: readonly Metric[];
}) {
  const { t } = useTranslation();
  const colors = useSeriesColors(stats.match.homeTeam.primaryColor, stats.match.awayTeam.primaryColor);
  const rows = listKnownStats(stats);
  if (rows.length === 0) return null;
  return (
    <Card title={t('matchDetail.stats.title')}>
      {rows.map(({ name, metrics, home, away }) => {
        const highlighted = metrics.some(metric => matchedMetrics.includes(metric));
        const values = { label: t(`matchDetail.stats.${name}`), home, away, highlighted };
        if (name !== 'possession') {
          return (
            <StatBar
              key={name}
              {...values}
              colors={colors}
              max={name === 'pressure' ? MAX_PRESSURE : undefined}
            />
          );
        }
        return (
          <View key={name} style={styles.possession}>
            <StatValues {...values} variant="heading" formatValue={value => `${value}%`} />
            <SplitBar
              segments={[
                { value: home, color: colors.home },
                { value: away, color: colors.away },
              ]}
            />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ possession: { gap: spacing.xs } });
