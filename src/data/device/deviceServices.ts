import type { Services } from '@data/services';
import { createBaseServices } from './baseServices';
import { createStoreBilling } from './billing';
import { getRequiredSetting } from './config';
import { startCrashReporter } from './crashReporter';
import { createIdentitySignIn } from './identity';
import { createDevicePush } from './push';

export function createDeviceServices(): Services {
  // First, so that it reports a failure of the other services.
  const crashReporter = startCrashReporter();
  const baseServices = createBaseServices();
  return {
    ...baseServices,
    apiUrl: getRequiredSetting('API_URL').replace(/\/$/, ''),
    billing: createStoreBilling(),
    push: createDevicePush(baseServices.settings, crashReporter),
    identity: createIdentitySignIn(),
    crashReporter,
  };
}
