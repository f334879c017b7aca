import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useServices } from '@ui/app/ServicesContext';
import { APP_LINK_PREFIX, linkTable } from './links';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParamList>();

const mainScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
  </>
);

export function RootNavigator() {
  const { navigationRef, linkOrigin } = useServices();
  const theme = useNavigationTheme();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={{ prefixes: [APP_LINK_PREFIX, linkOrigin], config: linkTable }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>{mainScreens}</Stack.Navigator>
    </NavigationContainer>
  );
}
