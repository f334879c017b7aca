import { StyleSheet, View } from 'react-native';
import type { Match, TeamSide } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { CardMark } from '@ui/shared/components/CardMark';
import { TeamBadge } from '@ui/shared/components/TeamBadge';
import { formatTime } from '@ui/shared/format/dates';
import { countNameLines } from '@ui/shared/format/names';
import { COMPACT_FONT_SCALE, spacing } from '@ui/shared/theme';
import { hasKickedOff } from '../hooks/useMatchStatus';

function isMuted(match: Match, side: TeamSide): boolean {
  const goalDifference = (match.homeScore - match.awayScore) * (side === 'home' ? 1 : -1);
  return match.status === 'postponed' || (match.status === 'finished' && goalDifference < 0);
}

function TeamName({ match, side, isMirrored }: { match: Match; side: TeamSide; isMirrored?: boolean }) {
  const name = match[side];
  return (
    <View style={[styles.team, isMirrored && styles.mirrored]}>
      <TeamBadge team={match[`${side}Team`]} />
      <AppText
        variant="label"
        weight={isMuted(match, side) ? 'medium' : 'semibold'}
        color={isMuted(match, side) ? 'textMuted' : 'text'}
        align={isMirrored ? 'right' : 'left'}
        numberOfLines={countNameLines(name)}
        style={styles.name}
      >
        {name}
      </AppText>
      {Boolean(match[`${side}RedCards`]) && <CardMark color="redCard" />}
    </View>
  );
}

export function KickoffTime({ match }: { match: Match }) {
  const isPostponed = match.status === 'postponed';
  return (
    <AppText
      variant="label"
      color={isPostponed ? 'textMuted' : 'textSecondary'}
      tabular
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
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

/** Home and away on either side of the score. */
export function SideBySideTeams({ match }: { match: Match }) {
  return (
    <View style={styles.line}>
      <TeamName match={match} side="home" isMirrored />
      <View style={styles.score}>
        {hasKickedOff(match) ? (
          <>
            <Goals count={match.homeScore} />
            <AppText variant="heading" weight="regular" color="textMuted">
              –
            </AppText>
            <Goals count={match.awayScore} />
          </>
        ) : (
          <KickoffTime match={match} />
        )}
      </View>
      <TeamName match={match} side="away" />
    </View>
  );
}

/** Home above away, for narrow screens and large text. */
export function StackedTeams({ match }: { match: Match }) {
  return (['home', 'away'] as const).map(side => (
    <View key={side} style={[styles.line, styles.stackedLine]}>
      <TeamName match={match} side={side} />
      {hasKickedOff(match) && <Goals count={match[`${side}Score`]} />}
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  stackedLine: { gap: spacing.md, paddingLeft: spacing.sm, paddingRight: spacing.lg },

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
