export const DEFAULT_QUIET_HOURS = { quietStart: '23:00', quietEnd: '07:30' };

const HALF_HOURS = Array.from(
  { length: 48 },
  (_, index) => `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 === 0 ? '00' : '30'}`,
);

/** The times that one end of the quiet hours can take: never the other end's, and always its own. */
export function getSelectableTimes(currentTime: string, otherEndTime: string): string[] {
  return [...new Set([...HALF_HOURS, currentTime])].filter(time => time !== otherEndTime).sort();
}
