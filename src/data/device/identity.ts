import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin, isErrorWithCode } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type { IdentityProvider, IdentitySignIn } from '@data/services';
import { getSetting } from './config';

export function createIdentitySignIn(): IdentitySignIn {
  const providers: IdentityProvider[] = appleAuth.isSupported ? ['apple'] : [];

  const webClientId = getSetting('GOOGLE_WEB_CLIENT_ID');
  const iosClientId = getSetting('GOOGLE_IOS_CLIENT_ID');
  if (webClientId && (Platform.OS === 'android' || iosClientId)) {
    GoogleSignin.configure({ webClientId, iosClientId });
    providers.push('google');
  }

  return { providers, signInWithApple, signInWithGoogle };
}

/** The library sends the SHA-256 of `nonce` to Apple. */
async function signInWithApple(nonce: string) {
  try {
    const { identityToken, authorizationCode } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
      nonce,
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple returned no identityToken or no authorizationCode');
    }
    return { identityToken, authorizationCode };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === appleAuth.Error.CANCELED) return null;
    throw error;
  }
}

async function signInWithGoogle() {
  await GoogleSignin.hasPlayServices();
  // Without this, Google reuses the previous account and never shows the account chooser.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  if (!response.data.idToken) throw new Error('Google returned no idToken: check GOOGLE_WEB_CLIENT_ID');
  return { identityToken: response.data.idToken };
}
