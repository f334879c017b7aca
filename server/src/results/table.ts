import { CsvError, parse } from 'csv-parse/sync';
import { ResultsFileError } from './errors.js';

export interface TableRow {
  line: number;
  /** The trimmed cell under `columnName`, or '' when the cell or the column is missing. */
  getCell(columnName: string): string;
}

interface CsvRecord {
  line: number;
  cells: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 20;

/** Other names that football-data.co.uk's layouts and seasons use for a column. */
const COLUMN_ALIASES = new Map([
  ['home', 'hometeam'],
  ['ht', 'hometeam'],
  ['away', 'awayteam'],
  ['at', 'awayteam'],
  ['hg', 'fthg'],
  ['ag', 'ftag'],
  ['res', 'ftr'],
  ['division', 'div'],
]);

function toColumnKey(columnName: string): string {
  const key = columnName.toLowerCase().replace(/[^a-z0-9<>]/g, '');
  return COLUMN_ALIASES.get(key) ?? key;
}

function isHeader(cells: string[]): boolean {
  if (!cells.some(cell => /^\W*date\W*$/i.test(cell))) return false;
  const keys = cells.map(toColumnKey);
  return keys.includes('hometeam') && keys.includes('awayteam');
}

function findDelimiter(text: string): string {
  const lines = text.split(/\r\n|\n|\r/, MAX_HEADER_LINE);
  const delimiter = DELIMITERS.find(candidate => lines.some(line => isHeader(line.split(candidate))));
  if (delimiter !== undefined) return delimiter;
  if (text.trim() === '') throw new ResultsFileError('The file is empty.');
  if (/^\s*<(!doctype|html)/i.test(text)) {
    throw new ResultsFileError('Line 1: the file is an HTML page, not CSV. Download it again.');
  }
  throw new ResultsFileError(
    `No header with the columns Date, HomeTeam and AwayTeam (or Home and Away) in the first ${MAX_HEADER_LINE} lines. The file must be UTF-8 CSV from football-data.co.uk.`,
  );
}

function parseRecords(text: string): CsvRecord[] {
  const records: CsvRecord[] = [];
  try {
    parse(text, {
      bom: true,
      delimiter: findDelimiter(text),
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      on_record: (cells, { lines }) => {
        records.push({ line: lines, cells });
        return null;
      },
    });
  } catch (error) {
    if (error instanceof CsvError) throw new ResultsFileError(error.message, { cause: error });
    throw error;
  }
  return records;
}

function createColumnLookup(header: CsvRecord): (columnName: string) => number {
  const keys = header.cells.map(toColumnKey);
  if (!keys.includes('div') && !(keys.includes('country') && keys.includes('league'))) {
    throw new ResultsFileError(`Line ${header.line}: the header needs Div, or Country and League.`);
  }
  const indexByName = new Map<string, number>();
  return columnName => {
    const index = indexByName.get(columnName) ?? keys.indexOf(toColumnKey(columnName));
    indexByName.set(columnName, index);
    return index;
  };
}

/** Returns the data rows. Rows above the header are titles; a later header starts an appended table. */
export function parseTable(text: string): TableRow[] {
  const rows: TableRow[] = [];
  let columnLookup: ((columnName: string) => number) | undefined;
  for (const record of parseRecords(text)) {
    if (isHeader(record.cells)) {
      columnLookup = createColumnLookup(record);
    } else if (columnLookup) {
      const getIndex = columnLookup;
      rows.push({
        line: record.line,
        getCell: columnName =>
          (record.cells[getIndex(columnName)] ?? '')
            .normalize('NFKC')
            .replace(/[\s\p{Control}]+/gu, ' ')
            .trim(),
      });
    }
  }
  return rows;
}
