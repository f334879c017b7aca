import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { NO_BREAK_SPACE } from './lineBreaks';

/** A Date, epoch milliseconds, an ISO timestamp or an ISO day. Results use the device's time zone. */
type DateInput = Date | number | string;

function toDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : new Date(input);
}

/** "2027-01-16" */
export function toIsoDay(input: DateInput): string {
  return lightFormat(toDate(input), 'yyyy-MM-dd');
}

export function addDaysToIsoDay(isoDay: string, dayCount: number): string {
  return toIsoDay(addDays(parseISO(isoDay), dayCount));
}

/** "16:24" */
export function formatTime(input: DateInput): string {
  return lightFormat(toDate(input), 'HH:mm');
}

const datePatterns = {
  weekday: 'EEE',
  dayOfMonth: 'd',
  short: 'd MMM',
  shortWithYear: 'd MMM yyyy',
  shortWithWeekday: 'EEE d MMM',
  month: 'MMMM yyyy',
  long: 'd MMMM',
  longWithWeekday: 'EEE d MMMM',
  spoken: 'EEEE d MMMM',
};

/** "16 Jan" by default. The result does not wrap. */
export function formatDate(input: DateInput, style: keyof typeof datePatterns = 'short'): string {
  return format(toDate(input), datePatterns[style]).replaceAll(' ', NO_BREAK_SPACE);
}

/** "1:24" */
export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** An IANA name, such as "Europe/London". */
export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
