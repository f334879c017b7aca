import { joinSentences, type OptionalSentence } from '../../language/phrases.js';
import type { Comparison } from '../schemas.js';

export interface Answer {
  /** Markdown. */
  text: string;
  isCharged: boolean;
  comparisons?: Comparison[];
  source?: string;
}

export function createAnswer(
  sentences: OptionalSentence[],
  details: Pick<Answer, 'comparisons' | 'source'> = {},
): Answer {
  return { text: joinSentences(sentences), isCharged: true, ...details };
}

/** A refusal, or a reply that lacks the data asked for. It uses no quota. */
export function createFreeReply(...sentences: OptionalSentence[]): Answer {
  return { text: joinSentences(sentences), isCharged: false };
}
