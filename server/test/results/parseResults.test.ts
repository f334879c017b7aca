import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ResultsFileError } from '../../src/results/errors.js';
import { parseResults } from '../../src/results/parseResults.js';

const HEADER =
  'Div,Date,Time,HomeTeam,AwayTeam,FTHG,FTAG,HTHG,HTAG,HS,AS,HST,AST,HC,AC,B365H,B365D,B365A,PSCH,PSCD,PSCA';
const ROW = "D1,17/08/2019,14:30,M'gladbach,Schalke 04,2,1,1,0,15,9,6,3,7,2,2.1,3.4,3.5,2.05,3.5,3.8";
const FILE = `${HEADER}\n${ROW}\n`;

const parseFirstRecord = (text: string) => parseResults(text)[0].record;
const createFile = (...dates: string[]) =>
  ['Div,Date,HomeTeam,AwayTeam,FTHG,FTAG', ...dates.map(date => `E0,${date},Leeds,Hull,1,0`)].join('\n');
const listKickoffDays = (text: string) => parseResults(text).map(row => row.record?.kickoff.slice(0, 10));

describe('the main layout', () => {
  test('gives the fixture, result, stats and closing prices', () => {
    expect(parseFirstRecord(FILE)).toEqual({
      id: 'ger-1-2019-08-17-m-gladbach-schalke-04',
      league: { id: 'ger-1', name: 'Bundesliga', country: 'Germany' },
      season: '2019/20',
      home: { id: 'm-gladbach', name: "M'gladbach" },
      away: { id: 'schalke-04', name: 'Schalke 04' },
      kickoff: '2019-08-17T13:30:00.000Z',
      score: { home: 2, away: 1 },
      halfTimeScore: { home: 1, away: 0 },
      market: { home: 2.05, draw: 3.5, away: 3.8 },
      totals: {
        home: { goals: 2, shotsOn: 6, shotsOff: 9, corners: 7 },
        away: { goals: 1, shotsOn: 3, shotsOff: 6, corners: 2 },
      },
    });
  });

  test('reads a winter time as UTC', () => {
    expect(parseFirstRecord(FILE.replace('17/08', '17/12')).kickoff).toBe('2019-12-17T14:30:00.000Z');
  });

  test.each([
    ['2019-12-17 12:30', '2019-12-17T12:30:00.000Z'],
    ['2019-12-17 00:00:00', '2019-12-17T15:00:00.000Z'],
  ])('without a Time column, the date %s kicks off at %s', (date, expectedKickoff) => {
    expect(parseFirstRecord(createFile(date)).kickoff).toBe(expectedKickoff);
  });

  test('takes the next best prices when a closing price is missing', () => {
    expect(parseFirstRecord(FILE.replace(',2.05,', ',,')).market).toEqual({
      home: 2.1,
      draw: 3.4,
      away: 3.5,
    });
  });

  test('leaves an unreadable stat unknown', () => {
    expect(parseFirstRecord(FILE.replace(',7,2,', ',n/a,2,')).totals.home.corners).toBeUndefined();
  });

  test('reads a row without a score as an unplayed fixture', () => {
    expect(parseFirstRecord('Div,Date,HomeTeam,AwayTeam\nE1,01/01/2027,Leeds,Hull')).toMatchObject({
      league: { id: 'eng-2' },
      score: null,
    });
  });

  test.each([
    ['14/08/93', '1993/94'],
    ['13/05/00', '1999/00'],
    ['26/07/2020', '2019/20'],
    ['28/07/2001', '2001/02'],
  ])('puts %s in season %s', (date, season) => {
    expect(parseFirstRecord(createFile(date)).season).toBe(season);
  });
});

test('the country layout gives the league and season', () => {
  const text =
    'Country,League,Season,Date,Time,Home,Away,HG,AG\nDenmark ,Superliga ,2012/2013,13/07/2012,17:30,Aarhus,Aalborg,1,1';
  expect(parseFirstRecord(text)).toMatchObject({
    league: { id: 'den-1', name: 'Superliga', country: 'Denmark' },
    season: '2012/13',
    score: { home: 1, away: 1 },
  });
});

test.each([
  ['a byte order mark and CRLF', `\uFEFF${FILE.replaceAll('\n', '\r\n')}`],
  ['tabs', FILE.replaceAll(',', '\t')],
  ['tabs and an empty cell', FILE.replace(',2.1,', ',,').replaceAll(',', '\t')],
  ['semicolons and decimal commas', FILE.replaceAll(',', ';').replaceAll('.', ',')],
  ['quoted cells', FILE.replace(/[^,\n]+/g, '"$&"')],
  ['a lower-case header', `${HEADER.toLowerCase()}\n${ROW}`],
  ['title and empty rows', `Bundesliga results\n\n${HEADER}\n,,,\n${ROW}\n,,,\n`],
  ['a row longer than the header', `${HEADER}\n${ROW},,,1`],
  ['a 12-hour time', FILE.replace('14:30', '2:30:00 PM')],
  ...['17/08/19', '2019-08-17', '17.08.2019', '8/17/2019', '17-Aug-19', '"August 17, 2019"'].map(date => [
    `the date ${date}`,
    FILE.replace('17/08/2019', date),
  ]),
])('a file saved with %s gives the same record', (_, text) => {
  expect(parseResults(text).map(row => row.record)).toEqual([parseFirstRecord(FILE)]);
});

describe('date order', () => {
  test('is day first in the source’s own spelling', () => {
    expect(listKickoffDays(createFile('01/02/2020'))).toEqual(['2020-02-01']);
  });

  test('is month first throughout when one date shows it', () => {
    expect(listKickoffDays(createFile('01/02/2020', '01/25/2020'))).toEqual(['2020-01-02', '2020-01-25']);
  });

  test('is never guessed for a re-saved date', () => {
    expect(() => parseResults(createFile('1/2/2020'))).toThrow(
      /Line 2: Date "1\/2\/2020" can be day first or month first/,
    );
  });
});

test.each([
  ['D1,', 'X9,', 'Div "X9"'],
  ['17/08/2019', '31/02/2019', 'Date "31/02/2019"'],
  ['14:30', '25:00', 'Time "25:00"'],
  [',2,1,1,0,', ',two,1,1,0,', 'FTHG "two"'],
  [',2,1,1,0,', ',2,,1,0,', 'FTAG ""'],
  ['Schalke 04', '', 'AwayTeam ""'],
  ['Schalke 04', Buffer.from('Köln', 'latin1').toString(), 'Save the file as UTF-8'],
  ['Schalke 04', "M'gladbach", 'are both'],
])('replacing %s with %s skips that row alone, with its line and reason', (cell, replacement, reason) => {
  expect(parseResults(`${HEADER}\n\n${ROW.replace(cell, replacement)}\n${ROW}`)).toEqual([
    { lineNumber: 3, skipReason: expect.stringContaining(reason) },
    { lineNumber: 4, record: parseFirstRecord(FILE) },
  ]);
});

test.each([
  ['<!DOCTYPE HTML>\n<html></html>', 'HTML page'],
  ['', 'empty'],
  ['a,b\n1,2', 'No header'],
  ['Date,HomeTeam,AwayTeam\n', 'needs Div'],
])('the file %j is refused with its cause', (text, message) => {
  expect(() => parseResults(text)).toThrow(message);
});

test('a result without goals is skipped, not read as unplayed', () => {
  expect(parseResults('Div,Date,HomeTeam,AwayTeam,FTR\nE0,14/08/93,Leeds,Hull,H')[0].skipReason).toContain(
    'FTHG',
  );
});

test('any text in a row gives a record, a skip reason or a file error', () => {
  const cellCount = ROW.split(',').length;
  const property = fc.property(fc.nat(cellCount - 1), fc.string({ unit: 'binary' }), (index, cell) => {
    let rows;
    try {
      rows = parseResults(`${HEADER}\n${ROW.split(',').with(index, cell).join(',')}`);
    } catch (error) {
      return error instanceof ResultsFileError;
    }
    return rows.every(row => row.skipReason || !JSON.stringify(row.record).includes('\\u0000'));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
