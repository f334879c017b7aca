import { splitWords } from '../../language/words.js';
import { getOpponent } from '../../timeline/sides.js';
import type { TeamSide } from '../../timeline/timeline.js';
import { findConcepts } from './concepts.js';
import { findPeriod, type Period } from './period.js';
import { buildTeamAliases, type MatchTeams } from './teamMentions.js';
import { type Token, tokenizeQuestion } from './tokenizeQuestion.js';
import { getTopicClassifier } from './topicClassifier.js';
import type { Topic } from './topics.js';
import type { Concept } from './vocabulary.js';

const STAT_CONCEPTS = [
  'shots',
  'shotsOn',
  'shotsOff',
  'attacks',
  'dangerousAttacks',
  'corners',
  'fouls',
  'saves',
  'possession',
  'yellow',
  'red',
  'cards',
  'goals',
  'pressure',
] as const satisfies Concept[];
export type QuestionStat = (typeof STAT_CONCEPTS)[number];

export interface Question {
  topic: Topic;
  isUnsure: boolean;
  /** The corrected words joined by spaces, with placeholders for names. */
  text: string;
  concepts: Concept[];
  stats: QuestionStat[];
  side?: TeamSide;
  period?: Period;
  playerName?: string;
  /** True when the question names only clubs that are not playing in this match. */
  isAboutOtherClub: boolean;
}

export interface QuestionContext {
  teams: MatchTeams;
  playerNames: string[];
  /** The latest question that Guru understood. */
  previousQuestion?: Question;
  isAfterBettingQuestion?: boolean;
}

const MIN_TOPIC_PROBABILITY = 0.25;
const PRONOUN_PATTERN = /\b(?:they|them|their|theyre|theyve|we|us|our|weve)\b/;
const OPPONENT_PATTERN = /\b(?:other (?:team|side|lot)|opponents?|opposition)\b/;
const FOLLOW_UP_OPENING_PATTERN = /^(?:(?:ok|okay|so|but) )?(?:and|what about|how about|same for|now for)\b/;
const BARE_REASON_PATTERN = /^(?:but )?(?:why|how come|how so)(?: is that| though)?$/;
const COMPLETE_QUESTION_PATTERN = /^(?:what|how) (?!about)|\blast (?:\d+ )?(?:game|match)$/;
/** Words that can surround a team, period or stat in a follow-up without making it a new question. */
const FOLLOW_UP_WORDS = new Set(
  `ok okay so but and what how about same for now the in of then just only please too instead teamname playername them
   us they we other team side lot opponent opponents opposition first second half last past few minute minutes since
   before after break time halftime ht opening overall whole match game`.split(/\s+/),
);
const TOPICS_WITH_STAT: Topic[] = ['statistic', 'projection', 'glossary'];

function findStats(concepts: Concept[]): QuestionStat[] {
  const stats = [...new Set(concepts)].flatMap(concept => STAT_CONCEPTS.find(stat => stat === concept) ?? []);
  // "Shots on target" matches both `shots` and `shotsOn`.
  const hasShotKind = stats.includes('shotsOn') || stats.includes('shotsOff');
  return stats.filter(stat => !(hasShotKind && stat === 'shots'));
}

function findSide(tokens: Token[], text: string, previousSide: TeamSide | undefined): TeamSide | undefined {
  // In "can Arsenal hold on if Chelsea score", the scenario's team follows the "if".
  const conditionIndex = Math.max(
    0,
    tokens.findIndex(token => token.word === 'if'),
  );
  for (const { team } of [...tokens.slice(conditionIndex), ...tokens]) {
    if (team === 'home' || team === 'away') return team;
  }
  if (OPPONENT_PATTERN.test(text)) return previousSide && getOpponent(previousSide);
  return PRONOUN_PATTERN.test(text) ? previousSide : undefined;
}

/** Completes an elliptical question ("and Chelsea?", "second half?", "what about corners") from the previous one. */
function resolveFollowUp(question: Question, previous: Question): Question | undefined {
  const { side, period, stats, playerName, text, concepts } = question;
  const otherWords = text.split(' ').filter(word => !FOLLOW_UP_WORDS.has(word) && !/^\d/.test(word));
  if (BARE_REASON_PATTERN.test(text) && previous.topic !== 'betting') {
    return {
      ...previous,
      topic: 'predictionReason',
      text,
      concepts: previous.concepts.filter(concept => concept !== 'change'),
    };
  }
  const isStatFollowUp =
    FOLLOW_UP_OPENING_PATTERN.test(text) &&
    stats.length > 0 &&
    otherWords.length <= 3 &&
    concepts.every(concept => findStats([concept]).length > 0);
  if (isStatFollowUp && TOPICS_WITH_STAT.includes(previous.topic)) {
    return {
      ...question,
      topic: previous.topic,
      isUnsure: false,
      side: side ?? previous.side,
      period: period ?? previous.period,
    };
  }
  if (otherWords.length > 0 || !(side ?? period ?? playerName) || COMPLETE_QUESTION_PATTERN.test(text))
    return undefined;
  return { ...previous, side: side ?? previous.side, period: period ?? previous.period, playerName };
}

export function parseQuestion(
  typedText: string,
  { teams, playerNames, previousQuestion, isAfterBettingQuestion }: QuestionContext,
): Question {
  const tokens = tokenizeQuestion(typedText, {
    teamAliases: buildTeamAliases(teams),
    playerWords: new Set(playerNames.flatMap(splitWords).filter(word => word.length > 2)),
  });
  const words = tokens.map(token => token.word);
  const text = words.join(' ');
  const concepts = findConcepts(words);
  const { topic, probability } = getTopicClassifier()(words);
  const teamReferences = tokens.flatMap(token => token.team ?? []);
  const question: Question = {
    topic,
    isUnsure: topic !== 'betting' && probability < MIN_TOPIC_PROBABILITY,
    text,
    concepts,
    stats: findStats(concepts),
    side: findSide(tokens, text, previousQuestion?.side),
    period: findPeriod(text),
    playerName: tokens.find(token => token.playerName)?.playerName,
    isAboutOtherClub: teamReferences.length > 0 && teamReferences.every(team => team === 'other'),
  };
  // "And Chelsea?" after "should I back Arsenal?" is still a request for betting advice.
  const followedQuestion = isAfterBettingQuestion
    ? { ...question, topic: 'betting' as const, isUnsure: false }
    : previousQuestion;
  return (followedQuestion && resolveFollowUp(question, followedQuestion)) ?? question;
}
