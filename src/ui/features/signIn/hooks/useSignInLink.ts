import { useEffect } from 'react';
import { ApiError } from '@data/api/ApiError';
import { useErrorMessage } from '@ui/shared/hooks/useErrorMessage';
import { useSignInVerification } from './useSignInVerification';

export function useSignInLink(token: string) {
  const getErrorMessage = useErrorMessage();
  const { mutate: verify, error } = useSignInVerification();

  useEffect(() => verify({ token }), [verify, token]);

  return {
    isLinkRejected: error instanceof ApiError && error.status === 400,
    error: error && getErrorMessage(error),
    retry: () => verify({ token }),
  };
}
