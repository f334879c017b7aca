import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { App } from '@ui/app/App';
import { AppProviders } from '@ui/app/AppProviders';
import { APP_LINK_PREFIX } from '@ui/app/navigation/links';
import { createTestServices, type TestServicesOptions } from './testServices';

const Stack = createNativeStackNavigator();

/** Renders the whole app as if a link had opened it at `path`, such as 'alerts' or 'matches/m1?tab=stats'. */
export async function renderApp({ path, ...options }: TestServicesOptions & { path?: string } = {}) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path === undefined ? null : APP_LINK_PREFIX + path);
  const testServices = createTestServices(options);
  await renderAndRestore(<App services={testServices.services} />);
  return { ...testServices, user: userEvent.setup() };
}

/** Renders `element` as the only screen, inside the app's providers. */
export async function renderWithProviders(element: ReactElement, options: TestServicesOptions = {}) {
  const testServices = createTestServices(options);
  await renderAndRestore(
    <AppProviders services={testServices.services}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Test">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return { ...testServices, user: userEvent.setup() };
}

async function renderAndRestore(element: ReactElement) {
  render(element);
  // The session and the offline cache are read asynchronously before the first screen mounts.
  await act(async () => {});
}
