import { useTranslation } from 'react-i18next';
import type { Account } from '@data/api/generated/types.gen';
import { SUBSCRIPTION_SETTINGS_URLS } from '@domain/plans';
import { Banner } from '@ui/shared/components/Banner';
import { ConfirmationSheet } from '@ui/shared/components/ConfirmationSheet';
import { useErrorWithCountdown } from '@ui/shared/hooks/useErrorWithCountdown';
import { useOpenUrl } from '../hooks/useOpenUrl';

interface DeleteAccountSheetProps {
  visible: boolean;
  subscription?: Account['subscription'];
  loading: boolean;
  error: Error | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteAccountSheet({ subscription, error, ...sheetProps }: DeleteAccountSheetProps) {
  const { t } = useTranslation();
  const errorMessage = useErrorWithCountdown(error);
  const openUrl = useOpenUrl();

  return (
    <ConfirmationSheet
      {...sheetProps}
      title={t('account.deletion.title')}
      message={t('account.deletion.message')}
      cancelLabel={t('account.deletion.keep')}
      confirmLabel={t('account.deletion.confirm')}
      error={error && errorMessage}
    >
      {subscription?.willRenew && (
        <Banner
          tone="warning"
          message={t('account.deletion.billingContinues', { store: t(`plans.stores.${subscription.store}`) })}
          actionLabel={t('account.deletion.manage')}
          onAction={() => openUrl(SUBSCRIPTION_SETTINGS_URLS[subscription.store])}
        />
      )}
    </ConfirmationSheet>
  );
}
