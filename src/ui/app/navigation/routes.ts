import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { QuotaLimit } from '@data/api/ApiError';

export type TabParamList = {
  Matches: undefined;
  Summary: undefined;
  Alerts: undefined;
  Leagues: undefined;
  Account: undefined;
};

export type MatchTab = 'stats' | 'guruVision' | 'headToHead' | 'askGuru';

export type RootStackParamList = {
  SignIn: undefined;
  CheckEmail: { email: string };
  SignInLink: { token?: string } | undefined;
  NotificationPrompt: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Match: { matchId: string; tab?: MatchTab; triggerId?: string; question?: string };
  AlertBuilder: { alertId?: string; templateId?: string; leagueId?: string } | undefined;
  Triggers: { alertId?: string } | undefined;
  /** Without `alertId`, the builder's draft is backtested. */
  Backtest: { alertId?: string } | undefined;
  Replay: { matchId: string; alertId?: string; backtestId?: string };
  GuruRecord: undefined;
  FollowLeagues: undefined;
  Plans: { limit?: QuotaLimit; resetsAt?: string } | undefined;
};

export type RootStackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation().
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
