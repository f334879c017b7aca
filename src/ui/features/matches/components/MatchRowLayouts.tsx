import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Match, TeamSide } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { CardMark } from '@ui/shared/components/CardMark';
import { TeamBadge } from '@ui/shared/components/TeamBadge';
import { formatTime } from '@ui/shared/format/dates';
import { countNameLines, getLongestWordLength } from '@ui/shared/format/names';
import { spacing } from '@ui/shared/theme';
import { hasKickedOff } from '../hooks/useMatchStatus';
import { PREDICTION_CHIP_WIDTH } from './PredictionChip';

/** Below this window width, divided by the font scale, two team names do not fit on one line. */
export const MIN_SIDE_BY_SIDE_WIDTH = 350;
/** A longer word fits beside the score only in smaller type. */
const MAX_SIDE_BY_SIDE_WORD_LENGTH = 9;

interface LayoutProps {
  match: Match;
  /** The minute or FT pill. */
  status: ReactNode;
  /** The prediction chip, or the tag that replaces it. */
  trailing: ReactNode;
}

function isMuted(match: Match, side: TeamSide): boolean {
  const goalDifference = (match.homeScore - match.awayScore) * (side === 'home' ? 1 : -1);
  return match.status === 'postponed' || (match.status === 'finished' && goalDifference < 0);
}

interface TeamNameProps {
  match: Match;
  side: TeamSide;
  isBesideScore?: boolean;
}

function TeamName({ match, side, isBesideScore }: TeamNameProps) {
  const name = match[side];
  const isMirrored = isBesideScore && side === 'home';
  return (
    <View style={[styles.team, isMirrored && styles.mirrored]}>
      <TeamBadge team={match[`${side}Team`]} />
      <AppText
        variant={
          isBesideScore && getLongestWordLength(name) > MAX_SIDE_BY_SIDE_WORD_LENGTH ? 'caption' : 'label'
        }
        weight={isMuted(match, side) ? 'medium' : 'semibold'}
        color={isMuted(match, side) ? 'textMuted' : 'text'}
        align={isMirrored ? 'right' : 'left'}
        numberOfLines={isBesideScore ? countNameLines(name) : 3}
        style={styles.name}
      >
        {name}
      </AppText>
      {Boolean(match[`${side}RedCards`]) && <CardMark color="redCard" />}
    </View>
  );
}

function KickoffTime({ match }: { match: Match }) {
  const isPostponed = match.status === 'postponed';
  return (
    <AppText
      variant="label"
      color={isPostponed ? 'textMuted' : 'textSecondary'}
      tabular
      style={isPostponed && styles.cancelled}
    >
      {formatTime(match.kickoff)}
    </AppText>
  );
}

function Goals({ count }: { count: number }) {
  return (
    <AppText variant="heading" tabular>
      {count}
    </AppText>
  );
}

function Score({ match }: { match: Match }) {
  if (!hasKickedOff(match)) return <KickoffTime match={match} />;
  return (
    <>
      <Goals count={match.homeScore} />
      <AppText variant="heading" weight="regular" color="textMuted">
        –
      </AppText>
      <Goals count={match.awayScore} />
    </>
  );
}

function StackedTeams({ match }: { match: Match }) {
  return (['home', 'away'] as const).map(side => (
    <View key={side} style={[styles.line, styles.spaced]}>
      <TeamName match={match} side={side} />
      {hasKickedOff(match) && <Goals count={match[`${side}Score`]} />}
    </View>
  ));
}

/** Home and away on either side of the score, which stays centred whatever `trailing` is. */
export function SideBySideLayout({ match, status, trailing }: LayoutProps) {
  return (
    <View style={styles.line}>
      <View style={styles.half}>
        <View style={styles.status}>{status}</View>
        <TeamName match={match} side="home" isBesideScore />
      </View>
      <View style={styles.score}>
        <Score match={match} />
      </View>
      <View style={styles.half}>
        <TeamName match={match} side="away" isBesideScore />
        {trailing}
      </View>
    </View>
  );
}

/** Home above away, between the status and `trailing`. */
export function StackedLayout({ match, status, trailing }: LayoutProps) {
  return (
    <View style={[styles.line, styles.spaced]}>
      <View style={styles.status}>{hasKickedOff(match) ? status : <KickoffTime match={match} />}</View>
      <View style={styles.teams}>
        <StackedTeams match={match} />
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

/** The status and `trailing` on one line, then a full line for each team. */
export function LargeTextLayout({ match, status, trailing }: LayoutProps) {
  return (
    <View style={styles.lines}>
      <View style={[styles.line, styles.spaced]}>
        <View style={styles.half}>{hasKickedOff(match) ? status : <KickoffTime match={match} />}</View>
        {trailing}
      </View>
      <StackedTeams match={match} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  spaced: { gap: spacing.md },
  lines: { gap: spacing.xs, padding: spacing.xxs },
  half: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  status: { minWidth: 38, alignItems: 'flex-start' },
  teams: { flex: 1, gap: spacing.xxs },
  trailing: { minWidth: PREDICTION_CHIP_WIDTH },

  team: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 1 },
  mirrored: { flexDirection: 'row-reverse' },
  name: { minWidth: 0, flexShrink: 1, letterSpacing: -0.1 },
  score: {
    minWidth: 50,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
  },
  cancelled: { textDecorationLine: 'line-through' },
});
