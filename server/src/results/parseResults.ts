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

export type FinalStats = Partial<
  Record<'shotsOn' | 'shotsOff' | 'corners' | 'fouls' | 'yellow' | 'red', number>
>;

export interface ResultsMatch {
  id: string;
  league: ResultsLeague;
  season: string;
  home: { id: string; name: string };
  away: { id: string; name: string };
  kickoff: string;
  hasKickoffTime: boolean;
  status: 'finished' | 'scheduled';
  homeScore?: number;
  awayScore?: number;
  halfTimeScore?: { home: number; away: number };
  finalStats?: { home: FinalStats; away: FinalStats };
  market?: { home: number; draw: number; away: number };
}

export type ResultsRow = { line: number; match: ResultsMatch } | { line: number; reason: string };

function parseLeague(row: TableRow): ResultsLeague {
  const [country, leagueName] = [row.getCell('Country'), row.getCell('League')];
  if (country && leagueName) return getLeagueByCountry(country, leagueName);
  const league = findLeagueByDivision(row.getCell('Div'));
  if (!league)
    throw new ResultsRowError(`Div "${row.getCell('Div')}" is not a football-data.co.uk division.`);
  return league;
}

function parseTeam(row: TableRow, columnName: string): ResultsMatch['home'] {
  const name = row.getCell(columnName);
  const id = toSlug(name);
  if (id === '' || name.length > MAX_NAME_LENGTH) {
    throw new ResultsRowError(`${columnName} "${name}" is not a name of 1 to ${MAX_NAME_LENGTH} characters.`);
  }
  return { id, name };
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

function parseFinalStats(row: TableRow, prefix: 'H' | 'A'): FinalStats {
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

function parseResult(row: TableRow) {
  if (row.getCell('FTHG') === '' && row.getCell('FTAG') === '') return { status: 'scheduled' as const };
  const [home, away] = [parseCount(row, 'HTHG', MAX_GOALS), parseCount(row, 'HTAG', MAX_GOALS)];
  return {
    status: 'finished' as const,
    homeScore: parseGoals(row, 'FTHG'),
    awayScore: parseGoals(row, 'FTAG'),
    halfTimeScore: home !== undefined && away !== undefined ? { home, away } : undefined,
    finalStats: { home: parseFinalStats(row, 'H'), away: parseFinalStats(row, 'A') },
  };
}

function parseMatch(row: TableRow, dateOrder: DateOrder): ResultsMatch {
  const league = parseLeague(row);
  const { dateTime, hasTime } = parseKickoff(row, dateOrder);
  const home = parseTeam(row, 'HomeTeam');
  const away = parseTeam(row, 'AwayTeam');
  if (home.id === away.id) throw new ResultsRowError(`HomeTeam and AwayTeam are both "${home.name}".`);
  return {
    id: `${league.id}-${dateTime.toISODate()}-${home.id}-${away.id}`,
    league,
    season: getSeason(row.getCell('Season'), dateTime, league.id),
    home,
    away,
    kickoff: dateTime.toJSDate().toISOString(),
    hasKickoffTime: hasTime,
    market: parseMarket(row),
    ...parseResult(row),
  };
}

/**
 * Parses a football-data.co.uk CSV file in either layout. An unreadable stat or price is unknown; any other
 * unreadable cell gives its row a `reason`.
 *
 * @throws ResultsFileError when the file has no header or its dates are ambiguous.
 */
export function parseResults(text: string): ResultsRow[] {
  const rows = parseTable(text);
  const dateOrder = detectDateOrder(rows);
  return rows.map(row => {
    try {
      return { line: row.line, match: parseMatch(row, dateOrder) };
    } catch (error) {
      if (error instanceof ResultsRowError) return { line: row.line, reason: error.message };
      throw error;
    }
  });
}
