import { correctSpelling, isEnglishWord } from '../../language/spelling.js';
import { NUMBER_BY_WORD, splitWords } from '../../language/words.js';
import { matchTeamName, type TeamAliases, type TeamReference } from './teamMentions.js';
import trainingQuestions from './trainingQuestions.json' with { type: 'json' };
import { EXPANSION_BY_SHORTHAND, PHRASES_BY_CONCEPT } from './vocabulary.js';

export const TEAM_PLACEHOLDER = 'teamname';
export const PLAYER_PLACEHOLDER = 'playername';

export interface Token {
  /** The corrected word, or a placeholder for a name. */
  word: string;
  team?: TeamReference;
  /** The typed word, when it is or may be a player's name. */
  playerName?: string;
}

export interface KnownNames {
  teamAliases: TeamAliases;
  /** Normalized words of the player names in the match's events. */
  playerWords: ReadonlySet<string>;
}

const VOCABULARY = new Set(
  [...Object.values(PHRASES_BY_CONCEPT), ...Object.values(trainingQuestions).flat()].flatMap(splitWords),
);

const WORDS_BEFORE_NAME = new Set(['did', 'has', 'was', 'replaced']);

function normalizeWord(word: string): string {
  return EXPANSION_BY_SHORTHAND.get(word) ?? NUMBER_BY_WORD.get(word)?.toString() ?? word;
}

function readWord(typedWord: string, playerWords: ReadonlySet<string>): Token {
  const word = normalizeWord(typedWord);
  if (word.startsWith(PLAYER_PLACEHOLDER)) return { word: PLAYER_PLACEHOLDER };
  if (VOCABULARY.has(word) || !/^\p{L}+$/u.test(word)) return { word };
  const playerName = [word, word.replace(/s$/, '')].find(candidate => playerWords.has(candidate));
  if (playerName) return { word: PLAYER_PLACEHOLDER, playerName };
  const correctedWord = correctSpelling(word, VOCABULARY);
  if (correctedWord !== word || isEnglishWord(word) || word.length < 4)
    return { word: normalizeWord(correctedWord) };
  return { word: PLAYER_PLACEHOLDER, playerName: word };
}

/** Splits a question into corrected words, with team and player names replaced by placeholders. */
export function tokenizeQuestion(text: string, { teamAliases, playerWords }: KnownNames): Token[] {
  const words = splitWords(text);
  const capitalizedWords = new Set(text.match(/(?<=[\p{L},] )\p{Lu}\p{Ll}+/gu)?.flatMap(splitWords));
  const tokens: Token[] = [];
  while (words.length > 0) {
    const mention = matchTeamName(words, teamAliases);
    const [word = ''] = words.splice(0, mention?.wordCount ?? 1);
    const previousWord = tokens.at(-1)?.word;
    // A surname can be an ordinary word: "did Rice score", "is Hazard on".
    const isSurname =
      capitalizedWords.has(word) &&
      (playerWords.has(word) || (WORDS_BEFORE_NAME.has(previousWord ?? '') && word !== 'guru'));
    let token: Token = isSurname
      ? { word: PLAYER_PLACEHOLDER, playerName: word }
      : readWord(word, playerWords);
    if (mention) token = { word: TEAM_PLACEHOLDER, team: mention.team };
    // "The Gunners" reads like "Arsenal", and "Bukayo Saka" like "Saka".
    if (token.team ? previousWord === 'the' : token.playerName && previousWord === PLAYER_PLACEHOLDER)
      tokens.pop();
    tokens.push(token);
  }
  return tokens;
}
