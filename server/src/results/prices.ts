import { toMarket, type Market } from '../matches/market.js';
import type { TableRow } from './table.js';

/** Column prefixes, best first: closing prices, then the earlier ones; Pinnacle, then the average, then the rest. */
const RESULT_PREFIXES = [
  ...['PSC', 'PC', 'AvgC', 'BFEC', 'B365C', 'BWC', 'WHC', 'VCC', 'IWC', 'MaxC'],
  ...['PS', 'P', 'Avg', 'BbAv', 'BFE', 'B365', 'BW', 'WH', 'VC', 'BV', 'IW', 'LB', 'GB', 'SB', 'SJ', 'BS'],
  ...['SO', 'SY', 'BF', 'BFD', '1XB', 'BMGM', 'CL', 'PP', 'SKB', 'Max', 'BbMx'],
];

/** Accepts a decimal comma. Prices and counts are rarely above 100, so a comma is never a thousands separator. */
export function parseNumber(text: string): number {
  return /^\+?\d{1,4}([.,]\d*)?(e[+-]?\d{1,2})?$/i.test(text) ? Number(text.replace(',', '.')) : NaN;
}

export function parseMarket(row: TableRow): Market | null {
  for (const prefix of RESULT_PREFIXES) {
    const getPrice = (suffix: string) => parseNumber(row.getCell(prefix + suffix));
    const market = toMarket({ home: getPrice('H'), draw: getPrice('D'), away: getPrice('A') });
    if (market) return market;
  }
  return null;
}
