import { create } from 'zustand';
import type { AlertDraft } from '@data/api/generated/types.gen';

interface AlertDraftState {
  /** The unsaved alert that the builder and the backtest screen hand to each other. */
  draft: AlertDraft | null;
  /** The saved alert that `draft` would replace. */
  alertId: string | undefined;
  /** True once `draft` has been saved, so that the builder can close without a warning. */
  isSaved: boolean;
  /** An open builder shows the new draft at once; one opened for `alertId` starts from it. */
  setDraft: (draft: AlertDraft, alertId: string | undefined) => void;
  markSaved: () => void;
  clearDraft: () => void;
}

const EMPTY_STATE = { draft: null, alertId: undefined, isSaved: false };

export const useAlertDraftStore = create<AlertDraftState>(set => ({
  ...EMPTY_STATE,
  setDraft: (draft, alertId) => set({ draft, alertId, isSaved: false }),
  markSaved: () => set({ ...EMPTY_STATE, isSaved: true }),
  clearDraft: () => set(EMPTY_STATE),
}));
