import { getHeadToHead } from '../../headToHead/headToHead.js';
import type { HeadToHead } from '../../headToHead/schemas.js';
import { formatBold, formatQuantity, formatScore } from '../../language/phrases.js';
import type { Score } from '../../matches/schemas.js';
import { findLeader, getOpponent } from '../../timeline/sides.js';
import { TEAM_SIDES } from '../../timeline/timeline.js';
import { type Answer, createAnswer, createFreeReply } from './answer.js';
import { type AnswerContext, mentions } from './context.js';
import { formatDate } from './form.js';

type Meeting = HeadToHead['meetings'][number];

const PERIOD_LABELS = ['1 and 15', '16 and 30', '31 and 45', '46 and 60', '61 and 75', '76 and 90'];

/** The meeting's goals, by each team's side in this fixture. */
function getGoals({ isTeamAHome, homeScore, awayScore }: Meeting): Score {
  return isTeamAHome ? { home: homeScore, away: awayScore } : { home: awayScore, away: homeScore };
}

function describeMeeting({ names, timeZone }: AnswerContext, meeting: Meeting): string {
  const goals = getGoals(meeting);
  const winner = findLeader(goals);
  const score = formatBold(formatScore(Math.max(goals.home, goals.away), Math.min(goals.home, goals.away)));
  const date = formatDate(new Date(meeting.kickoff), timeZone);
  if (!winner) return `a ${score} draw, on ${date}`;
  return `a ${score} ${(winner === 'home') === meeting.isTeamAHome ? 'home' : 'away'} win for ${names[winner]}, on ${date}`;
}

function describeRecord(
  { names }: AnswerContext,
  { teamARecord, teamBRecord, draws, meetingCount, venue }: HeadToHead,
): string {
  const wins = { home: teamARecord.wins, away: teamBRecord.wins };
  const leader = findLeader(wins);
  const sample = `the ${formatQuantity(meetingCount, 'meeting')} I have${venue === 'home' ? ' at this ground' : ''}`;
  if (!leader)
    return `It’s even across ${sample}: ${formatBold(formatQuantity(wins.home, 'win'))} each and ${formatQuantity(draws, 'draw')}.`;
  const opponent = getOpponent(leader);
  return `${names[leader]} have won ${formatBold(wins[leader])} of ${sample} and ${names[opponent]} ${wins[opponent] || 'none'}, with ${formatQuantity(draws, 'draw')}.`;
}

/** The sentence for a question about goals, clean sheets or comebacks. */
function describePattern(context: AnswerContext, headToHead: HeadToHead): string | undefined {
  const { names, question } = context;
  const { teamARecord, teamBRecord, bothScored, goalsByPeriod, meetingCount, timedMeetingCount } = headToHead;
  const records = { home: teamARecord, away: teamBRecord };
  const bothScoredSentence = `Both teams scored in ${formatBold(`${bothScored.count} of ${bothScored.total}`)} meetings.`;
  if (mentions(context, 'bothScore') || /\bboth\b/.test(question.text)) return bothScoredSentence;
  if (mentions(context, 'cleanSheet')) {
    return `${names.home} kept ${formatBold(formatQuantity(teamARecord.cleanSheets.count, 'clean sheet'))} in these matches and ${names.away} ${formatBold(teamBRecord.cleanSheets.count)}.`;
  }
  if (mentions(context, 'comeback') && timedMeetingCount > 0) {
    return TEAM_SIDES.map(
      side =>
        `${names[side]} avoided defeat in ${formatBold(`${records[side].comebacks.count} of ${records[side].comebacks.total}`)} meetings in which they trailed.`,
    ).join(' ');
  }
  if (!mentions(context, 'goals', 'moreGoals') && !/\bscoring\b/.test(question.text)) return undefined;
  const peakCount = Math.max(...goalsByPeriod);
  if (/\b(?:when|late|early)\b/.test(question.text) && peakCount > 0) {
    const timedGoalCount = goalsByPeriod.reduce((sum, count) => sum + count);
    return `The busiest spell is between minutes ${formatBold(PERIOD_LABELS[goalsByPeriod.indexOf(peakCount)] ?? '')}, with ${peakCount} of the ${timedGoalCount} goals I have times for.`;
  }
  return `Their meetings average ${formatBold(((teamARecord.goals + teamBRecord.goals) / meetingCount).toFixed(1))} goals. ${bothScoredSentence}`;
}

export async function answerHeadToHead(context: AnswerContext): Promise<Answer> {
  const { database, question, names } = context;
  const venue = /\b(?:here|this ground|at home|away)\b/.test(question.text) ? 'home' : 'all';
  const headToHead = await getHeadToHead(database, context, venue);
  const [latest] = headToHead.meetings;
  if (!latest)
    return createFreeReply(
      `I have no earlier meetings between ${names.home} and ${names.away}${venue === 'home' ? ' at this ground' : ''} on record.`,
    );

  const details = { source: 'From earlier meetings on record' };
  const latestSentence = `Their last meeting was ${describeMeeting(context, latest)}.`;
  if (headToHead.meetingCount === 1)
    return createAnswer([latestSentence, 'It’s the only one I have on record.'], details);
  const record = describeRecord(context, headToHead);
  const pattern = describePattern(context, headToHead);
  if (pattern) return createAnswer([pattern, record], details);
  if (question.side && /\b(?:when|ever)\b/.test(question.text)) {
    const winner = mentions(context, 'lose') ? getOpponent(question.side) : question.side;
    const win = headToHead.meetings.find(meeting => findLeader(getGoals(meeting)) === winner);
    if (win) return createAnswer([`The last time was ${describeMeeting(context, win)}.`, record], details);
  }
  const isAboutLatest = /\b(?:last|previous|reverse)\b(?! (?:\d|few|meetings))/.test(question.text);
  return createAnswer(isAboutLatest ? [latestSentence, record] : [record, latestSentence], details);
}
