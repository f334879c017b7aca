import { DateTime } from 'luxon';
import { describeMinute, formatBold, formatQuantity, formatScore } from '../../language/phrases.js';
import type { Score } from '../../matches/schemas.js';
import { formatMatchTime, FULL_TIME_MINUTE, HALF_TIME_MINUTE } from '../../timeline/matchClock.js';
import { findLeader, getOpponent } from '../../timeline/sides.js';
import { type Answer, createAnswer, createFreeReply } from './answer.js';
import { type AnswerContext, mentions } from './context.js';
import { describeLatestGoal } from './events.js';
import { readStat, resolveSpan } from './statReader.js';

export function describeKickoff({ storedMatch, timeZone, now }: AnswerContext): string {
  const kickoff = DateTime.fromJSDate(storedMatch.kickoff, { zone: timeZone }).setLocale('en-GB');
  const day = kickoff.hasSame(DateTime.fromJSDate(now, { zone: timeZone }), 'day')
    ? 'today'
    : `on ${kickoff.toFormat('cccc d LLLL')}`;
  return `${formatBold(kickoff.toFormat('HH:mm'))}${timeZone === 'UTC' ? ' UTC' : ''} ${day}`;
}

/** "Arsenal lead 2–1", with `verb` for the leader, or `levelText` before a level score. */
function describeLead({ names }: AnswerContext, score: Score, verb: string, levelText: string): string {
  const leader = findLeader(score);
  if (!leader) return `${levelText} ${formatBold(formatScore(score.home, score.away))}`;
  return `${names[leader]} ${verb} ${formatBold(formatScore(score[leader], score[getOpponent(leader)]))}`;
}

export function describeScore(context: AnswerContext): string {
  const { match, score, time, names } = context;
  switch (match.status) {
    case 'scheduled':
      return `${names.home} v ${names.away} kicks off at ${describeKickoff(context)}.`;
    case 'postponed':
      return 'This match has been postponed, and I don’t have a new date yet.';
    case 'abandoned':
      return `The match was abandoned at ${formatBold(formatScore(score.home, score.away))}.`;
    case 'finished':
      return `${describeLead(context, score, 'won', 'It finished')}.`;
    case 'ht':
      return `${describeLead(context, score, 'lead', 'It’s')} at half-time.`;
    case 'live':
      return `${describeLead(context, score, 'lead', 'It’s')}${match.minute === null ? '' : ` ${describeMinute(time)}`}.`;
  }
}

function describeTimeLeft({ match, time }: AnswerContext): string | undefined {
  if (match.status === 'ht') return 'The whole second half is still to come.';
  if (match.status !== 'live' || match.minute === null) return undefined;
  if (time.addedMinute > 0)
    return `The clock reads ${formatMatchTime(time)}, and I’m not told how much has been added.`;
  if (time.minute > FULL_TIME_MINUTE) return 'They are playing extra time.';
  const isFirstHalf = time.minute <= HALF_TIME_MINUTE;
  const minuteCount = (isFirstHalf ? HALF_TIME_MINUTE : FULL_TIME_MINUTE) - time.minute;
  const half = isFirstHalf ? 'first' : 'second';
  if (minuteCount === 0) return `Only stoppage time is left in the ${half} half.`;
  return `That leaves ${formatBold(formatQuantity(minuteCount, 'minute'))} of the ${half} half, plus stoppage time.`;
}

function answerHalfTimeScore(context: AnswerContext): Answer {
  const score =
    context.match.halfTimeScore ??
    readStat(context, 'goals', resolveSpan(context, { kind: 'half', half: 1 }));
  if (!score) return createFreeReply('I don’t have the half-time score.', describeScore(context));
  return createAnswer([
    `${describeLead(context, score, 'led', 'It was')} at half-time.`,
    describeScore(context),
  ]);
}

export function answerScore(context: AnswerContext): Answer {
  const { match, question, time, state } = context;
  if (!state) return createAnswer([describeScore(context)]);
  if (context.isLive && /\bfinal\b(?! whistle)/.test(question.text))
    return createAnswer(['It isn’t over yet.', describeScore(context)]);
  const isPastHalfTime = match.status === 'finished' || time.minute > HALF_TIME_MINUTE;
  if (isPastHalfTime && mentions(context, 'halfTime') && /\b(?:was|at|score)\b/.test(question.text))
    return answerHalfTimeScore(context);
  if (mentions(context, 'kickoff') || (/\bstart/.test(question.text) && !question.period)) {
    return createAnswer([`It kicked off at ${describeKickoff(context)}.`, describeScore(context)]);
  }
  const isAboutTime =
    mentions(context, 'clock', 'halfTime', 'fullTime') ||
    /\b(?:long|longer|left|time|half|over)\b/.test(question.text);
  return createAnswer([
    describeScore(context),
    isAboutTime ? describeTimeLeft(context) : describeLatestGoal(context),
    match.isDataDelayed && 'The live data is delayed, so play may have moved on.',
  ]);
}
