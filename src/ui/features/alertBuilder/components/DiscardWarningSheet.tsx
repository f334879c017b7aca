import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '@ui/shared/components/ConfirmationSheet';
import { useAlertDraftStore } from '../draftStore';

/** Intercepts a close, a swipe or Android's back button until the user confirms losing their changes. */
export function DiscardWarningSheet({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  useEffect(() => useAlertDraftStore.setState({ isSaved: false }), []);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    // The backtest screen replaces itself with the builder, which receives the changes.
    const keepsChanges = useAlertDraftStore.getState().isSaved || action.type === 'REPLACE';
    if (keepsChanges) navigation.dispatch(action);
    else setPendingAction(action);
  });

  function discardChanges() {
    setPendingAction(undefined);
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  return (
    <ConfirmationSheet
      visible={pendingAction !== undefined}
      title={t('alertBuilder.discard.title')}
      message={t('alertBuilder.discard.message')}
      confirmLabel={t('alertBuilder.discard.confirm')}
      cancelLabel={t('alertBuilder.discard.cancel')}
      onConfirm={discardChanges}
      onClose={() => setPendingAction(undefined)}
    />
  );
}
