import { expect, test, vi } from 'vitest';
import { addCircuitBreaker } from '../../src/push/circuitBreaker.js';
import { createTestClock } from '../support/testApp.js';

/** Returns a channel whose gateway has failed 5 times, each after `failureSeconds`, and now accepts pushes. */
async function createRecoveredChannel(failureSeconds: number) {
  const clock = createTestClock();
  const sendToGateway = vi.fn(async () => {
    clock.advanceSeconds(failureSeconds);
    throw new Error('No response');
  });
  const send = addCircuitBreaker(sendToGateway, clock);
  for (let count = 0; count < 5; count++) await expect(send('token', {})).rejects.toThrow();
  sendToGateway.mockResolvedValue({ outcome: 'sent' });
  return send;
}

async function sendTwoPushes(send) {
  const results = await Promise.all([send('first', {}), send('second', {})]);
  return results.map(result => result.outcome);
}

test('after repeated timeouts, one push tries the gateway and the others are deferred', async () => {
  expect(await sendTwoPushes(await createRecoveredChannel(10))).toEqual(['sent', 'retry']);
});

test('one answer from the gateway closes the circuit', async () => {
  const send = await createRecoveredChannel(10);
  await send('token', {});

  expect(await sendTwoPushes(send)).toEqual(['sent', 'sent']);
});

test('immediate failures defer no push', async () => {
  expect(await sendTwoPushes(await createRecoveredChannel(0))).toEqual(['sent', 'sent']);
});
