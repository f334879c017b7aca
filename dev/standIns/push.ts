import { createTapQueue } from '@data/device/tapQueue';
import type { KeyValueStorage, Push, PushPermission, PushTap } from '@data/services';

export const PUSH_PERMISSION_KEY = 'dev.pushPermission';
const DEVICE_ID_KEY = 'dev.pushDeviceId';

export interface FakePush extends Push {
  emitTap(tap: PushTap): void;
}

/** Grants permission when asked, unless `storage` already holds an answer. */
export function createFakePush(storage: KeyValueStorage): FakePush {
  const tapQueue = createTapQueue();
  let deviceId = loadDeviceId(storage);

  async function getPermission() {
    return ((await storage.getItem(PUSH_PERMISSION_KEY)) ?? 'undetermined') as PushPermission;
  }

  const grantPermission = () => storage.setItem(PUSH_PERMISSION_KEY, 'granted');

  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === 'undetermined') await grantPermission();
      return getPermission();
    },
    openSettings: grantPermission,
    getDeviceId: () => deviceId,
    unregister() {
      deviceId = storage.removeItem(DEVICE_ID_KEY).then(() => loadDeviceId(storage));
    },
    onDeviceIdChange: () => () => {},
    onOpen: tapQueue.subscribe,
    emitTap: tapQueue.add,
  };
}

async function loadDeviceId(storage: KeyValueStorage): Promise<string> {
  const deviceId = (await storage.getItem(DEVICE_ID_KEY)) ?? `dev:${Math.random().toString(36).slice(2)}`;
  await storage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
