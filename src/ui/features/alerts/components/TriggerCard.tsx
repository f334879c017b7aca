import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DeliveryState, Trigger, TriggerOutcomes } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { Divider } from '@ui/shared/components/Divider';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { Tag } from '@ui/shared/components/Tag';
import { formatTime } from '@ui/shared/format/dates';
import { spacing, type ColorName } from '@ui/shared/theme';
import { TriggerRow } from './TriggerRow';

const DELIVERY_STYLES: Record<DeliveryState, { icon: IconName; color: ColorName }> = {
  pending: { icon: 'clock-outline', color: 'textMuted' },
  sent: { icon: 'check', color: 'textMuted' },
  quietHours: { icon: 'weather-night', color: 'textMuted' },
  noDevice: { icon: 'bell-off-outline', color: 'textMuted' },
  expired: { icon: 'clock-alert-outline', color: 'warning' },
  failed: { icon: 'alert-circle-outline', color: 'danger' },
};

const OUTCOME_ICONS = { goal: 'soccer', corner: 'flag-triangle', card: 'cards' } as const;
const OUTCOMES = ['goal', 'corner', 'card'] as const;

/** What followed the trigger. An event that the league's feed does not report is left out. */
function NextEvents({ outcomes }: { outcomes: TriggerOutcomes }) {
  const { t } = useTranslation();
  const knownOutcomes = OUTCOMES.filter(outcome => outcomes[outcome] !== 'noData');
  if (knownOutcomes.length === 0) return null;

  const happened = knownOutcomes.filter(outcome => outcomes[outcome] === 'happened');
  const isPending = knownOutcomes.some(outcome => outcomes[outcome] === 'pending');
  return (
    <>
      <AppText variant="caption" color="textMuted">
        {t('alerts.triggers.next.title')}
      </AppText>
      {happened.map(outcome => (
        <Tag
          key={outcome}
          tone="primary"
          icon={OUTCOME_ICONS[outcome]}
          label={t(`alerts.triggers.next.${outcome}`)}
        />
      ))}
      {isPending && happened.length === 0 && <Tag label={t('alerts.triggers.next.pending')} />}
      {outcomes.goal === 'didNotHappen' && <Tag label={t('alerts.triggers.next.noGoal')} />}
    </>
  );
}

export function TriggerCard({ trigger }: { trigger: Trigger }) {
  const { t } = useTranslation();
  const { icon, color } = DELIVERY_STYLES[trigger.deliveryState];
  return (
    <Card padded={false}>
      <TriggerRow trigger={trigger} time={formatTime(trigger.createdAt)} />
      <Divider inset />
      <View style={styles.details}>
        {trigger.isRetracted ? (
          <Tag tone="warning" icon="undo-variant" label={t('alerts.triggers.retracted')} />
        ) : (
          <NextEvents outcomes={trigger.outcomes} />
        )}
        <View style={styles.delivery}>
          <Icon name={icon} size={14} color={color} />
          <AppText variant="caption" color={color}>
            {t(`alerts.triggers.delivery.${trigger.deliveryState}`)}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xl - 1,
  },
  delivery: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: 'auto' },
});
