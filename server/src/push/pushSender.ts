export interface PushMessage {
  /** `<channel>:<token>`, as the phone reports it. */
  deviceId: string;
  title: string;
  body: string;
  matchId: string;
  /** Also the collapse id, so that a repeated delivery is displayed once. */
  triggerId: string;
  expiresAt: Date;
}

export type PushResult =
  | { outcome: 'sent' }
  | { outcome: 'deviceGone'; reason: string }
  | { outcome: 'retry'; reason: string; retryAfterSeconds?: number }
  | { outcome: 'failed'; reason: string };

export interface PushSender {
  /** Settles within 20 s. Gateway and network failures are results, not rejections. */
  send(message: PushMessage): Promise<PushResult>;
}
