import { z } from 'zod';
import type { AccountConfig } from '../account/config.js';
import type { Clock } from '../clock.js';
import { createAccessTokenProvider, serviceAccountSettingSchema } from '../google/accessToken.js';
import { privateKeySchema } from '../settingSchemas.js';
import { APNS_PRODUCTION_ORIGIN, APNS_SANDBOX_ORIGIN, createApnsChannel } from './apnsChannel.js';
import { createChannelRouter } from './channelRouter.js';
import { addCircuitBreaker } from './circuitBreaker.js';
import { createFcmChannel, FCM_SCOPE } from './fcmChannel.js';
import type { PushChannel } from './pushChannel.js';
import type { PushSender } from './pushSender.js';

export const pushConfigSchema = z.object({
  APNS_KEY_ID: z.string().optional(),
  APNS_PRIVATE_KEY: privateKeySchema.optional(),
  APNS_SANDBOX_KEY_ID: z.string().optional(),
  APNS_SANDBOX_PRIVATE_KEY: privateKeySchema.optional(),
  FCM_SERVICE_ACCOUNT: serviceAccountSettingSchema.optional(),
});

type PushConfig = z.output<typeof pushConfigSchema> & Pick<AccountConfig, 'APPLE_TEAM_ID' | 'APPLICATION_ID'>;

/** Apple restricts a key to one environment, so each has its own settings. */
const APNS_ENVIRONMENTS = [
  { channelName: 'apns', settingPrefix: 'APNS', origin: APNS_PRODUCTION_ORIGIN },
  { channelName: 'apns-sandbox', settingPrefix: 'APNS_SANDBOX', origin: APNS_SANDBOX_ORIGIN },
] as const;

/** A channel is off until its credentials are set. Throws when they are incomplete. */
export function createPushSender(config: PushConfig, clock: Clock): PushSender {
  const channels = new Map<string, PushChannel>();
  const addChannel = (name: string, channel: PushChannel) =>
    channels.set(name, addCircuitBreaker(channel, clock));

  for (const { channelName, settingPrefix, origin } of APNS_ENVIRONMENTS) {
    const teamId = config.APPLE_TEAM_ID;
    const keyId = config[`${settingPrefix}_KEY_ID`];
    const privateKey = config[`${settingPrefix}_PRIVATE_KEY`];
    if (!keyId && !privateKey) continue;
    if (!teamId || !keyId || !privateKey) {
      throw new Error(
        `Invalid configuration: set APPLE_TEAM_ID, ${settingPrefix}_KEY_ID and ${settingPrefix}_PRIVATE_KEY together`,
      );
    }
    const bundleId = config.APPLICATION_ID;
    addChannel(channelName, createApnsChannel({ origin, teamId, bundleId, keyId, privateKey, clock }));
  }

  const serviceAccount = config.FCM_SERVICE_ACCOUNT;
  if (serviceAccount) {
    const getAccessToken = createAccessTokenProvider({ serviceAccount, scope: FCM_SCOPE, clock });
    addChannel('fcm', createFcmChannel({ projectId: serviceAccount.project_id, getAccessToken, clock }));
  }

  return createChannelRouter(channels);
}
