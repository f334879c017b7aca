export const TEAM_METRICS = ['goals', 'shots', 'corners', 'pressure'] as const;
export type TeamMetric = (typeof TEAM_METRICS)[number];

interface SearchableLeague {
  name: string;
  country: string;
}

/** Ignores case, accents and spaces, so that "la liga" finds "LaLiga" and "brasileirao" finds "Brasileirão". */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s]/g, '')
    .toLowerCase();
}

/** The leagues whose name or country contains every word of `searchText`. */
export function searchLeagues<League extends SearchableLeague>(
  leagues: League[],
  searchText: string,
): League[] {
  const words = searchText.split(' ').map(normalizeText);
  return leagues.filter(({ name, country }) =>
    words.every(word => normalizeText(`${name}/${country}`).includes(word)),
  );
}
