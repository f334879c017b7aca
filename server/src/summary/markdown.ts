import { escapeMarkdown, formatScore } from '../language/phrases.js';
import type { Match } from '../matches/schemas.js';
import { hasStarted } from '../matches/storedMatch.js';
import { formatMatchTime } from '../timeline/matchClock.js';
import type { MatchFacts } from './matchFacts.js';
import type { Section, Summary } from './schemas.js';

const SECTION_TITLES = { live: 'Live now', upcoming: 'Still to come', finished: 'Results' };

function formatMatchLink({ id, home, away, homeScore, awayScore, status }: Match): string {
  const label = `${home} ${hasStarted(status) ? formatScore(homeScore, awayScore) : 'v'} ${away}`;
  // A parenthesis would end the link, and encodeURIComponent keeps it.
  const path = encodeURIComponent(id).replaceAll('(', '%28').replaceAll(')', '%29');
  return `[${escapeMarkdown(label)}](pitchwire://matches/${path})`;
}

function formatStatus({ match, kickoffTime }: MatchFacts): string {
  const { status, minute, addedMinute } = match;
  if (status === 'live')
    return minute === null ? 'live' : formatMatchTime({ minute, addedMinute: addedMinute ?? 0 });
  return {
    scheduled: kickoffTime,
    ht: 'half-time',
    finished: 'full time',
    postponed: 'postponed',
    abandoned: 'abandoned',
  }[status];
}

export function formatSummaryMarkdown(
  { headline, overview, sections }: Pick<Summary, 'headline' | 'overview' | 'sections'>,
  facts: MatchFacts[],
): string {
  const textsByMatchId = new Map(
    facts.map(matchFacts => [
      matchFacts.match.id,
      `${formatMatchLink(matchFacts.match)} (${formatStatus(matchFacts)})`,
    ]),
  );
  const formatSection = ({ group, stories, otherMatchIds }: Section) => [
    `## ${SECTION_TITLES[group]}`,
    ...stories.map(
      ({ title, text, match }) =>
        `**${escapeMarkdown(title)}.** ${escapeMarkdown(text)} ${textsByMatchId.get(match.id)}`,
    ),
    otherMatchIds.map(id => `- ${textsByMatchId.get(id)}`).join('\n'),
  ];
  return [`# ${escapeMarkdown(headline)}`, escapeMarkdown(overview), ...sections.flatMap(formatSection)]
    .filter(Boolean)
    .join('\n\n');
}
