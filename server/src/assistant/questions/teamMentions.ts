import { findClosestWord, isEnglishWord } from '../../language/spelling.js';
import { splitWords } from '../../language/words.js';
import type { TeamSide } from '../../timeline/timeline.js';
import { CLUB_NAME_GROUPS } from './clubNames.js';

/** `other` is a known club that is not playing in this match. */
export type TeamReference = TeamSide | 'other';
export type TeamAliases = ReadonlyMap<string, TeamReference>;
export type MatchTeams = Record<TeamSide, { name: string; code?: string }>;

const MAX_ALIAS_WORD_COUNT = 4;
const GENERIC_NAME_WORDS = new Set(
  'man west east north south las los san real club sporting town the and'.split(' '),
);
const ROLE_ALIASES: Record<TeamSide, string[]> = {
  home: ['home team', 'home side', 'hosts'],
  away: ['away team', 'away side', 'visitors', 'visiting team', 'visiting side', 'guests'],
};
const OTHER_CLUB_ALIASES = CLUB_NAME_GROUPS.flat().filter(
  name => name.length > 3 && !name.startsWith('the ') && !isEnglishWord(name) && name !== 'paris',
);

function listAliases({ name, code }: MatchTeams[TeamSide]): string[] {
  const nameWords = splitWords(name);
  const fullName = nameWords.join(' ');
  const shortName = nameWords.filter(word => word.length > 2).join(' ');
  const knownNames =
    CLUB_NAME_GROUPS.find(group => group.includes(fullName) || group.includes(shortName)) ?? [];
  const distinctiveWords = nameWords.filter(word => word.length > 2 && !GENERIC_NAME_WORDS.has(word));
  const codes = code && !isEnglishWord(code.toLowerCase()) ? [code.toLowerCase()] : [];
  return [fullName, ...knownNames, ...distinctiveWords, ...codes];
}

/** Maps every name for the two teams to its side. A name that fits both, such as "manchester", is omitted. */
export function buildTeamAliases(teams: MatchTeams): TeamAliases {
  const aliases = new Map<string, TeamReference>(OTHER_CLUB_ALIASES.map(name => [name, 'other']));
  const homeAliases = [...listAliases(teams.home), ...ROLE_ALIASES.home];
  const awayAliases = [...listAliases(teams.away), ...ROLE_ALIASES.away];
  for (const alias of homeAliases) if (!awayAliases.includes(alias)) aliases.set(alias, 'home');
  for (const alias of awayAliases) if (!homeAliases.includes(alias)) aliases.set(alias, 'away');
  return aliases;
}

/** Matches the longest team name at the start of `words`, allowing a possessive or a typo. */
export function matchTeamName(words: string[], aliases: TeamAliases) {
  for (let wordCount = Math.min(MAX_ALIAS_WORD_COUNT, words.length); wordCount > 0; wordCount--) {
    const phrase = words.slice(0, wordCount).join(' ');
    const team = aliases.get(phrase) ?? aliases.get(phrase.replace(/s$/, ''));
    if (team) return { team, wordCount };
  }
  const [word = ''] = words;
  if (word.length < 5 || isEnglishWord(word)) return undefined;
  const playingAliases = [...aliases.keys()].filter(alias => aliases.get(alias) !== 'other');
  const team = aliases.get(findClosestWord(word, playingAliases) ?? '');
  return team && { team, wordCount: 1 };
}
