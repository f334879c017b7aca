import { expect, test } from 'vitest';
import { correctSpelling } from '../../src/language/spelling.js';
import { splitWords } from '../../src/language/words.js';

const vocabulary = new Set(['shots', 'corners', 'possession']);

test.each([
  ['cornres', 'corners'],
  ['posesion', 'possession'],
])('corrects %s to %s', (typo, expected) => {
  expect(correctSpelling(typo, vocabulary)).toBe(expected);
});

test('keeps a dictionary word that resembles a vocabulary word', () => {
  expect(correctSpelling('shorts', vocabulary)).toBe('shorts');
});

test('splits text into lowercase words without accents, keeping scorelines whole', () => {
  expect(splitWords('Atlético’s 2–1 up, 62%?')).toEqual(['atleticos', '2-1', 'up', '62', '%']);
});
