import type { PushMessage, PushSender } from '../../src/push/pushSender.js';

type RecordedPush = Pick<PushMessage, 'title' | 'body' | 'matchId' | 'triggerId'> & { pushDeviceId: string };

/** Delivers nothing: each push is appended to `pushes`, which GET /dev/pushes serves. */
export class RecordingPushSender implements PushSender {
  readonly pushes: RecordedPush[] = [];

  send({ deviceId, title, body, matchId, triggerId }: PushMessage): ReturnType<PushSender['send']> {
    this.pushes.push({ pushDeviceId: deviceId, title, body, matchId, triggerId });
    return Promise.resolve({ outcome: 'sent' });
  }
}
