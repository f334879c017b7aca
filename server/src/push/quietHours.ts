import { DateTime } from 'luxon';

export interface QuietHours {
  /** HH:MM:SS, as PostgreSQL writes a `time`; such strings compare in time order. */
  quietStart: string | null;
  quietEnd: string | null;
  timeZone: string;
}

/** Returns a check of whether `time` lies in a user's quiet hours: start included, end excluded. */
export function createQuietHoursCheck(time: Date): (quietHours: QuietHours) => boolean {
  const localTimesByZone = new Map<string, string>();
  return ({ quietStart, quietEnd, timeZone }) => {
    if (quietStart === null || quietEnd === null) return false;
    const localTime =
      localTimesByZone.get(timeZone) ?? DateTime.fromJSDate(time, { zone: timeZone }).toFormat('HH:mm:ss');
    localTimesByZone.set(timeZone, localTime);
    const crossesMidnight = quietStart > quietEnd;
    return crossesMidnight
      ? localTime >= quietStart || localTime < quietEnd
      : localTime >= quietStart && localTime < quietEnd;
  };
}
