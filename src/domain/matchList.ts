import { MATCH_GROUPS, type MatchGroup } from './matchFilters';

interface ListableMatch {
  id: string;
  leagueId: string;
  group: MatchGroup;
}

export type MatchListItem<Match> = { key: string; group: MatchGroup } & (
  | { type: 'group'; matchCount: number }
  | { type: 'league'; firstMatch: Match }
  | { type: 'match'; match: Match; isLastInLeague: boolean }
);

/** Followed leagues come first; otherwise leagues and matches keep the order of `matches`. */
export function groupByLeague<Match extends ListableMatch>(
  matches: readonly Match[],
  followedLeagueIds: readonly string[],
): [Match, ...Match[]][] {
  const matchesByLeague = new Map<string, [Match, ...Match[]]>();
  for (const match of matches) {
    const leagueMatches = matchesByLeague.get(match.leagueId);
    if (leagueMatches) leagueMatches.push(match);
    else matchesByLeague.set(match.leagueId, [match]);
  }
  const leagues = [...matchesByLeague.values()];
  const isFollowed = ([match]: [Match, ...Match[]]) => followedLeagueIds.includes(match.leagueId);
  return [...leagues.filter(isFollowed), ...leagues.filter(league => !isFollowed(league))];
}

/** Flattens matches into group headers, league headers and rows. */
export function buildMatchList<Match extends ListableMatch>(
  matches: readonly Match[],
  followedLeagueIds: readonly string[],
): MatchListItem<Match>[] {
  const items: MatchListItem<Match>[] = [];
  for (const group of MATCH_GROUPS) {
    const groupMatches = matches.filter(match => match.group === group);
    if (groupMatches.length > 0)
      items.push({ type: 'group', key: group, group, matchCount: groupMatches.length });
    for (const leagueMatches of groupByLeague(groupMatches, followedLeagueIds)) {
      const [firstMatch] = leagueMatches;
      items.push({ type: 'league', key: `${group}:${firstMatch.leagueId}`, group, firstMatch });
      for (const match of leagueMatches) {
        const isLastInLeague = match === leagueMatches.at(-1);
        items.push({ type: 'match', key: `match:${match.id}`, group, match, isLastInLeague });
      }
    }
  }
  return items;
}
