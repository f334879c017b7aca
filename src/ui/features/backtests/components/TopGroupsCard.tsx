import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Backtest } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { LeagueFlag } from '@ui/shared/components/LeagueFlag';
import { RankingRow } from '@ui/shared/components/RankingRow';
import { TeamBadge } from '@ui/shared/components/TeamBadge';
import { formatPercent } from '@ui/shared/format/numbers';
import { spacing, useFontScale, useIsNarrow } from '@ui/shared/theme';
import { CardSection } from './CardSection';

const SHOWN_GROUP_COUNT = 5;
const MIN_FIGURE_WIDTH = 32;
/** Below this window width, divided by the font scale, the teams are listed like the leagues. */
const MIN_TEAM_COLUMNS_WIDTH = 360;

export function TopGroupsCard({ backtest: { byLeague, byTeam } }: { backtest: Backtest }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow(MIN_TEAM_COLUMNS_WIDTH);
  const maxTriggerCount = Math.max(...byLeague.map(group => group.triggerCount));
  const figureStyle = { minWidth: MIN_FIGURE_WIDTH * useFontScale() };
  const teams = byTeam.slice(0, SHOWN_GROUP_COUNT);
  const maxTeamTriggerCount = Math.max(...teams.map(group => group.triggerCount));
  // An alert that repeats can fire more than once a match, which a percentage would misrepresent.
  const isPerMatch = byLeague.some(group => group.rate > 1);
  const describeMatches = (count: number) => t('backtests.groups.matches', { count });
  const describeGroup = (name: string, triggers: number, matchCount: number) =>
    t('backtests.groups.summary', { name, triggers, matches: describeMatches(matchCount) });

  return (
    <Card
      title={t('backtests.groups.leagues')}
      trailing={t(isPerMatch ? 'backtests.groups.leagueColumnsPerMatch' : 'backtests.groups.leagueColumns')}
    >
      {byLeague.slice(0, SHOWN_GROUP_COUNT).map(({ league, triggerCount, matchCount, rate }) => (
        <RankingRow
          key={league.id}
          label={describeGroup(league.name, triggerCount, matchCount)}
          leading={<LeagueFlag country={league.country} size={18} />}
          name={league.name}
          note={describeMatches(matchCount)}
          progress={triggerCount / maxTriggerCount}
        >
          <AppText variant="label" weight="bold" align="right" tabular style={figureStyle}>
            {triggerCount}
          </AppText>
          <AppText variant="caption" color="textMuted" align="right" tabular style={figureStyle}>
            {isPerMatch ? rate.toFixed(2) : formatPercent(rate)}
          </AppText>
        </RankingRow>
      ))}
      <CardSection title={t('backtests.groups.teams')} caption={t('backtests.groups.teamColumns')} />
      {isNarrow ? (
        teams.map(({ team, triggerCount, matchCount }) => (
          <RankingRow
            key={team.id}
            label={describeGroup(team.name, triggerCount, matchCount)}
            leading={<TeamBadge team={team} />}
            name={team.name}
            note={describeMatches(matchCount)}
            progress={triggerCount / maxTeamTriggerCount}
          >
            <AppText variant="label" weight="bold" align="right" tabular style={figureStyle}>
              {triggerCount}
            </AppText>
          </RankingRow>
        ))
      ) : (
        <View style={styles.teams}>
          {teams.map(({ team, triggerCount, matchCount }) => (
            <View
              key={team.id}
              accessible
              aria-label={describeGroup(team.name, triggerCount, matchCount)}
              style={styles.team}
            >
              <TeamBadge team={team} size={30} />
              <AppText variant="subheading" weight="bold" align="center" tabular>
                {triggerCount}
                <AppText variant="micro" weight="regular" color="textMuted">
                  {` ${t('backtests.groups.inMatches', { count: matchCount })}`}
                </AppText>
              </AppText>
              <AppText variant="micro" weight="regular" color="textMuted" numberOfLines={1}>
                {team.name}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  teams: { flexDirection: 'row', gap: spacing.xs },
  team: { flex: 1, alignItems: 'center', gap: spacing.xxs },
});
