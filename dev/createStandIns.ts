import type { KeyValueStorage } from '@data/services';
import { createFakeBilling } from './standIns/billing';
import { createFakeIdentity } from './standIns/identity';
import { createFakePush } from './standIns/push';

/** Replacements for the services that need a store account or credentials, on the phone and in the preview. */
export function createStandIns(apiUrl: string, storage: KeyValueStorage) {
  return {
    billing: createFakeBilling(storage),
    push: createFakePush(storage),
    identity: createFakeIdentity(apiUrl),
    crashReporter: { reportError: (error: Error) => console.error(error) },
  };
}
