import type {
  GetHeadToHeadData,
  GetHeadToHeadResponse,
  HeadToHead,
  HeadToHeadRecord,
} from '@data/api/generated/types.gen';
import { type Handler, respondWith } from '../fakeApi';

export function buildRecord(fields: Partial<HeadToHeadRecord> = {}): HeadToHeadRecord {
  return {
    wins: 3,
    goals: 14,
    goalsByPeriod: [2, 1, 2, 2, 3, 4],
    cleanSheets: { count: 2, total: 10 },
    comebacks: { count: 2, total: 5 },
    goalsPerShot: { count: 14, total: 108 },
    ...fields,
  };
}

/** Ten meetings of Arsenal and Man City. `getFields` overrides the figures for the requested venue. */
export function createHeadToHeadHandler(getFields?: (venue?: string) => Partial<HeadToHead>): Handler {
  return respondWith<GetHeadToHeadData, GetHeadToHeadResponse>('GET', '/matches/{id}/h2h', ({ query }) => ({
    teamA: 'Arsenal',
    teamB: 'Man City',
    venue: 'all',
    meetingCount: 10,
    timedMeetingCount: 10,
    shotMeetingCount: 10,
    draws: 4,
    bothScored: { count: 7, total: 10 },
    teamARecord: buildRecord(),
    teamBRecord: buildRecord({
      goals: 13,
      goalsByPeriod: [2, 3, 2, 2, 2, 2],
      comebacks: { count: 1, total: 4 },
      goalsPerShot: { count: 13, total: 118 },
    }),
    goalsByPeriod: [4, 4, 4, 4, 5, 6],
    bttsPct: 70,
    cleanSheetPct: 20,
    comebackRate: 0.4,
    shotEfficiency: 0.13,
    meetings: [
      {
        matchId: 'meeting-1',
        kickoff: '2026-04-18T15:00:00.000Z',
        isTeamAHome: false,
        homeScore: 2,
        awayScore: 1,
      },
    ],
    ...getFields?.(query.venue),
  }));
}
