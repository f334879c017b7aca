import { NativeModules } from 'react-native';
import { createIdentitySignIn } from '@data/device/identity';
import { isAndroid, phone } from './nativeModules';

const { RNAppleAuthModule, RNGoogleSignin } = NativeModules;

const createNativeError = code => Object.assign(new Error('Native error'), { code });

function createIdentityWithGoogle() {
  Object.assign(phone.config, { GOOGLE_WEB_CLIENT_ID: 'web', GOOGLE_IOS_CLIENT_ID: 'ios' });
  return createIdentitySignIn();
}

test('offers Apple on iOS only, and no Google without client ids', () => {
  expect(createIdentitySignIn().providers).toEqual(isAndroid ? [] : ['apple']);
});

test('offers Google when its client ids are set', () => {
  expect(createIdentityWithGoogle().providers).toContain('google');
});

test("returns Google's identity token", async () => {
  RNGoogleSignin.signIn.mockResolvedValue({ idToken: 'google-token' });

  expect(await createIdentityWithGoogle().signInWithGoogle()).toEqual({ identityToken: 'google-token' });
});

test('returns null when Google sign-in is cancelled', async () => {
  RNGoogleSignin.signIn.mockRejectedValue(createNativeError('cancelled'));

  expect(await createIdentityWithGoogle().signInWithGoogle()).toBeNull();
});

if (!isAndroid) {
  test("passes the nonce to Apple and returns Apple's credentials", async () => {
    const credentials = { identityToken: 'apple-token', authorizationCode: 'code' };
    RNAppleAuthModule.performRequest.mockResolvedValue({ ...credentials, user: 'user' });

    expect(await createIdentitySignIn().signInWithApple('nonce')).toEqual(credentials);
    expect(RNAppleAuthModule.performRequest).toHaveBeenCalledWith(
      expect.objectContaining({ nonce: 'nonce' }),
    );
  });

  test('returns null when Apple sign-in is cancelled', async () => {
    RNAppleAuthModule.performRequest.mockRejectedValue(createNativeError('1001'));

    expect(await createIdentitySignIn().signInWithApple('nonce')).toBeNull();
  });
}
