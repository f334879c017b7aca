import { getStem } from './stems.js';
import { rateBettingEvidence } from './bettingGuard.js';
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
const MIN_BETTING_PROBABILITY = 0.12;
/** In a match's chat, a doubtful question is more likely about football than the training set implies. */
const OFF_TOPIC_WEIGHT = 0.5;
const MIN_FOOTBALL_STEM_COUNT = 2;

function toStem(word: string): string {
  if (/^\d-\d$/.test(word)) return '<scoreline>';
  if (/^\d+\.\d+$/.test(word)) return '<decimal>';
  return /^\d/.test(word) && word !== '1x2' ? '<number>' : getStem(word);
}

function listBigrams(items: string[]): string[] {
  return ['^', ...items].map((item, index) => `${item} ${items[index] ?? '$'}`);
}

function extractFeatures(words: string[], isFootballStem: (stem: string) => boolean): string[] {
  const stems = words.map(toStem);
  const concepts = [...new Set(findConcepts(words))].sort();
  const conceptPairs = concepts.flatMap((concept, index) =>
    concepts.slice(index + 1).map(other => `#${concept}+${other}`),
  );
  // Words that football questions rarely use suggest another subject, unless a concept stands beside them.
  const foreignStemCount = Math.min(stems.filter(stem => !isFootballStem(stem)).length, 3);
  const teamCount = words.filter(word => word === TEAM_PLACEHOLDER).length;
  return [
    ...new Set([...stems, ...listBigrams(stems)]),
    // Whole words keep the tense, which separates "who scored" from "who scores".
    ...words.map(word => `word:${word}`),
    // Listed twice to weigh more than single words, since a concept generalises further.
    ...concepts.flatMap(concept => [`#${concept}`, `#${concept}`, `${stems[0]} #${concept}`]),
    ...conceptPairs,
    `foreign:${foreignStemCount}`,
    `foreign:${foreignStemCount} concepts:${Math.min(concepts.length, 2)} teams:${Math.min(teamCount, 2)}`,
    `teams:${Math.min(teamCount, 2)}`,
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
  const footballExamples = examples.filter(({ labelIndex }) => TOPICS[labelIndex] !== 'offTopic');
  for (const stem of footballExamples.flatMap(({ words }) => words.map(toStem))) {
    countByStem.set(stem, (countByStem.get(stem) ?? 0) + 1);
  }
  const isFootballStem = (stem: string) => (countByStem.get(stem) ?? 0) >= MIN_FOOTBALL_STEM_COUNT;
  const model = trainLinearModel(
    examples.map(({ words, labelIndex }) => ({
      features: extractFeatures(words, isFootballStem),
      labelIndex,
    })),
    TOPICS.length,
  );

  return words => {
    const bettingEvidence = rateBettingEvidence(words);
    if (bettingEvidence === 'explicit') return { topic: 'betting', probability: 1 };
    const probabilities = predictProbabilities(model, extractFeatures(words, isFootballStem));
    const candidates = TOPICS.map((topic, index) => ({ topic, probability: probabilities[index] ?? 0 }));
    const betting = candidates.find(({ topic }) => topic === 'betting');
    if (bettingEvidence === 'suggestive' && betting && betting.probability >= MIN_BETTING_PROBABILITY)
      return betting;
    const getScore = ({ topic, probability }: Classification) =>
      topic === 'offTopic' ? OFF_TOPIC_WEIGHT * probability : probability;
    return candidates.reduce((best, candidate) => (getScore(candidate) > getScore(best) ? candidate : best));
  };
}

let sharedClassifier: TopicClassifier | undefined;

/** Trains on first use and keeps the result for the life of the process. */
export function getTopicClassifier(): TopicClassifier {
  return (sharedClassifier ??= trainTopicClassifier(trainingQuestions));
}
