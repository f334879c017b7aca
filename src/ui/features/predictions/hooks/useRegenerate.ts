import { useMutation } from '@tanstack/react-query';
import throttle from 'lodash.throttle';
import { useEffect, useMemo } from 'react';
import { hasErrorCode } from '@data/api/ApiError';
import { regeneratePrediction } from '@data/endpoints/predictions';
import { queryKeys } from '@data/query/queryKeys';
import { useServices } from '@ui/app/ServicesContext';

const TAP_THROTTLE_MS = 1000;

export function useRegenerate(matchId: string) {
  const { api, queryClient } = useServices();
  const queryKey = queryKeys.matchPredictions(matchId);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => regeneratePrediction(api, matchId),
    onSuccess: async predictions => {
      // A poll that started earlier would overwrite the new prediction.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, predictions);
      void queryClient.invalidateQueries({ queryKey: queryKeys.allMatches });
    },
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });
  const regenerate = useMemo(() => throttle(() => mutate(), TAP_THROTTLE_MS, { trailing: false }), [mutate]);
  useEffect(() => regenerate.cancel, [regenerate]);

  // After these two errors, the refetched regeneration state explains the refusal.
  const isRefusal = hasErrorCode(error, 'regeneration_cooldown') || hasErrorCode(error, 'quota_exceeded');
  return { regenerate, isPending, error: isRefusal ? null : error };
}
