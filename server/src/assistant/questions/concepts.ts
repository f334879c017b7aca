import { getStem } from './stems.js';
import { type Concept, PHRASES_BY_CONCEPT } from './vocabulary.js';

const MAX_PHRASE_WORD_COUNT = 4;

const CONCEPT_BY_STEMMED_PHRASE = new Map(
  Object.entries(PHRASES_BY_CONCEPT).flatMap(([concept, phrases]) =>
    phrases
      .split(', ')
      .map(phrase => [phrase.split(' ').map(getStem).join(' '), concept as Concept] as const),
  ),
);

/** Lists the concepts in `words`, in order. A phrase contained in a longer matched phrase is skipped. */
export function findConcepts(words: string[]): Concept[] {
  const stems = words.map(getStem);
  const concepts: Concept[] = [];
  let matchedEndIndex = 0;
  for (let startIndex = 0; startIndex < stems.length; startIndex++) {
    const maxEndIndex = Math.min(startIndex + MAX_PHRASE_WORD_COUNT, stems.length);
    for (let endIndex = maxEndIndex; endIndex > Math.max(startIndex, matchedEndIndex); endIndex--) {
      const concept = CONCEPT_BY_STEMMED_PHRASE.get(stems.slice(startIndex, endIndex).join(' '));
      if (concept) {
        concepts.push(concept);
        matchedEndIndex = endIndex;
      }
    }
  }
  return concepts;
}
