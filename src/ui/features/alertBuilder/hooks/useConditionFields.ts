import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Metric } from '@data/api/generated/types.gen';
import { zConditionSide, zOperator } from '@data/api/generated/zod.gen';
import {
  allowsRise,
  allowsTotal,
  allowsWindow,
  KIND_BY_METRIC,
  MAX_WINDOW_MIN,
} from '@domain/alertConditions';
import { changeCondition, NO_WINDOW, type AlertFormValues, type ConditionFields } from '../alertForm';

const METRICS = Object.keys(KIND_BY_METRIC) as Metric[];
const WINDOWS_MIN = Array.from({ length: MAX_WINDOW_MIN }, (_, index) => index + 1);

/** One condition's values, its errors, and the options that its metric allows. */
export function useConditionFields(index: number) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<AlertFormValues>();
  const name = `conditions.${index}` as const;
  const condition = useWatch({ control, name });
  const { errors } = useFormState({ control });
  const {
    field: { ref: valueRef, onChange: changeValue },
  } = useController({ control, name: `${name}.value` });

  const options = {
    metric: METRICS.map(value => ({ value, label: t(`alertBuilder.metrics.${value}`) })),
    side: zConditionSide.options
      .filter(side => side !== 'total' || allowsTotal(condition.metric))
      .map(value => ({ value, label: t(`alertBuilder.sides.${value}`) })),
    op: zOperator.options
      .filter(op => op !== 'deltaGte' || allowsRise(condition.metric))
      .map(value => ({ value, label: t(`alertBuilder.operators.${value}`) })),
    windowMin: [
      { value: NO_WINDOW, label: t('alertBuilder.conditions.noWindow') },
      ...(allowsWindow(condition) ? WINDOWS_MIN : []).map(value => ({
        value,
        label: t('alertBuilder.minutes', { count: value }),
      })),
    ],
  };

  const change = (changes: Partial<ConditionFields>) =>
    setValue(name, changeCondition(condition, changes), { shouldDirty: true });

  return { condition, options, errors: errors.conditions?.[index], change, valueRef, changeValue };
}
