import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { AlertDraft, Condition, Metric } from '@data/api/generated/types.gen';
import { zAlertRule, zCondition } from '@data/api/generated/zod.gen';
import {
  allowsRise,
  allowsTotal,
  allowsWindow,
  getMaxValue,
  KIND_BY_METRIC,
  LAST_MINUTE,
} from '@domain/alertConditions';
import { createCondition } from './drafts';

export const NO_WINDOW = 0;
const DEFAULT_RISE_WINDOW_MIN = 10;

// Typed numbers stay text in the form, so that a half-typed or empty field can be shown and corrected.
const conditionFieldsSchema = zCondition.extend({
  value: z.string(),
  windowMin: z.number(),
  relativeToOpponent: z.boolean(),
});

const formFieldsSchema = zAlertRule.extend({
  name: z.string(),
  conditions: z.array(conditionFieldsSchema),
  minuteFrom: z.string(),
  minuteTo: z.string(),
});

export type ConditionFields = z.infer<typeof conditionFieldsSchema>;
export type AlertFormValues = z.infer<typeof formFieldsSchema>;

/** NaN unless `text` is a number of zero or more. Some keypads have a decimal comma. */
export function parseNumber(text: string): number {
  return /^\d+([.,]\d+)?$/.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;
}

function isValidMinute(text: string): boolean {
  const minute = parseNumber(text);
  return Number.isInteger(minute) && minute <= LAST_MINUTE;
}

/** The generated schemas carry no cross-field rules and no wording, so both are added here. */
export function createAlertFormSchema(t: TFunction) {
  return formFieldsSchema.superRefine(({ name, conditions, minuteFrom, minuteTo }, context) => {
    const addIssue = (path: (string | number)[], message: string) =>
      context.addIssue({ code: 'custom', path, message });

    if (name.trim() === '') addIssue(['name'], t('alertBuilder.errors.nameRequired'));
    conditions.forEach((condition, index) => {
      const max = getMaxValue(condition);
      if (!(parseNumber(condition.value) <= max)) {
        addIssue(['conditions', index, 'value'], t('alertBuilder.errors.valueRange', { max }));
      }
      if (condition.op === 'deltaGte' && condition.windowMin === NO_WINDOW) {
        addIssue(['conditions', index, 'windowMin'], t('alertBuilder.errors.windowRequired'));
      }
    });

    const rangeMessage = t('alertBuilder.errors.minuteRange', { max: LAST_MINUTE });
    if (!isValidMinute(minuteFrom)) addIssue(['minuteFrom'], rangeMessage);
    else if (!isValidMinute(minuteTo)) addIssue(['minuteTo'], rangeMessage);
    else if (parseNumber(minuteFrom) > parseNumber(minuteTo)) {
      for (const field of ['minuteFrom', 'minuteTo']) addIssue([field], t('alertBuilder.errors.minuteOrder'));
    }
  });
}

export function toConditionFields(condition: Condition): ConditionFields {
  return {
    ...condition,
    value: String(condition.value),
    windowMin: condition.windowMin ?? NO_WINDOW,
    relativeToOpponent: condition.relativeToOpponent ?? false,
  };
}

export function toFormValues(draft: AlertDraft): AlertFormValues {
  return {
    ...draft,
    conditions: draft.conditions.map(toConditionFields),
    minuteFrom: String(draft.minuteFrom),
    minuteTo: String(draft.minuteTo),
  };
}

/** `values` must have passed the form's schema. */
export function fromFormValues(values: AlertFormValues): AlertDraft {
  return {
    ...values,
    name: values.name.trim(),
    conditions: values.conditions.map(({ value, windowMin, relativeToOpponent, ...condition }) => ({
      ...condition,
      value: parseNumber(value),
      ...(windowMin !== NO_WINDOW && { windowMin }),
      ...(relativeToOpponent && { relativeToOpponent }),
    })),
    minuteFrom: parseNumber(values.minuteFrom),
    minuteTo: parseNumber(values.minuteTo),
  };
}

/** A value or side that the user has not touched follows the metric: 8 corners would make a poor pressure. */
function changeMetric(fields: ConditionFields, metric: Metric): ConditionFields {
  const previousStart = toConditionFields(createCondition(fields.metric));
  const nextStart = toConditionFields(createCondition(metric));
  const keepsValue =
    fields.value !== previousStart.value && KIND_BY_METRIC[metric] === KIND_BY_METRIC[fields.metric];
  return {
    ...fields,
    metric,
    value: keepsValue ? fields.value : nextStart.value,
    side: fields.side === previousStart.side && !fields.relativeToOpponent ? nextStart.side : fields.side,
  };
}

/** Applies `changes`, then resets the other fields that the result no longer allows. */
export function changeCondition(fields: ConditionFields, changes: Partial<ConditionFields>): ConditionFields {
  const changed = changes.metric ? changeMetric(fields, changes.metric) : { ...fields, ...changes };
  const { metric } = changed;
  const side = changed.side === 'total' && !allowsTotal(metric) ? 'either' : changed.side;
  const op = changed.op === 'deltaGte' && !allowsRise(metric) ? 'gte' : changed.op;
  const needsWindow = changes.op === 'deltaGte' && changed.windowMin === NO_WINDOW;
  const windowMin = needsWindow ? DEFAULT_RISE_WINDOW_MIN : changed.windowMin;
  return {
    ...changed,
    side,
    op,
    windowMin: allowsWindow({ metric, op }) ? windowMin : NO_WINDOW,
    relativeToOpponent: changed.relativeToOpponent && side !== 'total',
  };
}
