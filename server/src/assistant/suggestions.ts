import type { Match } from '../matches/schemas.js';
import type { Exchange } from './queries.js';
import type { MatchTopic } from './questions/topics.js';

type Suggestion = [topic: MatchTopic, question: string];

const SUGGESTION_COUNT = 5;

const BACKGROUND_SUGGESTIONS: Suggestion[] = [
  ['form', 'Who is in better form?'],
  ['headToHead', 'What’s the head-to-head record?'],
  ['standings', 'Where are they in the table?'],
  ['glossary', 'What does pressure mean?'],
];

function listLiveSuggestions({ home, away, homeScore, awayScore, status }: Match): Suggestion[] {
  const isLevel = homeScore === awayScore;
  const chasingTeam = homeScore <= awayScore ? home : away;
  return [
    status === 'ht' ? ['recap', 'Sum up the first half'] : ['momentum', 'Who’s on top?'],
    ['winProbability', isLevel ? 'Who will win?' : `Can ${chasingTeam} come back?`],
    ['projection', homeScore + awayScore === 0 ? 'Is a goal likely?' : 'Is another goal likely?'],
    ['scenario', `What if ${chasingTeam} score next?`],
    status === 'ht' ? ['momentum', 'Who was on top?'] : ['recap', 'What did I miss?'],
    ['predictionReason', 'Why has the prediction changed?'],
    ['projection', 'How many more corners?'],
    ['statistic', 'Show me the match stats'],
  ];
}

function listStateSuggestions(match: Match): Suggestion[] {
  const marketSuggestions: Suggestion[] =
    match.marketHome === null ? [] : [['marketComparison', 'Does Guru agree with the market?']];
  switch (match.status) {
    case 'live':
    case 'ht':
      return [...listLiveSuggestions(match), ...marketSuggestions];
    case 'scheduled':
      return [
        ['winProbability', 'Who will win?'],
        ['projection', 'What will the score be?'],
        ['predictionReason', 'What’s behind the prediction?'],
        ['scenario', `What if ${match.away} score first?`],
        ...marketSuggestions,
      ];
    case 'finished':
      return [
        ['recap', 'Sum up the match'],
        ['statistic', 'Show me the match stats'],
        ['momentum', 'Who was the better side?'],
        ['winProbability', 'Who did you predict before the match?'],
        ...marketSuggestions,
      ];
    case 'postponed':
    case 'abandoned':
      return [];
  }
}

/** Questions that fit the match's state and were not just asked. After an unclear question, its likeliest topic leads. */
export function suggestQuestions(match: Match, recentExchanges: Exchange[]): string[] {
  const askedTexts = new Set(recentExchanges.map(({ questionText }) => questionText));
  const lastQuestion = recentExchanges.at(-1)?.question;
  const isLikelyMeant = (topic: MatchTopic) =>
    lastQuestion?.isUnsure === true && lastQuestion.topic === topic;
  return [...listStateSuggestions(match), ...BACKGROUND_SUGGESTIONS]
    .sort(([first], [second]) => Number(isLikelyMeant(second)) - Number(isLikelyMeant(first)))
    .map(([, question]) => question)
    .filter(question => !askedTexts.has(question))
    .slice(0, SUGGESTION_COUNT);
}
