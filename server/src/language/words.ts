const NUMBER_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety';

export const NUMBER_BY_WORD: ReadonlyMap<string, number> = new Map([
  ...NUMBER_WORDS.split(' ').map((word, index) => [word, index] as const),
  ...TENS_WORDS.split(' ').map((word, index) => [word, 20 + index * 10] as const),
]);

/** Lowercases `text`, removes accents and straightens apostrophes and dashes. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{Diacritic}/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(/[–—]/g, '-')
    .toLowerCase();
}

/** Splits `text` into normalized words, numbers, scorelines ("2-1") and the symbols % + £ $ €. */
export function splitWords(text: string): string[] {
  const withoutApostrophes = normalizeText(text).replaceAll("'", '');
  return withoutApostrophes.match(/h2h|1x2|\b\d-\d\b|\d+(?:\.\d+|st|nd|rd|th)?|\p{L}+|[%+£$€]/gu) ?? [];
}
