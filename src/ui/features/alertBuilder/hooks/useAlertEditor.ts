import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useForm, useWatch, type UseFormReset } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AlertDraft, AlertRule } from '@data/api/generated/types.gen';
import { useErrorWithCountdown } from '@ui/shared/hooks/useErrorWithCountdown';
import { createAlertFormSchema, fromFormValues, toFormValues, type AlertFormValues } from '../alertForm';
import { useAlertDraftStore } from '../draftStore';
import { useAlertPreview } from './useAlertPreview';
import { useDraftPrompt } from './useDraftPrompt';
import { useSaveAlert } from './useSaveAlert';

function toRule(values: AlertFormValues): AlertRule {
  const { name, ...rule } = fromFormValues(values);
  return rule;
}

/** Shows a draft that the backtest screen hands over, and forgets it when the builder closes. */
function useSharedDraft(alertId: string | undefined, resetForm: UseFormReset<AlertFormValues>) {
  const sharedDraft = useAlertDraftStore(state => (state.alertId === alertId ? state.draft : null));
  useEffect(() => {
    if (sharedDraft) resetForm(toFormValues(sharedDraft), { keepDefaultValues: true });
  }, [sharedDraft, resetForm]);
  useEffect(() => useAlertDraftStore.getState().clearDraft, []);
}

export function useAlertEditor(initialDraft: AlertDraft, alertId: string | undefined) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const schema = useMemo(() => createAlertFormSchema(t), [t]);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: toFormValues(initialDraft) });
  const { control, subscribe, trigger, reset, getValues, handleSubmit, formState } = form;

  // One edit can fix or break another field, so every change validates the whole form.
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => void trigger() }),
    [subscribe, trigger],
  );
  const validValues = schema.safeParse(useWatch({ control })).data;

  useSharedDraft(alertId, reset);

  // A description replaces the form, except for a name or leagues that the user chose by hand.
  const prompt = useDraftPrompt((draft, previousDraft) => {
    const { name, leagueIds } = getValues();
    const keepsName = alertId !== undefined || ![initialDraft.name, previousDraft?.name, ''].includes(name);
    const keepsLeagues = draft.leagueIds.length === 0 && !previousDraft?.leagueIds.length;
    const merged = { ...draft, ...(keepsName && { name }), ...(keepsLeagues && { leagueIds }) };
    reset(toFormValues(merged), { keepDefaultValues: true });
  });

  const saveMutation = useSaveAlert();
  const saveErrorMessage = useErrorWithCountdown(saveMutation.error);
  const save = handleSubmit(submitted => saveMutation.mutate({ draft: fromFormValues(submitted), alertId }));
  const backtest = handleSubmit(submitted => {
    useAlertDraftStore.getState().setDraft(fromFormValues(submitted), alertId);
    navigation.navigate('Backtest');
  });

  const getSubmitError = () => {
    if (formState.isSubmitted && !validValues) return t('alertBuilder.errors.fixFields');
    return saveMutation.error ? saveErrorMessage : undefined;
  };

  return {
    form,
    prompt,
    isValid: validValues !== undefined,
    previewQuery: useAlertPreview(validValues && toRule(validValues)),
    hasChanges: formState.isDirty || prompt.text.trim() !== '',
    isSaving: saveMutation.isPending,
    submitError: getSubmitError(),
    save: () => void save(),
    backtest: () => void backtest(),
    openMatch: (matchId: string) => navigation.navigate('Match', { matchId }),
  };
}
