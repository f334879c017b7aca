import { getStem } from '../questions/stems.js';
import { type Answer, createAnswer, createFreeReply } from './answer.js';
import type { AnswerContext } from './context.js';
import { DEFINITION_BY_TERMS } from './definitions.js';

const MAX_DEFINITION_COUNT = 2;

function toStemmedPhrase(text: string): string {
  return ` ${text.split(' ').map(getStem).join(' ')} `;
}

const ENTRIES = Object.entries(DEFINITION_BY_TERMS)
  .flatMap(([terms, definition]) =>
    terms.split(', ').map(term => ({ phrase: toStemmedPhrase(term), definition })),
  )
  .sort((first, second) => second.phrase.length - first.phrase.length);

/** Longest term first; a matched term is removed, so "dangerous attack" does not also define "attack". */
function findDefinitions(text: string): string[] {
  let remainingText = toStemmedPhrase(text);
  const definitions = new Set<string>();
  for (const { phrase, definition } of ENTRIES) {
    if (!remainingText.includes(phrase)) continue;
    definitions.add(definition);
    remainingText = remainingText.replace(phrase, ' ');
  }
  return [...definitions];
}

export function answerGlossary({ question }: AnswerContext): Answer {
  const definitions = findDefinitions(question.text);
  if (definitions.length > 0) {
    return createAnswer(
      definitions.slice(0, /\b(?:and|between|from|vs)\b/.test(question.text) ? MAX_DEFINITION_COUNT : 1),
    );
  }
  if (/\b(?:you|guru|help|ask|ai)\b/.test(question.text)) {
    return createFreeReply(
      'I’m Guru, a set of statistical models that follow this match. Ask me about the score, the stats, who’s on top, my predictions, what-ifs, form, past meetings or the table.',
    );
  }
  return createFreeReply(
    'That isn’t a term I know. I can explain the stats in this app, such as pressure and momentum, and the main laws of the game.',
  );
}
