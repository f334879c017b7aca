import type { Clock } from '../clock.js';
import type { PushChannel } from './pushChannel.js';

/** A request that fails sooner, such as on a refused connection, delays no other push. */
const SLOW_FAILURE_MS = 4_000;
const MAX_SLOW_FAILURE_COUNT = 5;

/**
 * After several timeouts in a row, sends one request at a time and defers the other pushes at once, until the
 * gateway answers again. A silent gateway would otherwise occupy the job slots that the other channels need.
 */
export function addCircuitBreaker(sendToChannel: PushChannel, clock: Clock): PushChannel {
  let slowFailureCount = 0;
  let openRequestCount = 0;

  return async function sendThroughCircuitBreaker(deviceToken, message) {
    if (slowFailureCount >= MAX_SLOW_FAILURE_COUNT && openRequestCount > 0) {
      return { outcome: 'retry', reason: `The gateway's last ${slowFailureCount} requests timed out` };
    }
    const startTimeMs = clock.now().getTime();
    openRequestCount++;
    try {
      const result = await sendToChannel(deviceToken, message);
      slowFailureCount = 0;
      return result;
    } catch (error) {
      if (clock.now().getTime() - startTimeMs >= SLOW_FAILURE_MS) slowFailureCount++;
      throw error;
    } finally {
      openRequestCount--;
    }
  };
}
