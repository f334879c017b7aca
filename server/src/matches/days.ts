import { DateTime } from 'luxon';

/** `start` is inclusive and `end` exclusive. */
export interface TimeRange {
  start: Date;
  end: Date;
}

export function getLocalDay(time: Date, timeZone: string): string {
  return DateTime.fromJSDate(time, { zone: timeZone }).toFormat('yyyy-MM-dd');
}

/** The instants of the inclusive days `firstDay` to `lastDay` in `timeZone`. */
export function getDayRange(firstDay: string, lastDay: string, timeZone: string): TimeRange {
  return {
    start: DateTime.fromISO(firstDay, { zone: timeZone }).toJSDate(),
    end: DateTime.fromISO(lastDay, { zone: timeZone }).plus({ days: 1 }).startOf('day').toJSDate(),
  };
}
