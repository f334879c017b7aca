import { correctWord } from './correctWord.js';
import { BASE_LEXICON, toLexiconKey, type Lexicon, type LexiconEntry } from './lexicon.js';
import { mergeSpans, type Meaning, type Term } from './terms.js';
import { tokenize, type Token } from './tokenize.js';

const MAX_PHRASE_TOKEN_COUNT = 6;

function readUnlistedToken(text: string): Meaning[] {
  if (/^\d+[a-z]{2}$/.test(text)) return [{ kind: 'ordinal', value: parseInt(text, 10) }];
  if (/^\d+(\.\d+)?$/.test(text)) return [{ kind: 'number', value: Number(text) }];
  const isDecoration = !/[\p{L}\p{N}\p{Sm}\p{Sc}]/u.test(text);
  return isDecoration ? [] : [{ kind: 'unknown' }];
}

function findLongestPhrase(tokens: Token[], lexicons: Lexicon[]): { length: number; entry: LexiconEntry } {
  for (let length = tokens.length; length > 0; length--) {
    const key = toLexiconKey(tokens.slice(0, length).map(token => token.text));
    const entry = lexicons.find(lexicon => lexicon.entryByKey.has(key))?.entryByKey.get(key);
    if (entry !== undefined) return { length, entry };
  }
  return { length: 1, entry: readUnlistedToken(tokens[0]?.text ?? '') };
}

/** Looks up each phrase of `text`, longest first. Fillers are dropped; any other word becomes a term. */
export function readTerms(text: string, leagueLexicon: Lexicon): Term[] {
  const lexicons = [BASE_LEXICON, leagueLexicon];
  const tokens = tokenize(text).map(token => ({ ...token, text: correctWord(token.text, lexicons) }));
  const terms: Term[] = [];
  for (let index = 0; index < tokens.length;) {
    const { length, entry } = findLongestPhrase(
      tokens.slice(index, index + MAX_PHRASE_TOKEN_COUNT),
      lexicons,
    );
    const span = mergeSpans(tokens.slice(index, index + length));
    const meanings = typeof entry === 'string' ? readTerms(entry, leagueLexicon) : entry;
    terms.push(...meanings.map(meaning => ({ ...meaning, ...span })));
    index += length;
  }
  return terms;
}
