import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Alert } from '@data/api/generated/types.gen';
import { TouchTarget } from '@ui/shared/components/TouchTarget';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { IconButton } from '@ui/shared/components/IconButton';
import { Toggle } from '@ui/shared/components/Toggle';
import { formatDate, formatTime, toIsoDay } from '@ui/shared/format/dates';
import { joinComparisons } from '@ui/shared/format/lineBreaks';
import { spacing, useIsLargeText } from '@ui/shared/theme';
import { useAlertToggle } from '../hooks/useAlertToggle';

/** A trigger this recent is highlighted: its match is probably still on. */
const FRESH_TRIGGER_AGE_MS = 30 * 60_000;

function LastTrigger({ trigger, now }: { trigger: Alert['lastTrigger']; now: number }) {
  const { t } = useTranslation();
  const isFresh = trigger !== null && now - Date.parse(trigger.createdAt) < FRESH_TRIGGER_AGE_MS;
  const color = isFresh ? 'warning' : 'textMuted';

  const describeTrigger = ({ createdAt, home, away }: NonNullable<typeof trigger>) => {
    const isToday = toIsoDay(createdAt) === toIsoDay(now);
    const time = isToday ? t('alerts.card.today', { time: formatTime(createdAt) }) : formatDate(createdAt);
    return t('alerts.card.lastTrigger', { time, home, away });
  };

  return (
    <>
      <Icon name={isFresh ? 'bell-ring' : 'history'} size={16} color={color} />
      <AppText
        variant="caption"
        weight={isFresh ? 'medium' : 'regular'}
        color={color}
        style={styles.lastTrigger}
      >
        {trigger ? describeTrigger(trigger) : t('alerts.card.neverTriggered')}
      </AppText>
    </>
  );
}

interface AlertCardProps {
  alert: Alert;
  now: number;
  isAtLimit: boolean;
  isOffline: boolean;
  onEdit: (alertId: string) => void;
  onOpenMenu: (alertId: string) => void;
}

export function AlertCard({ alert, now, isAtLimit, isOffline, onEdit, onOpenMenu }: AlertCardProps) {
  const { t } = useTranslation();
  const { isActive, setActive } = useAlertToggle(alert, isAtLimit);
  const { id, name, summary } = alert;
  const isLargeText = useIsLargeText();
  const lastTrigger = <LastTrigger trigger={alert.lastTrigger} now={now} />;
  const toggle = <Toggle key={id} label={name} value={isActive} disabled={isOffline} onChange={setActive} />;
  return (
    <Card padded={false} style={styles.card}>
      <View style={styles.top}>
        <TouchTarget
          role="button"
          label={t('alerts.card.edit', { name })}
          accessibilityHint={summary}
          style={styles.texts}
          onPress={() => onEdit(id)}
        >
          <AppText variant="subheading" color={isActive ? 'text' : 'textSecondary'}>
            {name}
          </AppText>
          <AppText variant="label" weight="regular" color={isActive ? 'textSecondary' : 'textMuted'}>
            {joinComparisons(summary)}
          </AppText>
        </TouchTarget>
        {!isLargeText && toggle}
      </View>
      {isLargeText && <View style={styles.bottom}>{lastTrigger}</View>}
      <View style={styles.bottom}>
        {isLargeText ? <View style={styles.fill}>{toggle}</View> : lastTrigger}
        <IconButton
          icon="dots-horizontal"
          color="textMuted"
          label={t('alerts.card.menu', { name })}
          onPress={() => onOpenMenu(id)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, paddingHorizontal: spacing.xl - 1 },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xxs, paddingTop: spacing.sm },
  bottom: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.xxs,
    marginRight: -spacing.md,
  },
  fill: { flex: 1 },
  lastTrigger: { flex: 1, paddingVertical: spacing.md },
});
