import type { LinkingOptions } from '@react-navigation/native';
import type { PushTap } from '@data/services';
import type { RootStackParamList } from './routes';

export const APP_LINK_PREFIX = 'pitchwire://';

/** The path of every route. Parameters that the path does not name travel in the query string. */
export const linkTable: NonNullable<LinkingOptions<RootStackParamList>['config']> = {
  // Puts the tabs under a linked screen, so that Back has a destination after a cold start.
  initialRouteName: 'Tabs',
  screens: {
    SignIn: 'sign-in',
    CheckEmail: 'sign-in/check-email',
    SignInLink: 'auth/link',
    NotificationPrompt: 'notifications',
    Tabs: {
      screens: { Matches: '', Summary: 'summary', Alerts: 'alerts', Leagues: 'leagues', Account: 'account' },
    },
    Match: 'matches/:matchId',
    AlertBuilder: 'alerts/builder',
    Triggers: 'alerts/triggers',
    Backtest: 'backtest',
    Replay: 'replay/:matchId',
    GuruRecord: 'guru-record',
    FollowLeagues: 'leagues/follow',
    Plans: 'plans',
  },
};

export function buildTriggerLink({ matchId, triggerId }: PushTap): string {
  return `/matches/${encodeURIComponent(matchId)}?tab=stats&triggerId=${encodeURIComponent(triggerId)}`;
}
