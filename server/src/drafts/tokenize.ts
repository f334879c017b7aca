import moo from 'moo';
import { normalizeText } from '../language/words.js';
import type { Span } from './terms.js';

export interface Token extends Span {
  text: string;
}

const lexer = moo.compile({
  ignored: { match: /[\s"“”«»*_~…]+/u, lineBreaks: true },
  ordinal: /[0-9]+(?:st|nd|rd|th|ST|ND|RD|TH)/u,
  number: /[0-9]+(?:\.[0-9]+)?/u,
  word: /\p{L}[\p{L}\p{M}]*(?:['’]\p{L}+|['’])?/u,
  operator: ['>=', '<=', '=>', '=<', '==', '&&', '||', '!='],
  symbol: /[^\s]/u,
});

const PUNCTUATION_BY_VARIANT: Record<string, string> = { '’': "'", '′': "'", '´': "'", '`': "'", '−': '-' };

function normalizeToken({ type, text }: moo.Token): string {
  if (type === 'word') return normalizeText(text).replaceAll("'", '');
  return PUNCTUATION_BY_VARIANT[text] ?? normalizeText(text);
}

/** True for the hyphen in "half-time" or "10-minute", false for the one in "2-1" or "level - 8 corners". */
function isWordHyphen(text: string, token: Token): boolean {
  return token.text === '-' && /^[\p{L}\d].\p{L}/u.test(text.slice(Math.max(token.start - 1, 0)));
}

/** Splits `text` into lowercase words, numbers and symbols, each with its offsets in `text`. */
export function tokenize(text: string): Token[] {
  return [...lexer.reset(text)]
    .filter(token => token.type !== 'ignored')
    .map(token => ({
      text: normalizeToken(token),
      start: token.offset,
      end: token.offset + token.text.length,
    }))
    .filter(token => !isWordHyphen(text, token));
}
