import { normalizeSearchText } from './searchText';

export const TEAM_METRICS = ['goals', 'shots', 'corners', 'pressure'] as const;
export type TeamMetric = (typeof TEAM_METRICS)[number];

interface SearchableLeague {
  name: string;
  country: string;
}

/** The leagues whose name or country contains every word of `searchText`. */
export function searchLeagues<League extends SearchableLeague>(
  leagues: League[],
  searchText: string,
): League[] {
  const words = searchText.split(' ').map(normalizeSearchText);
  return leagues.filter(({ name, country }) =>
    words.every(word => normalizeSearchText(`${name}/${country}`).includes(word)),
  );
}
