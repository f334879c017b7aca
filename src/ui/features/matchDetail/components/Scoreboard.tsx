import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Match, MatchEvent, Team, TeamSide } from '@data/api/generated/types.gen';
import { describeEvents, type DescribedEvent } from '@domain/matchEvents';
import { hasKickedOff, useMatchStatus } from '@ui/features/matches';
import { AppText } from '@ui/shared/components/AppText';
import { Dot } from '@ui/shared/components/Dot';
import { Icon } from '@ui/shared/components/Icon';
import { Pulse } from '@ui/shared/components/Pulse';
import { Tag } from '@ui/shared/components/Tag';
import { TeamBadge } from '@ui/shared/components/TeamBadge';
import { formatDate, formatTime } from '@ui/shared/format/dates';
import { formatMinute, formatScore } from '@ui/shared/format/matchClock';
import { getLongestWordLength } from '@ui/shared/format/names';
import { COMPACT_FONT_SCALE, durationsMs, radii, spacing, toneColors, useTheme } from '@ui/shared/theme';

const MAX_SCORER_LINE_COUNT = 3;
/**
 * A column beside the score holds about one character of a name for this many points of window width.
 * Longer names go below the score, where each has half the width.
 */
const WINDOW_WIDTH_PER_CHARACTER = 31;
const LEADING_INITIAL_PATTERN = /^\S\. /;

function formatHeadline(match: Match): string {
  return hasKickedOff(match) ? `${match.homeScore} – ${match.awayScore}` : formatTime(match.kickoff);
}

export function Scoreboard({ match, events }: { match: Match; events: readonly MatchEvent[] }) {
  const { t } = useTranslation();
  const goals = describeEvents(events, { home: match.homeScore, away: match.awayScore }).filter(
    event => event.type === 'goal',
  );
  const { halfTimeScore } = match;
  const { width, fontScale } = useWindowDimensions();
  const columnLength = width / Math.min(fontScale, COMPACT_FONT_SCALE) / WINDOW_WIDTH_PER_CHARACTER;
  const hasLongName = [match.home, match.away].some(name => getLongestWordLength(name) > columnLength);
  const renderDetails = (side: TeamSide) => (
    <TeamDetails team={match[`${side}Team`]} goals={goals.filter(goal => goal.side === side)} />
  );
  const renderColumn = (side: TeamSide) => (
    <View style={styles.column}>
      <TeamBadge team={match[`${side}Team`]} size={54} />
      {!hasLongName && renderDetails(side)}
    </View>
  );

  return (
    <View style={styles.scoreboard}>
      <View style={styles.row}>
        {renderColumn('home')}
        <View accessible style={[styles.center, !hasLongName && styles.tallCenter]}>
          <AppText
            variant={hasKickedOff(match) ? 'display' : 'title'}
            color={match.status === 'postponed' ? 'textMuted' : 'text'}
            tabular
            allowFontScaling={false}
            style={match.status === 'postponed' && styles.cancelled}
          >
            {formatHeadline(match)}
          </AppText>
          <StatusBadge match={match} />
          {halfTimeScore && match.status !== 'ht' && (
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {t('matchDetail.halfTimeScore', { score: formatScore(halfTimeScore.home, halfTimeScore.away) })}
            </AppText>
          )}
        </View>
        {renderColumn('away')}
      </View>
      {hasLongName && (
        <View style={styles.row}>
          <View style={styles.column}>{renderDetails('home')}</View>
          <View style={styles.column}>{renderDetails('away')}</View>
        </View>
      )}
    </View>
  );
}

function StatusBadge({ match }: { match: Match }) {
  const { colors } = useTheme();
  const { label, spokenLabel, tone } = useMatchStatus(match);
  if (match.status === 'scheduled') return <Tag label={formatDate(match.kickoff, 'shortWithWeekday')} />;
  if (tone !== 'primary') return <Tag label={match.group === 'live' ? label : spokenLabel} tone={tone} />;
  return (
    <View style={[styles.livePill, { backgroundColor: colors.primary }]}>
      <Pulse periodMs={durationsMs.pulse}>
        <Dot color="onPrimary" size={6} />
      </Pulse>
      <AppText
        variant="caption"
        weight="bold"
        color="onPrimary"
        tabular
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

function TeamDetails({ team, goals }: { team: Team; goals: DescribedEvent[] }) {
  const { t } = useTranslation();
  const shownGoals = goals.length > MAX_SCORER_LINE_COUNT ? goals.slice(0, MAX_SCORER_LINE_COUNT - 1) : goals;
  const textProps = {
    variant: 'caption',
    color: 'textSecondary',
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  } as const;
  return (
    <View accessible style={styles.team}>
      <AppText
        variant="subheading"
        align="center"
        numberOfLines={3}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.teamName}
      >
        {team.name}
      </AppText>
      {shownGoals.map(({ kind, subject, minute, addedMinute }, index) => (
        <View key={index} style={styles.scorer}>
          <Icon name="soccer" size={12} />
          <AppText {...textProps} numberOfLines={1} style={styles.scorerName}>
            {subject.replace(LEADING_INITIAL_PATTERN, '')}
          </AppText>
          <AppText {...textProps} style={styles.scorerMinute}>
            {formatMinute(minute, addedMinute)}
            {(kind === 'penaltyGoal' || kind === 'ownGoal') && t(`matchDetail.scorerMarks.${kind}`)}
          </AppText>
        </View>
      ))}
      {shownGoals.length < goals.length && (
        <AppText {...textProps}>
          {t('matchDetail.moreScorers', { count: goals.length - shownGoals.length })}
        </AppText>
      )}
    </View>
  );
}

export function CompactScoreboard({ match }: { match: Match }) {
  const { label, tone } = useMatchStatus(match);
  return (
    <View style={styles.compact}>
      <TeamBadge team={match.homeTeam} size={32} />
      <View style={styles.compactCenter}>
        <AppText variant="figure" tabular allowFontScaling={false}>
          {formatHeadline(match)}
        </AppText>
        <AppText variant="micro" weight="bold" color={toneColors[tone].foreground} allowFontScaling={false}>
          {label || formatDate(match.kickoff)}
        </AppText>
      </View>
      <TeamBadge team={match.awayTeam} size={32} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  column: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  tallCenter: { minHeight: 104 },
  scoreboard: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxs,
  },
  center: {
    minWidth: 96,
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
  },
  cancelled: { textDecorationLine: 'line-through' },
  livePill: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  team: { maxWidth: '100%', alignItems: 'center', gap: spacing.xxs },
  teamName: { maxWidth: '100%', marginTop: spacing.sm },
  scorer: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  scorerMinute: { flexShrink: 0 },
  scorerName: { flexShrink: 1 },
  compact: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  compactCenter: { alignItems: 'center' },
});
