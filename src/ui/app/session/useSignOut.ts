import { useServices } from '@ui/app/ServicesContext';

/** Returns a function that signs this device out at once, whether or not the server can be reached. */
export function useSignOut(): () => Promise<void> {
  const { sessionStore, sessionRevoker, push } = useServices();

  return () => {
    const { token, end } = sessionStore.getState();
    if (token !== null) sessionRevoker.revoke(token);
    push.unregister();
    return end();
  };
}
