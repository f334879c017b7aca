import { useTranslation } from 'react-i18next';
import { formatCountdown } from '../format/dates';
import { useErrorMessage } from './useErrorMessage';
import { useRetryCountdown } from './useRetryCountdown';

/** Words an error that stays on screen, followed by the time left while it is a rate limit. */
export function useErrorWithCountdown(error: unknown): string {
  const { t } = useTranslation();
  const message = useErrorMessage()(error);
  const retrySeconds = useRetryCountdown(error);
  return retrySeconds > 0
    ? t('errors.retryIn', { message, countdown: formatCountdown(retrySeconds) })
    : message;
}
