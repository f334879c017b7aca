import type { PushTap, Unsubscribe } from '@data/services';

type TapListener = (tap: PushTap) => void;

/** Holds taps until navigation subscribes, and delivers each trigger's tap once. */
export function createTapQueue() {
  const seenTriggerIds = new Set<string>();
  const queuedTaps: PushTap[] = [];
  const listeners = new Set<TapListener>();

  return {
    add(tap: PushTap) {
      // notifee reports a cold-start tap both as an event and as the initial notification.
      if (seenTriggerIds.has(tap.triggerId)) return;
      seenTriggerIds.add(tap.triggerId);
      if (listeners.size === 0) queuedTaps.push(tap);
      listeners.forEach(listener => listener(tap));
    },

    subscribe(listener: TapListener): Unsubscribe {
      listeners.add(listener);
      queuedTaps.splice(0).forEach(tap => listener(tap));
      return () => void listeners.delete(listener);
    },
  };
}
