import type { Services } from '../services.js';
import {
  claimDuePushes,
  enqueuePushJob,
  removePushDevice,
  savePushAttempts,
  type ClaimedPush,
  type PushAttempt,
} from './pushQueue.js';
import type { PushMessage, PushResult } from './pushSender.js';
import { composePushText } from './pushText.js';

const MAX_PUSH_AGE_MS = 5 * 60_000;
const BATCH_SIZE = 200;
const MAX_ATTEMPT_COUNT = 5;
const FIRST_RETRY_SECONDS = 10;

async function sendToDevice(
  { pushSender, database, logger }: Services,
  message: PushMessage,
): Promise<PushResult> {
  const result = await pushSender.send(message);
  if (result.outcome === 'deviceGone') await removePushDevice(database, message.deviceId);
  if ('reason' in result) logger.warn({ triggerId: message.triggerId, ...result }, 'Push was not accepted');
  return result;
}

/** A push counts as sent once any of the user's devices has it. */
function toAttempt({ id, attemptCount }: ClaimedPush, results: PushResult[]): PushAttempt {
  if (results.some(result => result.outcome === 'sent')) return { id, state: 'sent' };
  if (results.every(result => result.outcome === 'deviceGone')) return { id, state: 'noDevice' };
  const retry = results.find(result => result.outcome === 'retry');
  if (!retry || attemptCount >= MAX_ATTEMPT_COUNT) return { id, state: 'failed' };
  const backoffSeconds = FIRST_RETRY_SECONDS * 2 ** (attemptCount - 1);
  const retryAfterSeconds = Math.min(
    Math.max(backoffSeconds, retry.retryAfterSeconds ?? 0),
    MAX_PUSH_AGE_MS / 1000,
  );
  return { id, state: 'pending', retryAfterSeconds };
}

async function deliverPush(services: Services, matchId: string, push: ClaimedPush): Promise<PushAttempt> {
  const [firstTrigger, ...otherTriggers] = push.triggers;
  const expiresAt = new Date(push.createdAt.getTime() + MAX_PUSH_AGE_MS);
  // No trigger is left when each was retracted, or its alert deleted, before the push went out.
  if (!firstTrigger || services.clock.now() > expiresAt) return { id: push.id, state: 'expired' };

  const text = composePushText(push, [firstTrigger, ...otherTriggers]);
  const content = { ...text, matchId, triggerId: firstTrigger.id, expiresAt };
  const results = await Promise.all(
    push.deviceIds.map(deviceId => sendToDevice(services, { ...content, deviceId })),
  );
  return toAttempt(push, results);
}

/** Sends the match's due pushes. Several workers may run it at once; each push is claimed by one. */
export async function deliverPushes(services: Services, matchId: string): Promise<void> {
  const { database, clock } = services;
  let pushes: ClaimedPush[];
  do {
    pushes = await claimDuePushes(database, matchId, BATCH_SIZE, clock.now());
    if (pushes.length === 0) return;
    const attempts = await Promise.all(pushes.map(push => deliverPush(services, matchId, push)));
    await savePushAttempts(database, attempts, clock.now());
    for (const delaySeconds of new Set(attempts.flatMap(attempt => attempt.retryAfterSeconds ?? []))) {
      await enqueuePushJob(database, matchId, delaySeconds);
    }
  } while (pushes.length === BATCH_SIZE);
}
