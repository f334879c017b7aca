import { AuthorizationStatus } from '@notifee/react-native';
import { NativeModules } from 'react-native';
import { createDeviceServices } from '@data/device/deviceServices';
import { isAndroid, phone } from './nativeModules';

const { NativePush, NotifeeApiModule } = NativeModules;
const tap = { matchId: 'match-1', triggerId: 'trigger-1' };

const flushPromises = () => new Promise(resolve => setTimeout(resolve));

test('delivers the tap that launched the app to a later subscriber', async () => {
  phone.queuedTaps.push(tap);
  const { push } = createDeviceServices();
  await flushPromises();
  const listener = jest.fn();

  push.onOpen(listener);

  expect(listener.mock.calls).toEqual([[tap]]);
});

test('delivers a tap once while the app is running, even when it is reported twice', async () => {
  const listener = jest.fn();
  createDeviceServices().push.onOpen(listener);

  phone.queuedTaps.push(tap, tap);
  NativePush.onTapQueued.emit();
  await flushPromises();

  expect(listener.mock.calls).toEqual([[tap]]);
});

test('reports a refreshed device id', () => {
  const listener = jest.fn();
  createDeviceServices().push.onDeviceIdChange(listener);

  NativePush.onDeviceIdChange.emit('fcm:new');

  expect(listener).toHaveBeenCalledWith('fcm:new');
});

test('unregisters through the native module', () => {
  createDeviceServices().push.unregister();

  expect(NativePush.unregister).toHaveBeenCalledTimes(1);
});

test('reports the permission as undetermined before the first request', async () => {
  phone.authorizationStatus = isAndroid ? AuthorizationStatus.DENIED : AuthorizationStatus.NOT_DETERMINED;

  expect(await createDeviceServices().push.getPermission()).toBe('undetermined');
});

test.each([
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.DENIED, 'denied'],
])('reports authorizationStatus=%i after a request as %s', async (status, expectedPermission) => {
  phone.authorizationStatus = status;

  expect(await createDeviceServices().push.requestPermission()).toBe(expectedPermission);
});

if (isAndroid) {
  test('reports the permission as denied when the channel is blocked', async () => {
    NotifeeApiModule.isChannelBlocked.mockResolvedValue(true);

    expect(await createDeviceServices().push.getPermission()).toBe('denied');
  });

  test('displays a message that arrives in the foreground', async () => {
    createDeviceServices();

    NativePush.onForegroundMessage.emit({ ...tap, title: 'Late corners', body: 'Corners ≥ 8' });

    expect(NotifeeApiModule.displayNotification.mock.calls[0][0]).toMatchObject({
      id: tap.triggerId,
      title: 'Late corners',
      data: tap,
      android: { channelId: 'alerts' },
    });
  });

  test('delivers the tap on a local notification that launched the app', async () => {
    NotifeeApiModule.getInitialNotification.mockResolvedValue({ notification: { data: tap } });
    const listener = jest.fn();

    createDeviceServices().push.onOpen(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[tap]]);
  });
}
