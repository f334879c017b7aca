import type { TeamSide } from './timeline.js';

export function getOpponent(side: TeamSide): TeamSide {
  return side === 'home' ? 'away' : 'home';
}

/** The side with the higher value. Undefined when the values are equal or unknown. */
export function findLeader({ home, away }: Record<TeamSide, number>): TeamSide | undefined {
  if (home > away) return 'home';
  return away > home ? 'away' : undefined;
}
