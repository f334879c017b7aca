import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@data/api/ApiError';
import type { Account } from '@data/api/generated/types.gen';
import { zDiscountCodeRequestInput } from '@data/api/generated/zod.gen';
import { validateDiscountCode } from '@data/endpoints/billing';
import { toStoreOffer } from '@domain/plans';
import { useServices } from '@ui/app/ServicesContext';
import { formatCountdown } from '@ui/shared/format/dates';
import { useErrorMessage } from '@ui/shared/hooks/useErrorMessage';
import { useIsOffline } from '@ui/shared/hooks/useIsOffline';
import { useRetryCountdown } from '@ui/shared/hooks/useRetryCountdown';
import { useStoreCheckout } from './useStoreCheckout';

export function useDiscountCodeForm(account: Account) {
  const { t } = useTranslation();
  const { api, billing } = useServices();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const checkout = useStoreCheckout(account);
  const form = useForm({ defaultValues: { code: '' }, resolver: zodResolver(zDiscountCodeRequestInput) });
  const showError = (message: string) => form.setError('code', { type: 'server', message });

  const validation = useMutation({
    mutationFn: (code: string) => validateDiscountCode(api, code),
    onMutate: () => checkout.reset(),
    onSuccess(discount) {
      const offer = toStoreOffer(discount, billing.store);
      if (offer) checkout.start({ kind: 'redeem', offer });
      else showError(t('account.code.notValid'));
    },
    onError(error) {
      if (hasErrorCode(error, 'rate_limited')) return;
      const isInvalid = hasErrorCode(error, 'code_not_valid') || hasErrorCode(error, 'validation_failed');
      showError(isInvalid ? t('account.code.notValid') : getErrorMessage(error));
    },
  });

  const waitSeconds = useRetryCountdown(validation.error);

  function getFieldError(): string | undefined {
    if (waitSeconds > 0) return t('account.code.wait', { countdown: formatCountdown(waitSeconds) });
    const error = form.formState.errors.code;
    if (!error || error.type === 'server') return error?.message;
    return t(error.type === 'too_small' ? 'account.code.required' : 'account.code.notValid');
  }

  const isBusy = validation.isPending || checkout.runningKind !== undefined;
  const isDisabled = isOffline || waitSeconds > 0;
  const submitForm = form.handleSubmit(({ code }) => validation.mutate(code));

  return {
    control: form.control,
    fieldError: getFieldError(),
    outcome: checkout.outcome,
    isOffline,
    isBusy,
    isDisabled,
    submit() {
      if (!isBusy && !isDisabled) void submitForm();
    },
  };
}
