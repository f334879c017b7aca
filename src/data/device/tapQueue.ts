import type { PushTap, Unsubscribe } from '@data/services';

type TapListener = (tap: PushTap) => void;

/** Holds taps until navigation subscribes, and delivers each trigger's tap once. */
export function createTapQueue() {
  const seenTriggerIds = new Set<string>();
  const queuedTaps: PushTap[] = [];
  const listeners = new Set<TapListener>();

  function deliverQueuedTaps() {
    if (listeners.size === 0) return;
    for (const tap of queuedTaps.splice(0)) listeners.forEach(listener => listener(tap));
  }

  return {
    add(tap: PushTap) {
      // notifee reports a cold-start tap both as an event and as the initial notification.
      if (seenTriggerIds.has(tap.triggerId)) return;
      seenTriggerIds.add(tap.triggerId);
      queuedTaps.push(tap);
      deliverQueuedTaps();
    },

    subscribe(listener: TapListener): Unsubscribe {
      listeners.add(listener);
      deliverQueuedTaps();
      return () => void listeners.delete(listener);
    },
  };
}
