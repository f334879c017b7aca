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
  // The draft of the latest run, when an earlier tip had changed it.
  const [testedDraft, setTestedDraft] = useState<AlertDraft>();
  const [appliedTip, setAppliedTip] = useState<Refinement>();
  const editedDraft = appliedTip?.draft ?? testedDraft;
  const draft = editedDraft ?? initialDraft;
  const isSaved = alertId !== undefined && !isFromBuilder && !editedDraft;

  const scope = useBacktestScope(draft.leagueIds);
  const run = useBacktestRun(api => {
    const request = { ...scope.range, leagueIds: scope.leagueIds, timeZone: scope.timeZone };
    return isSaved ? backtestAlert(api, alertId, request) : backtestDraft(api, draft, request);
  });
  const saveMutation = useSaveAlert();

  function changeTip(tip: Refinement | undefined) {
    setAppliedTip(tip);
    if (isFromBuilder) shareDraft(tip?.draft ?? testedDraft ?? initialDraft, alertId);
  }

  return {
    draft,
    scope,
    run,
    appliedTip,
    quota: useBacktestQuota(),
    canSave: !isSaved,
    // An open builder holds the changes, and warns about them itself.
    hasUnsavedChanges: !isFromBuilder && editedDraft !== undefined,
    isSaving: saveMutation.isPending,
    saveError: saveMutation.error,
    startRun() {
      setTestedDraft(editedDraft);
      setAppliedTip(undefined);
      run.start();
    },
    applyTip: changeTip,
    undoTip: () => changeTip(undefined),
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
