import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStorage, TokenStore } from '@data/services';

const USERNAME = 'session';

/** iOS keeps keychain items after an uninstall but deletes settings, so this key marks the current install. */
const INSTALL_MARKER_KEY = 'hasWrittenKeychain';

export function createKeychainTokenStore(service: string, settings: KeyValueStorage): TokenStore {
  async function clear() {
    await resetGenericPassword({ service });
  }

  return {
    async read() {
      if ((await settings.getItem(INSTALL_MARKER_KEY)) === null) {
        await clear();
        return null;
      }
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },

    async write(token) {
      const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
      const result = await setGenericPassword(USERNAME, token, { service, accessible });
      if (!result) throw new Error('The keychain did not store the session token');
      await settings.setItem(INSTALL_MARKER_KEY, 'true');
    },

    clear,
  };
}
