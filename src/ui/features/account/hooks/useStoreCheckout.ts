import { useMutation, useQueryClient } from '@tanstack/react-query';
import { ApiError, hasErrorCode } from '@data/api/ApiError';
import type { Account } from '@data/api/generated/types.gen';
import { queryKeys } from '@data/query/queryKeys';
import type { PaidTier, PurchaseResult, StoreOffer } from '@domain/billing';
import { useServices } from '@ui/app/ServicesContext';
import { useUploadTransaction } from './useUploadTransaction';

export type PurchaseOutcome =
  | 'activated'
  | 'scheduled'
  | 'pending'
  | 'cancelled'
  | 'storeFailed'
  | 'unconfirmed'
  | 'refused'
  | 'ownedByOtherAccount'
  | 'nothingToRestore';

type CheckoutRequest =
  { kind: 'purchase'; tier: PaidTier } | { kind: 'redeem'; offer: StoreOffer } | { kind: 'restore' };

function getFailureOutcome(error: unknown): PurchaseOutcome {
  if (hasErrorCode(error, 'purchase_owned_by_other_account')) return 'ownedByOtherAccount';
  if (hasErrorCode(error, 'verification_failed')) return 'refused';
  return error instanceof ApiError ? 'unconfirmed' : 'storeFailed';
}

/** Runs one store action at a time, and reports how the last one ended. */
export function useStoreCheckout(account: Account) {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const uploadTransaction = useUploadTransaction();

  async function completePurchase(result: PurchaseResult, tier: PaidTier): Promise<PurchaseOutcome> {
    if (result.status !== 'purchased') return result.status;
    const upload = await uploadTransaction(result.transaction);
    if (upload.status !== 'entitled') return upload.status === 'pending' ? 'pending' : 'refused';
    return upload.account.tier === tier ? 'activated' : 'scheduled';
  }

  async function restorePurchases(): Promise<PurchaseOutcome> {
    const statuses = [];
    for (const transaction of await billing.restore())
      statuses.push((await uploadTransaction(transaction)).status);
    if (statuses.includes('entitled')) return 'activated';
    return statuses.includes('pending') ? 'pending' : 'nothingToRestore';
  }

  async function runRequest(request: CheckoutRequest): Promise<PurchaseOutcome> {
    switch (request.kind) {
      case 'purchase':
        return completePurchase(await billing.purchase(request.tier, account.id), request.tier);
      case 'redeem':
        return completePurchase(await billing.redeem(request.offer, account.id), request.offer.tier);
      case 'restore':
        return restorePurchases();
    }
  }

  const mutation = useMutation({
    mutationFn: runRequest,
    onMutate: () => account.tier,
    // useTransactionSync keeps trying a transaction that could not be uploaded.
    onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.unfinishedTransactions }),
  });

  const outcome = mutation.error ? getFailureOutcome(mutation.error) : mutation.data;
  const hasCompletedLater =
    (outcome === 'pending' || outcome === 'unconfirmed') && account.tier !== mutation.context;
  return {
    start: mutation.mutate,
    reset: mutation.reset,
    runningKind: mutation.isPending ? mutation.variables.kind : undefined,
    outcome: hasCompletedLater ? 'activated' : outcome,
  };
}
