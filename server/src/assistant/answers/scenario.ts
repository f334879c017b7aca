import { formatBold, formatPercent, formatScore } from '../../language/phrases.js';
import { splitWords } from '../../language/words.js';
import type { Score } from '../../matches/schemas.js';
import { KICKOFF_STATE } from '../../predictions/model/matchState.js';
import { getLikeliestOutcome, type Outcome } from '../../predictions/model/outcomes.js';
import { predictScenario } from '../../predictions/scenarios.js';
import {
  formatMatchTime,
  FULL_TIME_MINUTE,
  HALF_TIME_MINUTE,
  type MatchTime,
} from '../../timeline/matchClock.js';
import { findLeader, getOpponent } from '../../timeline/sides.js';
import { TEAM_SIDES, type TeamSide } from '../../timeline/timeline.js';
import { type Answer, createAnswer, createFreeReply } from './answer.js';
import { type AnswerContext, describeSource, mentions } from './context.js';
import { describeScore } from './score.js';
import { describeOtherOutcomes, describeOutcome, getProbabilities } from './winProbability.js';

interface Hypothesis {
  /** Opens the sentence: "If Chelsea score now". */
  condition: string;
  score: Score;
  redCardFor?: TeamSide;
  /** The outcome to report; by default the likeliest. */
  outcome?: Outcome;
}

const LAST_FULL_MINUTE = FULL_TIME_MINUTE - 1;
const TWO_GOALS_PATTERN = /\btwice\b|\b(?:score|scored|get|concede) 2\b|\b2 (?:quick |more )?goals\b/;
const NO_GOAL_PATTERN = /\b(?:nobody|no 1|nothing|no goals?|stays?|still)\b(?! (?:win|be|hold))/;

function findScenarioTime(context: AnswerContext): MatchTime | undefined {
  const { question, time } = context;
  const delay = /\b(?:next|in|for|another) (\d+) minute/.exec(question.text)?.[1];
  const clockMinute = /\b(?:at|by|after|until|the|on) (?:minute )?(\d\d)(?:st|nd|rd|th)?\b(?! m[ae]n)/.exec(
    question.text,
  )?.[1];
  let minute = delay ? time.minute + Number(delay) : Number(clockMinute);
  if (mentions(context, 'halfTime')) minute = HALF_TIME_MINUTE;
  if (/\b(?:last minute|late|stoppage)\b/.test(question.text)) minute = LAST_FULL_MINUTE;
  return minute > time.minute ? { minute: Math.min(minute, LAST_FULL_MINUTE), addedMinute: 0 } : undefined;
}

function findSubjectSide(context: AnswerContext): TeamSide | undefined {
  const { question, score, events } = context;
  const leader = findLeader(score);
  const playerEvent = events.find(
    ({ detail }) => question.playerName && splitWords(detail).includes(question.playerName),
  );
  return (
    question.side ??
    playerEvent?.side ??
    (leader && mentions(context, 'equalise') ? getOpponent(leader) : undefined)
  );
}

/** Reads "2-1" with the named side's goals first, else in the order that the current score can still reach. */
function findTargetScore({ question, score }: AnswerContext): Score | undefined {
  const match = /\b(\d)-(\d)\b/.exec(question.text);
  if (!match) return undefined;
  const homeFirst = { home: Number(match[1]), away: Number(match[2]) };
  const awayFirst = { home: homeFirst.away, away: homeFirst.home };
  const candidates = question.side === 'away' ? [awayFirst, homeFirst] : [homeFirst, awayFirst];
  return candidates.find(({ home, away }) => home >= score.home && away >= score.away) ?? candidates[0];
}

function createGoalHypothesis(context: AnswerContext, side: TeamSide, moment: string): Hypothesis {
  const { question, score, names } = context;
  const deficit = score[getOpponent(side)] - score[side];
  let goalCount = TWO_GOALS_PATTERN.test(question.text) ? 2 : 1;
  if (deficit > 1 && /\b(?:equali[sz]\w+|level)\b/.test(question.text)) goalCount = deficit;
  const newScore = { ...score, [side]: score[side] + goalCount };
  const condition = `If ${names[side]} make it ${formatScore(newScore.home, newScore.away)} ${moment}`;
  return { condition, score: newScore, outcome: mentions(context, 'draw') ? 'draw' : side };
}

/** One hypothesis, or one per team when the question names none. */
function listHypotheses(context: AnswerContext, time: MatchTime | undefined): Hypothesis[] {
  const { score, names, question, state } = context;
  const moment = time ? `at ${formatMatchTime(time)}` : state ? 'now' : 'straight from kick-off';
  const subjectSide = findSubjectSide(context);
  if (mentions(context, 'red')) {
    return (subjectSide ? [subjectSide] : TEAM_SIDES).map(side => ({
      condition: `If ${names[side]} have a player sent off ${moment}`,
      score,
      redCardFor: side,
      outcome: side,
    }));
  }
  const targetScore =
    findTargetScore(context) ?? (time && NO_GOAL_PATTERN.test(question.text) ? score : undefined);
  if (targetScore)
    return [
      {
        condition: `If it’s ${formatScore(targetScore.home, targetScore.away)} ${moment}`,
        score: targetScore,
      },
    ];
  const scoringSide =
    subjectSide && mentions(context, 'concede', 'ownGoal') ? getOpponent(subjectSide) : subjectSide;
  return (scoringSide ? [scoringSide] : TEAM_SIDES).map(side => createGoalHypothesis(context, side, moment));
}

export function answerScenario(context: AnswerContext): Answer {
  const { forecast, state, match } = context;
  if (match.status === 'finished')
    return createFreeReply('The match is over, so there’s nothing left to play out.', describeScore(context));
  const time = findScenarioTime(context);
  const current = getProbabilities(context, state);
  const hypotheses = listHypotheses(context, time);
  const sentences = hypotheses.flatMap(({ condition, score, redCardFor, outcome: askedOutcome }) => {
    const probabilities = predictScenario(
      forecast,
      { ...(state ?? KICKOFF_STATE), score },
      { redCardFor, time },
    );
    const outcome = askedOutcome ?? getLikeliestOutcome(probabilities);
    const subject =
      askedOutcome && askedOutcome !== 'draw' ? 'their chance of winning' : describeOutcome(context, outcome);
    const [before, after] = [formatPercent(current[outcome]), formatPercent(probabilities[outcome])];
    const change =
      before === after ? `stays at ${formatBold(after)}` : `goes from ${before} to ${formatBold(after)}`;
    const others = hypotheses.length === 1 ? [describeOtherOutcomes(context, probabilities, outcome)] : [];
    return [`${condition}, ${subject} ${change}.`, ...others];
  });
  const isAlreadyLevel = state !== null && mentions(context, 'equalise') && !findLeader(context.score);
  return createAnswer([isAlreadyLevel && 'It’s already level.', ...sentences], {
    source: describeSource(context),
  });
}
