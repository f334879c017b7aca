import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Trigger } from '@data/api/generated/types.gen';
import { FixtureBadges } from '@ui/shared/components/FixtureBadges';
import { TouchTarget } from '@ui/shared/components/TouchTarget';
import { AppText } from '@ui/shared/components/AppText';
import { Icon } from '@ui/shared/components/Icon';
import { formatMinute, formatScore } from '@ui/shared/format/matchClock';
import { spacing, useIsLargeText } from '@ui/shared/theme';
import { useOpenTrigger } from '../hooks/useOpenTrigger';

/** The match as it stood when the alert fired. `time` is the day or time of day to show beside it. */
export function TriggerRow({ trigger, time }: { trigger: Trigger; time: string }) {
  const { t } = useTranslation();
  const openTrigger = useOpenTrigger();
  const { homeTeam, awayTeam, snapshot, alertName, isRetracted } = trigger;
  const isLargeText = useIsLargeText();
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
      <FixtureBadges homeTeam={homeTeam} awayTeam={awayTeam} />
      <View style={styles.texts}>
        <AppText
          variant="label"
          color={isRetracted ? 'textMuted' : 'text'}
          style={isRetracted && styles.retracted}
        >
          {scoreline}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {isLargeText ? `${detail} · ${time}` : detail}
        </AppText>
      </View>
      <View style={styles.time}>
        {!isLargeText && (
          <AppText variant="caption" color="textMuted" tabular>
            {time}
          </AppText>
        )}
        <Icon name="chevron-right" color="textMuted" />
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
    paddingLeft: spacing.xl - 1,
    paddingRight: spacing.md,
  },

  texts: { flex: 1 },
  time: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.xs },
  retracted: { textDecorationLine: 'line-through' },
});
