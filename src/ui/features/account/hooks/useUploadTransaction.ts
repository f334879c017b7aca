import { recordPurchase } from '@data/endpoints/billing';
import { queryKeys } from '@data/query/queryKeys';
import type { StoreTransaction } from '@domain/billing';
import { useServices } from '@ui/app/ServicesContext';
import { useSetAccount } from './useAccount';

/** Returns a function that has the server verify a transaction. Until that succeeds, the store keeps offering it. */
export function useUploadTransaction() {
  const { api, billing, crashReporter, queryClient } = useServices();
  const setAccount = useSetAccount();

  return async (transaction: StoreTransaction) => {
    const result = await recordPurchase(api, { store: billing.store, receipt: transaction.receipt });
    await setAccount(result.account);
    // The alert list carries the tier and its limit.
    void queryClient.invalidateQueries({ queryKey: queryKeys.alerts });
    if (result.status !== 'pending')
      await billing.finishTransaction(transaction).catch(crashReporter.reportError);
    return result;
  };
}
