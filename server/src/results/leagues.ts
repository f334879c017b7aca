import { toSlug } from './slug.js';

export interface ResultsLeague {
  id: string;
  name: string;
  country: string;
}

const DIVISIONS = new Map<string, ResultsLeague>([
  ['E0', { id: 'eng-1', name: 'Premier League', country: 'England' }],
  ['E1', { id: 'eng-2', name: 'Championship', country: 'England' }],
  ['E2', { id: 'eng-3', name: 'League One', country: 'England' }],
  ['E3', { id: 'eng-4', name: 'League Two', country: 'England' }],
  ['EC', { id: 'eng-5', name: 'National League', country: 'England' }],
  ['SC0', { id: 'sco-1', name: 'Premiership', country: 'Scotland' }],
  ['SC1', { id: 'sco-2', name: 'Championship', country: 'Scotland' }],
  ['SC2', { id: 'sco-3', name: 'League One', country: 'Scotland' }],
  ['SC3', { id: 'sco-4', name: 'League Two', country: 'Scotland' }],
  ['D1', { id: 'ger-1', name: 'Bundesliga', country: 'Germany' }],
  ['D2', { id: 'ger-2', name: '2. Bundesliga', country: 'Germany' }],
  ['I1', { id: 'ita-1', name: 'Serie A', country: 'Italy' }],
  ['I2', { id: 'ita-2', name: 'Serie B', country: 'Italy' }],
  ['SP1', { id: 'esp-1', name: 'La Liga', country: 'Spain' }],
  ['SP2', { id: 'esp-2', name: 'Segunda División', country: 'Spain' }],
  ['F1', { id: 'fra-1', name: 'Ligue 1', country: 'France' }],
  ['F2', { id: 'fra-2', name: 'Ligue 2', country: 'France' }],
  ['N1', { id: 'ned-1', name: 'Eredivisie', country: 'Netherlands' }],
  ['B1', { id: 'bel-1', name: 'Pro League', country: 'Belgium' }],
  ['P1', { id: 'por-1', name: 'Primeira Liga', country: 'Portugal' }],
  ['T1', { id: 'tur-1', name: 'Süper Lig', country: 'Turkey' }],
  ['G1', { id: 'gre-1', name: 'Super League', country: 'Greece' }],
]);

/** FIFA codes of the countries that football-data.co.uk publishes in the `Country,League` layout. */
const COUNTRY_CODES = new Map([
  ['argentina', 'arg'],
  ['austria', 'aut'],
  ['brazil', 'bra'],
  ['china', 'chn'],
  ['denmark', 'den'],
  ['finland', 'fin'],
  ['ireland', 'irl'],
  ['japan', 'jpn'],
  ['mexico', 'mex'],
  ['norway', 'nor'],
  ['poland', 'pol'],
  ['romania', 'rou'],
  ['russia', 'rus'],
  ['sweden', 'swe'],
  ['switzerland', 'sui'],
  ['usa', 'usa'],
]);

/** A country's file holds its top division; these competitions appear in it as well. */
const OTHER_COMPETITION_IDS = new Map([
  ['arg/copa-de-la-liga-profesional', 'arg-league-cup'],
  ['sui/challenge-league', 'sui-2'],
]);

export function findLeagueByDivision(division: string): ResultsLeague | undefined {
  return DIVISIONS.get(division.toUpperCase());
}

export function getLeagueByCountry(country: string, name: string): ResultsLeague {
  const countrySlug = toSlug(country);
  const countryCode = COUNTRY_CODES.get(countrySlug);
  if (countryCode === undefined) return { id: `${countrySlug}-${toSlug(name)}`, name, country };
  return {
    id: OTHER_COMPETITION_IDS.get(`${countryCode}/${toSlug(name)}`) ?? `${countryCode}-1`,
    name,
    country,
  };
}
