import { findConcepts } from './concepts.js';
import type { Concept } from './vocabulary.js';

/** Subjects in which money comes up without a bet: fees, tickets, shopping. */
const OTHER_MONEY_SUBJECTS: Concept[] = ['transfer', 'venue', 'broadcast', 'otherSubject'];
const WAGER_CONTEXTS: Concept[] = ['wagerAction', 'advice', 'market', 'win', 'draw', 'prediction', 'chance'];
const SUGGESTIVE_CONCEPTS: Concept[] = ['money', 'wagerAction', 'advice', 'market'];
const STAKE_PATTERN =
  /\b(?:put|putting|stick|sticking|throw|chuck|drop|whack|place|risk|slap|bang) (?:a |my |like )?(?:[£$€] )?\d+ on\b/;

/** `explicit` is refused outright; `suggestive` lowers the probability that the classifier needs to refuse. */
export function rateBettingEvidence(words: string[]): 'explicit' | 'suggestive' | 'none' {
  const concepts = findConcepts(words);
  const hasAny = (candidates: Concept[]) => candidates.some(concept => concepts.includes(concept));
  const isAboutStake = hasAny(['money']) && hasAny(WAGER_CONTEXTS) && !hasAny(OTHER_MONEY_SUBJECTS);
  if (hasAny(['betting']) || isAboutStake || STAKE_PATTERN.test(words.join(' '))) return 'explicit';
  return hasAny(SUGGESTIVE_CONCEPTS) ? 'suggestive' : 'none';
}
