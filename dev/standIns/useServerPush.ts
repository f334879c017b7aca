import { useEffect, useState } from 'react';
import type { Push, PushTap } from '@data/services';

const POLL_INTERVAL_MS = 1_000;

export interface ServerPush extends PushTap {
  pushDeviceId: string;
  title: string;
  body: string;
}

async function fetchDevicePushes(apiUrl: string, push: Push): Promise<ServerPush[]> {
  const deviceId = await push.getDeviceId();
  const response = await fetch(`${apiUrl}/dev/pushes`);
  const { pushes }: { pushes: ServerPush[] } = await response.json();
  return pushes.filter(serverPush => serverPush.pushDeviceId === deviceId);
}

/** Polls the dev server, and returns the latest push that it sent to this device since the app started. */
export function useServerPush(apiUrl: string, push: Push) {
  const [serverPush, setServerPush] = useState<ServerPush>();

  useEffect(() => {
    let seenTriggerIds: Set<string> | undefined;

    async function pollServer() {
      const pushes = await fetchDevicePushes(apiUrl, push);
      const newPush = pushes.filter(({ triggerId }) => seenTriggerIds?.has(triggerId) === false).at(-1);
      seenTriggerIds = new Set(pushes.map(({ triggerId }) => triggerId));
      if (newPush && (await push.getPermission()) === 'granted') setServerPush(newPush);
    }

    // The app itself shows when the server is unreachable.
    const pollSilently = () => void pollServer().catch(() => undefined);
    const timer = setInterval(pollSilently, POLL_INTERVAL_MS);
    pollSilently();
    return () => clearInterval(timer);
  }, [apiUrl, push]);

  return { serverPush, dismiss: () => setServerPush(undefined) };
}
