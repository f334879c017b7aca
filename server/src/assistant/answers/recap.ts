import { getPlayerName, isOwnGoal, isRedCard } from '../../language/eventDetails.js';
import { capitalize, escapeMarkdown, formatList, formatQuantity } from '../../language/phrases.js';
import type { MatchEvent, Score } from '../../matches/schemas.js';
import { formatMatchTime } from '../../timeline/matchClock.js';
import { getOpponent } from '../../timeline/sides.js';
import { type Answer, createAnswer } from './answer.js';
import { type AnswerContext, describeSource } from './context.js';
import { describeEvent, describeEvents } from './events.js';
import { describeBalance } from './momentum.js';
import { describeScore } from './score.js';
import { describeStat } from './statistic.js';
import { isInSpan, readStat, resolveSpan, type Span } from './statReader.js';
import { describePick } from './winProbability.js';

const MAX_NARRATED_GOAL_COUNT = 4;

function describeGoalEffect(team: string, { side }: MatchEvent, scoreAfter: Score): string {
  const lead = scoreAfter[side] - scoreAfter[getOpponent(side)];
  if (lead < 0) return `pulled one back for ${team}`;
  if (lead === 0) return `levelled for ${team}`;
  return lead === 1 ? `put ${team} ahead` : `made it ${scoreAfter[side]}–${scoreAfter[getOpponent(side)]}`;
}

/** Tells the goals in order. Undefined when they are too many or a scorer is unknown. */
function narrateGoals({ names }: AnswerContext, goals: MatchEvent[]): string | undefined {
  if (goals.length === 0 || goals.length > MAX_NARRATED_GOAL_COUNT || !goals.every(getPlayerName))
    return undefined;
  const score = { home: 0, away: 0 };
  const clauses = goals.map(goal => {
    score[goal.side]++;
    const scorer = isOwnGoal(goal) ? 'an own goal' : escapeMarkdown(getPlayerName(goal));
    return `${scorer} ${describeGoalEffect(names[goal.side], goal, score)} (${formatMatchTime(goal)})`;
  });
  return `${capitalize(formatList(clauses))}.`;
}

function answerSpanRecap(context: AnswerContext, span: Span): Answer {
  const events = context.events.filter(event => isInSpan(event, span));
  const keyEvents = events.filter(event => event.type === 'goal' || event.type === 'var' || isRedCard(event));
  const goals = readStat(context, 'goals', span);
  const goalCount = goals ? goals.home + goals.away : keyEvents.filter(({ type }) => type === 'goal').length;
  const shots = readStat(context, 'shots', span);
  const opening = `${capitalize(formatQuantity(goalCount, 'goal'))} ${span.label}.`;
  return createAnswer(
    [
      opening,
      ...describeEvents(context, keyEvents),
      keyEvents.length < 2 &&
        shots &&
        describeStat(context, 'shots', shots, { ...span, label: 'in that time' }),
      describeScore(context),
    ],
    { source: describeSource(context) },
  );
}

export function answerRecap(context: AnswerContext): Answer {
  const { question, events, match, score } = context;
  if (match.status === 'scheduled') return createAnswer([describeScore(context), describePick(context)]);
  const isWholeMatchSoFar = match.status === 'ht' && question.period?.kind === 'half';
  const span = question.period && !isWholeMatchSoFar && resolveSpan(context, question.period);
  if (span) return answerSpanRecap(context, span);

  const goals = events.filter(({ type }) => type === 'goal');
  const story = goals.length === score.home + score.away ? narrateGoals(context, goals) : undefined;
  const redCards = events.filter(isRedCard).map(event => describeEvent(context, event));
  return createAnswer(
    [
      describeScore(context),
      ...(story ? [story] : describeEvents(context, goals)),
      ...redCards,
      redCards.length === 0 && describeBalance(context),
    ],
    { source: describeSource(context) },
  );
}
