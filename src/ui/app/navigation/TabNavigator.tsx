import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useDeviceRegistration } from '@ui/app/push/useDeviceRegistration';
import { AccountScreen, useTransactionSync } from '@ui/features/account';
import { AlertsScreen } from '@ui/features/alerts';
import { LeaguesScreen } from '@ui/features/leagues';
import { MatchesScreen } from '@ui/features/matches';
import { SummaryScreen } from '@ui/features/summary';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

/** Stays mounted for as long as the user is signed in. */
export function TabNavigator() {
  useDeviceRegistration();
  useTransactionSync();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Matches" component={MatchesScreen} />
      <Tab.Screen name="Summary" component={SummaryScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
      <Tab.Screen name="Leagues" component={LeaguesScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
