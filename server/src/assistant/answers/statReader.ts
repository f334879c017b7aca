import { isRedCard } from '../../language/eventDetails.js';
import { formatOrdinal, formatQuantity } from '../../language/phrases.js';
import type { Score } from '../../matches/schemas.js';
import { compareMatchTimes, HALF_TIME_MINUTE, type MatchTime } from '../../timeline/matchClock.js';
import {
  type FeedStatName,
  getLastIndex,
  getMatchTime,
  readValue,
  type TeamSide,
  type Timeline,
} from '../../timeline/timeline.js';
import { AT_KICKOFF, countSince, findWindowStart, IN_FEED_GAP } from '../../timeline/windows.js';
import type { QuestionStat } from '../questions/parseQuestion.js';
import type { Period } from '../questions/period.js';
import type { Comparison } from '../schemas.js';
import type { AnswerContext } from './context.js';

/** The part of a match after `start` (exclusive) and up to `end` (inclusive). */
export interface Span {
  start: MatchTime;
  end: MatchTime;
  /** Completes a sentence: "in the first half". */
  label: string;
}

interface StatDefinition {
  label: string;
  singular: string;
  plural: string;
  parts: FeedStatName[];
}

const defineStat = (label: string, singular: string, ...parts: FeedStatName[]): StatDefinition => ({
  label,
  singular,
  plural: label.toLowerCase(),
  parts,
});

export const STAT_DEFINITIONS: Record<QuestionStat, StatDefinition> = {
  goals: defineStat('Goals', 'goal', 'goals'),
  shots: defineStat('Shots', 'shot', 'shotsOn', 'shotsOff'),
  shotsOn: defineStat('Shots on target', 'shot on target', 'shotsOn'),
  shotsOff: defineStat('Shots off target', 'shot off target', 'shotsOff'),
  attacks: defineStat('Attacks', 'attack', 'attacks'),
  dangerousAttacks: defineStat('Dangerous attacks', 'dangerous attack', 'dangerousAttacks'),
  corners: defineStat('Corners', 'corner', 'corners'),
  fouls: defineStat('Fouls', 'foul', 'fouls'),
  saves: defineStat('Saves', 'save', 'saves'),
  yellow: defineStat('Yellow cards', 'yellow card', 'yellow'),
  red: defineStat('Red cards', 'red card', 'red'),
  cards: defineStat('Cards', 'card', 'yellow', 'red'),
  possession: defineStat('Possession', 'possession', 'possession'),
  pressure: defineStat('Pressure', 'pressure'),
};

const KICKOFF: MatchTime = { minute: 0, addedMinute: 0 };
const MAX_SNAPSHOT_AGE_MINUTES = 3;

function getEndOfMinute(minute: number): MatchTime {
  return { minute, addedMinute: Number.MAX_SAFE_INTEGER };
}

function findWindowStartTime({ timeline, time }: AnswerContext, minuteCount: number): MatchTime {
  const startIndex =
    timeline && findWindowStart(timeline.playingMinutes, getLastIndex(timeline), minuteCount);
  if (!timeline || startIndex === undefined || startIndex === IN_FEED_GAP) {
    return getEndOfMinute(Math.max(0, time.minute - minuteCount));
  }
  return getMatchTime(timeline, startIndex);
}

/** Undefined for "since the goal" or "since the red card" when there has been none. */
export function resolveSpan(context: AnswerContext, period: Period): Span | undefined {
  const halfTime = getEndOfMinute(HALF_TIME_MINUTE);
  const end = getEndOfMinute(Number.MAX_SAFE_INTEGER);
  switch (period.kind) {
    case 'half':
      return period.half === 1
        ? { start: KICKOFF, end: halfTime, label: 'in the first half' }
        : { start: halfTime, end, label: 'in the second half' };
    case 'window':
      return {
        start: findWindowStartTime(context, period.minuteCount),
        end,
        label: `in the last ${formatQuantity(period.minuteCount, 'minute')}`,
      };
    case 'range': {
      const { fromMinute, toMinute } = period;
      const start = getEndOfMinute(Math.max(0, fromMinute - 1));
      if (toMinute === undefined)
        return { start, end, label: `from the ${formatOrdinal(fromMinute)} minute on` };
      const label =
        fromMinute <= 1 ? `in the first ${toMinute} minutes` : `from minute ${fromMinute} to ${toMinute}`;
      return { start, end: getEndOfMinute(toMinute), label };
    }
    case 'sinceEvent': {
      const isGoal = period.event === 'goal';
      const event = context.events.findLast(candidate =>
        isGoal ? candidate.type === 'goal' : isRedCard(candidate),
      );
      return (
        event && {
          start: event,
          end,
          label: `${context.isLive ? 'since' : 'after'} the ${isGoal ? 'last goal' : 'red card'}`,
        }
      );
    }
  }
}

export function isInSpan(time: MatchTime, span: Span | undefined): boolean {
  return !span || (compareMatchTimes(time, span.start) > 0 && compareMatchTimes(time, span.end) <= 0);
}

/** The last snapshot at or before `time`, as an index for `countSince`. */
function findIndexAt(timeline: Timeline, time: MatchTime): number {
  const index = timeline.minutes.findLastIndex(
    (_, candidate) => compareMatchTimes(getMatchTime(timeline, candidate), time) <= 0,
  );
  const isRecent = time.minute - getMatchTime(timeline, index).minute <= MAX_SNAPSHOT_AGE_MINUTES;
  return isRecent || index === getLastIndex(timeline) ? index : IN_FEED_GAP;
}

function readSpanValue(timeline: Timeline, stat: QuestionStat, side: TeamSide, span: Span): number {
  const startIndex = findIndexAt(timeline, span.start);
  const endIndex = findIndexAt(timeline, span.end);
  if (startIndex === IN_FEED_GAP || endIndex < 0) return NaN;
  if (stat === 'pressure') {
    let sum = 0;
    for (let index = startIndex + 1; index <= endIndex; index++)
      sum += readValue(timeline.stats.pressure[side], index);
    return Math.round(sum / (endIndex - startIndex));
  }
  // Possession is a running percentage, so it is known only for a span that starts at kickoff.
  if (stat === 'possession' && startIndex !== AT_KICKOFF) return NaN;
  return STAT_DEFINITIONS[stat].parts.reduce(
    (sum, part) => sum + Math.max(0, countSince(timeline.stats[part][side], startIndex, endIndex)),
    0,
  );
}

function readSideValue(
  { timeline, storedMatch, score }: AnswerContext,
  stat: QuestionStat,
  side: TeamSide,
  span?: Span,
): number {
  if (span) return timeline ? readSpanValue(timeline, stat, side, span) : NaN;
  if (stat === 'goals') return score[side];
  if (stat === 'pressure')
    return timeline ? readValue(timeline.stats.pressure[side], getLastIndex(timeline)) : NaN;
  return STAT_DEFINITIONS[stat].parts.reduce((sum, part) => sum + (storedMatch.totals[side][part] ?? NaN), 0);
}

/** Both sides' values over `span`, by default the whole match. Undefined when either is unknown. */
export function readStat(context: AnswerContext, stat: QuestionStat, span?: Span): Score | undefined {
  const home = readSideValue(context, stat, 'home', span);
  const away = readSideValue(context, stat, 'away', span);
  return Number.isNaN(home + away) ? undefined : { home, away };
}

export function listComparisons(context: AnswerContext, stats: QuestionStat[], span?: Span): Comparison[] {
  const scales: Partial<Record<QuestionStat, Comparison['scale']>> = {
    possession: 'percent',
    pressure: 'index',
  };
  return stats.flatMap(stat => {
    const values = readStat(context, stat, span);
    return values ? [{ label: STAT_DEFINITIONS[stat].label, scale: scales[stat] ?? 'count', ...values }] : [];
  });
}

export function formatStat(count: number, stat: QuestionStat): string {
  return formatQuantity(count, STAT_DEFINITIONS[stat].singular, STAT_DEFINITIONS[stat].plural);
}

/** False while the span can still grow, which decides between "have had" and "had". */
export function isSpanOver({ isLive, time, match }: AnswerContext, span: Span | undefined): boolean {
  if (!isLive) return true;
  if (!span) return false;
  return time.minute > span.end.minute || (match.status === 'ht' && span.end.minute === HALF_TIME_MINUTE);
}
