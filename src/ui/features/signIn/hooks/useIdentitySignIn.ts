import { useMutation, useQuery } from '@tanstack/react-query';
import type { ApiClient } from '@data/api/client';
import { createNonce, getSignInProviders, signInWithApple, signInWithGoogle } from '@data/endpoints/auth';
import { queryKeys } from '@data/query/queryKeys';
import type { IdentityProvider, IdentitySignIn } from '@data/services';
import { useServices } from '@ui/app/ServicesContext';
import { useSession } from '@ui/app/session/useSession';
import { useErrorWithCountdown } from '@ui/shared/hooks/useErrorWithCountdown';

/** Resolves to null when the user cancels the provider's sheet. */
async function requestSession(api: ApiClient, identity: IdentitySignIn, provider: IdentityProvider) {
  if (provider === 'google') {
    const credential = await identity.signInWithGoogle();
    return credential && signInWithGoogle(api, credential);
  }
  const { nonce } = await createNonce(api);
  const credential = await identity.signInWithApple(nonce);
  return credential && signInWithApple(api, { ...credential, nonce });
}

export function useIdentitySignIn() {
  const { api, identity } = useServices();
  const startSession = useSession(session => session.start);

  const { data: serverProviders } = useQuery({
    queryKey: queryKeys.signInProviders,
    queryFn: ({ signal }) => getSignInProviders(api, signal),
  });

  const signIn = useMutation({
    async mutationFn(provider: IdentityProvider) {
      const session = await requestSession(api, identity, provider);
      if (session) await startSession(session.token);
    },
  });

  const errorMessage = useErrorWithCountdown(signIn.error);

  return {
    // Shown until the server says otherwise, so that the layout does not jump on a slow connection.
    providers: identity.providers.filter(provider => serverProviders?.[provider] !== false),
    pendingProvider: signIn.isPending ? signIn.variables : undefined,
    error: signIn.error && errorMessage,
    signInWith(provider: IdentityProvider) {
      if (!signIn.isPending) signIn.mutate(provider);
    },
  };
}
