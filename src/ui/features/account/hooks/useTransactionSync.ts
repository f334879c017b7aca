import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { ApiError } from '@data/api/ApiError';
import { queryKeys } from '@data/query/queryKeys';
import type { StoreTransaction } from '@domain/billing';
import { useServices } from '@ui/app/ServicesContext';
import { useUploadTransaction } from './useUploadTransaction';

const RETRY_INTERVAL_MS = 60_000;

function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 400 || error.status === 409);
}

/** Uploads transactions that arrive outside a checkout: renewals, approvals and those made while the app was closed. */
export function useTransactionSync(): void {
  const { billing } = useServices();
  const uploadTransaction = useUploadTransaction();

  // A query, for its refetching: at sign-in, on resume, on reconnect, and every minute while an upload is failing.
  const { refetch } = useQuery({
    queryKey: queryKeys.unfinishedTransactions,
    staleTime: 0,
    refetchInterval: ({ state }) => (state.error instanceof ApiError ? RETRY_INTERVAL_MS : false),
    async queryFn() {
      const transactions = await billing.getUnfinishedTransactions();
      for (const transaction of transactions) {
        await uploadTransaction(transaction).catch((error: unknown) => {
          if (!isRefusal(error)) throw error;
        });
      }
      return transactions.length;
    },
  });

  const handleTransaction = useEffectEvent((transaction: StoreTransaction) => {
    uploadTransaction(transaction).catch(() => refetch());
  });
  useEffect(() => billing.onTransaction(transaction => handleTransaction(transaction)), [billing]);
}
