import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useAlertDraftStore } from '../draftStore';

/** Holds back a close, a swipe or Android's back button until the user confirms losing their changes. */
export function useDiscardWarning(hasChanges: boolean) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (useAlertDraftStore.getState().isSaved) navigation.dispatch(action);
    else setPendingAction(action);
  });

  return {
    isVisible: pendingAction !== undefined,
    keepEditing: () => setPendingAction(undefined),
    discard: () => {
      setPendingAction(undefined);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
  };
}
