import type { DateRange } from '@ui/shared/components/CalendarSheet';
import { formatDate } from '@ui/shared/format/dates';

/** "18 Oct – 15 Jan 2027" */
export function formatDateRange({ from, to }: DateRange): string {
  return `${formatDate(from)} – ${formatDate(to, 'shortWithYear')}`;
}
