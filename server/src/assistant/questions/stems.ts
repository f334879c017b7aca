import { stemmer } from 'stemmer';

const MAX_CACHE_SIZE = 10_000;
const stemByWord = new Map<string, string>();

/** Cached, since training stems the same few thousand words many times. */
export function getStem(word: string): string {
  const stem = stemByWord.get(word) ?? stemmer(word);
  if (stemByWord.size < MAX_CACHE_SIZE) stemByWord.set(word, stem);
  return stem;
}
