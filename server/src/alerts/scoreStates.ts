import type { TeamSide } from '../timeline/timeline.js';
import type { AlertRule } from './schemas.js';

export const SCORE_STATE_BITS: Record<AlertRule['scoreState'], number> = {
  any: 1,
  level: 2,
  homeLead: 4,
  awayLead: 8,
  favTrailing: 16,
};

/** The bits of every score state that holds. `homeLead` is NaN when the score is unknown. */
export function getScoreStateMask(homeLead: number, favourite: TeamSide | null): number {
  const { any, level, homeLead: homeLeadBit, awayLead, favTrailing } = SCORE_STATE_BITS;
  if (homeLead > 0) return any | homeLeadBit | (favourite === 'away' ? favTrailing : 0);
  if (homeLead < 0) return any | awayLead | (favourite === 'home' ? favTrailing : 0);
  return homeLead === 0 ? any | level : any;
}
