import { DateTime, Duration, type DurationLike } from 'luxon';
import { importMatches } from '../../src/feed/importMatches.js';
import type { MatchUpdate } from '../../src/feed/matchUpdate.js';
import type { FeedMatch } from '../../src/feed/schemas.js';
import { toMarket } from '../../src/matches/market.js';
import { refreshPredictionsTask } from '../../src/predictions/tasks.js';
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
const MAX_MATCH_DURATION = { minutes: 130 };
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

/** Stores every match that changed after `from` as it stands at `to`. Fires no alerts. */
async function importPeriod({ database }: Services, epoch: Date, from: Date, to: Date): Promise<void> {
  const fixtures = listFixtures(
    epoch,
    subtractDuration(from, MAX_MATCH_DURATION),
    addDuration(to, ANNOUNCEMENT_LEAD_TIME),
  );
  // Leagues share no rows, so one league's matches are simulated while PostgreSQL stores another's.
  await Promise.all(
    SIMULATED_LEAGUES.map(({ league }) => {
      const leagueFixtures = fixtures.filter(fixture => fixture.league.id === league.id);
      return importMatches(database, generateImportUpdates(leagueFixtures, to), to);
    }),
  );
}

/** Sends each update between `from` and `to` through live ingest. */
async function ingestPeriod(services: Services, epoch: Date, from: Date, to: Date): Promise<void> {
  const announcements = listFixtures(
    epoch,
    addDuration(from, ANNOUNCEMENT_LEAD_TIME),
    addDuration(to, ANNOUNCEMENT_LEAD_TIME),
  ).map(announceMatch);
  const liveUpdates = listFixtures(epoch, subtractDuration(from, MAX_MATCH_DURATION), to)
    .filter(fixture => !fixture.isPostponed)
    .flatMap(fixture => listLiveUpdates(simulateMatch(fixture)));
  await ingestUpdates(services, [...announcements, ...liveUpdates], from, to);
}

/** Fills an empty database up to `epoch`. The last matches are played live, so they have a prediction history. */
async function createHistory(services: Services, epoch: Date): Promise<Date> {
  console.log('Simulating the match history (first start only)...');
  const liveStart = subtractDuration(epoch, MAX_MATCH_DURATION);
  await importPeriod(services, epoch, subtractDuration(epoch, HISTORY_LENGTH), liveStart);
  await services.database.query('analyze');
  await refreshPredictionsTask.run(services, {});
  await ingestPeriod(services, epoch, liveStart, epoch);
  return epoch;
}

/** Stores every simulated match up to the present, then returns the feed that continues from there. */
export async function createSimulatorFeed(services: Services): Promise<Feed> {
  const { database, clock } = services;
  const state = await loadSimulatorState(database, clock.now());
  let syncedUntil = state.syncedUntil ?? (await createHistory(services, state.epoch));

  async function advanceTo(now: Date): Promise<void> {
    const sendPeriod = now.getTime() - syncedUntil.getTime() > MAX_LIVE_GAP_MS ? importPeriod : ingestPeriod;
    await sendPeriod(services, state.epoch, syncedUntil, now);
    await saveSyncedUntil(database, now);
    syncedUntil = now;
  }

  await advanceTo(clock.now());
  return { description: `simulated, ${SIMULATED_LEAGUES.length} leagues`, advanceTo };
}
