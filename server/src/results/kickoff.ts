import { DateTime } from 'luxon';
import { ResultsFileError, ResultsRowError } from './errors.js';
import type { TableRow } from './table.js';

export type DateOrder = 'dayFirst' | 'monthFirst';

const PARSE_OPTIONS = { zone: 'Europe/London', locale: 'en-US' };
/** Files before 2019/20 have no Time column. */
const DEFAULT_TIME = { hour: 15, minute: 0 };
const MIN_YEAR = 1850;
const MAX_YEAR = 2199;

const NUMERIC_DATE = /^(\d{1,2})[/-](\d{1,2})[/-](?:\d{2}|\d{4})$/;
const SOURCE_DATE = /^\d{2}\/\d{2}\//;
const TIME_SUFFIX = /[ T](\d{1,2}:\d{2}(?::\d{2})?(?: ?[ap]m)?)$/i;
const TIME = /^(\d{1,2})[:.](\d{2})(?::\d{2})?(?: ?([ap])m)?$/i;

const UNAMBIGUOUS_FORMATS = ['yyyy M d', 'yyyyMMdd', 'd MMM yy', 'd MMMM yy', 'MMM d yy', 'MMMM d yy'];
const FORMATS: Record<DateOrder, string[]> = {
  dayFirst: ['d M yy', ...UNAMBIGUOUS_FORMATS],
  monthFirst: ['M d yy', ...UNAMBIGUOUS_FORMATS],
};

function getDateText(row: TableRow): string {
  return row.getCell('Date').replace(TIME_SUFFIX, '');
}

/**
 * The source writes dd/mm/yyyy, but a spreadsheet may have re-saved the dates month first. A number above 12
 * settles the order. Without one, only the source's own spelling is trusted.
 */
export function detectDateOrder(rows: TableRow[]): DateOrder {
  const dates = rows.flatMap(row => {
    const text = getDateText(row);
    const parts = NUMERIC_DATE.exec(text);
    return parts ? [{ line: row.line, text, first: Number(parts[1]), second: Number(parts[2]) }] : [];
  });
  if (dates.some(({ first, second }) => first > 12 && second <= 12)) return 'dayFirst';
  if (dates.some(({ first, second }) => first <= 12 && second > 12)) return 'monthFirst';
  const ambiguousDate = dates.find(
    ({ text, first, second }) => first <= 12 && first !== second && !SOURCE_DATE.test(text),
  );
  if (ambiguousDate) {
    throw new ResultsFileError(
      `Line ${ambiguousDate.line}: Date "${ambiguousDate.text}" can be day first or month first. Save the dates as dd/mm/yyyy or yyyy-mm-dd.`,
    );
  }
  return 'dayFirst';
}

function parseDate(text: string, dateOrder: DateOrder): DateTime<true> {
  const tokens = text.replace(/[\s/.,-]+/g, ' ').trim();
  for (const format of FORMATS[dateOrder]) {
    const date = DateTime.fromFormat(tokens, format, PARSE_OPTIONS);
    if (date.isValid && date.year >= MIN_YEAR && date.year <= MAX_YEAR) return date;
  }
  const expectedFormat = dateOrder === 'dayFirst' ? 'dd/mm/yyyy' : 'mm/dd/yyyy';
  throw new ResultsRowError(`Date "${text}" is not a valid ${expectedFormat} date.`);
}

function parseTime(text: string): { hour: number; minute: number } {
  const [, hourText, minuteText, meridiem] = TIME.exec(text) ?? [];
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (!(hour <= (meridiem ? 12 : 23) && minute <= 59)) {
    throw new ResultsRowError(`Time "${text}" is not a valid hh:mm time.`);
  }
  return { hour: meridiem ? (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : hour, minute };
}

/** A spreadsheet writes a date without a time as midnight, so midnight in the Date cell is not a kickoff time. */
function parseKickoffTime(row: TableRow): { hour: number; minute: number } {
  if (row.getCell('Time') !== '') return parseTime(row.getCell('Time'));
  const time = parseTime(TIME_SUFFIX.exec(row.getCell('Date'))?.[1] ?? '00:00');
  return time.hour === 0 && time.minute === 0 ? DEFAULT_TIME : time;
}

export function parseKickoff(row: TableRow, dateOrder: DateOrder): DateTime<true> {
  return parseDate(getDateText(row), dateOrder).set(parseKickoffTime(row));
}
