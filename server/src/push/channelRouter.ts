import type { PushChannel } from './pushChannel.js';
import type { PushSender } from './pushSender.js';

const DEVICE_ID_PATTERN = /^(?<channelName>[a-z-]+):(?<deviceToken>.+)$/;

/** Sends each message through the channel that its device id names. */
export function createChannelRouter(channels: ReadonlyMap<string, PushChannel>): PushSender {
  return {
    async send(message) {
      const { channelName, deviceToken } = DEVICE_ID_PATTERN.exec(message.deviceId)?.groups ?? {};
      if (!channelName || !deviceToken) {
        return { outcome: 'failed', reason: 'deviceId does not have the form <channel>:<token>' };
      }
      const sendToChannel = channels.get(channelName);
      if (!sendToChannel) return { outcome: 'failed', reason: `channel=${channelName} is not configured` };

      try {
        return await sendToChannel(deviceToken, message);
      } catch (error) {
        return { outcome: 'retry', reason: `Request to channel=${channelName} failed: ${String(error)}` };
      }
    },
  };
}
