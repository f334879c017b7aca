import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Session } from '@data/session/sessionStore';
import { NotificationTapListener } from '@ui/app/push/NotificationTapListener';
import { useServices } from '@ui/app/ServicesContext';
import { useSession } from '@ui/app/session/useSession';
import { AlertBuilderScreen } from '@ui/features/alertBuilder';
import { TriggersScreen } from '@ui/features/alerts';
import { BacktestScreen, ReplayScreen } from '@ui/features/backtests';
import { FollowLeaguesScreen } from '@ui/features/leagues';
import { MatchScreen } from '@ui/features/matchDetail';
import { PlansScreen } from '@ui/features/plans';
import { GuruRecordScreen } from '@ui/features/predictions';
import {
  CheckEmailScreen,
  NotificationPromptScreen,
  SignInLinkScreen,
  SignInScreen,
} from '@ui/features/signIn';
import { APP_LINK_PREFIX, linkTable } from './links';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParamList>();

const signInScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="CheckEmail" component={CheckEmailScreen} />
    <Stack.Screen name="SignInLink" component={SignInLinkScreen} />
  </>
);

const notificationPromptScreen = (
  <Stack.Screen name="NotificationPrompt" component={NotificationPromptScreen} />
);

const mainScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="Match" component={MatchScreen} />
    <Stack.Screen
      name="AlertBuilder"
      component={AlertBuilderScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <Stack.Screen name="Triggers" component={TriggersScreen} />
    <Stack.Screen name="Backtest" component={BacktestScreen} />
    <Stack.Screen name="Replay" component={ReplayScreen} />
    <Stack.Screen name="GuruRecord" component={GuruRecordScreen} />
    <Stack.Screen name="FollowLeagues" component={FollowLeaguesScreen} />
    <Stack.Screen name="Plans" component={PlansScreen} options={{ animation: 'slide_from_bottom' }} />
  </>
);

function selectScreens({ token, hasAnsweredNotificationPrompt }: Session) {
  if (token === null) return signInScreens;
  return hasAnsweredNotificationPrompt ? mainScreens : notificationPromptScreen;
}

export function RootNavigator() {
  const { navigationRef, linkOrigin } = useServices();
  const screens = useSession(selectScreens);
  const theme = useNavigationTheme();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={{ prefixes: [APP_LINK_PREFIX, linkOrigin], config: linkTable }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>{screens}</Stack.Navigator>
      {screens === mainScreens && <NotificationTapListener />}
    </NavigationContainer>
  );
}
