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
import { radii, spacing, useIsLargeText, useStyles, type Theme } from '@ui/shared/theme';

export function TimelineCard({ stats: { match, events } }: { stats: MatchStats }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  if (events.length === 0) return null;

  const { halfTimeScore, homeScore, awayScore } = match;
  const latestFirst = describeEvents(events, { home: homeScore, away: awayScore }).reverse();
  const renderRows = (periodEvents: DescribedEvent[]) =>
    periodEvents.map((event, index) => <TimelineRow key={index} event={event} match={match} />);
  return (
    <Card title={t('matchDetail.timeline.title')} trailing={t('matchDetail.timeline.order')}>
      <View style={styles.timeline}>
        {!isLargeText && <View style={styles.centerLine} />}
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
  const isLargeText = useIsLargeText();
  const isMirrored = event.side === 'home' && !isLargeText;
  const isGoal = event.type === 'goal';
  const minute = formatMinute(event.minute, event.addedMinute);
  const teamName = match[event.side];
  const title = [subject || teamName, scoreAfter && formatScore(scoreAfter.home, scoreAfter.away)]
    .filter(Boolean)
    .join(' ');
  const note = replacedPlayer
    ? t('matchDetail.timeline.replaced', { player: replacedPlayer })
    : t(`matchDetail.timeline.kinds.${kind}`);
  const align = isMirrored ? 'right' : 'left';
  return (
    <View
      accessible
      role="listitem"
      aria-label={[minute, teamName, title, note].join(', ')}
      style={isLargeText ? styles.stacked : [styles.row, isMirrored && styles.mirrored]}
    >
      {!isLargeText && <View style={styles.half} />}
      <View style={[styles.minute, isLargeText && styles.wideMinute, isGoal && styles.goalMinute]}>
        <AppText variant="micro" weight="bold" color={isGoal ? 'onPrimary' : 'textSecondary'} tabular>
          {isLargeText ? `${minute} ${match[`${event.side}Team`].code}` : minute}
        </AppText>
      </View>
      <View style={[styles.row, isLargeText ? styles.fullWidth : styles.half, isMirrored && styles.mirrored]}>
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
    stacked: { alignItems: 'flex-start', gap: spacing.xxs },
    fullWidth: { alignSelf: 'stretch' },
    minute: {
      minWidth: 36,
      alignItems: 'center',
      padding: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceRaised,
    },
    wideMinute: { paddingHorizontal: spacing.lg },
    goalMinute: { backgroundColor: colors.primary },
    icon: { width: 20, alignItems: 'center' },
  });
