import { onlineManager } from '@tanstack/react-query';
import { createFakeConnectivity } from '../../../dev/standIns/connectivity';
import { createConnectionMonitor, HEALTH_CHECK_INTERVAL_MS } from './connectionMonitor';

function startMonitor({ isConnected }) {
  const connectivity = createFakeConnectivity(isConnected);
  const checkHealth = jest.fn();
  const monitor = createConnectionMonitor(connectivity, checkHealth);
  monitor.start();
  return { connectivity, checkHealth, monitor };
}

beforeEach(() => jest.useFakeTimers());

test('is offline without a network', () => {
  startMonitor({ isConnected: false });

  expect(onlineManager.isOnline()).toBe(false);
});

test('is offline when the network is up but the server is unreachable', () => {
  const { monitor } = startMonitor({ isConnected: true });

  monitor.setServerReachable(false);

  expect(onlineManager.isOnline()).toBe(false);
});

test('checks an unreachable server until it answers', () => {
  const { monitor, checkHealth } = startMonitor({ isConnected: true });

  monitor.setServerReachable(false);
  jest.advanceTimersByTime(2 * HEALTH_CHECK_INTERVAL_MS);
  monitor.setServerReachable(true);
  jest.advanceTimersByTime(2 * HEALTH_CHECK_INTERVAL_MS);

  expect(checkHealth).toHaveBeenCalledTimes(2);
});

test('checks the server as soon as the network returns, and not before', () => {
  const { monitor, connectivity, checkHealth } = startMonitor({ isConnected: false });
  monitor.setServerReachable(false);
  jest.advanceTimersByTime(HEALTH_CHECK_INTERVAL_MS);

  connectivity.setConnected(true);

  expect(checkHealth).toHaveBeenCalledTimes(1);
});
