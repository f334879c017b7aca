import type { DateTime } from 'luxon';

const FIRST_SEASON_MONTH = 7;

export function formatSeason(startYear: number): string {
  return `${startYear}/${String((startYear + 1) % 100).padStart(2, '0')}`;
}

/** The suspended 2019/20 season ran until 2 August 2020, except in Scotland, whose next season had begun. */
function isSuspendedSeason(date: DateTime, leagueId: string): boolean {
  if (date.year !== 2020 || leagueId.startsWith('sco-')) return false;
  return date.month === 7 || (date.month === 8 && date.day <= 2);
}

/** "2012/2013" becomes "2012/13", as timeline files write it. Without a year in Season, the date decides. */
export function getSeason(seasonText: string, date: DateTime, leagueId: string): string {
  const startYear = /^(\d{4})[/-]\d{2,4}$/.exec(seasonText)?.[1];
  if (startYear) return formatSeason(Number(startYear));
  if (/^\d{4}$/.test(seasonText)) return seasonText;
  const hasSeasonStarted = date.month >= FIRST_SEASON_MONTH && !isSuspendedSeason(date, leagueId);
  return formatSeason(hasSeasonStarted ? date.year : date.year - 1);
}
