import { capitalize, formatList, joinSentences, spellNumber } from '../language/phrases.js';
import type { Match } from '../matches/schemas.js';
import type { StoryCandidate } from './storyCandidate.js';
import { FIXTURE_STORY_FINDERS } from './fixtureStories.js';
import { LIVE_STORY_FINDERS, rateTension } from './liveStories.js';
import { formatSummaryMarkdown } from './markdown.js';
import type { MatchFacts } from './matchFacts.js';
import { RESULT_STORY_FINDERS } from './resultStories.js';
import type { Section, Summary } from './schemas.js';

export interface RatedMatch extends MatchFacts {
  /** Most interesting first. */
  candidates: StoryCandidate[];
  interest: number;
}

/** The part of a summary that all users in a time zone share. */
export interface DaySnapshot {
  date: string;
  createdAt: Date;
  /** In kickoff order. */
  matches: RatedMatch[];
}

const GROUPS = ['live', 'upcoming', 'finished'] as const;
const MAX_STORY_COUNTS = { live: 6, upcoming: 3, finished: 4 };
const STORY_FINDERS = {
  live: LIVE_STORY_FINDERS,
  ht: LIVE_STORY_FINDERS,
  scheduled: FIXTURE_STORY_FINDERS,
  finished: RESULT_STORY_FINDERS,
  postponed: [],
  abandoned: [],
};

export function rateMatch(facts: MatchFacts): RatedMatch {
  const { status, group } = facts.match;
  // A live match that left the Live group has neither a current score nor a result.
  const finders = group === 'finished' && status !== 'finished' ? [] : STORY_FINDERS[status];
  const candidates = finders
    .flatMap(findStory => findStory(facts) ?? [])
    .sort((first, second) => second.interest - first.interest);
  return { ...facts, candidates, interest: (candidates[0]?.interest ?? 0) + rateTension(facts) };
}

function composeSection(
  group: Match['group'],
  matches: RatedMatch[],
  followedLeagueIds: Set<string>,
): Section {
  const compareFollowed = (first: Match, second: Match) =>
    Number(followedLeagueIds.has(second.leagueId)) - Number(followedLeagueIds.has(first.leagueId));
  const rankedMatches = matches.toSorted(
    (first, second) => compareFollowed(first.match, second.match) || second.interest - first.interest,
  );
  const useCounts = new Map<string, number>();
  const stories: Section['stories'] = [];
  for (const { match, candidates } of rankedMatches) {
    if (stories.length === MAX_STORY_COUNTS[group]) break;
    const candidate = candidates.find(({ kind, wordings }) => (useCounts.get(kind) ?? 0) < wordings.length);
    const useCount = useCounts.get(candidate?.kind ?? '') ?? 0;
    const wording = candidate?.wordings[useCount];
    if (!candidate || !wording) continue;
    useCounts.set(candidate.kind, useCount + 1);
    stories.push({ title: wording[0], text: wording[1], match });
  }
  const otherMatches = matches
    .map(({ match }) => match)
    .filter(match => !stories.some(story => story.match === match))
    .sort((first, second) => compareFollowed(first, second) || first.leagueId.localeCompare(second.leagueId));
  return { group, stories, otherMatchIds: otherMatches.map(({ id }) => id) };
}

function spellQuantity(count: number, singular: string, plural: string): string {
  return `${spellNumber(count)} ${count === 1 ? singular : plural}`;
}

function describeLiveMatches(liveMatches: Match[]): string | undefined {
  if (liveMatches.length === 0) return undefined;
  if (liveMatches.length === 1) return 'One match is live.';
  const levelCount = liveMatches.filter(({ homeScore, awayScore }) => homeScore === awayScore).length;
  const redCardCount = liveMatches.reduce(
    (sum, match) => sum + (match.homeRedCards ?? 0) + (match.awayRedCards ?? 0),
    0,
  );
  const level =
    levelCount === liveMatches.length
      ? 'all are level'
      : `${levelCount === 0 ? 'none' : spellNumber(levelCount)} ${levelCount === 1 ? 'is' : 'are'} level`;
  return `${capitalize(spellNumber(liveMatches.length))} matches are live and ${level}${redCardCount > 0 ? `, with ${spellQuantity(redCardCount, 'red card', 'red cards')} shown` : ''}.`;
}

function composeOverview({ matches, createdAt }: DaySnapshot, followedLeagueIds: Set<string>): string {
  if (matches.length === 0)
    return 'There are no fixtures today. Guru will write this page as soon as there’s a match to talk about.';
  const liveMatches = matches.map(({ match }) => match).filter(({ group }) => group === 'live');
  const fixtures = matches.filter(
    ({ match }) => match.status === 'scheduled' && new Date(match.kickoff) > createdAt,
  );
  const next = fixtures.find(({ match }) => followedLeagueIds.has(match.leagueId)) ?? fixtures[0];
  const interruptions = (['postponed', 'abandoned'] as const).flatMap(status => {
    const count = matches.filter(({ match }) => match.status === status).length;
    return count > 0 ? [`${spellQuantity(count, 'match has', 'matches have')} been ${status}`] : [];
  });
  const isDayOver = liveMatches.length === 0 && !matches.some(({ match }) => match.status === 'scheduled');
  return joinSentences([
    describeLiveMatches(liveMatches) ??
      (isDayOver ? 'That’s all of today’s football.' : 'Nothing is live right now.'),
    next && `Still to come, ${next.match.home} host ${next.match.away} at ${next.kickoffTime}.`,
    interruptions.length > 0 && `${capitalize(formatList(interruptions))}.`,
  ]);
}

function countMatches(matches: Match[]): Summary['counts'] {
  return {
    live: matches.filter(({ group }) => group === 'live').length,
    upcoming: matches.filter(({ status }) => status === 'scheduled').length,
    finished: matches.filter(({ status }) => status === 'finished').length,
    goals: matches
      .filter(({ status }) => status !== 'abandoned')
      .reduce((sum, match) => sum + match.homeScore + match.awayScore, 0),
  };
}

export function composeSummary(snapshot: DaySnapshot, followedLeagueIds: Set<string>): Summary {
  const sections = GROUPS.flatMap(group => {
    const matches = snapshot.matches.filter(({ match }) => match.group === group);
    return matches.length > 0 ? [composeSection(group, matches, followedLeagueIds)] : [];
  });
  // The top story's title becomes the headline, so its own card needs another.
  const topSection = sections.find(({ stories }) => stories.length > 0);
  const topStory = topSection?.stories[0];
  const headline = topStory?.title ?? 'No football today';
  if (topStory)
    topStory.title = topSection.group === 'finished' ? 'The result of the day' : 'The match to watch';

  const content = { headline, overview: composeOverview(snapshot, followedLeagueIds), sections };
  return {
    ...content,
    date: snapshot.date,
    counts: countMatches(snapshot.matches.map(({ match }) => match)),
    text: formatSummaryMarkdown(content, snapshot.matches),
    matchIds: sections.flatMap(({ stories, otherMatchIds }) => [
      ...stories.map(({ match }) => match.id),
      ...otherMatchIds,
    ]),
    createdAt: snapshot.createdAt.toISOString(),
  };
}
