import type { MatchGroup } from './matchFilters';

interface ListedMatch {
  id: string;
  leagueId: string;
}

interface Story<Match> {
  title: string;
  text: string;
  match: Match;
}

interface Section<Match> {
  group: MatchGroup;
  stories: Story<Match>[];
  /** Ordered by league. */
  otherMatchIds: string[];
}

export type SummaryListItem<Match> = { key: string; group: MatchGroup } & (
  | { type: 'section' }
  | { type: 'story'; story: Story<Match> }
  | { type: 'league'; firstMatch: Match }
  | { type: 'match'; match: Match; isLastInLeague: boolean }
  | { type: 'showMore'; hiddenCount: number }
);

const MAX_COLLAPSED_MATCH_COUNT = 5;

function listMatchItems<Match extends ListedMatch>(
  matches: Match[],
  group: MatchGroup,
): SummaryListItem<Match>[] {
  return matches.flatMap((match, index): SummaryListItem<Match>[] => {
    const isLastInLeague = matches[index + 1]?.leagueId !== match.leagueId;
    const item = { type: 'match', key: `match:${match.id}`, group, match, isLastInLeague } as const;
    const isFirstInLeague = matches[index - 1]?.leagueId !== match.leagueId;
    return isFirstInLeague
      ? [{ type: 'league', key: `league:${match.id}`, group, firstMatch: match }, item]
      : [item];
  });
}

/** Flattens the sections. A section that is not expanded shows its stories and only its first few other matches. */
export function buildSummaryList<Match extends ListedMatch>(
  sections: Section<Match>[],
  dayMatches: Match[],
  expandedGroups: readonly MatchGroup[],
): SummaryListItem<Match>[] {
  const matchesById = new Map(dayMatches.map(match => [match.id, match]));
  return sections.flatMap(({ group, stories, otherMatchIds }): SummaryListItem<Match>[] => {
    const otherMatches = otherMatchIds.flatMap(id => matchesById.get(id) ?? []);
    const shownMatches = expandedGroups.includes(group)
      ? otherMatches
      : otherMatches.slice(0, MAX_COLLAPSED_MATCH_COUNT);
    const hiddenCount = otherMatches.length - shownMatches.length;
    return [
      { type: 'section', key: `section:${group}`, group },
      ...stories.map(story => ({ type: 'story', key: `story:${story.match.id}`, group, story }) as const),
      ...listMatchItems(shownMatches, group),
      ...(hiddenCount > 0
        ? [{ type: 'showMore', key: `showMore:${group}`, group, hiddenCount } as const]
        : []),
    ];
  });
}
