import { stemmer } from 'stemmer';
import { findConcepts } from './concepts.js';
import { predictProbabilities, trainLinearModel } from './logisticRegression.js';
import { buildTeamAliases } from './teamMentions.js';
import { PLAYER_PLACEHOLDER, TEAM_PLACEHOLDER, tokenizeQuestion } from './tokenizeQuestion.js';
import { type Topic, TOPICS } from './topics.js';
import trainingQuestions from './trainingQuestions.json' with { type: 'json' };

export interface Classification {
  topic: Topic;
  probability: number;
}
export type TopicClassifier = (words: string[]) => Classification;

/** Refusing a football question costs less than answering a betting one, so a minority vote is enough. */
const MIN_BETTING_PROBABILITY = 0.2;
const MIN_COMMON_STEM_COUNT = 3;

function toStem(word: string): string {
  if (/^\d-\d$/.test(word)) return '<scoreline>';
  if (/^\d+\.\d+$/.test(word)) return '<decimal>';
  return /^\d/.test(word) && word !== '1x2' ? '<number>' : stemmer(word);
}

function listBigrams(items: string[]): string[] {
  return ['^', ...items].map((item, index) => `${item} ${items[index] ?? '$'}`);
}

function extractFeatures(words: string[], isCommonStem: (stem: string) => boolean): string[] {
  const stems = words.map(toStem);
  const concepts = [...new Set(findConcepts(words))].sort();
  const conceptPairs = concepts.flatMap((concept, index) =>
    concepts.slice(index + 1).map(other => `#${concept}+${other}`),
  );
  // Rare words stand in for unseen ones: with no football concept beside them they suggest another subject.
  const rareStemCount = Math.min(stems.filter(stem => !isCommonStem(stem)).length, 3);
  const hasTeam = words.includes(TEAM_PLACEHOLDER);
  return [
    ...new Set([...stems, ...listBigrams(stems)]),
    // Listed twice to weigh more than single words, since a concept generalises further.
    ...concepts.flatMap(concept => [`#${concept}`, `#${concept}`, `${stems[0]} #${concept}`]),
    ...conceptPairs,
    `rare:${rareStemCount}`,
    `rare:${rareStemCount} concepts:${Math.min(concepts.length, 2)} team:${hasTeam}`,
  ];
}

export function trainTopicClassifier(questionsByTopic: Record<Topic, string[]>): TopicClassifier {
  const placeholderNames = {
    teamAliases: buildTeamAliases({ home: { name: TEAM_PLACEHOLDER }, away: { name: 'opponentname' } }),
    playerWords: new Set([PLAYER_PLACEHOLDER]),
  };
  const examples = TOPICS.flatMap((topic, labelIndex) =>
    questionsByTopic[topic].map(text => ({
      labelIndex,
      words: tokenizeQuestion(text, placeholderNames).map(token => token.word),
    })),
  );
  const countByStem = new Map<string, number>();
  for (const stem of examples.flatMap(({ words }) => words.map(toStem))) {
    countByStem.set(stem, (countByStem.get(stem) ?? 0) + 1);
  }
  const isCommonStem = (stem: string) => (countByStem.get(stem) ?? 0) >= MIN_COMMON_STEM_COUNT;
  const model = trainLinearModel(
    examples.map(({ words, labelIndex }) => ({ features: extractFeatures(words, isCommonStem), labelIndex })),
    TOPICS.length,
  );

  return words => {
    if (findConcepts(words).includes('betting')) return { topic: 'betting', probability: 1 };
    const probabilities = predictProbabilities(model, extractFeatures(words, isCommonStem));
    const candidates = TOPICS.map((topic, index) => ({ topic, probability: probabilities[index] ?? 0 }));
    return (
      candidates.find(
        ({ topic, probability }) => topic === 'betting' && probability >= MIN_BETTING_PROBABILITY,
      ) ??
      candidates.reduce((best, candidate) => (candidate.probability > best.probability ? candidate : best))
    );
  };
}

let sharedClassifier: TopicClassifier | undefined;

/** Trains on first use and keeps the result for the life of the process. */
export function getTopicClassifier(): TopicClassifier {
  return (sharedClassifier ??= trainTopicClassifier(trainingQuestions));
}
