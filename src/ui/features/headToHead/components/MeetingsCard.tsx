import { useNavigation, StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Match, Meeting } from '@data/api/generated/types.gen';
import { TouchTarget } from '@ui/shared/components/TouchTarget';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { TeamBadge } from '@ui/shared/components/TeamBadge';
import { TextLink } from '@ui/shared/components/TextLink';
import { formatDate } from '@ui/shared/format/dates';
import { spacing, useIsLargeText, useStyles, type Theme } from '@ui/shared/theme';

const COLLAPSED_ROW_COUNT = 5;

function MeetingRow({ match, meeting }: { match: Match; meeting: Meeting }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { matchId, homeScore, awayScore } = meeting;
  const [home, away] = meeting.isTeamAHome
    ? [match.homeTeam, match.awayTeam]
    : [match.awayTeam, match.homeTeam];
  const isLargeText = useIsLargeText();
  const date = formatDate(meeting.kickoff, 'shortWithYear');
  return (
    <TouchTarget
      role="button"
      label={t('headToHead.meetings.row', { date, home: home.name, away: away.name, homeScore, awayScore })}
      onPress={() => navigation.dispatch(StackActions.push('Match', { matchId }))}
      style={[styles.row, isLargeText && styles.wrappedRow]}
    >
      <AppText variant="caption" color="textMuted" style={isLargeText ? styles.dateLine : styles.date}>
        {date}
      </AppText>
      <AppText
        variant="label"
        color={homeScore < awayScore ? 'textMuted' : 'text'}
        align="right"
        style={styles.code}
      >
        {home.code}
      </AppText>
      <TeamBadge team={home} size={22} />
      <AppText variant="subheading" weight="bold" align="center" tabular style={styles.score}>
        {`${homeScore}–${awayScore}`}
      </AppText>
      <TeamBadge team={away} size={22} />
      <AppText variant="label" color={awayScore < homeScore ? 'textMuted' : 'text'} style={styles.code}>
        {away.code}
      </AppText>
    </TouchTarget>
  );
}

export function MeetingsCard({ match, meetings }: { match: Match; meetings: Meeting[] }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleMeetings = isExpanded ? meetings : meetings.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Card title={t('headToHead.meetings.title')} style={styles.card}>
      <View>
        {visibleMeetings.map(meeting => (
          <MeetingRow key={meeting.matchId} match={match} meeting={meeting} />
        ))}
        {meetings.length > COLLAPSED_ROW_COUNT && (
          <TextLink
            label={
              isExpanded
                ? t('headToHead.meetings.showFewer')
                : t('headToHead.meetings.showAll', { count: meetings.length })
            }
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.link}
          />
        )}
      </View>
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { paddingBottom: spacing.xs },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    wrappedRow: {
      flexWrap: 'wrap',
      justifyContent: 'flex-start',
      columnGap: spacing.xs,
      paddingVertical: spacing.md,
    },
    date: { flex: 1 },
    dateLine: { width: '100%' },
    code: { minWidth: 34 },
    score: { minWidth: 38 },
    link: { alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.border },
  });
