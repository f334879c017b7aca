import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Condition, ConditionResult, Trigger } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { formatMinute } from '@ui/shared/format/matchClock';
import { formatSigned } from '@ui/shared/format/numbers';
import { radii, spacing, useFontScale, useTheme } from '@ui/shared/theme';

const MIN_TILE_WIDTH = 100;
const PERCENT_METRICS = ['possession', 'winProbability'];

/** Shows the values that were stored when the alert fired, not the current ones. */
export function AlertMatchedCard({ trigger }: { trigger: Trigger }) {
  const { t } = useTranslation();
  const { isRetracted, snapshot } = trigger;
  const fontScale = useFontScale();
  const accentColor = isRetracted ? 'textMuted' : 'warning';
  return (
    <Card tone={isRetracted ? 'surface' : 'warning'} style={styles.card}>
      <View accessible role="heading" style={styles.header}>
        <Icon name={isRetracted ? 'bell-cancel' : 'bell-ring'} color={accentColor} />
        <AppText weight="semibold" style={[styles.title, { minWidth: MIN_TILE_WIDTH * fontScale }]}>
          <AppText weight="semibold" color={accentColor}>
            {t(isRetracted ? 'matchDetail.alert.retracted' : 'matchDetail.alert.matched')}
          </AppText>
          {` · ${trigger.alertName}`}
        </AppText>
        <AppText variant="label" color={accentColor}>
          {formatMinute(trigger.minute, trigger.addedMinute)}
        </AppText>
      </View>
      <View style={styles.tiles}>
        {snapshot.rule.conditions.map((condition, index) => {
          const result = snapshot.results[index];
          return (
            result && <ConditionTile key={index} trigger={trigger} condition={condition} result={result} />
          );
        })}
      </View>
      {isRetracted && (
        <AppText variant="caption" color="textMuted">
          {t('matchDetail.alert.retractedReason')}
        </AppText>
      )}
    </Card>
  );
}

interface ConditionTileProps {
  trigger: Trigger;
  condition: Condition;
  result: ConditionResult;
}

function useConditionTexts({ trigger, condition, result }: ConditionTileProps) {
  const { t } = useTranslation();
  const { metric, op, windowMin, relativeToOpponent } = condition;
  const isDifference = op === 'deltaGte' || relativeToOpponent;
  const formatValue = (value: number) => {
    if (isDifference) return formatSigned(value);
    return PERCENT_METRICS.includes(metric) ? `${value}%` : String(value);
  };
  const side = result.side ?? condition.side;
  const sideName =
    side === 'home' || side === 'away' ? trigger[`${side}Team`].code : t(`matchDetail.alert.sides.${side}`);
  const threshold = t(`matchDetail.alert.threshold.${op}`, { value: formatValue(condition.value) });
  return {
    value: result.value === null ? t('matchDetail.alert.unknownValue') : formatValue(result.value),
    subject: t(relativeToOpponent ? 'matchDetail.alert.relativeSubject' : 'matchDetail.alert.subject', {
      side: sideName,
      metric: t(`matchDetail.alert.metrics.${metric}`),
    }),
    rule: windowMin ? t('matchDetail.alert.thresholdInWindow', { threshold, minutes: windowMin }) : threshold,
    status: t(`matchDetail.alert.status.${result.status}`),
  };
}

function ConditionTile(props: ConditionTileProps) {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const { value, subject, rule, status } = useConditionTexts(props);
  const { isRetracted } = props.trigger;
  const isMet = props.result.status === 'met';
  const isEmphasized = isMet && !isRetracted;
  return (
    <View
      accessible
      aria-label={`${subject}: ${value}, ${rule}. ${status}`}
      style={[
        styles.tile,
        {
          flexBasis: MIN_TILE_WIDTH * fontScale,
          backgroundColor: isRetracted ? colors.surfaceRaised : colors.surface,
        },
      ]}
    >
      <View style={styles.valueRow}>
        <AppText variant="figure" color={isEmphasized ? 'text' : 'textMuted'} tabular>
          {value}
        </AppText>
        <Icon
          name={isMet ? 'check-circle' : 'minus-circle-outline'}
          size={16}
          color={isEmphasized ? 'warning' : 'textMuted'}
        />
      </View>
      <AppText variant="caption" weight="semibold">
        {subject}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {rule}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg - 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  title: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    paddingVertical: spacing.md,
    paddingHorizontal: 10,
    borderRadius: radii.tile,
  },
  valueRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
