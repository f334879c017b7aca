import type { FeedMatch } from '../src/feed/schemas.js';
import { compareMatchTimes, HALF_TIME_MINUTE } from '../src/timeline/matchClock.js';
import type { Snapshot } from '../src/timeline/timeline.js';

interface Step {
  status: 'live' | 'ht' | 'finished';
  elapsedMinutes: number;
  snapshot: Snapshot;
}

const BREAK_MINUTES = 15;
const MINUTE_MS = 60_000;

function listSteps(snapshots: Snapshot[]): Step[] {
  const listHalfSteps = (half: Snapshot[], startMinute: number, endStatus: Step['status']): Step[] => [
    ...half.map((snapshot, index) => ({
      status: 'live' as const,
      elapsedMinutes: startMinute + index,
      snapshot,
    })),
    ...half
      .slice(-1)
      .map(snapshot => ({ status: endStatus, elapsedMinutes: startMinute + half.length, snapshot })),
  ];
  const firstHalf = snapshots.filter(({ minute }) => minute <= HALF_TIME_MINUTE);
  const secondHalf = snapshots.filter(({ minute }) => minute > HALF_TIME_MINUTE);
  return [
    ...listHalfSteps(firstHalf, 0, secondHalf.length > 0 ? 'ht' : 'finished'),
    ...listHalfSteps(secondHalf, firstHalf.length + BREAK_MINUTES, 'finished'),
  ];
}

/**
 * What a live feed would have sent for a finished `match`: one update a minute from kickoff, with the newest
 * snapshot, plus half-time and full time. `speed` divides the time between updates.
 */
export function listLiveUpdates(match: FeedMatch, speed = 1): FeedMatch[] {
  const kickoffTime = Date.parse(match.kickoff);
  return listSteps(match.snapshots ?? []).map(({ status, elapsedMinutes, snapshot }) => {
    const events = match.events?.filter(
      event => status === 'finished' || compareMatchTimes(event, snapshot) <= 0,
    );
    return {
      ...match,
      status,
      homeScore: status === 'finished' ? match.homeScore : snapshot.home.goals,
      awayScore: status === 'finished' ? match.awayScore : snapshot.away.goals,
      snapshots: [snapshot],
      events,
      updatedAt: new Date(kickoffTime + (elapsedMinutes * MINUTE_MS) / speed).toISOString(),
    };
  });
}

/** `match` as it stood at `time`, with every snapshot so far; undefined before kickoff. */
export function getMatchAt(match: FeedMatch, time: Date): FeedMatch | undefined {
  const updates = listLiveUpdates(match).filter(update => Date.parse(update.updatedAt) <= time.getTime());
  const snapshots = updates
    .filter(({ status }) => status === 'live')
    .flatMap(update => update.snapshots ?? []);
  const latestUpdate = updates.at(-1);
  return latestUpdate && { ...latestUpdate, snapshots };
}
