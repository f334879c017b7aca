import { useController, useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Metric } from '@data/api/generated/types.gen';
import { MAX_CONDITION_COUNT } from '@domain/alertConditions';
import { TouchTarget } from '@ui/shared/components/TouchTarget';
import { AppText } from '@ui/shared/components/AppText';
import { Icon } from '@ui/shared/components/Icon';
import { SectionHeader } from '@ui/shared/components/SectionHeader';
import { SegmentedControl } from '@ui/shared/components/SegmentedControl';
import { radii, spacing, useStyles, type Theme } from '@ui/shared/theme';
import { toConditionFields, type AlertFormValues } from '../alertForm';
import { createCondition } from '../drafts';
import { ConditionCard } from './ConditionCard';

/** "Add condition" offers the first of these that the alert does not use yet. */
const SUGGESTED_METRICS: Metric[] = ['corners', 'pressure', 'shotsOn', 'shots', 'cards', 'goals'];

export function ConditionList() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { control, getValues } = useFormContext<AlertFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'conditions' });
  const { field: logic } = useController({ control, name: 'logic' });

  const addCondition = () => {
    const usedMetrics = getValues('conditions').map(condition => condition.metric);
    const metric = SUGGESTED_METRICS.find(candidate => !usedMetrics.includes(candidate)) ?? 'goals';
    append(toConditionFields(createCondition(metric)), { shouldFocus: false });
  };

  return (
    <View style={styles.list}>
      <SectionHeader
        title={t('alertBuilder.conditions.title')}
        count={t('alertBuilder.conditions.count', { used: fields.length, limit: MAX_CONDITION_COUNT })}
        style={styles.header}
        trailing={
          <SegmentedControl
            label={t('alertBuilder.conditions.logic')}
            options={(['all', 'any'] as const).map(value => ({
              value,
              label: t(`alertBuilder.conditions.${value}`),
            }))}
            value={logic.value}
            onChange={logic.onChange}
            style={styles.logic}
          />
        }
      />
      {fields.map((field, index) => (
        <ConditionCard
          key={field.id}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_CONDITION_COUNT && (
        <TouchTarget
          role="button"
          label={t('alertBuilder.conditions.add')}
          style={styles.add}
          onPress={addCondition}
        >
          <Icon name="plus" size={18} color="primaryText" />
          <AppText weight="semibold" color="primaryText">
            {t('alertBuilder.conditions.add')}
          </AppText>
        </TouchTarget>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    list: { gap: spacing.md },
    header: { flexWrap: 'wrap', paddingRight: 0, marginBottom: spacing.xs },
    logic: { minWidth: 144 },
    add: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      borderRadius: radii.button,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.outline,
    },
  });
