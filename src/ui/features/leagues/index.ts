export { useLeagues } from './hooks/useLeagues';
export { FollowLeaguesScreen } from './screens/FollowLeaguesScreen';
export { LeaguesScreen } from './screens/LeaguesScreen';
