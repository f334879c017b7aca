import { z } from 'zod';
import { normalizeSearchText } from './searchText';

export const MATCH_GROUPS = ['live', 'upcoming', 'finished'] as const;
export const MARKET_FILTERS = ['any', 'agrees', 'disagrees', 'value'] as const;
export const OUTCOMES = ['home', 'draw', 'away'] as const;

export type MatchGroup = (typeof MATCH_GROUPS)[number];
export type Outcome = (typeof OUTCOMES)[number];

const percentSchema = z.int().min(0).max(100);

const matchFiltersSchema = z.object({
  /** Empty means every league. */
  leagueIds: z.array(z.string()),
  group: z.enum(['all', ...MATCH_GROUPS]),
  followedOnly: z.boolean(),
  market: z.enum(MARKET_FILTERS),
  predictedOutcome: z.enum(['any', ...OUTCOMES]),
  /** Inclusive bounds on the market's probability of the predicted outcome. */
  marketPercentRange: z.tuple([percentSchema, percentSchema]),
});

export type MatchFilters = z.output<typeof matchFiltersSchema>;

export const DEFAULT_FILTERS: MatchFilters = {
  leagueIds: [],
  group: 'all',
  followedOnly: false,
  market: 'any',
  predictedOutcome: 'any',
  marketPercentRange: [0, 100],
};

export interface Probabilities {
  pHome: number;
  pDraw: number;
  pAway: number;
}

interface FilterableMatch {
  leagueId: string;
  home: string;
  away: string;
  group: MatchGroup;
  prediction: { likeliestOutcome: Outcome } | null;
  marketComparison: (Probabilities & { agrees: boolean; valueOutcome: Outcome | null }) | null;
}

export function getOutcomeProbability({ pHome, pDraw, pAway }: Probabilities, outcome: Outcome): number {
  return { home: pHome, draw: pDraw, away: pAway }[outcome];
}

/** Filters stored by another version of the app fall back to the defaults. */
export function parseStoredFilters(storedValue: unknown): MatchFilters {
  return matchFiltersSchema.catch(DEFAULT_FILTERS).parse(storedValue);
}

function hasMarketRange({ marketPercentRange: [from, to] }: MatchFilters): boolean {
  return from > 0 || to < 100;
}

export function countActiveFilters(filters: MatchFilters): number {
  return [
    filters.leagueIds.length > 0,
    filters.group !== 'all',
    filters.followedOnly,
    filters.market !== 'any',
    filters.predictedOutcome !== 'any',
    hasMarketRange(filters),
  ].filter(Boolean).length;
}

function passesMarketFilter({ marketComparison }: FilterableMatch, { market }: MatchFilters): boolean {
  if (market === 'any') return true;
  if (!marketComparison) return false;
  if (market === 'value') return marketComparison.valueOutcome !== null;
  return marketComparison.agrees === (market === 'agrees');
}

function isInMarketRange({ prediction, marketComparison }: FilterableMatch, filters: MatchFilters): boolean {
  if (!hasMarketRange(filters)) return true;
  if (!prediction || !marketComparison) return false;
  const [from, to] = filters.marketPercentRange;
  const percent = Math.round(getOutcomeProbability(marketComparison, prediction.likeliestOutcome) * 100);
  return percent >= from && percent <= to;
}

export function filterMatches<Match extends FilterableMatch>(
  matches: readonly Match[],
  filters: MatchFilters,
  followedLeagueIds: readonly string[],
): Match[] {
  return matches.filter(
    match =>
      (filters.leagueIds.length === 0 || filters.leagueIds.includes(match.leagueId)) &&
      (filters.group === 'all' || match.group === filters.group) &&
      (!filters.followedOnly || followedLeagueIds.includes(match.leagueId)) &&
      (filters.predictedOutcome === 'any' ||
        match.prediction?.likeliestOutcome === filters.predictedOutcome) &&
      passesMarketFilter(match, filters) &&
      isInMarketRange(match, filters),
  );
}

export function searchMatches<Match extends FilterableMatch>(matches: Match[], searchText: string): Match[] {
  const term = normalizeSearchText(searchText);
  if (term === '') return matches;
  return matches.filter(({ home, away }) =>
    [home, away].some(name => normalizeSearchText(name).includes(term)),
  );
}
