import type { Score } from '../matches/schemas.js';
import type { TeamSide } from '../timeline/timeline.js';
import type { Goal } from './goalTimes.js';
import type { HeadToHead, Ratio, TeamRecord } from './schemas.js';

export interface Meeting {
  matchId: string;
  kickoff: Date;
  isTeamAHome: boolean;
  score: Score;
  /** Undefined when unknown, as is `shots`. */
  goals: Goal[] | undefined;
  shots: Score | undefined;
}

const PERIOD_COUNT = 6;
const PERIOD_MINUTES = 15;

const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

function countByPeriod(goals: Goal[]): number[] {
  const periods = goals.map(({ minute }) =>
    Math.min(PERIOD_COUNT, Math.max(1, Math.ceil(minute / PERIOD_MINUTES))),
  );
  return Array.from(
    { length: PERIOD_COUNT },
    (_, index) => periods.filter(period => period === index + 1).length,
  );
}

function hasTrailed(goals: Goal[], side: TeamSide): boolean {
  let lead = 0;
  return goals.some(goal => (lead += goal.side === side ? 1 : -1) < 0);
}

function computeRatio<Item>(items: Item[], isCounted: (item: Item) => boolean): Ratio {
  return { count: items.filter(isCounted).length, total: items.length };
}

const divideRatio = ({ count, total }: Ratio, scale = 1) => (total === 0 ? null : (scale * count) / total);

function computeRecord(meetings: Meeting[], isTeamA: boolean): TeamRecord {
  const results = meetings.map(({ isTeamAHome, score, goals = [], shots }) => {
    const side: TeamSide = isTeamAHome === isTeamA ? 'home' : 'away';
    return {
      scored: score[side],
      conceded: score[side === 'home' ? 'away' : 'home'],
      scoredGoals: goals.filter(goal => goal.side === side),
      hasTrailed: hasTrailed(goals, side),
      shotCount: shots?.[side],
    };
  });
  const resultsWithShots = results.filter(({ shotCount }) => shotCount !== undefined);
  return {
    wins: results.filter(({ scored, conceded }) => scored > conceded).length,
    goals: sumValues(results.map(({ scored }) => scored)),
    goalsByPeriod: countByPeriod(results.flatMap(({ scoredGoals }) => scoredGoals)),
    cleanSheets: computeRatio(results, ({ conceded }) => conceded === 0),
    comebacks: computeRatio(
      results.filter(result => result.hasTrailed),
      ({ scored, conceded }) => scored >= conceded,
    ),
    goalsPerShot: {
      count: sumValues(resultsWithShots.map(({ scored }) => scored)),
      total: sumValues(resultsWithShots.map(({ shotCount = 0 }) => shotCount)),
    },
  };
}

export function summarizeMeetings(meetings: Meeting[]): Omit<HeadToHead, 'teamA' | 'teamB' | 'venue'> {
  const teamARecord = computeRecord(meetings, true);
  const bothScored = computeRatio(meetings, ({ score }) => score.home > 0 && score.away > 0);
  return {
    meetingCount: meetings.length,
    timedMeetingCount: meetings.filter(({ goals }) => goals).length,
    shotMeetingCount: meetings.filter(({ shots }) => shots).length,
    draws: meetings.filter(({ score }) => score.home === score.away).length,
    bothScored,
    teamARecord,
    teamBRecord: computeRecord(meetings, false),
    goalsByPeriod: countByPeriod(meetings.flatMap(({ goals = [] }) => goals)),
    bttsPct: divideRatio(bothScored, 100),
    cleanSheetPct: divideRatio(teamARecord.cleanSheets, 100),
    comebackRate: divideRatio(teamARecord.comebacks),
    shotEfficiency: divideRatio(teamARecord.goalsPerShot),
    meetings: meetings.map(({ matchId, kickoff, isTeamAHome, score }) => ({
      matchId,
      kickoff: kickoff.toISOString(),
      isTeamAHome,
      homeScore: score.home,
      awayScore: score.away,
    })),
  };
}
