import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { AlertDraft, Refinement } from '@data/api/generated/types.gen';
import { backtestAlert, backtestDraft } from '@data/endpoints/backtests';
import { useAccount } from '@ui/features/account';
import { useAlertDraftStore, useSaveAlert } from '@ui/features/alertBuilder';
import { useBacktestRun } from './useBacktestRun';
import { useBacktestScope } from './useBacktestScope';

export interface BacktestSubject {
  draft: AlertDraft;
  /** The saved alert that saving replaces. */
  alertId: string | undefined;
  /** True when the builder is open beneath this screen. */
  isFromBuilder: boolean;
}

function useBacktestQuota() {
  const { data: account } = useAccount();
  const limit = account?.limits.backtests;
  return account && typeof limit === 'number'
    ? { limit, count: Math.max(limit - account.usage.backtests, 0) }
    : undefined;
}

export function useBacktestScreen({ draft: initialDraft, alertId, isFromBuilder }: BacktestSubject) {
  const navigation = useNavigation();
  const shareDraft = useAlertDraftStore(state => state.setDraft);
  const [editedDraft, setEditedDraft] = useState<AlertDraft>();
  const [appliedTip, setAppliedTip] = useState<Refinement>();
  const draft = editedDraft ?? initialDraft;
  const isSaved = alertId !== undefined && !isFromBuilder && !editedDraft;

  const scope = useBacktestScope(draft.leagueIds);
  const run = useBacktestRun(api => {
    const request = { ...scope.range, leagueIds: scope.leagueIds, timeZone: scope.timeZone };
    return isSaved ? backtestAlert(api, alertId, request) : backtestDraft(api, draft, request);
  });
  const saveMutation = useSaveAlert();

  function changeDraft(nextDraft: AlertDraft, tip: Refinement | undefined) {
    setEditedDraft(nextDraft);
    setAppliedTip(tip);
    if (isFromBuilder) shareDraft(nextDraft, alertId);
  }

  return {
    draft,
    scope,
    run,
    appliedTip,
    quota: useBacktestQuota(),
    canSave: !isSaved,
    isSaving: saveMutation.isPending,
    saveError: saveMutation.error,
    startRun() {
      setAppliedTip(undefined);
      run.start();
    },
    applyTip: (tip: Refinement) => changeDraft(tip.draft, tip),
    undoTip: () => changeDraft(run.backtest?.draft ?? initialDraft, undefined),
    save: () => saveMutation.mutate({ draft, alertId }),
    edit() {
      if (isFromBuilder) return navigation.goBack();
      shareDraft(draft, alertId);
      navigation.dispatch(StackActions.replace('AlertBuilder', { alertId }));
    },
    openReplay: (matchId: string) => navigation.navigate('Replay', { matchId, backtestId: run.backtest?.id }),
  };
}

export type BacktestScreenModel = ReturnType<typeof useBacktestScreen>;
