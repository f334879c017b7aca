import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Backtest } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { LeagueFlag } from '@ui/shared/components/LeagueFlag';
import { ProgressBar } from '@ui/shared/components/ProgressBar';
import { TeamBadge } from '@ui/shared/components/TeamBadge';
import { formatPercent } from '@ui/shared/format/numbers';
import { COMPACT_FONT_SCALE, spacing } from '@ui/shared/theme';
import { CardSection } from './CardSection';

const SHOWN_GROUP_COUNT = 5;

export function TopGroupsCard({ backtest: { byLeague, byTeam } }: { backtest: Backtest }) {
  const { t } = useTranslation();
  const maxTriggerCount = Math.max(...byLeague.map(group => group.triggerCount));
  // An alert that repeats can fire more than once a match, which a percentage would misrepresent.
  const isPerMatch = byLeague.some(group => group.rate > 1);
  const describeMatches = (count: number) => t('backtests.groups.matches', { count });
  const describeGroup = (name: string, triggers: number, matchCount: number) =>
    t('backtests.groups.summary', { name, triggers, matches: describeMatches(matchCount) });

  return (
    <Card
      dense
      title={t('backtests.groups.leagues')}
      trailing={t(isPerMatch ? 'backtests.groups.leagueColumnsPerMatch' : 'backtests.groups.leagueColumns')}
    >
      {byLeague.slice(0, SHOWN_GROUP_COUNT).map(({ league, triggerCount, matchCount, rate }) => (
        <View
          key={league.id}
          accessible
          aria-label={describeGroup(league.name, triggerCount, matchCount)}
          style={styles.league}
        >
          <LeagueFlag country={league.country} size={18} />
          <View style={styles.leagueName}>
            <AppText variant="label" weight="medium" numberOfLines={1}>
              {league.name}
            </AppText>
            <AppText variant="micro" weight="regular" color="textMuted">
              {describeMatches(matchCount)}
            </AppText>
          </View>
          <ProgressBar progress={triggerCount / maxTriggerCount} height={6} style={styles.leagueBar} />
          <AppText variant="label" weight="bold" align="right" tabular style={styles.figure}>
            {triggerCount}
          </AppText>
          <AppText variant="caption" color="textMuted" align="right" tabular style={styles.figure}>
            {isPerMatch ? rate.toFixed(2) : formatPercent(rate)}
          </AppText>
        </View>
      ))}
      <CardSection title={t('backtests.groups.teams')} caption={t('backtests.groups.teamColumns')} />
      <View style={styles.teams}>
        {byTeam.slice(0, SHOWN_GROUP_COUNT).map(({ team, triggerCount, matchCount }) => (
          <View
            key={team.id}
            accessible
            aria-label={describeGroup(team.name, triggerCount, matchCount)}
            style={styles.team}
          >
            <TeamBadge team={team} size={30} />
            <AppText
              variant="subheading"
              weight="bold"
              align="center"
              tabular
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {triggerCount}
              <AppText
                variant="micro"
                weight="regular"
                color="textMuted"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {` ${t('backtests.groups.inMatches', { count: matchCount })}`}
              </AppText>
            </AppText>
            <AppText
              variant="micro"
              weight="regular"
              color="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {team.name}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  league: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  leagueName: { flex: 3 },
  leagueBar: { flex: 2 },
  figure: { minWidth: 32 },
  teams: { flexDirection: 'row', gap: spacing.xs },
  team: { flex: 1, alignItems: 'center', gap: spacing.xxs },
});
