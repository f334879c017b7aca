import { render } from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';
import { createBaseServices } from '@data/device/baseServices';
import { NOTIFICATION_PROMPT_KEY } from '@data/session/sessionStore';
// Loaded here, so that Babel's transform of the app does not count against the first test's timeout.
import '@ui/app/App';
import { createDefaultHandlers } from '../../dev/fakeApi/defaultHandlers';
import { createFakeApi } from '../../dev/fakeApi/fakeApi';
import { phone } from './nativeModules';

const rootProviders = new Map();
jest
  .spyOn(AppRegistry, 'registerComponent')
  .mockImplementation((name, getRoot) => rootProviders.set(name, getRoot));

/** Renders the component that the native projects start. index.js itself runs once per test file. */
export function launchApp({ initialUrl = null } = {}) {
  const fakeApi = createFakeApi(createDefaultHandlers());
  jest.spyOn(global, 'fetch').mockImplementation(fakeApi.fetch);
  Linking.getInitialURL.mockResolvedValue(initialUrl);

  require('../../index');
  const Root = rootProviders.get('Pitchwire')();
  render(<Root />);
  return fakeApi;
}

export async function storeSession() {
  await createBaseServices().tokenStore.write('session-token');
  phone.settings.set(NOTIFICATION_PROMPT_KEY, 'true');
}
