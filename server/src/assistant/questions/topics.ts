const MATCH_TOPICS = [
  'score',
  'goalEvents',
  'cardEvents',
  'substitutions',
  'statistic',
  'momentum',
  'recap',
  'winProbability',
  'predictionReason',
  'projection',
  'scenario',
  'marketComparison',
  'form',
  'headToHead',
  'standings',
  'glossary',
] as const;

export const TOPICS = [...MATCH_TOPICS, 'unavailable', 'offTopic', 'betting'] as const;

export type MatchTopic = (typeof MATCH_TOPICS)[number];
export type Topic = (typeof TOPICS)[number];

export function isMatchTopic(topic: Topic): topic is MatchTopic {
  return MATCH_TOPICS.some(matchTopic => matchTopic === topic);
}
