import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Standing } from '@data/api/generated/types.gen';
import { TEAM_METRICS, type TeamMetric } from '@domain/leagues';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { RankingRow } from '@ui/shared/components/RankingRow';
import { SegmentedControl } from '@ui/shared/components/SegmentedControl';
import { TeamBadge } from '@ui/shared/components/TeamBadge';
import { TextLink } from '@ui/shared/components/TextLink';
import { spacing } from '@ui/shared/theme';

const COLLAPSED_ROW_COUNT = 3;

function rankByMetric(standings: Standing[], metric: TeamMetric) {
  return standings
    .flatMap(({ team, played, metrics }) => (metrics[metric] ? { team, played, ...metrics[metric] } : []))
    .sort((first, second) => second.perMatch - first.perMatch);
}

export function TeamMetricsCard({ standings }: { standings: Standing[] }) {
  const { t } = useTranslation();
  const [metric, setMetric] = useState<TeamMetric>('goals');
  const [isExpanded, setIsExpanded] = useState(false);
  const knownMetrics = TEAM_METRICS.filter(name => standings.some(({ metrics }) => metrics[name]));
  if (knownMetrics.length === 0) return null;

  const rows = rankByMetric(standings, metric);
  const maxValue = Math.max(...rows.map(({ perMatch }) => perMatch));
  return (
    <Card title={t('leagues.metrics.title')} trailing={t('leagues.metrics.unit')}>
      <SegmentedControl
        label={t('leagues.metrics.title')}
        options={knownMetrics.map(value => ({ value, label: t(`leagues.metrics.${value}`) }))}
        value={metric}
        onChange={setMetric}
      />
      <View style={styles.rows}>
        {(isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)).map(
          ({ team, played, perMatch, matchCount }) => (
            <RankingRow
              key={team.id}
              leading={<TeamBadge team={team} size={22} />}
              name={team.name}
              note={matchCount < played ? t('leagues.metrics.sample', { count: matchCount }) : undefined}
              progress={perMatch / maxValue}
            >
              <AppText weight="bold" align="right" tabular style={styles.value}>
                {perMatch.toFixed(1)}
              </AppText>
            </RankingRow>
          ),
        )}
      </View>
      {rows.length > COLLAPSED_ROW_COUNT && (
        <TextLink
          label={t(isExpanded ? 'leagues.metrics.collapse' : 'leagues.metrics.expand')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.link}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  value: { minWidth: 34 },
  link: { alignSelf: 'flex-end', marginVertical: -spacing.lg },
});
