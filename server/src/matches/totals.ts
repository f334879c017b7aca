import type { SideStats } from '../timeline/timeline.js';

/** Undefined unless both shots on and off target are known. */
export function countShots({ shotsOn, shotsOff }: SideStats): number | undefined {
  return typeof shotsOn === 'number' && typeof shotsOff === 'number' ? shotsOn + shotsOff : undefined;
}
