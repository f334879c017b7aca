import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Match, MatchEvent, TeamSide } from '@data/api/generated/types.gen';
import { describeEvents } from '@domain/matchEvents';
import { hasKickedOff, useMatchStatus } from '@ui/features/matches';
import { AppText } from '@ui/shared/components/AppText';
import { Dot } from '@ui/shared/components/Dot';
import { Pulse } from '@ui/shared/components/Pulse';
import { Tag } from '@ui/shared/components/Tag';
import { TeamBadge } from '@ui/shared/components/TeamBadge';
import { formatDate, formatTime } from '@ui/shared/format/dates';
import { formatScore } from '@ui/shared/format/matchClock';
import { getLongestWordLength } from '@ui/shared/format/names';
import { durationsMs, radii, spacing, toneColors, useIsNarrow, useTheme } from '@ui/shared/theme';
import { ScorerList } from './ScorerList';

const CENTER_WIDTH = 96;
/**
 * A column beside the score fits one character of a name for this many points of window width.
 * Longer names go below the score, where each has half the width.
 */
const WINDOW_WIDTH_PER_CHARACTER = 31;

function formatHeadline(match: Match): string {
  return hasKickedOff(match) ? `${match.homeScore} – ${match.awayScore}` : formatTime(match.kickoff);
}

export function Scoreboard({ match, events }: { match: Match; events: readonly MatchEvent[] }) {
  const { t } = useTranslation();
  const goals = describeEvents(events, { home: match.homeScore, away: match.awayScore }).filter(
    event => event.type === 'goal',
  );
  const { halfTimeScore } = match;
  const hasLongName = useIsNarrow(
    getLongestWordLength(`${match.home} ${match.away}`) * WINDOW_WIDTH_PER_CHARACTER,
  );
  const renderName = (side: TeamSide) => (
    <AppText variant="subheading" align="center" numberOfLines={3} style={styles.teamName}>
      {match[side]}
    </AppText>
  );
  const renderScorers = (side: TeamSide) => (
    <ScorerList teamName={match[side]} goals={goals.filter(goal => goal.side === side)} />
  );
  const renderColumn = (side: TeamSide) => (
    <View style={styles.column}>
      <TeamBadge team={match[`${side}Team`]} size={54} />
      {!hasLongName && renderName(side)}
    </View>
  );

  return (
    <View style={styles.scoreboard}>
      <View style={styles.row}>
        {renderColumn('home')}
        <View accessible style={styles.center}>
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
            <AppText variant="caption" color="textSecondary">
              {t('matchDetail.halfTimeScore', { score: formatScore(halfTimeScore.home, halfTimeScore.away) })}
            </AppText>
          )}
        </View>
        {renderColumn('away')}
      </View>
      {hasLongName && <HalfWidthRow renderSide={renderName} />}
      <HalfWidthRow renderSide={renderScorers} />
    </View>
  );
}

/** Centres each side's content below its badge. Wider content extends towards the middle. */
function HalfWidthRow({ renderSide }: { renderSide: (side: TeamSide) => ReactNode }) {
  const columnWidth = (useWindowDimensions().width - CENTER_WIDTH) / 2 - spacing.lg - spacing.xs;
  return (
    <View style={styles.row}>
      {(['home', 'away'] as const).map(side => (
        <View key={side} style={[styles.half, side === 'away' && styles.awayHalf]}>
          <View style={[styles.halfContent, { minWidth: columnWidth }]}>{renderSide(side)}</View>
        </View>
      ))}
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
      <AppText variant="caption" weight="bold" color="onPrimary" tabular>
        {label}
      </AppText>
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
  half: { flex: 1, alignItems: 'flex-start' },
  awayHalf: { alignItems: 'flex-end' },
  halfContent: { maxWidth: '100%', alignItems: 'center' },
  scoreboard: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingTop: spacing.xxs },
  center: {
    minWidth: CENTER_WIDTH,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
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
  teamName: { maxWidth: '100%', marginTop: spacing.sm },
  compact: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  compactCenter: { alignItems: 'center' },
});
