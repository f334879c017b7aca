import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Match, MatchStats } from '@data/api/generated/types.gen';
import { HALF_TIME_MINUTE } from '@domain/matchAxis';
import { describeEvents, type DescribedEvent } from '@domain/matchEvents';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { CardMark } from '@ui/shared/components/CardMark';
import { Icon } from '@ui/shared/components/Icon';
import { Tag } from '@ui/shared/components/Tag';
import { formatMinute, formatScore } from '@ui/shared/format/matchClock';
import { COMPACT_FONT_SCALE, radii, spacing, useStyles, type Theme } from '@ui/shared/theme';

export function TimelineCard({ stats: { match, events } }: { stats: MatchStats }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  if (events.length === 0) return null;

  const { halfTimeScore, homeScore, awayScore } = match;
  const latestFirst = describeEvents(events, { home: homeScore, away: awayScore }).reverse();
  const renderRows = (periodEvents: DescribedEvent[]) =>
    periodEvents.map((event, index) => <TimelineRow key={index} event={event} match={match} />);
  return (
    <Card dense title={t('matchDetail.timeline.title')} trailing={t('matchDetail.timeline.order')}>
      <View style={styles.timeline}>
        <View style={styles.centerLine} />
        {match.status === 'finished' && (
          <Tag
            label={t('matchDetail.timeline.fullTime', { score: formatScore(homeScore, awayScore) })}
            style={styles.periodTag}
          />
        )}
        {renderRows(latestFirst.filter(event => event.minute > HALF_TIME_MINUTE))}
        {halfTimeScore && (
          <Tag
            label={t('matchDetail.timeline.halfTime', {
              score: formatScore(halfTimeScore.home, halfTimeScore.away),
            })}
            style={styles.periodTag}
          />
        )}
        {renderRows(latestFirst.filter(event => event.minute <= HALF_TIME_MINUTE))}
      </View>
    </Card>
  );
}

function TimelineRow({ event, match }: { event: DescribedEvent; match: Match }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { kind, subject, replacedPlayer, scoreAfter } = event;
  const isHome = event.side === 'home';
  const isGoal = event.type === 'goal';
  const minute = formatMinute(event.minute, event.addedMinute);
  const teamName = match[event.side];
  const title = [subject || teamName, scoreAfter && formatScore(scoreAfter.home, scoreAfter.away)]
    .filter(Boolean)
    .join(' ');
  const note = replacedPlayer
    ? t('matchDetail.timeline.replaced', { player: replacedPlayer })
    : t(`matchDetail.timeline.kinds.${kind}`);
  const align = isHome ? 'right' : 'left';
  return (
    <View
      accessible
      role="listitem"
      aria-label={[minute, teamName, title, note].join(', ')}
      style={[styles.row, isHome && styles.mirrored]}
    >
      <View style={styles.half} />
      <View style={[styles.minute, isGoal && styles.goalMinute]}>
        <AppText
          variant="micro"
          weight="bold"
          color={isGoal ? 'onPrimary' : 'textSecondary'}
          tabular
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {minute}
        </AppText>
      </View>
      <View style={[styles.half, styles.row, isHome && styles.mirrored]}>
        <View style={styles.icon}>
          <EventIcon event={event} />
        </View>
        <View style={styles.half}>
          <AppText variant="label" align={align}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted" align={align} numberOfLines={2}>
            {note}
          </AppText>
        </View>
      </View>
    </View>
  );
}

function EventIcon({ event: { type, kind } }: { event: DescribedEvent }) {
  switch (type) {
    case 'goal':
      return <Icon name="soccer" color={kind === 'ownGoal' ? 'danger' : 'text'} />;
    case 'card':
      return <CardMark color={kind === 'yellowCard' ? 'yellowCard' : 'redCard'} width={11} />;
    case 'sub':
      return <Icon name="swap-horizontal" color="primaryText" />;
    case 'var':
      return <Icon name="monitor-eye" size={18} />;
  }
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    timeline: { gap: 10 },
    centerLine: {
      position: 'absolute',
      top: spacing.lg,
      bottom: spacing.lg,
      width: 2,
      alignSelf: 'center',
      backgroundColor: colors.border,
    },
    periodTag: { alignSelf: 'center' },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    mirrored: { flexDirection: 'row-reverse' },
    half: { flex: 1 },
    minute: {
      minWidth: 36,
      alignItems: 'center',
      padding: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceRaised,
    },
    goalMinute: { backgroundColor: colors.primary },
    icon: { width: 20, alignItems: 'center' },
  });
