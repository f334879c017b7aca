import { correctSpelling, isEnglishWord } from '../language/spelling.js';
import type { Lexicon } from './lexicon.js';
import { WORD_BY_MISSPELLING } from './vocabulary/misspellings.js';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const MIN_WORD_LENGTH = 3;
const MAX_WORD_LENGTH = 15;

/** What `word` would be without the commonest slips, likeliest first: swapped, doubled or dropped letters. */
function listSlipCorrections(word: string): string[] {
  const splits = Array.from(
    { length: word.length },
    (_, index) => [word.slice(0, index + 1), word.slice(index + 1)] as const,
  );
  return [
    ...splits.map(([head, tail]) => head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2)),
    ...splits.flatMap(([head, tail]) => (head.at(-1) === tail[0] ? head + tail.slice(1) : [])),
    ...splits.flatMap(([head, tail]) => ALPHABET.map(letter => head + letter + tail)),
  ];
}

/** Returns the vocabulary word that `word` is a typo of, or `word` itself. Other English words are kept. */
export function correctWord(word: string, lexicons: Lexicon[]): string {
  const isKnown = (candidate: string) => lexicons.some(lexicon => lexicon.words.has(candidate));
  const listedCorrection = WORD_BY_MISSPELLING.get(word);
  if (listedCorrection) return listedCorrection;

  const isCorrectable =
    /^[a-z]+$/.test(word) && word.length >= MIN_WORD_LENGTH && word.length <= MAX_WORD_LENGTH;
  if (!isCorrectable || isKnown(word) || isEnglishWord(word)) return word;
  const findNearestWords = () => lexicons.map(lexicon => correctSpelling(word, lexicon.words));
  return listSlipCorrections(word).find(isKnown) ?? findNearestWords().find(isKnown) ?? word;
}
