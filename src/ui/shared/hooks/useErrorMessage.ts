import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@data/api/ApiError';

/** Returns a function that words an error for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();

  return useCallback(
    error => {
      if (!(error instanceof ApiError)) return t('errors.unexpected');
      if (error.kind === 'timeout') return t('errors.timeout');
      if (error.kind === 'network') return t('errors.network');
      if (error.code === 'guru_busy') return t('errors.guruBusy');
      if (error.kind === 'invalidResponse' || error.status === 500) return t('errors.server');
      return error.message;
    },
    [t],
  );
}
