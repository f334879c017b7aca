import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Trigger } from '@data/api/generated/types.gen';
import { TouchTarget } from '@ui/shared/components/TouchTarget';
import { AppText } from '@ui/shared/components/AppText';
import { Icon } from '@ui/shared/components/Icon';
import { TeamBadge } from '@ui/shared/components/TeamBadge';
import { formatMinute, formatScore } from '@ui/shared/format/matchClock';
import { spacing } from '@ui/shared/theme';
import { useOpenTrigger } from '../hooks/useOpenTrigger';

/** The match as it stood when the alert fired. `time` is the day or time of day to show beside it. */
export function TriggerRow({ trigger, time }: { trigger: Trigger; time: string }) {
  const { t } = useTranslation();
  const openTrigger = useOpenTrigger();
  const { homeTeam, awayTeam, snapshot, alertName, isRetracted } = trigger;
  const score = formatScore(snapshot.homeScore, snapshot.awayScore);
  const scoreline = t('alerts.triggers.scoreline', { home: homeTeam.name, score, away: awayTeam.name });
  const detail = t(isRetracted ? 'alerts.triggers.retractedDetail' : 'alerts.triggers.detail', {
    alertName,
    minute: formatMinute(trigger.minute, trigger.addedMinute),
  });

  return (
    <TouchTarget
      role="button"
      label={[scoreline, detail, time].join(', ')}
      style={styles.row}
      onPress={() => openTrigger(trigger)}
    >
      <View style={styles.badges}>
        <TeamBadge team={homeTeam} />
        <TeamBadge team={awayTeam} />
      </View>
      <View style={styles.texts}>
        <AppText
          variant="label"
          color={isRetracted ? 'textMuted' : 'text'}
          numberOfLines={3}
          style={isRetracted && styles.retracted}
        >
          {scoreline}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {detail}
        </AppText>
      </View>
      <AppText variant="caption" color="textMuted" tabular>
        {time}
      </AppText>
      <Icon name="chevron-right" color="textMuted" />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.xl - 1,
    paddingRight: spacing.md,
  },
  badges: { flexDirection: 'row', gap: spacing.xxs },
  texts: { flex: 1, marginLeft: spacing.lg, marginRight: spacing.md },
  retracted: { textDecorationLine: 'line-through' },
});
