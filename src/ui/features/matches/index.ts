export { MatchListRow } from './components/MatchListRow';
export { MatchRow } from './components/MatchRow';
export { useDayMatches } from './hooks/useDayMatches';
export { hasKickedOff, useMatchStatus } from './hooks/useMatchStatus';
export { MatchesScreen } from './screens/MatchesScreen';
