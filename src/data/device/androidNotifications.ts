import notifee, { AndroidImportance, EventType, type Event, type Notification } from '@notifee/react-native';
import type { CrashReporter, PushTap } from '@data/services';
import NativePush, { type NativeMessage } from '../../../specs/NativePush';

/** The server names this channel in every FCM message. */
export const CHANNEL_ID = 'alerts';

const CHANNEL = {
  id: CHANNEL_ID,
  name: 'Match alerts',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

function displayMessage({ title, body, matchId, triggerId }: NativeMessage) {
  return notifee.displayNotification({
    id: triggerId,
    title,
    body,
    data: { matchId, triggerId },
    android: { channelId: CHANNEL_ID, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
  });
}

/**
 * Creates the channel, displays the messages that arrive in the foreground and reports taps on them.
 * iOS needs none of this, because PushCenter.swift lets the system display every message.
 */
export function startAndroidNotifications(onTap: (tap: PushTap) => void, { reportError }: CrashReporter) {
  function reportTap(notification: Notification | undefined) {
    const { matchId, triggerId } = notification?.data ?? {};
    if (typeof matchId === 'string' && typeof triggerId === 'string') onTap({ matchId, triggerId });
  }

  function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) reportTap(detail.notification);
  }

  notifee.createChannel(CHANNEL).catch(reportError);
  NativePush.onForegroundMessage(message => void displayMessage(message).catch(reportError));
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));
  notifee.getInitialNotification().then(initial => reportTap(initial?.notification), reportError);
}
