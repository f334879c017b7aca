import { DateTime, Duration, type DurationLike } from 'luxon';
import { importMatches } from '../../src/feed/importMatches.js';
import type { MatchUpdate } from '../../src/feed/matchUpdate.js';
import type { FeedMatch } from '../../src/feed/schemas.js';
import { toMarket } from '../../src/matches/market.js';
import type { Services } from '../../src/services.js';
import { ingestUpdates, type Feed } from '../feed.js';
import { getMatchAt, listLiveUpdates } from '../liveUpdates.js';
import { SIMULATED_LEAGUES } from './catalog.js';
import { listFixtures, type Fixture } from './schedule.js';
import { ANNOUNCEMENT_LEAD_TIME, announceMatch, simulateMatch } from './simulateMatch.js';
import { loadSimulatorState, saveSyncedUntil } from './state.js';

/** The current season's 19 weeks and three whole seasons before it. */
const HISTORY_LENGTH = { weeks: 19 + 3 * 52 };
const TIMELINE_HISTORY_LENGTH = { days: 366 };
const MAX_MATCH_DURATION = { hours: 3 };
/** After a longer pause, such as a suspended laptop, missed updates are imported and fire no alerts. */
const MAX_LIVE_GAP_MS = Duration.fromObject({ minutes: 2 }).toMillis();

const addDuration = (time: Date, duration: DurationLike) =>
  DateTime.fromJSDate(time, { zone: 'utc' }).plus(duration).toJSDate();
const subtractDuration = (time: Date, duration: DurationLike) =>
  DateTime.fromJSDate(time, { zone: 'utc' }).minus(duration).toJSDate();

/** An old match has no timeline: its goals come from the feed and its totals from a results row. */
function listResultUpdates({ snapshots, events, ...match }: FeedMatch): MatchUpdate[] {
  const { home = {}, away = {} } = snapshots?.at(-1) ?? {};
  const score = { home: match.homeScore ?? 0, away: match.awayScore ?? 0 };
  return [
    { source: 'feed', record: { ...match, events: events?.filter(({ type }) => type === 'goal') } },
    {
      source: 'resultsFile',
      record: {
        ...match,
        score,
        halfTimeScore: null,
        market: toMarket(match.market),
        totals: { home, away },
      },
    },
  ];
}

function* generateImportUpdates(fixtures: Fixture[], now: Date): Generator<MatchUpdate> {
  const firstTimelineKickoff = subtractDuration(now, TIMELINE_HISTORY_LENGTH);
  const lastCompleteKickoff = subtractDuration(now, MAX_MATCH_DURATION);
  for (const fixture of fixtures) {
    if (fixture.isPostponed || fixture.kickoff > now) {
      yield { source: 'feed', record: announceMatch(fixture) };
    } else if (fixture.kickoff < firstTimelineKickoff) {
      yield* listResultUpdates(simulateMatch(fixture));
    } else {
      const match = simulateMatch(fixture);
      const matchSoFar = fixture.kickoff > lastCompleteKickoff ? getMatchAt(match, now) : undefined;
      yield { source: 'feed', record: matchSoFar ?? match };
    }
  }
}

/** Imports every simulated match up to the present, then returns the feed that continues from there. */
export async function createSimulatorFeed(services: Services): Promise<Feed> {
  const { database, clock } = services;
  const state = await loadSimulatorState(database, clock.now());
  const { epoch } = state;
  let syncedUntil =
    state.syncedUntil ?? addDuration(subtractDuration(epoch, HISTORY_LENGTH), MAX_MATCH_DURATION);

  async function importUntil(now: Date): Promise<void> {
    const fixtures = listFixtures(
      epoch,
      subtractDuration(syncedUntil, MAX_MATCH_DURATION),
      addDuration(now, ANNOUNCEMENT_LEAD_TIME),
    );
    await importMatches(database, generateImportUpdates(fixtures, now), now);
  }

  async function ingestUntil(now: Date): Promise<void> {
    const announcements = listFixtures(
      epoch,
      addDuration(syncedUntil, ANNOUNCEMENT_LEAD_TIME),
      addDuration(now, ANNOUNCEMENT_LEAD_TIME),
    ).map(announceMatch);
    const liveUpdates = listFixtures(epoch, subtractDuration(syncedUntil, MAX_MATCH_DURATION), now)
      .filter(fixture => !fixture.isPostponed)
      .flatMap(fixture => listLiveUpdates(simulateMatch(fixture)));
    await ingestUpdates(services, [...announcements, ...liveUpdates], syncedUntil, now);
  }

  async function advanceTo(now: Date): Promise<void> {
    const gapMs = now.getTime() - syncedUntil.getTime();
    await (gapMs > MAX_LIVE_GAP_MS ? importUntil(now) : ingestUntil(now));
    await saveSyncedUntil(database, now);
    syncedUntil = now;
  }

  if (!state.syncedUntil) console.log('Simulating the match history (first start only)...');
  await advanceTo(clock.now());
  if (!state.syncedUntil) await database.query('analyze');
  return { description: `simulated, ${SIMULATED_LEAGUES.length} leagues`, advanceTo };
}
