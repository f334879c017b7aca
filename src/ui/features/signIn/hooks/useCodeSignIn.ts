import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@data/api/ApiError';
import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@domain/signIn';
import { useErrorMessage } from '@ui/shared/hooks/useErrorMessage';
import { useRetryCountdown } from '@ui/shared/hooks/useRetryCountdown';
import { useSignInVerification } from './useSignInVerification';

export function useCodeSignIn(email: string) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [code, setCode] = useState('');
  const verification = useSignInVerification();
  const retrySeconds = useRetryCountdown(verification.error);

  function describeError(error: Error) {
    return hasErrorCode(error, 'invalid_sign_in')
      ? t('signIn.checkEmail.invalidCode')
      : getErrorMessage(error);
  }

  return {
    code,
    /** Submits as soon as the code is complete. */
    changeCode(text: string) {
      const nextCode = normalizeSignInCode(text);
      if (nextCode === code || verification.isPending) return;
      setCode(nextCode);
      if (retrySeconds > 0) return;
      if (nextCode.length === SIGN_IN_CODE_LENGTH) verification.mutate({ email, code: nextCode });
      else verification.reset();
    },
    submitCode: () => verification.mutate({ email, code }),
    canSubmit: code.length === SIGN_IN_CODE_LENGTH && retrySeconds === 0,
    isVerifying: verification.isPending,
    retrySeconds,
    error: verification.error && describeError(verification.error),
  };
}
