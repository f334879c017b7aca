import numberToWords from 'number-to-words';
import type { Metric } from '../alerts/metrics.js';
import type { Comparator, Meaning, Subject } from './terms.js';
import { tokenize } from './tokenize.js';
import { DEMONYM_BY_COUNTRY, LEAGUE_ALIASES, PARAPHRASE_BY_PHRASES } from './vocabulary/idioms.js';
import { FILLER_PHRASES, PHRASES_BY_KEYWORD, type Keyword } from './vocabulary/keywords.js';
import * as vocabulary from './vocabulary/meanings.js';

export interface NamedLeague {
  id: string;
  name: string;
  country: string;
}

/** A phrase's meanings (none for a filler), or a paraphrase to look up in its place. */
export type LexiconEntry = Meaning[] | string;

export interface Lexicon {
  entryByKey: Map<string, LexiconEntry>;
  /** Every word of every phrase: the candidates for spelling correction. */
  words: Set<string>;
}

type Definition = [phrases: string, entry: LexiconEntry];

const MAX_NUMBER_IN_WORDS = 300;

/** Drops a plural or third-person "s", so that the tables list each phrase once. */
export function toLexiconKey(words: string[]): string {
  return words.map(word => (word.length > 3 ? word.replace(/(?<!s)s$/, '') : word)).join(' ');
}

function splitPhrases(phrases: string): string[][] {
  return phrases.split('|').map(phrase => tokenize(phrase).map(token => token.text));
}

function defineTable<Key extends string>(
  phrasesByKey: Partial<Record<Key, string>>,
  toMeaning: (key: Key) => Meaning,
): Definition[] {
  const rows = Object.entries(phrasesByKey) as [Key, string][];
  return rows.map(([key, phrases]) => [phrases, [toMeaning(key)]]);
}

function defineNumberWords(): Definition[] {
  return Array.from({ length: MAX_NUMBER_IN_WORDS + 1 }, (_, value): Definition[] => {
    const words = numberToWords.toWords(value);
    const spellings = [words, words.replace('hundred ', 'hundred and ')].flatMap(spelling => [
      spelling,
      spelling.replace('one hundred', 'hundred'),
    ]);
    return [
      [spellings.join('|'), [{ kind: 'number', value }]],
      [numberToWords.toWordsOrdinal(value), [{ kind: 'ordinal', value }]],
    ];
  }).flat();
}

/** A later definition of a phrase replaces an earlier one. */
function buildLexicon(definitions: Definition[]): Lexicon {
  const lexicon: Lexicon = { entryByKey: new Map(), words: new Set() };
  for (const [phrases, entry] of definitions) {
    for (const words of splitPhrases(phrases)) {
      lexicon.entryByKey.set(toLexiconKey(words), entry);
      for (const word of words) lexicon.words.add(word);
      for (const word of words) if (word.length > 2 && !word.endsWith('s')) lexicon.words.add(`${word}s`);
    }
  }
  return lexicon;
}

export const BASE_LEXICON = buildLexicon([
  ...defineTable<Metric>(vocabulary.PHRASES_BY_METRIC, metric => ({ kind: 'metric', metric })),
  [vocabulary.YELLOW_CARD_PHRASES, [{ kind: 'metric', metric: 'cards', isApproximate: true }]],
  ...defineNumberWords(),
  ...defineTable<Keyword>(PHRASES_BY_KEYWORD, kind => ({ kind })),
  ...defineTable<Subject>(vocabulary.PHRASES_BY_SUBJECT, subject => ({ kind: 'subject', subject })),
  [vocabulary.UNSUPPORTED_PHRASES, [{ kind: 'unsupported' }]],
  ...defineTable<Comparator>(vocabulary.PHRASES_BY_COMPARATOR, comparator => ({
    kind: 'comparator',
    comparator,
  })),
  ...Object.entries(vocabulary.MEANING_BY_PHRASES).map(([phrases, meaning]): Definition => [
    phrases,
    [meaning],
  ]),
  ...Object.entries(PARAPHRASE_BY_PHRASES),
  [FILLER_PHRASES, []],
]);

const KNOWN_LEAGUES = LEAGUE_ALIASES.map(alias => ({
  ...alias,
  keys: splitPhrases(alias.phrases).map(toLexiconKey),
}));

function defineLeagues(kind: 'league' | 'country', phrases: string, leagues: NamedLeague[]): Definition {
  const leagueIds = leagues.map(league => league.id);
  return [phrases, [leagueIds.length > 0 ? { kind, leagueIds } : { kind: 'unknown' }]];
}

/** Names, nicknames and countries of `leagues`. A well-known league that is not among them reads as unknown. */
function buildLeagueLexicon(leagues: NamedLeague[]): Lexicon {
  const keyedLeagues = leagues.map(league => ({
    ...league,
    key: toLexiconKey(tokenize(league.name).map(token => token.text)),
  }));
  const byCountry = [...new Set(leagues.map(league => league.country))].map(country =>
    defineLeagues(
      'country',
      `${country}|${DEMONYM_BY_COUNTRY[country] ?? country}`,
      leagues.filter(league => league.country === country),
    ),
  );
  const byAlias = KNOWN_LEAGUES.map(({ phrases, keys, country }) => {
    const namesakes = keyedLeagues.filter(league => keys.includes(league.key));
    const compatriots = namesakes.filter(league => league.country === country);
    return defineLeagues('league', phrases, compatriots.length > 0 ? compatriots : namesakes);
  });
  const byName = keyedLeagues.map(({ name, key }) => {
    const namesakes = keyedLeagues.filter(league => league.key === key);
    const knownCountry = KNOWN_LEAGUES.find(known => known.keys.includes(key))?.country;
    const bestKnown = namesakes.filter(league => league.country === knownCountry);
    return defineLeagues('league', name, bestKnown.length > 0 ? bestKnown : namesakes);
  });
  const byCountryAndName = leagues.map(league => {
    const prefixes = [league.country, ...(DEMONYM_BY_COUNTRY[league.country]?.split('|') ?? [])];
    return defineLeagues('league', prefixes.map(prefix => `${prefix} ${league.name}`).join('|'), [league]);
  });
  return buildLexicon([...byCountry, ...byAlias, ...byName, ...byCountryAndName]);
}

let cachedLeagueLexicon: { key: string; lexicon: Lexicon } | undefined;

/** Leagues rarely change, so the last lexicon is kept. */
export function getLeagueLexicon(leagues: NamedLeague[]): Lexicon {
  const key = JSON.stringify(leagues);
  if (cachedLeagueLexicon?.key !== key) cachedLeagueLexicon = { key, lexicon: buildLeagueLexicon(leagues) };
  return cachedLeagueLexicon.lexicon;
}
