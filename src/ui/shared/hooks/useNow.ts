import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the time in epoch milliseconds, updated every `intervalMs` and when the app resumes. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return now;
}
