import type { ResultRecord } from '../feed/matchUpdate.js';
import type { FileRow } from '../feed/readTimelineFile.js';
import { MAX_ID_LENGTH } from '../http/schemas.js';
import type { SideStats } from '../timeline/timeline.js';
import { ResultsRowError } from './errors.js';
import { detectDateOrder, parseKickoff, type DateOrder } from './kickoff.js';
import { findLeagueByDivision, getLeagueByCountry, type ResultsLeague } from './leagues.js';
import { parseMarket, parseNumber } from './prices.js';
import { getSeason } from './season.js';
import { toSlug } from './slug.js';
import { parseTable, type TableRow } from './table.js';

const MAX_GOALS = 99;
const MAX_STAT_COUNT = 200;
const MAX_NAME_LENGTH = 60;
/** What the UTF-8 decoder writes for a byte of another encoding. */
const REPLACEMENT_CHARACTER = '\uFFFD';

function parseName(row: TableRow, columnName: string): string {
  const name = row.getCell(columnName);
  if (name.includes(REPLACEMENT_CHARACTER)) {
    throw new ResultsRowError(`${columnName} "${name}" has an unreadable character. Save the file as UTF-8.`);
  }
  if (toSlug(name) === '' || name.length > MAX_NAME_LENGTH) {
    throw new ResultsRowError(`${columnName} "${name}" is not a name of 1 to ${MAX_NAME_LENGTH} characters.`);
  }
  return name;
}

function parseLeague(row: TableRow): ResultsLeague {
  const division = row.getCell('Div');
  if (division === '' && (row.getCell('Country') || row.getCell('League'))) {
    return getLeagueByCountry(parseName(row, 'Country'), parseName(row, 'League'));
  }
  if (division === '') throw new ResultsRowError('The row names no league in Div, or in Country and League.');
  const league = findLeagueByDivision(division);
  if (!league) throw new ResultsRowError(`Div "${division}" is not a football-data.co.uk division.`);
  return league;
}

function parseTeam(row: TableRow, columnName: string): ResultRecord['home'] {
  const name = parseName(row, columnName);
  return { id: toSlug(name), name };
}

function parseCount(row: TableRow, columnName: string, maximum = MAX_STAT_COUNT): number | undefined {
  const count = parseNumber(row.getCell(columnName));
  return Number.isInteger(count) && count <= maximum ? count : undefined;
}

function parseGoals(row: TableRow, columnName: string): number {
  const goals = parseCount(row, columnName, MAX_GOALS);
  if (goals === undefined) {
    throw new ResultsRowError(
      `${columnName} "${row.getCell(columnName)}" is not a whole number from 0 to ${MAX_GOALS}.`,
    );
  }
  return goals;
}

function parseFinalStats(row: TableRow, prefix: 'H' | 'A'): SideStats {
  const shots = parseCount(row, `${prefix}S`);
  const shotsOn = parseCount(row, `${prefix}ST`);
  return {
    shotsOn,
    shotsOff: shots !== undefined && shotsOn !== undefined && shots >= shotsOn ? shots - shotsOn : undefined,
    corners: parseCount(row, `${prefix}C`),
    fouls: parseCount(row, `${prefix}F`),
    yellow: parseCount(row, `${prefix}Y`),
    red: parseCount(row, `${prefix}R`),
  };
}

function parseResult(row: TableRow): Pick<ResultRecord, 'score' | 'halfTimeScore' | 'totals'> {
  if (['FTHG', 'FTAG', 'FTR'].every(columnName => row.getCell(columnName) === '')) {
    return { score: null, halfTimeScore: null, totals: { home: {}, away: {} } };
  }
  const score = { home: parseGoals(row, 'FTHG'), away: parseGoals(row, 'FTAG') };
  const [home, away] = [parseCount(row, 'HTHG', score.home), parseCount(row, 'HTAG', score.away)];
  return {
    score,
    halfTimeScore: home !== undefined && away !== undefined ? { home, away } : null,
    totals: {
      home: { goals: score.home, ...parseFinalStats(row, 'H') },
      away: { goals: score.away, ...parseFinalStats(row, 'A') },
    },
  };
}

function parseMatch(row: TableRow, dateOrder: DateOrder): ResultRecord {
  const league = parseLeague(row);
  const dateTime = parseKickoff(row, dateOrder);
  const home = parseTeam(row, 'HomeTeam');
  const away = parseTeam(row, 'AwayTeam');
  if (home.id === away.id) throw new ResultsRowError(`HomeTeam and AwayTeam are both "${home.name}".`);
  const id = `${league.id}-${dateTime.toISODate()}-${home.id}-${away.id}`;
  if (id.length > MAX_ID_LENGTH)
    throw new ResultsRowError(`The match id "${id}" is over ${MAX_ID_LENGTH} characters.`);
  return {
    id,
    league,
    season: getSeason(row.getCell('Season'), dateTime, league.id),
    home,
    away,
    kickoff: dateTime.toJSDate().toISOString(),
    market: parseMarket(row),
    ...parseResult(row),
  };
}

/**
 * Parses a football-data.co.uk CSV file in either layout. An unreadable stat or price is unknown; any other
 * unreadable cell gives its row a `skipReason`.
 *
 * @throws ResultsFileError when the file has no header or its dates are ambiguous.
 */
export function parseResults(text: string): FileRow<ResultRecord>[] {
  const rows = parseTable(text);
  const dateOrder = detectDateOrder(rows);
  return rows.map(row => {
    try {
      return { lineNumber: row.line, record: parseMatch(row, dateOrder) };
    } catch (error) {
      if (error instanceof ResultsRowError) return { lineNumber: row.line, skipReason: error.message };
      throw error;
    }
  });
}
