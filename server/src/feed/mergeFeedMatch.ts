import { toMarket, type Market } from '../matches/market.js';
import type { MatchEvent, Score } from '../matches/schemas.js';
import { hasStarted, type StoredMatch } from '../matches/storedMatch.js';
import { buildTimeline, getSideStats, listSnapshots, orderSnapshots } from '../timeline/buildTimeline.js';
import { compareMatchTimes, HALF_TIME_MINUTE } from '../timeline/matchClock.js';
import { getLastIndex, type Snapshot } from '../timeline/timeline.js';
import type { MatchState } from './matchUpdate.js';
import { isReplay } from './replayedMatches.js';
import type { FeedMatch } from './schemas.js';

function isOutdated(update: FeedMatch, stored: StoredMatch): boolean {
  if (update.status === 'scheduled' && hasStarted(stored.status)) return true;
  return stored.source === 'feed' && Date.parse(update.updatedAt) <= stored.updatedAt.getTime();
}

function mergeMarket(update: FeedMatch, stored: StoredMatch | undefined): Market | null {
  const market = toMarket(update.market);
  if (stored?.source !== 'feed' || (!hasStarted(update.status) && !hasStarted(stored.status))) {
    return market ?? stored?.market ?? null;
  }
  // The update that brings kickoff may supply a missing market, but never replaces one.
  return hasStarted(stored.status) ? stored.market : (stored.market ?? market);
}

function mergeEvents(update: FeedMatch, stored: StoredMatch | undefined): MatchEvent[] | null {
  if (!update.events) return stored?.events ?? null;
  return update.events
    .filter(event => !event.isShootoutKick)
    .map(({ minute, addedMinute, type, side, detail }) => ({ minute, addedMinute, type, side, detail }))
    .sort(compareMatchTimes);
}

/** Adds the update's snapshots to the stored ones. The newest snapshot's goals follow the update's score. */
function mergeSnapshots(update: FeedMatch, previous: MatchState | undefined): Snapshot[] {
  const storedSnapshots = previous?.timeline ? listSnapshots(previous.timeline) : [];
  const snapshots = orderSnapshots([...storedSnapshots, ...(update.snapshots ?? [])]);
  const newest = snapshots.at(-1);
  if (!newest) return [];
  const storedNewest = storedSnapshots.at(-1);
  return snapshots.with(-1, {
    ...newest,
    home: { ...newest.home, goals: update.homeScore ?? newest.home.goals ?? storedNewest?.home.goals },
    away: { ...newest.away, goals: update.awayScore ?? newest.away.goals ?? storedNewest?.away.goals },
  });
}

function findHalfTimeScore(snapshots: Snapshot[]): Score | undefined {
  const snapshot = snapshots.findLast(({ minute }) => minute === HALF_TIME_MINUTE);
  const home = snapshot?.home.goals;
  const away = snapshot?.away.goals;
  return typeof home === 'number' && typeof away === 'number' ? { home, away } : undefined;
}

/** Applies a feed update to a match. Returns undefined when the update changes nothing. */
export function mergeFeedMatch(
  update: FeedMatch,
  previous: MatchState | undefined,
  now: Date,
): MatchState | undefined {
  if (previous && isOutdated(update, previous.match)) return undefined;

  const startsAgain = update.status === 'scheduled' || (previous && isReplay(update, previous.match));
  const played = startsAgain ? undefined : previous;
  const snapshots = update.status === 'scheduled' ? [] : mergeSnapshots(update, played);
  const newest = snapshots.at(-1);
  const timeline = newest && buildTimeline(snapshots);
  const score = {
    home: update.homeScore ?? newest?.home.goals ?? played?.match.homeScore ?? 0,
    away: update.awayScore ?? newest?.away.goals ?? played?.match.awayScore ?? 0,
  };
  const hasReachedHalfTime =
    played?.match.hasReachedHalfTime === true ||
    update.status === 'ht' ||
    (newest?.minute ?? 0) > HALF_TIME_MINUTE;
  const derivedHalfTimeScore =
    update.status === 'ht' ? score : hasReachedHalfTime ? findHalfTimeScore(snapshots) : null;

  const match: StoredMatch = {
    id: update.id,
    source: 'feed',
    leagueId: update.league.id,
    season: update.season,
    round: update.round?.toString() ?? previous?.match.round ?? null,
    homeId: update.home.id,
    awayId: update.away.id,
    kickoff: new Date(update.kickoff),
    status: update.status,
    minute: newest?.minute ?? null,
    addedMinute: newest?.addedMinute ?? null,
    homeScore: score.home,
    awayScore: score.away,
    halfTimeScore: update.halfTimeScore ?? derivedHalfTimeScore ?? played?.match.halfTimeScore ?? null,
    hasReachedHalfTime,
    market: mergeMarket(update, previous?.match),
    totals: timeline
      ? {
          home: getSideStats(timeline, 'home', getLastIndex(timeline)),
          away: getSideStats(timeline, 'away', getLastIndex(timeline)),
        }
      : (played?.match.totals ?? { home: {}, away: {} }),
    events: mergeEvents(update, played?.match),
    updatedAt: new Date(update.updatedAt),
    receivedAt: now,
  };
  return { match, timeline };
}
