import { useNavigation } from '@react-navigation/native';
import type { Trigger } from '@data/api/generated/types.gen';

/** Opens the match's Stats tab with the trigger's values highlighted, as a notification tap does. */
export function useOpenTrigger() {
  const navigation = useNavigation();
  return ({ id, matchId }: Trigger) => navigation.navigate('Match', { matchId, tab: 'stats', triggerId: id });
}
