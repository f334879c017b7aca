import { onlineManager } from '@tanstack/react-query';
import { ApiError } from '@data/api/ApiError';
import type { ApiClient } from '@data/api/client';
import { revokeSession } from '@data/endpoints/auth';
import type { Services, Unsubscribe } from '@data/services';

/** A session receives pushes until the server revokes it, so its token is kept until that succeeds. */
export function createSessionRevoker(
  api: ApiClient,
  { revocationStore, crashReporter }: Pick<Services, 'revocationStore' | 'crashReporter'>,
) {
  async function tryRevoke(token: string): Promise<boolean> {
    try {
      await revokeSession(api, token);
      return true;
    } catch (error) {
      return error instanceof ApiError && error.status === 401;
    }
  }

  async function revokeStoredToken() {
    const token = await revocationStore.read();
    if (token !== null && (await tryRevoke(token))) await revocationStore.clear();
  }

  const retryRevocation = () => void revokeStoredToken().catch(crashReporter.reportError);

  return {
    revoke(token: string) {
      revocationStore.write(token).then(retryRevocation, crashReporter.reportError);
    },

    /** Retries now and after every reconnection. */
    start(): Unsubscribe {
      retryRevocation();
      return onlineManager.subscribe(isOnline => isOnline && retryRevocation());
    },
  };
}
