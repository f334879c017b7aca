import { useCallback, useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 250;

/** Returns the whole seconds until `deadline` (ISO timestamp or epoch milliseconds), or 0 when it is past or absent. */
export function useCountdown(deadline: string | number | null | undefined): number {
  const deadlineMs = deadline ? new Date(deadline).getTime() : 0;
  const subscribe = useCallback(
    (notify: () => void) => {
      const timer = setInterval(() => {
        if (Date.now() >= deadlineMs) clearInterval(timer);
        notify();
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [deadlineMs],
  );
  return useSyncExternalStore(subscribe, () => Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)));
}
