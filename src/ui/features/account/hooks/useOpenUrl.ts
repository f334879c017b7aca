import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showToast } from '@ui/shared/components/Toast';

export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  return url => void Linking.openURL(url).catch(() => showToast(t('account.linkFailed'), 'danger'));
}
