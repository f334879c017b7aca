import type { DateRange } from '@ui/shared/components/CalendarSheet';
import { formatDate } from '@ui/shared/format/dates';

/** "1 Mar – 30 May 2026", or "18 Oct 2026 – 15 Jan 2027" */
export function formatDateRange({ from, to }: DateRange): string {
  const isOneYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, isOneYear ? 'short' : 'shortWithYear')} – ${formatDate(to, 'shortWithYear')}`;
}
