import { DateTime } from 'luxon';
import type { Queryable } from '../../database/database.js';
import {
  escapeMarkdown,
  formatBold,
  formatList,
  formatQuantity,
  formatScore,
} from '../../language/phrases.js';
import { findLeader } from '../../timeline/sides.js';
import { TEAM_SIDES, type TeamSide } from '../../timeline/timeline.js';
import { type Answer, createAnswer, createFreeReply } from './answer.js';
import { type AnswerContext, mentions } from './context.js';

interface PastResult {
  opponent: string;
  isHome: boolean;
  scored: number;
  conceded: number;
  kickoff: Date;
}

const DEFAULT_MATCH_COUNT = 5;
const AVERAGE_MATCH_COUNT = 10;
const MAX_MATCH_COUNT = 40;
const MIN_STREAK_LENGTH = 3;

const isWin = ({ scored, conceded }: PastResult) => scored > conceded;
const isLoss = ({ scored, conceded }: PastResult) => scored < conceded;
const STREAKS: [isIncluded: (result: PastResult) => boolean, describe: (length: number) => string][] = [
  [isWin, length => `${length} straight wins`],
  [isLoss, length => `${length} straight defeats`],
  [result => !isLoss(result), length => `${length} matches unbeaten`],
  [result => !isWin(result), length => `${length} matches without a win`],
];

/** A team's league results before `kickoff`, newest first. */
async function listPastResults(
  database: Queryable,
  teamId: string,
  leagueId: string,
  kickoff: Date,
): Promise<PastResult[]> {
  const { rows } = await database.query<PastResult>(
    `select opponent.name as opponent, home_id = $1 as "isHome", kickoff,
            case when home_id = $1 then home_score else away_score end as scored,
            case when home_id = $1 then away_score else home_score end as conceded
       from matches
       join teams as opponent on opponent.id = case when home_id = $1 then away_id else home_id end
      where (home_id = $1 or away_id = $1) and league_id = $2 and status = 'finished' and kickoff < $3
      order by kickoff desc
      limit $4`,
    [teamId, leagueId, kickoff, MAX_MATCH_COUNT],
  );
  return rows;
}

export function formatDate(date: Date, timeZone: string): string {
  return DateTime.fromJSDate(date, { zone: timeZone }).setLocale('en-GB').toFormat('d LLLL yyyy');
}

function describeResult(result: PastResult): string {
  const { opponent, isHome, scored, conceded } = result;
  const kind = isWin(result) ? 'win' : isLoss(result) ? 'defeat' : 'draw';
  const score = formatScore(Math.max(scored, conceded), Math.min(scored, conceded));
  return `a ${formatBold(`${score} ${kind}`)} ${isHome ? 'at home to' : 'away at'} ${escapeMarkdown(opponent)}`;
}

function countPoints(results: PastResult[]): number {
  return results.reduce((sum, result) => sum + (isWin(result) ? 3 : Number(!isLoss(result))), 0);
}

function sumGoals(results: PastResult[], field: 'scored' | 'conceded'): number {
  return results.reduce((total, result) => total + result[field], 0);
}

function describeRecord(name: string, results: PastResult[], venue: string): string {
  const winCount = results.filter(isWin).length;
  const lossCount = results.filter(isLoss).length;
  const counts = [
    [winCount, 'won'],
    [results.length - winCount - lossCount, 'drew'],
    [lossCount, 'lost'],
  ] as const;
  const record = formatList(counts.filter(([count]) => count > 0).map(([count, verb]) => `${verb} ${count}`));
  const matches = formatQuantity(results.length, `${venue} match`, `${venue} matches`);
  return `${name} ${formatBold(record)} of their previous ${matches}, scoring ${sumGoals(results, 'scored')} and conceding ${sumGoals(results, 'conceded')}.`;
}

function describeAverages(name: string, results: PastResult[], venue: string): string {
  const formatMean = (field: 'scored' | 'conceded') =>
    formatBold((sumGoals(results, field) / results.length).toFixed(1));
  const matches = formatQuantity(results.length, `${venue} match`, `${venue} matches`);
  const cleanSheets = formatQuantity(results.filter(({ conceded }) => conceded === 0).length, 'clean sheet');
  return `In their previous ${matches}, ${name} scored ${formatMean('scored')} goals a match and conceded ${formatMean('conceded')}, with ${cleanSheets}.`;
}

function isAboutAverages(context: AnswerContext): boolean {
  const isAboutGoals =
    mentions(context, 'goals', 'concede') || /\bscor(?:e|ing)\b/.test(context.question.text);
  return mentions(context, 'average', 'cleanSheet') || (isAboutGoals && mentions(context, 'habit'));
}

function describeStreak(results: PastResult[]): string | undefined {
  for (const [isIncluded, describe] of STREAKS) {
    const endIndex = results.findIndex(result => !isIncluded(result));
    const length = endIndex < 0 ? results.length : endIndex;
    if (length >= MIN_STREAK_LENGTH) return `That made it ${describe(length)}.`;
  }
  return undefined;
}

function describeTeamForm(context: AnswerContext, side: TeamSide, allResults: PastResult[]): string[] {
  const { question, names, timeZone } = context;
  const { text } = question;
  const soughtKind = /\b(?:when|since)\b.*\b(?:(win|won)|(lose|lost|defeat))\b/.exec(text);
  if (soughtKind) {
    const result = allResults.find(soughtKind[1] ? isWin : isLoss);
    const kind = soughtKind[1] ? 'win' : 'defeat';
    if (!result)
      return [`I have no ${kind} for ${names[side]} in their last ${allResults.length} league matches.`];
    return [
      `The last time for ${names[side]} was ${describeResult(result)}, on ${formatDate(result.kickoff, timeZone)}.`,
    ];
  }
  const venue = /\b(?:away|road|travels?)\b/.test(text) ? 'away' : /\bhome\b/.test(text) ? 'home' : 'league';
  const results = allResults.filter(({ isHome }) => venue === 'league' || isHome === (venue === 'home'));
  const [latest] = results;
  if (!latest) return [`I have no earlier ${venue} results for ${names[side]}.`];
  if (
    /\b(?:last|previous) (?:game|match|result|time|week|weekend|fixture|outing)\b|\bplay last\b/.test(text)
  ) {
    return [
      `Last time out ${names[side]} had ${describeResult(latest)}, on ${formatDate(latest.kickoff, timeZone)}.`,
    ];
  }
  const askedCount = Number(/\blast (\d+)/.exec(text)?.[1]);
  if (isAboutAverages(context))
    return [describeAverages(names[side], results.slice(0, askedCount || AVERAGE_MATCH_COUNT), venue)];
  const record = describeRecord(names[side], results.slice(0, askedCount || DEFAULT_MATCH_COUNT), venue);
  return question.side
    ? [record, `The latest was ${describeResult(latest)}.`, describeStreak(results) ?? '']
    : [record];
}

export async function answerForm(context: AnswerContext): Promise<Answer> {
  const { database, storedMatch, question, names } = context;
  const { homeId, awayId, leagueId, kickoff } = storedMatch;
  const [home, away] = await Promise.all([
    listPastResults(database, homeId, leagueId, kickoff),
    listPastResults(database, awayId, leagueId, kickoff),
  ]);
  const results = { home, away };
  const sides = question.side ? [question.side] : TEAM_SIDES;
  if (sides.every(side => results[side].length === 0)) {
    return createFreeReply(
      `I don’t have earlier league results for ${question.side ? names[question.side] : 'these teams'}.`,
    );
  }
  const points = {
    home: countPoints(home.slice(0, DEFAULT_MATCH_COUNT)),
    away: countPoints(away.slice(0, DEFAULT_MATCH_COUNT)),
  };
  const isComparable = !question.side && Math.min(home.length, away.length) >= DEFAULT_MATCH_COUNT;
  const leader = findLeader(points);
  const verdict = leader
    ? `${formatBold(names[leader])} have the better form, with ${points[leader]} points to ${Math.min(points.home, points.away)} from five matches.`
    : `Their form is level, at ${formatQuantity(points.home, 'point')} each from five matches.`;
  return createAnswer(
    [isComparable && verdict, ...sides.flatMap(side => describeTeamForm(context, side, results[side]))],
    { source: 'From league results before this match' },
  );
}
