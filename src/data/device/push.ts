import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { CrashReporter, KeyValueStorage, Push, PushPermission } from '@data/services';
import NativePush from '../../../specs/NativePush';
import { CHANNEL_ID, startAndroidNotifications } from './androidNotifications';
import { createTapQueue } from './tapQueue';

const PERMISSION_REQUESTED_KEY = 'hasRequestedPushPermission';

/** Older Android versions have no permission dialog: notifications are on until the user blocks them. */
const ANDROID_PERMISSION_API_LEVEL = 33;

export function createDevicePush(settings: KeyValueStorage, crashReporter: CrashReporter): Push {
  const tapQueue = createTapQueue();

  function takeNativeTaps() {
    NativePush.takeQueuedTaps().then(taps => taps.forEach(tapQueue.add), crashReporter.reportError);
  }

  if (Platform.OS === 'android') startAndroidNotifications(tapQueue.add, crashReporter);
  NativePush.onTapQueued(takeNativeTaps);
  NativePush.startEvents();
  takeNativeTaps();

  return {
    getPermission: () => getPermission(settings),

    async requestPermission() {
      await notifee.requestPermission({ alert: true, sound: true, badge: false });
      await settings.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission(settings);
    },

    getDeviceId: () => NativePush.getDeviceId(),

    unregister: () => NativePush.unregister(),

    onDeviceIdChange(listener) {
      const subscription = NativePush.onDeviceIdChange(listener);
      return () => subscription.remove();
    },

    onOpen: tapQueue.subscribe,

    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  };
}

async function getPermission(settings: KeyValueStorage): Promise<PushPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    return (await isAndroidDialogPending(settings)) ? 'undetermined' : 'denied';
  }
  return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
}

/** Android reports DENIED before the user has been asked, too. */
async function isAndroidDialogPending(settings: KeyValueStorage): Promise<boolean> {
  const hasDialog = Platform.OS === 'android' && Platform.Version >= ANDROID_PERMISSION_API_LEVEL;
  return hasDialog && (await settings.getItem(PERMISSION_REQUESTED_KEY)) === null;
}
