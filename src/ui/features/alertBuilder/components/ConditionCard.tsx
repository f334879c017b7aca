import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { Chip } from '@ui/shared/components/Chip';
import { FieldError } from '@ui/shared/components/FieldError';
import { Icon } from '@ui/shared/components/Icon';
import { IconButton } from '@ui/shared/components/IconButton';
import { Select } from '@ui/shared/components/Select';
import { MIN_TOUCH_SIZE, spacing, useFontScale, useIsNarrow } from '@ui/shared/theme';
import { NO_WINDOW } from '../alertForm';
import { useConditionFields } from '../hooks/useConditionFields';
import { METRIC_ICONS } from '../metricIcons';
import { NumberField } from './NumberField';

/** Below this width, at the default text size, the four fields take two rows and the chip a third. */
const MIN_SINGLE_ROW_WIDTH = 375;
const MIN_FIELD_WIDTH = 80;

export function ConditionCard({ index, onRemove }: { index: number; onRemove?: () => void }) {
  const { t } = useTranslation();
  const { condition, options, errors, change, valueRef, changeValue } = useConditionFields(index);
  const isNarrow = useIsNarrow(MIN_SINGLE_ROW_WIDTH);
  const minFieldWidth = MIN_FIELD_WIDTH * useFontScale();
  const twoRowStyle = isNarrow && [styles.halfWidth, { minWidth: minFieldWidth }];
  const position = index + 1;

  const relativeChip = condition.side !== 'total' && (
    <Chip
      label={t('alertBuilder.conditions.relative')}
      color="textMuted"
      selected={condition.relativeToOpponent}
      onPress={() => change({ relativeToOpponent: !condition.relativeToOpponent })}
    />
  );

  return (
    <View role="group" aria-label={t('alertBuilder.conditions.group', { position })}>
      <Card padded={false} style={styles.card}>
        <View style={styles.header}>
          <Select
            label={t('alertBuilder.conditions.metric')}
            options={options.metric}
            value={condition.metric}
            onChange={metric => change({ metric })}
            style={styles.metricSelect}
          >
            <View style={styles.metric}>
              <Icon name={METRIC_ICONS[condition.metric]} color="primaryText" />
              <AppText variant="subheading" numberOfLines={2} style={styles.metricName}>
                {t(`alertBuilder.metrics.${condition.metric}`)}
              </AppText>
              <Icon name="chevron-down" size={16} color="textMuted" />
            </View>
          </Select>
          {!isNarrow && relativeChip}
          {onRemove && (
            <IconButton
              icon="close"
              size={20}
              color="textMuted"
              label={t('alertBuilder.conditions.remove', { position })}
              style={styles.remove}
              onPress={onRemove}
            />
          )}
        </View>
        <View style={styles.fields}>
          <Select
            label={t('alertBuilder.conditions.side')}
            options={options.side}
            value={condition.side}
            onChange={side => change({ side })}
            style={[styles.side, twoRowStyle]}
          />
          <Select
            label={t('alertBuilder.conditions.op')}
            options={options.op}
            value={condition.op}
            onChange={op => change({ op })}
            style={[styles.op, twoRowStyle]}
          />
          <NumberField
            ref={valueRef}
            label={t(
              condition.relativeToOpponent
                ? 'alertBuilder.conditions.margin'
                : 'alertBuilder.conditions.value',
            )}
            showsLabel
            inputMode="decimal"
            maxLength={5}
            value={condition.value}
            onChangeText={changeValue}
            isInvalid={errors?.value !== undefined}
            style={[styles.value, twoRowStyle]}
          />
          <Select
            label={t('alertBuilder.conditions.window')}
            options={options.windowMin}
            value={condition.windowMin}
            onChange={windowMin => change({ windowMin })}
            disabled={options.windowMin.length === 1}
            muted={condition.windowMin === NO_WINDOW}
            invalid={errors?.windowMin !== undefined}
            style={[styles.window, twoRowStyle]}
          />
        </View>
        {isNarrow && relativeChip && <View style={styles.chipRow}>{relativeChip}</View>}
        {errors && (
          <View style={styles.errors}>
            <FieldError message={errors.value?.message} />
            <FieldError message={errors.windowMin?.message} />
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xxs, paddingBottom: spacing.lg - 1, paddingHorizontal: spacing.lg - 1 },
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xxs },
  metricSelect: { flex: 1 },
  metric: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  metricName: { flexShrink: 1, marginLeft: spacing.md, marginRight: spacing.xxs },
  remove: { marginRight: -spacing.md },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  side: { flexGrow: 1, flexBasis: 94 },
  op: { flexGrow: 1, flexBasis: 82 },
  value: { flexGrow: 1, flexBasis: 52 },
  window: { flexGrow: 1, flexBasis: 78 },
  halfWidth: { flexBasis: '45%' },
  chipRow: { flexDirection: 'row', marginTop: spacing.xxs, marginBottom: -spacing.xs },
  errors: { gap: spacing.xs, marginTop: spacing.md },
});
