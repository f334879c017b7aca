import { formatBold, formatList, formatPossessive } from '../../language/phrases.js';
import type { Score } from '../../matches/schemas.js';
import { formatMatchTime } from '../../timeline/matchClock.js';
import { PRESSURE_WINDOW_MINUTES } from '../../timeline/pressure.js';
import { findLeader, getOpponent } from '../../timeline/sides.js';
import type { TeamSide } from '../../timeline/timeline.js';
import { type Answer, createAnswer, createFreeReply } from './answer.js';
import { type AnswerContext, describeSource, mentions } from './context.js';
import { formatStat, isSpanOver, listComparisons, readStat, resolveSpan, type Span } from './statReader.js';

/** Pressure differences. A mean over a longer span varies less than the current value, so less is enough. */
const CURRENT_MARGINS = { edge: 12, dominant: 35 };
const MEAN_MARGINS = { edge: 6, dominant: 18 };
const HIGH_PRESSURE = 45;
const WHOLE_MATCH: Span = {
  start: { minute: 0, addedMinute: 0 },
  end: { minute: Infinity, addedMinute: 0 },
  label: 'over the whole match',
};

function findSideOnTop(pressure: Score, margins: typeof CURRENT_MARGINS): TeamSide | undefined {
  return Math.abs(pressure.home - pressure.away) >= margins.edge ? findLeader(pressure) : undefined;
}

function describeCurrentBalance({ names, question }: AnswerContext, pressure: Score): string {
  const side = findSideOnTop(pressure, CURRENT_MARGINS);
  if (!side) {
    const description =
      Math.min(pressure.home, pressure.away) >= HIGH_PRESSURE
        ? 'It’s end to end'
        : 'Neither side is on top right now';
    return `${description}: pressure is ${pressure.home} for ${names.home} and ${pressure.away} for ${names.away}.`;
  }
  const opponent = getOpponent(side);
  const verdict =
    pressure[side] - pressure[opponent] >= CURRENT_MARGINS.dominant ? 'are well on top' : 'have the edge';
  const subject =
    question.side === opponent ? `It’s ${formatBold(names[side])} who` : formatBold(names[side]);
  return `${subject} ${verdict} right now, with pressure of ${pressure[side]} to ${formatPossessive(names[opponent])} ${pressure[opponent]}.`;
}

function describeSpanBalance(context: AnswerContext, pressure: Score, span: Span): string {
  const isOver = isSpanOver(context, span);
  const side = findSideOnTop(pressure, MEAN_MARGINS);
  if (!side)
    return `There ${isOver ? 'was' : 'has been'} little between them ${span.label}, with average pressure of ${pressure.home} to ${pressure.away}.`;
  const opponentPressure = pressure[getOpponent(side)];
  const degree = pressure[side] - opponentPressure >= MEAN_MARGINS.dominant ? 'clearly' : 'just about';
  return `${formatBold(context.names[side])} ${isOver ? `were ${degree}` : `have ${degree} been`} the stronger side ${span.label}, with average pressure of ${pressure[side]} to ${opponentPressure}.`;
}

function describeEvidence(
  context: AnswerContext,
  side: TeamSide,
  span: Span,
  label: string,
): string | undefined {
  const phrases = (['shots', 'corners', 'dangerousAttacks'] as const).flatMap(stat => {
    const values = readStat(context, stat, span);
    const opponentCount = values?.[getOpponent(side)] ?? 0;
    return values && values[side] > opponentCount
      ? [`${formatStat(values[side], stat)} to ${opponentCount || 'none'}`]
      : [];
  });
  if (phrases.length === 0) return undefined;
  return `They ${isSpanOver(context, span) ? 'had' : 'have had'} ${formatList(phrases.slice(0, 2))}${label}.`;
}

/** One sentence on who is on top now or, for a finished match, overall. */
export function describeBalance(context: AnswerContext): string | undefined {
  const isPlaying = context.match.status === 'live';
  const span = context.isLive ? { ...WHOLE_MATCH, label: 'so far' } : WHOLE_MATCH;
  const pressure = readStat(context, 'pressure', isPlaying ? undefined : span);
  return (
    pressure &&
    (isPlaying ? describeCurrentBalance(context, pressure) : describeSpanBalance(context, pressure, span))
  );
}

function answerCurrentMomentum(context: AnswerContext, pressure: Score): Answer {
  const recentSpan = resolveSpan(context, { kind: 'window', minuteCount: PRESSURE_WINDOW_MINUTES });
  const side = findSideOnTop(pressure, CURRENT_MARGINS);
  const matchPressure = readStat(context, 'pressure', WHOLE_MATCH);
  const overallSide = matchPressure && findSideOnTop(matchPressure, MEAN_MARGINS);
  return createAnswer(
    [
      describeCurrentBalance(context, pressure),
      side && recentSpan && describeEvidence(context, side, recentSpan, ` ${recentSpan.label}`),
      overallSide &&
        overallSide !== side &&
        `Over the whole match, though, ${context.names[overallSide]} have applied more.`,
    ],
    { comparisons: listComparisons(context, ['pressure', 'shotsOn']), source: describeSource(context) },
  );
}

/** The minutes that led to the latest goal, for "was the goal against the run of play?". */
function findSpanBeforeGoal(context: AnswerContext): Span | undefined {
  const { question, events } = context;
  const isAboutGoal = mentions(context, 'goals') || /\bscored?\b/.test(question.text);
  if (!isAboutGoal || !/\b(?:run of play|been coming)\b/.test(question.text)) return undefined;
  const goal = events.findLast(({ type, side }) => type === 'goal' && side === (question.side ?? side));
  if (!goal) return undefined;
  // The goal's own shot would raise the scorer's pressure, so its minute is left out.
  const endMinute = Math.max(goal.minute - 1, 1);
  return {
    start: { minute: Math.max(endMinute - PRESSURE_WINDOW_MINUTES, 0), addedMinute: 0 },
    end: { minute: endMinute, addedMinute: 0 },
    label: `in the run-up to ${formatPossessive(context.names[goal.side])} goal (${formatMatchTime(goal)})`,
  };
}

function findAskedSpan(context: AnswerContext): Span | undefined {
  const { question, match } = context;
  const { period, text } = question;
  const isAboutWholeMatch =
    match.status !== 'live' ||
    /\b(?:overall|deserves?|deserved|so far|fair|luck|lucky|fortunate|flatter\w*|harsh|merit|earned|good value|reflect\w*|been the better)\b/.test(
      text,
    );
  // Current pressure already covers the recent window; its mean over that window would lag behind.
  const isAboutNow = period
    ? period.kind === 'window' && period.minuteCount <= PRESSURE_WINDOW_MINUTES && context.isLive
    : !isAboutWholeMatch;
  if (isAboutNow) return undefined;
  return (
    (period && resolveSpan(context, period)) ?? {
      ...WHOLE_MATCH,
      label: context.isLive ? 'so far' : WHOLE_MATCH.label,
    }
  );
}

export function answerMomentum(context: AnswerContext): Answer {
  const span = findSpanBeforeGoal(context) ?? findAskedSpan(context);
  const pressure = readStat(context, 'pressure', span);
  if (!pressure)
    return createFreeReply(
      'I don’t have the minute-by-minute attacking stats that would show who was on top.',
    );
  if (!span) return answerCurrentMomentum(context, pressure);

  const side = findSideOnTop(pressure, MEAN_MARGINS);
  return createAnswer(
    [describeSpanBalance(context, pressure, span), side && describeEvidence(context, side, span, '')],
    {
      comparisons: listComparisons(context, ['pressure', 'shots'], span),
      source: describeSource(context),
    },
  );
}
