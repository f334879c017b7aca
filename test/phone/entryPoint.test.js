import { screen, waitFor } from '@testing-library/react-native';
import { createDeviceServices } from '@data/device/deviceServices';
import { REQUESTED_EMAIL_KEY } from '@data/session/sessionStore';
import { FAKE_LINK_EMAIL } from '../../dev/fakeApi/handlers/signIn';
import { launchApp, storeSession } from './launchApp';
import { phone } from './nativeModules';

test('shows sign-in on the first launch', async () => {
  launchApp();

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

test('requests the matches from API_URL with the token in the keychain', async () => {
  await storeSession();

  launchApp();

  await waitFor(() =>
    expect(fetch).toHaveBeenCalledWith(
      expect.stringContaining('https://api.pitchwire.example/matches?'),
      expect.objectContaining({
        headers: expect.objectContaining({ authorization: 'Bearer session-token' }),
      }),
    ),
  );
});

test('stores a session in the keychain when a requested sign-in link launches the app', async () => {
  phone.settings.set(REQUESTED_EMAIL_KEY, FAKE_LINK_EMAIL);

  launchApp({ initialUrl: 'https://pitchwire.example/auth/link?token=link-token' });

  await waitFor(() => expect(phone.keychain.size).toBe(1));
});

test('names the missing setting when API_URL is empty', () => {
  phone.config.API_URL = '';

  expect(createDeviceServices).toThrow('API_URL is not set');
});
