export { MatchScreen } from './screens/MatchScreen';
